import type { ExpansionContext } from '../expansion-context';
import { compileGlob } from '../glob-pattern';
import { joinPatternSegments, type Segment } from '../segment';

/** Finds the matches of one pattern in one value. Offsets count code points. */
interface PatternSearch {
  length: number;
  sliceValue(start: number, end?: number): string;
  /** Returns the end of a match that begins at `start`. */
  findEnd(start: number, isLongest: boolean): number | undefined;
  /** Returns the start of a match that reaches the end of the value. */
  findSuffixStart(isLongest: boolean): number | undefined;
}

const STEPS_PER_COMPARED_CHARACTER = 0.005;

function createSearch(value: string, pattern: string, context: ExpansionContext): PatternSearch {
  const characters = Array.from(value);
  const { length } = characters;
  const isMatch = compileGlob(pattern);
  const maxMatchLength = pattern.includes('*') ? length : pattern.length;
  const sliceValue = (start: number, end?: number): string => characters.slice(start, end).join('');

  function findLength(
    availableLength: number,
    isLongest: boolean,
    getText: (size: number) => string,
  ): number | undefined {
    const maxLength = Math.min(availableLength, maxMatchLength);
    for (let attempt = 0; attempt <= maxLength; attempt += 1) {
      const matchLength = isLongest ? maxLength - attempt : attempt;
      context.consumeSteps((matchLength + pattern.length) * STEPS_PER_COMPARED_CHARACTER);
      if (isMatch(getText(matchLength))) {
        return matchLength;
      }
    }
    return undefined;
  }

  return {
    length,
    sliceValue,
    findEnd(start, isLongest) {
      const matchLength = findLength(length - start, isLongest, (size) => sliceValue(start, start + size));
      return matchLength === undefined ? undefined : start + matchLength;
    },
    findSuffixStart(isLongest) {
      const matchLength = findLength(length, isLongest, (size) => sliceValue(length - size));
      return matchLength === undefined ? undefined : length - matchLength;
    },
  };
}

/** `operator` is `#`, `##`, `%` or `%%`. */
export function removeAffix(value: string, operator: string, pattern: Segment[], context: ExpansionContext): string {
  const search = createSearch(value, joinPatternSegments(pattern), context);
  const isLongest = operator.length === 2;
  return operator.startsWith('#')
    ? search.sliceValue(search.findEnd(0, isLongest) ?? 0)
    : search.sliceValue(0, search.findSuffixStart(isLongest));
}

function findReplacedRanges(search: PatternSearch, operator: string): [start: number, end: number][] {
  if (operator === '/#' || operator === '/%' || search.length === 0) {
    const start = operator === '/#' ? 0 : search.findSuffixStart(true);
    const end = operator === '/#' ? search.findEnd(0, true) : search.length;
    return start === undefined || end === undefined ? [] : [[start, end]];
  }
  const ranges: [number, number][] = [];
  let start = 0;
  while (start < search.length && (operator === '//' || ranges.length === 0)) {
    const end = search.findEnd(start, true) ?? start;
    if (end > start) {
      ranges.push([start, end]);
    }
    start = Math.max(end, start + 1);
  }
  return ranges;
}

/** `operator` is `/`, `//`, `/#` or `/%`. An unquoted `&` in the replacement stands for the matched text. */
export function replaceMatches(
  value: string,
  operator: string,
  [pattern = [], replacement = []]: Segment[][],
  context: ExpansionContext,
): string {
  const search = createSearch(value, joinPatternSegments(pattern), context);
  let result = '';
  let copiedEnd = 0;
  for (const [start, end] of findReplacedRanges(search, operator)) {
    const matchedText = search.sliceValue(start, end);
    result += search.sliceValue(copiedEnd, start);
    for (const { kind, text } of replacement) {
      const pieces = kind === 'quoted' ? [text] : text.split('&');
      context.checkExpansionSize(1, result.length + text.length + (pieces.length - 1) * matchedText.length);
      result += pieces.join(matchedText);
    }
    copiedEnd = end;
  }
  return result + search.sliceValue(copiedEnd);
}

/** `operator` is `^`, `^^`, `,` or `,,`. An empty `pattern` matches every character. */
export function changeCase(value: string, operator: string, pattern: Segment[] = []): string {
  const isMatch = compileGlob(joinPatternSegments(pattern) || '?');
  return Array.from(value, (character, index) => {
    if ((index > 0 && operator.length === 1) || !isMatch(character)) {
      return character;
    }
    return operator.startsWith('^') ? character.toUpperCase() : character.toLowerCase();
  }).join('');
}
