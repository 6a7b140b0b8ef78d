import { Emitter, type Unsubscribe } from '@/services/emitter';
import type {
  PullRequest,
  PullResult,
  SyncDocument,
  SyncManifest,
  SyncStore,
  SyncStoreChange,
  SyncStoreStatus,
} from '@/services/sync-store';

/** The data of one account. Stores that share an instance sync with each other. */
export class FakeSyncAccount {
  readonly documents = new Map<string, SyncDocument>();
  readonly revisionsByWriterId = new Map<string, number[]>();
  readonly stores = new Set<FakeSyncStore>();
}

export class FakeSyncStore implements SyncStore {
  shouldFail = false;
  /** The documents of each successful push. */
  readonly pushes: SyncDocument[][] = [];
  readonly pullRequests: PullRequest[] = [];
  private status: SyncStoreStatus = 'available';
  private readonly changes = new Emitter<SyncStoreChange>();

  constructor(public account = new FakeSyncAccount()) {
    account.stores.add(this);
  }

  async getStatus(): Promise<SyncStoreStatus> {
    return this.status;
  }

  async pushRecords({ writerId, revisions }: SyncManifest, changedDocuments: SyncDocument[]): Promise<void> {
    this.assertReachable();
    this.pushes.push(changedDocuments);
    for (const document of changedDocuments) {
      this.account.documents.set(`${writerId}/${document.index}`, JSON.parse(JSON.stringify(document)));
    }
    this.account.revisionsByWriterId.set(writerId, revisions);
    for (const store of this.account.stores) {
      if (store !== this) {
        store.changes.emit('records');
      }
    }
  }

  async pullRecords(request: PullRequest): Promise<PullResult> {
    this.pullRequests.push(request);
    this.assertReachable();
    const documents = [...this.account.documents.values()].filter(
      ({ writerId, index, revision }) =>
        writerId !== request.writerId && revision > (request.mergedRevisions.get(writerId)?.[index] ?? 0),
    );
    const ownRevisions = this.account.revisionsByWriterId.get(request.writerId) ?? null;
    return { ownRevisions, hasLostOwnFiles: false, documents, isDownloadPending: false, hasMissingRevision: false };
  }

  subscribeToChanges(listener: (change: SyncStoreChange) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  setStatus(status: SyncStoreStatus): void {
    this.status = status;
    this.changes.emit('availability');
  }

  switchAccount(account = new FakeSyncAccount()): void {
    this.account.stores.delete(this);
    this.account = account;
    account.stores.add(this);
    this.changes.emit('account');
  }

  private assertReachable(): void {
    if (this.shouldFail || this.status === 'unavailable') {
      throw new Error(`FakeSyncStore is unreachable: shouldFail=${this.shouldFail}, status=${this.status}.`);
    }
  }
}
