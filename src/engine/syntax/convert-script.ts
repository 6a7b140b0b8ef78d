import type * as Unbash from 'unbash';

import { type ConversionContext, convertSpan, createToken, sliceText } from './conversion-context';
import { getClosingToken, readTokenAt, skipBlanks } from './convert-error';
import { convertRedirection, convertSimpleCommand } from './convert-simple-command';
import { convertArithmetic, convertWord } from './convert-word';
import { MAX_NESTING_DEPTH } from './nesting-limit';
import type { Command, ConditionalExpression, Pipeline, Script, Statement, Token } from './nodes';
import { listNestedScripts } from './walk-script';

const CASE_TERMINATORS = [';;', ';&'];

function convertConditional(node: Unbash.TestExpression, context: ConversionContext): ConditionalExpression {
  switch (node.type) {
    case 'TestGroup':
      return convertConditional(node.expression, context);
    case 'TestUnary':
      return { kind: 'unary', operator: node.operator, operand: convertWord(node.operand, context) };
    case 'TestBinary': {
      const { operator, left, right } = node;
      return { kind: 'binary', operator, left: convertWord(left, context), right: convertWord(right, context) };
    }
    case 'TestLogical': {
      const operands = node.operands.map((operand) => convertConditional(operand, context));
      return { kind: 'logical', operator: node.operator, operands };
    }
    case 'TestNot': {
      const operand = convertConditional(node.operand, context);
      return node.negations.length % 2 === 0 ? operand : { kind: 'not', operand };
    }
  }
}

function createCommandList(command: Unbash.Coproc['body']): Unbash.CompoundList {
  if (command.type === 'CompoundList') {
    return command;
  }
  const { pos, end } = command;
  return { type: 'CompoundList', pos, end, commands: [{ type: 'Statement', pos, end, command, background: false }] };
}

function convertCompoundCommand(
  node: Exclude<Unbash.CommandNode, Unbash.Command | Unbash.Redirected> | Unbash.CompoundList,
  context: ConversionContext,
): Command {
  const base = { span: convertSpan(node, context), redirections: [] };
  const convertList = (list: Unbash.CompoundList): Script => convertNestedScript(list, context);
  switch (node.type) {
    case 'If': {
      const branches = [node, ...node.elif].map(({ clause, then }) => ({
        condition: convertList(clause),
        body: convertList(then),
      }));
      return { ...base, kind: 'if', branches, elseBody: node.else && convertList(node.else) };
    }
    case 'For':
    case 'Select':
      return {
        ...base,
        kind: node.type === 'For' ? 'for' : 'select',
        variableName: sliceText(node.name, context),
        words: node.wordlist?.map((word) => convertWord(word, context)),
        body: convertList(node.body),
      };
    case 'ArithmeticFor':
      return {
        ...base,
        kind: 'arithmetic-for',
        initializer: node.initialize && convertArithmetic(node.initialize, context),
        condition: node.test && convertArithmetic(node.test, context),
        update: node.update && convertArithmetic(node.update, context),
        body: convertList(node.body),
      };
    case 'While':
      return { ...base, kind: node.kind, condition: convertList(node.clause), body: convertList(node.body) };
    case 'Case': {
      const items = node.items.map((item) => ({
        patterns: item.pattern.map((pattern) => convertWord(pattern, context)),
        body: convertList(item.body),
        terminator: item.terminator ?? ';;',
      }));
      return { ...base, kind: 'case', subject: convertWord(node.word, context), items };
    }
    case 'Subshell':
      return { ...base, kind: 'subshell', body: convertList(node.body) };
    case 'BraceGroup':
      return { ...base, kind: 'group', body: convertList(node.body) };
    case 'CompoundList':
      return { ...base, kind: 'group', body: convertList(node) };
    case 'Coproc':
      return { ...base, kind: 'coprocess', body: convertList(createCommandList(node.body)) };
    case 'Function':
      return {
        ...base,
        kind: 'function',
        name: convertWord(node.name, context),
        body: convertCommand(node.body, context),
      };
    case 'TestCommand':
      return { ...base, kind: 'conditional', expression: convertConditional(node.expression, context) };
    case 'ArithmeticCommand': {
      const expression = node.expression && convertArithmetic(node.expression, context);
      return { ...base, kind: 'arithmetic', expressionText: node.body, expression };
    }
  }
}

