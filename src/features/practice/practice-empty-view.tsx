import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { courseProgressAtom } from '@/state/course-progress';
import { currentTimeAtom } from '@/state/current-time';
import { daySummaryAtom } from '@/state/progress';
import { BackBar } from '@/ui/back-bar';
import { EmptyState } from '@/ui/empty-state';
import { OneShotButton } from '@/ui/one-shot-button';
import { Screen, ScreenScrollView } from '@/ui/screen';

import { describeNextReview } from './describe-next-review';

export function PracticeEmptyView(): ReactElement {
  const { nextReviewTime } = useAtomValue(daySummaryAtom);
  const currentTime = useAtomValue(currentTimeAtom);
  const { completedLessonCount, nextLessonId, weakestLessonId } = useAtomValue(courseProgressAtom);
  const hasStartedCourse = completedLessonCount > 0;
  const nextLessonLabel = hasStartedCourse ? 'Start your next lesson' : 'Start your first lesson';
  return (
    <Screen>
      <BackBar />
      <ScreenScrollView>
        <EmptyState
          symbol={hasStartedCourse ? 'check' : 'prompt'}
          title={hasStartedCourse ? 'All caught up' : 'Nothing to practise yet'}
          message={describeNextReview(nextReviewTime, currentTime)}
        >
          <OneShotButton
            label={nextLessonId === null ? 'Replay a lesson' : nextLessonLabel}
            onPress={() => router.replace(`/lesson/${nextLessonId ?? weakestLessonId}`)}
          />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
