import { createICloudTestStore } from '@test/sync/icloud-test-store';

const DOCUMENT_PATH = '/records/phone-1/0.json';
const DOCUMENT = { writerId: 'phone-1', index: 0, revision: 2, records: ['current'] };

let phone;
let tablet;

function pullRecords({ syncStore }, writerId = 'tablet-1') {
  return syncStore.pullRecords({ writerId, mergedRevisions: new Map() });
}

beforeEach(async () => {
  const account = [];
  phone = createICloudTestStore(account);
  tablet = createICloudTestStore(account);
  await phone.syncStore.pushRecords({ writerId: 'phone-1', revisions: [2] }, [DOCUMENT]);
  tablet.iCloud.deliverKeyValues();
});

it('reports a file that cannot be downloaded as pending', async () => {
  tablet.iCloud.canDownload = false;

  expect(await pullRecords(tablet)).toMatchObject({ documents: [], pendingDocumentCount: 1 });
});

it.each([
  ['older than its manifest', '{"revision":1,"records":["stale"]}'],
  ['truncated', '{"revision":2,"rec'],
  ['of the wrong shape', '[]'],
])('reports a file that is %s as pending', async (_condition, content) => {
  tablet.iCloud.files.set(DOCUMENT_PATH, content);

  expect(await pullRecords(tablet)).toMatchObject({ documents: [], pendingDocumentCount: 1 });
});

it('downloads a pending file for the next pull', async () => {
  await pullRecords(tablet);

  expect(await pullRecords(tablet)).toMatchObject({ documents: [DOCUMENT], pendingDocumentCount: 0 });
});

it.each([
  ['writer.mac-1', 'not JSON'],
  ['writer.../other', '{"revisions":[1]}'],
  ['unrelated', '{"revisions":[1]}'],
])('ignores the key-value entry %s = %s', async (key, value) => {
  phone.iCloud.keyValues.set(key, value);

  expect((await pullRecords(phone, 'phone-1')).pendingDocumentCount).toBe(0);
});

it('recognizes a writer whose manifest was discarded', async () => {
  phone.iCloud.keyValues.clear();

  expect((await pullRecords(phone, 'phone-1')).ownRevisions).toEqual([]);
});

it('reports no stored revisions after the user deleted the files from iCloud', async () => {
  phone.iCloud.deleteFiles();

  expect((await pullRecords(phone, 'phone-1')).ownRevisions).toEqual([]);
});

it('rejects when the key-value store cannot synchronize', async () => {
  tablet.iCloud.nativeModules.CloudStorageKVStore.kvSync = async () => false;

  await expect(pullRecords(tablet)).rejects.toThrow('entitlement');
});
