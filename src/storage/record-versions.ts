import {
  RECORD_SCHEMA_VERSION,
  type RecordChange,
  type RecordMetadata,
  type UserRecord,
} from '@/engine/schema/user-record';

type Version = Pick<RecordMetadata, 'updatedAt' | 'deviceId'>;
type VersionVector = RecordMetadata['versionVector'];

/** Older than every edit, so a version with this `updatedAt` loses every merge against one. */
export const MIN_UPDATED_AT = 0;

/** Returns `time`, or a later value if that is needed to supersede `previousRecord`. */
export function getNextUpdatedAt(previousRecord: Version | undefined, time: number): number {
  return Math.max(time, (previousRecord?.updatedAt ?? MIN_UPDATED_AT) + 1);
}

function getFullVector({ versionVector, deviceId, updatedAt }: RecordMetadata): VersionVector {
  return [...versionVector, [deviceId, updatedAt]];
}

export function isNewerVersion(left: Version, right: Version): boolean {
  return left.updatedAt === right.updatedAt ? left.deviceId > right.deviceId : left.updatedAt > right.updatedAt;
}

/** Returns true if `record` is `version`, or was written or merged with knowledge of it. */
export function hasSeenVersion(record: RecordMetadata, version: Version): boolean {
  return getFullVector(record).some(
    ([deviceId, updatedAt]) => deviceId === version.deviceId && updatedAt >= version.updatedAt,
  );
}

/** Returns the vector of a version by `ownDeviceId` that supersedes all of `records`, sorted by device id. */
export function mergeVersionVectors(records: RecordMetadata[], ownDeviceId: string): VersionVector {
  const latestTimes = new Map<string, number>();
  for (const [deviceId, updatedAt] of records.flatMap(getFullVector)) {
    latestTimes.set(deviceId, Math.max(updatedAt, latestTimes.get(deviceId) ?? 0));
  }
  latestTimes.delete(ownDeviceId);
  return [...latestTimes].sort(([leftId], [rightId]) => (leftId < rightId ? -1 : 1));
}

export function createRecord(change: RecordChange, version: Version, previousRecord?: UserRecord): UserRecord {
  const isDeleted = change.body === null;
  return {
    ...change,
    ...version,
    schemaVersion: RECORD_SCHEMA_VERSION,
    deleted: isDeleted,
    lastDeletedAt: isDeleted ? version.updatedAt : (previousRecord?.lastDeletedAt ?? 0),
    versionVector: previousRecord ? mergeVersionVectors([previousRecord], version.deviceId) : [],
  };
}
