import { wrapInteger } from '../../expansion/arithmetic/arithmetic-lexer';
import { isIdentifier } from '../../expansion/variable-store';
import { joinLines } from '../commands/support/lines';
import { formatSynopsis } from '../manual-page';
import { USAGE_EXIT_CODE } from '../process/exit-codes';
import type { ShellProcess } from '../process/shell-process';
import type { KnownInvocation } from '../programs/parse-arguments';

/** A builtin runs inside the shell's process. Each function returns the exit code. */
export type BuiltinDefinition =
  | {
      /** Options of the manual that get the not-simulated note. */
      readonly unsimulatedOptions?: readonly string[];
      readonly run: (invocation: KnownInvocation, shell: ShellProcess) => number;
    }
  | {
      /** True if a first argument of `--help` prints the help text. */
      readonly hasHelpOption?: boolean;
      /** For a builtin that takes no options, so that `-1` is an ordinary argument. */
      readonly runUnparsed: (args: readonly string[], shell: ShellProcess, commandName: string) => number;
    };

const INTEGER_PATTERN = /^[+-]?\d{1,19}$/;

/** Prints the optional `message`, then the usage line, and returns the exit code. */
export function reportUsage({ commandName, entry }: KnownInvocation, shell: ShellProcess, message?: string): number {
  if (message !== undefined) {
    shell.reportError(`${commandName}: ${message}`);
  }
  shell.stderr.write(`${commandName}: usage: ${formatSynopsis(entry)}\n`);
  return USAGE_EXIT_CODE;
}

export function reportInvalidIdentifier(commandName: string, text: string, shell: ShellProcess): number {
  return shell.reportError(`${commandName}: \`${text}': not a valid identifier`);
}

export function reportNonNumericArgument(commandName: string, text: string, shell: ShellProcess): number {
  return shell.reportError(`${commandName}: ${text}: numeric argument required`);
}

/** Returns true for a signed 64-bit decimal integer with optional surrounding whitespace. */
export function isInteger(text: string): boolean {
  if (!INTEGER_PATTERN.test(text.trim())) {
    return false;
  }
  return Number.isSafeInteger(Number(text)) || wrapInteger(BigInt(text)) === BigInt(text);
}

/** Calls `handleOperand` for every operand, even after a failure, and returns the highest exit code. */
export function handleOperands(operands: readonly string[], handleOperand: (operand: string) => number): number {
  return operands.reduce((exitCode, operand) => Math.max(exitCode, handleOperand(operand)), 0);
}

/** Writes each of `lines` with a newline and returns the exit code 0. */
export function printLines(lines: readonly string[], shell: ShellProcess): number {
  shell.stdout.write(joinLines(lines));
  return 0;
}

/** Runs the operands of `command`, `builtin` or `exec`. Each wrapper counts towards the recursion limit. */
export function runWrappedCommand(operands: readonly string[], shell: ShellProcess): number {
  return shell.terminal.line.runNested(() => shell.interpreter.runCommand(operands, shell));
}

/** Returns 0 if the variable `name` can be assigned, or the exit code after reporting why it cannot. */
export function checkTargetName(commandName: string, name: string, shell: ShellProcess): number {
  if (shell.variables.hasAttribute(name, 'readonly')) {
    return shell.reportError(`${name}: readonly variable`);
  }
  return isIdentifier(name) ? 0 : reportInvalidIdentifier(commandName, name, shell);
}
