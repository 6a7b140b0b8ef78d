export type Comparator<Value> = (left: Value, right: Value) => number;

/** Orders numbers by value, and strings as the C locale does. */
export function compareValues<Value extends number | string>(left: Value, right: Value): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

const VERSION_SEGMENT_PATTERN = /(\D*)(\d*)/g;
const FILE_SUFFIX_PATTERN = /^[A-Za-z~][A-Za-z\d~]*$/;
const NON_LETTER_RANK_OFFSET = 0x10000;

/** A tilde sorts before the end of the text, and letters sort before other characters. */
function getVersionRank(character: string | undefined): number {
  if (character === undefined || character === '~') {
    return character ? -1 : 0;
  }
  return character.charCodeAt(0) + (/[A-Za-z]/.test(character) ? 0 : NON_LETTER_RANK_OFFSET);
}

function compareVersionSegments(left: string, right: string): number {
  const leftSegments = [...left.matchAll(VERSION_SEGMENT_PATTERN)];
  const rightSegments = [...right.matchAll(VERSION_SEGMENT_PATTERN)];
  let order = 0;
  for (let index = 0; order === 0 && index < Math.max(leftSegments.length, rightSegments.length); index += 1) {
    const [, leftText = '', leftDigits = ''] = leftSegments[index] ?? [];
    const [, rightText = '', rightDigits = ''] = rightSegments[index] ?? [];
    for (let offset = 0; order === 0 && offset < Math.max(leftText.length, rightText.length); offset += 1) {
      order = getVersionRank(leftText[offset]) - getVersionRank(rightText[offset]);
    }
    order ||= compareValues(Number(leftDigits), Number(rightDigits));
  }
  return order;
}

function removeFileSuffixes(name: string): string {
  const parts = name.split('.');
  const stemLength = parts.findLastIndex((part, index) => index === 0 || !FILE_SUFFIX_PATTERN.test(part)) + 1;
  return parts.slice(0, stemLength).join('.');
}

/** Follows gnulib's `filevercmp`, the order of `ls -v` and `sort -V`. */
export function compareVersions(left: string, right: string): number {
  return (
    Number(right.startsWith('.')) - Number(left.startsWith('.')) ||
    compareVersionSegments(removeFileSuffixes(left), removeFileSuffixes(right)) ||
    compareVersionSegments(left, right)
  );
}
