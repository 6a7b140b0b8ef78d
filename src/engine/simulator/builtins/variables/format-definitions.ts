import { quoteWord, wrapInDoubleQuotes } from '../../../expansion/quote-word';
import type { ArrayValue, Variable, VariableAttribute } from '../../../expansion/variable-store';

/** The option letter of `declare` for each attribute, in the order in which bash prints them. */
export const ATTRIBUTE_LETTERS = new Map<VariableAttribute, string>([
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

/** Returns the line that `set` prints, or the bare `name` if the variable has no value. */
export function formatAssignment(name: string, variable: Variable, quoteValue = quoteWord): string {
  const { value } = variable;
  if (value === undefined) {
    return name;
  }
  return `${name}=${typeof value === 'string' ? quoteValue(value) : formatArray(value, variable)}`;
}

/** Returns the line that `declare -p` prints. */
export function formatDeclaration(name: string, variable: Variable): string {
  const { value, attributes } = variable;
  const arrayLetter = typeof value === 'object' && !attributes.includes('associative') ? 'a' : '';
  const letters = [...ATTRIBUTE_LETTERS].map(([attribute, letter]) => (attributes.includes(attribute) ? letter : ''));
  return `declare -${arrayLetter + letters.join('') || '-'} ${formatAssignment(name, variable, wrapInDoubleQuotes)}`;
}
