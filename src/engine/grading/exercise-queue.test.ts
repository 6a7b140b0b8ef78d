import { advanceQueue, createExerciseQueue, getAccuracy, getCurrentEntry, getProgressFraction } from './exercise-queue';

function answerInOrder(items, results) {
  return results.reduce(advanceQueue, createExerciseQueue(items));
}

it('advances to the next item after a wrong answer', () => {
  expect(getCurrentEntry(answerInOrder(['a', 'b'], [false]))).toEqual({ item: 'b', attemptIndex: 0 });
});

it('serves a wrongly answered item again at the end', () => {
  expect(getCurrentEntry(answerInOrder(['a', 'b'], [false, true]))).toEqual({ item: 'a', attemptIndex: 1 });
});

it('keeps serving an item however often it is answered wrongly', () => {
  expect(getCurrentEntry(answerInOrder(['a'], Array(20).fill(false)))).toEqual({ item: 'a', attemptIndex: 20 });
});

it('ends when every item has been answered correctly', () => {
  expect(getCurrentEntry(answerInOrder(['a', 'b'], [false, true, true]))).toBeUndefined();
});

it('counts only first answers towards accuracy', () => {
  expect(getAccuracy(answerInOrder(['a', 'b'], [false, true, false, true]))).toBe(0.5);
});

it('ignores an answer after the end', () => {
  expect(getAccuracy(answerInOrder(['a'], [true, true]))).toBe(1);
});

it.each([
  [[], 0],
  [[false], 0],
  [[false, true], 0.5],
  [[false, true, true], 1],
])('after the results %j reports the progress fraction %s', (results, expectedFraction) => {
  expect(getProgressFraction(answerInOrder(['a', 'b'], results))).toBe(expectedFraction);
});

it('treats an empty queue as finished', () => {
  expect(getProgressFraction(createExerciseQueue([]))).toBe(1);
});
