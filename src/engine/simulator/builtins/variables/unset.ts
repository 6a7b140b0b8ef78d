import { resolveSubscript, STEPS_PER_COPIED_ELEMENT } from '../../../expansion/parameters/assign-variable';
import { hasOption, type Invocation } from '../../../invocation/invocation';
import type { ShellProcess } from '../../process/shell-process';
import { handleOperands, reportInvalidIdentifier } from '../builtin';

const OPERAND_PATTERN = /^([A-Za-z_]\w*)(?:\[(.+)\])?$/;

function unsetVariable(name: string, subscript: string | undefined, shell: ShellProcess): number {
  const { variables } = shell;
  if (variables.hasAttribute(name, 'readonly')) {
    return shell.reportError(`unset: ${name}: cannot unset: readonly variable`);
  }
  if (subscript === undefined || subscript === '@' || subscript === '*') {
    variables.removeVariable(name);
  } else {
    const elements = new Map(variables.getElements(name));
    shell.consumeSteps(elements.size * STEPS_PER_COPIED_ELEMENT);
    elements.delete(resolveSubscript(name, subscript, shell));
    variables.setValue(name, elements);
  }
  return 0;
}

export function runUnset(invocation: Invocation, shell: ShellProcess): number {
  return handleOperands(invocation.operands, (operand) => {
    const [, name, subscript] = OPERAND_PATTERN.exec(operand) ?? [];
    if (hasOption(invocation, '-v')) {
      return name === undefined
        ? reportInvalidIdentifier('unset', operand, shell)
        : unsetVariable(name, subscript, shell);
    }
    if (name !== undefined && !hasOption(invocation, '-f') && shell.variables.getVariable(name)) {
      return unsetVariable(name, subscript, shell);
    }
    shell.functions.delete(operand);
    return 0;
  });
}
