import { hasOption, type Invocation } from '../../../invocation/invocation';
import type { ShellProcess } from '../../process/shell-process';
import { getHashedCommand, hashCommand } from '../../programs/command-hash';
import { handleOperands, printLines } from '../builtin';

const HIT_COUNT_WIDTH = 4;

function printHashTable(shell: ShellProcess): number {
  const rows = [...shell.hashedCommands.keys()]
    .flatMap((name) => getHashedCommand(name, shell) ?? [])
    .map(({ path, hitCount }) => `${String(hitCount).padStart(HIT_COUNT_WIDTH)}\t${path}`);
  return printLines(rows.length > 0 ? ['hits\tcommand', ...rows] : ['hash: hash table empty'], shell);
}

export function runHash(invocation: Invocation, shell: ShellProcess): number {
  if (invocation.args.length === 0) {
    return printHashTable(shell);
  }
  if (hasOption(invocation, '-r')) {
    shell.hashedCommands.clear();
  }
  return handleOperands(invocation.operands, (name) => {
    const isFound = shell.interpreter.builtinNames.includes(name) || hashCommand(name, 0, shell) !== undefined;
    return isFound ? 0 : shell.reportError(`hash: ${name}: not found`);
  });
}
