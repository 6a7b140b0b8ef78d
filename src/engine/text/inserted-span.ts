import type { Span } from '../syntax/span';

/** Returns the range of `nextText` that one edit of `previousText` inserted. It is empty for a deletion. */
export function findInsertedSpan(previousText: string, nextText: string): Span {
  const sharedLength = Math.min(previousText.length, nextText.length);
  let prefixLength = 0;
  while (prefixLength < sharedLength && previousText[prefixLength] === nextText[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < sharedLength &&
    previousText.at(-1 - suffixLength) === nextText.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return { start: prefixLength, end: nextText.length - suffixLength };
}
