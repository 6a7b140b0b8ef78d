import { quoteText } from '../support/quoting';

/** Zero-based and half-open. `end` may be Infinity. */
export interface IndexRange {
  start: number;
  end: number;
}

const ERROR_MESSAGES = {
  field: {
    zero: 'fields are numbered from 1',
    invalidValue: 'invalid field value',
    invalidRange: 'invalid field range',
  },
  byte: {
    zero: 'byte/character positions are numbered from 1',
    invalidValue: 'invalid byte/character position',
    invalidRange: 'invalid byte or character range',
  },
};

type RangeUnit = keyof typeof ERROR_MESSAGES;

function parseRange(text: string, unit: RangeUnit): IndexRange | { error: string } {
  const [firstText = '', lastText = firstText, extraText] = text.split('-');
  const first = Number(firstText || 1);
  const last = Number(lastText || Infinity);
  if (extraText !== undefined) {
    return { error: ERROR_MESSAGES[unit].invalidRange };
  }
  if (text === '-') {
    return { error: 'invalid range with no endpoint: -' };
  }
  if (text === '' || first === 0) {
    return { error: ERROR_MESSAGES[unit].zero };
  }
  return last < first ? { error: 'invalid decreasing range' } : { start: first - 1, end: last };
}

function mergeOverlappingRanges(ranges: readonly IndexRange[]): IndexRange[] {
  const mergedRanges: IndexRange[] = [];
  for (const { start, end } of [...ranges].sort((left, right) => left.start - right.start)) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && start < previousRange.end) {
      previousRange.end = Math.max(previousRange.end, end);
    } else {
      mergedRanges.push({ start, end });
    }
  }
  return mergedRanges;
}

/** Parses a list such as `1,3-5,7-` into sorted ranges that do not overlap. */
export function parseRangeList(list: string, unit: RangeUnit): { ranges: IndexRange[] } | { error: string } {
  const invalidIndex = list.search(/[^\d, -]/);
  if (invalidIndex !== -1) {
    return { error: `${ERROR_MESSAGES[unit].invalidValue} ${quoteText(list.slice(invalidIndex))}` };
  }
  const results = list.split(/[, ]/).map((text) => parseRange(text, unit));
  const failure = results.find((result) => 'error' in result);
  return failure ?? { ranges: mergeOverlappingRanges(results.filter((result) => 'start' in result)) };
}

export function complementRanges(ranges: readonly IndexRange[]): IndexRange[] {
  return [0, ...ranges.map(({ end }) => end)]
    .map((start, index) => ({ start, end: ranges[index]?.start ?? Infinity }))
    .filter(({ start, end }) => start < end);
}
