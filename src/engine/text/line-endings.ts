/** Replaces CRLF and a lone CR with LF, since a terminal reads each of them as Return. */
export function normalizeLineEndings(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}
