const NON_ASCII_PATTERN = /[^\0-\x7f]+/g;
const FIRST_THREE_BYTE_CODE_UNIT = 0x800;
const FIRST_LOW_SURROGATE = 0xdc00;
const LAST_LOW_SURROGATE = 0xdfff;
const MAX_CODE_UNIT = 0xffff;

/** The multibyte sequences of RFC 3629. */
const VALID_SEQUENCE_SOURCES = [
  String.raw`[\xc2-\xdf][\x80-\xbf]`,
  String.raw`(?:\xe0[\xa0-\xbf]|\xed[\x80-\x9f]|[\xe1-\xec\xee\xef][\x80-\xbf])[\x80-\xbf]`,
  String.raw`(?:\xf0[\x90-\xbf]|\xf4[\x80-\x8f]|[\xf1-\xf3][\x80-\xbf])[\x80-\xbf]{2}`,
];
/** Matches a run of valid sequences, which it captures, or one invalid byte. */
const NON_ASCII_BYTES_PATTERN = new RegExp(String.raw`((?:${VALID_SEQUENCE_SOURCES.join('|')})+)|[\x80-\xff]`, 'g');
/** Matches a run of non-ASCII characters, which it captures, or one escaped byte. */
const NON_ASCII_TEXT_PATTERN = /((?:[\ud800-\udbff][\udc00-\udfff]|[^\0-\x7f\udc80-\udcff])+)|[\udc80-\udcff]/g;
const LONE_LOW_SURROGATE_PATTERN = /(?:^|[^\ud800-\udbff])[\udc00-\udfff]/;

/** Returns the length of `text` in UTF-8. */
export function getByteLength(text: string): number {
  let byteLength = text.length;
  for (const run of text.match(NON_ASCII_PATTERN) ?? []) {
    for (let index = 0; index < run.length; index += 1) {
      const codeUnit = run.charCodeAt(index);
      // A low surrogate is one byte: either an escaped byte or the last of the four bytes of a pair.
      if (codeUnit < FIRST_LOW_SURROGATE || codeUnit > LAST_LOW_SURROGATE) {
        byteLength += codeUnit < FIRST_THREE_BYTE_CODE_UNIT ? 1 : 2;
      }
    }
  }
  return byteLength;
}

/** Returns the offset after the code point at `offset`. */
export function advanceOffset(text: string, offset: number): number {
  return offset + ((text.codePointAt(offset) ?? 0) > MAX_CODE_UNIT ? 2 : 1);
}

function encodeCharacters(text: string): string {
  return Array.from(new TextEncoder().encode(text), (byte) => String.fromCharCode(byte)).join('');
}

function decodeWithReplacement(bytes: string): string {
  return new TextDecoder('utf-8', { ignoreBOM: true }).decode(Uint8Array.from(bytes, (byte) => byte.charCodeAt(0)));
}

/** Returns a byte string: one code unit for each byte of `text` in UTF-8. */
export function encodeBytes(text: string): string {
  return text.replace(NON_ASCII_TEXT_PATTERN, (escapedByte, characters: string | undefined) =>
    characters ? encodeCharacters(characters) : String.fromCharCode(escapedByte.charCodeAt(0) - FIRST_LOW_SURROGATE),
  );
}

/** Reverses `encodeBytes`. An invalid byte is escaped as a lone low surrogate, as in Python's `surrogateescape`. */
export function decodeBytes(bytes: string): string {
  return bytes.replace(NON_ASCII_BYTES_PATTERN, (byte, validBytes: string | undefined) =>
    validBytes ? decodeWithReplacement(validBytes) : String.fromCharCode(FIRST_LOW_SURROGATE + byte.charCodeAt(0)),
  );
}

/** Returns `text` as a terminal shows it, with U+FFFD for each invalid sequence. */
export function replaceInvalidBytes(text: string): string {
  return LONE_LOW_SURROGATE_PATTERN.test(text) ? decodeWithReplacement(encodeBytes(text)) : text;
}
