import { atom } from 'jotai';

import { getDaySummary } from '@/engine/progress/day-summary';
import { type LessonActivity, suggestActivity } from '@/engine/reminder/suggested-activity';

import { servicesAtom } from '../dependencies';
import { lessonSuggestionAtom } from './lesson-suggestion';
import { progressDataAtom } from './progress';

export const lessonActivityAtom = atom((get): LessonActivity => {
  const { kind, lesson } = get(lessonSuggestionAtom);
  return { kind: kind === 'replay' ? 'replay' : 'lesson', lessonId: lesson.id, title: lesson.title };
});

/** Reads the clock, because a tap on a reminder can arrive before the foreground event refreshes `currentTimeAtom`. */
export const getSuggestedActivityAtom = atom(null, (get) => {
  const { date, dueReviews } = getDaySummary(get(progressDataAtom), get(servicesAtom).clock.getTime());
  return suggestActivity(date, get(lessonActivityAtom), dueReviews.length);
});
