import { course } from '@/content/course';
import { DEFAULT_DAILY_GOAL } from '@/engine/progress/goal';
import type { AppStore } from '@/state/app-store';
import { refreshCurrentTimeAtom } from '@/state/current-time';
import { daySummaryAtom } from '@/state/progress/progress';
import { answerReviewAtom, completeLessonAtom } from '@/state/progress/progress-actions';
import { completeOnboardingAtom } from '@/state/settings';
import type { FakeClock } from '@test/fakes/fake-clock';

interface Scenario {
  /** The number of lessons completed on each day up to today. Empty if the app has never been opened. */
  dailyLessonCounts: number[];
  /** The number of most recent days on which due reviews were left unanswered. */
  unreviewedDayCount: number;
}

const ACCURACIES = [1, 0.8, 1, 1, 0.6, 0.8, 1];

function repeatGoalDays(dayCount: number): number[] {
  return new Array<number>(dayCount).fill(DEFAULT_DAILY_GOAL);
}

const SCENARIOS = {
  'new-user': { dailyLessonCounts: [], unreviewedDayCount: 0 },
  'first-day': { dailyLessonCounts: [0], unreviewedDayCount: 0 },
  'mid-course': { dailyLessonCounts: [...repeatGoalDays(7), 0, ...repeatGoalDays(2), 1], unreviewedDayCount: 1 },
  'reviews-due': { dailyLessonCounts: [...repeatGoalDays(6), 0], unreviewedDayCount: 7 },
  'goal-met': { dailyLessonCounts: repeatGoalDays(4), unreviewedDayCount: 0 },
  'missed-day': { dailyLessonCounts: [...repeatGoalDays(5), 0, 0], unreviewedDayCount: 2 },
  'lapsed-streak': { dailyLessonCounts: [...repeatGoalDays(5), 0, 0, 0, 0], unreviewedDayCount: 4 },
  finished: { dailyLessonCounts: [...repeatGoalDays(13), 4, 0], unreviewedDayCount: 1 },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

function answerDueReviews(store: AppStore): void {
  for (const { id, subjectId } of store.get(daySummaryAtom).dueReviews) {
    store.set(answerReviewAtom, { reviewId: id, exerciseId: subjectId, isCorrect: true });
  }
}

/** Replays a scenario's history through the app's own actions, on an empty loaded `store`. `clock` ends where it began. */
export function applyScenario(name: ScenarioName, store: AppStore, clock: FakeClock): void {
  const { dailyLessonCounts, unreviewedDayCount }: Scenario = SCENARIOS[name];
  const remainingLessons = [...course.lessons];
  clock.advanceDays(-dailyLessonCounts.length);
  for (const [dayIndex, lessonCount] of dailyLessonCounts.entries()) {
    clock.advanceDays(1);
    store.set(refreshCurrentTimeAtom);
    if (dayIndex === 0) {
      store.set(completeOnboardingAtom, null);
    }
    if (lessonCount > 0 && dayIndex < dailyLessonCounts.length - unreviewedDayCount) {
      answerDueReviews(store);
    }
    for (const { id, topicIds, numberInCourse } of remainingLessons.splice(0, lessonCount)) {
      store.set(completeLessonAtom, {
        lessonId: id,
        topicIds,
        accuracy: ACCURACIES[numberInCourse % ACCURACIES.length] ?? 1,
      });
    }
  }
}
