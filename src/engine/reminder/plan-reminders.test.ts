import { createDay, createGoalDays, createProgressData } from '@test/fixtures/progress-fixtures';
import { restoreTimeZone, setTimeZone } from '@test/fakes/fake-time-zone';
import dayjs from 'dayjs';

import { createReviewItem } from '../progress/reviews';
import { planReminders } from './plan-reminders';
import { EMPTY_REMINDER_HISTORY, getTriggerTime } from './reminder';

const NEXT_LESSON = { kind: 'lesson', lessonId: 'pwd', title: 'You Are Here' };
const DUE_REVIEWS = ['pwd', 'ls'].map((name) => createReviewItem('command', name, 0));

function createPlan({ localTime = '2027-01-09 09:41', progress = {}, ...overrides } = {}) {
  return planReminders({
    currentTime: dayjs(localTime).valueOf(),
    timeOfDay: '19:00',
    history: EMPTY_REMINDER_HISTORY,
    pendingIds: [],
    progress: createProgressData(progress),
    lesson: NEXT_LESSON,
    ...overrides,
  });
}

afterEach(restoreTimeZone);

describe('the planned dates', () => {
  it('are the next 30 days', () => {
    const ids = createPlan().reminders.map((reminder) => reminder.id);

    expect([new Set(ids).size, ids[0], ids.at(-1)]).toEqual([30, 'reminder-2027-01-09', 'reminder-2027-02-07']);
  });

  it('are empty without a time of day', () => {
    expect(createPlan({ timeOfDay: null }).reminders).toEqual([]);
  });

  it('skip today from its trigger time on', () => {
    expect(createPlan({ localTime: '2027-01-09 19:00' }).reminders[0].date).toBe('2027-01-10');
  });

  it('skip today once its goal is met', () => {
    expect(createPlan({ progress: { days: createGoalDays([9]) } }).reminders[0].date).toBe('2027-01-10');
  });

  it('keep the time of day across daylight saving', () => {
    setTimeZone('Europe/London');

    const { reminders } = createPlan({ localTime: '2027-03-20 09:00' });

    expect(new Set(reminders.map((reminder) => new Date(getTriggerTime(reminder)).getHours()))).toEqual(new Set([19]));
  });
});

describe('a changed time', () => {
  it('applies today if no reminder has been delivered', () => {
    const { history } = createPlan();

    const { reminders } = createPlan({ localTime: '2027-01-09 18:00', timeOfDay: '21:00', history });

    expect(reminders[0]).toMatchObject({ date: '2027-01-09', timeOfDay: '21:00' });
  });

  it('applies today if the earlier time had passed before it was set', () => {
    const { history } = createPlan({ localTime: '2027-01-09 20:00' });

    const { reminders } = createPlan({ localTime: '2027-01-09 20:01', timeOfDay: '21:00', history });

    expect(reminders[0].date).toBe('2027-01-09');
  });

  it("applies tomorrow if today's was delivered from a plan made days ago", () => {
    const { history } = createPlan({ localTime: '2027-01-05 09:00' });

    const { reminders } = createPlan({ localTime: '2027-01-09 20:00', timeOfDay: '21:00', history });

    expect(reminders[0].date).toBe('2027-01-10');
  });

  it('applies tomorrow if the reminder was turned off after its delivery', () => {
    const { history } = createPlan({ localTime: '2027-01-09 19:30', timeOfDay: null, history: createPlan().history });

    const { reminders } = createPlan({ localTime: '2027-01-09 20:00', timeOfDay: '21:00', history });

    expect(reminders[0].date).toBe('2027-01-10');
  });
});

describe('the wording', () => {
  it.each(['title', 'body'])('changes its %s from each day to the next', (field) => {
    const texts = createPlan().reminders.map((reminder) => reminder[field]);

    expect(texts.filter((text, index) => text === texts[index - 1])).toEqual([]);
  });

  it('mentions a streak only while it can be continued', () => {
    const { reminders } = createPlan({ progress: { days: createGoalDays([5, 6, 7, 8]) } });

    const streakDates = reminders.filter(({ title }) => /\d/.test(title)).map(({ date }) => date);
    expect(streakDates).toEqual(['2027-01-09', '2027-01-10']);
  });

  it('counts the lessons left on a day that has begun', () => {
    const days = new Map([['2027-01-09', createDay('2027-01-09', { lessonIds: ['pwd', 'ls'] })]]);

    expect(createPlan({ progress: { days } }).reminders[0].title).toBe('1 lesson to go today');
  });

  it('alternates the next lesson with due reviews', () => {
    const { reminders } = createPlan({ progress: { reviewItems: DUE_REVIEWS } });

    expect(reminders.slice(0, 2)).toMatchObject([
      { body: expect.stringContaining('2 reviews') },
      { body: expect.stringContaining('You Are Here') },
    ]);
  });

  it('prefers due reviews to a replay', () => {
    const lesson = { ...NEXT_LESSON, kind: 'replay' };

    const { reminders } = createPlan({ progress: { reviewItems: DUE_REVIEWS }, lesson });

    expect(reminders.filter(({ body }) => !body.includes('2 reviews'))).toEqual([]);
  });
});
