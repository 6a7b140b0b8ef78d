import type * as Unbash from 'unbash';

import { type ConversionContext, convertSpan, sliceText, type UnbashRange } from './conversion-context';
import { convertLiteral, isSingleLiteralPart, type QuotingContext } from './convert-literal';
import type { ArithmeticExpression, ParameterPart, Word, WordPart } from './nodes';
import { createPlainWord } from './word-value';

/** unbash omits `parts` if the whole range is literal text. */
interface UnbashWord extends UnbashRange {
  parts?: readonly Unbash.WordPart[] | undefined;
}

/** A chain such as `1+1+1` nests one level for each operator, without any bracket. */
const MAX_ARITHMETIC_DEPTH = 200;

function getOperationOperands(operation: Unbash.ParameterOperation): (Unbash.Word | undefined)[] {
  switch (operation.type) {
    case 'Replace':
      return [operation.pattern, operation.replacement];
    case 'Slice':
      return [operation.offset, operation.length];
    case 'Names':
    case 'Unknown':
      return [];
    default:
      return [operation.operand];
  }
}

function convertSimpleParameter(range: UnbashRange, context: ConversionContext): ParameterPart {
  const text = sliceText(range, context);
  const span = convertSpan(range, context);
  return {
    kind: 'parameter',
    text,
    span,
    name: text.slice(1),
    prefix: undefined,
    index: undefined,
    operation: undefined,
  };
}

function convertBracedParameter(
  part: Unbash.ParameterExpansionPart,
  quoting: QuotingContext,
  context: ConversionContext,
): ParameterPart {
  // Enclosing double quotes apply to a default value, but not to a pattern.
  const operandQuoting = part.operation?.type === 'Default' ? quoting : 'unquoted';
  return {
    ...convertSimpleParameter(part, context),
    name: part.parameter,
    prefix: part.prefix,
    index: part.index && convertWord(part.index, context),
    operation: part.operation && {
      operator: part.operation.operator,
      operands: getOperationOperands(part.operation)
        .filter((operand) => operand !== undefined)
        .map((operand) => convertWord(operand, context, operandQuoting)),
    },
  };
}

function convertPart(
  part: Exclude<Unbash.WordPart, Unbash.LiteralPart>,
  quoting: QuotingContext,
  context: ConversionContext,
): WordPart {
  const text = sliceText(part, context);
  const span = convertSpan(part, context);
  switch (part.type) {
    case 'SingleQuoted':
      return { kind: 'single-quoted', text, span, value: text.slice(1, 1 + part.value.length) };
    case 'AnsiCQuoted':
      return { kind: 'ansi-c-quoted', text, span, value: part.value };
    case 'DoubleQuoted':
    case 'LocaleString':
      return { kind: 'double-quoted', text, span, parts: convertParts(part, 'double-quoted', context) };
    case 'Glob':
    case 'ExtendedGlob':
      return { kind: 'glob', text, span, parts: part.parts ? convertParts(part, quoting, context) : [] };
    case 'BraceExpansion': {
      const body = { pos: part.pos + 1, end: part.end - 1, parts: part.parts };
      return { kind: 'brace', text, span, parts: convertParts(body, quoting, context) };
    }
    case 'SimpleExpansion':
      return convertSimpleParameter(part, context);
    case 'ParameterExpansion':
      return convertBracedParameter(part, quoting, context);
    case 'CommandExpansion':
      return {
        kind: 'command-substitution',
        text,
        span,
        script: context.convertSubstitution(part, context),
      };
    case 'ProcessSubstitution': {
      const script = context.convertSubstitution(part, context);
      return { kind: 'process-substitution', text, span, operator: part.operator, script };
    }
    case 'ArithmeticExpansion':
      return {
        kind: 'arithmetic',
        text,
        span,
        expression: part.expression && convertArithmetic(part.expression, context),
      };
  }
}

function convertParts(word: UnbashWord, quoting: QuotingContext, context: ConversionContext): WordPart[] {
  if (!word.parts) {
    return convertLiteral(word, word, quoting, context);
  }
  return word.parts.flatMap((part) =>
    part.type === 'Literal' ? convertLiteral(part, word, quoting, context) : convertPart(part, quoting, context),
  );
}

export function convertWord(word: UnbashWord, context: ConversionContext, quoting: QuotingContext = 'unquoted'): Word {
  const text = sliceText(word, context);
  const span = convertSpan(word, context);
  return !word.parts && isSingleLiteralPart(text)
    ? createPlainWord(text, span)
    : { text, span, parts: convertParts(word, quoting, context) };
}

function getOperandParts(
  operand: Unbash.ArithmeticWord | Unbash.ArithmeticCommandExpansion,
): readonly Unbash.WordPart[] | undefined {
  const { pos, end } = operand;
  if (operand.type === 'ArithmeticCommandExpansion') {
    return [{ type: 'CommandExpansion', pos, end, text: operand.text, script: operand.script }];
  }
  const isSimpleExpansion = /^\$(\w+|[#?$])$/.test(operand.value);
  return isSimpleExpansion ? [{ type: 'SimpleExpansion', pos, end, text: operand.value }] : operand.parts;
}

export function convertArithmetic(
  node: Unbash.ArithmeticExpression,
  context: ConversionContext,
  depth = 0,
): ArithmeticExpression {
  if (depth > MAX_ARITHMETIC_DEPTH) {
    context.errors.push({ kind: 'nesting-limit', position: context.mapOffset(node.pos) });
    return { kind: 'operand', word: convertWord({ pos: node.pos, end: node.end }, context) };
  }
  const convertChild = (child: Unbash.ArithmeticExpression): ArithmeticExpression =>
    convertArithmetic(child, context, depth + 1);
  switch (node.type) {
    case 'ArithmeticGroup':
      return convertChild(node.expression);
    case 'ArithmeticUnary':
      return { kind: 'unary', operator: node.operator, isPrefix: node.prefix, operand: convertChild(node.operand) };
    case 'ArithmeticBinary':
      return {
        kind: 'binary',
        operator: node.operator,
        left: convertChild(node.left),
        right: convertChild(node.right),
      };
    case 'ArithmeticTernary':
      return {
        kind: 'ternary',
        condition: convertChild(node.test),
        consequent: convertChild(node.consequent),
        alternate: convertChild(node.alternate),
      };
    case 'ArithmeticWord':
    case 'ArithmeticCommandExpansion':
      return {
        kind: 'operand',
        word: convertWord({ pos: node.pos, end: node.end, parts: getOperandParts(node) }, context),
      };
  }
}
