import { atom, useAtomValue } from 'jotai';
import { useState } from 'react';

import { course } from '@/content/course';
import { pickReviewExercises, type ReviewExercise } from '@/engine/grading/review-exercises';
import { getRoundSize } from '@/engine/progress/practice-round';
import { daySummaryAtom, lessonProgressAtom } from '@/state/progress/progress';

const dueExercisesAtom = atom((get) =>
  pickReviewExercises(get(daySummaryAtom).dueReviews, course, get(lessonProgressAtom)),
);

interface Round {
  /** Fixed when the round starts, although each answer removes one from the due reviews. */
  items: ReviewExercise[];
  accuracy: number;
  isFinished: boolean;
}

interface PracticeRound extends Round {
  dueCount: number;
  recordAccuracy(accuracy: number): void;
  finishRound(): void;
  startNextRound(): void;
}

function createRound(dueExercises: ReviewExercise[]): Round {
  return { items: dueExercises.slice(0, getRoundSize(dueExercises.length)), accuracy: 0, isFinished: false };
}

/** `items` is empty until a review falls due. */
export function usePracticeRound(): PracticeRound {
  const dueExercises = useAtomValue(dueExercisesAtom);
  const [round, setRound] = useState(() => createRound(dueExercises));

  if (round.items.length === 0 && dueExercises.length > 0) {
    setRound(createRound(dueExercises));
  }

  return {
    ...round,
    dueCount: dueExercises.length,
    recordAccuracy: (accuracy) => setRound({ ...round, accuracy }),
    finishRound: () => setRound({ ...round, isFinished: true }),
    startNextRound: () => setRound(createRound(dueExercises)),
  };
}
