import { atom } from 'jotai';

import { course } from '@/content/course';
import { isReviewAvailable } from '@/engine/grading/review-exercises';
import { sumActivitiesByDate } from '@/engine/progress/day-activity';
import { getDaySummary, type ProgressData } from '@/engine/progress/day-summary';
import { DEFAULT_DAILY_GOAL } from '@/engine/progress/goal';

import { currentTimeAtom } from '../current-time';
import { createStableAtom } from '../stable-atom';
import { createBodiesAtom } from '../stored-data';

export const PROFILE_ID = 'profile';

const profilesAtom = createBodiesAtom('profile');
const reviewItemsByIdAtom = createBodiesAtom('reviewItem');
const deviceActivitiesAtom = createBodiesAtom('dayActivity');

export const dailyGoalAtom = atom((get) => get(profilesAtom).get(PROFILE_ID)?.dailyGoal ?? DEFAULT_DAILY_GOAL);

/** The completed lessons, by lesson id. */
export const lessonProgressAtom = createBodiesAtom('lessonProgress');

/** The scored attempts, by the date on which they began. */
export const riddleAttemptsAtom = createBodiesAtom('riddleAttempt');

/** Omits the stored items that Practice cannot serve, such as those of another release, which would stay due forever. */
export const reviewItemsAtom = atom((get) => {
  const completedLessons = get(lessonProgressAtom);
  return [...get(reviewItemsByIdAtom).values()].filter((item) => isReviewAvailable(item, course, completedLessons));
});

export const daysAtom = atom((get) => sumActivitiesByDate(get(deviceActivitiesAtom).values()));

const riddleOutcomeEntriesAtom = createStableAtom((get) =>
  Array.from(get(riddleAttemptsAtom).values(), ({ date, outcome }) => [date, outcome] as const),
);

const riddleOutcomesAtom = atom((get) => new Map(get(riddleOutcomeEntriesAtom)));

/** The input of `getDaySummary`. It changes with progress and merges, but not with the time or a riddle move. */
export const progressDataAtom = atom((get): ProgressData => ({
  dailyGoal: get(dailyGoalAtom),
  days: get(daysAtom),
  reviewItems: get(reviewItemsAtom),
  riddleOutcomes: get(riddleOutcomesAtom),
}));

export const daySummaryAtom = createStableAtom((get) => getDaySummary(get(progressDataAtom), get(currentTimeAtom)));
