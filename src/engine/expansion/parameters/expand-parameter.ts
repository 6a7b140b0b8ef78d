import type { ParameterPart, WordPart } from '../../syntax/nodes';
import { evaluateArithmeticOrAbort } from '../arithmetic/evaluate-arithmetic';
import { quoteControlCharacters } from '../control-characters';
import type { ExpansionContext } from '../expansion-context';
import { wrapInSingleQuotes } from '../quote-word';
import { joinSegments, type PartExpander, type Segment } from '../segment';
import { getFieldSeparators } from '../split-fields';
import { isIdentifier } from '../variable-store';
import { assignVariableOrAbort } from './assign-variable';
import { isNameListing, lookUpParameter, type ParameterValue } from './look-up-parameter';
import { changeCase, removeAffix, replaceMatches } from './pattern-operations';

interface ParameterExpansion {
  part: ParameterPart;
  /** The parts around and including `part`, which an error message quotes. */
  siblingParts: readonly WordPart[];
  isQuoted: boolean;
  context: ExpansionContext;
  expandParts: PartExpander;
}

const PARAMETER_NAME_PATTERN = /^(?:[A-Za-z_]\w*|\d+|[-@*#?$!])$/;
const DEFAULT_OPERATOR_PATTERN = /^:?[-=+?]$/;
const STEPS_PER_CHARACTER = 0.005;
const TRANSFORMS = new Map<string, (value: string) => string>([
  ['Q', (value) => quoteControlCharacters(value) ?? wrapInSingleQuotes(value)],
  ['U', (value) => value.toUpperCase()],
  ['L', (value) => value.toLowerCase()],
  ['u', (value) => changeCase(value, '^')],
]);

const UNSIMULATED_TRANSFORMS = [...'AEKPak'];

function isMalformed({ name, prefix, operation, text }: ParameterPart): boolean {
  return !PARAMETER_NAME_PATTERN.test(name) || (prefix === '#' && operation !== undefined) || text === `\${${name}:}`;
}

function abortBadSubstitution({ siblingParts, context }: ParameterExpansion): never {
  return context.abortCommand(`${siblingParts.map(({ text }) => text).join('')}: bad substitution`);
}

function createSegments(
  { values, listOperator }: ParameterValue,
  { isQuoted, context }: ParameterExpansion,
): Segment[] {
  const kind = isQuoted ? 'quoted' : 'substituted';
  if (listOperator === undefined || (listOperator === '*' && values.length === 0)) {
    return [{ kind, text: values[0] ?? '' }];
  }
  const separator: Segment =
    listOperator === '*'
      ? { kind: isQuoted ? kind : 'boundary', text: getFieldSeparators(context.variables).charAt(0) }
      : { kind: 'boundary', text: ' ' };
  return values.flatMap((text): Segment[] => [separator, { kind, text }]).slice(1);
}

/** Expands `${name:-word}` and its relatives. The operand is expanded only if it is used. */
function expandDefault(operator: string, parameter: ParameterValue, expansion: ParameterExpansion): Segment[] {
  const { part, isQuoted, context, expandParts } = expansion;
  const isEmptyMissing = operator.startsWith(':');
  const isMissing = isEmptyMissing ? parameter.values.every((value) => value === '') : parameter.values.length === 0;
  const shouldUseOperand = operator.endsWith('+') ? !isMissing : isMissing;
  if (!shouldUseOperand) {
    return createSegments(parameter, expansion);
  }
  const segments = expandParts(part.operation?.operands[0]?.parts ?? [], isQuoted);
  if (operator.endsWith('?')) {
    const message = joinSegments(segments) || `parameter ${isEmptyMissing ? 'null or ' : ''}not set`;
    context.abortCommand(`${part.name}: ${message}`, { isFatal: true });
  }
  if (operator.endsWith('=')) {
    if (!isIdentifier(part.name)) {
      context.abortCommand(`$${part.name}: cannot assign in this way`);
    }
    const subscript = part.index && joinSegments(expandParts(part.index.parts, false));
    assignVariableOrAbort({ name: part.name, subscript }, joinSegments(segments), context);
  }
  return segments.map(({ kind, text }) => ({ kind: kind === 'literal' ? 'substituted' : kind, text }));
}

function sliceItems(items: readonly string[], operands: Segment[][], context: ExpansionContext): string[] {
  const [offset = 0, length = Infinity] = operands.map((operand) =>
    Number(evaluateArithmeticOrAbort(joinSegments(operand), context)),
  );
  const start = offset < 0 ? items.length + offset : offset;
  if (start < 0 || start > items.length) {
    return [];
  }
  const end = length < 0 ? items.length + length : start + length;
  return end < start ? context.abortCommand(`${length}: substring expression < 0`) : items.slice(start, end);
}

function sliceParameter(parameter: ParameterValue, operands: Segment[][], expansion: ParameterExpansion): string[] {
  const { part, context } = expansion;
  if (parameter.listOperator === undefined) {
    return parameter.values.map((value) => sliceItems(Array.from(value), operands, context).join(''));
  }
  const items = part.index ? parameter.values : [context.getSpecialParameter('0') ?? '', ...parameter.values];
  return sliceItems(items, operands, context);
}

function getTransform(letter: string, expansion: ParameterExpansion): (value: string) => string {
  if (UNSIMULATED_TRANSFORMS.includes(letter)) {
    expansion.context.stopAsNotSimulated(expansion.part.text);
  }
  return TRANSFORMS.get(letter) ?? abortBadSubstitution(expansion);
}

function applyOperation(operator: string, parameter: ParameterValue, expansion: ParameterExpansion): string[] {
  const { part, context, expandParts } = expansion;
  const { values } = parameter;
  const operands = part.operation?.operands.map((operand) => expandParts(operand.parts, false)) ?? [];
  const [firstOperand = []] = operands;
  switch (operator.charAt(0)) {
    case ':':
      return sliceParameter(parameter, operands, expansion);
    case '#':
    case '%':
      return values.map((value) => removeAffix(value, operator, firstOperand, context));
    case '/':
      return values.map((value) => replaceMatches(value, operator, operands, context));
    case '^':
    case ',':
      return values.map((value) => changeCase(value, operator, firstOperand));
    case '@':
      return values.map(getTransform(joinSegments(firstOperand), expansion));
    default:
      return abortBadSubstitution(expansion);
  }
}

export function expandParameter(expansion: ParameterExpansion): Segment[] {
  const { part, context, expandParts } = expansion;
  if (isMalformed(part)) {
    abortBadSubstitution(expansion);
  }
  const parameter = lookUpParameter(part, context, expandParts);
  const { values, listOperator } = parameter;
  context.consumeSteps(values.reduce((length, value) => length + value.length + 1, 0) * STEPS_PER_CHARACTER);
  const operator = isNameListing(part) ? undefined : part.operation?.operator;
  if (operator !== undefined && DEFAULT_OPERATOR_PATTERN.test(operator)) {
    return expandDefault(operator, parameter, expansion);
  }
  if (values.length === 0 && listOperator === undefined && context.options.has('nounset')) {
    context.abortCommand(`${isIdentifier(part.name) ? '' : '$'}${part.name}: unbound variable`, { isFatal: true });
  }
  if (part.prefix === '#') {
    const { length } = listOperator ? values : Array.from(values[0] ?? '');
    return createSegments({ values: [String(length)] }, expansion);
  }
  return operator === undefined
    ? createSegments(parameter, expansion)
    : createSegments({ values: applyOperation(operator, parameter, expansion), listOperator }, expansion);
}
