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

function isSameOrder(left: readonly string[], right: readonly string[]): boolean {
  return left.every((choice, index) => choice === right[index]);
}

/** Returns neither content order nor the order of the previous attempt, so that position cannot be memorized. */
export function shuffleChoices(exercise: Exercise, seed: string, attemptIndex = 0): string[] {
  const contentOrder = listChoices(exercise);
  const previousOrder = attemptIndex === 0 ? contentOrder : shuffleChoices(exercise, seed, attemptIndex - 1);
  const choices = shuffleItems(contentOrder, `${seed}:${exercise.id}:${attemptIndex}`);
  const rotations = choices.map((_choice, index) => [...choices.slice(index), ...choices.slice(0, index)]);
  return rotations.find((order) => !isSameOrder(order, contentOrder) && !isSameOrder(order, previousOrder)) ?? choices;
}
