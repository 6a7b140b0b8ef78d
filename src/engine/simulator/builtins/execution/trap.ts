import { wrapInSingleQuotes } from '../../../expansion/quote-word';
import { hasOption } from '../../../invocation/invocation';
import type { ShellProcess } from '../../process/shell-process';
import type { KnownInvocation } from '../../programs/parse-arguments';
import { handleOperands, printLines, reportUsage } from '../builtin';

const EXIT_EVENT_NAMES = ['EXIT', '0'];

/** Only the EXIT trap is simulated, because no process here receives signals. */
export function runTrap(invocation: KnownInvocation, shell: ShellProcess): number {
  const [code, ...eventNames] = invocation.operands;
  if (code === undefined || hasOption(invocation, '-p')) {
    return printLines(
      shell.exitTrap === undefined ? [] : [`trap -- ${wrapInSingleQuotes(shell.exitTrap)} EXIT`],
      shell,
    );
  }
  if (eventNames.length === 0) {
    return reportUsage(invocation, shell);
  }
  return handleOperands(eventNames, (eventName) => {
    if (!EXIT_EVENT_NAMES.includes(eventName.toUpperCase())) {
      return shell.reportNotSimulated(`trap … ${eventName}`);
    }
    shell.exitTrap = code === '-' ? undefined : code;
    return 0;
  });
}
