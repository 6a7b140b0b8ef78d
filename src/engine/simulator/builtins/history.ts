import { hasOption, type Invocation } from '../../invocation/invocation';
import type { ShellProcess } from '../process/shell-process';
import { isInteger, printLines, reportNonNumericArgument } from './builtin';

const NUMBER_WIDTH = 5;

export function runHistory(invocation: Invocation, shell: ShellProcess): number {
  const { history } = shell.terminal;
  const [countText = String(history.length)] = invocation.operands;
  if (hasOption(invocation, '-c')) {
    shell.terminal.history = [];
    return 0;
  }
  if (!isInteger(countText)) {
    return reportNonNumericArgument('history', countText, shell);
  }
  const rows = history.map((line, index) => `${String(index + 1).padStart(NUMBER_WIDTH)}  ${line}`);
  return printLines(rows.slice(Math.max(0, rows.length - Number(countText))), shell);
}
