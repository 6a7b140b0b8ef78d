import { Emitter } from '@/services/emitter';

interface Upload {
  kind: 'file' | 'keyValue';
  name: string;
  value: string;
  device: FakeICloudDevice;
}

/** Every upload to one iCloud account, oldest first. */
export type FakeICloudAccount = Upload[];

function createNativeError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

/**
 * The two native modules of react-native-cloud-storage, modeled on their Swift source. Like them, it reads a local
 * replica, which has another device's uploads only after they are delivered or downloaded.
 */
export class FakeICloudDevice {
  isAvailable = true;
  shouldStallDownloads = false;
  /** The number of writes that succeed before each further one fails. */
  remainingWriteCount = Infinity;
  readonly files = new Map<string, string>();
  readonly keyValues = new Map<string, string>();
  readonly keyValueChanges = new Emitter<{ reason: string; changedKeys: string[] }>();
  private readonly directories = new Set<string>();
  private account: FakeICloudAccount = [];

  readonly nativeModules = {
    CloudStorageCloudKit: {
      isCloudAvailable: async () => this.isAvailable,
      fileExists: async (path: string) => this.directories.has(path) || this.files.has(path),
      createDirectory: async (path: string) => {
        this.assertAvailable();
        this.directories.add(path);
      },
      createFile: async (path: string, content: string) => {
        this.assertAvailable();
        if (!this.directories.has(path.slice(0, path.lastIndexOf('/')))) {
          throw createNativeError('ERR_WRITE_ERROR');
        }
        this.uploadValue('file', path, content);
      },
      readFile: async (path: string) => this.files.get(path) ?? Promise.reject(createNativeError('ERR_FILE_NOT_FOUND')),
      triggerSync: async (path: string) => {
        const upload = this.account.findLast(({ name }) => name === path);
        if (!upload) {
          throw createNativeError('ERR_FILE_NOT_DOWNLOADABLE');
        }
        if (!this.shouldStallDownloads) {
          this.deliverUpload(upload);
        }
      },
      onCloudAvailabilityChanged: () => ({ remove: () => {} }),
    },
    CloudStorageKVStore: {
      kvSync: async () => true,
      kvGetAllItems: async () => [...this.keyValues].map(([key, value]) => ({ key, value })),
      kvSetItem: async (key: string, value: string) => this.uploadValue('keyValue', key, value),
      onKVStoreChangedExternally: (listener: () => void) => ({ remove: this.keyValueChanges.subscribe(listener) }),
    },
  };

  switchAccount(account: FakeICloudAccount): void {
    this.account = account;
    this.clearLocalFiles();
    this.keyValues.clear();
    this.keyValueChanges.emit({ reason: 'account_change', changedKeys: [] });
  }

  /** Deletes the files from the account and from this device's replica. The key-value entries stay. */
  deleteFiles(): void {
    const keyValueUploads = this.account.filter(({ kind }) => kind === 'keyValue');
    this.account.splice(0, Infinity, ...keyValueUploads);
    this.clearLocalFiles();
  }

  clearFailures(): void {
    this.isAvailable = true;
    this.shouldStallDownloads = false;
    this.remainingWriteCount = Infinity;
  }

  listRemoteUploads(): Upload[] {
    return this.account.filter((upload) => upload.device !== this);
  }

  deliverUpload({ kind, name, value }: Upload): void {
    if (kind === 'file') {
      this.files.set(name, value);
    } else {
      this.keyValues.set(name, value);
      this.keyValueChanges.emit({ reason: 'server_change', changedKeys: [name] });
    }
  }

  /** iOS delivers key-value changes unasked, but downloads a file only on request. */
  deliverKeyValues(): void {
    this.listRemoteUploads()
      .filter(({ kind }) => kind === 'keyValue')
      .forEach((upload) => this.deliverUpload(upload));
  }

  private clearLocalFiles(): void {
    this.files.clear();
    this.directories.clear();
  }

  private uploadValue(kind: Upload['kind'], name: string, value: string): void {
    if (this.remainingWriteCount === 0) {
      throw createNativeError('ERR_WRITE_ERROR');
    }
    this.remainingWriteCount -= 1;
    (kind === 'file' ? this.files : this.keyValues).set(name, value);
    this.account.push({ kind, name, value, device: this });
  }

  private assertAvailable(): void {
    if (!this.isAvailable) {
      throw createNativeError('ERR_DIRECTORY_NOT_FOUND');
    }
  }
}
