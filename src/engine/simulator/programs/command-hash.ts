import { findExecutables } from '../path-lookup';
import type { ShellProcess } from '../process/shell-process';

/** Unlike other programs, bash expands a leading `~` in each entry of PATH. */
export function getPathVariable({ variables }: ShellProcess): string {
  return (variables.getValue('PATH') ?? '').replace(
    /(^|:)~(?=[/:]|$)/g,
    (_match, separator: string) => separator + (variables.getValue('HOME') ?? ''),
  );
}

/** Returns the hash table entry of the command `name`. Assigning PATH invalidates every entry. */
export function getHashedCommand(name: string, shell: ShellProcess): { path: string; hitCount: number } | undefined {
  const entry = shell.hashedCommands.get(name);
  return entry?.pathVariable === shell.variables.getVariable('PATH') ? entry : undefined;
}

/** Returns the hashed path of `name`, or searches PATH and hashes the result. */
export function hashCommand(name: string, addedHitCount: number, shell: ShellProcess): string | undefined {
  const entry = getHashedCommand(name, shell);
  const path = entry?.path ?? findExecutables(name, getPathVariable(shell), shell.filesystem)[0];
  if (path !== undefined) {
    const hitCount = (entry?.hitCount ?? 0) + addedHitCount;
    shell.hashedCommands.set(name, { path, hitCount, pathVariable: shell.variables.getVariable('PATH') });
  }
  return path;
}
