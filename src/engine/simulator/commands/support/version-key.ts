const SEGMENT_PATTERN = /(\D*)0*(\d*)/g;
const FILE_SUFFIX_PATTERN = /^[A-Za-z~][A-Za-z\d~]*$/;

// In ascending order: a tilde, the end of the text, letters, and all other characters.
const TILDE_MARKER = '\0';
const END_MARKER = '\x01';
const NON_LETTER_PREFIX = '\x7f';

/** The length of a number precedes its digits, so that a longer number sorts later. */
function encodeSegments(name: string): string {
  return name.replace(SEGMENT_PATTERN, (_segment, text: string, digits: string) => {
    const rankedText = text.replace(/[^A-Za-z~]/g, `${NON_LETTER_PREFIX}$&`).replace(/~/g, TILDE_MARKER);
    return rankedText + END_MARKER + String.fromCharCode(digits.length) + digits;
  });
}

function removeFileSuffixes(name: string): string {
  const parts = name.split('.');
  const stemLength = parts.findLastIndex((part, index) => index === 0 || !FILE_SUFFIX_PATTERN.test(part)) + 1;
  return parts.slice(0, stemLength).join('.');
}

/** Returns a key whose string order is that of gnulib's `filevercmp`, which `ls -v` and `sort -V` use. */
export function createVersionKey(name: string): string {
  const hiddenRank = name.startsWith('.') ? '0' : '1';
  return hiddenRank + encodeSegments(removeFileSuffixes(name)) + encodeSegments(name);
}
