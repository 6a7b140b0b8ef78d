import { FunctionReturn, LoopControl, ShellExit } from '../../process/control-flow';
import { USAGE_EXIT_CODE } from '../../process/exit-codes';
import type { ShellProcess } from '../../process/shell-process';
import { isInteger, reportNonNumericArgument } from '../builtin';

const EXIT_CODE_BIT_COUNT = 8;

function readExitCode(commandName: string, text: string | undefined, shell: ShellProcess): number {
  if (text === undefined) {
    return shell.lastExitCode;
  }
  if (!isInteger(text)) {
    reportNonNumericArgument(commandName, text, shell);
    return USAGE_EXIT_CODE;
  }
  return Number(BigInt.asUintN(EXIT_CODE_BIT_COUNT, BigInt(text)));
}

export function runExit([exitCodeText]: readonly string[], shell: ShellProcess): number {
  throw new ShellExit(readExitCode('exit', exitCodeText, shell));
}

export function runReturn([exitCodeText]: readonly string[], shell: ShellProcess): number {
  if (!shell.isReturnAllowed) {
    return shell.reportError("return: can only `return' from a function or sourced script", USAGE_EXIT_CODE);
  }
  throw new FunctionReturn(readExitCode('return', exitCodeText, shell));
}

/** Runs `break` or `continue`. */
export function runLoopControl([countText = '1']: readonly string[], shell: ShellProcess, commandName: string): number {
  if (shell.loopDepth === 0) {
    return shell.reportError(`${commandName}: only meaningful in a \`for', \`while', or \`until' loop`, 0);
  }
  if (!isInteger(countText)) {
    return shell.abortCommand(`${commandName}: ${countText}: numeric argument required`, { isFatal: true });
  }
  if (Number(countText) < 1) {
    throw new LoopControl('break', 1, shell.reportError(`${commandName}: ${countText}: loop count out of range`));
  }
  const targetDepth = Math.max(1, shell.loopDepth - Number(countText) + 1);
  throw new LoopControl(commandName === 'break' ? 'break' : 'continue', targetDepth);
}
