import { validateTeachingOrder } from './validate-teaching-order';

function createLesson(id, introducedFeatures, line, text = 'Text.') {
  return { id, introducedFeatures, concept: { text, exampleParts: [], terminalLines: [line] }, exercises: [] };
}

it('allows the features of the same and earlier lessons', () => {
  const lessons = [createLesson('first', ['ls'], 'ls'), createLesson('second', ['ls -a'], 'ls -a')];

  expect(validateTeachingOrder(lessons)).toEqual([]);
});

it('reports an option that a later lesson introduces', () => {
  const lessons = [createLesson('first', ['ls'], 'ls -a'), createLesson('second', ['ls -a'], 'ls -a')];

  expect(validateTeachingOrder(lessons)).toEqual(['first: uses "ls -a" before it is introduced']);
});

it('reports a command that prose mentions too early', () => {
  const lessons = [createLesson('first', ['ls'], 'ls', 'Unlike `cd`.'), createLesson('second', ['cd'], 'cd')];

  expect(validateTeachingOrder(lessons)).toEqual(['first: uses "cd" before it is introduced']);
});
