import { skipBlankSeparatedFields, skipDelimitedFields } from '../support/fields';
import { quoteText } from '../support/quoting';

/** One end of a key. Both numbers count from 1. */
interface KeyPosition {
  fieldNumber: number;
  /** Undefined for the edge of the field. */
  characterNumber: number | undefined;
  /** Option letters such as `n` and `r`. */
  modifiers: string;
}

export interface SortKey {
  start: KeyPosition;
  /** Undefined if the key extends to the end of the line. */
  end?: KeyPosition;
}

const POSITION_PATTERN = /^(\d*)(?:\.(\d*))?([bdfgiMhnRrV]*)([^]*)$/;

function parsePosition(text: string, keyText: string, isStart: boolean): KeyPosition | { error: string } {
  const [, fieldText = '', characterText, modifiers = '', remainder] = POSITION_PATTERN.exec(text) ?? [];
  const describeInvalidKey = (reason: string): string => `${reason}: invalid field specification ${quoteText(keyText)}`;
  if (fieldText === '') {
    const location = isStart ? 'at field start' : "after ','";
    return { error: `invalid number ${location}: invalid count at start of ${quoteText(isStart ? keyText : text)}` };
  }
  if (Number(fieldText) === 0) {
    return { error: describeInvalidKey('field number is zero') };
  }
  if (characterText === '') {
    return { error: `invalid number after '.': invalid count at start of ${quoteText(modifiers + remainder)}` };
  }
  if (isStart && Number(characterText) === 0) {
    return { error: describeInvalidKey('character offset is zero') };
  }
  return remainder
    ? { error: describeInvalidKey('stray character in field spec') }
    : { fieldNumber: Number(fieldText), characterNumber: Number(characterText) || undefined, modifiers };
}

export function getKeyModifiers({ start, end }: SortKey): string {
  return start.modifiers + (end?.modifiers ?? '');
}

/** Parses a value of `--key`. A key without modifiers of its own gets `globalModifiers`. */
export function parseSortKey(keyText: string, globalModifiers: string): SortKey | { error: string } {
  const [startText = '', ...endTexts] = keyText.split(',');
  const start = parsePosition(startText, keyText, true);
  const end = endTexts.length > 0 ? parsePosition(endTexts.join(','), keyText, false) : undefined;
  if ('error' in start) {
    return start;
  }
  if (end && 'error' in end) {
    return end;
  }
  return getKeyModifiers({ start, end })
    ? { start, end }
    : { start: { ...start, modifiers: globalModifiers }, end: end && { ...end, modifiers: globalModifiers } };
}

/** Returns the offset after the first `fieldCount` fields of `line`. */
function findFieldEnd(line: string, fieldCount: number, separator: string | undefined): number {
  return separator === undefined
    ? skipBlankSeparatedFields(line, fieldCount)
    : Math.max(0, skipDelimitedFields(line, separator, 0, fieldCount) - 1);
}

function findFieldStart(line: string, { fieldNumber, modifiers }: KeyPosition, separator: string | undefined): number {
  const offset = findFieldEnd(line, fieldNumber - 1, separator) + (separator !== undefined && fieldNumber > 1 ? 1 : 0);
  return modifiers.includes('b') ? line.length - line.slice(offset).trimStart().length : offset;
}

/** Returns the part of `line` that `key` selects. Without `separator`, each field includes the blanks before it. */
export function extractKeyText(line: string, { start, end }: SortKey, separator: string | undefined): string {
  const startOffset = findFieldStart(line, start, separator) + (start.characterNumber ?? 1) - 1;
  if (!end) {
    return line.slice(startOffset);
  }
  const endOffset = end.characterNumber
    ? findFieldStart(line, end, separator) + end.characterNumber
    : findFieldEnd(line, end.fieldNumber, separator);
  return line.slice(startOffset, endOffset);
}
