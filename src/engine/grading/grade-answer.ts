import { isIdentifier } from '../expansion/variable-store';
import type { Exercise, LineExercise, MatchExercise, RepairExercise } from '../schema/exercise';
import { formatCode } from '../text/prose';
import { findSurplusToken, getLineKey } from './compare-lines';
import { hasDistinctiveOutcome, isEquivalentToAny } from './compare-runs';
import { describeDifference } from './describe-difference';
import { getRepairedLine, listAcceptedLines } from './exercise-lines';
import { type GradingContext, runExerciseLine } from './exercise-setup';
import type { LineRun } from './line-run';

/** Answers a bank or type exercise. */
interface LineAnswer {
  kind: 'line';
  line: string;
}

interface RepairAnswer {
  kind: 'repair';
  tokenIndex: number;
  /** May be omitted to grade the selection of a token that is not the faulty one. */
  replacement?: string;
}

interface MatchAnswer {
  kind: 'match';
  /** Correct only if it holds every pair. The first wrong pairing supplies the feedback. */
  pairings: readonly { code: string; effect: string }[];
}

export type Answer = LineAnswer | RepairAnswer | MatchAnswer;

export interface Grade {
  isCorrect: boolean;
  /** Prose. */
  feedback: string;
  /** What the learner's line did. Undefined if there is no line or the exercise is read-only. */
  run: LineRun | undefined;
  /** Undefined for a match exercise, whose `pairs` are its model answer. */
  modelLine: string | undefined;
}

const UNEXPECTED_RUN_FEEDBACK = 'That is not quite what was asked. Compare what your line did with the answer.';
const UNEXPECTED_LINE_FEEDBACK = 'That line would not do what was asked. Compare it with the answer.';

/** Returns the index of a candidate that has the same words as `line`, or -1. An exact match needs no parsing. */
function findLineIndex(line: string, candidateLines: readonly string[]): number {
  if (candidateLines.includes(line)) {
    return candidateLines.indexOf(line);
  }
  const lineKey = getLineKey(line);
  return candidateLines.findIndex((candidateLine) => getLineKey(candidateLine) === lineKey);
}

function gradeLine(exercise: LineExercise | RepairExercise, line: string, context: GradingContext): Grade {
  const acceptedLines = listAcceptedLines(exercise);
  const [modelLine] = acceptedLines;
  const runLine = (source: string): LineRun => runExerciseLine(exercise, source, context);
  const run = exercise.isReadOnly ? undefined : runLine(line);
  const isCorrect =
    run && hasDistinctiveOutcome(run)
      ? acceptedLines.includes(line) || isEquivalentToAny(run, acceptedLines, runLine)
      : findLineIndex(line, acceptedLines) !== -1;
  if (isCorrect) {
    return { isCorrect, feedback: exercise.correctFeedback, run, modelLine };
  }
  const wrongAnswers = exercise.type === 'repair' ? [] : exercise.wrongAnswers;
  const wrongLines = wrongAnswers.map((candidate) => candidate.line);
  const wrongAnswer = wrongAnswers[findLineIndex(line, wrongLines)];
  const defaultFeedback = run ? UNEXPECTED_RUN_FEEDBACK : UNEXPECTED_LINE_FEEDBACK;
  const feedback = wrongAnswer?.feedback ?? describeDifference(line, modelLine) ?? defaultFeedback;
  return { isCorrect, feedback, run, modelLine };
}

/** An identifier must occur whole, because `$HOMES` is not a use of `HOME`. */
function containsRequiredText(line: string, text: string): boolean {
  return isIdentifier(text) ? line.split(/\W+/).includes(text) : line.includes(text);
}

/** Returns feedback for a mistake in `line` that its outcome does not show. */
function findSilentMistake({ acceptedLines, tokens, requirement }: LineExercise, line: string): string | undefined {
  const surplusToken = findSurplusToken(line, acceptedLines, tokens);
  if (surplusToken !== undefined) {
    return `You got away with it, but ${formatCode(surplusToken)} doesn’t belong in this line. Leave it out.`;
  }
  return requirement && !containsRequiredText(line, requirement.text) ? requirement.feedback : undefined;
}

function gradeLineAnswer(exercise: LineExercise, { line }: LineAnswer, context: GradingContext): Grade {
  const grade = gradeLine(exercise, line, context);
  const mistakeFeedback = grade.isCorrect ? findSilentMistake(exercise, line) : undefined;
  return mistakeFeedback === undefined ? grade : { ...grade, isCorrect: false, feedback: mistakeFeedback };
}

function gradeRepairAnswer(exercise: RepairExercise, answer: RepairAnswer, context: GradingContext): Grade {
  const { tokenIndex, replacement } = answer;
  const mistakeFeedback =
    exercise.tokens[tokenIndex]?.feedback ??
    exercise.wrongReplacements.find(({ text }) => text === replacement)?.feedback;
  if (replacement === undefined) {
    const feedback = mistakeFeedback ?? UNEXPECTED_LINE_FEEDBACK;
    return { isCorrect: false, feedback, run: undefined, modelLine: listAcceptedLines(exercise)[0] };
  }
  const grade = gradeLine(exercise, getRepairedLine(exercise, tokenIndex, replacement), context);
  return grade.isCorrect ? grade : { ...grade, feedback: mistakeFeedback ?? grade.feedback };
}

function gradeMatchAnswer({ pairs, correctFeedback }: MatchExercise, { pairings }: MatchAnswer): Grade {
  const [mistakeFeedback] = pairings.flatMap(
    ({ code, effect }) => pairs.find((pair) => pair.code === code)?.mismatchFeedback[effect] ?? [],
  );
  const hasEveryPair = pairs.every((pair) =>
    pairings.some(({ code, effect }) => code === pair.code && effect === pair.effect),
  );
  const isCorrect = hasEveryPair && mistakeFeedback === undefined;
  const feedback = isCorrect ? correctFeedback : (mistakeFeedback ?? 'Some of these still need a partner.');
  return { isCorrect, feedback, run: undefined, modelLine: undefined };
}

/** Every line runs in a new shell, so grading has no side effects. Throws if `answer` is of the wrong kind. */
export function gradeAnswer(exercise: Exercise, answer: Answer, context: GradingContext): Grade {
  if (exercise.type === 'match' && answer.kind === 'match') {
    return gradeMatchAnswer(exercise, answer);
  }
  if (exercise.type === 'repair' && answer.kind === 'repair') {
    return gradeRepairAnswer(exercise, answer, context);
  }
  if ((exercise.type === 'bank' || exercise.type === 'type') && answer.kind === 'line') {
    return gradeLineAnswer(exercise, answer, context);
  }
  throw new Error(`answer.kind="${answer.kind}" is invalid for exercise.type="${exercise.type}"`);
}
