import { parseShellCode } from '../../invocation/parse-shell-code';
import type { LocatedInvocation } from '../../invocation/script-analysis';
import { listInputTexts } from '../../invocation/standard-input';
import type { Script, SimpleCommand, Word } from '../../syntax/nodes';
import type { Span } from '../../syntax/span';
import { joinUnquotedTexts } from '../../syntax/word-value';
import { formatCode } from '../../text/prose';
import { describeRemoteLocation } from '../wrappers';
import { type FileWrite, listWrittenTexts } from './file-writes';
import type { RiskContext } from './risk-context';
import type { VariableChange } from './variable-changes';

const CRON_SCHEDULE_PATTERN = /^\s*(?:@\w+\s+|(?:\S+\s+){5})/;
/** Variables whose value a shell or another program runs as a command. */
const COMMAND_VARIABLE_NAMES = new Set(['PROMPT_COMMAND', 'GIT_SSH_COMMAND', 'RSYNC_RSH', 'EDITOR', 'VISUAL', 'PAGER']);

const LAUNCHING_SUBCOMMAND_NAMES = new Set(['run', 'exec', 'ssh', 'shell']);
/** Matches two adjacent arguments that are unlikely to be anything but the start of a command. */
const COMMAND_START_PATTERN = /^(?:sudo \S|rm -|(?:\/bin\/)?(?:ba|z)?sh -|chmod \S|dd [io]f=)/;

/** Shell code that the script does not run itself, but stores for later or passes to another program. */
export interface IndirectCode {
  script: Script;
  /** A sentence that says when or where the code runs. */
  triggerDescription: string;
}

function listAliasBodies({ args, argumentWords }: LocatedInvocation, context: RiskContext): IndirectCode[] {
  return argumentWords.flatMap((word, index) => {
    const [name = '', body] = args[index]?.split('=', 2) ?? [];
    const triggerDescription = `This happens each time you type ${formatCode(name)}.`;
    return body ? [{ script: parseShellCode([word], context, name.length + 1).script, triggerDescription }] : [];
  });
}

function parseCronJob(words: Word[], context: RiskContext): IndirectCode {
  const [schedule = ''] = CRON_SCHEDULE_PATTERN.exec(joinUnquotedTexts(words)) ?? [];
  return {
    script: parseShellCode(words, context, schedule.length).script,
    triggerDescription: 'This happens by itself, on a schedule.',
  };
}

function createSingleCommandScript(words: Word[], span: Span): Script {
  const command: SimpleCommand = { kind: 'simple', words, assignments: [], redirections: [], span };
  const pipelines = [{ commands: [command], operators: [], prefixes: [], span }];
  return { statements: [{ pipelines, operators: [], terminator: undefined, span }], span };
}

/** Finds a command in the arguments of a program that the manual does not describe as a wrapper. */
function listPassedCommands(invocation: LocatedInvocation): IndirectCode[] {
  const { entry, subcommands, typedValues, args, argumentWords, nameWord } = invocation;
  const isUndeclaredWrapper =
    !entry || (typedValues.length === 0 && LAUNCHING_SUBCOMMAND_NAMES.has(subcommands.at(-1)?.name ?? ''));
  if (!isUndeclaredWrapper) {
    return [];
  }
  const startIndex = args.findIndex(
    (argument, index) => !argument.includes(' ') && COMMAND_START_PATTERN.test(`${argument} ${args[index + 1] ?? ''}`),
  );
  const firstWord = argumentWords[startIndex];
  if (!firstWord) {
    return [];
  }
  const script = createSingleCommandScript(argumentWords.slice(startIndex), {
    start: firstWord.span.start,
    end: invocation.span.end,
  });
  const triggerDescription =
    describeRemoteLocation(invocation) ?? `This applies if ${formatCode(nameWord.text)} runs those words as a command.`;
  return [{ script, triggerDescription }];
}

function listInvocationCode(invocation: LocatedInvocation, context: RiskContext): IndirectCode[] {
  switch (invocation.commandName) {
    case 'alias':
      return listAliasBodies(invocation, context);
    case 'crontab':
      return listInputTexts(invocation.node, context.pipeSources).map((words) => parseCronJob(words, context));
    default:
      return listPassedCommands(invocation);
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

/** Returns the alias bodies, cron jobs, passed commands, command variables and start-up file lines in the source. */
export function listIndirectCode(context: RiskContext): IndirectCode[] {
  const startupWrites = context.fileWrites.filter(({ fileKind }) => fileKind === 'startup');
  const writesByCommand = new Map(startupWrites.map((fileWrite) => [fileWrite.command, fileWrite]));
  return [
    ...context.invocations
      .filter(({ depth, entry, args }) => depth === 0 && (entry || args.length > 0))
      .flatMap((invocation) => listInvocationCode(invocation, context)),
    ...context.variableChanges
      .filter(({ name }) => COMMAND_VARIABLE_NAMES.has(name))
      .map((change) => parseCommandVariable(change, context)),
    ...[...writesByCommand.values()].flatMap((fileWrite) => listStartupLines(fileWrite, context)),
  ];
}
