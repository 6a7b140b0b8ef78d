import * as v from 'valibot';

import { IdSchema, IsoTimestampSchema, OctalModeSchema, TextSchema } from './content-fields';
import type { FsNode } from './fs-node';

/** A field that is absent keeps its value from the base snapshot, or else takes the default of `FsNode`. */
const SnapshotEntrySchema = v.strictObject({
  mode: v.optional(OctalModeSchema),
  mtime: v.optional(IsoTimestampSchema),
  owner: v.optional(TextSchema),
  group: v.optional(TextSchema),
  /** The content of a file. Each line gets a terminating newline. */
  lines: v.optional(v.array(v.string())),
  /** Added after the lines that the file has in the base snapshot. */
  appendedLines: v.optional(v.array(v.string())),
});

export const SnapshotFileSchema = v.strictObject({
  /** The id of the base snapshot, which supplies everything that this one omits. */
  extends: v.optional(IdSchema),
  /** Required without `extends`, as `currentTime` is. */
  userName: v.optional(TextSchema),
  currentTime: v.optional(IsoTimestampSchema),
  environment: v.optional(v.record(TextSchema, v.string())),
  /**
   * Keyed by a path that starts with `~/` or `/`. The path of a directory ends with `/`, and a missing parent is
   * implied. Null removes the path and its descendants from the base snapshot.
   */
  entries: v.record(v.pipe(v.string(), v.regex(/^~?\//)), v.nullable(SnapshotEntrySchema)),
});

export type SnapshotEntry = v.InferOutput<typeof SnapshotEntrySchema>;
export type SnapshotFile = v.InferOutput<typeof SnapshotFileSchema>;

/** The initial state of a simulated computer. It is immutable and can back any number of shells. */
export interface Snapshot {
  userName: string;
  /** Milliseconds since the epoch. The clock does not advance. */
  currentTime: number;
  environment: ReadonlyMap<string, string>;
  homeTree: FsNode;
  systemNodes: readonly FsNode[];
}
