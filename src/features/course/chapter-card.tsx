import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { Prose } from '@/components/code/prose';
import type { ChapterProgress } from '@/engine/progress/chapter-progress';
import { Touchable } from '@/ui/controls/touchable';
import { Card } from '@/ui/display/card';
import { SlideIn } from '@/ui/motion/slide-in';
import { SPACING } from '@/ui/theme/metrics';

import { CollapsedChapterHeader, ExpandedChapterHeader } from './chapter-headers';
import { LessonRow } from './lesson-row';
import type { ScrollMeasurements } from './use-open-lesson-scroll';

const STATUS_DESCRIPTIONS = { done: 'done', open: 'in progress', locked: 'locked' };

interface ChapterCardProps {
  progress: ChapterProgress;
  /** Called only by the chapter that holds the open lesson. */
  onMeasure(measurements: Partial<ScrollMeasurements>): void;
  onToggle(): void;
}

/** Repeats the header's texts in their visible order, so that voice control can match them. */
function describeChapter(progress: ChapterProgress, isExpanded: boolean): string {
  const { chapter, status, lessons, completedLessonCount } = progress;
  const lessonRatio = `${completedLessonCount}/${lessons.length}`;
  const texts = isExpanded ? [lessonRatio, chapter.title] : [chapter.title, lessonRatio];
  return [`Chapter ${chapter.number}`, ...texts, STATUS_DESCRIPTIONS[status]].join(', ');
}

/** A locked chapter withholds its story, which would reveal the outcome of earlier chapters. */
function getStoryIntro({ chapter, status }: ChapterProgress): string {
  return status === 'locked'
    ? `The story reaches this door when you finish chapter ${chapter.number - 1}.`
    : chapter.openingStory;
}

export function ChapterCard({ progress, onMeasure, onToggle }: ChapterCardProps): ReactElement {
  const isOpen = progress.status === 'open';
  const [isExpanded, setIsExpanded] = useState(isOpen);

  function toggleExpansion(): void {
    onToggle();
    setIsExpanded(!isExpanded);
  }

  function measureChapter({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    onMeasure({ chapterTop: layout.y });
  }

  function measureLesson({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    onMeasure({ lessonBottom: layout.y + layout.height });
  }

  return (
    <Card onLayout={isOpen ? measureChapter : undefined} style={[styles.card, isExpanded && styles.expandedCard]}>
      <Touchable label={describeChapter(progress, isExpanded)} aria-expanded={isExpanded} onPress={toggleExpansion}>
        {isExpanded ? <ExpandedChapterHeader progress={progress} /> : <CollapsedChapterHeader progress={progress} />}
      </Touchable>
      {isExpanded && (
        <>
          <SlideIn offsetY={-SPACING.sm} style={styles.intro}>
            <Prose variant="story">{getStoryIntro(progress)}</Prose>
            <Prose variant="secondary" color="textMuted">
              {progress.chapter.description}
            </Prose>
          </SlideIn>
          {progress.lessons.map(({ lesson, status }) => (
            <View key={lesson.id} onLayout={status === 'open' ? measureLesson : undefined}>
              <LessonRow lesson={lesson} status={status} />
            </View>
          ))}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  expandedCard: { paddingBottom: SPACING.sm },
  intro: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.md },
});
