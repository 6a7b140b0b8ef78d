import { revertSmartPunctuation } from './smart-punctuation';

it.each([
  ['echo “hi”', 'echo "hi"'],
  ['echo ‘hi’', "echo 'hi'"],
  ['echo „hi“', 'echo "hi"'],
  ['ls —all', 'ls --all'],
  ['ls –l', 'ls -l'],
  ['echo wait…', 'echo wait...'],
  ['ls\u00A0-l', 'ls -l'],
])('reverts %s to %s', (text, expected) => {
  expect(revertSmartPunctuation(text)).toBe(expected);
});

it('keeps other non-ASCII characters', () => {
  expect(revertSmartPunctuation('echo café £5 🎺')).toBe('echo café £5 🎺');
});
