import * as v from 'valibot';

import { type FsRecord, FsRecordSchema } from './fs-node';
import {
  type DayActivity,
  DayActivitySchema,
  type LessonProgress,
  LessonProgressSchema,
  type Profile,
  ProfileSchema,
  type ReviewItem,
  ReviewItemSchema,
  type RiddleAttempt,
  RiddleAttemptSchema,
  TimestampSchema,
} from './user-data';

/** Increase it only together with a database migration, so that an older app refuses the database. */
export const RECORD_SCHEMA_VERSION = 1;

export interface RecordBodies {
  profile: Profile;
  /** Keyed by lesson id. */
  lessonProgress: LessonProgress;
  reviewItem: ReviewItem;
  /** Keyed by `<date>/<deviceId>`. */
  dayActivity: DayActivity;
  /** Keyed by date. */
  riddleAttempt: RiddleAttempt;
  /** Keyed by the path relative to the home directory. */
  sandboxNode: Omit<FsRecord, 'path'>;
}

export type Entity = keyof RecordBodies;

const DeviceIdSchema = v.pipe(v.string(), v.regex(/^[a-z\d]+$/));

const RecordMetadataSchema = v.object({
  id: v.string(),
  schemaVersion: v.literal(RECORD_SCHEMA_VERSION),
  /** With `deviceId`, identifies and orders the versions of a record. */
  updatedAt: TimestampSchema,
  deviceId: DeviceIdSchema,
  deleted: v.boolean(),
  /** The `updatedAt` of the record's latest tombstone, or 0. Older versions contribute nothing to a merge. */
  lastDeletedAt: TimestampSchema,
  /** For each other device, the `updatedAt` of the latest version that this version supersedes. */
  versionVector: v.array(v.tuple([DeviceIdSchema, TimestampSchema])),
});

/** A new value for one record. A null `body` deletes the record. */
export type RecordChange<Name extends Entity = Entity> = {
  [Key in Name]: { entity: Key; id: string; body: RecordBodies[Key] | null };
}[Name];

export type RecordMetadata = v.InferOutput<typeof RecordMetadataSchema>;

/** The form in which user data is both stored and synced. */
export type UserRecord<Name extends Entity = Entity> = RecordChange<Name> & RecordMetadata;

const metadataEntries = RecordMetadataSchema.entries;

export const UserRecordSchema: v.GenericSchema<UserRecord> = v.pipe(
  v.variant('entity', [
    v.object({ ...metadataEntries, entity: v.literal('profile'), body: v.nullable(ProfileSchema) }),
    v.object({ ...metadataEntries, entity: v.literal('lessonProgress'), body: v.nullable(LessonProgressSchema) }),
    v.object({ ...metadataEntries, entity: v.literal('reviewItem'), body: v.nullable(ReviewItemSchema) }),
    v.object({ ...metadataEntries, entity: v.literal('dayActivity'), body: v.nullable(DayActivitySchema) }),
    v.object({ ...metadataEntries, entity: v.literal('riddleAttempt'), body: v.nullable(RiddleAttemptSchema) }),
    v.object({
      ...metadataEntries,
      entity: v.literal('sandboxNode'),
      id: FsRecordSchema.entries.path,
      body: v.nullable(v.omit(FsRecordSchema, ['path'])),
    }),
  ]),
  v.check(({ deleted, body }) => deleted === (body === null), 'deleted must be true exactly if body is null'),
);

/** Returns a key that is unique across entities. */
export function getRecordKey({ entity, id }: { entity: Entity; id: string }): string {
  return `${entity}:${id}`;
}
