import { sortByHashOrder } from '../../expansion/hash-order';
import { describeErrno, type Errno } from '../../filesystem/errno';
import { BUILTINS } from '../builtins/builtins';
import { findCommandFiles } from '../path-lookup';
import { getLaunchFailureExitCode, NOT_FOUND_EXIT_CODE } from '../process/exit-codes';
import type { ShellProcess } from '../process/shell-process';
import { createProcess } from '../process/start-process';
import { getPathVariable, hashCommand } from './command-hash';
import { executeFile, parseShebang } from './execute-file';
import { runBuiltin } from './run-builtin';
import { isUnsimulatedProgram } from './unsimulated-programs';

const BASH_ONLY_BUILTINS =
  'builtin declare dirs help history let mapfile popd pushd readarray shopt source typeset'.split(' ');

/** If no file in PATH is executable, bash tries the first one anyway. With an empty PATH it does not search. */
function findProgramPath(name: string, shell: ShellProcess): string | undefined {
  const pathVariable = getPathVariable(shell);
  return name.includes('/') || pathVariable === ''
    ? name
    : (hashCommand(name, 1, shell) ?? findCommandFiles(name, pathVariable, shell.filesystem)[0]);
}

function reportCommandNotFound(name: string, shell: ShellProcess): number {
  if (isUnsimulatedProgram(name, getPathVariable(shell), shell)) {
    return shell.reportNotSimulated(name);
  }
  if (name.startsWith('%') && shell.isInteractive) {
    return shell.reportError(`fg: ${name}: no such job`);
  }
  return shell.reportError(`${name}: ${shell.dialect === 'dash' ? '' : 'command '}not found`, NOT_FOUND_EXIT_CODE);
}

function describeExecutionError(path: string, errno: Errno, { dialect, filesystem }: ShellProcess): string {
  if (dialect === 'dash') {
    return errno === 'ENOENT' ? 'not found' : describeErrno(errno);
  }
  const inode = filesystem.findInode(path);
  if (!filesystem.isExecutableFile(inode)) {
    return describeErrno(inode?.kind === 'dir' ? 'EISDIR' : errno);
  }
  // The file itself can run, so `errno` is about its interpreter.
  return errno === 'ENOENT'
    ? 'cannot execute: required file not found'
    : `${parseShebang(inode.content)[0]}: bad interpreter: ${describeErrno(errno)}`;
}

function reportExecutionError(path: string, errno: Errno, shell: ShellProcess): number {
  const exitCode = getLaunchFailureExitCode(errno);
  return shell.reportError(`${path}: ${describeExecutionError(path, errno, shell)}`, exitCode);
}

function runProgramFile(path: string, args: readonly string[], shell: ShellProcess): number {
  const child = createProcess(shell, sortByHashOrder(shell.variables.getEnvironment()).set('_', path));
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
  const builtin = shell.dialect === 'dash' && BASH_ONLY_BUILTINS.includes(name) ? undefined : BUILTINS.get(name);
  if (builtin) {
    return runBuiltin(name, builtin, args.slice(1), shell);
  }
  const path = findProgramPath(name, shell);
  return path === undefined ? reportCommandNotFound(name, shell) : runProgramFile(path, args, shell);
}
