import type { LineExercise, RepairExercise } from '../schema/exercise';

export function joinTokens(tokens: readonly string[]): string {
  return tokens.join(' ');
}

export function getBrokenLine({ tokens }: RepairExercise): string {
  return joinTokens(tokens.map(({ text }) => text));
}

export function getRepairedLine({ tokens }: RepairExercise, tokenIndex: number, replacement: string): string {
  return joinTokens(tokens.map(({ text }, index) => (index === tokenIndex ? replacement : text)));
}

/** The first line is the model answer. */
export function listAcceptedLines(exercise: LineExercise | RepairExercise): [string, ...string[]] {
  return exercise.type === 'repair'
    ? [getRepairedLine(exercise, exercise.faultyTokenIndex, exercise.correctReplacement)]
    : exercise.acceptedLines;
}
