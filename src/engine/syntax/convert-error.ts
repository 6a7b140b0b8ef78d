import type * as Unbash from 'unbash';

import type { ConversionContext } from './conversion-context';
import type { ParseError } from './parse-error';

const TOKEN_SOURCE = String.raw`;;&|;;|;&|&&|\|\||\|&|>>|<<<|<<|[;&|()<>]|(?:"[^"]*"|'[^']*'|[^\s;&|()<>])+`;
const NEXT_TOKEN_PATTERN = new RegExp(`(?!#)(?:${TOKEN_SOURCE})`, 'y');
const TOKEN_PATTERN = new RegExp(TOKEN_SOURCE, 'g');
const TRAILING_OPERATOR_PATTERN = /^expected command after '(&&|\|\||\|&?)'$/;
const BLANK_OR_COMMENT_PATTERN = /^\s*(#.*\s*)?$/;
/** Matches the quote or bracket at which an unterminated construct starts, such as `$((` or the `@(` of a glob. */
const OPENING_PATTERN = /^(\$\(\(|\(\(|[$<>]\(|\$[{[]|.?\(|.)/;

const CLOSING_TOKENS = new Map(
  Object.entries({
    '"': '"',
    "'": "'",
    '`': '`',
    '$((': '))',
    '((': '))',
    '${': '}',
    '$[': ']',
    '(': ')',
    '{': '}',
    '[': ']',
    '[[': ']]',
    if: 'fi',
    case: 'esac',
    for: 'done',
    select: 'done',
    while: 'done',
    until: 'done',
  }),
);

/** Returns the offset of the first character from `offset` on that is not a blank or a line continuation. */
export function skipBlanks(text: string, offset: number): number {
  let index = Math.min(offset, text.length);
  while (text[index] === ' ' || text[index] === '\t' || text.startsWith('\\\n', index)) {
    index += text[index] === '\\' ? 2 : 1;
  }
  return index;
}

/** Returns the first token at or after `offset` on the same line, or `newline`. */
export function readTokenAt(text: string, offset: number): { token: string; pos: number } {
  const pos = skipBlanks(text, offset);
  NEXT_TOKEN_PATTERN.lastIndex = pos;
  return { token: NEXT_TOKEN_PATTERN.exec(text)?.[0] ?? 'newline', pos };
}

export function getClosingToken(opening: string): string | undefined {
  return CLOSING_TOKENS.get(opening);
}

function createUnclosedError(opening: string, position: number): ParseError {
  return { kind: 'unclosed', opening, expected: getClosingToken(opening) ?? ')', position };
}

/** For a missing keyword, unbash reports the end of the token that stands in its position. */
function findUnexpectedTokenOffset({ message, pos }: Unbash.ParseError, text: string): number {
  if (message.startsWith("expected '")) {
    const lineStart = text.lastIndexOf('\n', pos - 1) + 1;
    return pos - (text.slice(lineStart, pos).match(TOKEN_PATTERN)?.at(-1)?.length ?? 0);
  }
  // unbash reads `for (` as the start of `for ((`.
  const singleParenthesis = message.endsWith('in for header') ? /\bfor\s*\((?!\()/.exec(text) : null;
  if (singleParenthesis) {
    return singleParenthesis.index + 'for'.length;
  }
  return message.startsWith('expected command in') ? pos + 1 : pos;
}

/** The parsed text is `context.text` plus a newline, so a position beyond `context.text` is the end of input. */
export function convertError(error: Unbash.ParseError, context: ConversionContext): ParseError {
  const { message, pos } = error;
  const { text, mapOffset } = context;
  if (message.startsWith('maximum')) {
    return { kind: 'nesting-limit', position: mapOffset(pos) };
  }
  if (message.startsWith('unterminated')) {
    return createUnclosedError(OPENING_PATTERN.exec(text.slice(pos))?.[0] ?? '', mapOffset(pos));
  }
  const isAtEndOfInput = pos > text.length || BLANK_OR_COMMENT_PATTERN.test(text.slice(pos));
  const operator = TRAILING_OPERATOR_PATTERN.exec(message)?.[1];
  if (operator !== undefined && isAtEndOfInput) {
    return { kind: 'trailing-operator', operator, position: mapOffset(text.lastIndexOf(operator, pos)) };
  }
  const unexpected = readTokenAt(text, findUnexpectedTokenOffset(error, text));
  const unclosedKeyword = context.unclosedKeywords[0];
  if (unclosedKeyword && (pos > text.length || unexpected.token === 'newline')) {
    return createUnclosedError(unclosedKeyword.text, unclosedKeyword.span.start);
  }
  return { kind: 'unexpected-token', token: unexpected.token, position: mapOffset(unexpected.pos) };
}