/** A command is closed if it ends with the closing token and that token does not belong to a statement inside it. */
function isUnclosed(command: Command, keyword: string, commandText: string): boolean {
  const closingToken = getClosingToken(keyword);
  const lastStatement = listNestedScripts(command).at(-1)?.statements.at(-1);
  return (
    closingToken !== undefined && (!commandText.endsWith(closingToken) || lastStatement?.span.end === command.span.end)
  );
}

function convertCommand(node: Unbash.CommandNode | Unbash.CompoundList, context: ConversionContext): Command {
  if (node.type === 'Command') {
    return convertSimpleCommand(node, context);
  }
  if (node.type === 'Redirected') {
    const redirections = node.redirects.map((redirect) => convertRedirection(redirect, context));
    return { ...convertCommand(node.command, context), span: convertSpan(node, context), redirections };
  }
  const command = convertCompoundCommand(node, context);
  const keyword = readTokenAt(context.text, node.pos).token;
  if (isUnclosed(command, keyword, sliceText(node, context))) {
    context.unclosedKeywords.push(createToken(keyword, node.pos, context));
  }
  return command;
}

/** unbash gives operators no position, so each is searched for after the command that it follows. */
function locateOperators<Operator extends string>(
  { operators, commands }: { operators: readonly Operator[]; commands: readonly Unbash.PipelineNode[] },
  context: ConversionContext,
): Token<Operator>[] {
  return operators.map((operator, index) =>
    createToken(operator, context.text.indexOf(operator, commands[index]?.end), context),
  );
}

function convertPipeline(node: Unbash.PipelineNode, context: ConversionContext): Pipeline {
  if (node.type !== 'Pipeline') {
    const command = convertCommand(node, context);
    return { span: command.span, commands: [command], operators: [], prefixes: [] };
  }
  return {
    span: convertSpan(node, context),
    commands: node.commands.map((command) => convertCommand(command, context)),
    operators: locateOperators(node, context),
    prefixes: node.prefixes.map(({ type, pos }) => createToken(type === 'Time' ? 'time' : '!', pos, context)),
  };
}

function locateTerminator(node: Unbash.Statement, context: ConversionContext): Statement['terminator'] {
  if (node.background) {
    return createToken('&', node.end - 1, context);
  }
  const pos = skipBlanks(context.text, node.end);
  const isSemicolon = context.text[pos] === ';' && !CASE_TERMINATORS.includes(context.text.slice(pos, pos + 2));
  return isSemicolon ? createToken(';', pos, context) : undefined;
}

function convertStatement(node: Unbash.Statement, context: ConversionContext): Statement {
  const { command } = node;
  const terminator = locateTerminator(node, context);
  if (command.type !== 'AndOr') {
    const pipeline = convertPipeline(command, context);
    return { span: pipeline.span, pipelines: [pipeline], operators: [], terminator };
  }
  return {
    span: convertSpan(command, context),
    pipelines: command.commands.map((pipeline) => convertPipeline(pipeline, context)),
    operators: locateOperators(command, context),
    terminator,
  };
}

export function convertScript(node: Unbash.Script | Unbash.CompoundList, context: ConversionContext): Script {
  const statements = node.commands.map((statement) => convertStatement(statement, context));
  return { span: convertSpan(node, context), statements };
}

export function convertNestedScript(node: Unbash.Script | Unbash.CompoundList, context: ConversionContext): Script {
  if (context.nestingDepth >= MAX_NESTING_DEPTH) {
    context.errors.push({ kind: 'nesting-limit', position: context.mapOffset(node.pos) });
    return { span: convertSpan(node, context), statements: [] };
  }
  return convertScript(node, { ...context, nestingDepth: context.nestingDepth + 1 });
}
