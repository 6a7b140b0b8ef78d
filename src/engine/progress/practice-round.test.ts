import { getRoundSize } from './practice-round';

it.each([
  [0, 0],
  [1, 1],
  [12, 12],
  [13, 10],
  [200, 10],
])('serves %i due reviews in a round of %i', (dueCount, expectedSize) => {
  expect(getRoundSize(dueCount)).toBe(expectedSize);
});
