import { createGoalDays, createProgressData } from '@test/fixtures/progress-fixtures';
import { restoreTimeZone, setTimeZone } from '@test/fakes/fake-time-zone';
import dayjs from 'dayjs';

import { createReviewItem } from '../progress/reviews';
import { createWidgetTimeline, findWidgetSnapshot } from './widget-timeline';

function createTimeline(progress = {}, localTime = '2027-01-09 09:41') {
  return createWidgetTimeline(createProgressData(progress), dayjs(localTime).valueOf());
}

function createReviews(dueTimes) {
  return dueTimes.map((time, index) => ({
    ...createReviewItem('command', `${index}`, 0),
    dueAt: dayjs(time).valueOf(),
  }));
}

function listEntryTimes(timeline) {
  return timeline.map(({ time }) => dayjs(time).format('DD HH:mm'));
}

function getSnapshotAt(timeline, time) {
  return findWidgetSnapshot(timeline, dayjs(time).valueOf());
}

afterEach(restoreTimeZone);

describe('createWidgetTimeline', () => {
  it('starts with the current progress', () => {
    const timeline = createTimeline({ days: createGoalDays([7, 8]), reviewItems: createReviews(['2027-01-09 09:00']) });

    expect(timeline[0].snapshot).toEqual({ date: '2027-01-09', streak: 2, dueCount: 1, riddleStatus: 'notPlayed' });
  });

  it('has an entry at each local midnight, also across daylight saving', () => {
    setTimeZone('Europe/London');

    const timeline = createTimeline({}, '2027-03-25 23:30');

    const midnights = ['26', '27', '28', '29', '30', '31', '01', '02'].map((day) => `${day} 00:00`);
    expect(listEntryTimes(timeline)).toEqual(['25 23:30', ...midnights]);
  });

  it('rounds due times up to 15 minutes', () => {
    const reviewItems = createReviews(['2027-01-09 10:01', '2027-01-09 10:14', '2027-01-09 10:30', '2027-01-09 23:50']);

    const timeline = createTimeline({ reviewItems });

    expect(listEntryTimes(timeline).slice(0, 5)).toEqual(['09 09:41', '09 10:15', '09 10:30', '10 00:00', '11 00:00']);
  });

  it.each([
    ['2027-01-09 10:00', 0],
    ['2027-01-09 10:15', 1],
    ['2027-01-12 08:00', 2],
  ])('counts the reviews that are due at %s', (time, expectedCount) => {
    const timeline = createTimeline({ reviewItems: createReviews(['2027-01-09 10:01', '2027-01-12 08:00']) });

    expect(getSnapshotAt(timeline, time).dueCount).toBe(expectedCount);
  });

  it.each([
    ['continues the next day', '2027-01-10', 3],
    ['survives one missed day', '2027-01-11', 3],
    ['lapses after two missed days', '2027-01-12', 0],
  ])('shows that a streak %s', (_description, date, expectedStreak) => {
    const timeline = createTimeline({ days: createGoalDays([7, 8, 9]) });

    expect(getSnapshotAt(timeline, date).streak).toBe(expectedStreak);
  });

  it('offers a new riddle at midnight', () => {
    const timeline = createTimeline({ riddleOutcomes: new Map([['2027-01-09', 'solved']]) });

    expect(timeline.slice(0, 2).map(({ snapshot }) => snapshot.riddleStatus)).toEqual(['solved', 'notPlayed']);
  });

  it('ends without a snapshot, even if a review falls due later', () => {
    const timeline = createTimeline({ reviewItems: createReviews(['2027-01-16 23:59', '2027-02-01 10:00']) });

    expect(timeline.slice(-2)).toMatchObject([{ snapshot: { date: '2027-01-16' } }, { snapshot: null }]);
  });

  it('limits its length when reviews fall due every hour', () => {
    const dueTimes = Array.from({ length: 150 }, (_, index) => dayjs('2027-01-09 10:30').add(index, 'hour'));

    expect(createTimeline({ reviewItems: createReviews(dueTimes) })).toHaveLength(33);
  });
});

describe('findWidgetSnapshot', () => {
  it('returns null for an empty timeline', () => {
    expect(getSnapshotAt([], '2027-01-09')).toBeNull();
  });

  it('returns null after the timeline has expired', () => {
    expect(getSnapshotAt(createTimeline(), '2027-01-17')).toBeNull();
  });

  it('returns the first snapshot after the clock was set back', () => {
    expect(getSnapshotAt(createTimeline(), '2027-01-09 08:00').date).toBe('2027-01-09');
  });
});
