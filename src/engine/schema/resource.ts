import * as v from 'valibot';

import { createProseSchema, IdSchema, TextSchema } from './content-fields';

export const ResourceSchema = v.strictObject({
  id: IdSchema,
  /** What the learner copies, so it must find the resource in a web search. */
  name: TextSchema,
  kind: v.picklist(['book', 'course', 'game', 'reference', 'tool']),
  /** Host and path without a scheme. It is shown as text; the app opens no links. */
  address: TextSchema,
  description: createProseSchema(35),
});

export type Resource = v.InferOutput<typeof ResourceSchema>;
