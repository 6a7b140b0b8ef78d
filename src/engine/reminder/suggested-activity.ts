import { type CalendarDate, countDaysSinceEpoch } from '../progress/calendar';

/** The next lesson of the course or, once the course is finished, the lesson most in need of a replay. */
export interface LessonActivity {
  kind: 'lesson' | 'replay';
  lessonId: string;
  title: string;
}

/** What a reminder proposes, and what a tap on it opens. Each kind counts towards the daily goal. */
export type SuggestedActivity = LessonActivity | { kind: 'practice'; dueCount: number };

/** Cycles through `items`, one for each consecutive date. */
export function selectByDate<Item>(items: readonly [Item, ...Item[]], date: CalendarDate): Item {
  return items[countDaysSinceEpoch(date) % items.length] ?? items[0];
}

/** Due reviews alternate with new lessons, and take precedence over a replay. */
export function suggestActivity(date: CalendarDate, lesson: LessonActivity, dueCount: number): SuggestedActivity {
  if (dueCount === 0) {
    return lesson;
  }
  const practice: SuggestedActivity = { kind: 'practice', dueCount };
  return lesson.kind === 'replay' ? practice : selectByDate<SuggestedActivity>([lesson, practice], date);
}
