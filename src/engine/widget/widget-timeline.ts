import * as v from 'valibot';

import { addDaysToTime, getNextMidnight } from '../progress/calendar';
import { getDaySummary, type ProgressData } from '../progress/day-summary';
import { RiddleAttemptSchema, TimestampSchema } from '../schema/user-data';

const MIDNIGHT_COUNT = 7;
const REVIEW_TIME_STEP_MS = 15 * 60 * 1000;
/** WidgetKit renders every entry in advance, in an extension with little memory. */
const MAX_REVIEW_ENTRY_COUNT = 24;

const WidgetSnapshotSchema = v.object({
  date: v.string(),
  streak: v.number(),
  dueCount: v.number(),
  riddleStatus: v.picklist(['notPlayed', ...RiddleAttemptSchema.entries.outcome.options]),
});

/** Sorted by `time`. An entry holds until the next one, and a null `snapshot` means "Open the app". */
export const WidgetTimelineSchema = v.array(
  v.object({ time: TimestampSchema, snapshot: v.nullable(WidgetSnapshotSchema) }),
);

export type WidgetSnapshot = v.InferOutput<typeof WidgetSnapshotSchema>;
export type WidgetTimeline = v.InferOutput<typeof WidgetTimelineSchema>;

function createSnapshot(progress: ProgressData, time: number): WidgetSnapshot {
  const { date, streak, dueReviews, riddleStatus } = getDaySummary(progress, time);
  return { date, streak: streak.current, dueCount: dueReviews.length, riddleStatus };
}

function sortUniqueTimes(times: number[]): number[] {
  return [...new Set(times)].sort((left, right) => left - right);
}

function listReviewTimes({ reviewItems }: ProgressData, startTime: number, endTime: number): number[] {
  const roundedTimes = reviewItems
    .filter(({ dueAt }) => dueAt > startTime)
    .map(({ dueAt }) => Math.ceil(dueAt / REVIEW_TIME_STEP_MS) * REVIEW_TIME_STEP_MS)
    .filter((time) => time < endTime);
  return sortUniqueTimes(roundedTimes).slice(0, MAX_REVIEW_ENTRY_COUNT);
}

/** Returns what Home would show from `currentTime` to the end of the seventh day after it, if the user does nothing. */
export function createWidgetTimeline(progress: ProgressData, currentTime: number): WidgetTimeline {
  const getMidnight = (dayIndex: number): number => getNextMidnight(addDaysToTime(currentTime, dayIndex));
  const midnights = Array.from({ length: MIDNIGHT_COUNT }, (_, dayIndex) => getMidnight(dayIndex));
  const expiryTime = getMidnight(MIDNIGHT_COUNT);
  const times = sortUniqueTimes([currentTime, ...midnights, ...listReviewTimes(progress, currentTime, expiryTime)]);
  return [
    ...times.map((time) => ({ time, snapshot: createSnapshot(progress, time) })),
    { time: expiryTime, snapshot: null },
  ];
}

/** Returns the snapshot that holds at `time`. The first one also covers earlier times, for a clock that was set back. */
export function findWidgetSnapshot(timeline: WidgetTimeline, time: number): WidgetSnapshot | null {
  const currentEntry = timeline.filter((entry) => entry.time <= time).at(-1) ?? timeline[0];
  return currentEntry?.snapshot ?? null;
}
