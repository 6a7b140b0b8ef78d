import { isListOperator } from '../../syntax/list-operator';
import type { ParameterPart, WordPart } from '../../syntax/nodes';
import { getUnquotedText } from '../../syntax/word-value';
import { formatCode } from '../../text/prose';

const ARGUMENT_COUNT_DESCRIPTION = 'the number of arguments given to the script or function';
const NEGATIVE_NUMBER_PATTERN = /^[ (]*-(\d+)\)?$/;
const ARRAY_SELECTIONS = { '#': 'the number of items', '!': 'the position of every item' };

const SPECIAL_PARAMETERS = new Map(
  Object.entries({
    '?': 'the exit code of the last command, which is 0 if it worked',
    $: 'the process number of this shell',
    '!': 'the process number of the last background command',
    '#': ARGUMENT_COUNT_DESCRIPTION,
    '@': 'all the arguments given to the script or function',
    '*': 'all the arguments given to the script or function',
    '-': 'the letters of the shell settings that are on',
    _: 'the last word of the previous command',
    0: 'the name of the shell or script, or the first word after code given with `-c`',
  }),
);

const STANDARD_VARIABLES = new Map(
  Object.entries({
    HOME: 'your home folder',
    PATH: 'the list of folders that are searched for commands',
    PWD: 'your current folder',
    OLDPWD: 'the folder you were in before',
    USER: 'your user name',
    UID: 'your user number',
    SHELL: 'the path of your usual shell',
    EDITOR: 'your preferred text editor',
    HOSTNAME: 'this computer’s name',
    TMPDIR: 'the folder for temporary files',
    RANDOM: 'a random number',
    IFS: 'the characters at which the shell splits words',
  }),
);

/** Returns the variable's name as code, with its purpose if it is a standard one. */
export function describeVariable(name: string): string {
  const purpose = STANDARD_VARIABLES.get(name);
  return purpose === undefined ? formatCode(name) : `${formatCode(name)} (${purpose})`;
}

function describeNamedValue(name: string): string {
  return /^\d+$/.test(name) ? `argument ${name} of the script or function` : `the value of ${describeVariable(name)}`;
}

function describeValue({ name, prefix, index }: ParameterPart): string {
  if (isListOperator(index?.text)) {
    return `${prefix ? ARRAY_SELECTIONS[prefix] : 'every item'} in the list ${describeVariable(name)}`;
  }
  if (prefix === '!') {
    return `the value of the variable whose name is stored in ${describeVariable(name)}`;
  }
  if (prefix === '#' && isListOperator(name)) {
    return ARGUMENT_COUNT_DESCRIPTION;
  }
  const value = index
    ? `item ${formatCode(index.text)} of the list ${describeVariable(name)}`
    : (SPECIAL_PARAMETERS.get(name) ?? describeNamedValue(name));
  return prefix === '#' ? `the number of characters in ${value}` : value;
}

/** A negative `offset` or `length` counts from the end. */
function describeSliceRange([offset, length]: (string | undefined)[]): string {
  const [, offsetFromEnd] = NEGATIVE_NUMBER_PATTERN.exec(offset ?? '') ?? [];
  const [, omittedCount] = NEGATIVE_NUMBER_PATTERN.exec(length ?? '') ?? [];
  const start = offsetFromEnd
    ? `from ${formatCode(offsetFromEnd)} before the end`
    : `from position ${formatCode(offset || '0')}`;
  if (omittedCount) {
    return `${start}, without the last ${formatCode(omittedCount)}`;
  }
  return length ? `${start}, with length ${formatCode(length)}` : `${start} on`;
}

function describeOperation(value: string, operator: string, [first, second]: (string | undefined)[]): string {
  const operand = first ? formatCode(first) : 'nothing';
  const replacement = second ? `replaced by ${formatCode(second)}` : 'removed';
  const condition = operator.startsWith(':') ? 'empty or not set' : 'not set';
  switch (operator) {
    case ':-':
    case '-':
      return `${value}, or to ${operand} if that is ${condition}`;
    case ':=':
    case '=':
      return `${value}, which first becomes ${operand} if it is ${condition}`;
    case ':+':
    case '+':
      return `nothing if ${value} is ${condition}, and otherwise to ${operand}`;
    case ':?':
    case '?':
      return `${value}. If that is ${condition}, the command stops with an error instead`;
    case '#':
    case '##':
      return `${value}, with the ${operator === '#' ? 'shortest' : 'longest'} match of ${operand} cut from its start`;
    case '%':
    case '%%':
      return `${value}, with the ${operator === '%' ? 'shortest' : 'longest'} match of ${operand} cut from its end`;
    case '/':
    case '//':
      return `${value}, with ${operator === '/' ? 'the first' : 'every'} ${operand} ${replacement}`;
    case '/#':
    case '/%':
      return `${value}, with ${operand} at its ${operator === '/#' ? 'start' : 'end'} ${replacement}`;
    case '^':
    case ',':
      return `${value}, starting with a ${operator === '^' ? 'capital' : 'small'} letter`;
    case '^^':
    case ',,':
      return `${value}, in ${operator === '^^' ? 'capital' : 'small'} letters`;
    default:
      return `something derived from ${value}, in a way that the app cannot explain`;
  }
}

function describeResult(part: ParameterPart): string {
  const { name, prefix, index, operation, text } = part;
  if (text === `\${!${name}*}` || text === `\${!${name}@}`) {
    return `the names of the variables that start with ${formatCode(name)}`;
  }
  if (!operation) {
    return describeValue(part);
  }
  const operands = operation.operands.map(getUnquotedText);
  if (operation.operator !== ':') {
    return describeOperation(describeValue(part), operation.operator, operands);
  }
  const isArraySlice = isListOperator(index?.text) && !prefix;
  return `part of ${isArraySlice ? `the list ${describeVariable(name)}` : describeValue(part)}: ${describeSliceRange(operands)}`;
}

/** Returns a sentence that starts with "Expands to". */
export function describeParameter(part: ParameterPart): string {
  return `Expands to ${describeResult(part)}.`;
}

/** Returns true for `$@` and `${name[@]}`, which expand to several words even inside double quotes. */
export function isListParameter(part: WordPart): boolean {
  return part.kind === 'parameter' && part.prefix !== '#' && (part.name === '@' || part.index?.text === '@');
}
