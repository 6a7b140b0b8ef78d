import type { Command, Word } from '../../syntax/nodes';
import { listOwnWords } from '../../syntax/walk-script';
import { joinPatterns } from '../../text/join-patterns';

export const CURLY_QUOTE_PATTERN = /[“”„‘’«»]/;
export const LONG_DASH_PATTERN = /[\u2010-\u2015\u2212]/;
export const SPECIAL_SPACE_PATTERN = /[\u00A0\u2000-\u200A\u202F\u205F\u3000]/;
export const FULL_WIDTH_SYMBOL_PATTERN = /[\uFF01-\uFF0F\uFF1B-\uFF1E\uFF5C\uFF5E]/;
const SINGLE_QUOTE_PATTERN = /[‘’]/;
const ZERO_WIDTH_PATTERN = /\p{Cf}/u;
const TYPOGRAPHIC_CHARACTER_PATTERN = joinPatterns(
  [CURLY_QUOTE_PATTERN, LONG_DASH_PATTERN, SPECIAL_SPACE_PATTERN, FULL_WIDTH_SYMBOL_PATTERN, ZERO_WIDTH_PATTERN],
  'u',
);
/** The distance from the code point of an ASCII character to that of its full-width form. */
const FULL_WIDTH_OFFSET = 0xfee0;

export function hasTypographicCharacter(text: string): boolean {
  return TYPOGRAPHIC_CHARACTER_PATTERN.test(text);
}

/** Returns what a person would type on seeing `character`, which is nothing if it is invisible. */
export function retypeCharacter(character: string): string {
  if (CURLY_QUOTE_PATTERN.test(character)) {
    return SINGLE_QUOTE_PATTERN.test(character) ? "'" : '"';
  }
  if (LONG_DASH_PATTERN.test(character)) {
    return '-';
  }
  if (SPECIAL_SPACE_PATTERN.test(character)) {
    return ' ';
  }
  if (FULL_WIDTH_SYMBOL_PATTERN.test(character)) {
    return String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET);
  }
  return ZERO_WIDTH_PATTERN.test(character) ? '' : character;
}

/** Returns the words in which such a character may stand for shell syntax. A here-document is only text. */
export function listSyntaxWords(commands: Command[]): Word[] {
  return commands.flatMap((command) => [...listOwnWords(command), ...command.redirections.map(({ target }) => target)]);
}
