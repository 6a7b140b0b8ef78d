import { FakeDatabase } from '@test/fakes/fake-database';

import type { SqlStatement } from '@/services/database';

export const INDEXED_DB_NAME = 'command-line-tutor-preview';
export const OBJECT_STORE_NAME = 'files';
export const FILE_KEY = 'database.sqlite';

function openIndexedDb(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(INDEXED_DB_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(OBJECT_STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Resolves with the result of the request once its transaction has committed. */
async function runRequest<Result>(createRequest: (store: IDBObjectStore) => IDBRequest<Result>): Promise<Result> {
  const connection = await openIndexedDb();
  return new Promise<Result>((resolve, reject) => {
    const transaction = connection.transaction(OBJECT_STORE_NAME, 'readwrite');
    const request = createRequest(transaction.objectStore(OBJECT_STORE_NAME));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  }).finally(() => connection.close());
}

/** Copies the database file to IndexedDB before each write resolves, so that it survives a page reload. */
export class PreviewDatabase extends FakeDatabase {
  override async executeBatch(statements: SqlStatement[]): Promise<void> {
    await super.executeBatch(statements);
    const file = this.getConnection().export();
    await runRequest((store) => store.put(file, FILE_KEY));
  }

  /** Deletes all data. The next `open` starts as a fresh install. */
  async deleteFile(): Promise<void> {
    this.close();
    await runRequest((store) => store.delete(FILE_KEY));
  }

  protected override readInitialFile(): Promise<Uint8Array | undefined> {
    return runRequest<Uint8Array | undefined>((store) => store.get(FILE_KEY));
  }
}
