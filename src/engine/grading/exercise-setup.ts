import { normalizePath } from '../filesystem/path';
import type { Exercise } from '../schema/exercise';
import type { Snapshot } from '../schema/snapshot';
import type { Shell } from '../simulator/shell-types';
import { getBrokenLine } from './exercise-lines';
import { type LineRun, recordLineRun } from './line-run';
import { createSnapshotShell, type SnapshotShellOptions } from './snapshot-shell';

export interface GradingContext extends Omit<SnapshotShellOptions, 'workingDirectory'> {
  getSnapshot: (snapshotId: string) => Snapshot;
}

/** What the learner sees before answering. */
export interface ExerciseSetup {
  setupRuns: LineRun[];
  /** Absolute. The answer runs here, after `setupRuns`. */
  workingDirectory: string;
  /** `workingDirectory` as the prompt displays it. */
  promptPath: string;
  contextFiles: { path: string; isDirectory: boolean }[];
  /** What the broken line of a repair exercise does. It has no effect on the state in which the answer runs. */
  brokenLineRun: LineRun | undefined;
}

/** Returns a new shell for a concept card or an exercise. */
export function createLessonShell(
  { snapshotId, cwd }: Pick<Exercise, 'snapshotId' | 'cwd'>,
  { getSnapshot, ...options }: GradingContext,
): Shell {
  return createSnapshotShell(getSnapshot(snapshotId), { ...options, workingDirectory: cwd });
}

/** Runs `line` in a new shell, after the setup lines of `exercise`. */
export function runExerciseLine(exercise: Exercise, line: string, context: GradingContext): LineRun {
  const shell = createLessonShell(exercise, context);
  exercise.setupLines?.forEach((setupLine) => shell.runLine(setupLine));
  return recordLineRun(shell, line);
}

export function prepareExercise(exercise: Exercise, context: GradingContext): ExerciseSetup {
  const shell = createLessonShell(exercise, context);
  const setupRuns = (exercise.setupLines ?? []).map((line) => recordLineRun(shell, line));
  const workingDirectory = shell.getWorkingDirectory();
  const shouldRunBrokenLine = exercise.type === 'repair' && !exercise.isReadOnly;
  return {
    setupRuns,
    workingDirectory,
    promptPath: shell.getPromptPath(),
    contextFiles: exercise.contextPaths.map((path) => ({
      path,
      isDirectory: shell.findInode(normalizePath(workingDirectory, path))?.kind === 'dir',
    })),
    brokenLineRun: shouldRunBrokenLine ? runExerciseLine(exercise, getBrokenLine(exercise), context) : undefined,
  };
}
