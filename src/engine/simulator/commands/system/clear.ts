import { type CommandRun, defineCommand } from '../support/define-command';

/** Moves the cursor home, then erases the screen and the scrollback. */
const CLEAR_SEQUENCE = '\x1b[H\x1b[2J\x1b[3J';

function runClear({ invocation, context, diagnostics }: CommandRun): number {
  if (invocation.operands.length > 0) {
    context.stderr.write('Usage: clear [options]\n');
    return diagnostics.recordFailure();
  }
  if (context.stdout.isTerminal) {
    context.clearScreen();
  } else {
    context.stdout.write(CLEAR_SEQUENCE);
  }
  return 0;
}

export const CLEAR_COMMAND = defineCommand(runClear, { simulatedOptions: [] });
