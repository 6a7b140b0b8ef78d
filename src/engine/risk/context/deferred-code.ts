import { parseShellCode } from '../../invocation/parse-shell-code';
import type { LocatedInvocation } from '../../invocation/script-analysis';
import { listInputTexts, listPrintedTexts } from '../../invocation/standard-input';
import type { Script, Word } from '../../syntax/nodes';
import { getUnquotedText } from '../../syntax/word-value';
import { formatCode } from '../../text/prose';
import type { FileWrite } from './file-writes';
import type { RiskContext } from './risk-context';

const CRON_SCHEDULE_PATTERN = /^\s*(?:@\w+\s+|(?:\S+\s+){5})/;

/** Shell code that the script stores now and that runs later. */
export interface DeferredCode {
  script: Script;
  /** A sentence that says when the code runs. */
  triggerDescription: string;
}

function listAliasBodies({ args, argumentWords }: LocatedInvocation): DeferredCode[] {
  return argumentWords.flatMap((word, index) => {
    const [name = '', body] = args[index]?.split('=', 2) ?? [];
    const triggerDescription = `This happens each time you type ${formatCode(name)}.`;
    return body ? [{ script: parseShellCode([word], name.length + 1).script, triggerDescription }] : [];
  });
}

function parseCronJob(words: Word[]): DeferredCode {
  const [schedule = ''] = CRON_SCHEDULE_PATTERN.exec(words.map(getUnquotedText).join(' ')) ?? [];
  return {
    script: parseShellCode(words, schedule.length).script,
    triggerDescription: 'This happens by itself, on a schedule.',
  };
}

function listStoredCommands(invocation: LocatedInvocation, { pipeSources }: RiskContext): DeferredCode[] {
  if (invocation.commandName === 'alias') {
    return listAliasBodies(invocation);
  }
  return invocation.commandName === 'crontab' ? listInputTexts(invocation.node, pipeSources).map(parseCronJob) : [];
}

function listStartupLines({ command, invocation }: FileWrite, { pipeSources }: RiskContext): DeferredCode[] {
  const texts = invocation ? listInputTexts(command, pipeSources) : listPrintedTexts(command);
  return texts.map((words) => ({
    script: parseShellCode(words).script,
    triggerDescription: 'This applies to every new terminal.',
  }));
}

/** Returns the alias bodies, cron jobs and start-up file lines that the script writes out as literal text. */
export function listDeferredCode(context: RiskContext): DeferredCode[] {
  const startupWrites = context.fileWrites.filter(({ fileKind }) => fileKind === 'startup');
  const writesByCommand = new Map(startupWrites.map((fileWrite) => [fileWrite.command, fileWrite]));
  return [
    ...context.invocations
      .filter(({ depth }) => depth === 0)
      .flatMap((invocation) => listStoredCommands(invocation, context)),
    ...[...writesByCommand.values()].flatMap((fileWrite) => listStartupLines(fileWrite, context)),
  ];
}
