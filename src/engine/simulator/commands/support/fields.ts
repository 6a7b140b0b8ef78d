/** Matches a field as `sort` and `uniq` define it, with the blanks before it. */
const FIELD_PATTERN = /[ \t]+[^ \t]*|[^ \t]+/y;

/** Returns the offset after the first `fieldCount` fields of `line`. */
export function skipBlankSeparatedFields(line: string, fieldCount: number): number {
  FIELD_PATTERN.lastIndex = 0;
  for (let index = 0; index < fieldCount; index += 1) {
    if (!FIELD_PATTERN.test(line)) {
      return line.length;
    }
  }
  return FIELD_PATTERN.lastIndex;
}

/**
 * Returns the offset after `fieldCount` fields from `startOffset` on, each with its one-character `delimiter`. The end
 * of `line` counts as a last delimiter, so the result is at most `line.length + 1`.
 */
export function skipDelimitedFields(line: string, delimiter: string, startOffset: number, fieldCount: number): number {
  let offset = startOffset;
  for (let index = 0; index < fieldCount; index += 1) {
    offset = line.indexOf(delimiter, offset) + 1;
    if (offset === 0) {
      return line.length + 1;
    }
  }
  return offset;
}
