import { formatCode } from '../text/prose';
import { getUnorderedKey } from './compare-lines';

/** The words that remain of two lines after their common prefix and suffix are removed. */
interface WordDifference {
  actualText: string;
  expectedText: string;
  /** The last word of the common prefix. */
  precedingWord: string | undefined;
  hasCommonWords: boolean;
}

/** A `reason` applies if its `normalizeText` makes the two texts equal. */
const REPLACEMENT_RULES: readonly { normalizeText: (text: string) => string; reason: string }[] = [
  { normalizeText: (text) => text.toLowerCase(), reason: 'Capitals count.' },
  { normalizeText: (text) => text.replace(/ /g, ''), reason: 'Spaces decide where each word ends.' },
  {
    normalizeText: (text) => text.replace(/ /g, '/'),
    reason: 'A `/` joins names into a path, and a space separates them.',
  },
  { normalizeText: (text) => text.replace(/[1I]/g, 'l'), reason: 'A small L, a capital i and the digit 1 look alike.' },
  { normalizeText: (text) => text.replace(/['"]/g, ''), reason: 'Look at the quotes.' },
  {
    normalizeText: (text) => text.replace(/^\//, ''),
    reason: 'A leading `/` starts from the top of the computer. Without it, a path starts from here.',
  },
];

function splitWords(line: string): string[] {
  return line.split(/\s+/).filter((word) => word !== '');
}

function getCommonPrefixLength(leftWords: readonly string[], rightWords: readonly string[]): number {
  const mismatchIndex = leftWords.findIndex((word, index) => word !== rightWords[index]);
  return mismatchIndex === -1 ? leftWords.length : mismatchIndex;
}

function getWordDifference(actualWords: readonly string[], expectedWords: readonly string[]): WordDifference {
  const prefixLength = getCommonPrefixLength(actualWords, expectedWords);
  const suffixLength = getCommonPrefixLength(
    actualWords.slice(prefixLength).reverse(),
    expectedWords.slice(prefixLength).reverse(),
  );
  const getDifferingText = (words: readonly string[]): string =>
    words.slice(prefixLength, words.length - suffixLength).join(' ');
  return {
    actualText: getDifferingText(actualWords),
    expectedText: getDifferingText(expectedWords),
    precedingWord: actualWords[prefixLength - 1],
    hasCommonWords: prefixLength + suffixLength > 0,
  };
}

function describeReplacement({ actualText, expectedText, hasCommonWords }: WordDifference): string | undefined {
  const description = `Your line has ${formatCode(actualText)} where the answer has ${formatCode(expectedText)}.`;
  const rule = REPLACEMENT_RULES.find(({ normalizeText }) => normalizeText(actualText) === normalizeText(expectedText));
  if (rule) {
    return `${description} ${rule.reason}`;
  }
  return hasCommonWords ? description : undefined;
}

/**
 * Returns prose that says where the wrong answer `line` differs from `modelLine`, or undefined if they differ
 * throughout. It compares text only, so it holds for a line that does not parse or is never run.
 */
export function describeDifference(line: string, modelLine: string): string | undefined {
  const actualWords = splitWords(line);
  const expectedWords = splitWords(modelLine);
  const difference = getWordDifference(actualWords, expectedWords);
  const { actualText, expectedText, precedingWord } = difference;
  if (actualText === expectedText) {
    return 'Those are the right words, but the spaces between them differ from the answer.';
  }
  if (getUnorderedKey(actualWords) === getUnorderedKey(expectedWords)) {
    return 'Those are the right words in the wrong order.';
  }
  if (actualText === '') {
    const position = precedingWord === undefined ? 'at the start' : `after ${formatCode(precedingWord)}`;
    return `Your line is missing ${formatCode(expectedText)} ${position}.`;
  }
  if (expectedText === '') {
    return `Your line has an extra ${formatCode(actualText)}. Leave it out.`;
  }
  return describeReplacement(difference);
}
