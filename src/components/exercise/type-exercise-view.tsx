import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Pointer from 'lucide-react-native/icons/pointer';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { CommandField, useIsFieldBlank } from '@/components/terminal/command-field';
import { PromptInput } from '@/components/terminal/prompt-input';
import { SymbolRow } from '@/components/terminal/symbol-row';
import { TextButton } from '@/ui/controls/text-button';
import { ContentColumn } from '@/ui/layout/screen';
import { SPACING } from '@/ui/theme/metrics';

import { BankExerciseView } from './bank/bank-exercise-view';
import type { ExerciseStep } from './exercise-step';
import { ExerciseLayout } from './layout/exercise-layout';
import { useExerciseMetrics } from './layout/use-exercise-metrics';
import { AnswerTerminal } from './outcome/answer-terminal';

export function TypeExerciseView({ step }: { step: ExerciseStep }): ReactElement {
  const { isCompact } = useExerciseMetrics();
  // Above the keyboard of a short window, there is room only for the prompt and the input.
  const isSpaceLimited = useKeyboardState(({ isVisible }) => isVisible) && isCompact;
  const [isUsingBank, setIsUsingBank] = useState(false);
  const [field] = useState(() => new CommandField());
  const checkLine = useIsFieldBlank(field)
    ? undefined
    : () => step.checkAnswer({ kind: 'line', line: field.getState().text.trim() });

  if (isUsingBank) {
    const footer = <TextButton label="Type it instead" icon={KeyboardIcon} onPress={() => setIsUsingBank(false)} />;
    return <BankExerciseView step={step} footer={footer} />;
  }

  const symbolRow = (
    <ContentColumn style={styles.symbolRow}>
      <SymbolRow onInsert={field.insertText} />
    </ContentColumn>
  );
  return (
    <ExerciseLayout
      step={step}
      instruction="Type the command"
      onCheck={checkLine}
      inputAccessory={symbolRow}
      isPromptBelowDirectory={isSpaceLimited}
    >
      <AnswerTerminal step={step}>
        <PromptInput
          field={field}
          promptPath={step.setup.promptPath}
          // In a short window the keyboard would cover the prompt before it has been read.
          autoFocus={!isCompact}
          editable={!step.grade}
          placeholder="Type here"
          onSubmit={() => checkLine?.()}
        />
      </AnswerTerminal>
      {!step.grade && !isSpaceLimited && (
        <TextButton label="Tap the words instead" icon={Pointer} onPress={() => setIsUsingBank(true)} />
      )}
    </ExerciseLayout>
  );
}

const styles = StyleSheet.create({
  symbolRow: { paddingHorizontal: SPACING.sm },
});
