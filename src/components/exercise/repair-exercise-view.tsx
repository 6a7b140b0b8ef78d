import { type ReactElement, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { TranscriptView } from '@/components/terminal/transcript-view';
import type { Answer } from '@/engine/grading/grade-answer';
import type { LineRun } from '@/engine/grading/line-run';
import type { RepairExercise } from '@/engine/schema/exercise';
import { Divider } from '@/ui/card';
import { playSelectionHaptic } from '@/ui/haptics';
import { SlideIn } from '@/ui/slide-in';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/theme/metrics';

import type { ExerciseViewProps } from './exercise-step';
import { ExerciseLayout } from './layout/exercise-layout';
import { AnswerTerminal } from './outcome/answer-terminal';
import { RunEffectList } from './outcome/run-effect-list';
import { highlightTokens } from './tokens/highlight-tokens';
import { TokenButton } from './tokens/token-button';
import { TokenPlaceholder } from './tokens/token-key';
import { ChoiceRow, PromptRow } from './tokens/token-rows';
import { useTokenSize } from './tokens/use-token-size';

const MAX_OUTPUT_LINE_COUNT = 3;
const REPLACEMENT_INSTRUCTION = 'Pick what should replace it.';

function BrokenLineOutcome({ run }: { run: LineRun }): ReactElement {
  return (
    <>
      <Divider />
      <Text variant="label" color="textMuted">
        Before your repair
      </Text>
      <TranscriptView entries={[run]} maxLineCount={MAX_OUTPUT_LINE_COUNT} shouldShowHints={false} />
      <RunEffectList run={run} />
    </>
  );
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
  const answer: Answer | undefined =
    hasSelection && replacement ? { kind: 'repair', tokenIndex, replacement } : undefined;

  function selectToken(index: number): void {
    setTokenIndex(index);
    setReplacement(undefined);
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(REPLACEMENT_INSTRUCTION);
  }

  function selectReplacement(text: string): void {
    setReplacement(text);
    playSelectionHaptic();
  }

  return (
    <ExerciseLayout step={step} instruction="Repair the command" answer={answer}>
      <AnswerTerminal step={step}>
        <PromptRow>
          {tokens.map((text, index) => (
            <SlideIn key={`${index}:${text}`} offsetY={text === brokenTokens[index] ? 0 : SPACING.xxl}>
              <TokenButton
                text={text}
                size={tokenSize}
                segments={tokenSegments[index]}
                state={index === tokenIndex ? 'selected' : 'idle'}
                hint="Marks it as the part to replace"
                isDisabled={grade !== undefined}
                onPress={() => selectToken(index)}
              />
            </SlideIn>
          ))}
        </PromptRow>
        {setup.brokenLineRun && <BrokenLineOutcome run={setup.brokenLineRun} />}
      </AnswerTerminal>
      {!grade && (
        <View style={styles.replacements}>
          <Text variant="secondaryStrong" color="textMuted" isCentered>
            {hasSelection ? REPLACEMENT_INSTRUCTION : 'Tap the part of the line that is wrong.'}
          </Text>
          <ChoiceRow>
            {choices.map((text) =>
              hasSelection && text !== replacement ? (
                <SlideIn key={text}>
                  <TokenButton
                    text={text}
                    size={tokenSize}
                    hint="Puts it in your line"
                    onPress={() => selectReplacement(text)}
                  />
                </SlideIn>
              ) : (
                <TokenPlaceholder key={text} text={text} size={tokenSize} />
              ),
            )}
          </ChoiceRow>
        </View>
      )}
    </ExerciseLayout>
  );
}

const styles = StyleSheet.create({
  replacements: { gap: SPACING.md, marginTop: 'auto' },
});
