import type { Span } from '../../../syntax/span';

export interface Pattern {
  /** A fast filter for a text of many lines. If it returns false, no line of `text` matches. */
  hasCandidateMatch: (text: string) => boolean;
  isMatch: (line: string) => boolean;
  /** Returns the leftmost match that starts at or after `offset`. */
  findMatch: (line: string, offset: number) => Span | undefined;
}

export interface MatchOptions {
  shouldIgnoreCase: boolean;
  consumeSteps: (stepCount: number) => void;
}

/** Returns the offset after the code point at `offset`. */
export function advanceOffset(text: string, offset: number): number {
  const [character = ' '] = text.slice(offset, offset + 2);
  return offset + character.length;
}
