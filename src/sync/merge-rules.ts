import { compareLessonProgress } from '@/engine/progress/course-progress';
import type { RiddleAttempt } from '@/engine/schema/user-data';
import type { UserRecord } from '@/engine/schema/user-record';
import { createRecord, hasSeenVersion, isNewerVersion, mergeVersionVectors } from '@/storage/record-versions';

/** With the conflict suffix, this many code points still fit in a file name of 255 bytes. */
const MAX_CONFLICT_STEM_LENGTH = 55;
const CONFLICT_DEVICE_TAG_LENGTH = 2;
const CONFLICT_TIME_TAG_LENGTH = 5;
const CONFLICT_TAG_RADIX = 36;

interface MergeResult {
  /** One of the two inputs, by identity, unless the merge produced a value that neither of them has. */
  record: UserRecord;
  /** The losing version of a file that two devices changed, under a new path. */
  conflictCopy: UserRecord | null;
}

function isFinishedEarlier(left: RiddleAttempt, right: RiddleAttempt): boolean {
  if (left.finishedAt === null) {
    return false;
  }
  // Comparing the content makes every device resolve a tie in the same way.
  return left.finishedAt === right.finishedAt
    ? serializeAttempt(left) < serializeAttempt(right)
    : left.finishedAt < (right.finishedAt ?? Infinity);
}

function serializeAttempt({ outcome, moveCount, riddleId, events }: RiddleAttempt): string {
  return JSON.stringify([outcome, moveCount, riddleId, events]);
}

/** The exceptions to last-writer-wins. */
function shouldKeepOlderBody(older: UserRecord, newer: UserRecord): boolean {
  if (older.entity === 'lessonProgress' && newer.entity === 'lessonProgress' && older.body && newer.body) {
    return compareLessonProgress(older.body, newer.body) > 0;
  }
  if (older.entity === 'riddleAttempt' && newer.entity === 'riddleAttempt' && older.body && newer.body) {
    return isFinishedEarlier(older.body, newer.body);
  }
  return false;
}

/** Depends only on `record`, so that devices which detect the same conflict create the same copy. */
function getConflictPath({ id: path, deviceId, updatedAt }: UserRecord): string {
  const nameIndex = path.lastIndexOf('/') + 1;
  const stem = [...path.slice(nameIndex)].slice(0, MAX_CONFLICT_STEM_LENGTH).join('');
  const deviceTag = deviceId.slice(0, CONFLICT_DEVICE_TAG_LENGTH);
  const timeTag = updatedAt.toString(CONFLICT_TAG_RADIX).slice(-CONFLICT_TIME_TAG_LENGTH);
  return `${path.slice(0, nameIndex)}${stem}.conflict-${deviceTag}${timeTag}`;
}

function createConflictCopy(older: UserRecord, newer: UserRecord): UserRecord | null {
  if (older.entity !== 'sandboxNode' || newer.entity !== 'sandboxNode' || older.body?.kind !== 'file') {
    return null;
  }
  if (hasSeenVersion(newer, older) || older.body.content === newer.body?.content) {
    return null;
  }
  const { entity, body, updatedAt, deviceId } = older;
  return createRecord({ entity, id: getConflictPath(older), body }, { updatedAt, deviceId });
}

/** Merges two versions of one record. */
export function mergeVersions(local: UserRecord, remote: UserRecord): MergeResult {
  const [older, newer] = isNewerVersion(remote, local) ? [local, remote] : [remote, local];
  const lastDeletedAt = Math.max(older.lastDeletedAt, newer.lastDeletedAt);
  const versionVector = mergeVersionVectors([older, newer], newer.deviceId);
  const conflictCopy = createConflictCopy(older, newer);
  const isOlderDeleted = older.updatedAt < lastDeletedAt;
  if (!isOlderDeleted && shouldKeepOlderBody(older, newer)) {
    const { updatedAt, deviceId } = newer;
    return { record: { ...older, updatedAt, deviceId, lastDeletedAt, versionVector }, conflictCopy };
  }
  const hasNewMetadata =
    lastDeletedAt !== newer.lastDeletedAt || JSON.stringify(versionVector) !== JSON.stringify(newer.versionVector);
  return { record: hasNewMetadata ? { ...newer, lastDeletedAt, versionVector } : newer, conflictCopy };
}
