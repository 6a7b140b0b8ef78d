import type { Definition } from '../schema/topic';
import { isMisspellingOf } from './misspelling';
import type { ReferenceEntry } from './reference-entry';
import { listSearchTerms, splitQuery } from './search-terms';

const WEIGHTS = { exactName: 100, name: 20, exactCode: 10, keyword: 10, code: 8, summary: 4, otherCode: 2, meaning: 1 };
const OPTION_CLUSTER_PATTERN = /^-[A-Za-z]{2,}$/;
/** Captures `--color` in `--color=auto`, and `-n` in `-n5`. */
const OPTION_WITH_VALUE_PATTERN = /^(--[a-z-]+(?==)|-[A-Za-z](?=\d))/;

export interface SearchResult {
  entry: ReferenceEntry;
  /** The options or forms through which the entry matched. */
  matchedDefinitions: Definition[];
}

interface SearchField {
  /** Lowercase words, each preceded by a space. */
  text: string;
  weight: number;
  definition?: Definition;
}

interface IndexedEntry {
  entry: ReferenceEntry;
  /** Highest weight first. */
  fields: SearchField[];
}

function listSpellings({ code, aliases = [] }: Definition): string[] {
  return [code, ...aliases];
}

/** The content says "folder" where a user may type "directory". */
function createField(text: string, weight: number, definition?: Definition): SearchField {
  const words = ` ${text.toLowerCase()}`;
  return { text: words.includes(' folder') ? `${words} directory directories` : words, weight, definition };
}

function createProseField(prose: string, weight: number, definition?: Definition): SearchField {
  return createField(prose.replace(/[^A-Za-z\d]+/g, ' '), weight, definition);
}

function listFields({ topic, details }: ReferenceEntry): SearchField[] {
  const { summary, definitions, otherDefinitions } = details;
  const joinSpellings = (definition: Definition): string => listSpellings(definition).join(' ');
  return [
    createField(topic.name, WEIGHTS.name),
    createField([topic.title, ...topic.keywords].join(' '), WEIGHTS.keyword),
    ...definitions.map((item) => createField(joinSpellings(item), WEIGHTS.code, item)),
    createProseField(summary, WEIGHTS.summary),
    ...otherDefinitions.map((item) => createField(joinSpellings(item), WEIGHTS.otherCode, item)),
    ...definitions.map((item) => createProseField(`${joinSpellings(item)} ${item.meaning}`, WEIGHTS.meaning, item)),
  ];
}

export function createSearchIndex(entries: readonly ReferenceEntry[]): IndexedEntry[] {
  return entries.map((entry) => ({ entry, fields: listFields(entry) }));
}

/** Drops an option's attached value, and splits `-rf` into `-r` and `-f` if each is one of `definitions`. */
function splitOptionWord(word: string, definitions: readonly Definition[]): string[] {
  if (!OPTION_CLUSTER_PATTERN.test(word)) {
    return [word.match(OPTION_WITH_VALUE_PATTERN)?.[1] ?? word];
  }
  const options = Array.from(word.slice(1), (letter) => `-${letter}`);
  return options.every((option) => definitions.some(({ code }) => code === option)) ? options : [word];
}

/** An option that is spelled exactly as one of `words` wins, because `-r` and `-R` can differ in meaning. */
function findBestField(
  fields: readonly SearchField[],
  term: string,
  words: readonly string[],
): SearchField | undefined {
  const wordStart = ` ${term}`;
  const matchingFields = fields.filter(({ text }) => text.includes(wordStart));
  const exactField = matchingFields.find(
    ({ definition }) => definition && listSpellings(definition).some((spelling) => words.includes(spelling)),
  );
  return exactField ? { ...exactField, weight: exactField.weight + WEIGHTS.exactCode } : matchingFields[0];
}

/** A name that ends in a symbol needs no space after it, as in `*.txt`. */
function startsWithName(queryWords: readonly string[], topicName: string): boolean {
  const name = topicName.replaceAll(' ', '').toLowerCase();
  const compactQuery = queryWords.join('').toLowerCase();
  return /[a-z]$/.test(name)
    ? [compactQuery, queryWords[0]?.toLowerCase()].includes(name)
    : compactQuery.startsWith(name);
}

/** The score is 0 unless every term matches or the query starts with the entry's name. */
function scoreEntry({ entry, fields }: IndexedEntry, queryWords: readonly string[]): SearchResult & { score: number } {
  const words = queryWords.flatMap((word) => splitOptionWord(word, entry.details.definitions));
  const terms = listSearchTerms(words);
  const matches = terms.flatMap((term) => findBestField(fields, term, words) ?? []);
  const termScore = matches.length === terms.length ? matches.reduce((sum, { weight }) => sum + weight, 0) : 0;
  return {
    entry,
    matchedDefinitions: [...new Set(matches.flatMap(({ definition }) => definition ?? []))],
    score: termScore + (startsWithName(queryWords, entry.topic.name) ? WEIGHTS.exactName : 0),
  };
}

function findMisspelledNames(index: readonly IndexedEntry[], word: string): SearchResult[] {
  return index
    .filter(({ entry }) => isMisspellingOf(word, entry.topic.name))
    .map(({ entry }) => ({ entry, matchedDefinitions: [] }));
}

/** Finds entries by name, option or purpose, best match first. Returns null if `query` is blank. */
export function searchEntries(index: readonly IndexedEntry[], query: string): SearchResult[] | null {
  const queryWords = splitQuery(query);
  if (queryWords.length === 0) {
    return null;
  }
  const results = index
    .map((indexedEntry) => scoreEntry(indexedEntry, queryWords))
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score);
  return results.length > 0 ? results : findMisspelledNames(index, queryWords.join('').toLowerCase());
}
