import { hasOption, type Invocation } from '../../../invocation/invocation';

/** Matches a field as `sort` and `uniq` define it, with the blanks before it. */
const FIELD_PATTERN = /[ \t]+[^ \t]*|[^ \t]+/y;

/** Returns the lines of `text` without their terminators. The last line needs none. */
export function splitLines(text: string, terminator = '\n'): string[] {
  const lines = text.split(terminator);
  if (lines.at(-1) === '') {
    lines.pop();
  }
  return lines;
}

/** Returns the lines of `text` with their newlines. */
export function splitAfterNewlines(text: string): string[] {
  return text.match(/[^\n]+\n?|\n/g) ?? [];
}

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

export function joinLines(lines: readonly string[], terminator = '\n'): string {
  return lines.length > 0 ? lines.join(terminator) + terminator : '';
}

/** Returns NUL if `invocation` has the option `optionName`, and otherwise a newline. */
export function getLineTerminator(invocation: Invocation, optionName = '-z'): string {
  return hasOption(invocation, optionName) ? '\0' : '\n';
}
