import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { currentTimeAtom } from '@/state/current-time';
import { lessonSuggestionAtom } from '@/state/progress/lesson-suggestion';
import { daySummaryAtom } from '@/state/progress/progress';
import { OneShotButton } from '@/ui/controls/one-shot-button';
import { BackBar } from '@/ui/layout/back-bar';
import { EmptyState } from '@/ui/layout/empty-state';
import { Screen, ScreenScrollView } from '@/ui/layout/screen';

import { describeNextReview } from './describe-next-review';

const LESSON_BUTTON_LABELS = {
  start: 'Start your first lesson',
  continue: 'Start your next lesson',
  replay: 'Replay a lesson',
};

export function PracticeEmptyView(): ReactElement {
  const { nextReviewTime } = useAtomValue(daySummaryAtom);
  const currentTime = useAtomValue(currentTimeAtom);
  const { kind, lesson } = useAtomValue(lessonSuggestionAtom);
  const hasStartedCourse = kind !== 'start';
  return (
    <Screen>
      <BackBar />
      <ScreenScrollView>
        <EmptyState
          symbol={hasStartedCourse ? 'check' : 'prompt'}
          title={hasStartedCourse ? 'All caught up' : 'Nothing to practise yet'}
          message={describeNextReview(nextReviewTime, currentTime)}
        >
          <OneShotButton label={LESSON_BUTTON_LABELS[kind]} onPress={() => router.replace(`/lesson/${lesson.id}`)} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
