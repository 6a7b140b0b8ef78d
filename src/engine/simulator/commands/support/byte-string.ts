const NON_ASCII_PATTERN = /[^\0-\x7f]+/g;

/** Returns a byte string: one code unit for each byte of `text` in UTF-8. */
export function encodeBytes(text: string): string {
  return text.replace(NON_ASCII_PATTERN, (run) =>
    Array.from(new TextEncoder().encode(run), (byte) => String.fromCharCode(byte)).join(''),
  );
}

/** Reverses `encodeBytes`. An incomplete UTF-8 sequence becomes U+FFFD, which is also how a terminal shows it. */
export function decodeBytes(bytes: string): string {
  return bytes.replace(NON_ASCII_PATTERN, (run) =>
    new TextDecoder().decode(Uint8Array.from(run, (byte) => byte.charCodeAt(0))),
  );
}
