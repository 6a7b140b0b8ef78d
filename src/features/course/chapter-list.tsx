import type { ReactElement } from 'react';

import { ResourcesRow } from '@/components/settings/resources-row';
import { course } from '@/content/course';
import { getChapterProgress } from '@/engine/progress/chapter-progress';
import type { CourseProgress } from '@/engine/progress/course-progress';
import { ListCard } from '@/ui/display/card';
import { ScreenScrollView } from '@/ui/layout/screen';

import { ChapterCard } from './chapter-card';
import { useOpenLessonScroll } from './use-open-lesson-scroll';

export function ChapterList({ courseProgress }: { courseProgress: CourseProgress }): ReactElement {
  const { scrollViewRef, updateMeasurements, stopScrolling } = useOpenLessonScroll();
  return (
    <ScreenScrollView
      ref={scrollViewRef}
      onLayout={({ nativeEvent }) => updateMeasurements({ viewportHeight: nativeEvent.layout.height })}
    >
      {course.chapters.map((chapter) => (
        <ChapterCard
          key={chapter.id}
          progress={getChapterProgress(chapter, courseProgress)}
          onMeasure={updateMeasurements}
          onToggle={stopScrolling}
        />
      ))}
      <ListCard>
        <ResourcesRow />
      </ListCard>
    </ScreenScrollView>
  );
}
