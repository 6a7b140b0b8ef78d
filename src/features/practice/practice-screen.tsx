import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { ExerciseRunner } from '@/components/exercise/exercise-runner';
import { useGradingContext } from '@/components/exercise/use-grading-context';
import { manual } from '@/content/manual';
import { getSnapshot } from '@/content/snapshots';
import type { ConfirmationRequest } from '@/services/dialogs';
import { answerReviewAtom } from '@/state/progress/progress-actions';

import { PracticeEmptyView } from './practice-empty-view';
import { RoundResultView } from './round-result-view';
import { usePracticeRound } from './use-practice-round';

const LEAVE_CONFIRMATION: ConfirmationRequest = {
  title: 'Leave this round?',
  message: 'Your answers so far are saved. The rest stay due.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep going',
  isDestructive: false,
};

export function PracticeScreen(): ReactElement {
  const { items, accuracy, dueCount, finishRound, startNextRound } = usePracticeRound();
  const answerReview = useSetAtom(answerReviewAtom);
  const gradingContext = useGradingContext({ manual, getSnapshot });

  if (items.length === 0) {
    return <PracticeEmptyView />;
  }
  if (accuracy !== undefined) {
    return (
      <RoundResultView
        reviewCount={items.length}
        accuracy={accuracy}
        dueCount={dueCount}
        onNextRound={startNextRound}
      />
    );
  }
  return (
    <ExerciseRunner
      items={items}
      gradingContext={gradingContext}
      leaveConfirmation={LEAVE_CONFIRMATION}
      onFirstAnswer={({ reviewItem, exercise }, isCorrect) =>
        answerReview({ reviewId: reviewItem.id, exerciseId: exercise.id, isCorrect })
      }
      onFinish={finishRound}
    />
  );
}
