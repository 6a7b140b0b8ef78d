import { useAtomValue } from 'jotai';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';

import { RIDDLE_OUTCOME_DISPLAYS } from '@/components/riddle/outcome-displays';
import { getDailyRiddle } from '@/content/riddle-schedule';
import type { DaySummary } from '@/engine/progress/day-summary';
import { scoreAttempt } from '@/engine/riddle/riddle-score';
import type { RiddleAttempt } from '@/engine/schema/user-data';
import { riddleAttemptsAtom } from '@/state/progress/progress';

import { ActivityTile, type ActivityTileProps } from './activity-tile';

type AttemptDisplay = Pick<ActivityTileProps, 'icon' | 'tone' | 'status'>;

function getAttemptDisplay(attempt: RiddleAttempt | undefined, par: number): AttemptDisplay {
  switch (attempt?.outcome) {
    case undefined:
      return { icon: KeyRound, tone: 'success', status: `Par ${par} · not played` };
    case 'inProgress':
      return { ...RIDDLE_OUTCOME_DISPLAYS.inProgress, status: `Par ${par} · in progress` };
    case 'solved':
      return { ...RIDDLE_OUTCOME_DISPLAYS.solved, status: `Solved ${scoreAttempt(attempt, par).label.toLowerCase()}` };
    case 'gaveUp':
      return { ...RIDDLE_OUTCOME_DISPLAYS.gaveUp, status: `Par ${par} · gave up` };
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
