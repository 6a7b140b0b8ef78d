import * as v from 'valibot';

export const DAILY_GOALS = [1, 3, 5] as const;
export const MIN_EASE = 1.3;

/** The largest value that `Date` accepts. */
const MAX_TIMESTAMP = 8.64e15;

const CountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const CalendarDateSchema = v.pipe(v.string(), v.isoDate());
const DailyGoalSchema = v.picklist(DAILY_GOALS);

/** Milliseconds since the Unix epoch. */
export const TimestampSchema = v.pipe(CountSchema, v.maxValue(MAX_TIMESTAMP));

export const ProfileSchema = v.object({ dailyGoal: DailyGoalSchema, createdAt: TimestampSchema });

/** Exists only for a completed lesson. Whether another lesson is open or locked follows from the course order. */
export const LessonProgressSchema = v.object({
  bestAccuracy: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
  /** The latest time at which the lesson was completed with `bestAccuracy`. */
  completedAt: TimestampSchema,
});

export const ReviewItemSchema = v.object({
  /** `<kind>:<subjectId>` */
  id: v.string(),
  kind: v.picklist(['command', 'mistake']),
  /** The topic id of a command item, or the exercise id of a mistake item. */
  subjectId: v.string(),
  ease: v.pipe(v.number(), v.finite(), v.minValue(MIN_EASE)),
  intervalDays: v.pipe(CountSchema, v.minValue(1)),
  dueAt: TimestampSchema,
  lapses: CountSchema,
  /** The number of consecutive correct answers. */
  repetitionCount: CountSchema,
  /** The number of all answers, which never decreases and so can rotate an item's exercises. */
  answerCount: CountSchema,
});

export const DayActivitySchema = v.object({
  date: CalendarDateSchema,
  /** Without duplicates, so that a replayed lesson counts once a day. */
  lessonIds: v.array(v.string()),
  reviewCount: CountSchema,
  /** The goal at the time of the latest activity. */
  dailyGoal: DailyGoalSchema,
  isGoalMet: v.boolean(),
  /** True if meeting the goal used the streak freeze on the previous day. */
  isFreezeUsed: v.boolean(),
});

const RiddleEventSchema = v.variant('kind', [
  v.object({ kind: v.literal('line'), line: v.string() }),
  v.object({ kind: v.literal('hint') }),
  v.object({ kind: v.literal('restore') }),
]);

export const RiddleAttemptSchema = v.object({
  /** The date on which the attempt began. */
  date: CalendarDateSchema,
  riddleId: v.string(),
  /** Replaying them in order rebuilds the terminal and its files. */
  events: v.array(RiddleEventSchema),
  moveCount: CountSchema,
  outcome: v.picklist(['inProgress', 'solved', 'gaveUp']),
  finishedAt: v.nullable(TimestampSchema),
});

export type DailyGoal = v.InferOutput<typeof DailyGoalSchema>;
export type Profile = v.InferOutput<typeof ProfileSchema>;
export type LessonProgress = v.InferOutput<typeof LessonProgressSchema>;
export type ReviewItem = v.InferOutput<typeof ReviewItemSchema>;
export type DayActivity = v.InferOutput<typeof DayActivitySchema>;
export type RiddleAttempt = v.InferOutput<typeof RiddleAttemptSchema>;
