import type { SimpleCommand } from '../../syntax/nodes';
import type { ParseError } from '../../syntax/parse-error';
import { findPlaceholders } from '../../syntax/placeholders';
import { sliceSpan } from '../../syntax/span';
import { formatCode } from '../../text/prose';
import type { ShellProcess } from '../process/shell-process';
import { ARGUMENT_RULES } from './argument-hints';
import { COMMAND_NAME_RULES, isAvailableCommand } from './command-name-hints';
import { findFirstHint } from './failed-command';

/** `fields` are the expanded words of `command`, which has just failed. */
export function findCommandHint(
  command: SimpleCommand,
  fields: readonly string[],
  shell: ShellProcess,
): string | undefined {
  const [name, ...args] = fields;
  if (name === undefined) {
    return undefined;
  }
  const rules = isAvailableCommand(name, shell) ? ARGUMENT_RULES : COMMAND_NAME_RULES;
  return findFirstHint(rules, (rule) => rule({ command, name, args, shell }));
}

export function findSyntaxHint(source: string, error: ParseError): string | undefined {
  const [placeholder] = findPlaceholders(source);
  if (placeholder) {
    const text = sliceSpan(source, placeholder);
    return `${formatCode(text)} marks a gap to fill. Replace it, brackets and all, with your own value.`;
  }
  const isSplitOperator = error.kind === 'unexpected-token' && /(?:^|[^>])> $/.test(source.slice(0, error.position));
  return isSplitOperator && (error.token === '>' || error.token === '&')
    ? `The space makes two separate symbols. Close it up: ${formatCode(`>${error.token}`)}.`
    : undefined;
}
