import type { DoubleQuotedPart, TextPart, Word, WordPart } from './nodes';
import type { Span } from './span';

const ASSIGNMENT_PREFIX_PATTERN = /^[A-Za-z_]\w*=/;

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

/** Returns true if `text` has the form `name=value`, as the `LANG=C` of `env LANG=C sort` does. */
export function hasAssignmentPrefix(text: string): boolean {
  return ASSIGNMENT_PREFIX_PATTERN.test(text);
}

/** A lone `-` is an operand. */
export function hasOptionPrefix(text: string): boolean {
  return text.length > 1 && text.startsWith('-');
}

export function isProcessSubstitution({ parts }: Word): boolean {
  return parts[0]?.kind === 'process-substitution';
}

/** Returns true for a substitution that holds only a comment, which annotates a continued line. */
export function isCommentSubstitution(part: WordPart): boolean {
  return part.kind === 'command-substitution' && part.text.startsWith('`#') && part.script.statements.length === 0;
}

export function hasPartOfKind({ parts }: Word, partKind: WordPart['kind']): boolean {
  return parts.some(({ kind }) => kind === partKind);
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

/** Returns the unquoted texts of `words`, separated by spaces. */
export function joinUnquotedTexts(words: readonly Word[]): string {
  return words.map(getUnquotedText).join(' ');
}

export function hasExpansion(word: Pick<Word, 'parts'>): boolean {
  return !isPlainWord(word) && !flattenWordParts(word).every(isTextPart);
}

/** Returns the value of `word`, or undefined if any part of it expands. */
export function getLiteralValue(word: Pick<Word, 'parts'>): string | undefined {
  return hasExpansion(word) ? undefined : getUnquotedText(word);
}
