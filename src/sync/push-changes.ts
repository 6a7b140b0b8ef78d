import { getByteLength } from '@/engine/filesystem/utf8';
import { getRecordKey } from '@/engine/schema/user-record';
import type { Services } from '@/services/services';
import type { SyncManifest } from '@/services/sync-store';
import type { Repository } from '@/storage/repository';
import { readDocumentLayouts } from '@/storage/tables';

import { assignRecordsToDocuments } from './document-layout';

async function waitUntilSaved(repository: Repository): Promise<void> {
  if (!(await repository.writeQueue.flushBatches())) {
    throw new Error('Push aborted: the write queue has an uncommitted batch.');
  }
}

/**
 * Pushes each document that holds a queued record or whose revision is missing from `storedManifest`. Records and
 * revisions reach SQLite first, so no revision is reused after a crash. Rejects on failure, with the queue intact.
 */
export async function pushChanges(
  repository: Repository,
  { database, syncStore }: Pick<Services, 'database' | 'syncStore'>,
  storedManifest: SyncManifest,
): Promise<void> {
  await waitUntilSaved(repository);
  const previousLayouts = await readDocumentLayouts(database);

  const queuedKeys = new Set(repository.getQueuedKeys());
  const snapshot = new Map(repository.records.listRecords().map((record) => [getRecordKey(record), record]));
  const layouts = assignRecordsToDocuments(previousLayouts, queuedKeys, (key) =>
    getByteLength(JSON.stringify(snapshot.get(key))),
  );
  const outdatedLayouts = layouts.filter(({ index, revision }) => revision !== storedManifest.revisions[index]);
  if (outdatedLayouts.length === 0) {
    return;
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
}
