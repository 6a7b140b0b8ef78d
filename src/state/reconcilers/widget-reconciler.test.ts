import { completeLesson, launchSyncedDevices, saveRiddleAttempt, syncDevices } from '@test/sync/test-device';

import { resetProgressAtom } from '../progress/progress-actions';
import { startWidgetReconciler } from './widget-reconciler';

let phone;
let tablet;

async function waitForSnapshot() {
  await jest.runAllTimersAsync();
  return phone.widgetStore.timeline[0].snapshot;
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({ phone, tablet } = await launchSyncedDevices());
  startWidgetReconciler(phone.store);
  await jest.runAllTimersAsync();
});

afterEach(() => jest.useRealTimers());

describe('the widget timeline', () => {
  it('is published at launch', async () => {
    expect(await waitForSnapshot()).toEqual({ date: '2027-01-09', streak: 0, dueCount: 0, riddleStatus: 'notPlayed' });
  });

  it('follows local progress', async () => {
    ['pwd', 'ls', 'cd'].forEach((lessonId) => completeLesson(phone, lessonId));

    expect(await waitForSnapshot()).toMatchObject({ streak: 1 });
  });

  it('follows a merge', async () => {
    saveRiddleAttempt(tablet, { outcome: 'solved' });

    await syncDevices(tablet, phone);

    expect(await waitForSnapshot()).toMatchObject({ riddleStatus: 'solved' });
  });

  it('follows a reset', async () => {
    saveRiddleAttempt(phone, { outcome: 'solved' });
    await jest.runAllTimersAsync();

    phone.store.set(resetProgressAtom);

    expect(await waitForSnapshot()).toMatchObject({ riddleStatus: 'notPlayed' });
  });

  it('is published again in the foreground after a failure', async () => {
    phone.widgetStore.shouldFail = true;
    saveRiddleAttempt(phone, { outcome: 'solved' });
    await jest.runAllTimersAsync();
    phone.widgetStore.shouldFail = false;

    phone.appLifecycle.setVisibility('foreground');

    expect(await waitForSnapshot()).toMatchObject({ riddleStatus: 'solved' });
  });
});
