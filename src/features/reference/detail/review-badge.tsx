import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { getDayOffset } from '@/engine/progress/relative-time';
import { getReviewId, isReviewDue } from '@/engine/progress/reviews';
import { currentTimeAtom } from '@/state/current-time';
import { reviewItemsAtom } from '@/state/progress/progress';
import { Badge } from '@/ui/display/badge';

const LABELS_BY_DAY_OFFSET = ['Review later today', 'Review tomorrow'];

export function ReviewBadge({ topicId }: { topicId: string }): ReactElement | null {
  const currentTime = useAtomValue(currentTimeAtom);
  const reviewItem = useAtomValue(reviewItemsAtom).find(({ id }) => id === getReviewId('command', topicId));
  if (!reviewItem) {
    return null;
  }
  if (isReviewDue(reviewItem, currentTime)) {
    return <Badge label="Review due" tone="accent" />;
  }
  const dayOffset = getDayOffset(reviewItem.dueAt, currentTime);
  return <Badge label={LABELS_BY_DAY_OFFSET[dayOffset] ?? `Review in ${dayOffset} days`} tone="success" />;
}
