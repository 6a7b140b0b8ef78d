import { isOptionNamed } from '../../invocation/invocation';
import { parseShellCode } from '../../invocation/parse-shell-code';
import type { LocatedInvocation } from '../../invocation/script-analysis';
import { listInputTexts } from '../../invocation/standard-input';
import type { Word } from '../../syntax/nodes';
import { joinUnquotedTexts } from '../../syntax/word-value';
import { formatCode } from '../../text/prose';
import { type FileWrite, listWrittenTexts } from '../context/file-writes';
import type { RiskContext } from '../context/risk-context';
import type { VariableChange } from '../context/variable-changes';
import type { IndirectCode } from './indirect-code';
import { listProbableCommands } from './probable-commands';

const CRON_SCHEDULE_PATTERN = /^\s*(?:@\w+\s+|(?:\S+\s+){5})/;
/** Variables whose value a shell or another program runs as a command. */
const COMMAND_VARIABLE_NAMES = new Set(['PROMPT_COMMAND', 'GIT_SSH_COMMAND', 'RSYNC_RSH', 'EDITOR', 'VISUAL', 'PAGER']);

function listAliasBodies({ args, argumentWords }: LocatedInvocation, context: RiskContext): IndirectCode[] {
  return argumentWords.flatMap((word, index) => {
    const [name = '', body] = args[index]?.split('=', 2) ?? [];
    const triggerDescription = `This happens each time you type ${formatCode(name)}.`;
    return body ? [{ script: parseShellCode([word], context, name.length + 1).script, triggerDescription }] : [];
  });
}

/** The value of `-a` is a command for some modules. For the others it parses as assignments, which are harmless. */
function listAnsibleCommands({ options, argumentWords }: LocatedInvocation, context: RiskContext): IndirectCode[] {
  return options
    .filter((option) => isOptionNamed(option, '-a'))
    .map(({ argumentIndex, lastArgumentIndex }) => ({
      script: parseShellCode(argumentWords.slice(argumentIndex + 1, lastArgumentIndex + 1), context).script,
      triggerDescription: 'This happens on each computer that Ansible reaches.',
    }));
}

function parseCronJob(words: Word[], context: RiskContext): IndirectCode {
  const [schedule = ''] = CRON_SCHEDULE_PATTERN.exec(joinUnquotedTexts(words)) ?? [];
  return {
    script: parseShellCode(words, context, schedule.length).script,
    triggerDescription: 'This happens by itself, on a schedule.',
  };
}

function listInvocationCode(invocation: LocatedInvocation, context: RiskContext): IndirectCode[] {
  switch (invocation.commandName) {
    case 'alias':
      return listAliasBodies(invocation, context);
    case 'ansible':
      return listAnsibleCommands(invocation, context);
    case 'crontab':
      return listInputTexts(invocation.node, context.pipeSources).map((words) => parseCronJob(words, context));
    default:
      return listProbableCommands(invocation, context);
  }
}

function parseCommandVariable({ name, value = '', words }: VariableChange, context: RiskContext): IndirectCode {
  // The word of `env name=value` includes the name.
  const prefixLength = joinUnquotedTexts(words).length - value.length;
  return {
    script: parseShellCode(words, context, prefixLength).script,
    triggerDescription: `This applies whenever the command in ${formatCode(name)} is used.`,
  };
}

function listStartupLines(fileWrite: FileWrite, context: RiskContext): IndirectCode[] {
  return listWrittenTexts(fileWrite, context.pipeSources).map((words) => ({
    script: parseShellCode(words, context).script,
    triggerDescription: 'This applies to every new terminal.',
  }));
}

/** Returns the alias bodies, cron jobs, probable commands, command variables and start-up file lines in the source. */
export function listIndirectCode(context: RiskContext): IndirectCode[] {
  const startupWrites = context.fileWrites.filter(({ fileKind }) => fileKind === 'startup');
  const writesByCommand = new Map(startupWrites.map((fileWrite) => [fileWrite.command, fileWrite]));
  return [
    ...context.invocations
      .filter(({ depth }) => depth === 0)
      .flatMap((invocation) => listInvocationCode(invocation, context)),
    ...context.variableChanges
      .filter(({ name }) => COMMAND_VARIABLE_NAMES.has(name))
      .map((change) => parseCommandVariable(change, context)),
    ...[...writesByCommand.values()].flatMap((fileWrite) => listStartupLines(fileWrite, context)),
  ];
}
