import type { Getter } from 'jotai';

import { getCalendarDate } from '@/engine/progress/calendar';
import { addActivity } from '@/engine/progress/day-activity';
import { type ActivityCounts, isGoalReached, NO_ACTIVITY } from '@/engine/progress/goal';
import type { DailyGoal } from '@/engine/schema/user-data';
import type { RecordChange } from '@/engine/schema/user-record';

import { repositoryAtom } from '../dependencies';
import { dailyGoalAtom, daysAtom } from './progress';

/** Returns the change that adds `addedCounts` to this device's activity on the date of `time`. */
export function createActivityChange(
  get: Getter,
  time: number,
  addedCounts: ActivityCounts,
  dailyGoal = get(dailyGoalAtom),
): RecordChange {
  const repository = get(repositoryAtom);
  const date = getCalendarDate(time);
  const id = `${date}/${repository.getDeviceId()}`;
  const deviceActivity = repository.records.getBody('dayActivity', id);
  const body = addActivity(deviceActivity, addedCounts, { date, dailyGoal, days: get(daysAtom) });
  return { entity: 'dayActivity', id, body };
}

/** Returns the change, if one is needed, that marks the date of `time` as met under a lowered `dailyGoal`. */
export function createGoalMetChanges(get: Getter, time: number, dailyGoal: DailyGoal): RecordChange[] {
  const day = get(daysAtom).get(getCalendarDate(time));
  const isNewlyMet = day !== undefined && !day.isGoalMet && isGoalReached(day, dailyGoal);
  return isNewlyMet ? [createActivityChange(get, time, NO_ACTIVITY, dailyGoal)] : [];
}
