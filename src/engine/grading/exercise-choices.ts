import type { Exercise } from '../schema/exercise';
import { rotateItems, shuffleItems } from './permutations';

/** An order that starts with this many choices in content order reveals the answer. */
const REVEALING_PREFIX_LENGTH = 2;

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

function hasPrefix(order: readonly string[], prefix: readonly string[]): boolean {
  return prefix.every((choice, index) => choice === order[index]);
}

/** The order neither starts as content order does nor repeats the previous attempt, so position reveals nothing. */
export function shuffleChoices(exercise: Exercise, seed: string, attemptIndex = 0): string[] {
  const contentOrder = listChoices(exercise);
  const answerPrefix = contentOrder.slice(0, REVEALING_PREFIX_LENGTH);
  const previousOrder = attemptIndex === 0 ? contentOrder : shuffleChoices(exercise, seed, attemptIndex - 1);
  const choices = shuffleItems(contentOrder, `${seed}:${exercise.id}:${attemptIndex}`);
  const rotations = choices.map((_choice, index) => rotateItems(choices, index));
  return rotations.find((order) => !hasPrefix(order, answerPrefix) && !hasPrefix(order, previousOrder)) ?? choices;
}
