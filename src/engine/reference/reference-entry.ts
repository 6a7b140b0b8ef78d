import type { LessonSummary } from '../schema/course';
import type { Topic, TopicDetails } from '../schema/topic';

export interface ReferenceEntry {
  topic: Topic;
  details: TopicDetails;
  chapterId: string;
}

/** Maps each topic id to the first of `lessons` that teaches it, in teaching order. */
export function indexLessonsByTopic(lessons: readonly LessonSummary[]): Map<string, LessonSummary> {
  const lessonsByTopicId = new Map<string, LessonSummary>();
  for (const lesson of lessons) {
    for (const topicId of lesson.topicIds.filter((id) => !lessonsByTopicId.has(id))) {
      lessonsByTopicId.set(topicId, lesson);
    }
  }
  return lessonsByTopicId;
}
