import type { LocatedInvocation } from '../../invocation/script-analysis';
import type { Command } from '../../syntax/nodes';
import { formatCode } from '../../text/prose';

/** Returns prose that names `command` within a sentence, such as "`git clone`" or "the loop". */
export type CommandLabeler = (command: Command | undefined) => string;

const LABELS_BY_KIND: Record<Command['kind'], string> = {
  simple: 'that step',
  if: 'the `if` block',
  for: 'the loop',
  'arithmetic-for': 'the loop',
  while: 'the loop',
  until: 'the loop',
  select: 'the menu',
  case: 'the `case` block',
  subshell: 'the group in brackets',
  group: 'the group in braces',
  coprocess: 'the background command',
  function: 'the function definition',
  conditional: 'the test',
  arithmetic: 'the calculation',
};

function getInvocationName({ nameWord, subcommands }: LocatedInvocation): string {
  return [nameWord.text, ...subcommands.map(({ name }) => name)].join(' ');
}

export function createCommandLabeler(invocations: LocatedInvocation[]): CommandLabeler {
  const namesByNode = new Map<Command | undefined, string>();
  for (const invocation of invocations) {
    const wrapperName = namesByNode.get(invocation.node);
    if (wrapperName === undefined) {
      namesByNode.set(invocation.node, getInvocationName(invocation));
    } else if (wrapperName === 'sudo') {
      namesByNode.set(invocation.node, `sudo ${getInvocationName(invocation)}`);
    }
  }
  return (command) => {
    const name = namesByNode.get(command);
    if (name === '[') {
      return LABELS_BY_KIND.conditional;
    }
    return name === undefined ? LABELS_BY_KIND[command?.kind ?? 'simple'] : formatCode(name);
  };
}
