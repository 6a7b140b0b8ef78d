import type { Command, ForCommand, IfCommand, Script, SimpleCommand } from '../../syntax/nodes';
import { formatCode, formatCodeList } from '../../text/prose';
import type { SyntaxStep } from '../explanation';
import type { CommandLabeler } from './command-labels';
import { describeCondition } from './describe-condition';
import { createStep } from './syntax-step';

type CompoundCommand = Exclude<Command, SimpleCommand>;

const OPENING_TEXTS: Partial<Record<Command['kind'], string>> = {
  'arithmetic-for': 'for',
  subshell: '( )',
  group: '{ }',
  coprocess: 'coproc',
  conditional: '[[ ]]',
  arithmetic: '(( ))',
};

function getConditionLabel(condition: Script | undefined, getLabel: CommandLabeler): string {
  const pipelines = condition?.statements.at(-1)?.pipelines ?? [];
  const isSingleCommand = pipelines.length === 1 && pipelines[0]?.prefixes.length === 0;
  return isSingleCommand ? getLabel(pipelines[0]?.commands.at(-1)) : 'the condition';
}

function describeIf({ branches, elseBody }: IfCommand, getLabel: CommandLabeler): string {
  return [
    `Runs the commands after \`then\` only if ${getConditionLabel(branches[0]?.condition, getLabel)} succeeds.`,
    ...(branches.length > 1 ? ['If not, it tries each `elif` in the same way.'] : []),
    ...(elseBody ? ['Otherwise it runs those after `else`.'] : []),
    '`fi` ends the block.',
  ].join(' ');
}

function describeFor({ kind, variableName, words }: ForCommand): string {
  const items = words ? formatCodeList(words.map(({ text }) => text)) || 'an empty list' : 'the script’s arguments';
  const variable = formatCode(variableName);
  return kind === 'for'
    ? `A loop. Runs the commands between \`do\` and \`done\` once for each item from ${items}, with ${variable} set to that item.`
    : `Shows a numbered menu of ${items}, and runs the commands between \`do\` and \`done\` with ${variable} set to your choice.`;
}

function describeStructure(command: CompoundCommand, getLabel: CommandLabeler): string {
  switch (command.kind) {
    case 'if':
      return describeIf(command, getLabel);
    case 'for':
    case 'select':
      return describeFor(command);
    case 'arithmetic-for':
      return 'A counting loop. Repeats the commands between `do` and `done` while the middle part in the brackets is true.';
    case 'while':
    case 'until': {
      const duration = command.kind === 'while' ? 'for as long as' : 'until';
      return `A loop. Repeats the commands between \`do\` and \`done\` ${duration} ${getConditionLabel(command.condition, getLabel)} succeeds.`;
    }
    case 'case':
      return `Compares ${formatCode(command.subject.text)} with each pattern in turn, and runs the commands of the first that matches. \`esac\` ends the block.`;
    case 'subshell':
      return 'Runs the commands inside in a copy of the shell, so a `cd` or a variable set there does not last.';
    case 'group':
      return 'Groups the commands inside, so that they count as one.';
    case 'coprocess':
      return 'Runs the command in the background, with pipes through which the shell can talk to it.';
    case 'function':
      return `Defines a new command called ${formatCode(command.name.text)}. The commands inside run each time that name is used.`;
    case 'conditional':
      return `A test. Succeeds if ${describeCondition(command.expression)}.`;
    case 'arithmetic':
      return `Calculates ${formatCode(command.expressionText.trim())} in whole numbers, and succeeds unless the result is 0 or false.`;
  }
}

export function describeCompoundCommand(command: CompoundCommand, getLabel: CommandLabeler): SyntaxStep {
  const text = command.kind === 'function' ? `${command.name.text}()` : (OPENING_TEXTS[command.kind] ?? command.kind);
  return createStep({ text, span: command.span }, 'operator', describeStructure(command, getLabel));
}
