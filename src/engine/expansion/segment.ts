import type { WordPart } from '../syntax/nodes';

/**
 * A piece of a word after substitution. `literal` text can hold wildcards, `substituted` text can also be split, and
 * `quoted` text is left alone. A `boundary` separates the elements of `$@`; its text joins them if nothing is split.
 */
export interface Segment {
  kind: 'quoted' | 'literal' | 'substituted' | 'boundary';
  text: string;
}

export type PartExpander = (parts: readonly WordPart[], isQuoted: boolean) => Segment[];

const GLOB_SPECIAL_PATTERN = /[\\*?[\]!^-]/g;

function escapeGlob(text: string): string {
  return text.replace(GLOB_SPECIAL_PATTERN, '\\$&');
}

export function joinSegments(segments: readonly Segment[]): string {
  return segments.reduce((joinedText, { text }) => joinedText + text, '');
}

/** Returns a pattern in which the quoted text matches only itself. */
export function joinPatternSegments(segments: readonly Segment[]): string {
  return segments.reduce((pattern, { kind, text }) => pattern + (kind === 'quoted' ? escapeGlob(text) : text), '');
}
