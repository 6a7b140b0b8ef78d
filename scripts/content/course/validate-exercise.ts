import { normalizePath } from '@/engine/filesystem/path';
import { hasDistinctiveOutcome } from '@/engine/grading/compare-runs';
import { listChoices } from '@/engine/grading/exercise-choices';
import { createLessonShell, prepareExercise } from '@/engine/grading/exercise-setup';
import { type Answer, gradeAnswer } from '@/engine/grading/grade-answer';
import type { Exercise, LineExercise, MatchExercise, RepairExercise } from '@/engine/schema/exercise';
import { getOutputText } from '@/engine/simulator/output-text';

import { checkCondition, checkFullySimulated, checkUnique } from '../validation-checks';
import { GRADING_CONTEXT } from './grading-context';
import { splitLineIntoTokens } from './split-line';

/** Checks that `answer` reaches its own feedback, which a wrong answer that is graded correct does not. */
function checkFeedback(exercise: Exercise, answer: Answer, expectedFeedback: string): string[] {
  const { feedback, run } = gradeAnswer(exercise, answer, GRADING_CONTEXT);
  return [
    ...checkCondition(feedback === expectedFeedback, `answer ${JSON.stringify(answer)} gets feedback "${feedback}"`),
    ...(run ? checkFullySimulated(run.line, run.result) : []),
  ];
}

function checkCorrectAnswer(exercise: Exercise, answer: Answer): string[] {
  const { isCorrect, run } = gradeAnswer(exercise, answer, GRADING_CONTEXT);
  if (!isCorrect) {
    return [`accepted answer ${JSON.stringify(answer)} is graded wrong`];
  }
  if (!run) {
    return [];
  }
  // A typed answer has many spellings, which can be recognized only by their outcome.
  const isEmptyOutcomeAllowed = exercise.type !== 'type' && getOutputText(run.result, 'stderr') === '';
  return [
    ...checkFullySimulated(run.line, run.result),
    ...checkCondition(
      hasDistinctiveOutcome(run) || isEmptyOutcomeAllowed,
      `answer "${run.line}" has no output or effect`,
    ),
  ];
}

function validateLineExercise(exercise: LineExercise): string[] {
  const { tokens, acceptedLines, wrongAnswers } = exercise;
  const wrongLines = exercise.type === 'bank' ? wrongAnswers.map(({ line }) => line) : [];
  return [
    ...[acceptedLines[0], ...wrongLines]
      .filter((line) => splitLineIntoTokens(line, tokens) === undefined)
      .map((line) => `line "${line}" cannot be built from tokens`),
    ...acceptedLines.flatMap((line) => checkCorrectAnswer(exercise, { kind: 'line', line })),
    ...wrongAnswers.flatMap(({ line, feedback }) => checkFeedback(exercise, { kind: 'line', line }, feedback)),
  ];
}

function validateRepairExercise(exercise: RepairExercise): string[] {
  const { tokens, faultyTokenIndex, correctReplacement, wrongReplacements } = exercise;
  const createAnswer = (replacement: string, tokenIndex = faultyTokenIndex): Answer => ({
    kind: 'repair',
    tokenIndex,
    replacement,
  });
  const tokenErrors = tokens.flatMap(({ text, feedback }, tokenIndex) => {
    const isFaulty = tokenIndex === faultyTokenIndex;
    const unintendedRepairs = (isFaulty ? [text] : listChoices(exercise)).filter(
      (replacement) => gradeAnswer(exercise, createAnswer(replacement, tokenIndex), GRADING_CONTEXT).isCorrect,
    );
    return [
      ...checkCondition(
        isFaulty === (feedback === undefined),
        `token "${text}" must have feedback unless it is faulty`,
      ),
      ...unintendedRepairs.map((replacement) => `replacing "${text}" with "${replacement}" is graded correct`),
    ];
  });
  return [
    ...checkCondition(faultyTokenIndex < tokens.length, `faultyTokenIndex=${faultyTokenIndex} is out of range`),
    ...tokenErrors,
    ...checkCorrectAnswer(exercise, createAnswer(correctReplacement)),
    ...wrongReplacements.flatMap(({ text, feedback }) => checkFeedback(exercise, createAnswer(text), feedback)),
  ];
}

function validateMatchExercise(exercise: MatchExercise): string[] {
  const effects = listChoices(exercise);
  const codes = exercise.pairs.map(({ code }) => code);
  return [
    ...checkUnique('code', codes),
    ...checkUnique('effect', effects),
    ...exercise.pairs.flatMap(({ code, effect, mismatchFeedback }) =>
      checkCondition(
        [effect, ...Object.keys(mismatchFeedback)].sort().join('\n') === [...effects].sort().join('\n'),
        `mismatchFeedback of "${code}" must have one key for each other effect`,
      ),
    ),
  ];
}

function validateSetup(exercise: Exercise): string[] {
  const shell = createLessonShell(exercise, GRADING_CONTEXT);
  const { setupRuns, brokenLineRun, workingDirectory } = prepareExercise(exercise, GRADING_CONTEXT);
  const runs = brokenLineRun ? [...setupRuns, brokenLineRun] : setupRuns;
  return [
    ...checkCondition(shell.getWorkingDirectory() === exercise.cwd, `cwd="${exercise.cwd}" is not a directory`),
    ...exercise.contextPaths
      .filter((path) => !shell.findInode(normalizePath(workingDirectory, path)))
      .map((path) => `context path "${path}" does not exist`),
    ...runs.flatMap(({ line, result }) => checkFullySimulated(line, result)),
  ];
}

function validateAnswers(exercise: Exercise): string[] {
  switch (exercise.type) {
    case 'bank':
    case 'type':
      return validateLineExercise(exercise);
    case 'repair':
      return validateRepairExercise(exercise);
    case 'match':
      return validateMatchExercise(exercise);
  }
}

/** Runs every answer that `exercise` lists. `exercise` must already satisfy its schema. */
export function validateExercise(exercise: Exercise): string[] {
  return [...validateSetup(exercise), ...validateAnswers(exercise)];
}
