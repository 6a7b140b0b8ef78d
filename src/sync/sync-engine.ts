import { getRecordKey, type UserRecord } from '@/engine/schema/user-record';
import { Emitter } from '@/services/emitter';
import type { Services } from '@/services/services';
import type { PullResult } from '@/services/sync-store';
import type { SyncState } from '@/storage/device-values';
import type { Repository } from '@/storage/repository';
import type { Transaction } from '@/storage/tables';

import { createAccountMergeVersions } from './account-merge';
import { hasNewerRecords, mergeDocuments } from './merge-documents';
import { pushChanges } from './push-changes';

/** What the latest sync found. It is not stored, because every launch syncs. */
export interface SyncReport {
  isAvailable: boolean;
  /** True if another device wrote records that only a later release of the app can read. */
  isUpdateNeeded: boolean;
  /** True if the sync failed, or if documents are still downloading. */
  isRetryNeeded: boolean;
  /** True if another writer's upload has not arrived. It is not a failure, because a retired writer's never will. */
  hasMissingRevision: boolean;
}

export const INITIAL_SYNC_REPORT: SyncReport = {
  isAvailable: false,
  isUpdateNeeded: false,
  isRetryNeeded: false,
  hasMissingRevision: false,
};

type Writer = NonNullable<SyncState['writer']>;

function hasPushedDocuments({ ownRevisions }: PullResult): boolean {
  return ownRevisions !== null && ownRevisions.length > 0;
}

/** Pulls, merges and pushes. `startSyncScheduler` decides when. */
export class SyncEngine {
  private readonly report = { ...INITIAL_SYNC_REPORT };
  private readonly reports = new Emitter<SyncReport>();
  private readonly merges = new Emitter<UserRecord[]>();
  private latestSync = Promise.resolve();
  private hasWaitingSync = false;

  readonly subscribeToReports = this.reports.subscribe;
  /** The listener receives the records that a merge changed. */
  readonly subscribeToMerges = this.merges.subscribe;

  constructor(
    private readonly repository: Repository,
    private readonly services: Pick<Services, 'clock' | 'database' | 'syncStore'>,
  ) {}

  /** Syncs run one at a time, and all requests made during one share the next. A failure is reported, not thrown. */
  requestSync(): Promise<void> {
    if (!this.hasWaitingSync) {
      this.hasWaitingSync = true;
      this.latestSync = this.latestSync.then(() => {
        this.hasWaitingSync = false;
        return this.runSync();
      });
    }
    return this.latestSync;
  }

  setEnabled(isEnabled: boolean): Promise<void> {
    this.updateState({ isEnabled, hasAccountChanged: false });
    return this.requestSync();
  }

  /** Turns sync off until the user decides. A device that never synced has no earlier account to protect. */
  handleAccountChange(): void {
    const { writer, isEnabled } = this.getState();
    if (writer !== null && isEnabled) {
      this.updateState({ isEnabled: false, hasAccountChanged: true });
    }
  }

  /** Merges this device's data with the current account's. */
  async acceptAccountChange(): Promise<void> {
    await this.latestSync;
    if (this.getState().hasAccountChanged) {
      const records = createAccountMergeVersions(this.repository, this.services.clock.getTime());
      this.updateState({ writer: null, isEnabled: true, hasAccountChanged: false }, { records });
    }
    return this.requestSync();
  }

  private async runSync(): Promise<void> {
    this.report.isRetryNeeded = false;
    this.report.hasMissingRevision = false;
    try {
      this.report.isAvailable = (await this.services.syncStore.getStatus()) === 'available';
      if (this.report.isAvailable && this.getState().hasAccountChanged) {
        await this.resumeIfAccountUnchanged();
      }
      if (this.report.isAvailable && this.getState().isEnabled) {
        await this.exchangeRecords(this.getState().writer ?? (await this.registerWriter()));
      }
    } catch {
      this.report.isRetryNeeded = true;
    }
    this.reports.emit({ ...this.report });
  }

  /**
   * The writer's data identifies its account, and can arrive late on a restored device or after a sign-in. The manifest
   * alone is not enough, because the key-value store may still hold the entries of the previous account.
   */
  private async resumeIfAccountUnchanged(): Promise<void> {
    const { writer } = this.getState();
    const pullResult = writer && (await this.pullRecords(writer));
    const isSameAccount = pullResult !== null && hasPushedDocuments(pullResult) && !pullResult.hasLostOwnFiles;
    if (isSameAccount && this.getState().hasAccountChanged) {
      this.updateState({ isEnabled: true, hasAccountChanged: false });
    }
  }

  private async exchangeRecords(writer: Writer): Promise<void> {
    const pullResult = await this.pullRecords(writer);
    if (!this.getState().isEnabled) {
      return;
    }
    // No event reports an account change made while the app was closed, but the new account lacks this writer.
    if (pullResult.ownRevisions === null) {
      return this.handleAccountChange();
    }
    // The database came from a backup, and the original device may still write under the same writer id.
    if (writer.deviceId !== this.repository.getDeviceId()) {
      return this.exchangeRecords(await this.registerWriter());
    }
    this.mergePulledDocuments(pullResult);
    const pushResult = await pushChanges(this.repository, this.services, {
      storedManifest: { writerId: writer.id, revisions: pullResult.ownRevisions },
      // A deletion also takes the files of retired writers, whose records only the remaining devices hold.
      shouldPushAllRecords: pullResult.hasLostOwnFiles,
    });
    // The next sync pulls the documents of the retired writer, which restores what the database lost.
    if (pushResult === 'databaseIncomplete') {
      await this.registerWriter();
    }
    if (pushResult === 'databaseIncomplete' || pullResult.isDownloadPending) {
      this.report.isRetryNeeded = true;
    } else {
      this.updateState({ lastSyncedAt: this.services.clock.getTime() });
    }
  }

  private mergePulledDocuments({ documents, hasMissingRevision }: PullResult): void {
    if (documents.length > 0) {
      this.merges.emit(mergeDocuments(this.repository, documents));
    }
    this.report.isUpdateNeeded = documents.some(hasNewerRecords);
    this.report.hasMissingRevision = hasMissingRevision;
  }

  /** Starts an empty set of documents in the current account, and queues every record for it. */
  private async registerWriter(registrationCount = this.getState().registrationCount + 1): Promise<Writer> {
    const deviceId = this.repository.getDeviceId();
    const writer = { id: `${deviceId}-${registrationCount}`, deviceId };
    // An id is in use only if the database has lost its `registrationCount`.
    if (hasPushedDocuments(await this.pullRecords(writer))) {
      return this.registerWriter(registrationCount + 1);
    }
    await this.services.syncStore.pushRecords({ writerId: writer.id, revisions: [] }, []);
    this.updateState(
      { writer, registrationCount, mergedRevisions: [] },
      { enqueuedKeys: this.repository.records.listRecords().map(getRecordKey), shouldClearDocumentLayouts: true },
    );
    return writer;
  }

  private pullRecords(writer: Writer): Promise<PullResult> {
    const mergedRevisions = new Map(this.getState().mergedRevisions);
    return this.services.syncStore.pullRecords({ writerId: writer.id, mergedRevisions });
  }

  private getState(): SyncState {
    return this.repository.getDeviceValues().syncState;
  }

  private updateState(changes: Partial<SyncState>, transaction: Transaction = {}): void {
    const syncState = { ...this.getState(), ...changes };
    this.repository.commitTransaction({ ...transaction, deviceValues: { syncState } });
  }
}
