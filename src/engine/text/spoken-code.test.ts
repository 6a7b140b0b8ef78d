import { getSpokenCode, getSpokenProse } from './spoken-code';

it.each([
  ['-R', 'dash, capital R'],
  ['-rf', 'dash, lowercase r, lowercase f'],
  ['cd ..', 'cd, dot dot'],
  ['ls *.txt | wc', 'ls, star dot txt, pipe, wc'],
])('spells %j', (code, expectedText) => {
  expect(getSpokenCode(code)).toBe(expectedText);
});

it('spells only the code in prose', () => {
  expect(getSpokenProse('Try `~`, then stop.')).toBe('Try tilde, then stop.');
});
