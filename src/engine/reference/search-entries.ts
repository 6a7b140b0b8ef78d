import type { Definition } from '../schema/topic';
import type { ReferenceEntry } from './reference-entry';
import { listSearchTerms, splitQuery } from './search-terms';

const WEIGHTS = { exactName: 100, name: 20, keyword: 10, code: 8, summary: 4, otherCode: 2, meaning: 1 };
const OPTION_CLUSTER_PATTERN = /^-[A-Za-z]{2,}$/;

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

function createCodeField(code: string, weight: number, definition?: Definition): SearchField {
  return { text: ` ${code.toLowerCase()}`, weight, definition };
}

function createProseField(prose: string, weight: number, definition?: Definition): SearchField {
  return createCodeField(prose.replace(/[^A-Za-z\d]+/g, ' '), weight, definition);
}

function listFields({ topic, details }: ReferenceEntry): SearchField[] {
  const { summary, definitions, otherDefinitions } = details;
  const joinSpellings = (definition: Definition): string => listSpellings(definition).join(' ');
  return [
    createCodeField(topic.name, WEIGHTS.name),
    createProseField(topic.keywords.join(' '), WEIGHTS.keyword),
    ...definitions.map((item) => createCodeField(joinSpellings(item), WEIGHTS.code, item)),
    createProseField(summary, WEIGHTS.summary),
    ...otherDefinitions.map((item) => createCodeField(joinSpellings(item), WEIGHTS.otherCode, item)),
    ...definitions.map((item) => createProseField(`${joinSpellings(item)} ${item.meaning}`, WEIGHTS.meaning, item)),
  ];
}

export function createSearchIndex(entries: readonly ReferenceEntry[]): IndexedEntry[] {
  return entries.map((entry) => ({ entry, fields: listFields(entry) }));
}

/** Splits `-rf` into `-r` and `-f` if each is one of `definitions`. */
function splitOptionCluster(word: string, definitions: readonly Definition[]): string[] {
  if (!OPTION_CLUSTER_PATTERN.test(word)) {
    return [word];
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
  return exactField ?? matchingFields[0];
}

/** The score is 0 unless every term matches or the query starts with the entry's name. */
function scoreEntry({ entry, fields }: IndexedEntry, queryWords: readonly string[]): SearchResult & { score: number } {
  const name = entry.topic.name.replaceAll(' ', '').toLowerCase();
  const isNamed = [queryWords[0], queryWords.join('')].some((text) => text?.toLowerCase() === name);
  const words = queryWords.flatMap((word) => splitOptionCluster(word, entry.details.definitions));
  const terms = listSearchTerms(words);
  const matches = terms.flatMap((term) => findBestField(fields, term, words) ?? []);
  const termScore = matches.length === terms.length ? matches.reduce((sum, { weight }) => sum + weight, 0) : 0;
  return {
    entry,
    matchedDefinitions: [...new Set(matches.flatMap(({ definition }) => definition ?? []))],
    score: termScore + (isNamed ? WEIGHTS.exactName : 0),
  };
}

/** Finds entries by name, option or purpose, best match first. Returns null if `query` is blank. */
export function searchEntries(index: readonly IndexedEntry[], query: string): SearchResult[] | null {
  const queryWords = splitQuery(query);
  if (queryWords.length === 0) {
    return null;
  }
  return index
    .map((indexedEntry) => scoreEntry(indexedEntry, queryWords))
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score);
}
