import { completeLesson, getSummary, launchSyncedDevices, syncDevices } from '@test/sync/test-device';

import { answerReviewAtom, recordFirstAnswerAtom, resetProgressAtom } from './progress-actions';

let phone;
let tablet;

beforeEach(async () => {
  ({ phone, tablet } = await launchSyncedDevices());
});

describe('a review item is not due', () => {
  it('if this release lacks its topic', () => {
    completeLesson(phone, 'lesson-of-another-release');

    phone.clock.advanceDays(1);

    expect(getSummary(phone).dueReviews).toEqual([]);
  });

  it('if this release lacks its exercise', () => {
    phone.store.set(recordFirstAnswerAtom, { exerciseId: 'you-are-here-99', isCorrect: false });

    phone.clock.advanceDays(1);

    expect(getSummary(phone).dueReviews).toEqual([]);
  });

  it('if another device reset its lesson before it was answered', async () => {
    completeLesson(phone, 'you-are-here');
    await syncDevices(phone, tablet);
    tablet.store.set(resetProgressAtom);
    phone.clock.advanceDays(1);
    phone.store.set(answerReviewAtom, { reviewId: 'command:pwd', exerciseId: 'you-are-here-1', isCorrect: true });

    await syncDevices(phone, tablet);
    phone.clock.advanceDays(1);

    expect(getSummary(phone).dueReviews).toEqual([]);
  });
});
