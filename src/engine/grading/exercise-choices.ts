import type { Exercise } from '../schema/exercise';
import { shuffleItems } from './shuffle';

/** Returns the tokens, replacements or effects of `exercise` in content order, which starts with the answer. */
export function listChoices(exercise: Exercise): string[] {
  switch (exercise.type) {
    case 'bank':
    case 'type':
      return exercise.tokens;
    case 'repair':
      return [exercise.correctReplacement, ...exercise.wrongReplacements.map(({ text }) => text)];
    case 'match':
      return [...exercise.pairs.map(({ effect }) => effect), exercise.spareEffect];
  }
}

/** Never returns content order. Vary `seed` with the round and the attempt, so that position cannot be memorized. */
export function shuffleChoices(exercise: Exercise, seed: string): string[] {
  const choices = listChoices(exercise);
  const shuffledChoices = shuffleItems(choices, `${seed}:${exercise.id}`);
  const isInContentOrder = shuffledChoices.every((choice, index) => choice === choices[index]);
  return isInContentOrder ? shuffledChoices.reverse() : shuffledChoices;
}
