import { course } from '@/content/course';
import { manual } from '@/content/manual';
import { getLineKey } from '@/engine/grading/compare-lines';
import { analyzeScript } from '@/engine/invocation/analyze-script';
import type { LineStep } from '@/engine/riddle/riddle-game';
import type { FsNode } from '@/engine/schema/fs-node';
import type { Riddle, RiddleChecker } from '@/engine/schema/riddle';
import { getOutputText } from '@/engine/simulator/output-text';
import { parseScript } from '@/engine/syntax/parse-script';
import { walkScript } from '@/engine/syntax/walk-script';

import { listLineFeatures } from '../course/line-features';
import { SPOILER_TEXT } from '../course/validate-course';
import { checkCondition, prefixErrors } from '../validation-checks';
import { playRoute } from './play-route';

/** A path component, a search term or the literal part of a glob. */
const NAME_PATTERN = /\w+(?:[.-]\w+)*/g;
/** The command inside a substitution is an invocation of its own. */
const SUBSTITUTION_PATTERN = /\$\([^)]*\)/g;
const STORY_SPOILER_PATTERN = new RegExp(SPOILER_TEXT, 'i');

function validateSolution(steps: readonly LineStep[]): string[] {
  const solvedIndex = steps.findIndex(({ verdict }) => verdict.isSolved);
  return solvedIndex === -1
    ? ['does not solve the riddle']
    : checkCondition(solvedIndex === steps.length - 1, `solves the riddle early, at index=${solvedIndex}`);
}

function validateFeatures({ route, chapterNumber }: Riddle): string[] {
  const taughtFeatures = course.lessons
    .filter((lesson) => lesson.chapterNumber <= chapterNumber)
    .flatMap(({ id }) => course.getLesson(id)?.introducedFeatures ?? []);
  return route
    .flatMap(listLineFeatures)
    .filter((feature) => !taughtFeatures.includes(feature))
    .map((feature) => `uses "${feature}", which is not taught by chapterNumber=${chapterNumber}`);
}

/** Omits what the player works out instead of reading: known commands, options, counts and modes. */
function listTypedNames(line: string): string[] {
  const { script } = parseScript(line);
  const words = analyzeScript(line, script, manual).invocations.flatMap(({ entry, nameWord, operands }) => [
    ...(entry ? [] : [nameWord.text]),
    ...(nameWord.text === 'chmod' ? operands.slice(1) : operands),
  ]);
  walkScript(script, {
    visitCommand: ({ redirections }) => words.push(...redirections.map(({ target }) => target.text)),
  });
  return words.flatMap((word) => word.replace(SUBSTITUTION_PATTERN, '').match(NAME_PATTERN) ?? []);
}

function listNodeTexts({ name, content = '', children = [] }: FsNode): string[] {
  return [name, content, ...children.flatMap(listNodeTexts)];
}

/** A name that occurs in neither the snapshot nor the checker is the player's own choice, and is allowed. */
function validateNames({ task, snapshot, checker }: Riddle, steps: readonly LineStep[]): string[] {
  const nodeTexts = [snapshot.homeTree, ...snapshot.systemNodes].flatMap(listNodeTexts);
  const hiddenText = [...nodeTexts, ...snapshot.environment.values(), JSON.stringify(checker)].join('\n');
  return steps.flatMap(({ run }, index) => {
    const shownText = [task, ...steps.slice(0, index).map((step) => getOutputText(step.run.result))].join('\n');
    return listTypedNames(run.line)
      .filter((name) => hiddenText.includes(name) && !shownText.includes(name))
      .map((name) => `uses "${name}" before the task or an output shows it`);
  });
}

function getAnswerText(checker: RiddleChecker): string {
  switch (checker.kind) {
    case 'cwdEquals':
      return checker.expectedPath;
    case 'outputEquals':
      return checker.expectedLines.join('\n');
    case 'fileState':
      return Object.keys(checker.expectedFiles).join('\n');
  }
}

function validateShortcuts(riddle: Riddle): string[] {
  const echoLine = `echo '${getAnswerText(riddle.checker).replaceAll("'", "'\\''")}'`;
  // `true` is a move that does nothing, so it checks the initial state.
  return ['true', echoLine, 'cat *', 'rm -r *']
    .filter((line) => playRoute(riddle, [line]).some(({ verdict }) => verdict.isSolved))
    .map((line) => `is solved by the shortcut "${line}"`);
}

export function validateRiddle(riddle: Riddle): string[] {
  const { par, route, alternativeRoute } = riddle;
  const steps = playRoute(riddle, route);
  const hasOneMovePerLine = steps.every(({ run }) => run.result.moveCount === 1);
  const routeKeys = route.map(getLineKey);
  const isAlternativeDifferent = alternativeRoute.some((line) => !routeKeys.includes(getLineKey(line)));
  return [
    ...checkCondition(par === route.length + 1, `par=${par} must be route.length + 1 = ${route.length + 1}`),
    ...checkCondition(!STORY_SPOILER_PATTERN.test(JSON.stringify(riddle)), `matches ${STORY_SPOILER_PATTERN}`),
    ...validateShortcuts(riddle),
    ...prefixErrors('route', [
      ...checkCondition(hasOneMovePerLine, 'each line must be one move'),
      ...validateSolution(steps),
      ...validateFeatures(riddle),
      ...validateNames(riddle, steps),
    ]),
    ...prefixErrors('alternativeRoute', [
      ...checkCondition(isAlternativeDifferent, 'must have a line that is not in route'),
      ...validateSolution(playRoute(riddle, alternativeRoute)),
    ]),
  ];
}
