import { isListOperator } from '../../syntax/list-operator';
import type { ParameterPart } from '../../syntax/nodes';
import type { ExpansionContext } from '../expansion-context';
import { joinSegments, type PartExpander } from '../segment';
import { resolveSubscript } from './assign-variable';

export interface ParameterValue {
  /** Empty if the parameter is unset. */
  values: readonly string[];
  /** Set if the parameter stands for a whole list, as `$@` and `${name[*]}` do. */
  listOperator?: '@' | '*';
}

const POSITIONAL_NAME_PATTERN = /^0*[1-9]\d*$/;

function createScalar(value: string | undefined): ParameterValue {
  return { values: value === undefined ? [] : [value] };
}

function lookUpName(name: string, context: ExpansionContext): ParameterValue {
  if (isListOperator(name)) {
    return { values: context.positionalParameters, listOperator: name };
  }
  return POSITIONAL_NAME_PATTERN.test(name)
    ? createScalar(context.positionalParameters[Number(name) - 1])
    : createScalar(context.variables.getValue(name) ?? context.getSpecialParameter(name));
}

/** Returns true for `${!prefix*}`, which lists variable names. */
export function isNameListing({ prefix, operation }: ParameterPart): boolean {
  return prefix === '!' && isListOperator(operation?.operator) && operation.operands.length === 0;
}

/** Returns the value of `part` before its operation and its `#` prefix are applied. */
export function lookUpParameter(
  part: ParameterPart,
  context: ExpansionContext,
  expandParts: PartExpander,
): ParameterValue {
  const { name, prefix, index } = part;
  const { variables } = context;
  if (isNameListing(part)) {
    const values = variables.listNames().filter((variableName) => variableName.startsWith(name));
    return { values, listOperator: part.operation?.operator === '@' ? '@' : '*' };
  }
  if (isListOperator(index?.text)) {
    const elements = variables.getElements(name);
    return { values: [...(prefix === '!' ? elements.keys() : elements.values())], listOperator: index.text };
  }
  const key = index && resolveSubscript(name, joinSegments(expandParts(index.parts, false)), context);
  const parameter = key === undefined ? lookUpName(name, context) : createScalar(variables.getValue(name, key));
  return prefix === '!'
    ? lookUpName(parameter.values[0] ?? context.abortCommand(`${name}: invalid indirect expansion`), context)
    : parameter;
}
