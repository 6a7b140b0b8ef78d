import { hasOption, type Invocation } from '../../../invocation/invocation';
import { splitAfterNewlines } from '../../commands/support/lines';
import type { ShellProcess } from '../../process/shell-process';
import { checkTargetName } from '../builtin';

/** Runs `mapfile` or `readarray`. */
export function runMapfile(invocation: Invocation, shell: ShellProcess): number {
  const [name = 'MAPFILE'] = invocation.operands;
  const exitCode = checkTargetName(invocation.commandName, name, shell);
  if (exitCode !== 0) {
    return exitCode;
  }
  const text = shell.stdin.readAll();
  const lines = splitAfterNewlines(text);
  shell.checkExpansionSize(lines.length, text.length);
  shell.variables.setList(name, hasOption(invocation, '-t') ? lines.map((line) => line.replace('\n', '')) : lines);
  return 0;
}
