import type { DoubleQuotedPart, TextPart } from '../../syntax/nodes';
import { isTextPart } from '../../syntax/word-value';
import { formatCode, formatCodeList } from '../../text/prose';
import { isListParameter } from './describe-parameter';

const EXPANDING_TEXT_PATTERN = /[*?]|\$(?:\w+|\{\w+\}|[({])|^~/g;
const OPERATOR_PATTERN = /&&|\|\||[|;&<>]/g;

/** Says what the shell would have done to `text` without the quotes around it. */
function describeSuppressedSyntax(text: string, hasExpandingPart: boolean): string {
  const expandingTexts = [...new Set(text.match(EXPANDING_TEXT_PATTERN))];
  const operators = [...new Set(text.match(OPERATOR_PATTERN))];
  const isSplittingSuppressed = hasExpandingPart || /\s/.test(text);
  const subject = /["']/.test(text) ? 'The outer quotes' : 'The quotes';
  const sentences = [`${subject} are removed${isSplittingSuppressed ? ' and keep it one word' : ''}.`];
  if (expandingTexts.length > 0) {
    sentences.push(`The shell does not expand the quoted ${formatCodeList(expandingTexts)}.`);
  }
  if (operators.length > 0) {
    sentences.push(
      `Inside them, ${formatCodeList(operators)} ${operators.length === 1 ? 'is' : 'are'} passed on as plain text.`,
    );
  }
  return sentences.join(' ');
}

export function describeQuotes(part: TextPart | DoubleQuotedPart): string {
  const parts = part.kind === 'double-quoted' ? part.parts : [part];
  const text = parts.map((child) => (isTextPart(child) ? child.value : '.')).join('');
  if (text === '') {
    return 'The quotes are removed, which leaves empty text.';
  }
  if (part.kind === 'ansi-c-quoted') {
    return `The quotes are removed and backslash codes become the characters they stand for, which gives ${formatCode(text)}.`;
  }
  if (parts.some(isListParameter)) {
    return 'The quotes are removed and keep each item whole.';
  }
  return describeSuppressedSyntax(text, !parts.every(isTextPart));
}

export function describeEscapes(escapes: TextPart[], isAtWordStart: boolean): string {
  const characters = [...new Set(escapes.map(({ value }) => value))];
  if (characters.every((character) => character === ' ')) {
    return 'The backslash is removed and keeps the space inside one word.';
  }
  if (characters.every((character) => /\w/.test(character))) {
    return isAtWordStart
      ? 'The backslash is removed. In a command’s name, it also skips any alias with that name.'
      : 'The backslash is removed, so the command never sees it.';
  }
  const names = formatCodeList(characters.filter((character) => character !== ' '));
  return `The backslash is removed, and the shell passes ${names} on as plain text.`;
}
