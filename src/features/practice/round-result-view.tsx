import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { ResultArch } from '@/components/exercise/result/result-arch';
import { ResultLayout } from '@/components/exercise/result/result-layout';
import { ResultStats } from '@/components/exercise/result/result-stats';
import { getRoundSize } from '@/engine/progress/practice-round';
import { formatCount } from '@/engine/text/prose';
import { currentTimeAtom } from '@/state/current-time';
import { daySummaryAtom } from '@/state/progress/progress';
import { OneShotButton } from '@/ui/controls/one-shot-button';
import { useCloseScreen } from '@/ui/controls/use-close-screen';
import { Text } from '@/ui/display/text';

import { describeNextReview } from './describe-next-review';

interface RoundResultViewProps {
  reviewCount: number;
  accuracy: number;
  dueCount: number;
  onNextRound(): void;
}

export function RoundResultView({ reviewCount, accuracy, dueCount, onNextRound }: RoundResultViewProps): ReactElement {
  const daySummary = useAtomValue(daySummaryAtom);
  const currentTime = useAtomValue(currentTimeAtom);
  const closeScreen = useCloseScreen();
  const hasNextRound = dueCount > 0;
  const canReviewsMeetGoal = dueCount >= daySummary.goal.remainingReviewCount;
  const actions = hasNextRound ? (
    <>
      <OneShotButton label={`Practise ${getRoundSize(dueCount)} more`} onPress={onNextRound} />
      <OneShotButton label="Done for now" variant="secondary" onPress={closeScreen} />
    </>
  ) : (
    <OneShotButton label="Done" onPress={closeScreen} />
  );
  return (
    <ResultLayout
      art={<ResultArch symbol="check" />}
      label={`${formatCount(reviewCount, 'review')} done`}
      title={hasNextRound ? 'Round complete' : 'All caught up'}
      actions={actions}
    >
      <Text color="textMuted" isCentered>
        {hasNextRound
          ? `${formatCount(dueCount, 'review is', 'reviews are')} still due, and will keep until you are ready.`
          : describeNextReview(daySummary.nextReviewTime, currentTime)}
      </Text>
      <ResultStats accuracy={accuracy} daySummary={daySummary} goalUnit={canReviewsMeetGoal ? 'review' : 'lesson'} />
    </ResultLayout>
  );
}
