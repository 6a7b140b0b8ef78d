import { getNextMidnight } from '@/engine/progress/calendar';
import { systemClock } from '@/platform/system-clock';
import { PUSH_DEBOUNCE_MS } from '@/sync/sync-scheduler';
import { FakeDatabase } from '@test/fakes/fake-database';
import { FakeDeviceIdentity } from '@test/fakes/fake-device-identity';
import { FakeSyncStore } from '@test/fakes/fake-sync-store';
import {
  completeLesson,
  launchDevice,
  listCompletedLessons,
  relaunchDevice,
  syncDevices,
} from '@test/sync/test-device';

import { startBackgroundTasks } from './background-tasks';
import { currentTimeAtom } from './current-time';
import { loadAppDataAtom } from './load-status';
import { daySummaryAtom } from './progress/progress';
import { hasSaveFailureAtom } from './save-status';
import { syncStatusAtom } from './sync';

const HOUR_MS = 3_600_000;

let device;
let stopTasks;

function getWaitingChangeCount({ store }) {
  return store.get(syncStatusAtom).waitingChangeCount;
}

function launchTablet() {
  const syncStore = new FakeSyncStore(device.syncStore.account);
  return launchDevice({ deviceIdentity: new FakeDeviceIdentity('tablet'), syncStore });
}

async function completeLessonDuringOutage(outageMs) {
  device.syncStore.shouldFail = true;
  completeLesson(device, 'you-are-here');
  await jest.advanceTimersByTimeAsync(outageMs);
  device.syncStore.shouldFail = false;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 9, 41) });
  device = await launchDevice({ clock: systemClock });
  stopTasks = startBackgroundTasks(device.store);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => jest.useRealTimers());

describe('the current time', () => {
  it('rolls over at midnight', async () => {
    await jest.advanceTimersByTimeAsync(getNextMidnight(Date.now()) - Date.now());

    expect(device.store.get(daySummaryAtom).date).toBe('2027-01-10');
  });

  it('advances when a review falls due', async () => {
    completeLesson(device, 'you-are-here');

    await jest.advanceTimersByTimeAsync(24 * HOUR_MS);

    expect(device.store.get(daySummaryAtom).dueReviews).toHaveLength(1);
  });

  it('advances when a merge brings a review that has fallen due', async () => {
    const tablet = await launchTablet();
    tablet.clock.setTime(Date.now() - 23 * HOUR_MS);
    completeLesson(tablet, 'you-are-here');
    await jest.advanceTimersByTimeAsync(2 * HOUR_MS);

    await syncDevices(tablet);
    await jest.advanceTimersByTimeAsync(0);

    expect(device.store.get(daySummaryAtom).dueReviews).toHaveLength(1);
  });

  it('does not advance for a review that is due later', () => {
    const launchTime = Date.now();
    jest.advanceTimersByTime(HOUR_MS);

    completeLesson(device, 'you-are-here');

    expect(device.store.get(currentTimeAtom)).toBe(launchTime);
  });

  it('advances in the foreground', () => {
    jest.setSystemTime(new Date(2027, 0, 12, 8));

    device.appLifecycle.setVisibility('foreground');

    expect(device.store.get(daySummaryAtom).date).toBe('2027-01-12');
  });
});

describe('sync', () => {
  it('pushes a burst of changes once', async () => {
    device.syncStore.pushes.length = 0;

    completeLesson(device, 'pwd');
    await jest.advanceTimersByTimeAsync(PUSH_DEBOUNCE_MS - 1);
    completeLesson(device, 'ls');
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(device.syncStore.pushes).toHaveLength(1);
  });

  it('retries by itself after a short outage', async () => {
    await completeLessonDuringOutage(PUSH_DEBOUNCE_MS);

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(getWaitingChangeCount(device)).toBe(0);
  });

  it('stops polling during a long outage', async () => {
    await completeLessonDuringOutage(HOUR_MS);

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(getWaitingChangeCount(device)).toBe(3);
  });

  it('retries in the foreground', async () => {
    await completeLessonDuringOutage(HOUR_MS);

    device.appLifecycle.setVisibility('foreground');
    await jest.advanceTimersByTimeAsync(0);

    expect(getWaitingChangeCount(device)).toBe(0);
  });

  it('retries at launch', async () => {
    await completeLessonDuringOutage(HOUR_MS);
    stopTasks();

    startBackgroundTasks((await relaunchDevice(device)).store);
    await jest.advanceTimersByTimeAsync(0);

    expect(device.syncStore.pushes.at(-1)[0].records).toHaveLength(3);
  });

  it('merges when another device pushes', async () => {
    const tablet = await launchTablet();

    completeLesson(tablet, 'pwd');
    await syncDevices(tablet);
    await jest.advanceTimersByTimeAsync(0);

    expect(listCompletedLessons(device)).toEqual(['pwd']);
  });

  it('does not block saving while the store hangs', async () => {
    device.syncStore.pushRecords = () => new Promise(() => {});
    completeLesson(device, 'pwd');
    await jest.advanceTimersByTimeAsync(PUSH_DEBOUNCE_MS);

    completeLesson(device, 'ls');

    expect(listCompletedLessons(await relaunchDevice(device))).toEqual(['ls', 'pwd']);
  });
});

it('retries a failed write when the app leaves the foreground', async () => {
  device.database.shouldFailWrites = true;
  completeLesson(device, 'pwd');
  await jest.advanceTimersByTimeAsync(0);
  device.database.shouldFailWrites = false;

  device.appLifecycle.setVisibility('background');
  await jest.advanceTimersByTimeAsync(0);

  expect(device.store.get(hasSaveFailureAtom)).toBe(false);
});

it('starts once a failed load is retried', async () => {
  const database = Object.assign(new FakeDatabase(), { shouldFailOpen: true });
  const { store, syncStore } = await launchDevice({ database });
  startBackgroundTasks(store);
  database.shouldFailOpen = false;

  await store.set(loadAppDataAtom);
  await jest.advanceTimersByTimeAsync(0);

  expect(syncStore.pullRequests).not.toEqual([]);
});

it('leaves no timer after its clean-up', () => {
  completeLesson(device, 'pwd');

  stopTasks();

  expect(jest.getTimerCount()).toBe(0);
});
