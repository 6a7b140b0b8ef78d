import { manual } from '@/content/manual';

import { explainSource } from '../explain-source';

const listCommandNames = (source) => explainSource(source, manual).cards.map(({ name }) => name);

it.each([
  ['$ node -v\nv20.11.0', ['node']],
  ['$ node -v\nv20.11.0\n$ npm -v\n10.2.4\n', ['node', 'npm']],
  ['$ python3 -V\nPython 3.12.1', ['python3']],
  ['$ which node\n/usr/bin/node', ['which']],
  ['$ git log\nAuthor: Ada <ada@example.com>', ['git']],
])('gives no card to the output in %j', (source, expectedNames) => {
  expect(listCommandNames(source)).toEqual(expectedNames);
});

it.each([
  ['node -v\nv20.11.0', ['node', 'v20.11.0']],
  ['mytool\n$ ls', ['mytool', 'ls']],
  ['$ cd app\nnpm install', ['cd', 'npm']],
  ['$ cd app\n./setup', ['cd', './setup']],
  ['$ cd app\nmytool --init', ['cd', 'mytool']],
  ['$ cd app\nmytool | wc', ['cd', 'mytool', 'wc']],
  ['$ ls \\ \n  notes', ['ls', 'notes']],
])('keeps every command of %j', (source, expectedNames) => {
  expect(listCommandNames(source)).toEqual(expectedNames);
});

it('names the output in a note', () => {
  const { notes } = explainSource('$ node -v\nv20.11.0', manual);

  expect(notes[1]).toMatchObject({ title: 'Output is not typed', description: expect.stringContaining('`v20.11.0`') });
});

it('keeps the risk of a line that it takes for output', () => {
  expect(explainSource('$ ls\nRM x -r', manual).risks).toMatchObject([{ severity: 'danger' }]);
});
