import { createTypeExercise, TEST_GRADING_CONTEXT } from '@test/fixtures/grading-fixtures';

import { runExerciseLine } from '@/engine/grading/exercise-setup';

import { listRunEffects } from './run-effects';

function describeLine(line) {
  const run = runExerciseLine(createTypeExercise(line), line, TEST_GRADING_CONTEXT);
  return listRunEffects(run).map(({ subject, description }) => (subject ? `${subject}: ${description}` : description));
}

it.each([
  ['mkdir case', ['case: new folder']],
  ['cd logs', ['You are now in `/home/keeper/logs`']],
  ['export BOAT=Puffin', ['BOAT: now holds `Puffin`']],
  ['export BOAT=', ['BOAT: is now empty']],
  ['grep plum fruit.txt', ['Nothing was printed, and nothing changed.']],
  ['cat note.txt', []],
  ['less note.txt', []],
])('describes the effects of %j', (line, expectedDescriptions) => {
  expect(describeLine(line)).toEqual(expectedDescriptions);
});

it('counts the file changes that do not fit', () => {
  expect(describeLine('touch a b c d e').slice(2)).toEqual(['c: new empty file', 'and 2 more changes']);
});
