import { completeLesson, launchDevice, saveRiddleAttempt } from '@test/sync/test-device';

import { daySummaryAtom, progressDataAtom } from './progress/progress';
import { recordFirstAnswerAtom } from './progress/progress-actions';
import { referenceEntriesAtom } from './reference';

let device;

function subscribeToAtom(derivedAtom) {
  const listener = jest.fn();
  device.store.sub(derivedAtom, listener);
  return listener;
}

beforeEach(async () => {
  device = await launchDevice();
  completeLesson(device, 'you-are-here', 0.5);
  saveRiddleAttempt(device, { moveCount: 1 });
});

it('keeps the progress data on a riddle move', () => {
  const listener = subscribeToAtom(progressDataAtom);

  saveRiddleAttempt(device, { moveCount: 2 });

  expect(listener).not.toHaveBeenCalled();
});

it('replaces the day summary when the riddle is solved', () => {
  const listener = subscribeToAtom(daySummaryAtom);

  saveRiddleAttempt(device, { outcome: 'solved' });

  expect(listener).toHaveBeenCalledTimes(1);
});

it('keeps the day summary on a wrong answer that does not affect it', () => {
  const listener = subscribeToAtom(daySummaryAtom);

  device.store.set(recordFirstAnswerAtom, { exerciseId: 'lights-on-1', isCorrect: false });

  expect(listener).not.toHaveBeenCalled();
});

it('keeps the reference entries on a replay', () => {
  const listener = subscribeToAtom(referenceEntriesAtom);

  completeLesson(device, 'you-are-here', 1);

  expect(listener).not.toHaveBeenCalled();
});
