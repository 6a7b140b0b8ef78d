import { describeErrno, type Errno } from '../../filesystem/errno';
import { BUILTINS } from '../builtins/builtins';
import { findCommandFiles } from '../path-lookup';
import { NOT_EXECUTABLE_EXIT_CODE, NOT_FOUND_EXIT_CODE } from '../process/exit-codes';
import type { ShellProcess } from '../process/shell-process';
import { createProcess } from '../process/start-process';
import { getPathVariable, hashCommand } from './command-hash';
import { executeFile } from './execute-file';
import { runBuiltin } from './run-builtin';
import { isUnsimulatedProgram } from './unsimulated-programs';

/** If no file in PATH is executable, bash tries the first one anyway. With an empty PATH it does not search. */
function findProgramPath(name: string, shell: ShellProcess): string | undefined {
  const pathVariable = getPathVariable(shell);
  return name.includes('/') || pathVariable === ''
    ? name
    : (hashCommand(name, 1, shell) ?? findCommandFiles(name, pathVariable, shell.filesystem)[0]);
}

function reportCommandNotFound(name: string, shell: ShellProcess): number {
  if (isUnsimulatedProgram(name, getPathVariable(shell), shell.terminal.manual)) {
    return shell.reportNotSimulated(name);
  }
  if (name.startsWith('%') && shell.isInteractive) {
    return shell.reportError(`fg: ${name}: no such job`);
  }
  return shell.reportError(`${name}: ${shell.dialect === 'dash' ? '' : 'command '}not found`, NOT_FOUND_EXIT_CODE);
}

function reportExecutionError(path: string, errno: Errno, shell: ShellProcess): number {
  const inode = shell.filesystem.getInode(path);
  if (errno === 'ENOENT') {
    const bashReason = inode.ok ? 'cannot execute: required file not found' : describeErrno(errno);
    return shell.reportError(`${path}: ${shell.dialect === 'dash' ? 'not found' : bashReason}`, NOT_FOUND_EXIT_CODE);
  }
  const isDirectory = inode.ok && inode.value.kind === 'dir';
  return shell.reportError(`${path}: ${describeErrno(isDirectory ? 'EISDIR' : errno)}`, NOT_EXECUTABLE_EXIT_CODE);
}

function runProgramFile(path: string, args: readonly string[], shell: ShellProcess): number {
  const child = createProcess(shell, shell.variables.getEnvironment().set('_', path));
  shell.functions.forEach((shellFunction, name) => {
    if (shellFunction.isExported) {
      child.functions.set(name, shellFunction);
    }
  });
  const result = executeFile(path, args, child);
  return result.ok ? result.value : reportExecutionError(path, result.errno, shell);
}

/** Runs the builtin or program that `args[0]` names. */
export function runCommand(args: readonly string[], shell: ShellProcess): number {
  const name = args[0] ?? '';
  const builtin = BUILTINS.get(name);
  if (builtin) {
    return runBuiltin(name, builtin, args.slice(1), shell);
  }
  const path = findProgramPath(name, shell);
  return path === undefined ? reportCommandNotFound(name, shell) : runProgramFile(path, args, shell);
}
