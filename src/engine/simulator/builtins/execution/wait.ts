import type { Invocation } from '../../../invocation/invocation';
import { NOT_FOUND_EXIT_CODE } from '../../process/exit-codes';
import type { ShellProcess } from '../../process/shell-process';
import { handleOperands } from '../builtin';

/** A background command has ended before the next command starts, so there is never a job to wait for. */
export function runWait({ operands }: Invocation, shell: ShellProcess): number {
  return handleOperands(operands, (operand) => {
    if (operand.startsWith('%')) {
      return shell.reportError(`wait: ${operand}: no such job`, NOT_FOUND_EXIT_CODE);
    }
    return /^\d+$/.test(operand)
      ? shell.reportError(`wait: pid ${operand} is not a child of this shell`, NOT_FOUND_EXIT_CODE)
      : shell.reportError(`wait: \`${operand}': not a pid or valid job spec`);
  });
}
