import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';

import { getDailyRiddle } from '@/content/riddle-schedule';
import type { DaySummary } from '@/engine/progress/day-summary';
import { scoreAttempt } from '@/engine/riddle/riddle-score';
import type { RiddleAttempt } from '@/engine/schema/user-data';
import { riddleAttemptsAtom } from '@/state/progress';

import { ActivityTile, type ActivityTileProps } from './activity-tile';

type AttemptDisplay = Pick<ActivityTileProps, 'icon' | 'tone' | 'status'>;

function getAttemptDisplay(attempt: RiddleAttempt | undefined, par: number): AttemptDisplay {
  switch (attempt?.outcome) {
    case undefined:
      return { icon: KeyRound, tone: 'success', status: `Par ${par} · not played` };
    case 'inProgress':
      return { icon: Hourglass, tone: 'accent', status: `Par ${par} · in progress` };
    case 'solved':
      return { icon: Check, tone: 'success', status: `Solved ${scoreAttempt(attempt, par).label.toLowerCase()}` };
    case 'gaveUp':
      return { icon: Flag, tone: 'neutral', status: `Par ${par} · gave up` };
  }
}

export function RiddleTile({ summary: { date, riddleDate } }: { summary: DaySummary }): ReactElement {
  const attempts = useAtomValue(riddleAttemptsAtom);
  const { title, par } = getDailyRiddle(riddleDate, attempts);
  return (
    <ActivityTile
      label={riddleDate === date ? 'Today’s riddle' : 'Yesterday’s riddle'}
      title={title}
      href="/riddle"
      {...getAttemptDisplay(attempts.get(riddleDate), par)}
    />
  );
}
