import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { course } from '@/content/course';
import { pickReviewExercises, type ReviewExercise } from '@/engine/grading/review-exercises';
import { getRoundSize } from '@/engine/progress/practice-round';
import { daySummaryAtom, lessonProgressAtom } from '@/state/progress/progress';

interface Round {
  /** Fixed when the round starts, although each answer removes one from the due reviews. */
  items: ReviewExercise[];
  /** Undefined until the round is finished. */
  accuracy: number | undefined;
}

interface PracticeRound extends Round {
  dueCount: number;
  finishRound(accuracy: number): void;
  startNextRound(): void;
}

/** `items` is empty until a review falls due. */
export function usePracticeRound(): PracticeRound {
  const { dueReviews } = useAtomValue(daySummaryAtom);
  const lessonProgress = useAtomValue(lessonProgressAtom);

  function createRound(): Round {
    const reviews = dueReviews.slice(0, getRoundSize(dueReviews.length));
    return { items: pickReviewExercises(reviews, course, lessonProgress), accuracy: undefined };
  }

  const [round, setRound] = useState(createRound);
  if (round.items.length === 0) {
    const nextRound = createRound();
    if (nextRound.items.length > 0) {
      setRound(nextRound);
    }
  }

  return {
    ...round,
    dueCount: dueReviews.length,
    finishRound: (accuracy) => setRound({ ...round, accuracy }),
    startNextRound: () => setRound(createRound()),
  };
}
