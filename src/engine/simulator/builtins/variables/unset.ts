import { resolveSubscript, STEPS_PER_COPIED_ELEMENT } from '../../../expansion/parameters/assign-variable';
import { parseVariableReference } from '../../../expansion/variable-store';
import { hasOption, type Invocation } from '../../../invocation/invocation';
import { isListOperator } from '../../../syntax/list-operator';
import type { ShellProcess } from '../../process/shell-process';
import { handleOperands, reportInvalidIdentifier } from '../builtin';

function unsetVariable(name: string, subscript: string | undefined, shell: ShellProcess): number {
  const { variables } = shell;
  if (variables.hasAttribute(name, 'readonly')) {
    return shell.reportError(`unset: ${name}: cannot unset: readonly variable`);
  }
  if (subscript === undefined || isListOperator(subscript)) {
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
  if (hasOption(invocation, '-f') && hasOption(invocation, '-v')) {
    return shell.reportError('unset: cannot simultaneously unset a function and a variable');
  }
  return handleOperands(invocation.operands, (operand) => {
    const { name, subscript } = parseVariableReference(operand) ?? {};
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
