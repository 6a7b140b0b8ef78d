import { createTypeExercise, MATCH_EXERCISE } from '@test/fixtures/grading-fixtures';

import { shuffleChoices } from './exercise-choices';

const SEEDS = Array.from({ length: 100 }, (_, index) => `round:${index}`);

it('offers every effect and the spare one', () => {
  expect(shuffleChoices(MATCH_EXERCISE, 'seed').sort()).toEqual(['Lists', 'Moves', 'Prints']);
});

it('returns the same order for the same seed', () => {
  expect(shuffleChoices(MATCH_EXERCISE, 'seed')).toEqual(shuffleChoices(MATCH_EXERCISE, 'seed'));
});

it('never returns content order', () => {
  const orders = SEEDS.map((seed) => shuffleChoices(MATCH_EXERCISE, seed).join());

  expect(orders).not.toContain('Lists,Moves,Prints');
});

it('reaches every other order as the seed varies', () => {
  const orders = SEEDS.map((seed) => shuffleChoices(MATCH_EXERCISE, seed).join());

  expect(new Set(orders).size).toBe(5);
});

it('never repeats the order of the previous attempt', () => {
  const getOrder = (seed, attemptIndex) => shuffleChoices(MATCH_EXERCISE, seed, attemptIndex).join();

  expect(SEEDS.filter((seed) => getOrder(seed, 1) === getOrder(seed, 0))).toEqual([]);
});

it('never starts with the first two tokens of the answer', () => {
  const exercise = createTypeExercise('ls logs', { tokens: ['ls', 'logs', 'cd', 'pwd'] });

  const prefixes = SEEDS.map((seed) => shuffleChoices(exercise, seed).slice(0, 2).join(' '));

  expect(prefixes).not.toContain('ls logs');
});
