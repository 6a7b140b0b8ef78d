import * as v from 'valibot';

import { AbsolutePathSchema, createProseSchema, IdSchema, OptionalTrueSchema, TextSchema } from './content-fields';

const MAX_PROMPT_LENGTH = 95;
const MAX_EFFECT_LENGTH = 44;
const MAX_TOKEN_LENGTH = 28;

const FeedbackSchema = createProseSchema(30);
const TokenSchema = v.pipe(TextSchema, v.maxLength(MAX_TOKEN_LENGTH));
const EffectSchema = v.pipe(TextSchema, v.maxLength(MAX_EFFECT_LENGTH));

const commonEntries = {
  /** `<lessonId>-<number>`. Review items store it, so it must not change. */
  id: IdSchema,
  /** Prose. */
  prompt: v.pipe(TextSchema, v.maxLength(MAX_PROMPT_LENGTH)),
  snapshotId: IdSchema,
  cwd: AbsolutePathSchema,
  /** Run before every answer. The exercise cannot be answered unless they are shown with their output. */
  setupLines: v.optional(v.array(TextSchema)),
  /** The files to show, absolute or relative to the working directory after `setupLines`. */
  contextPaths: v.array(TextSchema),
  /** Marks an exercise that asks for the working directory, which is then shown only after the answer. */
  isDirectoryHidden: OptionalTrueSchema,
  /** Marks a "Read" exercise, whose lines and answers are never run. */
  isReadOnly: OptionalTrueSchema,
  correctFeedback: FeedbackSchema,
};

const lineEntries = {
  /** An answer is a sequence of these, joined by spaces. A token may occur twice and may contain spaces. */
  tokens: v.pipe(v.array(TokenSchema), v.minLength(3)),
  /** The first is the model answer. */
  acceptedLines: v.tupleWithRest([TextSchema], TextSchema),
  /** Text that an answer must contain, if the prompt asks for a method and other lines have the same outcome. */
  requirement: v.optional(v.strictObject({ text: TextSchema, feedback: FeedbackSchema })),
  wrongAnswers: v.pipe(v.array(v.strictObject({ line: TextSchema, feedback: FeedbackSchema })), v.nonEmpty()),
};

const BankExerciseSchema = v.strictObject({ type: v.literal('bank'), ...commonEntries, ...lineEntries });

/** Its `tokens` are the fallback for a learner who prefers to tap. */
const TypeExerciseSchema = v.strictObject({ type: v.literal('type'), ...commonEntries, ...lineEntries });

const RepairExerciseSchema = v.strictObject({
  type: v.literal('repair'),
  ...commonEntries,
  /** The broken line. Every token but the faulty one has `feedback` for a learner who selects it. */
  tokens: v.pipe(v.array(v.strictObject({ text: TokenSchema, feedback: v.optional(FeedbackSchema) })), v.nonEmpty()),
  faultyTokenIndex: v.pipe(v.number(), v.integer(), v.minValue(0)),
  correctReplacement: TokenSchema,
  wrongReplacements: v.pipe(v.array(v.strictObject({ text: TokenSchema, feedback: FeedbackSchema })), v.minLength(2)),
});

const MatchPairSchema = v.strictObject({
  /** Monospaced text. A newline separates the lines of a multi-line paste. */
  code: TextSchema,
  /** Prose. */
  effect: EffectSchema,
  /** Maps each other effect, the spare one included, to the feedback for pairing it with `code`. */
  mismatchFeedback: v.record(EffectSchema, FeedbackSchema),
});

const MatchExerciseSchema = v.strictObject({
  type: v.literal('match'),
  ...commonEntries,
  /** A `fragment` is a key, a path or a piece of output, and is not highlighted as a command. */
  codeKind: v.picklist(['command', 'fragment']),
  pairs: v.pipe(v.array(MatchPairSchema), v.minLength(2), v.maxLength(4)),
  /** Belongs to no pair, so that the last pair is not free. */
  spareEffect: EffectSchema,
});

export const ExerciseSchema = v.variant('type', [
  BankExerciseSchema,
  RepairExerciseSchema,
  MatchExerciseSchema,
  TypeExerciseSchema,
]);

export type Exercise = v.InferOutput<typeof ExerciseSchema>;
/** An exercise whose answer is a whole command line. */
export type LineExercise = Extract<Exercise, { type: 'bank' | 'type' }>;
export type MatchExercise = v.InferOutput<typeof MatchExerciseSchema>;
export type RepairExercise = v.InferOutput<typeof RepairExerciseSchema>;
