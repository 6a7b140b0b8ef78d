import { type CommandRun, defineCommand } from '../support/define-command';
import { quoteText } from '../support/quoting';

function runWhoami({ invocation, context, diagnostics }: CommandRun): number {
  const [extraOperand] = invocation.operands;
  if (extraOperand !== undefined) {
    return diagnostics.reportUsageError(`extra operand ${quoteText(extraOperand)}`);
  }
  context.stdout.write(`${context.userName}\n`);
  return 0;
}

export const WHOAMI_COMMAND = defineCommand(runWhoami, { simulatedOptions: [] });
