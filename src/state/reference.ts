import { atom } from 'jotai';

import { course } from '@/content/course';
import { getTopic, getTopicDetails } from '@/content/topics';
import { indexLessonsByTopic, type ReferenceEntry } from '@/engine/reference/reference-entry';
import { createSearchIndex } from '@/engine/reference/search-entries';

import { lessonProgressAtom } from './progress/progress';
import { createStableAtom } from './stable-atom';

const completedLessonIdsAtom = createStableAtom((get) => [...get(lessonProgressAtom).keys()]);

/** The topics of the completed lessons, in teaching order. */
export const referenceEntriesAtom = atom((get): ReferenceEntry[] => {
  const completedLessonIds = get(completedLessonIdsAtom);
  const completedLessons = course.lessons.filter(({ id }) => completedLessonIds.includes(id));
  return [...indexLessonsByTopic(completedLessons)].flatMap(([topicId, { chapterId }]) => {
    const topic = getTopic(topicId);
    return topic ? { topic, details: getTopicDetails(topic), chapterId } : [];
  });
});

export const referenceSearchIndexAtom = atom((get) => createSearchIndex(get(referenceEntriesAtom)));
