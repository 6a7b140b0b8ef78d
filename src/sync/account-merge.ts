import type { Entity, UserRecord } from '@/engine/schema/user-record';
import { createRecord, getNextUpdatedAt, MIN_UPDATED_AT } from '@/storage/record-versions';
import type { Repository } from '@/storage/repository';

/** The entities that a progress reset deletes and whose record ids are the same in every account. */
const COLLIDING_ENTITIES: Entity[] = ['lessonProgress', 'reviewItem', 'riddleAttempt'];

/**
 * Returns new versions of the progress records, such that a reset made in one account deletes nothing from the other:
 * a tombstone becomes older than every record, and a record becomes newer than every tombstone written before `time`.
 */
export function createAccountMergeVersions(repository: Repository, time: number): UserRecord[] {
  const deviceId = repository.getDeviceId();
  return repository.records
    .listRecords()
    .filter(({ entity }) => COLLIDING_ENTITIES.includes(entity))
    .map((record) => {
      const updatedAt = record.deleted ? MIN_UPDATED_AT : getNextUpdatedAt(record, time);
      return createRecord(record, { updatedAt, deviceId });
    });
}
