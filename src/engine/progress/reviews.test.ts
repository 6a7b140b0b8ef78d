import { addDaysToTime } from './calendar';
import { createReviewItem, getNextReviewTime, listDueReviews, scheduleMistake, scheduleReview } from './reviews';

const TIME = Date.parse('2027-01-09T12:00:00Z');

function createItem(overrides = {}) {
  return { ...createReviewItem('command', 'ls', TIME), ...overrides };
}

it('makes a new item due in one day', () => {
  expect(createItem()).toMatchObject({ id: 'command:ls', ease: 2.5, dueAt: addDaysToTime(TIME, 1) });
});

describe('a correct answer', () => {
  it.each([
    { repetitionCount: 0, intervalDays: 1, expectedDays: 1 },
    { repetitionCount: 1, intervalDays: 1, expectedDays: 3 },
    { repetitionCount: 2, intervalDays: 3, expectedDays: 8 },
    { repetitionCount: 7, intervalDays: 313, expectedDays: 365 },
  ])('sets $expectedDays days after $repetitionCount repetitions', ({ expectedDays, ...overrides }) => {
    expect(scheduleReview(createItem(overrides), true, TIME).intervalDays).toBe(expectedDays);
  });

  it('counts a repetition', () => {
    expect(scheduleReview(createItem(), true, TIME).repetitionCount).toBe(1);
  });

  it('schedules an overdue item from the time of the answer', () => {
    const answerTime = addDaysToTime(TIME, 30);

    expect(scheduleReview(createItem(), true, answerTime).dueAt).toBe(addDaysToTime(answerTime, 1));
  });
});

describe('a wrong answer', () => {
  it('restarts the schedule with a lapse', () => {
    const item = scheduleReview(createItem({ intervalDays: 20, repetitionCount: 4 }), false, TIME);

    expect(item).toMatchObject({ intervalDays: 1, repetitionCount: 0, lapses: 1, answerCount: 1 });
  });

  it.each([
    [2.5, 2.3],
    [2.3, 2.1],
    [1.4, 1.3],
    [1.3, 1.3],
  ])('changes an ease of %d to %d', (ease, expectedEase) => {
    expect(scheduleReview(createItem({ ease }), false, TIME).ease).toBe(expectedEase);
  });
});

describe('scheduleMistake', () => {
  it('creates an item for a first mistake', () => {
    expect(scheduleMistake('ls-2', null, TIME)).toMatchObject({ id: 'mistake:ls-2', kind: 'mistake' });
  });

  it('restarts the schedule of a mistake that was learned', () => {
    const learnedItem = createItem({ repetitionCount: 3, intervalDays: 8 });

    expect(scheduleMistake('ls-2', learnedItem, TIME)).toMatchObject({ intervalDays: 1, lapses: 1 });
  });

  it('does not postpone an item that is due', () => {
    expect(scheduleMistake('ls-2', createItem({ repetitionCount: 3, dueAt: TIME }), TIME)).toBeNull();
  });
});

describe('due items', () => {
  const items = [TIME + 5, TIME, TIME + 1, TIME - 1].map((dueAt) => createItem({ dueAt }));

  it('lists those due at or before the time, longest overdue first', () => {
    expect(listDueReviews(items, TIME).map((item) => item.dueAt)).toEqual([TIME - 1, TIME]);
  });

  it('finds the next due time', () => {
    expect(getNextReviewTime(items, TIME)).toBe(TIME + 1);
  });

  it('finds no next due time when every item is due', () => {
    expect(getNextReviewTime(items, TIME + 5)).toBeNull();
  });
});
