import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { TranscriptView } from '@/components/terminal/transcript-view';
import { TerminalCard } from '@/ui/display/card';
import { Text } from '@/ui/display/text';
import { SlideIn } from '@/ui/motion/slide-in';
import { SPACING } from '@/ui/theme/metrics';

import type { ExerciseStep } from '../exercise-step';
import { ReadOnlyNote } from './read-only-note';
import { RunEffectList } from './run-effect-list';

const MAX_OUTPUT_LINE_COUNT = 8;

/** Shows the setup lines and then `children`, the answer's editor. Once the answer has run, its outcome replaces them. */
export function AnswerTerminal({ step, style, children, ...props }: ViewProps & { step: ExerciseStep }): ReactElement {
  const { exercise, setup, grade } = step;
  return (
    <TerminalCard style={[styles.card, style]} {...props}>
      {setup.setupRuns.length > 0 && <TranscriptView entries={setup.setupRuns} shouldShowHints={false} />}
      {grade?.run ? (
        <SlideIn style={styles.outcome}>
          <Text variant="label" color="textMuted">
            What your line did
          </Text>
          <TranscriptView entries={[grade.run]} maxLineCount={MAX_OUTPUT_LINE_COUNT} shouldShowHints={false} />
          <RunEffectList run={grade.run} />
        </SlideIn>
      ) : (
        children
      )}
      {exercise.isReadOnly && <ReadOnlyNote />}
    </TerminalCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  outcome: { gap: SPACING.xs, paddingVertical: SPACING.xs },
});
