import { FakeSyncStore } from '@test/fakes/fake-sync-store';

import { createICloudTestStore } from './icloud-test-store';

function createFakeHarness() {
  const writer = new FakeSyncStore();
  return {
    writer,
    reader: new FakeSyncStore(writer.account),
    deliverChanges: () => {},
    failWrites: () => (writer.shouldFail = true),
    signOut: () => writer.setStatus('unavailable'),
    switchAccount: () => writer.switchAccount(),
  };
}

function createICloudHarness() {
  const account = [];
  const writer = createICloudTestStore(account);
  const reader = createICloudTestStore(account);
  return {
    writer: writer.syncStore,
    reader: reader.syncStore,
    deliverChanges: () => reader.iCloud.listRemoteUploads().forEach((upload) => reader.iCloud.deliverUpload(upload)),
    failWrites: () => (writer.iCloud.remainingWriteCount = 0),
    signOut: () => (writer.iCloud.isAvailable = false),
    switchAccount: () => writer.iCloud.switchAccount([]),
  };
}

function createDocument(index, revision) {
  return { writerId: 'phone-1', index, revision, records: [{ text: `é ${index} ${revision}` }] };
}

describe.each([
  ['FakeSyncStore', createFakeHarness],
  ['ICloudSyncStore', createICloudHarness],
])('%s', (_name, createHarness) => {
  let harness;

  async function pushDocuments(revisions, documents) {
    await harness.writer.pushRecords({ writerId: 'phone-1', revisions }, documents);
    harness.deliverChanges();
  }

  async function pullAsReader(revisions = []) {
    const mergedRevisions = new Map([['phone-1', revisions]]);
    return (await harness.reader.pullRecords({ writerId: 'tablet-1', mergedRevisions })).documents;
  }

  function pullAsWriter() {
    return harness.writer.pullRecords({ writerId: 'phone-1', mergedRevisions: new Map() });
  }

  beforeEach(() => {
    harness = createHarness();
  });

  it('is available while signed in', async () => {
    expect(await harness.writer.getStatus()).toBe('available');
  });

  it('is unavailable after signing out', async () => {
    harness.signOut();

    expect(await harness.writer.getStatus()).toBe('unavailable');
  });

  it('returns the latest revision of each document to another device', async () => {
    await pushDocuments([1, 1], [createDocument(0, 1), createDocument(1, 1)]);

    await pushDocuments([1, 2], [createDocument(1, 2)]);

    expect(await pullAsReader()).toEqual([createDocument(0, 1), createDocument(1, 2)]);
  });

  it('omits documents that the caller has merged', async () => {
    await pushDocuments([1, 2], [createDocument(0, 1), createDocument(1, 2)]);

    expect(await pullAsReader([1, 1])).toEqual([createDocument(1, 2)]);
  });

  it("returns only the revisions of the caller's own documents", async () => {
    await pushDocuments([3], [createDocument(0, 3)]);

    expect(await pullAsWriter()).toMatchObject({ ownRevisions: [3], hasLostOwnFiles: false, documents: [] });
  });

  it('registers a writer that has no documents', async () => {
    await pushDocuments([], []);

    expect((await pullAsWriter()).ownRevisions).toEqual([]);
  });

  it('returns null revisions for the writer in another account', async () => {
    await pushDocuments([1], [createDocument(0, 1)]);

    harness.switchAccount();

    expect((await pullAsWriter()).ownRevisions).toBeNull();
  });

  it('rejects a push that fails', async () => {
    harness.failWrites();

    await expect(pushDocuments([1], [createDocument(0, 1)])).rejects.toThrow();
  });

  it('notifies another device of a push', async () => {
    const listener = jest.fn();
    harness.reader.subscribeToChanges(listener);

    await pushDocuments([1], [createDocument(0, 1)]);

    expect(listener).toHaveBeenCalledWith('records');
  });

  it('reports an account change', () => {
    const listener = jest.fn();
    harness.writer.subscribeToChanges(listener);

    harness.switchAccount();

    expect(listener).toHaveBeenCalledWith('account');
  });

  it('stops notifying a listener that unsubscribed', async () => {
    const listener = jest.fn();
    const unsubscribe = harness.reader.subscribeToChanges(listener);

    unsubscribe();
    await pushDocuments([1], [createDocument(0, 1)]);

    expect(listener).not.toHaveBeenCalled();
  });
});
