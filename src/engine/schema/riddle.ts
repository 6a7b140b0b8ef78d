import * as v from 'valibot';

import { createProseSchema, IdSchema, OctalModeSchema, TextSchema } from './content-fields';
import { type Snapshot, SnapshotFileSchema } from './snapshot';

const MAX_TITLE_LENGTH = 24;
/** The task stays on screen above the keyboard. */
const MAX_TASK_LENGTH = 150;
const MAX_HINT_WORD_COUNT = 30;
const MAX_EXPLANATION_WORD_COUNT = 45;

/** Absolute, or relative to the home directory. */
const PathSchema = TextSchema;
const RouteSchema = v.pipe(v.array(TextSchema), v.nonEmpty());

/** Without `lines` or `copyOf`, the file must keep its initial content. */
const ExpectedFileSchema = v.strictObject({
  lines: v.optional(v.array(v.string())),
  /** The supplied file whose initial content this file must have. */
  copyOf: v.optional(PathSchema),
  /** Any mode passes if it is absent. */
  mode: v.optional(OctalModeSchema),
});

const RiddleCheckerSchema = v.variant('kind', [
  v.strictObject({ kind: v.literal('cwdEquals'), expectedPath: PathSchema }),
  v.strictObject({
    kind: v.literal('outputEquals'),
    expectedLines: v.pipe(v.array(v.string()), v.nonEmpty()),
    /** The line that prints the answer must read one of these files, or a file derived from one. */
    sourcePaths: v.pipe(v.array(PathSchema), v.nonEmpty()),
  }),
  v.strictObject({
    kind: v.literal('fileState'),
    /** Null means that the path must not exist. */
    expectedFiles: v.record(PathSchema, v.nullable(ExpectedFileSchema)),
    /** Supplied paths that a solution may either keep or change. */
    unprotectedPaths: v.optional(v.array(PathSchema)),
    /** The script that the solving line must run, if the task is to make one work. */
    scriptPath: v.optional(PathSchema),
  }),
]);

const RiddleSummarySchema = v.strictObject({
  /** Stored in attempts, so it never changes. */
  id: IdSchema,
  title: v.pipe(TextSchema, v.maxLength(MAX_TITLE_LENGTH)),
  par: v.pipe(v.number(), v.integer()),
});

/** One riddle for each day, starting on a Monday. */
export const RiddleScheduleSchema = v.pipe(v.array(RiddleSummarySchema), v.nonEmpty());

export const RiddleFileSchema = v.strictObject({
  /** Riddles of one family share an insight. */
  family: IdSchema,
  task: v.pipe(TextSchema, v.maxLength(MAX_TASK_LENGTH)),
  /** The insight, then the command. */
  hints: v.strictTuple([createProseSchema(MAX_HINT_WORD_COUNT), createProseSchema(MAX_HINT_WORD_COUNT)]),
  /** The reference solution, one move a line, including the read-only moves. */
  route: RouteSchema,
  explanation: createProseSchema(MAX_EXPLANATION_WORD_COUNT),
  /** A second solution, which may use commands that the course does not teach. */
  alternativeRoute: RouteSchema,
  /** Defaults to the home directory. */
  workingDirectory: v.optional(PathSchema),
  checker: RiddleCheckerSchema,
  snapshot: SnapshotFileSchema,
});

export type ExpectedFile = v.InferOutput<typeof ExpectedFileSchema>;
export type RiddleChecker = v.InferOutput<typeof RiddleCheckerSchema>;
export type RiddleSummary = v.InferOutput<typeof RiddleSummarySchema>;
export type RiddleFile = v.InferOutput<typeof RiddleFileSchema>;

export interface Riddle extends RiddleSummary, Omit<RiddleFile, 'snapshot'> {
  /** The last chapter that `route` draws on: 1 for a Monday to 7 for a Sunday. */
  chapterNumber: number;
  snapshot: Snapshot;
}
