import { refreshCurrentTimeAtom } from '@/state/current-time';
import { recordFirstAnswerAtom } from '@/state/progress/progress-actions';

import { renderApp } from '../render-app';

/** Opens Practice when the only reviews are yesterday's mistakes in `exerciseIds`. */
export function startPractice(exerciseIds) {
  return renderApp('/practice', {
    arrangeState(store, { clock }) {
      exerciseIds.forEach((exerciseId) => store.set(recordFirstAnswerAtom, { exerciseId, isCorrect: false }));
      clock.advanceDays(1);
      store.set(refreshCurrentTimeAtom);
    },
  });
}
