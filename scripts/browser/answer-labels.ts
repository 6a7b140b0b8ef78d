import type { Exercise, LineExercise } from '@/engine/schema/exercise';
import { getPlainText } from '@/engine/text/plain-text';

import { splitLineIntoTokens } from '../content/course/split-line';

export type AnswerKind = 'correct' | 'wrong';

/** Returns the tokens of the first accepted or wrong line that the bank can form. */
export function listAnswerTokens(exercise: LineExercise, answerKind: AnswerKind): string[] {
  const lines = answerKind === 'correct' ? exercise.acceptedLines : exercise.wrongAnswers.map(({ line }) => line);
  const tokens = lines.map((line) => splitLineIntoTokens(line, exercise.tokens)).find(Boolean);
  if (!tokens) {
    throw new Error(`exercise.id="${exercise.id}" has no answerKind="${answerKind}" line that its tokens can form`);
  }
  return tokens;
}

/** Returns the accessibility labels of the buttons that enter an answer, in the order in which they are pressed. */
export function listAnswerLabels(exercise: Exercise, answerKind: AnswerKind): string[] {
  const isWrong = answerKind === 'wrong';
  switch (exercise.type) {
    case 'bank':
    case 'type':
      return listAnswerTokens(exercise, answerKind);
    case 'repair': {
      const faultyToken = exercise.tokens[exercise.faultyTokenIndex]?.text ?? '';
      const wrongReplacement = exercise.wrongReplacements[0]?.text ?? '';
      return [faultyToken, isWrong ? wrongReplacement : exercise.correctReplacement];
    }
    case 'match':
      return exercise.pairs.flatMap(({ code, effect }, index) => [
        code,
        getPlainText(isWrong && index === 0 ? exercise.spareEffect : effect),
      ]);
  }
}
