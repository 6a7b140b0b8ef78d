import { course, getEpilogue } from '@/content/course';
import { CHAPTER_FILES, LESSON_LOADERS } from '@/content/course-files';
import { SNAPSHOT_LOADERS } from '@/content/snapshots';
import { createLessonShell } from '@/engine/grading/exercise-setup';
import { ChapterFileSchema, EpilogueSchema, type Lesson, LessonFileSchema } from '@/engine/schema/course';
import { SnapshotFileSchema } from '@/engine/schema/snapshot';
import { getOutputText } from '@/engine/simulator/output-text';

import { checkCondition, checkFullySimulated, checkUnique, listSchemaErrors, prefixErrors } from '../validation-checks';
import { GRADING_CONTEXT } from './grading-context';
import { validateExercise } from './validate-exercise';
import { getExampleLine, validateTeachingOrder } from './validate-teaching-order';

const EXERCISE_TYPES = ['bank', 'repair', 'match', 'type'];
const MIN_TAP_ONLY_FRACTION = 0.85;
/** The story's solution, which no readable file may contain before the lesson that reveals it. */
export const SPOILER_TEXT = 'edith';
const REVEAL_LESSON_NUMBER = 41;

function validateSchemas(): string[] {
  return [
    ...CHAPTER_FILES.flatMap((file) => prefixErrors(file.id, listSchemaErrors(ChapterFileSchema, file))),
    ...[...LESSON_LOADERS].flatMap(([id, loadFile]) =>
      prefixErrors(id, listSchemaErrors(LessonFileSchema, loadFile())),
    ),
    ...[...SNAPSHOT_LOADERS].flatMap(([id, loadFile]) =>
      prefixErrors(id, listSchemaErrors(SnapshotFileSchema, loadFile())),
    ),
    ...prefixErrors('epilogue', listSchemaErrors(EpilogueSchema, getEpilogue())),
  ];
}

function listSnapshotIds(lessons: readonly Lesson[]): string[] {
  const snapshotUsers = lessons.flatMap(({ concept, exercises }) => [concept, ...exercises]);
  return [...new Set(snapshotUsers.map(({ snapshotId }) => snapshotId))];
}

function validateReferences(lessons: readonly Lesson[]): string[] {
  const lessonIds = course.lessons.map(({ id }) => id);
  const exerciseIds = lessons.flatMap(({ exercises }) => exercises.map(({ id }) => id));
  const baseSnapshotIds = [...SNAPSHOT_LOADERS.values()].flatMap((loadFile) => loadFile().extends ?? []);
  return [
    ...checkUnique('lesson id', lessonIds),
    ...checkUnique('exercise id', exerciseIds),
    ...lessonIds.filter((id) => !LESSON_LOADERS.has(id)).map((id) => `lesson "${id}" is not in LESSON_LOADERS`),
    ...[...LESSON_LOADERS.keys()].filter((id) => !lessonIds.includes(id)).map((id) => `lesson "${id}" has no chapter`),
    ...[...listSnapshotIds(lessons), ...baseSnapshotIds]
      .filter((id) => !SNAPSHOT_LOADERS.has(id))
      .map((id) => `snapshot "${id}" is not in SNAPSHOT_LOADERS`),
  ];
}

function validateConceptCard({ concept }: Lesson): string[] {
  const shell = createLessonShell(concept, GRADING_CONTEXT);
  const exampleLine = getExampleLine(concept);
  return [
    ...checkCondition(shell.getWorkingDirectory() === concept.cwd, `concept.cwd="${concept.cwd}" is not a directory`),
    ...checkCondition(
      concept.terminalLines.includes(exampleLine) === !concept.isReadOnly,
      `terminalLines must include "${exampleLine}" if and only if it is not read-only`,
    ),
    ...concept.terminalLines.flatMap((line) => checkFullySimulated(line, shell.runLine(line))),
  ];
}

function validateLesson(lesson: Lesson): string[] {
  const typedCount = lesson.exercises.filter(({ type }) => type === 'type').length;
  const exerciseIdPattern = new RegExp(`^${lesson.id}-\\d+$`);
  return [
    ...prefixErrors(lesson.id, [
      ...validateConceptCard(lesson),
      ...checkCondition(typedCount <= 1, `has ${typedCount} typed exercises, expected at most 1`),
    ]),
    ...lesson.exercises.flatMap((exercise) =>
      prefixErrors(exercise.id, [
        ...checkCondition(exerciseIdPattern.test(exercise.id), `id must match ${exerciseIdPattern}`),
        ...validateExercise(exercise),
      ]),
    ),
  ];
}

function validateExerciseMix(lessons: readonly Lesson[]): string[] {
  const exercises = lessons.flatMap((lesson) => lesson.exercises.map(({ type }) => ({ type, lesson })));
  const tapOnlyFraction = exercises.filter(({ type }) => type !== 'type').length / exercises.length;
  return [
    ...checkCondition(
      tapOnlyFraction >= MIN_TAP_ONLY_FRACTION,
      `tap-only fraction is ${tapOnlyFraction.toFixed(3)}, expected at least ${MIN_TAP_ONLY_FRACTION}`,
    ),
    ...course.chapters.flatMap(({ id }) => {
      const usedTypes = new Set<string>(
        exercises.filter(({ lesson }) => lesson.chapterId === id).map(({ type }) => type),
      );
      return EXERCISE_TYPES.filter((type) => !usedTypes.has(type)).map((type) => `${id}: has no ${type} exercise`);
    }),
  ];
}

function validateSpoilers(lessons: readonly Lesson[]): string[] {
  const earlyLessons = lessons.filter(({ numberInCourse }) => numberInCourse < REVEAL_LESSON_NUMBER);
  return listSnapshotIds(earlyLessons).flatMap((snapshotId) => {
    const result = createLessonShell({ snapshotId, cwd: '/' }, GRADING_CONTEXT).runLine(`grep -ri ${SPOILER_TEXT} /`);
    const matches = getOutputText(result, 'stdout').trim();
    return checkCondition(matches === '', `${snapshotId}: a readable file reveals the solution: ${matches}`);
  });
}

/** Returns one message for each defect in the chapters, lessons and snapshots. */
export function validateCourse(): string[] {
  const schemaErrors = validateSchemas();
  if (schemaErrors.length > 0) {
    return schemaErrors;
  }
  const lessons = course.lessons.flatMap(({ id }) => course.getLesson(id) ?? []);
  const referenceErrors = validateReferences(lessons);
  if (referenceErrors.length > 0) {
    return referenceErrors;
  }
  return [
    ...lessons.flatMap(validateLesson),
    ...validateTeachingOrder(lessons),
    ...validateExerciseMix(lessons),
    ...validateSpoilers(lessons),
  ];
}
