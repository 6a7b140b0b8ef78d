import * as v from 'valibot';

export const TextSchema = v.pipe(v.string(), v.nonEmpty());

/** Safe in a URL, a file name and a review id. */
export const IdSchema = v.pipe(v.string(), v.regex(/^[a-z\d]+(-[a-z\d]+)*$/));

export const AbsolutePathSchema = v.pipe(v.string(), v.startsWith('/'));

/** Prose (see `text/prose.ts`) of at most `maxWordCount` words. */
export function createProseSchema(maxWordCount: number): v.GenericSchema<string> {
  return v.pipe(
    TextSchema,
    v.check((text) => text.split(/\s+/).length <= maxWordCount, `Expected at most ${maxWordCount} words`),
    v.check((text) => text.split('`').length % 2 === 1, 'Expected paired backticks'),
  );
}
