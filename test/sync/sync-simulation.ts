import { getRecordKey } from '@/engine/schema/user-record';
import { repositoryAtom } from '@/state/dependencies';
import { answerReviewAtom, resetProgressAtom } from '@/state/progress/progress-actions';
import { resetSandboxAtom } from '@/state/sandbox/sandbox';
import { setDailyGoalAtom } from '@/state/settings';
import { requestSyncAtom, syncStatusAtom } from '@/state/sync';
import { FakeDeviceIdentity } from '@test/fakes/fake-device-identity';

import { createICloudTestStore } from './icloud-test-store';
import { completeLesson, launchDevice, relaunchDevice, saveRiddleAttempt } from './test-device';
import { listSandboxNodes, runLine } from './test-sandbox';

export const DEVICE_IDS = ['phone', 'tablet', 'mac'];

const MAX_CONVERGENCE_ROUND_COUNT = 20;
const STEP_DURATION_MS = 1000;
/** A file of this size nearly fills a sync document, which spreads a device's records over several. */
const LARGE_WRITE_BYTES = 64_000;

/** Loading the library is slow, so all simulations share these stores. */
const iCloudStores = DEVICE_IDS.map(() => createICloudTestStore());

export function listRecords({ store }) {
  const records = store.get(repositoryAtom).records.listRecords();
  return records.sort((left, right) => (getRecordKey(left) < getRecordKey(right) ? -1 : 1));
}

/** Every write to a file contains a unique token. */
export function listFileTokens(device) {
  return listSandboxNodes(device).flatMap(({ content = '' }) => content.match(/token\d+/g) ?? []);
}

function selectItem(items, index) {
  return items[index % items.length];
}

/** The first sync requests the downloads, and the second reads them. */
async function receiveAllUploads({ iCloud, store }) {
  iCloud.deliverKeyValues();
  await store.set(requestSyncAtom);
  await store.set(requestSyncAtom);
}

export const STEP_RUNNERS = {
  completeLesson: (device, { lessonId, accuracy }) => completeLesson(device, lessonId, accuracy),
  answerReview: ({ store }, { lessonId, isCorrect }) =>
    store.set(answerReviewAtom, { reviewId: `command:${lessonId}`, exerciseId: lessonId, isCorrect }),
  playRiddle: (device, { outcome, index }) => saveRiddleAttempt(device, { outcome, moveCount: index }),
  setDailyGoal: ({ store }, { dailyGoal }) => store.set(setDailyGoalAtom, dailyGoal),
  resetProgress: ({ store }) => store.set(resetProgressAtom),
  writeFile: (device, { path, token }) => runLine(device, `mkdir -p "$(dirname ${path})"; echo ${token} > ${path}`),
  appendToFile: (device, { path, token }) => runLine(device, `echo ${token} >> ${path}`),
  growFile: (device, { path, token }) => runLine(device, `printf '%${LARGE_WRITE_BYTES}s' ${token} >> ${path}`),
  movePath: (device, { path, targetPath }) => runLine(device, `mv ${path} ${targetPath}`),
  removePaths: (device, { path }) => runLine(device, `rm -r ${path}*`),
  resetSandbox: ({ store }) => store.set(resetSandboxAtom),
  advanceClock: ({ clock }) => clock.advanceDays(1),
  requestSync: ({ store }) => store.set(requestSyncAtom),
  receiveAllUploads,
  writeDuringPush: async (device, step) => {
    const { syncStore, store } = device;
    const pushRecords = syncStore.pushRecords.bind(syncStore);
    const spy = jest.spyOn(syncStore, 'pushRecords').mockImplementationOnce((manifest, documents) => {
      STEP_RUNNERS.completeLesson(device, step);
      STEP_RUNNERS.appendToFile(device, step);
      return pushRecords(manifest, documents);
    });
    await store.set(requestSyncAtom);
    spy.mockRestore();
  },
  receiveArbitraryUpload: ({ iCloud, store }, { index }) => {
    const upload = selectItem(iCloud.listRemoteUploads(), index);
    if (upload) {
      iCloud.deliverUpload(upload);
    }
    return store.set(requestSyncAtom);
  },
  receiveCorruptUpload: ({ iCloud, store }, { index }) => {
    const upload = selectItem(iCloud.listRemoteUploads(), index);
    iCloud.deliverKeyValues();
    if (upload) {
      iCloud.deliverUpload({ ...upload, value: upload.value.slice(0, index) });
    }
    return store.set(requestSyncAtom);
  },
  deleteCloudFiles: () => iCloudStores.forEach(({ iCloud }) => iCloud.deleteFiles()),
  signOut: ({ iCloud }) => (iCloud.isAvailable = false),
  stallDownloads: ({ iCloud }) => (iCloud.shouldStallDownloads = true),
  failUploads: ({ iCloud }, { index }) => (iCloud.remainingWriteCount = index % 3),
  failDatabaseWrites: ({ database }) => (database.shouldFailWrites = true),
  clearFailures: ({ iCloud, database }) => {
    iCloud.clearFailures();
    database.shouldFailWrites = false;
  },
  relaunchApp: async (device) => {
    STEP_RUNNERS.clearFailures(device);
    Object.assign(device, await relaunchDevice(device));
  },
};

