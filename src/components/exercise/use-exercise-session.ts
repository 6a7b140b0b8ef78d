import { startTransition, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { shuffleChoices } from '@/engine/grading/exercise-choices';
import {
  advanceQueue,
  createExerciseQueue,
  getAccuracy,
  getCurrentEntry,
  getProgressFraction,
} from '@/engine/grading/exercise-queue';
import { type GradingContext, prepareExercise } from '@/engine/grading/exercise-setup';
import { type Answer, type Grade, gradeAnswer } from '@/engine/grading/grade-answer';
import type { Exercise } from '@/engine/schema/exercise';
import { useServices } from '@/services/services-context';
import { playResultHaptic } from '@/ui/feedback/haptics';

import type { ExerciseStep } from './exercise-step';

export interface ExerciseSessionOptions<Item extends { exercise: Exercise }> {
  /** Read on mount. Must not be empty. */
  items: readonly Item[];
  gradingContext: GradingContext;
  onFirstAnswer(item: Item, isCorrect: boolean): void;
  /** Called in a transition at the last correct answer. `accuracy` is from 0 to 1. */
  onLastAnswer?(accuracy: number): void;
  /** Called when the feedback on the last answer is dismissed. */
  onFinish(accuracy: number): void;
}

interface ExerciseSession {
  step: ExerciseStep;
  progressFraction: number;
  isComplete: boolean;
}

export function useExerciseSession<Item extends { exercise: Exercise }>({
  items,
  gradingContext,
  onFirstAnswer,
  onLastAnswer,
  onFinish,
}: ExerciseSessionOptions<Item>): ExerciseSession {
  const { clock } = useServices();
  const [seed] = useState(() => String(clock.getTime()));
  const [queue, setQueue] = useState(() => createExerciseQueue(items));
  const [grade, setGrade] = useState<Grade>();
  // Two presses can arrive before the next render, when `grade` is still undefined.
  const checkedStepIdRef = useRef<string>(undefined);

  const entry = getCurrentEntry(queue);
  if (!entry) {
    throw new Error('items must not be empty');
  }
  const { item, attemptIndex } = entry;
  const { exercise } = item;
  const stepId = `${seed}:${items.indexOf(item)}:${attemptIndex}`;
  const setup = useMemo(() => prepareExercise(exercise, gradingContext), [exercise, gradingContext]);
  const nextQueue = grade ? advanceQueue(queue, grade.isCorrect) : queue;
  const isComplete = !getCurrentEntry(nextQueue);

  function reportAnswer(isCorrect: boolean): void {
    if (attemptIndex === 0) {
      onFirstAnswer(item, isCorrect);
    }
    const advancedQueue = advanceQueue(queue, isCorrect);
    if (!getCurrentEntry(advancedQueue)) {
      onLastAnswer?.(getAccuracy(advancedQueue));
    }
  }

  function checkAnswer(answer: Answer): void {
    if (checkedStepIdRef.current === stepId) {
      return;
    }
    checkedStepIdRef.current = stepId;
    const newGrade = gradeAnswer(exercise, answer, gradingContext);
    setGrade(newGrade);
    Keyboard.dismiss();
    playResultHaptic(newGrade.isCorrect);
    // The answer is saved at once, but the screens below this one render it after the feedback.
    startTransition(() => reportAnswer(newGrade.isCorrect));
  }

  function showNextExercise(): void {
    setQueue(nextQueue);
    setGrade(undefined);
  }

  const step: ExerciseStep = {
    id: stepId,
    exercise,
    setup,
    choices: shuffleChoices(exercise, seed, attemptIndex),
    isRetry: attemptIndex > 0,
    isLastInQueue: queue.pendingEntries.length === 1,
    grade,
    checkAnswer,
    showNextStep: isComplete ? () => onFinish(getAccuracy(nextQueue)) : showNextExercise,
  };
  return { step, progressFraction: getProgressFraction(nextQueue), isComplete };
}
