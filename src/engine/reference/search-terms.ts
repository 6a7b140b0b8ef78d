import { revertSmartPunctuation } from '../text/smart-punctuation';

const MAX_TERM_COUNT = 12;
const STOP_WORDS = new Set('a an can command do does how i is my of the to what'.split(' '));
/** Captures `run` in `running`. The stem keeps at least three letters, so that `ls` is not reduced to `l`. */
const INFLECTED_WORD_PATTERN = /^([a-z]{2,20}?([a-z]))\2?(?:ing|ed|es|s)$/;
/** A word between quotes, or before sentence punctuation. */
const PUNCTUATED_WORD_PATTERN = /^["'`]?([a-z][a-z']*?)["'`?!.,]{0,3}$/;

/** Splits `query` at whitespace, as it was typed before a keyboard's smart punctuation. */
export function splitQuery(query: string): string[] {
  return revertSmartPunctuation(query).match(/\S+/g)?.slice(0, MAX_TERM_COUNT) ?? [];
}

function normalizeWord(word: string): string {
  return word.toLowerCase().replace(PUNCTUATED_WORD_PATTERN, '$1');
}

/** Returns the lowercase stems of the `words` that carry meaning, or of all `words` if none does. */
export function listSearchTerms(words: readonly string[]): string[] {
  const normalizedWords = words.map(normalizeWord);
  const meaningfulWords = normalizedWords.filter((word) => !STOP_WORDS.has(word));
  const terms = meaningfulWords.length > 0 ? meaningfulWords : normalizedWords;
  return terms.map((term) => term.replace(INFLECTED_WORD_PATTERN, '$1'));
}
