import { course } from '@/content/course';
import { createAppStore } from '@/state/app-store';
import { refreshCurrentTimeAtom } from '@/state/current-time';
import { loadAppDataAtom } from '@/state/load-status';
import { daySummaryAtom, lessonProgressAtom } from '@/state/progress/progress';
import { completeLessonAtom, saveRiddleAttemptAtom } from '@/state/progress/progress-actions';
import { retrySaveAtom } from '@/state/save-status';
import { requestSyncAtom } from '@/state/sync';
import { FakeDeviceIdentity } from '@test/fakes/fake-device-identity';
import { createFakeServices } from '@test/fakes/fake-services';
import { FakeSyncAccount, FakeSyncStore } from '@test/fakes/fake-sync-store';

/** Returns fake services with a loaded app `store`. No background task runs, so a test decides when to sync. */
export async function launchDevice(overrides = {}) {
  const services = createFakeServices(overrides);
  const store = createAppStore(services);
  await store.set(loadAppDataAtom);
  return { ...services, store };
}

/** Starts a new store from what `device` has saved. */
export async function relaunchDevice({ store, ...services }, overrides = {}) {
  await store.set(retrySaveAtom);
  return launchDevice({ ...services, ...overrides });
}

export async function launchSyncedDevices() {
  const account = new FakeSyncAccount();
  const [phone, tablet] = await Promise.all(
    ['phone', 'tablet'].map((deviceId) =>
      launchDevice({ deviceIdentity: new FakeDeviceIdentity(deviceId), syncStore: new FakeSyncStore(account) }),
    ),
  );
  await syncDevices(phone, tablet);
  return { phone, tablet, account };
}

/** Runs two rounds, so that the first device also receives the changes of the last. */
export async function syncDevices(...devices) {
  for (const { store } of [...devices, ...devices]) {
    await store.set(requestSyncAtom);
  }
}

/** A `lessonId` that is not in the course stores one review item of the same name, which never falls due. */
export function completeLesson({ store }, lessonId, accuracy = 1) {
  const topicIds = course.lessons.find(({ id }) => id === lessonId)?.topicIds ?? [lessonId];
  return store.set(completeLessonAtom, { lessonId, topicIds, accuracy });
}

export function saveRiddleAttempt({ store }, overrides) {
  const attempt = { date: '2027-01-09', riddleId: 'night-visitor', events: [], moveCount: 0, outcome: 'inProgress' };
  store.set(saveRiddleAttemptAtom, { ...attempt, ...overrides });
}

export function getSummary({ store }) {
  store.set(refreshCurrentTimeAtom);
  return store.get(daySummaryAtom);
}

export function listCompletedLessons({ store }) {
  return [...store.get(lessonProgressAtom).keys()].sort();
}
