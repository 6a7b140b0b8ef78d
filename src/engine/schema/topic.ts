import * as v from 'valibot';

import { createProseSchema, IdSchema, OptionalTrueSchema, TextSchema } from './content-fields';

const SentenceSchema = createProseSchema(30);

const ExampleSchema = v.strictObject({
  line: TextSchema,
  caption: SentenceSchema,
  /** Marks a line that demonstrates a failure, so that validation expects a non-zero exit code. */
  isErrorExpected: OptionalTrueSchema,
});

const commonEntries = {
  id: IdSchema,
  /** Short monospaced text: `grep`, `..` or `paths`. */
  name: TextSchema,
  /** What the topic is called, if `name` is a symbol. */
  title: v.optional(TextSchema),
  /** Lowercase search terms that say what the topic is for, such as "delete". */
  keywords: v.pipe(v.array(TextSchema), v.nonEmpty()),
  mistakes: v.pipe(
    v.array(v.strictObject({ wrongLine: TextSchema, rightLine: TextSchema, reason: SentenceSchema })),
    v.nonEmpty(),
  ),
  /** Each line works on its own in the sandbox's initial home directory. */
  examples: v.pipe(v.array(ExampleSchema), v.nonEmpty()),
};

const DefinitionSchema = v.strictObject({ code: TextSchema, meaning: SentenceSchema });

export const TopicSchema = v.variant('kind', [
  // `name` is a manual entry, which supplies the summary, the synopsis and the meanings of `optionNames`.
  v.strictObject({
    kind: v.literal('command'),
    ...commonEntries,
    optionNames: v.array(TextSchema),
    /** Replaces the manual's synopsis, which for a builtin is bash's terse usage line. */
    synopsis: v.optional(TextSchema),
  }),
  v.strictObject({
    kind: v.literal('syntax'),
    ...commonEntries,
    summary: SentenceSchema,
    synopsis: TextSchema,
    definitions: v.array(DefinitionSchema),
  }),
]);

export type Topic = v.InferOutput<typeof TopicSchema>;

export interface Definition extends v.InferOutput<typeof DefinitionSchema> {
  /** The other spellings of an option. */
  aliases?: string[];
  macNote?: string;
}

export interface TopicDetails {
  summary: string;
  synopsis: string;
  macNote?: string;
  /** The most useful options of a command, or the forms of a piece of syntax. */
  definitions: Definition[];
  /** The remaining options of a command. */
  otherDefinitions: Definition[];
}
