import { quoteControlCharacters } from '../../../expansion/control-characters';
import { quoteWord, wrapInDoubleQuotes } from '../../../expansion/quote-word';
import type { ArrayValue, Variable, VariableAttribute, VariableStore } from '../../../expansion/variable-store';

/** The option letter of `declare` for each attribute, in the order in which bash prints them. */
export const ATTRIBUTE_LETTERS = new Map<VariableAttribute, string>([
  ['indexed', 'a'],
  ['associative', 'A'],
  ['integer', 'i'],
  ['readonly', 'r'],
  ['exported', 'x'],
  ['lowercase', 'l'],
  ['uppercase', 'u'],
]);

function formatArray(elements: ArrayValue, { attributes }: Variable): string {
  const items = [...elements].map(([key, value]) => `[${key}]=${wrapInDoubleQuotes(value)}`);
  return `(${items.join(' ')}${attributes.includes('associative') && items.length > 0 ? ' ' : ''})`;
}

/** Returns the bare `name` if the variable has no value. */
function formatAssignment(name: string, variable: Variable, quoteValue: (value: string) => string): string {
  const { value } = variable;
  if (value === undefined) {
    return name;
  }
  return `${name}=${typeof value === 'string' ? (quoteControlCharacters(value) ?? quoteValue(value)) : formatArray(value, variable)}`;
}

/** Returns the lines that `set` and `declare` print without arguments. */
export function formatAssignments(variables: VariableStore): string[] {
  return variables.listNames().flatMap((name) => {
    const variable = variables.getVariable(name);
    return variable?.value === undefined ? [] : formatAssignment(name, variable, (value) => value && quoteWord(value));
  });
}

/** Returns the line that `declare -p` prints. */
export function formatDeclaration(name: string, variable: Variable): string {
  const { attributes } = variable;
  const letters = [...ATTRIBUTE_LETTERS].map(([attribute, letter]) => (attributes.includes(attribute) ? letter : ''));
  return `declare -${letters.join('') || '-'} ${formatAssignment(name, variable, wrapInDoubleQuotes)}`;
}
