import { addDaysToTime } from '@/engine/progress/calendar';
import { restoreTimeZone, setTimeZone } from '@test/fakes/fake-time-zone';
import { completeLesson, getSummary, launchDevice, relaunchDevice, saveRiddleAttempt } from '@test/sync/test-device';

import { retrySaveAtom } from '../save-status';
import { setDailyGoalAtom } from '../settings';
import { lessonProgressAtom, reviewItemsAtom, riddleAttemptsAtom } from './progress';
import { answerReviewAtom, recordFirstAnswerAtom, resetProgressAtom } from './progress-actions';

let device;

beforeEach(async () => {
  device = await launchDevice();
});

describe('completing a lesson', () => {
  it('is saved in one transaction', async () => {
    device.database.committedBatches.length = 0;

    completeLesson(device, 'you-are-here');
    await device.store.set(retrySaveAtom);

    expect(device.database.committedBatches).toHaveLength(1);
  });

  it('queues its three records for sync', async () => {
    completeLesson(device, 'you-are-here');
    await device.store.set(retrySaveAtom);

    expect(await device.database.queryRows('SELECT record_key FROM sync_queue')).toHaveLength(3);
  });

  it('counts a double tap once', () => {
    completeLesson(device, 'you-are-here');
    completeLesson(device, 'you-are-here');

    expect(getSummary(device).goal.completedCount).toBe(1);
  });

  it('counts a replay on a later day', () => {
    completeLesson(device, 'you-are-here');
    device.clock.advanceDays(1);

    completeLesson(device, 'you-are-here');

    expect(getSummary(device).goal.completedCount).toBe(1);
  });

  it.each([
    [0.5, 0.75],
    [0.75, 0.5],
  ])('keeps the best of the accuracies %d and %d', (firstAccuracy, secondAccuracy) => {
    completeLesson(device, 'you-are-here', firstAccuracy);
    completeLesson(device, 'you-are-here', secondAccuracy);

    expect(device.store.get(lessonProgressAtom).get('you-are-here').bestAccuracy).toBe(0.75);
  });

  it('keeps the review schedule on a replay', () => {
    completeLesson(device, 'you-are-here');
    device.clock.advanceDays(1);

    completeLesson(device, 'you-are-here');

    expect(getSummary(device).dueReviews).toMatchObject([{ id: 'command:pwd' }]);
  });

  it('reports the one lesson that meets the goal', () => {
    const outcomes = ['you-are-here', 'lights-on', 'step-inside', 'back-out'].map((lessonId) =>
      completeLesson(device, lessonId),
    );

    expect(outcomes.map((outcome) => outcome.isGoalNewlyMet)).toEqual([false, false, true, false]);
  });
});

describe('a first answer in a lesson', () => {
  it('creates no review item if it is correct', () => {
    device.store.set(recordFirstAnswerAtom, { exerciseId: 'you-are-here-1', isCorrect: true });

    expect(device.store.get(reviewItemsAtom)).toEqual([]);
  });

  it('creates one mistake item if it is wrong, even on a double tap', () => {
    device.store.set(recordFirstAnswerAtom, { exerciseId: 'you-are-here-1', isCorrect: false });
    device.store.set(recordFirstAnswerAtom, { exerciseId: 'you-are-here-1', isCorrect: false });

    expect(device.store.get(reviewItemsAtom)).toMatchObject([{ id: 'mistake:you-are-here-1', lapses: 0 }]);
  });
});

describe('answering a review', () => {
  function answerReview(isCorrect) {
    device.store.set(answerReviewAtom, { reviewId: 'command:pwd', exerciseId: 'you-are-here-1', isCorrect });
  }

  beforeEach(() => {
    completeLesson(device, 'you-are-here');
    device.clock.advanceDays(1);
  });

  it('moves a correct item one day ahead', () => {
    answerReview(true);

    expect(getSummary(device)).toMatchObject({
      dueReviews: [],
      nextReviewTime: addDaysToTime(device.clock.getTime(), 1),
    });
  });

  it('creates a mistake item for a wrong answer', () => {
    answerReview(false);

    expect(device.store.get(reviewItemsAtom).map((item) => item.id)).toEqual(['command:pwd', 'mistake:you-are-here-1']);
  });

  it('does not reschedule a requeued item', () => {
    answerReview(false);
    answerReview(true);

    expect(device.store.get(reviewItemsAtom)[0]).toMatchObject({ lapses: 1, repetitionCount: 0 });
  });

  it('counts only the first answer toward the goal', () => {
    answerReview(false);
    answerReview(true);

    expect(getSummary(device).goal.remainingReviewCount).toBe(14);
  });
});

describe('a riddle attempt', () => {
  it('resumes after a relaunch', async () => {
    const events = [{ kind: 'line', line: 'ls' }, { kind: 'hint' }, { kind: 'restore' }];
    saveRiddleAttempt(device, { events, moveCount: 1 });

    const { store } = await relaunchDevice(device);

    expect(store.get(riddleAttemptsAtom).get('2027-01-09')).toMatchObject({ events, moveCount: 1, finishedAt: null });
  });

  it('is not replaced by a later play', () => {
    saveRiddleAttempt(device, { outcome: 'gaveUp' });

    saveRiddleAttempt(device, { outcome: 'solved' });

    expect(getSummary(device).riddleStatus).toBe('gaveUp');
  });

  it("leaves the next day's riddle unplayed when it ends after midnight", () => {
    saveRiddleAttempt(device, { moveCount: 1 });
    device.clock.advanceDays(1);

    saveRiddleAttempt(device, { moveCount: 2, outcome: 'solved' });

    expect(getSummary(device)).toMatchObject({ riddleDate: '2027-01-10', riddleStatus: 'notPlayed' });
  });
});

describe('the streak', () => {
  afterEach(restoreTimeZone);

  it.each([
    ['a daylight saving change', 'Europe/London', '2027-10-30T00:10+01:00', 'Europe/London', '2027-10-31T23:50Z', 2],
    ['travel to the east', 'America/Los_Angeles', '2027-01-09T20:00-08:00', 'Europe/London', '2027-01-10T15:00Z', 2],
    [
      'a skipped date',
      'America/Los_Angeles',
      '2027-01-09T20:00-08:00',
      'Pacific/Auckland',
      '2027-01-11T08:00+13:00',
      2,
    ],
    ['a repeated date', 'Pacific/Auckland', '2027-01-10T08:00+13:00', 'Pacific/Honolulu', '2027-01-10T20:00-10:00', 1],
    [
      'travel to an earlier date',
      'Pacific/Auckland',
      '2027-01-10T08:00+13:00',
      'Pacific/Honolulu',
      '2027-01-09T20:00-10:00',
      2,
    ],
  ])('counts local dates across %s', (_event, firstZone, firstTime, secondZone, secondTime, expectedLength) => {
    device.store.set(setDailyGoalAtom, 1);
    setTimeZone(firstZone);
    device.clock.setTime(Date.parse(firstTime));
    completeLesson(device, 'you-are-here');

    setTimeZone(secondZone);
    device.clock.setTime(Date.parse(secondTime));
    completeLesson(device, 'lights-on');

    expect(getSummary(device).streak.current).toBe(expectedLength);
  });
});

it('returns to the first day after a reset', async () => {
  const initialSummary = getSummary(device);
  ['you-are-here', 'lights-on', 'step-inside'].forEach((lessonId) => completeLesson(device, lessonId));
  saveRiddleAttempt(device, { outcome: 'solved' });

  device.store.set(resetProgressAtom);

  expect(getSummary(await relaunchDevice(device))).toEqual(initialSummary);
});
