import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { lessonProgressAtom, reviewItemsAtom } from '@/state/progress/progress';
import { deviceSettingsAtom } from '@/state/settings';
import { syncStatusAtom } from '@/state/sync';
import { FakeDatabase } from '@test/fakes/fake-database';
import { FakeDeviceIdentity } from '@test/fakes/fake-device-identity';

import { createICloudTestStore } from './icloud-test-store';
import { getSummary, launchDevice, syncDevices } from './test-device';
import { runLine } from './test-sandbox';

/** The fixtures are what released apps have stored. Never edit them: add a directory for the next version. */
function readFixture(fileName) {
  return readFileSync(join(__dirname, 'fixtures/version-1', fileName), 'utf8');
}

async function launchFromDatabase() {
  const database = new FakeDatabase();
  await database.open();
  await database.executeBatch([{ sql: readFixture('database.sql') }]);
  return launchDevice({ database });
}

async function launchFromICloud() {
  const { keyValues, files } = JSON.parse(readFixture('icloud.json'));
  const { iCloud, syncStore } = createICloudTestStore();
  Object.entries(keyValues).forEach(([key, value]) => iCloud.keyValues.set(key, value));
  Object.entries(files).forEach(([path, content]) => iCloud.files.set(path, content));
  const device = await launchDevice({ deviceIdentity: new FakeDeviceIdentity('tablet'), syncStore });
  await syncDevices(device);
  return device;
}

describe.each([
  ['database', launchFromDatabase],
  ['iCloud documents', launchFromICloud],
])('the %s of format version 1', (_source, launch) => {
  let device;

  beforeEach(async () => {
    device = await launch();
  });

  it("restores Home's data", () => {
    expect(getSummary(device)).toMatchObject({
      goal: { dailyGoal: 1 },
      streak: { current: 1 },
      riddleStatus: 'solved',
    });
  });

  it('restores lesson progress', () => {
    expect(device.store.get(lessonProgressAtom).get('you-are-here').bestAccuracy).toBe(0.75);
  });

  it('restores review items', () => {
    expect(device.store.get(reviewItemsAtom)).toContainEqual(
      expect.objectContaining({ kind: 'mistake', subjectId: 'you-are-here-1' }),
    );
  });

  it('restores a sandbox file', () => {
    expect(runLine(device, 'cat ~/plans/today.txt')).toBe('Café at noon\n');
  });

  it('restores the removal of a bundled file', () => {
    expect(runLine(device, 'cat ~/welcome.txt')).toContain('No such file');
  });
});

it('restores the device settings', async () => {
  const { store } = await launchFromDatabase();

  expect(store.get(deviceSettingsAtom)).toMatchObject({ isOnboardingDone: true, reminderTime: '08:30' });
});

it("restores the shell's state", async () => {
  expect(runLine(await launchFromDatabase(), 'echo "$PWD $BOAT"')).toBe('/home/keeper/plans Puffin\n');
});

it('restores the sync queue', async () => {
  const { store } = await launchFromDatabase();

  expect(store.get(syncStatusAtom).waitingChangeCount).toBe(3);
});
