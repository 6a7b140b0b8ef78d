import { listChoices } from '@/engine/grading/exercise-choices';
import { getBrokenLine, getRepairedLine, joinTokens } from '@/engine/grading/exercise-lines';
import type { Lesson } from '@/engine/schema/course';
import type { Exercise } from '@/engine/schema/exercise';
import { parseProse } from '@/engine/text/prose';

import { listLineFeatures } from './line-features';

function listExerciseLines(exercise: Exercise): string[] {
  switch (exercise.type) {
    case 'bank':
    case 'type':
      // Accepted lines after the first are never shown, so they may use anything.
      return [exercise.acceptedLines[0], ...exercise.wrongAnswers.map(({ line }) => line)];
    case 'repair':
      return [
        getBrokenLine(exercise),
        ...listChoices(exercise).map((choice) => getRepairedLine(exercise, exercise.faultyTokenIndex, choice)),
      ];
    case 'match':
      return exercise.codeKind === 'command' ? exercise.pairs.map(({ code }) => code) : [];
  }
}

export function getExampleLine({ exampleParts }: Lesson['concept']): string {
  return joinTokens(exampleParts.map(({ text }) => text));
}

function listCommandLines({ concept, exercises }: Lesson): string[] {
  return [
    getExampleLine(concept),
    ...concept.terminalLines,
    ...exercises.flatMap((exercise) => [...(exercise.setupLines ?? []), ...listExerciseLines(exercise)]),
  ];
}

/** Returns the code spans in every string of the JSON value `content`. */
function listCodeSpans(content: unknown): string[] {
  if (typeof content === 'string') {
    return parseProse(content).flatMap(({ text, isCode }) => (isCode ? text : []));
  }
  return typeof content === 'object' && content !== null ? Object.values(content).flatMap(listCodeSpans) : [];
}

/** Reports each command, option or piece of syntax that a lesson shows before `introducedFeatures` lists it. */
export function validateTeachingOrder(lessons: readonly Lesson[]): string[] {
  const courseFeatures = lessons.flatMap(({ introducedFeatures }) => introducedFeatures);
  // A one-word token or code span may be a file name, so it counts only if it names a feature of the course.
  const listFragmentFeatures = (fragment: string): string[] =>
    fragment.includes(' ') ? listLineFeatures(fragment) : courseFeatures.filter((feature) => feature === fragment);

  return lessons.flatMap((lesson, index) => {
    const taughtFeatures = lessons.slice(0, index + 1).flatMap(({ introducedFeatures }) => introducedFeatures);
    const tokens = lesson.exercises.flatMap((exercise) =>
      exercise.type === 'bank' || exercise.type === 'type' ? exercise.tokens : [],
    );
    const usedFeatures = new Set([
      ...listCommandLines(lesson).flatMap(listLineFeatures),
      ...[...tokens, ...listCodeSpans(lesson)].flatMap(listFragmentFeatures),
    ]);
    return [...usedFeatures]
      .filter((feature) => !taughtFeatures.includes(feature))
      .map((feature) => `${lesson.id}: uses "${feature}" before it is introduced`);
  });
}
