import { createTypeExercise, REPAIR_EXERCISE, TEST_GRADING_CONTEXT } from '@test/fixtures/grading-fixtures';

import { getOutputText } from '../simulator/output-text';
import { prepareExercise, runExerciseLine } from './exercise-setup';

it('marks the directories among the context files', () => {
  const exercise = createTypeExercise('ls', { contextPaths: ['logs', 'note.txt'] });

  expect(prepareExercise(exercise, TEST_GRADING_CONTEXT).contextFiles).toEqual([
    { path: 'logs', isDirectory: true },
    { path: 'note.txt', isDirectory: false },
  ]);
});

it('reports the working directory after the setup lines', () => {
  const exercise = createTypeExercise('pwd', { setupLines: ['cd logs'] });

  expect(prepareExercise(exercise, TEST_GRADING_CONTEXT).workingDirectory).toBe('/home/keeper/logs');
});

it('runs an answer in the state that the setup lines leave', () => {
  const exercise = createTypeExercise('echo $BOAT', { setupLines: ['export BOAT=Puffin'] });

  const { result } = runExerciseLine(exercise, 'echo $BOAT', TEST_GRADING_CONTEXT);

  expect(getOutputText(result)).toBe('Puffin\n');
});

it('runs the broken line of a repair exercise', () => {
  const { brokenLineRun } = prepareExercise(REPAIR_EXERCISE, TEST_GRADING_CONTEXT);

  expect(getOutputText(brokenLineRun.result)).toBe('bash: cd: note.txt: Not a directory\n');
});

it('does not run the broken line of a read-only exercise', () => {
  const { brokenLineRun } = prepareExercise({ ...REPAIR_EXERCISE, isReadOnly: true }, TEST_GRADING_CONTEXT);

  expect(brokenLineRun).toBeUndefined();
});
