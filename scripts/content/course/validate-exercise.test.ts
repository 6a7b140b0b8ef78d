import { createTypeExercise, MATCH_EXERCISE, REPAIR_EXERCISE } from '@test/fixtures/grading-fixtures';

import { validateExercise } from './validate-exercise';

const VALID_EXERCISE = createTypeExercise('cd logs', { tokens: ['cd', 'logs', 'true'] });

function listErrors(exercise) {
  return validateExercise({ ...exercise, snapshotId: 'first-morning' });
}

it('reports nothing for a valid exercise', () => {
  expect(listErrors(VALID_EXERCISE)).toEqual([]);
});

it.each([
  ['gets feedback', { wrongAnswers: [{ line: 'cd ./logs', feedback: 'Wrong.' }] }],
  ['is not fully simulated', { wrongAnswers: [{ line: 'sudo ls', feedback: 'Wrong.' }] }],
  ['cannot be built from tokens', { tokens: ['cd', 'log'] }],
  ['has no output or effect', { acceptedLines: ['true'] }],
  ['is graded wrong', { requirement: { text: '&&', feedback: 'Wrong.' } }],
  ['does not exist', { contextPaths: ['attic'] }],
  ['is not a directory', { cwd: '/attic' }],
])('reports "%s" for %j', (expectedError, overrides) => {
  expect(listErrors({ ...VALID_EXERCISE, ...overrides })).toEqual([expect.stringContaining(expectedError)]);
});

it('reports a wrong replacement that repairs the line', () => {
  const errors = listErrors({
    ...REPAIR_EXERCISE,
    tokens: [{ text: 'cd' }, { text: 'welcome.txt', feedback: 'Wrong token.' }],
    wrongReplacements: [{ text: 'head', feedback: 'Wrong replacement.' }],
  });

  expect(errors).toEqual([expect.stringContaining('"replacement":"head"')]);
});

it('reports a pairing without feedback', () => {
  expect(listErrors({ ...MATCH_EXERCISE, spareEffect: 'Removes' })).toContainEqual(
    expect.stringContaining('mismatchFeedback'),
  );
});
