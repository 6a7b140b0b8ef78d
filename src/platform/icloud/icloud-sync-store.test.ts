import { createICloudTestStore } from '@test/sync/icloud-test-store';

const DOCUMENT_PATH = '/records/phone-1/0.json';
const DOCUMENT = { writerId: 'phone-1', index: 0, revision: 2, records: ['current'] };
const STALE_CONTENT = '{"revision":1,"records":["stale"]}';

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

it('reports a download that has not finished', async () => {
  tablet.iCloud.shouldStallDownloads = true;

  expect(await pullRecords(tablet)).toMatchObject({ documents: [], isDownloadPending: true });
});

it('downloads a file for the next pull', async () => {
  await pullRecords(tablet);

  expect(await pullRecords(tablet)).toMatchObject({ documents: [DOCUMENT], isDownloadPending: false });
});

it('reports the revision of a deleted file as missing', async () => {
  tablet.iCloud.deleteFiles();

  expect(await pullRecords(tablet)).toMatchObject({ isDownloadPending: false, hasMissingRevision: true });
});

describe.each([
  ['older than its manifest', STALE_CONTENT],
  ['truncated', '{"revision":2,"rec'],
  ['of the wrong shape', '[]'],
])('a local copy that is %s', (_condition, content) => {
  beforeEach(() => {
    tablet.iCloud.files.set(DOCUMENT_PATH, content);
  });

  it('is reported as a missing revision', async () => {
    expect((await pullRecords(tablet)).hasMissingRevision).toBe(true);
  });

  it('is replaced for the next pull', async () => {
    await pullRecords(tablet);

    expect((await pullRecords(tablet)).documents).toEqual([DOCUMENT]);
  });
});

it('returns a copy that is older than its manifest', async () => {
  tablet.iCloud.files.set(DOCUMENT_PATH, STALE_CONTENT);

  expect((await pullRecords(tablet)).documents).toMatchObject([{ revision: 1, records: ['stale'] }]);
});

it('omits an older copy that the caller has merged', async () => {
  tablet.iCloud.files.set(DOCUMENT_PATH, STALE_CONTENT);
  const mergedRevisions = new Map([['phone-1', [1]]]);

  const { documents } = await tablet.syncStore.pullRecords({ writerId: 'tablet-1', mergedRevisions });

  expect(documents).toEqual([]);
});

it.each([
  ['writer.mac-1', 'not JSON'],
  ['writer.../other', '{"revisions":[1]}'],
  ['unrelated', '{"revisions":[1]}'],
])('ignores the key-value entry %s = %s', async (key, value) => {
  phone.iCloud.keyValues.set(key, value);

  expect((await pullRecords(phone, 'phone-1')).hasMissingRevision).toBe(false);
});

it('recognizes a writer whose manifest was discarded', async () => {
  phone.iCloud.keyValues.clear();

  expect((await pullRecords(phone, 'phone-1')).ownRevisions).toEqual([]);
});

it("reports the deletion of the caller's files", async () => {
  phone.iCloud.deleteFiles();

  expect((await pullRecords(phone, 'phone-1')).hasLostOwnFiles).toBe(true);
});

it('does not report an evicted local copy as a deletion', async () => {
  phone.iCloud.files.delete(DOCUMENT_PATH);

  expect((await pullRecords(phone, 'phone-1')).hasLostOwnFiles).toBe(false);
});

it('rejects when the key-value store cannot synchronize', async () => {
  tablet.iCloud.nativeModules.CloudStorageKVStore.kvSync = async () => false;

  await expect(pullRecords(tablet)).rejects.toThrow('entitlement');
});
