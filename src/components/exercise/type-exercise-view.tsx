import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Pointer from 'lucide-react-native/icons/pointer';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PromptInput } from '@/components/terminal/prompt-input';
import { SymbolRow } from '@/components/terminal/symbol-row';
import { useCommandField } from '@/components/terminal/use-command-field';
import type { Answer } from '@/engine/grading/grade-answer';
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
  const [isUsingBank, setIsUsingBank] = useState(false);
  const field = useCommandField();
  const line = field.text.trim();
  const answer: Answer | undefined = line ? { kind: 'line', line } : undefined;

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
    <ExerciseLayout step={step} instruction="Type the command" answer={answer} inputAccessory={symbolRow}>
      <AnswerTerminal step={step}>
        <PromptInput
          field={field}
          promptPath={step.setup.promptPath}
          // In a short window the keyboard would cover the prompt before it has been read.
          autoFocus={!isCompact}
          editable={!step.grade}
          placeholder="Type here"
          onSubmit={() => answer && step.checkAnswer(answer)}
        />
      </AnswerTerminal>
      {!step.grade && <TextButton label="Tap the words instead" icon={Pointer} onPress={() => setIsUsingBank(true)} />}
    </ExerciseLayout>
  );
}

const styles = StyleSheet.create({
  symbolRow: { paddingHorizontal: SPACING.sm },
});
