import { type Comparator, compareValues } from '../support/comparators';
import { SIZE_SUFFIXES } from '../support/sizes';
import { createVersionKey } from '../support/version-key';
import { findNameIndex, MONTH_NAMES } from '../time/calendar';

const LEADING_NUMBER_PATTERN = /^[ \t]*(-?\d*(?:\.\d*)?)([kKMGTPE]?)/;
const HASH_MULTIPLIER = 0x5bd1e995;

function parseNumber(text: string): number {
  return Number(LEADING_NUMBER_PATTERN.exec(text)?.[1]) || 0;
}

function parseHumanSize(text: string): number {
  const suffix = LEADING_NUMBER_PATTERN.exec(text)?.[2];
  return parseNumber(text) * 1024 ** (suffix ? SIZE_SUFFIXES.indexOf(suffix.toUpperCase()) + 1 : 0);
}

/** Text that is not a number sorts first. */
function parseGeneralNumber(text: string): number {
  const value = parseFloat(text);
  return Number.isNaN(value) ? -Infinity : value;
}

function hashText(text: string, seed: number): number {
  return Array.from(text).reduce((hash, character) => {
    const product = Math.imul(hash ^ character.charCodeAt(0), HASH_MULTIPLIER);
    return product ^ (product >>> 15);
  }, seed);
}

const VALUE_READERS = new Map<string, (text: string, randomSeed: number) => number | string>([
  ['n', parseNumber],
  ['g', parseGeneralNumber],
  ['h', parseHumanSize],
  ['M', (text) => findNameIndex(MONTH_NAMES, text.trimStart())],
  ['R', hashText],
  ['V', createVersionKey],
]);

/** GNU sort applies these modifiers byte by byte, so only ASCII counts. */
function normalizeText(text: string, modifiers: string): string {
  const dictionaryText = modifiers.includes('d') ? text.replace(/[^A-Za-z\d \t]/g, '') : text;
  const printableText = modifiers.includes('i') ? dictionaryText.replace(/[^ -~]/g, '') : dictionaryText;
  return modifiers.includes('f') ? printableText.replace(/[a-z]+/g, (letters) => letters.toUpperCase()) : printableText;
}

/** Returns a comparator of indexes into `keyTexts`. Each text is parsed once, not at every comparison. */
export function createKeyComparator(
  keyTexts: readonly string[],
  modifiers: string,
  randomSeed: number,
): Comparator<number> {
  const direction = modifiers.includes('r') ? -1 : 1;
  const texts = keyTexts.map((text) => normalizeText(text, modifiers));
  const readValue = [...VALUE_READERS].find(([modifier]) => modifiers.includes(modifier))?.[1];
  const values = readValue ? texts.map((text) => readValue(text, randomSeed)) : texts;
  return (left, right) => direction * compareValues(values[left] ?? '', values[right] ?? '');
}
