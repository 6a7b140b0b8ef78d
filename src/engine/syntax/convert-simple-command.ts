import type * as Unbash from 'unbash';

import { type ConversionContext, convertSpan, sliceText, type UnbashRange } from './conversion-context';
import { readTokenAt, skipBlanks } from './convert-error';
import { convertWord } from './convert-word';
import type { Assignment, Redirection, SimpleCommand, Word } from './nodes';
import { createPlainWord, hasAssignmentPrefix } from './word-value';

function createLiteralWord(range: UnbashRange, context: ConversionContext, value?: string): Word {
  return createPlainWord(sliceText(range, context), convertSpan(range, context), value);
}

export function convertRedirection(node: Unbash.Redirection, context: ConversionContext): Redirection {
  const { operator } = node;
  const span = convertSpan(node, context);
  const descriptor = node.descriptor?.type === 'FileDescriptor' ? node.descriptor.value : undefined;
  const missingTarget = { pos: node.end, end: node.end };
  if (node.type !== 'HereDoc') {
    const target = convertWord(node.target ?? missingTarget, context);
    return { operator, span, descriptor, target, hereDocument: undefined };
  }
  const isQuoted = node.delimiter?.quoted ?? false;
  const body = isQuoted ? createLiteralWord(node.body, context) : convertWord(node.body, context, 'here-document');
  const target = createLiteralWord(node.delimiter ?? missingTarget, context, node.delimiter?.value);
  return {
    operator,
    span,
    descriptor,
    target,
    hereDocument: { body, isQuoted, isTerminated: node.closing !== undefined },
  };
}

function convertAssignment(node: Unbash.Assignment, context: ConversionContext): Assignment {
  return {
    span: convertSpan(node, context),
    name: node.name,
    index: node.index && convertWord(node.index, context),
    isAppend: node.append ?? false,
    value:
      node.value.type === 'ArrayValue'
        ? node.value.elements.map((element) => convertWord(element, context))
        : convertWord(node.value, context, 'assignment'),
  };
}

function convertArgument(node: Unbash.CommandArgument, context: ConversionContext): Word {
  if (node.type === 'Word') {
    return convertWord(node, context, hasAssignmentPrefix(sliceText(node, context)) ? 'assignment-like' : 'unquoted');
  }
  const assignment = convertAssignment(node, context);
  const word = createLiteralWord(node, context);
  if (Array.isArray(assignment.value)) {
    return { ...word, assignment };
  }
  const nameParts = createLiteralWord({ pos: node.pos, end: node.value.pos }, context).parts;
  return { ...word, assignment, parts: [...nameParts, ...assignment.value.parts] };
}

/** unbash drops a `(` after a command name. Bash starts a function definition there and rejects the next token. */
function reportDroppedParenthesis(node: Unbash.Command, name: Unbash.Word, context: ConversionContext): void {
  const pos = skipBlanks(context.text, name.end);
  if (context.text[pos] === '(') {
    const unexpectedToken = node.prefix.length > 0 ? '(' : readTokenAt(context.text, pos + 1).token;
    context.errors.push({ kind: 'unexpected-token', token: unexpectedToken, position: context.mapOffset(pos) });
  }
}

export function convertSimpleCommand(node: Unbash.Command, context: ConversionContext): SimpleCommand {
  const words: Word[] = [];
  if (node.name) {
    reportDroppedParenthesis(node, node.name, context);
    words.push(convertArgument(node.name, context));
    node.args.forEach((argument) => words.push(convertArgument(argument, context)));
  }
  return {
    kind: 'simple',
    span: convertSpan(node, context),
    assignments: node.prefix
      .filter((item) => item.type === 'Assignment')
      .map((item) => convertAssignment(item, context)),
    words,
    redirections: node.redirects.map((redirect) => convertRedirection(redirect, context)),
  };
}
