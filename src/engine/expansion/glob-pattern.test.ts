import { compileGlob, getGlobLiteral } from './glob-pattern';

it.each([
  ['*.txt', 'a.txt'],
  ['*', '.hidden/file'],
  ['tea?', 'tea🍵'],
  ['[a-c]x', 'bx'],
  ['[!a-c]', 'd'],
  ['[]a]', ']'],
  ['[a-]', '-'],
  ['[[:upper:][:digit:]]', 'É'],
  ['a[', 'a['],
  ['\\*', '*'],
])('matches %s against %s', (pattern, text) => {
  expect(compileGlob(pattern)(text)).toBe(true);
});

it.each([
  ['*.txt', 'a.txt.bak'],
  ['*.txt', 'a.TXT'],
  ['?', ''],
  ['[z-a]', 'm'],
  ['\\*', 'a'],
  [`${'*a'.repeat(40)}b`, 'a'.repeat(200)],
])('does not match %s against %s', (pattern, text) => {
  expect(compileGlob(pattern)(text)).toBe(false);
});

it('ignores case on request', () => {
  expect(compileGlob('*.jpg', { shouldIgnoreCase: true })('cat.JPG')).toBe(true);
});

it('unescapes a pattern without wildcards', () => {
  expect(getGlobLiteral('a\\*[')).toBe('a*[');
});
