import { chainComparators, type Comparator, compareValues, foldAsciiCase } from '../support/comparators';
import { getSuffixExponent } from '../support/sizes';
import { createVersionKey } from '../support/version-key';
import { findNameIndex, MONTH_NAMES } from '../time/calendar';

type ValueReader = (text: string, randomSeed: number) => number | string;

const LEADING_NUMBER_PATTERN = /^[ \t]*(-?\d*(?:\.\d*)?)([kKMGTPE]?)/;
const HASH_MULTIPLIER = 0x5bd1e995;
const HASH_SHIFT = 15;

function parseNumber(text: string): number {
  return Number(LEADING_NUMBER_PATTERN.exec(text)?.[1]) || 0;
}

/** `sort -h` compares the suffix before the number, so `3000` sorts before `2K`. */
function parseUnitRank(text: string): number {
  const suffix = LEADING_NUMBER_PATTERN.exec(text)?.[2];
  return Math.sign(parseNumber(text)) * getSuffixExponent(suffix);
}

/** Text that is not a number sorts first. */
function parseGeneralNumber(text: string): number {
  const value = parseFloat(text);
  return Number.isNaN(value) ? -Infinity : value;
}

function hashText(text: string, seed: number): number {
  return Array.from(text).reduce((hash, character) => {
    const product = Math.imul(hash ^ character.charCodeAt(0), HASH_MULTIPLIER);
    return product ^ (product >>> HASH_SHIFT);
  }, seed);
}

/** For each modifier, the values that are compared, most significant first. */
const VALUE_READERS = new Map<string, ValueReader[]>([
  ['n', [parseNumber]],
  ['g', [parseGeneralNumber]],
  ['h', [parseUnitRank, parseNumber]],
  ['M', [(text) => findNameIndex(MONTH_NAMES, text.trimStart())]],
  ['R', [hashText]],
  ['V', [createVersionKey]],
]);

/** GNU sort applies these modifiers byte by byte, so only ASCII counts. */
function normalizeText(text: string, modifiers: string): string {
  const dictionaryText = modifiers.includes('d') ? text.replace(/[^A-Za-z\d \t]/g, '') : text;
  const printableText = modifiers.includes('i') ? dictionaryText.replace(/[^ -~]/g, '') : dictionaryText;
  return modifiers.includes('f') ? foldAsciiCase(printableText) : printableText;
}

/** Returns a comparator of indexes into `keyTexts`. Each text is parsed once, not at every comparison. */
export function createKeyComparator(
  keyTexts: readonly string[],
  modifiers: string,
  randomSeed: number,
): Comparator<number> {
  const direction = modifiers.includes('r') ? -1 : 1;
  const texts = keyTexts.map((text) => normalizeText(text, modifiers));
  const readers = [...VALUE_READERS].find(([modifier]) => modifiers.includes(modifier))?.[1];
  const valueLists = readers?.map((readValue) => texts.map((text) => readValue(text, randomSeed))) ?? [texts];
  return chainComparators(
    valueLists.map(
      (values): Comparator<number> =>
        (left, right) =>
          direction * compareValues(values[left] ?? '', values[right] ?? ''),
    ),
  );
}
