const NON_ASCII_PATTERN = /[^\0-\x7f]+/g;
const FIRST_THREE_BYTE_CODE_UNIT = 0x800;
const FIRST_SURROGATE = 0xd800;
const LAST_SURROGATE = 0xdfff;

/** Returns the length of `text` in UTF-8. */
export function getByteLength(text: string): number {
  let byteLength = text.length;
  for (const run of text.match(NON_ASCII_PATTERN) ?? []) {
    for (let index = 0; index < run.length; index += 1) {
      const codeUnit = run.charCodeAt(index);
      const isSurrogate = codeUnit >= FIRST_SURROGATE && codeUnit <= LAST_SURROGATE;
      byteLength += codeUnit < FIRST_THREE_BYTE_CODE_UNIT || isSurrogate ? 1 : 2;
    }
  }
  return byteLength;
}
