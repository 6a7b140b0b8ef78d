import Repeat2 from 'lucide-react-native/icons/repeat-2';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { Keyboard, type ScrollView, StyleSheet, View } from 'react-native';

import { Prose } from '@/components/code/prose';
import { getSpokenProse } from '@/engine/text/spoken-code';
import { Button } from '@/ui/controls/button';
import { Icon } from '@/ui/display/icon';
import { Text } from '@/ui/display/text';
import { useAnnouncement } from '@/ui/feedback/use-announcement';
import { ScreenFooter, ScreenScrollView } from '@/ui/layout/screen';
import { SlideIn } from '@/ui/motion/slide-in';
import { SCREEN_MARGIN, SPACING } from '@/ui/theme/metrics';

import type { ExerciseStep } from '../exercise-step';
import { DirectoryCard } from './directory-card';
import { FeedbackPanel } from './feedback-panel';
import { useExerciseMetrics } from './use-exercise-metrics';

const MAX_LARGE_PROMPT_LENGTH = 70;

interface ExerciseLayoutProps {
  step: ExerciseStep;
  instruction: string;
  /** Undefined while there is nothing to check. */
  onCheck: (() => void) | undefined;
  /** The right answer of an exercise that has no model line. */
  correction?: ReactElement;
  /** Stays above the Check button and the keyboard. */
  inputAccessory?: ReactNode;
  /** Keeps the prompt in view with the answer area, where the working directory does not fit as well. */
  isPromptBelowDirectory?: boolean;
  children: ReactNode;
}

/** The prompt, the working directory, the answer area and, below them, the Check button or the feedback. */
export function ExerciseLayout({
  step,
  instruction,
  onCheck,
  correction,
  inputAccessory,
  isPromptBelowDirectory = false,
  children,
}: ExerciseLayoutProps): ReactElement {
  const { exercise, setup, grade, isRetry } = step;
  const { isCompact } = useExerciseMetrics();
  const isPromptSmall = isCompact || exercise.prompt.length > MAX_LARGE_PROMPT_LENGTH;
  const scrollViewRef = useRef<ScrollView>(null);
  const answerOffsetRef = useRef(0);
  const viewportHeightRef = useRef(0);
  useAnnouncement(`${instruction}. ${getSpokenProse(exercise.prompt)}`);

  function scrollToAnswer(): void {
    if (exercise.type === 'type' && !grade) {
      // The input follows the setup lines, which can be taller than the space above the keyboard.
      scrollViewRef.current?.scrollToEnd();
    } else {
      // ScrollView clamps the offset, so the prompt stays visible wherever there is room for both.
      scrollViewRef.current?.scrollTo({ y: answerOffsetRef.current - SPACING.sm });
    }
  }

  // The keyboard, the accessory and the feedback each take their height from the viewport.
  function handleViewportResize(height: number): void {
    const hasShrunk = height < viewportHeightRef.current;
    viewportHeightRef.current = height;
    if (hasShrunk) {
      scrollToAnswer();
    }
  }

  // While the keyboard is visible, the content grows because the typed line wraps.
  function handleContentResize(): void {
    if (grade || (exercise.type === 'type' && Keyboard.isVisible())) {
      scrollToAnswer();
    } else {
      scrollViewRef.current?.flashScrollIndicators();
    }
  }

  return (
    <>
      <ScreenScrollView
        ref={scrollViewRef}
        testID={`exercise:${exercise.id}`}
        style={styles.viewport}
        contentContainerStyle={styles.content}
        alwaysBounceVertical={false}
        persistentScrollbar
        onLayout={({ nativeEvent }) => handleViewportResize(nativeEvent.layout.height)}
        onContentSizeChange={handleContentResize}
      >
        <SlideIn offsetX={SCREEN_MARGIN} style={[styles.section, !isCompact && styles.topPadding]}>
          <View style={[styles.task, isPromptBelowDirectory && styles.reversed]}>
            <View style={styles.heading}>
              <View style={styles.labelRow}>
                <Text variant="label" color="textMuted" style={styles.instruction}>
                  {instruction}
                </Text>
                {isRetry && (
                  <View style={styles.labelRow}>
                    <Icon icon={Repeat2} color="accentText" size={14} />
                    <Text variant="label" color="accentText">
                      Once more
                    </Text>
                  </View>
                )}
              </View>
              <Prose variant={isPromptSmall ? 'subheading' : 'heading'} role="heading">
                {exercise.prompt}
              </Prose>
            </View>
            <DirectoryCard setup={setup} isDirectoryHidden={exercise.isDirectoryHidden && !grade} />
          </View>
          <View
            style={styles.section}
            onLayout={({ nativeEvent }) => {
              answerOffsetRef.current = nativeEvent.layout.y;
            }}
          >
            {children}
          </View>
        </SlideIn>
      </ScreenScrollView>
      {grade ? (
        <FeedbackPanel step={step} grade={grade} correction={correction} />
      ) : (
        <>
          {inputAccessory}
          <ScreenFooter>
            <Button label="Check" isDisabled={!onCheck} onPress={() => onCheck?.()} />
          </ScreenFooter>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { paddingBottom: SPACING.md },
  section: { flexGrow: 1, gap: SPACING.md },
  topPadding: { paddingTop: SPACING.sm },
  task: { gap: SPACING.md },
  reversed: { flexDirection: 'column-reverse' },
  heading: { gap: SPACING.xs },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  instruction: { flexGrow: 1 },
});
