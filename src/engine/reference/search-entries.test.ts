import { getTopicDetails, listTopics } from '@/content/topics';

import { createSearchIndex, searchEntries } from './search-entries';

const topics = listTopics();
const index = createSearchIndex(topics.map((topic) => ({ topic, details: getTopicDetails(topic), chapterId: 'any' })));

function searchTopicIds(query) {
  return searchEntries(index, query).map(({ entry }) => entry.topic.id);
}

function listMatchedCodes(query, topicId) {
  const result = searchEntries(index, query).find(({ entry }) => entry.topic.id === topicId);
  return result.matchedDefinitions.map(({ code }) => code);
}

it.each(topics)('ranks $id first for its own name', ({ id, name }) => {
  expect(searchTopicIds(name)[0]).toBe(id);
});

it.each(topics)('finds $id by each of its keywords', ({ id, keywords }) => {
  expect(keywords.filter((keyword) => !searchTopicIds(keyword).includes(id))).toEqual([]);
});

it.each([
  ['the start of a name', 'chm', 'chmod'],
  ['the title of a symbol', 'pipe to a shell', 'pipe-to-shell'],
  ['a purpose', 'delete', 'rm'],
  ['an inflected word', 'renaming', 'mv'],
  ['a question', 'How do I delete a folder?', 'rm'],
  ['"directory" for "folder"', 'remove directory', 'rm'],
  ['capitals', 'GREP', 'grep'],
  ['transposed letters', 'gerp', 'grep'],
  ['a missing letter', 'chmd', 'chmod'],
  ['extra whitespace', ' \u00A0count   lines ', 'wc'],
  ['a word in curly quotes', '“grep”', 'grep'],
  ['a curly quote alone', '‘', 'single-quotes'],
  ['a long dash for two dashes', '—parents', 'mkdir'],
  ['a single-dash long option', '-name', 'find'],
  ['an option cluster', '-rf', 'rm'],
  ['an option with its value', '--lines=5', 'head'],
  ['a whole command line', 'tail -n 3 door.log', 'tail'],
  ['a symbol in use', '*.txt', 'wildcards'],
])('ranks the expected topic first for %s', (_description, query, expectedTopicId) => {
  expect(searchTopicIds(query)[0]).toBe(expectedTopicId);
});

it.each([
  ['-r', ['-r']],
  ['-R', ['-R']],
  ['--all', ['-a']],
  ['ls -la', ['-l', '-a']],
  ['ls', []],
])('reports the options of ls that %s matches', (query, expectedCodes) => {
  expect(listMatchedCodes(query, 'ls')).toEqual(expectedCodes);
});

it('ranks an option in the typed case above one in the other case', () => {
  const topicIds = searchTopicIds('-R');

  expect(topicIds.indexOf('chmod')).toBeLessThan(topicIds.indexOf('touch'));
});

it.each(['frobnicate', 'compress files', 'constructor', '(a+)+$', '\\', '🙂'])('finds nothing for %s', (query) => {
  expect(searchEntries(index, query)).toEqual([]);
});

it.each(['', '   '])('returns null for the blank query %j', (query) => {
  expect(searchEntries(index, query)).toBeNull();
});
