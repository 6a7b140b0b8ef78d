import { findInsertedSpan } from './inserted-span';

it.each([
  ['an appended character', 'l', 'ls', { start: 1, end: 2 }],
  ['an appended repeat of the last character', 'les', 'less', { start: 3, end: 4 }],
  ['an insertion in the middle', 'ls notes', 'ls -l notes', { start: 3, end: 6 }],
  ['a replacement', 'cat a.txt', 'cat big.txt', { start: 4, end: 7 }],
  ['a deletion', 'ls -la x', 'ls -l x', { start: 5, end: 5 }],
])('locates %s', (_description, previousText, nextText, expected) => {
  expect(findInsertedSpan(previousText, nextText)).toEqual(expected);
});
