import type { DayActivity } from '@/engine/schema/user-data';

export function createDay(date: string, overrides: Partial<DayActivity> = {}): DayActivity {
  return { date, lessonIds: [], reviewCount: 0, dailyGoal: 3, isGoalMet: false, isFreezeUsed: false, ...overrides };
}

/** Returns a met goal on each of the given days of January 2027, whose Mondays are 4, 11, 18 and 25. */
export function createGoalDays(daysOfJanuary: number[]): Map<string, DayActivity> {
  const dates = daysOfJanuary.map((day) => `2027-01-${String(day).padStart(2, '0')}`);
  return new Map(dates.map((date) => [date, createDay(date, { isGoalMet: true })]));
}
