import { formatCode, formatCodeList, parseProse } from './prose';

it('splits prose into text and code', () => {
  expect(parseProse('Run `ls` now.')).toEqual([
    { text: 'Run ', isCode: false },
    { text: 'ls', isCode: true },
    { text: ' now.', isCode: false },
  ]);
});

it.each(['`', '`date`', 'a``b', ' a '])('keeps %j inside one code span', (text) => {
  expect(parseProse(`a ${formatCode(text)} b`)[1]).toEqual({ text, isCode: true });
});

it('keeps both ends of long code', () => {
  expect(formatCode(`https://example.com/${'a'.repeat(100)}/install.sh`)).toMatch(
    /^`https:\/\/example\.com.*….*install\.sh`$/,
  );
});

it('counts the items that a long list omits', () => {
  expect(formatCodeList(['a', 'b', 'c', 'd', 'e'])).toBe('`a`, `b`, `c` and 2 more');
});

it.each([
  [' ', '`‹space›`'],
  ['\t\n', '`‹tab›‹new line›`'],
])('names the whitespace of the blank text %j', (text, expectedCode) => {
  expect(formatCode(text)).toBe(expectedCode);
});
