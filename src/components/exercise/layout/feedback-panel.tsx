import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CommandText } from '@/components/code/command-text';
import { Prose } from '@/components/code/prose';
import type { Grade } from '@/engine/grading/grade-answer';
import { shuffleItems } from '@/engine/grading/permutations';
import { getSpokenProse } from '@/engine/text/spoken-code';
import { OneShotButton } from '@/ui/controls/one-shot-button';
import { Icon } from '@/ui/display/icon';
import { Text } from '@/ui/display/text';
import { useAnnouncement } from '@/ui/feedback/use-announcement';
import { ContentColumn, ScreenFooter } from '@/ui/layout/screen';
import { SlideIn } from '@/ui/motion/slide-in';
import { TONE_COLORS } from '@/ui/theme/colors';
import { RADII, SPACING } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme';

import type { ExerciseStep } from '../exercise-step';
import { useExerciseMetrics } from './use-exercise-metrics';

const MAX_HEIGHT_FRACTION = 0.55;
const SLIDE_DISTANCE = 120;

const CORRECT_TITLES = ['That’s right', 'Exactly', 'Spot on', 'Neatly done', 'Quite right'];
const CORRECT_DISPLAY = { ...TONE_COLORS.success, icon: CircleCheck, buttonLabel: 'Continue' };
const WRONG_DISPLAY = { ...TONE_COLORS.danger, icon: CircleX, buttonLabel: 'Got it' };

interface FeedbackPanelProps {
  step: ExerciseStep;
  grade: Grade;
  /** Shown after a wrong answer if `grade` has no model line. */
  correction: ReactElement | undefined;
}

function getTitle({ id, isRetry }: ExerciseStep, { isCorrect }: Grade): string | undefined {
  if (!isCorrect) {
    return 'Not quite';
  }
  return isRetry ? 'Right this time' : shuffleItems(CORRECT_TITLES, id)[0];
}

export function FeedbackPanel({ step, grade, correction }: FeedbackPanelProps): ReactElement {
  const colors = useColors();
  const { isCompact } = useExerciseMetrics();
  const { bottom } = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const { foreground, background, icon, buttonLabel } = grade.isCorrect ? CORRECT_DISPLAY : WRONG_DISPLAY;
  const title = getTitle(step, grade);
  useAnnouncement(`${title}. ${getSpokenProse(grade.feedback)}`);

  // The negative margin extends the background under the home indicator.
  const panelStyle = { maxHeight, marginBottom: -bottom, paddingBottom: bottom, backgroundColor: colors[background] };
  return (
    <SlideIn offsetY={SLIDE_DISTANCE} style={[styles.panel, panelStyle]}>
      <ScrollView alwaysBounceVertical={false} persistentScrollbar>
        <ContentColumn style={styles.content}>
          <View style={styles.row}>
            <Icon icon={icon} color={foreground} size={24} />
            <Text variant={isCompact ? 'subheading' : 'heading'} color={foreground} role="heading">
              {title}
            </Text>
          </View>
          <Prose variant={isCompact ? 'secondary' : 'body'}>{grade.feedback}</Prose>
          {!grade.isCorrect && (
            <>
              <View style={[styles.answer, { backgroundColor: colors.surface }]}>
                <Text variant="captionStrong" color="textMuted">
                  The answer
                </Text>
                {grade.modelLine === undefined ? correction : <CommandText source={grade.modelLine} />}
              </View>
              <View style={styles.row}>
                <Icon icon={Repeat2} color="textMuted" size={16} />
                <Text variant="secondary" color="textMuted">
                  {step.isLastInQueue ? 'Have another go at this one.' : 'This one comes back at the end.'}
                </Text>
              </View>
            </>
          )}
        </ContentColumn>
      </ScrollView>
      <ScreenFooter>
        <OneShotButton label={buttonLabel} onPress={step.showNextStep} />
      </ScreenFooter>
    </SlideIn>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: SPACING.lg, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  content: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  answer: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADII.key },
});
