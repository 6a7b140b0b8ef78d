import { describeErrno } from '../../filesystem/errno';
import { isValueMissing } from '../../invocation/invocation';
import { type BuiltinDefinition, reportUsage } from '../builtins/builtin';
import { formatHelpText } from '../manual-page';
import { USAGE_EXIT_CODE } from '../process/exit-codes';
import type { ShellProcess } from '../process/shell-process';
import { type KnownInvocation, parseArguments } from './parse-arguments';

/** Reports and clears a failed write to standard output. Returns the exit code, or undefined if none failed. */
export function reportWriteError(commandName: string, shell: ShellProcess, failureExitCode = 1): number | undefined {
  const { stdout, stderr } = shell;
  const { errno } = stdout;
  stdout.errno = undefined;
  const exitCode = errno && shell.reportError(`${commandName}: write error: ${describeErrno(errno)}`, failureExitCode);
  stderr.errno = undefined;
  return exitCode;
}

function printHelp({ entry, commandName }: KnownInvocation, shell: ShellProcess): number {
  shell.stdout.write(formatHelpText(entry, shell.terminal.columnCount, commandName));
  return USAGE_EXIT_CODE;
}

/** Returns the exit code if an option ends the builtin before it runs. */
function checkBuiltinOptions(
  invocation: KnownInvocation,
  unsimulatedOptions: readonly string[],
  shell: ShellProcess,
): number | undefined {
  for (const option of invocation.options) {
    if (option.name === '--help') {
      return printHelp(invocation, shell);
    }
    if (!option.spec || isValueMissing(option)) {
      const reason = option.spec ? 'option requires an argument' : 'invalid option';
      return reportUsage(invocation, shell, `${option.name.slice(0, 2)}: ${reason}`);
    }
    if (unsimulatedOptions.includes(option.name)) {
      return shell.reportNotSimulated(`${invocation.commandName} ${option.name}`);
    }
  }
  return undefined;
}

export function runBuiltin(
  name: string,
  builtin: BuiltinDefinition,
  args: readonly string[],
  shell: ShellProcess,
): number {
  shell.terminal.line.commandName = name;
  let exitCode: number;
  if ('runUnparsed' in builtin) {
    exitCode =
      builtin.hasHelpOption && args[0] === '--help'
        ? printHelp(parseArguments(name, [], shell.terminal.manual), shell)
        : builtin.runUnparsed(args, shell, name);
  } else {
    const invocation = parseArguments(name, args, shell.terminal.manual);
    exitCode =
      checkBuiltinOptions(invocation, builtin.unsimulatedOptions ?? [], shell) ?? builtin.run(invocation, shell);
  }
  return reportWriteError(name, shell) ?? exitCode;
}
