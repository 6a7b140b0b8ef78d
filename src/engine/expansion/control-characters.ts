import { encodeBytes } from '../filesystem/utf8';

const ESCAPE_LETTERS = new Map([
  ['\x07', 'a'],
  ['\b', 'b'],
  ['\t', 't'],
  ['\n', 'n'],
  ['\v', 'v'],
  ['\f', 'f'],
  ['\r', 'r'],
  ['\\', '\\'],
]);

function escapeCharacter(character: string): string {
  const letter = ESCAPE_LETTERS.get(character);
  return letter
    ? `\\${letter}`
    : encodeBytes(character).replace(/[^]/g, (byte) => `\\${byte.charCodeAt(0).toString(8).padStart(3, '0')}`);
}

/** Writes backslashes and control characters as in a C string. */
export function escapeControlCharacters(text: string): string {
  return text.replace(/[\\\p{Cc}]/gu, escapeCharacter);
}

/** Returns `text` in `$'...'` quotes, as bash prints a value, or undefined if it has no control character. */
export function quoteControlCharacters(text: string): string | undefined {
  if (!/\p{Cc}/u.test(text)) {
    return undefined;
  }
  const body = text.split('\x1b').map(escapeControlCharacters).join('\\E');
  return `$'${body.replaceAll("'", "\\'")}'`;
}
