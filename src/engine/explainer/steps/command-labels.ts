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

function formatLabel(name: string): string {
  return name === '[' ? LABELS_BY_KIND.conditional : formatCode(name);
}

export function createCommandLabeler(invocations: LocatedInvocation[]): CommandLabeler {
  const namesByNode = new Map<Command | undefined, { name: string; label: string }>();
  invocations.forEach((invocation) => {
    const wrapperName = namesByNode.get(invocation.node)?.name;
    if (wrapperName === undefined || PREFIX_COMMAND_NAMES.has(wrapperName)) {
      const ownName = getInvocationName(invocation);
      const name = wrapperName === undefined ? ownName : `${wrapperName} ${ownName}`;
      namesByNode.set(invocation.node, { name, label: formatLabel(name) });
    }
  });
  return (command) => namesByNode.get(command)?.label ?? LABELS_BY_KIND[command?.kind ?? 'simple'];
}
