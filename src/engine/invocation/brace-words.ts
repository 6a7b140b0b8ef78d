import { expandBraces } from '../expansion/expand-braces';
import type { Word } from '../syntax/nodes';
import { hasPartOfKind } from '../syntax/word-value';

const MAX_WORD_COUNT = 16;
const MAX_WORD_LENGTH = 200;

class WordCountError extends Error {}

const EXPANSION_LIMITS = {
  // `MAX_WORD_LENGTH` bounds the steps.
  consumeSteps: (): void => undefined,
  checkExpansionSize(wordCount: number): void {
    if (wordCount > MAX_WORD_COUNT) {
      throw new WordCountError(`wordCount=${wordCount} exceeds ${MAX_WORD_COUNT}`);
    }
  },
};

export function hasBracePart(word: Word): boolean {
  return hasPartOfKind(word, 'brace');
}

/** Returns the words that `word` expands to, each at its span. Undefined if it has no braces or exceeds a limit. */
export function expandBraceWord(word: Word): Word[] | undefined {
  if (!hasBracePart(word) || word.text.length > MAX_WORD_LENGTH) {
    return undefined;
  }
  try {
    return expandBraces(word, EXPANSION_LIMITS)
      .filter((parts) => parts.length > 0)
      .map((parts) => ({ text: parts.map(({ text }) => text).join(''), span: word.span, parts }));
  } catch (error) {
    if (error instanceof WordCountError) {
      return undefined;
    }
    throw error;
  }
}
