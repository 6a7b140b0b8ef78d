import { isPrintableAscii } from '../../../text/hidden-characters';

export const TAB_WIDTH = 8;

const ZERO_WIDTH_PATTERN = /[\p{Mn}\p{Me}\p{Cf}\p{Cc}]/u;
const DOUBLE_WIDTH_PATTERN =
  /[\u1100-\u115f\u2e80-\ua4cf\uac00-\ud7a3\uf900-\ufaff\ufe30-\ufe6f\uff00-\uff60\uffe0-\uffe6\u{1f300}-\u{1faff}\u{20000}-\u{3fffd}]/u;

/** Approximates wcswidth(3): the number of terminal columns that `text` occupies. */
export function getDisplayWidth(text: string): number {
  if (isPrintableAscii(text)) {
    return text.length;
  }
  return Array.from(text)
    .filter((character) => !ZERO_WIDTH_PATTERN.test(character))
    .reduce((width, character) => width + (DOUBLE_WIDTH_PATTERN.test(character) ? 2 : 1), 0);
}
