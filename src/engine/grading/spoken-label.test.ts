import { getSpokenLabel } from './spoken-label';

it.each([
  ['-r', 'dash, lowercase r'],
  ['-R', 'dash, capital R'],
  ['PWD', 'all capitals PWD'],
  ['../Rose', 'dot, dot, slash, capital Rose'],
  ['> >', 'greater than, space, greater than'],
  ['2>', '2, greater than'],
  ['grep', 'grep'],
])('speaks %s as "%s"', (token, expectedLabel) => {
  expect(getSpokenLabel(token)).toBe(expectedLabel);
});
