import type { CommandRun } from '../support/define-command';
import { findLastOption } from '../support/option-values';

/** Prints a warning about the expression. By default, find does so only if standard input is a terminal. */
export function reportExpressionWarning(message: string, { invocation, context, diagnostics }: CommandRun): void {
  const warningOption = findLastOption(invocation, ['-warn', '-nowarn']);
  if (warningOption ? warningOption === '-warn' : context.stdin.kind === 'terminal') {
    diagnostics.reportWarning(`warning: ${message}`);
  }
}
