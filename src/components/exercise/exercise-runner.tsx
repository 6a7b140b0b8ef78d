import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Exercise } from '@/engine/schema/exercise';
import type { ConfirmationRequest } from '@/services/dialogs';
import { CloseButton } from '@/ui/controls/close-button';
import { ProgressBar } from '@/ui/display/progress-bar';
import { ContentColumn, Screen } from '@/ui/layout/screen';
import { SPACING } from '@/ui/theme/metrics';

import { BankExerciseView } from './bank/bank-exercise-view';
import type { ExerciseStep } from './exercise-step';
import { MatchExerciseView } from './match/match-exercise-view';
import { RepairExerciseView } from './repair-exercise-view';
import { TypeExerciseView } from './type-exercise-view';
import { type ExerciseSessionOptions, useExerciseSession } from './use-exercise-session';
import { useLeaveConfirmation } from './use-leave-confirmation';

/** The bar starts with a short fill, so that it is recognizable as a progress bar. */
const INITIAL_PROGRESS_FRACTION = 0.08;
/** From iOS 26, a back swipe may start anywhere, where it would compete with dragging a token. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

interface ExerciseRunnerProps<Item extends { exercise: Exercise }> extends ExerciseSessionOptions<Item> {
  leaveConfirmation: ConfirmationRequest;
  /** While defined, it is shown instead of the first exercise, and leaving needs no confirmation. */
  introduction?: ReactElement;
}

function ExerciseView({ step }: { step: ExerciseStep }): ReactElement {
  const { exercise } = step;
  switch (exercise.type) {
    case 'bank':
      return <BankExerciseView step={step} />;
    case 'repair':
      return <RepairExerciseView exercise={exercise} step={step} />;
    case 'match':
      return <MatchExerciseView exercise={exercise} step={step} />;
    case 'type':
      return <TypeExerciseView step={step} />;
  }
}

/** The screen that serves `items` until each has been answered correctly. */
export function ExerciseRunner<Item extends { exercise: Exercise }>({
  leaveConfirmation,
  introduction,
  ...sessionOptions
}: ExerciseRunnerProps<Item>): ReactElement {
  const { step, progressFraction, isComplete } = useExerciseSession(sessionOptions);
  useLeaveConfirmation(!introduction && !isComplete, leaveConfirmation);
  return (
    <Screen>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <ContentColumn style={styles.header}>
        <CloseButton />
        <View style={styles.progress}>
          <ProgressBar label="Progress" fraction={Math.max(INITIAL_PROGRESS_FRACTION, progressFraction)} height={12} />
        </View>
      </ContentColumn>
      {introduction ?? <ExerciseView key={step.id} step={step} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  progress: { flex: 1 },
});
