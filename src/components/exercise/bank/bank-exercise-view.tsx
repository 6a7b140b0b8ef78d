import type { ReactElement } from 'react';

import { joinTokens } from '@/engine/grading/exercise-lines';

import type { ExerciseStep } from '../exercise-step';
import { ExerciseLayout } from '../layout/exercise-layout';
import { AnswerTerminal } from '../outcome/answer-terminal';
import { AnswerRow } from './answer-row';
import { BankRow } from './bank-row';
import { useTokenBank } from './use-token-bank';

interface BankExerciseViewProps {
  step: ExerciseStep;
  /** Shown below the bank until the answer is checked. */
  footer?: ReactElement;
}

export function BankExerciseView({ step, footer }: BankExerciseViewProps): ReactElement {
  const bank = useTokenBank(step.choices);
  const line = joinTokens(bank.answerTokens.map(({ text }) => text));
  const checkLine = line ? () => step.checkAnswer({ kind: 'line', line }) : undefined;
  const isChecked = step.grade !== undefined;
  return (
    <ExerciseLayout step={step} instruction="Build the command" onCheck={checkLine}>
      <AnswerTerminal step={step} onLayout={bank.createLayoutHandler('terminal')}>
        <AnswerRow bank={bank} isDisabled={isChecked} />
      </AnswerTerminal>
      {!isChecked && (
        <>
          <BankRow bank={bank} />
          {footer}
        </>
      )}
    </ExerciseLayout>
  );
}
