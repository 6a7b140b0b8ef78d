import { getByteLength } from '@/engine/filesystem/utf8';
import { getRecordKey, type UserRecord } from '@/engine/schema/user-record';
import type { Services } from '@/services/services';
import type { SyncManifest } from '@/services/sync-store';
import type { Repository } from '@/storage/repository';
import { type DocumentLayout, readDocumentLayouts } from '@/storage/tables';

import { assignRecordsToDocuments } from './document-layout';

/** `databaseIncomplete` means that the stored documents may hold data that the database has lost. Nothing is pushed. */
type PushResult = 'upToDate' | 'databaseIncomplete';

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
  storedManifest: SyncManifest,
): Promise<PushResult> {
  await waitUntilSaved(repository);
  const previousLayouts = await readDocumentLayouts(database);
  const snapshot = new Map(repository.records.listRecords().map((record) => [getRecordKey(record), record]));
  if (previousLayouts === null || !canRewriteDocuments(previousLayouts, snapshot, storedManifest)) {
    return 'databaseIncomplete';
  }
  repository.commitTransaction({ dequeuedKeys: [...repository.getQueuedKeys()].filter((key) => !snapshot.has(key)) });

  const queuedKeys = new Set(repository.getQueuedKeys());
  const layouts = assignRecordsToDocuments(previousLayouts, queuedKeys, (key) =>
    getByteLength(JSON.stringify(snapshot.get(key))),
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
    records: recordKeys.map((key) => snapshot.get(key)),
  }));
  await syncStore.pushRecords({ writerId, revisions: layouts.map((layout) => layout.revision) }, documents);

  // A record that changed during the push stays in the queue.
  const dequeuedKeys = [...queuedKeys].filter((key) => {
    const pushedRecord = snapshot.get(key);
    return pushedRecord && pushedRecord === repository.records.getRecord(pushedRecord.entity, pushedRecord.id);
  });
  repository.commitTransaction({ dequeuedKeys });
  return 'upToDate';
}
