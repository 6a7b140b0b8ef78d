import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Grade } from '@/engine/grading/grade-answer';
import type { RepairExercise } from '@/engine/schema/exercise';
import { Text } from '@/ui/display/text';
import { playSelectionHaptic } from '@/ui/feedback/haptics';
import { announceMessage } from '@/ui/feedback/use-announcement';
import { ContentColumn } from '@/ui/layout/screen';
import { SlideIn } from '@/ui/motion/slide-in';
import { SPACING } from '@/ui/theme/metrics';

import type { ExerciseViewProps } from './exercise-step';
import { ExerciseLayout } from './layout/exercise-layout';
import { AnswerTerminal } from './outcome/answer-terminal';
import { BrokenLineOutcome } from './outcome/broken-line-outcome';
import { highlightTokens } from './tokens/highlight-tokens';
import { TokenButton } from './tokens/token-button';
import { type KeyState, TokenPlaceholder } from './tokens/token-key';
import { ChoiceRow, TokenLine } from './tokens/token-rows';
import { useTokenSize } from './tokens/use-token-size';

const REPLACEMENT_INSTRUCTION = 'Pick what should replace it.';

function getSelectionState(grade: Grade | undefined): KeyState {
  if (!grade) {
    return 'selected';
  }
  return grade.isCorrect ? 'correct' : 'wrong';
}

export function RepairExerciseView({ exercise, step }: ExerciseViewProps<RepairExercise>): ReactElement {
  const { setup, choices, grade } = step;
  const brokenTokens = exercise.tokens.map(({ text }) => text);
  const tokenSize = useTokenSize([...brokenTokens, ...choices]);
  const [tokenIndex, setTokenIndex] = useState(brokenTokens.length === 1 ? 0 : undefined);
  const [replacement, setReplacement] = useState<string>();
  const tokens = brokenTokens.map((text, index) => (index === tokenIndex ? (replacement ?? text) : text));
  const tokenSegments = highlightTokens(tokens);
  const hasSelection = tokenIndex !== undefined;
  const checkRepair =
    hasSelection && replacement ? () => step.checkAnswer({ kind: 'repair', tokenIndex, replacement }) : undefined;

  function selectToken(index: number): void {
    setTokenIndex(index);
    setReplacement(undefined);
    playSelectionHaptic();
    announceMessage(REPLACEMENT_INSTRUCTION);
  }

  function selectReplacement(text: string): void {
    setReplacement(text);
    playSelectionHaptic();
  }

  const replacementPicker = hasSelection && (
    <ScrollView alwaysBounceVertical={false} persistentScrollbar style={styles.picker}>
      <ContentColumn style={styles.replacements}>
        <Text variant="secondaryStrong" color="textMuted" isCentered>
          {REPLACEMENT_INSTRUCTION}
        </Text>
        <SlideIn offsetY={SPACING.lg}>
          <ChoiceRow>
            {choices.map((text) =>
              text === replacement ? (
                <TokenPlaceholder key={text} text={text} size={tokenSize} />
              ) : (
                <TokenButton
                  key={text}
                  text={text}
                  size={tokenSize}
                  hint="Puts it in your line"
                  onPress={() => selectReplacement(text)}
                />
              ),
            )}
          </ChoiceRow>
        </SlideIn>
      </ContentColumn>
    </ScrollView>
  );
  return (
    <ExerciseLayout
      step={step}
      instruction="Repair the command"
      onCheck={checkRepair}
      inputAccessory={replacementPicker}
    >
      <AnswerTerminal step={step}>
        {!grade && brokenTokens.length > 1 && (
          <Text variant="label" color={hasSelection ? 'textMuted' : 'accentText'}>
            Tap the part that is wrong
          </Text>
        )}
        <TokenLine>
          {tokens.map((text, index) => (
            <SlideIn key={`${index}:${text}`} offsetY={text === brokenTokens[index] ? 0 : SPACING.xxl}>
              <TokenButton
                text={text}
                size={tokenSize}
                segments={tokenSegments[index]}
                state={index === tokenIndex ? getSelectionState(grade) : 'idle'}
                hint="Marks it as the part to replace"
                isDisabled={grade !== undefined}
                onPress={() => selectToken(index)}
              />
            </SlideIn>
          ))}
        </TokenLine>
        {setup.brokenLineRun && <BrokenLineOutcome run={setup.brokenLineRun} />}
      </AnswerTerminal>
    </ExerciseLayout>
  );
}

const styles = StyleSheet.create({
  // Long replacements at a large text size would otherwise push the Check button off the screen.
  picker: { flexGrow: 0, maxHeight: '50%' },
  replacements: { gap: SPACING.md, paddingVertical: SPACING.sm },
});
