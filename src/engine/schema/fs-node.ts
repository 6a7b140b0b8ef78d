import * as v from 'valibot';

import { IsoTimestampSchema, TextSchema } from './content-fields';

const MAX_MODE = 0o7777;

function isValidName(name: string): boolean {
  return name !== '' && name !== '.' && name !== '..' && !name.includes('/');
}

const FsAttributesSchema = v.object({
  kind: v.picklist(['file', 'dir']),
  /** Defaults to 0o644 (420) for a file and 0o755 (493) for a directory. */
  mode: v.optional(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_MODE))),
  /** Defaults to the value of the parent directory, as `owner` does. */
  mtime: v.optional(IsoTimestampSchema),
  owner: v.optional(TextSchema),
  /** Defaults to `owner`. */
  group: v.optional(TextSchema),
  content: v.optional(v.string()),
});

/** A snapshot of a file or directory. Treat it as immutable: its conversion to inodes is cached by identity. */
export interface FsNode extends v.InferOutput<typeof FsAttributesSchema> {
  name: string;
  children?: FsNode[];
}

export const FsNodeSchema: v.GenericSchema<FsNode> = v.strictObject({
  name: v.pipe(v.string(), v.check(isValidName, 'name must be one path component')),
  ...FsAttributesSchema.entries,
  children: v.optional(v.array(v.lazy(() => FsNodeSchema))),
});

/** One node of a home tree without its children. */
export const FsRecordSchema = v.object({
  /** Relative to the home directory, which itself has the path `.`. */
  path: v.pipe(
    v.string(),
    v.check((path) => path === '.' || path.split('/').every(isValidName), 'path must be relative and normalized'),
  ),
  ...FsAttributesSchema.entries,
});

export type FsRecord = v.InferOutput<typeof FsRecordSchema>;
