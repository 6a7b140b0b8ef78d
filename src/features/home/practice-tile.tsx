import { useAtomValue } from 'jotai';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import type { ReactElement } from 'react';

import { getTopic } from '@/content/topics';
import type { DaySummary } from '@/engine/progress/day-summary';
import { formatRelativeTime } from '@/engine/progress/relative-time';
import type { ReviewItem } from '@/engine/schema/user-data';
import { formatCode, formatCount } from '@/engine/text/prose';
import { currentTimeAtom } from '@/state/current-time';

import { ActivityTile } from './activity-tile';

const MAX_COMMAND_COUNT = 3;
const REVIEWS_PER_MINUTE = 4;

/** Lists commands or names one piece of syntax, because a mix such as `chmod ./ sudo` reads as a command line. */
function describeSubjects(dueReviews: readonly ReviewItem[]): string {
  const topics = dueReviews
    .filter(({ kind }) => kind === 'command')
    .flatMap(({ subjectId }) => getTopic(subjectId) ?? []);
  const commands = topics.filter(({ kind }) => kind === 'command').slice(0, MAX_COMMAND_COUNT);
  if (commands.length > 0) {
    return formatCode(commands.map(({ name }) => name).join(' '));
  }
  const [syntaxTopic] = topics;
  if (syntaxTopic) {
    return syntaxTopic.title ?? formatCode(syntaxTopic.name);
  }
  return formatCount(dueReviews.length, 'past mistake');
}

function describeDuration(reviewCount: number): string {
  const minuteCount = Math.round(reviewCount / REVIEWS_PER_MINUTE);
  return minuteCount <= 1 ? 'About a minute' : `About ${minuteCount} minutes`;
}

function describeNextReview(nextReviewTime: number | null, currentTime: number): string {
  return nextReviewTime === null ? 'Take a lesson first' : `Next ${formatRelativeTime(nextReviewTime, currentTime)}`;
}

export function PracticeTile({ summary: { dueReviews, nextReviewTime } }: { summary: DaySummary }): ReactElement {
  const currentTime = useAtomValue(currentTimeAtom);
  const hasDueReviews = dueReviews.length > 0;
  return (
    <ActivityTile
      icon={Repeat2}
      tone={hasDueReviews ? 'accent' : 'neutral'}
      label={`Practice due (${dueReviews.length})`}
      title={hasDueReviews ? describeSubjects(dueReviews) : 'Nothing due'}
      status={hasDueReviews ? describeDuration(dueReviews.length) : describeNextReview(nextReviewTime, currentTime)}
      href="/practice"
    />
  );
}
