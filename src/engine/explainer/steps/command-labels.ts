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

/** Wrappers whose input, output and exit status are those of the command that they run. */
const PREFIX_COMMAND_NAMES = new Set(['sudo', 'doas', 'nohup', 'exec', 'env', 'nice', 'npx', 'uvx']);

function getInvocationName({ nameWord, subcommands }: LocatedInvocation): string {
  return subcommands.reduce((text, { name }) => `${text} ${name}`, nameWord.text);
}

export function createCommandLabeler(invocations: LocatedInvocation[]): CommandLabeler {
  const namesByNode = new Map<Command, string>();
  for (const invocation of invocations) {
    const wrapperName = namesByNode.get(invocation.node);
    if (wrapperName === undefined) {
      namesByNode.set(invocation.node, getInvocationName(invocation));
    } else if (PREFIX_COMMAND_NAMES.has(wrapperName)) {
      namesByNode.set(invocation.node, `${wrapperName} ${getInvocationName(invocation)}`);
    }
  }
  const labelsByNode = new Map<Command | undefined, string>();
  namesByNode.forEach((name, node) =>
    labelsByNode.set(node, name === '[' ? LABELS_BY_KIND.conditional : formatCode(name)),
  );
  return (command) => labelsByNode.get(command) ?? LABELS_BY_KIND[command?.kind ?? 'simple'];
}
