import { evaluateArithmetic } from '../../expansion/arithmetic/evaluate-arithmetic';
import { substituteArithmeticSource } from '../../expansion/expand-parts';
import type { ShellProcess } from '../process/shell-process';

/** Returns undefined after reporting an error in the name of `commandName`. */
export function evaluateOrReport(commandName: string, source: string, shell: ShellProcess): bigint | undefined {
  const result = evaluateArithmetic(source, shell);
  if (result.ok) {
    return result.value;
  }
  shell.reportError(`${commandName}: ${result.message}`);
  return undefined;
}

/** Returns the value of `(( source ))`, or undefined after reporting an error. */
export function runArithmeticCommand(source: string, shell: ShellProcess): bigint | undefined {
  return evaluateOrReport('((', substituteArithmeticSource(source, shell), shell);
}

export function runLet(args: readonly string[], shell: ShellProcess): number {
  let value: bigint | undefined;
  if (args.length === 0) {
    return shell.reportError('let: expression expected');
  }
  for (const source of args) {
    value = evaluateOrReport('let', source, shell);
    if (value === undefined) {
      break;
    }
  }
  return value ? 0 : 1;
}
