import { useAtomValue, useSetAtom } from 'jotai';
import { useState } from 'react';

import { getDailyRiddle } from '@/content/riddle-schedule';
import { getRiddle } from '@/content/riddles';
import type { CalendarDate } from '@/engine/progress/calendar';
import { type AttemptState, createAttempt, isScoredDate, resumeAttempt } from '@/engine/riddle/riddle-attempt';
import type { DailyRiddle } from '@/engine/riddle/riddle-calendar';
import type { Riddle } from '@/engine/schema/riddle';
import { daySummaryAtom, riddleAttemptsAtom } from '@/state/progress/progress';
import { saveRiddleAttemptAtom } from '@/state/progress/progress-actions';

export interface ActiveAttempt {
  riddle: Riddle & DailyRiddle;
  attempt: AttemptState;
  isScored: boolean;
  hasStoredAttempt: boolean;
  updateAttempt(attempt: AttemptState): void;
  startUnscoredAttempt(): void;
  showScoredAttempt(): void;
}

/** Selects the stored attempt of `date`, or an unscored one that is kept only in memory. `date` must not change. */
export function useRiddleAttempt(date: CalendarDate): ActiveAttempt {
  const today = useAtomValue(daySummaryAtom).date;
  const attempts = useAtomValue(riddleAttemptsAtom);
  const saveAttempt = useSetAtom(saveRiddleAttemptAtom);
  const storedAttempt = attempts.get(date);
  const dailyRiddle = getDailyRiddle(date, attempts);
  const [unscoredAttempt, setUnscoredAttempt] = useState(() =>
    isScoredDate(date, today, storedAttempt) ? undefined : createAttempt(dailyRiddle),
  );
  const isScored = unscoredAttempt === undefined;

  return {
    riddle: { ...getRiddle(dailyRiddle.id), ...dailyRiddle },
    attempt: unscoredAttempt ?? resumeAttempt(dailyRiddle, storedAttempt),
    isScored,
    hasStoredAttempt: storedAttempt !== undefined,
    updateAttempt: isScored ? saveAttempt : setUnscoredAttempt,
    startUnscoredAttempt: () => setUnscoredAttempt(createAttempt(dailyRiddle)),
    showScoredAttempt: () => setUnscoredAttempt(undefined),
  };
}
