import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { course } from '@/content/course';
import { courseProgressAtom } from '@/state/progress/course-progress';
import { Badge } from '@/ui/display/badge';
import { Screen } from '@/ui/layout/screen';
import { ScreenHeader } from '@/ui/layout/screen-header';

import { ChapterList } from './chapter-list';

export function CourseScreen(): ReactElement {
  const courseProgress = useAtomValue(courseProgressAtom);
  const { completedLessonCount, nextLessonId } = courseProgress;
  const isFinished = nextLessonId === null;
  return (
    <Screen hasTabBar>
      <ScreenHeader title="Learn">
        <Badge
          label={`${completedLessonCount} of ${course.lessons.length}`}
          tone={isFinished ? 'success' : 'neutral'}
          icon={isFinished ? Check : undefined}
        />
      </ScreenHeader>
      {/* The key resets the expanded chapters and the scroll position whenever another lesson opens. */}
      <ChapterList key={nextLessonId} courseProgress={courseProgress} />
    </Screen>
  );
}
