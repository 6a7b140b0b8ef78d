import type { CloudKVExternalChangeEvent, CloudKVStorage, CloudStorage } from 'react-native-cloud-storage';

import type { Unsubscribe } from '@/services/emitter';
import type {
  PullRequest,
  PullResult,
  SyncDocument,
  SyncManifest,
  SyncStore,
  SyncStoreChange,
  SyncStoreStatus,
} from '@/services/sync-store';

import {
  getDocumentPath,
  getManifestKey,
  getWriterDirectory,
  parseDocument,
  parseManifests,
  serializeDocument,
  serializeManifest,
} from './icloud-format';

interface DocumentReadResult {
  /** The status of the revision that the manifest lists. */
  status: 'available' | 'downloading' | 'missing';
  /** The local copy, if it is valid and newer than the merged revision. */
  document: SyncDocument | null;
}

/** Keeps documents in iCloud Drive, and manifests in the key-value store, which alone has a change event. */
export class ICloudSyncStore implements SyncStore {
  constructor(
    private readonly fileStorage: CloudStorage,
    private readonly keyValueStorage: CloudKVStorage,
  ) {}

  async getStatus(): Promise<SyncStoreStatus> {
    return (await this.fileStorage.isCloudAvailable()) ? 'available' : 'unavailable';
  }

  async pushRecords(manifest: SyncManifest, changedDocuments: SyncDocument[]): Promise<void> {
    await this.fileStorage.mkdir(getWriterDirectory(manifest.writerId));
    for (const document of changedDocuments) {
      await this.fileStorage.writeFile(getDocumentPath(manifest.writerId, document.index), serializeDocument(document));
    }
    await this.keyValueStorage.setItem(getManifestKey(manifest.writerId), serializeManifest(manifest));
    await this.synchronizeManifests();
  }

  async pullRecords({ writerId, mergedRevisions }: PullRequest): Promise<PullResult> {
    await this.synchronizeManifests();
    const manifests = parseManifests(await this.keyValueStorage.getAllItems());
    const results = await Promise.all(
      manifests
        .filter((manifest) => manifest.writerId !== writerId)
        .flatMap((manifest) => this.readNewDocuments(manifest, mergedRevisions.get(manifest.writerId) ?? [])),
    );
    return {
      ...(await this.getWriterState(writerId, manifests)),
      documents: results.flatMap(({ document }) => document ?? []),
      isDownloadPending: results.some(({ status }) => status === 'downloading'),
      hasMissingRevision: results.some(({ status }) => status === 'missing'),
    };
  }

  subscribeToChanges(listener: (change: SyncStoreChange) => void): Unsubscribe {
    const handleAvailabilityChange = (): void => listener('availability');
    const handleKeyValueChange = ({ reason }: CloudKVExternalChangeEvent): void =>
      listener(reason === 'account_change' ? 'account' : 'records');
    this.fileStorage.subscribeToCloudAvailability(handleAvailabilityChange);
    this.keyValueStorage.subscribeToExternalChanges(handleKeyValueChange);
    return () => {
      this.fileStorage.unsubscribeFromCloudAvailability(handleAvailabilityChange);
      this.keyValueStorage.unsubscribeFromExternalChanges(handleKeyValueChange);
    };
  }

  private async synchronizeManifests(): Promise<void> {
    if (!(await this.keyValueStorage.sync())) {
      throw new Error('CloudKVStorage.sync() returned false. Check the ubiquity-kvstore-identifier entitlement.');
    }
  }

  /**
   * The manifest and the directory each identify a writer, because either can be lost: iCloud discards key-value writes
   * made before its first download, and the user can delete the files.
   */
  private async getWriterState(
    writerId: string,
    manifests: SyncManifest[],
  ): Promise<Pick<PullResult, 'ownRevisions' | 'hasLostOwnFiles'>> {
    const manifest = manifests.find((candidate) => candidate.writerId === writerId);
    const hasDirectory = await this.fileStorage.exists(getWriterDirectory(writerId));
    if (!manifest) {
      return { ownRevisions: hasDirectory ? [] : null, hasLostOwnFiles: false };
    }
    const hasAllFiles = hasDirectory && (await this.hasAllDocuments(manifest));
    return { ownRevisions: manifest.revisions, hasLostOwnFiles: !hasAllFiles };
  }

  /** iOS can evict the local copy of a file that is still in iCloud. */
  private async hasAllDocuments({ writerId, revisions }: SyncManifest): Promise<boolean> {
    for (const index of revisions.keys()) {
      const path = getDocumentPath(writerId, index);
      const isStored = (await this.fileStorage.exists(path)) || (await this.requestDownload(path));
      if (!isStored) {
        return false;
      }
    }
    return true;
  }

  private readNewDocuments(
    { writerId, revisions }: SyncManifest,
    mergedRevisions: number[],
  ): Promise<DocumentReadResult>[] {
    return revisions.flatMap((revision, index) => {
      const mergedRevision = mergedRevisions[index] ?? 0;
      return revision > mergedRevision ? [this.readDocument({ writerId, index, revision }, mergedRevision)] : [];
    });
  }

  /**
   * Requests a download unless the local copy has `revision`. An older copy is still returned: a manifest uploads even
   * when iCloud Drive is full, so that copy may be the last that its writer ever uploads.
   */
  private async readDocument(
    { writerId, index, revision }: Omit<SyncDocument, 'records'>,
    mergedRevision: number,
  ): Promise<DocumentReadResult> {
    const path = getDocumentPath(writerId, index);
    const text = await this.fileStorage.readFile(path).catch(() => null);
    if (text === null) {
      return { status: (await this.requestDownload(path)) ? 'downloading' : 'missing', document: null };
    }
    const content = parseDocument(text);
    const document = content && content.revision > mergedRevision ? { writerId, index, ...content } : null;
    if (document && document.revision >= revision) {
      return { status: 'available', document };
    }
    await this.requestDownload(path);
    return { status: 'missing', document };
  }

  /** Resolves to false if this device has no metadata for `path`. */
  private async requestDownload(path: string): Promise<boolean> {
    try {
      await this.fileStorage.triggerSync(path);
      return true;
    } catch {
      return false;
    }
  }
}
