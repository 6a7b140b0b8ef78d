import { wrapInSingleQuotes } from '../../../expansion/quote-word';
import { hasOption } from '../../../invocation/invocation';
import type { ShellProcess } from '../../process/shell-process';
import type { KnownInvocation } from '../../programs/parse-arguments';
import { handleOperands, printLines, reportUsage } from '../builtin';

const EXIT_EVENT_NAMES = ['EXIT', '0'];
const SIGNAL_NAMES = `HUP INT QUIT ILL TRAP ABRT BUS FPE KILL USR1 SEGV USR2 PIPE ALRM TERM STKFLT CHLD CONT STOP TSTP
  TTIN TTOU URG XCPU XFSZ VTALRM PROF WINCH IO PWR SYS RTMIN RTMAX`.split(/\s+/);
const SHELL_EVENT_NAMES = ['EXIT', 'DEBUG', 'ERR', 'RETURN'];
const MAX_SIGNAL_NUMBER = 64;

function isEventName(text: string): boolean {
  if (/^\d+$/.test(text)) {
    return Number(text) <= MAX_SIGNAL_NUMBER;
  }
  const name = text.toUpperCase();
  return SHELL_EVENT_NAMES.includes(name) || SIGNAL_NAMES.includes(name.replace(/^SIG|[-+]\d+$/g, ''));
}

/** A `code` of `-` removes the trap. */
function setTrap(code: string, eventName: string, shell: ShellProcess): number {
  if (!isEventName(eventName)) {
    return shell.reportError(`trap: ${eventName}: invalid signal specification`);
  }
  if (!EXIT_EVENT_NAMES.includes(eventName.toUpperCase())) {
    return shell.reportNotSimulated(`trap … ${eventName}`);
  }
  shell.exitTrap = code === '-' ? undefined : code;
  return 0;
}

/** Only the EXIT trap is simulated, because no process here receives signals. */
export function runTrap(invocation: KnownInvocation, shell: ShellProcess): number {
  // The manual lists `-` as an option, but it takes the position of the code.
  const [code, ...eventNames] = hasOption(invocation, '-') ? ['-', ...invocation.operands] : invocation.operands;
  if (code === undefined || hasOption(invocation, '-p')) {
    return printLines(
      shell.exitTrap === undefined ? [] : [`trap -- ${wrapInSingleQuotes(shell.exitTrap)} EXIT`],
      shell,
    );
  }
  if (eventNames.length === 0) {
    return isEventName(code) ? setTrap('-', code, shell) : reportUsage(invocation, shell);
  }
  return handleOperands(eventNames, (eventName) => setTrap(code, eventName, shell));
}