/** The steps with which a user can delete file content that they see. */
const DESTRUCTIVE_STEP_KINDS = ['writeFile', 'movePath', 'removePaths', 'resetSandbox'];

function launchDevices(clockOffsetsDays) {
  const account = [];
  return Promise.all(
    iCloudStores.map(async ({ iCloud, syncStore }, index) => {
      iCloud.switchAccount(account);
      iCloud.clearFailures();
      const device = await launchDevice({ deviceIdentity: new FakeDeviceIdentity(DEVICE_IDS[index]), syncStore });
      device.clock.advanceDays(clockOffsetsDays[index]);
      return { ...device, iCloud, account };
    }),
  );
}

async function syncUntilConverged(devices) {
  const [{ account }] = devices;
  devices.forEach(STEP_RUNNERS.clearFailures);
  for (let roundIndex = 0; roundIndex < MAX_CONVERGENCE_ROUND_COUNT; roundIndex += 1) {
    const uploadCount = account.length;
    for (const device of devices) {
      await receiveAllUploads(device);
    }
    const statuses = devices.map(({ store }) => store.get(syncStatusAtom));
    if (
      account.length === uploadCount &&
      statuses.every((status) => status.waitingChangeCount === 0 && !status.isRetryNeeded)
    ) {
      return;
    }
  }
  throw new Error(`Sync did not converge in ${MAX_CONVERGENCE_ROUND_COUNT} rounds.`);
}

/**
 * Runs `steps`, then syncs without failures until nothing changes. Returns the devices, every record version that any
 * of them held, and the file tokens that no user deleted.
 */
export async function runSimulation({ clockOffsetsDays, steps }) {
  const devices = await launchDevices(clockOffsetsDays);
  const recordVersions = new Set();
  const writtenTokens = new Set();
  const deletedTokens = new Set();
  for (const [stepIndex, step] of steps.entries()) {
    const device = devices[step.deviceIndex];
    const previousTokens = listFileTokens(device);
    devices.forEach(({ clock }) => clock.setTime(clock.getTime() + STEP_DURATION_MS));
    await STEP_RUNNERS[step.kind](device, { ...step, token: `token${stepIndex}` });

    const currentTokens = listFileTokens(device);
    currentTokens.forEach((token) => writtenTokens.add(token));
    if (DESTRUCTIVE_STEP_KINDS.includes(step.kind)) {
      previousTokens.filter((token) => !currentTokens.includes(token)).forEach((token) => deletedTokens.add(token));
    }
    listRecords(device).forEach((record) => recordVersions.add(record));
  }
  await syncUntilConverged(devices);
  const undeletedTokens = [...writtenTokens].filter((token) => !deletedTokens.has(token));
  return { devices, recordVersions: [...recordVersions], undeletedTokens };
}
