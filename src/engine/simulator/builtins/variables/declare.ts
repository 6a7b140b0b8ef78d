import { assignVariable } from '../../../expansion/parameters/assign-variable';
import { performAssignment } from '../../../expansion/perform-assignment';
import type { VariableAttribute, VariableStore } from '../../../expansion/variable-store';
import { hasAnyOption, hasOption, type Invocation } from '../../../invocation/invocation';
import type { ShellProcess } from '../../process/shell-process';
import { handleOperands, printLines, reportInvalidIdentifier } from '../builtin';
import { ATTRIBUTE_LETTERS, formatAssignments, formatDeclaration } from './format-definitions';
import { formatFunction } from './format-function';

interface Declaration {
  commandName: string;
  /** Whether each attribute is turned on or off. */
  attributeChanges: ReadonlyMap<VariableAttribute, boolean>;
  isLocal: boolean;
}

const ARRAY_ATTRIBUTES: readonly VariableAttribute[] = ['indexed', 'associative'];
const OPERAND_PATTERN = /^([A-Za-z_]\w*)(?:\[([^\]]+)\])?(?:(\+?)=([^]*))?$/;
/** The `+` options that the manual omits, and that therefore arrive as operands. */
const UNSIMULATED_OPTION_PATTERN = /^\+[aAfFgilnrtux]+$/;

function reportReadonly(name: string, { commandName }: Declaration, shell: ShellProcess): number {
  const isCommandNamed = commandName !== 'export' && commandName !== 'readonly';
  return shell.reportError(`${isCommandNamed ? `${commandName}: ` : ''}${name}: readonly variable`);
}

/** Returns the current and the requested kind if `declaration` would change the kind of the array `name`. */
function findArrayConversion(
  name: string,
  { attributeChanges }: Declaration,
  variables: VariableStore,
): [current: VariableAttribute, requested: VariableAttribute] | undefined {
  const currentKind = ARRAY_ATTRIBUTES.find((attribute) => variables.hasAttribute(name, attribute));
  const requestedKind = ARRAY_ATTRIBUTES.find((attribute) => attributeChanges.get(attribute));
  return currentKind && requestedKind && currentKind !== requestedKind ? [currentKind, requestedKind] : undefined;
}

/** Leaves out `readonly`, which applies only after the assignment. A scalar becomes the first element of an array. */
function applyAttributeChanges(name: string, { attributeChanges }: Declaration, variables: VariableStore): void {
  attributeChanges.forEach((isEnabled, attribute) => {
    if (attribute !== 'readonly') {
      variables.setAttribute(name, attribute, isEnabled);
    }
  });
  const isScalar = typeof variables.getVariable(name)?.value === 'string';
  if (isScalar && ARRAY_ATTRIBUTES.some((attribute) => attributeChanges.get(attribute))) {
    variables.setValue(name, variables.getElements(name));
  }
}

function declareVariable(operand: string, declaration: Declaration, shell: ShellProcess): number {
  const { commandName, attributeChanges, isLocal } = declaration;
  const { variables } = shell;
  const [, name, subscript, appendSign, value] = OPERAND_PATTERN.exec(operand) ?? [];
  if (name === undefined) {
    return reportInvalidIdentifier(commandName, operand, shell);
  }
  if (variables.hasAttribute(name, 'readonly') && (value !== undefined || isLocal)) {
    return reportReadonly(name, declaration, shell);
  }
  if (isLocal) {
    variables.declareLocal(name);
  } else {
    variables.declareVariable(name);
  }
  const conversion = findArrayConversion(name, declaration, variables);
  if (conversion) {
    return shell.reportError(`${commandName}: ${name}: cannot convert ${conversion.join(' to ')} array`);
  }
  applyAttributeChanges(name, declaration, variables);
  // The operand `name=(a b)` arrives unexpanded, so its elements are taken from the parsed word.
  const assignment = shell.commandWords.find(({ text }) => text === operand)?.assignment;
  if (assignment && Array.isArray(assignment.value)) {
    performAssignment(assignment, shell);
  } else if (value !== undefined) {
    assignVariable({ name, subscript, isAppend: appendSign === '+' }, value, shell);
  }
  if (attributeChanges.get('readonly')) {
    variables.setAttribute(name, 'readonly');
  }
  return 0;
}

