import type { ExerciseSetup } from '@/engine/grading/exercise-setup';
import type { Answer, Grade } from '@/engine/grading/grade-answer';
import type { Exercise } from '@/engine/schema/exercise';

/** One attempt at one exercise. */
export interface ExerciseStep {
  /** Unique for each attempt. */
  id: string;
  exercise: Exercise;
  setup: ExerciseSetup;
  /** The shuffled tokens, replacements or effects. */
  choices: string[];
  isRetry: boolean;
  isLastInQueue: boolean;
  /** Undefined until the answer is checked. */
  grade: Grade | undefined;
  checkAnswer(answer: Answer): void;
  showNextStep(): void;
}

export interface ExerciseViewProps<ExerciseType extends Exercise> {
  exercise: ExerciseType;
  step: ExerciseStep;
}
