import { getByteLength } from '@/engine/filesystem/utf8';
import { getRecordKey, type UserRecord } from '@/engine/schema/user-record';
import type { Services } from '@/services/services';
import type { SyncManifest } from '@/services/sync-store';
import type { Repository } from '@/storage/repository';
import { type DocumentLayout, readDocumentLayouts } from '@/storage/tables';

import { assignRecordsToDocuments } from './document-layout';

/** `databaseIncomplete` means that the stored documents may hold data that the database has lost. Nothing is pushed. */
type PushResult = 'upToDate' | 'databaseIncomplete';

interface PushOptions {
  storedManifest: SyncManifest;
  /** Includes the records that were merged from other writers, and rewrites every document. */
  shouldPushAllRecords: boolean;
}

async function waitUntilSaved(repository: Repository): Promise<void> {
  if (!(await repository.writeQueue.flushBatches())) {
    throw new Error('Push aborted: the write queue has an uncommitted batch.');
  }
}

/** Returns false if a push would reuse a stored revision, or drop a record from a stored document. */
function canRewriteDocuments(
  layouts: DocumentLayout[],
  recordsByKey: ReadonlyMap<string, UserRecord>,
  { revisions }: SyncManifest,
): boolean {
  return (
    revisions.every((revision, index) => revision <= (layouts[index]?.revision ?? 0)) &&
    layouts.every(({ recordKeys }) => recordKeys.every((key) => recordsByKey.has(key)))
  );
}

/**
 * Pushes each document that holds a queued record or whose revision is missing from `storedManifest`. Records and
 * revisions reach SQLite first, so no revision is reused after a crash. Rejects on failure, with the queue intact.
 */
export async function pushChanges(
  repository: Repository,
  { database, syncStore }: Pick<Services, 'database' | 'syncStore'>,
  { storedManifest, shouldPushAllRecords }: PushOptions,
): Promise<PushResult> {
  await waitUntilSaved(repository);
  const previousLayouts = await readDocumentLayouts(database);
  const recordsByKey = new Map(repository.records.listRecords().map((record) => [getRecordKey(record), record]));
  if (previousLayouts === null || !canRewriteDocuments(previousLayouts, recordsByKey, storedManifest)) {
    return 'databaseIncomplete';
  }
  const corruptRecordKeys = [...repository.getQueuedKeys()].filter((key) => !recordsByKey.has(key));
  repository.commitTransaction({ dequeuedKeys: corruptRecordKeys });

  const queuedKeys = new Set(shouldPushAllRecords ? recordsByKey.keys() : repository.getQueuedKeys());
  const layouts = assignRecordsToDocuments(previousLayouts, queuedKeys, (key) =>
    getByteLength(JSON.stringify(recordsByKey.get(key))),
  );
  const outdatedLayouts = layouts.filter(({ index, revision }) => revision !== storedManifest.revisions[index]);
  if (outdatedLayouts.length === 0) {
    return 'upToDate';
  }
  repository.commitTransaction({ documentLayouts: outdatedLayouts });
  await waitUntilSaved(repository);
  if (!repository.getDeviceValues().syncState.isEnabled) {
    throw new Error('Push aborted: sync was disabled.');
  }

  const { writerId } = storedManifest;
  const documents = outdatedLayouts.map(({ index, revision, recordKeys }) => ({
    writerId,
    index,
    revision,
    records: recordKeys.map((key) => recordsByKey.get(key)),
  }));
  await syncStore.pushRecords({ writerId, revisions: layouts.map((layout) => layout.revision) }, documents);

  // A record that changed during the push stays in the queue.
  const dequeuedKeys = [...queuedKeys].filter((key) => {
    const pushedRecord = recordsByKey.get(key);
    return pushedRecord && pushedRecord === repository.records.getRecord(pushedRecord.entity, pushedRecord.id);
  });
  repository.commitTransaction({ dequeuedKeys });
  return 'upToDate';
}
