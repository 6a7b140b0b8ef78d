import { router, useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { course } from '@/content/course';
import { courseProgressAtom } from '@/state/progress/course-progress';
import { Button } from '@/ui/controls/button';
import { MessageScreen } from '@/ui/layout/empty-state';

import { LessonPlayer } from './lesson-player';
import { returnToCourse } from './return-to-course';

export function LessonScreen(): ReactElement {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  const { statusesByLessonId, nextLessonId } = useAtomValue(courseProgressAtom);
  const lesson = course.getLesson(lessonId);
  const chapter = course.chapters.find(({ id }) => id === lesson?.chapterId);

  if (!lesson || !chapter) {
    return (
      <MessageScreen
        symbol="question"
        title="No such lesson"
        message="That link does not lead to any lesson in the course."
      >
        <Button label="See all lessons" onPress={returnToCourse} />
      </MessageScreen>
    );
  }
  if (statusesByLessonId.get(lesson.id) === 'locked') {
    return (
      <MessageScreen
        symbol="keyhole"
        title="Still locked"
        message={`“${lesson.title}” opens when you have finished the lessons before it.`}
      >
        <Button label="Start your next lesson" onPress={() => router.replace(`/lesson/${nextLessonId}`)} />
        <Button label="See all lessons" variant="secondary" onPress={returnToCourse} />
      </MessageScreen>
    );
  }
  return <LessonPlayer key={lesson.id} lesson={lesson} chapter={chapter} />;
}
