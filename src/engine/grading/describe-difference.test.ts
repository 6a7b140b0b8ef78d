import { describeDifference } from './describe-difference';

it('reports reordered words', () => {
  expect(describeDifference('cp b a', 'cp a b')).toBe('Those are the right words in the wrong order.');
});

it.each([
  ['tail a.log', 'Your line is missing `-n 2` after `tail`.'],
  ['tail  -n 2 ', 'Your line is missing `a.log` after `2`.'],
  ['-n 2 a.log', 'Your line is missing `tail` at the start.'],
])('locates the words that "%s" omits', (line, expectedText) => {
  expect(describeDifference(line, 'tail -n 2 a.log')).toBe(expectedText);
});

it.each([
  ['$ cd logs', '$'],
  ['cd to logs', 'to'],
  ['cd logs logs', 'logs'],
])('names the surplus word in "%s"', (line, word) => {
  expect(describeDifference(line, 'cd logs')).toBe(`Your line has an extra \`${word}\`. Leave it out.`);
});

it('quotes only the words that differ', () => {
  expect(describeDifference('head -1 a.log', 'tail -n 1 a.log')).toBe(
    'Your line has `head -1` where the answer has `tail -n 1`.',
  );
});

it.each([
  ['Pwd', 'pwd', 'Capitals count.'],
  ['ls-l', 'ls -l', 'Spaces decide'],
  ['cd logs old', 'cd logs/old', 'joins names into a path'],
  ['ls -1', 'ls -l', 'look alike'],
  ['cd "$BOAT', 'cd "$BOAT"', 'Look at the quotes.'],
  ['cd /logs', 'cd logs', 'A leading `/`'],
])('gives the reason why "%s" is not "%s"', (line, modelLine, expectedReason) => {
  expect(describeDifference(line, modelLine)).toContain(expectedReason);
});

it('reports spacing, not order, if only a quoted space differs', () => {
  expect(describeDifference("mkdir 'a  b'", "mkdir 'a b'")).toContain('the spaces between them differ');
});

it('returns undefined for lines that differ throughout', () => {
  expect(describeDifference('cat notes', 'cd logs')).toBeUndefined();
});
