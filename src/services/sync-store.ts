import type { Unsubscribe } from './emitter';

export type SyncStoreStatus = 'available' | 'unavailable';

export type SyncStoreChange = 'records' | 'availability' | 'account';

/** Lists the documents of one writer. A writer is one device in one account, so no document has two writers. */
export interface SyncManifest {
  writerId: string;
  /** The current revision of each document, by document index. Revisions start at 1 and only increase. */
  revisions: number[];
}

export interface SyncDocument {
  writerId: string;
  index: number;
  revision: number;
  /** Opaque to the store. The caller validates the records that it pulls. */
  records: unknown[];
}

export interface PullRequest {
  /** The caller, whose own documents are not returned. */
  writerId: string;
  /** The revisions that the caller has merged, by writer id and then by document index. */
  mergedRevisions: ReadonlyMap<string, number[]>;
}

export interface PullResult {
  /** The revisions in the caller's stored manifest, or null if the caller is not registered in the current account. */
  ownRevisions: number[] | null;
  /** True if the caller's manifest has outlived its files, as it does when the user deletes them. */
  hasLostOwnFiles: boolean;
  /** The readable documents that are newer than `mergedRevisions`. One can be older than its manifest. */
  documents: SyncDocument[];
  /** True if the store has a document that this device has not downloaded yet. */
  isDownloadPending: boolean;
  /** True if another writer's manifest lists a revision that the store lacks. It may arrive later, or never. */
  hasMissingRevision: boolean;
}

/** The user's cloud storage. `pushRecords` and `pullRecords` reject on failure, and both are safe to repeat. */
export interface SyncStore {
  getStatus(): Promise<SyncStoreStatus>;
  /** Replaces `changedDocuments`, then publishes `manifest`, which notifies the other devices. */
  pushRecords(manifest: SyncManifest, changedDocuments: SyncDocument[]): Promise<void>;
  pullRecords(request: PullRequest): Promise<PullResult>;
  subscribeToChanges(listener: (change: SyncStoreChange) => void): Unsubscribe;
}
