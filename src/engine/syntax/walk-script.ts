import type {
  ArithmeticExpression,
  Assignment,
  Command,
  ConditionalExpression,
  Pipeline,
  Script,
  SimpleCommand,
  Statement,
  Word,
  WordPart,
} from './nodes';
import type { Span } from './span';
import { isAssignmentWord, isPlainWord } from './word-value';

/** `depth` is the number of substitutions around the visited node. */
export interface ScriptVisitor {
  /** Skips a statement or command, with everything inside it, if it returns true. */
  shouldSkipNode?(span: Span, depth: number): boolean;
  visitScript?(script: Script, depth: number): void;
  visitStatement?(statement: Statement, depth: number): void;
  visitPipeline?(pipeline: Pipeline, depth: number): void;
  visitCommand?(command: Command, depth: number): void;
  /** Receives the words that `listCommandWords` returns. */
  visitWord?(word: Word, depth: number): void;
  /** The start offsets of substitutions to skip. The walk adds each one that it enters. */
  visitedSubstitutionOffsets?: Set<number>;
}

function listArithmeticWords(expression: ArithmeticExpression | undefined): Word[] {
  const words: Word[] = [];
  const pendingExpressions = [expression];
  for (let current = pendingExpressions.pop(); current; current = pendingExpressions.pop()) {
    if (current.kind === 'operand') {
      words.push(current.word);
    } else if (current.kind === 'unary') {
      pendingExpressions.push(current.operand);
    } else if (current.kind === 'binary') {
      pendingExpressions.push(current.right, current.left);
    } else {
      pendingExpressions.push(current.alternate, current.consequent, current.condition);
    }
  }
  return words;
}

function listConditionalWords(expression: ConditionalExpression): Word[] {
  switch (expression.kind) {
    case 'unary':
      return [expression.operand];
    case 'binary':
      return [expression.left, expression.right];
    case 'logical':
      return expression.operands.flatMap(listConditionalWords);
    case 'not':
      return listConditionalWords(expression.operand);
  }
}

/** Returns the assignments before the command name and the arguments of `export`, `local` and the like. */
export function listAssignments({ assignments, words }: SimpleCommand): Assignment[] {
  return words.length > 1 && words.some(isAssignmentWord)
    ? [...assignments, ...words.flatMap(({ assignment }) => assignment ?? [])]
    : assignments;
}

export function listAssignmentWords({ index, value }: Assignment): Word[] {
  const valueWords = Array.isArray(value) ? value : [value];
  return index ? [index, ...valueWords] : valueWords;
}

function listSimpleCommandWords({ assignments, words }: SimpleCommand): Word[] {
  if (assignments.length === 0 && !words.some(isAssignmentWord)) {
    return words;
  }
  return [
    ...assignments.flatMap(listAssignmentWords),
    ...words.flatMap((word) => (word.assignment ? listAssignmentWords(word.assignment) : word)),
  ];
}

/** Returns the words of `command` itself, without those of its redirections and nested scripts. */
export function listOwnWords(command: Command): Word[] {
  switch (command.kind) {
    case 'simple':
      return listSimpleCommandWords(command);
    case 'for':
    case 'select':
      return command.words ?? [];
    case 'case':
      return [command.subject, ...command.items.flatMap(({ patterns }) => patterns)];
    case 'conditional':
      return listConditionalWords(command.expression);
    case 'arithmetic':
      return listArithmeticWords(command.expression);
    case 'arithmetic-for':
      return [command.initializer, command.condition, command.update].flatMap(listArithmeticWords);
    default:
      return [];
  }
}

export function listCommandWords(command: Command): Word[] {
  if (command.redirections.length === 0) {
    return listOwnWords(command);
  }
  const redirectionWords = command.redirections.flatMap(({ target, hereDocument }) =>
    hereDocument ? [target, hereDocument.body] : target,
  );
  return [...listOwnWords(command), ...redirectionWords];
}

export function listNestedScripts(command: Command): Script[] {
  switch (command.kind) {
    case 'if': {
      const branchScripts = command.branches.flatMap(({ condition, body }) => [condition, body]);
      return command.elseBody ? [...branchScripts, command.elseBody] : branchScripts;
    }
    case 'while':
    case 'until':
      return [command.condition, command.body];
    case 'case':
      return command.items.map(({ body }) => body);
    case 'simple':
    case 'function':
    case 'conditional':
    case 'arithmetic':
      return [];
    default:
      return [command.body];
  }
}

/** Returns the parts directly inside `part`. The script of a substitution is not included. */
export function listNestedParts(part: WordPart): WordPart[] {
  switch (part.kind) {
    case 'double-quoted':
    case 'brace':
    case 'glob':
      return part.parts;
    case 'parameter': {
      const indexParts = part.index?.parts ?? [];
      return part.operation ? indexParts.concat(part.operation.operands.flatMap(({ parts }) => parts)) : indexParts;
    }
    case 'arithmetic':
      return listArithmeticWords(part.expression).flatMap(({ parts }) => parts);
    default:
      return [];
  }
}

function walkSubstitution(script: Script, offset: number, visitor: ScriptVisitor, depth: number): void {
  if (!visitor.visitedSubstitutionOffsets?.has(offset)) {
    visitor.visitedSubstitutionOffsets?.add(offset);
    walkScript(script, visitor, depth);
  }
}

function walkParts(parts: WordPart[], visitor: ScriptVisitor, depth: number): void {
  for (const part of parts) {
    if ('script' in part) {
      walkSubstitution(part.script, part.span.start, visitor, depth + 1);
    } else if (part.kind !== 'literal') {
      walkParts(listNestedParts(part), visitor, depth);
    }
  }
}

function walkCommand(command: Command, visitor: ScriptVisitor, depth: number): void {
  if (visitor.shouldSkipNode?.(command.span, depth)) {
    return;
  }
  visitor.visitCommand?.(command, depth);
  listCommandWords(command).forEach((word) => {
    visitor.visitWord?.(word, depth);
    if (!isPlainWord(word)) {
      walkParts(word.parts, visitor, depth);
    }
  });
  if (command.kind === 'function') {
    walkCommand(command.body, visitor, depth);
  } else if (command.kind !== 'simple') {
    listNestedScripts(command).forEach((script) => walkScript(script, visitor, depth));
  }
}

/** Visits `script` in pre-order, including compound commands, function bodies and substitutions. */
export function walkScript(script: Script, visitor: ScriptVisitor, depth = 0): void {
  const walkStage = (command: Command): void => walkCommand(command, visitor, depth);
  const walkPipeline = (pipeline: Pipeline): void => {
    visitor.visitPipeline?.(pipeline, depth);
    pipeline.commands.forEach(walkStage);
  };
  visitor.visitScript?.(script, depth);
  script.statements.forEach((statement) => {
    if (!visitor.shouldSkipNode?.(statement.span, depth)) {
      visitor.visitStatement?.(statement, depth);
      statement.pipelines.forEach(walkPipeline);
    }
  });
}
