import { useSetAtom } from 'jotai';
import { type ReactElement, useMemo } from 'react';

import { ExerciseRunner } from '@/components/exercise/exercise-runner';
import { useGradingContext } from '@/components/exercise/use-grading-context';
import { manual } from '@/content/manual';
import { getSnapshot } from '@/content/snapshots';
import type { Chapter, Lesson } from '@/engine/schema/course';
import type { ConfirmationRequest } from '@/services/dialogs';
import { recordFirstAnswerAtom } from '@/state/progress/progress-actions';

import { ConceptView } from './concept-view';
import { LessonResultView } from './lesson-result-view';
import { ChapterEndingView, ChapterOpeningView } from './story/chapter-views';
import { CourseEndingView } from './story/course-ending-view';
import { useLessonFlow } from './use-lesson-flow';

const LEAVE_CONFIRMATION: ConfirmationRequest = {
  title: 'Leave this lesson?',
  message: 'It will start from the beginning next time.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep going',
  isDestructive: true,
};

export function LessonPlayer({ lesson, chapter }: { lesson: Lesson; chapter: Chapter }): ReactElement | undefined {
  const { stage, result, completeLesson, showNextStage } = useLessonFlow(lesson, chapter);
  const recordFirstAnswer = useSetAtom(recordFirstAnswerAtom);
  const gradingContext = useGradingContext({ manual, getSnapshot });
  const items = useMemo(() => lesson.exercises.map((exercise) => ({ exercise })), [lesson]);

  switch (stage) {
    case 'chapterOpening':
      return <ChapterOpeningView chapter={chapter} onContinue={showNextStage} />;
    case 'concept':
    case 'exercises':
      return (
        <ExerciseRunner
          items={items}
          gradingContext={gradingContext}
          leaveConfirmation={LEAVE_CONFIRMATION}
          introduction={
            stage === 'concept' ? (
              <ConceptView lesson={lesson} gradingContext={gradingContext} onContinue={showNextStage} />
            ) : undefined
          }
          onFirstAnswer={({ exercise }, isCorrect) => recordFirstAnswer({ exerciseId: exercise.id, isCorrect })}
          onLastAnswer={completeLesson}
          onFinish={showNextStage}
        />
      );
    case 'result':
      return result && <LessonResultView lesson={lesson} result={result} onContinue={showNextStage} />;
    case 'chapterEnding':
      return <ChapterEndingView chapter={chapter} onContinue={showNextStage} />;
    case 'courseEnding':
      return <CourseEndingView />;
  }
}
