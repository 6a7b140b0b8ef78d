import { createFailure, createSuccess, type FsResult } from '../../../filesystem/errno';
import type { CommandContext } from '../../command';

export const STDIN_OPERAND = '-';
export const STDOUT_OPERAND = '-';

/** Returns `operands`, or the operand for standard input if there are none. */
export function getInputPaths(operands: readonly string[]): readonly string[] {
  return operands.length > 0 ? operands : [STDIN_OPERAND];
}

/** Reads the file `path`, or standard input for `-`. */
export function readInput(path: string, { filesystem, stdin }: CommandContext): FsResult<string> {
  if (path !== STDIN_OPERAND) {
    return filesystem.readFile(path);
  }
  return stdin.errno ? createFailure(stdin.errno) : createSuccess(stdin.readAll());
}

/** Returns true if standard output is redirected to the input `path`. */
export function isOutputFile(path: string, { filesystem, stdin, stdout }: CommandContext): boolean {
  if (stdout.path === undefined) {
    return false;
  }
  const absolutePath = path === STDIN_OPERAND ? createSuccess(stdin.path) : filesystem.resolvePath(path);
  return absolutePath.ok && absolutePath.value === stdout.path;
}
