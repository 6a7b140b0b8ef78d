import * as v from 'valibot';

export const TextSchema = v.pipe(v.string(), v.nonEmpty());

/** A boolean field that is omitted instead of being false. */
export const OptionalTrueSchema = v.optional(v.literal(true));

/** Safe in a URL, a file name and a review id. */
export const IdSchema = v.pipe(v.string(), v.regex(/^[a-z\d]+(-[a-z\d]+)*$/));

export const AbsolutePathSchema = v.pipe(v.string(), v.startsWith('/'));

/** Such as `2026-03-21T02:10:00Z`. */
export const IsoTimestampSchema = v.pipe(v.string(), v.isoTimestamp());

/** Three octal digits, as given to chmod. */
export const OctalModeSchema = v.pipe(v.string(), v.regex(/^[0-7]{3}$/));

/** Prose (see `text/prose.ts`) of at most `maxWordCount` words. */
export function createProseSchema(maxWordCount: number): v.GenericSchema<string> {
  return v.pipe(
    TextSchema,
    v.check((text) => text.split(/\s+/).length <= maxWordCount, `Expected at most ${maxWordCount} words`),
    v.check((text) => text.split('`').length % 2 === 1, 'Expected paired backticks'),
  );
}
