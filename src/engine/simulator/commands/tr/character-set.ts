import { isInCharacterClass } from '../../../expansion/character-classes';
import { encodeBytes } from '../../../filesystem/utf8';
import { decodeEscapes } from '../../builtins/printing/decode-escapes';
import type { Diagnostics } from '../support/diagnostics';
import { quoteText } from '../support/quoting';

/** One construct of a set. GNU tr works on bytes, not characters. */
export interface SetElement {
  bytes: string;
  className?: string;
  /** True for `[c*]`, which repeats until the set is as long as the first one. */
  isPadding?: boolean;
}

const BYTE_VALUE_COUNT = 256;
const ASCII_VALUE_COUNT = 128;

export const ALL_BYTES = String.fromCharCode(...Array(BYTE_VALUE_COUNT).keys());

const ASCII_BYTES = [...ALL_BYTES.slice(0, ASCII_VALUE_COUNT)];
const CHARACTER_SOURCE = String.raw`\\[0-7]{1,3}|\\?[^]`;
const ELEMENT_PATTERN = new RegExp(
  [
    String.raw`\[:(?<className>\w+):\]`,
    String.raw`\[=(?<equivalent>[^])=\]`,
    String.raw`\[(?<repeated>${CHARACTER_SOURCE})\*(?<count>\d{0,4})\]`,
    `(?<first>${CHARACTER_SOURCE})(?:-(?<last>${CHARACTER_SOURCE}))?`,
  ].join('|'),
  'g',
);

/** A backslash that starts no escape sequence only quotes the next byte. */
function decodeByte(source: string): string {
  return /^\\[0-7]/.test(source)
    ? ALL_BYTES.charAt(parseInt(source.slice(1), 8) % ALL_BYTES.length)
    : decodeEscapes(source, 'printf-format').text.slice(-1);
}

function readElement(groups: Partial<Record<string, string>>, diagnostics: Diagnostics): SetElement {
  const { className, repeated, count, equivalent = '', first = equivalent, last = first } = groups;
  if (repeated !== undefined) {
    return { bytes: decodeByte(repeated).repeat(Number(count) || 1), isPadding: Number(count) === 0 };
  }
  const bytes =
    className === undefined
      ? ALL_BYTES.slice(decodeByte(first).charCodeAt(0), decodeByte(last).charCodeAt(0) + 1)
      : ASCII_BYTES.filter((byte) => isInCharacterClass(byte, className)).join('');
  // `word` is a class of bash only.
  if (className !== undefined && (bytes === '' || className === 'word')) {
    diagnostics.reportFatalError(`invalid character class ${quoteText(className)}`);
  } else if (bytes === '') {
    diagnostics.reportFatalError(`range-endpoints of '${first}-${last}' are in reverse collating sequence order`);
  }
  return { bytes, className };
}

/** Reports an invalid construct through `diagnostics`. */
export function parseCharacterSet(text: string, diagnostics: Diagnostics): SetElement[] {
  const matches = [...encodeBytes(text).matchAll(ELEMENT_PATTERN)];
  if (matches.at(-1)?.[0] === '\\') {
    diagnostics.reportWarning('warning: an unescaped backslash at end of string is not portable');
  }
  return matches.map(({ groups = {} }) => readElement(groups, diagnostics));
}

/** Returns the bytes of a set, in which a padding element extends it to `length`. */
export function expandCharacterSet(elements: readonly SetElement[], length = 0): string {
  const fixedLength = elements.reduce((sum, { bytes, isPadding }) => sum + (isPadding ? 0 : bytes.length), 0);
  return elements
    .map(({ bytes, isPadding }) => (isPadding ? bytes.repeat(Math.max(0, length - fixedLength)) : bytes))
    .join('');
}
