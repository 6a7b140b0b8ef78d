import * as v from 'valibot';

import { getRecordKey, RECORD_SCHEMA_VERSION, type UserRecord, UserRecordSchema } from '@/engine/schema/user-record';
import type { SyncDocument } from '@/services/sync-store';
import type { SyncState } from '@/storage/device-values';
import type { RecordCache } from '@/storage/record-cache';
import type { Repository } from '@/storage/repository';

import { mergeVersions } from './merge-rules';

const NewerRecordSchema = v.object({ schemaVersion: v.pipe(v.number(), v.gtValue(RECORD_SCHEMA_VERSION)) });

export function hasNewerRecords(document: SyncDocument): boolean {
  return document.records.some((record) => v.is(NewerRecordSchema, record));
}

function listValidRecords(document: SyncDocument): UserRecord[] {
  return document.records.flatMap((record) => {
    const result = v.safeParse(UserRecordSchema, record);
    return result.success ? [result.output] : [];
  });
}

/** `enqueuedKeys` names the records that the merge itself produced. No other device has them, so they are pushed. */
function mergeRecords(
  cache: RecordCache,
  remoteRecords: UserRecord[],
): { records: UserRecord[]; enqueuedKeys: string[] } {
  const changedRecords = new Map<string, UserRecord>();
  const enqueuedKeys = new Set<string>();

  function mergeRecord(incoming: UserRecord, isConflictCopy: boolean): void {
    const key = getRecordKey(incoming);
    const local = changedRecords.get(key) ?? cache.getRecord(incoming.entity, incoming.id);
    const { record, conflictCopy } = local ? mergeVersions(local, incoming) : { record: incoming, conflictCopy: null };
    if (record !== local) {
      changedRecords.set(key, record);
      if (record !== incoming || isConflictCopy) {
        enqueuedKeys.add(key);
      }
    }
    if (conflictCopy) {
      mergeRecord(conflictCopy, true);
    }
  }

  remoteRecords.forEach((record) => mergeRecord(record, false));
  return { records: [...changedRecords.values()], enqueuedKeys: [...enqueuedKeys] };
}

function addMergedRevisions({ mergedRevisions }: SyncState, documents: SyncDocument[]): SyncState['mergedRevisions'] {
  const revisionsByWriterId = new Map(mergedRevisions);
  for (const { writerId, index, revision } of documents) {
    const revisions = [...(revisionsByWriterId.get(writerId) ?? [])];
    while (revisions.length < index) {
      revisions.push(0);
    }
    revisions[index] = revision;
    revisionsByWriterId.set(writerId, revisions);
  }
  return [...revisionsByWriterId];
}

/**
 * Merges the valid records of `documents` in one transaction, and returns the records that changed. A document with
 * records of a newer schema is not marked as merged, so that the app reads it again after an update.
 */
export function mergeDocuments(repository: Repository, documents: SyncDocument[]): UserRecord[] {
  const { syncState } = repository.getDeviceValues();
  const { records, enqueuedKeys } = mergeRecords(repository.records, documents.flatMap(listValidRecords));
  const supportedDocuments = documents.filter((document) => !hasNewerRecords(document));
  const mergedRevisions = addMergedRevisions(syncState, supportedDocuments);
  repository.commitTransaction({
    records,
    enqueuedKeys,
    deviceValues: { syncState: { ...syncState, mergedRevisions } },
  });
  return records;
}
