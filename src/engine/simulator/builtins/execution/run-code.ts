import { describeErrno } from '../../../filesystem/errno';
import type { Invocation } from '../../../invocation/invocation';
import { runSource } from '../../interpreter/run-source';
import { runUntilReturn } from '../../interpreter/run-until-exit';
import { findCommandFiles } from '../../path-lookup';
import { ShellExit } from '../../process/control-flow';
import { NOT_EXECUTABLE_EXIT_CODE } from '../../process/exit-codes';
import type { ShellProcess } from '../../process/shell-process';
import { getPathVariable } from '../../programs/command-hash';
import type { KnownInvocation } from '../../programs/parse-arguments';
import { getProgramName } from '../../system-tree';
import { reportUsage, runWrappedCommand } from '../builtin';

export function runEval({ operands }: Invocation, shell: ShellProcess): number {
  const { name } = shell.source;
  // Blank lines in front make errors carry the line number of the `eval` command.
  const text = '\n'.repeat(shell.getLineNumber() - 1) + operands.join(' ');
  return runSource({ text, name }, shell.isInteractive ? undefined : `${name}: eval`, shell);
}

/** Runs `source` or `.`. */
export function runSourceBuiltin(invocation: KnownInvocation, shell: ShellProcess): number {
  const { commandName } = invocation;
  const [name, ...args] = invocation.operands;
  if (name === undefined) {
    return reportUsage(invocation, shell, 'filename argument required');
  }
  const [path = name] = findCommandFiles(name, getPathVariable(shell), shell.filesystem);
  const content = shell.filesystem.readFile(path);
  if (!content.ok) {
    const { errno } = content;
    return shell.reportError(
      errno === 'EISDIR' ? `${commandName}: ${path}: is a directory` : `${path}: ${describeErrno(errno)}`,
    );
  }
  if (getProgramName(content.value) !== undefined) {
    return shell.reportError(`${commandName}: ${path}: cannot execute binary file`, NOT_EXECUTABLE_EXIT_CODE);
  }
  const errorLocation = shell.isInteractive ? `bash: ${path}` : path;
  const runFile = (): number =>
    runUntilReturn(shell, () => runSource({ text: content.value, name: path }, errorLocation, shell));
  return args.length > 0 ? shell.runWithProperty('positionalParameters', args, runFile) : runFile();
}

export function runExec({ operands }: Invocation, shell: ShellProcess): number {
  if (operands.length === 0) {
    return 0;
  }
  throw new ShellExit(runWrappedCommand(operands, shell));
}