function printDeclaration(name: string, commandName: string, shell: ShellProcess): number {
  const variable = shell.variables.getVariable(name);
  return variable
    ? printLines([formatDeclaration(name, variable)], shell)
    : shell.reportError(`${commandName}: ${name}: not found`);
}

/** Without operands, lists the variables that have the attributes of `declaration`. */
function declareVariables(operands: readonly string[], declaration: Declaration, shell: ShellProcess): number {
  if (operands.length > 0) {
    return handleOperands(operands, (operand) => declareVariable(operand, declaration, shell));
  }
  const attributes = [...declaration.attributeChanges.keys()];
  const candidateNames =
    declaration.commandName === 'local' ? shell.variables.listLocalNames() : shell.variables.listNames();
  const names = candidateNames.filter((name) =>
    attributes.every((attribute) => shell.variables.hasAttribute(name, attribute)),
  );
  return handleOperands(names, (name) => printDeclaration(name, declaration.commandName, shell));
}

function printFunctions(invocation: Invocation, shell: ShellProcess): number {
  const { operands } = invocation;
  return handleOperands(operands.length > 0 ? operands : [...shell.functions.keys()].sort(), (name) => {
    const shellFunction = shell.functions.get(name);
    const nameLine = operands.length > 0 ? name : `declare -f ${name}`;
    return shellFunction
      ? printLines([hasOption(invocation, '-F') ? nameLine : formatFunction(shellFunction)], shell)
      : 1;
  });
}

/** Runs `declare`, `typeset` or `local`. */
export function runDeclare(invocation: Invocation, shell: ShellProcess): number {
  const { commandName, operands } = invocation;
  const isInFunction = shell.functionNames.length > 0;
  if (commandName === 'local' && !isInFunction) {
    return shell.reportError('local: can only be used in a function');
  }
  if (invocation.args.length === 0 && commandName !== 'local') {
    return printLines(formatAssignments(shell.variables), shell);
  }
  if (UNSIMULATED_OPTION_PATTERN.test(operands[0] ?? '')) {
    return shell.reportNotSimulated(`${commandName} ${operands[0]}`);
  }
  if (hasAnyOption(invocation, ['-f', '-F'])) {
    return printFunctions(invocation, shell);
  }
  if (hasOption(invocation, '-p') && operands.length > 0) {
    return handleOperands(operands, (name) => printDeclaration(name, commandName, shell));
  }
  const attributeChanges = new Map<VariableAttribute, boolean>();
  ATTRIBUTE_LETTERS.forEach((letter, attribute) => {
    if (hasAnyOption(invocation, [`-${letter}`, `+${letter}`])) {
      attributeChanges.set(attribute, hasOption(invocation, `-${letter}`));
    }
  });
  const isLocal = isInFunction && !hasOption(invocation, '-g');
  return declareVariables(operands, { commandName, attributeChanges, isLocal }, shell);
}

function exportFunction(name: string, isExported: boolean, shell: ShellProcess): number {
  const shellFunction = shell.functions.get(name);
  if (!shellFunction) {
    return shell.reportError(`export: ${name}: not a function`);
  }
  shell.functions.set(name, { ...shellFunction, isExported });
  return 0;
}

export function runExport(invocation: Invocation, shell: ShellProcess): number {
  const { commandName, operands } = invocation;
  const isExported = !hasOption(invocation, '-n');
  return hasOption(invocation, '-f')
    ? handleOperands(operands, (name) => exportFunction(name, isExported, shell))
    : declareVariables(
        operands,
        { commandName, attributeChanges: new Map([['exported', isExported]]), isLocal: false },
        shell,
      );
}

export function runReadonly({ commandName, operands }: Invocation, shell: ShellProcess): number {
  return declareVariables(
    operands,
    { commandName, attributeChanges: new Map([['readonly', true]]), isLocal: false },
    shell,
  );
}
