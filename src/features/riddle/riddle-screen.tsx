import { router, useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';

import { riddleSchedule } from '@/content/riddle-schedule';
import type { CalendarDate } from '@/engine/progress/calendar';
import { listEarlierDates } from '@/engine/riddle/riddle-calendar';
import { daySummaryAtom, riddleAttemptsAtom } from '@/state/progress/progress';
import { Button } from '@/ui/controls/button';
import { openTab } from '@/ui/controls/open-tab';
import { MessageScreen } from '@/ui/layout/empty-state';

import { PlayView } from './play/play-view';
import { ResultView } from './result/result-view';
import { useBackgroundRevision } from './use-background-revision';
import { useRiddleAttempt } from './use-riddle-attempt';

function AttemptView({ date }: { date: CalendarDate }): ReactElement {
  const activeAttempt = useRiddleAttempt(date);
  const { riddle, attempt, isScored } = activeAttempt;
  // A link can open the same attempt on a second screen, whose moves this one must not overwrite.
  const revision = useBackgroundRevision(attempt.events.length);
  // Both views replay the attempt on mount, so a different attempt needs a new instance.
  const key = `${riddle.id}:${isScored}:${attempt.outcome}:${revision}`;
  return attempt.outcome === 'inProgress' ? (
    <PlayView key={key} activeAttempt={activeAttempt} />
  ) : (
    <ResultView key={key} activeAttempt={activeAttempt} />
  );
}

export function RiddleScreen(): ReactElement {
  const { date: today, riddleDate } = useAtomValue(daySummaryAtom);
  const attempts = useAtomValue(riddleAttemptsAtom);
  // Read once, so that midnight does not replace the riddle on screen.
  const [initialDate] = useState(riddleDate);
  const date = String(useLocalSearchParams().date ?? initialDate);
  const isAvailable =
    date === initialDate || date === today || listEarlierDates(today, riddleSchedule.length, attempts).includes(date);

  if (isAvailable) {
    return <AttemptView key={date} date={date} />;
  }
  return (
    <MessageScreen
      symbol="question"
      title="No riddle for that day"
      message="There is a new one every midnight, and today’s is open now."
    >
      <Button label="Open today’s riddle" onPress={() => router.setParams({ date: today })} />
      <Button label="Go to Home" variant="secondary" onPress={() => openTab('/')} />
    </MessageScreen>
  );
}
