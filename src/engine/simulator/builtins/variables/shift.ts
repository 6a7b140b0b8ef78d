import type { ShellProcess } from '../../process/shell-process';
import { isInteger, reportNonNumericArgument } from '../builtin';

export function runShift([countText = '1']: readonly string[], shell: ShellProcess): number {
  const count = Number(countText);
  if (!isInteger(countText)) {
    return reportNonNumericArgument('shift', countText, shell);
  }
  if (count < 0) {
    return shell.reportError(`shift: ${countText}: shift count out of range`);
  }
  if (count > shell.positionalParameters.length) {
    return 1;
  }
  shell.positionalParameters = shell.positionalParameters.slice(count);
  return 0;
}
