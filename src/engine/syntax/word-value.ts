import type { DoubleQuotedPart, TextPart, Word, WordPart } from './nodes';
import type { Span } from './span';

export function isTextPart(part: WordPart): part is TextPart {
  return 'value' in part;
}

function isDoubleQuoted(part: WordPart): part is DoubleQuotedPart {
  return part.kind === 'double-quoted';
}

export function createPlainWord(text: string, span: Span, value = text): Word {
  return { text, span, parts: [{ kind: 'literal', text, span, value }] };
}

/** Returns true if `word` has no quote, escape or expansion. */
export function isPlainWord({ parts }: Pick<Word, 'parts'>): boolean {
  return parts.length === 1 && parts[0]?.kind === 'literal';
}

/** Returns true for an argument such as the `a=1` of `export a=1`. */
export function isAssignmentWord({ assignment }: Word): boolean {
  return assignment !== undefined;
}

/** Returns the parts of `word`, with each double-quoted part replaced by its children. */
export function flattenWordParts({ parts }: Pick<Word, 'parts'>): WordPart[] {
  return parts.some(isDoubleQuoted) ? parts.flatMap((part) => (isDoubleQuoted(part) ? part.parts : part)) : parts;
}

function appendUnquotedText(text: string, part: WordPart): string {
  if (isDoubleQuoted(part)) {
    return text + getUnquotedText(part);
  }
  return text + (isTextPart(part) ? part.value : part.text);
}

/** Returns `word` with its quotes removed and its expansions as written: `"$HOME"/a\ b` gives `$HOME/a b`. */
export function getUnquotedText({ parts }: Pick<Word, 'parts'>): string {
  return parts.reduce(appendUnquotedText, '');
}

/** Returns the value of `word`, or undefined if any part of it expands. */
export function getLiteralValue(word: Pick<Word, 'parts'>): string | undefined {
  return flattenWordParts(word).every(isTextPart) ? getUnquotedText(word) : undefined;
}
