import { FakeSyncStore } from '@test/fakes/fake-sync-store';

import type { PullRequest, PullResult } from '@/services/sync-store';

/** A page reload empties the in-memory account. Reporting the caller as known keeps that from being an account change. */
export class PreviewSyncStore extends FakeSyncStore {
  override async pullRecords(request: PullRequest): Promise<PullResult> {
    const result = await super.pullRecords(request);
    return { ...result, ownRevisions: result.ownRevisions ?? [] };
  }

  /** Acts as another device that runs a later release. */
  receiveNewerRecord(): Promise<void> {
    const writerId = 'newer-device';
    const document = { writerId, index: 0, revision: 1, records: [{ schemaVersion: 999 }] };
    return new FakeSyncStore(this.account).pushRecords({ writerId, revisions: [1] }, [document]);
  }
}
