import { formatRelativeTime } from '@/engine/progress/relative-time';

export function describeNextReview(nextReviewTime: number | null, currentTime: number): string {
  return nextReviewTime === null
    ? 'Nothing due. Finish a lesson, and what it taught comes back here the next day.'
    : `Nothing due. Next review at ${formatRelativeTime(nextReviewTime, currentTime)}.`;
}
