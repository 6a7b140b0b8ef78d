export const MAX_CHARACTER_COUNT = 4000;

/** Commands nested deeper get no steps and no card. Risk rules see every depth. */
export const MAX_EXPLAINED_DEPTH = 3;

/** A terminal reads CRLF and a lone CR as Return. */
export function normalizeLineEndings(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/** A surrogate pair and a CRLF each count as one character. */
export function countCharacters(text: string): number {
  return text.replace(/\r\n|[\uD800-\uDBFF][\uDC00-\uDFFF]/g, ' ').length;
}
