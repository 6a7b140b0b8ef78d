import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { Prose } from '@/components/code/prose';
import { ResultArch } from '@/components/exercise/result/result-arch';
import { ResultLayout } from '@/components/exercise/result/result-layout';
import { ResultStats } from '@/components/exercise/result/result-stats';
import { course } from '@/content/course';
import { getTopic } from '@/content/topics';
import { indexLessonsByTopic } from '@/engine/reference/reference-entry';
import type { Lesson } from '@/engine/schema/course';
import { daySummaryAtom } from '@/state/progress/progress';
import { getChapterArt } from '@/ui/arch/chapter-art';
import { OneShotButton } from '@/ui/controls/one-shot-button';

import { TopicCard } from './topic-card';
import type { LessonResult } from './use-lesson-flow';

interface LessonResultViewProps {
  lesson: Lesson;
  result: LessonResult;
  onContinue(): void;
}

function getTitle({ accuracy, isFirstCompletion, isGoalNewlyMet }: LessonResult): string {
  if (isGoalNewlyMet) {
    return 'A good day’s work';
  }
  if (accuracy === 1) {
    return 'Not a foot wrong';
  }
  return isFirstCompletion ? 'Another door open' : 'Fresh in the mind';
}

function isIntroducedBy(lesson: Lesson, topicId: string): boolean {
  return indexLessonsByTopic(course.lessons).get(topicId)?.id === lesson.id;
}

export function LessonResultView({ lesson, result, onContinue }: LessonResultViewProps): ReactElement {
  const daySummary = useAtomValue(daySummaryAtom);
  const topics = lesson.topicIds.flatMap((topicId) => getTopic(topicId) ?? []);
  return (
    <ResultLayout
      art={<ResultArch palette={getChapterArt(lesson.chapterNumber).palette} />}
      label={`Lesson ${lesson.numberInCourse} of ${course.lessons.length} complete`}
      title={getTitle(result)}
      actions={<OneShotButton label="Continue" onPress={onContinue} />}
    >
      <Prose variant="story" color="textMuted" isCentered>
        {lesson.closingStory}
      </Prose>
      <ResultStats accuracy={result.accuracy} daySummary={daySummary} goalUnit="lesson" />
      {topics.map((topic) => (
        <TopicCard key={topic.id} topic={topic} isNew={result.isFirstCompletion && isIntroducedBy(lesson, topic.id)} />
      ))}
    </ResultLayout>
  );
}
