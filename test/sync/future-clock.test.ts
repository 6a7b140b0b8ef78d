import { resetProgressAtom } from '@/state/progress/progress-actions';
import { setDailyGoalAtom } from '@/state/settings';

import { completeLesson, getSummary, launchSyncedDevices, listCompletedLessons, syncDevices } from './test-device';

const CLOCK_ERROR_DAYS = 50 * 365;

let phone;
let tablet;

function runWithFutureClock({ clock }, action) {
  clock.advanceDays(CLOCK_ERROR_DAYS);
  action();
  clock.advanceDays(-CLOCK_ERROR_DAYS);
}

beforeEach(async () => {
  ({ phone, tablet } = await launchSyncedDevices());
});

it('offers a review that a future clock scheduled', () => {
  runWithFutureClock(phone, () => completeLesson(phone, 'you-are-here'));

  expect(getSummary(phone).dueReviews).toMatchObject([{ id: 'command:pwd' }]);
});

it('lets a reset beat earlier edits after a future clock wrote another record', async () => {
  completeLesson(phone, 'pwd', 0);
  runWithFutureClock(phone, () => phone.store.set(setDailyGoalAtom, 5));
  await syncDevices(phone, tablet);
  [0.25, 0.5, 0.75].forEach((accuracy) => completeLesson(tablet, 'pwd', accuracy));
  phone.clock.advanceDays(1);

  phone.store.set(resetProgressAtom);
  await syncDevices(phone, tablet);

  expect(listCompletedLessons(tablet)).toEqual([]);
});
