import { type ConversionContext, convertSpan, createToken, sliceText, type UnbashRange } from './conversion-context';
import type { WordPart } from './nodes';

export type QuotingContext = 'unquoted' | 'assignment' | 'assignment-like' | 'double-quoted' | 'here-document';

/** Each pattern matches the escapes and tilde prefixes that are special in its context. */
const SPECIAL_TEXT_PATTERNS: Record<QuotingContext, RegExp> = {
  unquoted: /\\[^]|^~[\w.+-]*(?=[/:]|$)/gu,
  assignment: /\\[^]|(?<=^|:)~[\w.+-]*(?=[/:]|$)/gu,
  // An argument of the form `name=~/path`, as of `env` or `make`.
  'assignment-like': /\\[^]|~(?<=(?:^\w+=|:)~)[\w.+-]*(?=[/:]|$)/gu,
  'double-quoted': /\\[$`"\\\n]/g,
  'here-document': /\\[$`\\\n]/g,
};

/** Returns true if `text` is not empty and can hold neither an escape nor a tilde prefix. */
export function isSingleLiteralPart(text: string): boolean {
  return text !== '' && !text.includes('\\') && !text.includes('~');
}

function createLiteralPart(range: UnbashRange, context: ConversionContext): WordPart {
  const text = sliceText(range, context);
  return { kind: 'literal', text, span: convertSpan(range, context), value: text };
}

/** A tilde prefix does not expand if it touches another part of its word, as in `"a"~` or `~"a"`. */
function isTildePrefix(tilde: UnbashRange, literal: UnbashRange, word: UnbashRange): boolean {
  const isAfterOtherPart = tilde.pos === literal.pos && literal.pos > word.pos;
  const isBeforeOtherPart = tilde.end === literal.end && literal.end < word.end;
  return !isAfterOtherPart && !isBeforeOtherPart;
}

/** Splits `literal`, a range of `word` that unbash leaves whole, into literal, escape and tilde parts. */
export function convertLiteral(
  literal: UnbashRange,
  word: UnbashRange,
  quoting: QuotingContext,
  context: ConversionContext,
): WordPart[] {
  const literalText = sliceText(literal, context);
  if (isSingleLiteralPart(literalText)) {
    return [createLiteralPart(literal, context)];
  }
  const parts: WordPart[] = [];
  let convertedEnd = literal.pos;
  for (const match of literalText.matchAll(SPECIAL_TEXT_PATTERNS[quoting])) {
    const [text] = match;
    const pos = literal.pos + match.index;
    const isTilde = text.startsWith('~');
    if (isTilde && !isTildePrefix({ pos, end: pos + text.length }, literal, word)) {
      continue;
    }
    if (pos > convertedEnd) {
      parts.push(createLiteralPart({ pos: convertedEnd, end: pos }, context));
    }
    if (isTilde) {
      parts.push({ kind: 'tilde', suffix: text.slice(1), ...createToken(text, pos, context) });
    } else if (text !== '\\\n') {
      parts.push({ kind: 'escape', value: text.slice(1), ...createToken(text, pos, context) });
    }
    convertedEnd = pos + text.length;
  }
  if (convertedEnd < literal.end) {
    parts.push(createLiteralPart({ pos: convertedEnd, end: literal.end }, context));
  }
  return parts;
}
