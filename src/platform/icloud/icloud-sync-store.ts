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
    const documents = results.filter((document) => document !== null);
    return {
      ownRevisions: await this.findRevisions(writerId, manifests),
      documents,
      pendingDocumentCount: results.length - documents.length,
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
   * The manifest and the directory each identify a writer, because either can vanish: iCloud discards key-value writes
   * made before its first download, and the user can delete the files. The writer must then push everything again.
   */
  private async findRevisions(writerId: string, manifests: SyncManifest[]): Promise<number[] | null> {
    const manifest = manifests.find((candidate) => candidate.writerId === writerId);
    const hasDirectory = await this.fileStorage.exists(getWriterDirectory(writerId));
    if (manifest && hasDirectory) {
      return manifest.revisions;
    }
    return manifest || hasDirectory ? [] : null;
  }

  private readNewDocuments(manifest: SyncManifest, mergedRevisions: number[]): Promise<SyncDocument | null>[] {
    return manifest.revisions.flatMap((revision, index) =>
      revision > (mergedRevisions[index] ?? 0) ? [this.readDocument(manifest.writerId, index, revision)] : [],
    );
  }

  /** Requests a download and resolves to null if the local copy is missing, invalid or older than `minRevision`. */
  private async readDocument(writerId: string, index: number, minRevision: number): Promise<SyncDocument | null> {
    const path = getDocumentPath(writerId, index);
    const content = await this.fileStorage.readFile(path).then(parseDocument, () => null);
    if (content !== null && content.revision >= minRevision) {
      return { writerId, index, ...content };
    }
    // triggerSync rejects until the file's metadata has reached this device. The next pull repeats the request.
    await this.fileStorage.triggerSync(path).catch(() => {});
    return null;
  }
}
