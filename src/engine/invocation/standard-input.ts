import { getBaseName } from '../filesystem/path';
import type { Command, Pipeline, Redirection, Word } from '../syntax/nodes';
import { isInlineInput, isInputRedirection } from '../syntax/redirection';
import { flattenWordParts, getUnquotedText, isTextPart } from '../syntax/word-value';
import { hasAnyOption, hasOption } from './invocation';
import type { LocatedInvocation, PipeSources } from './script-analysis';

export const SHELL_NAMES: ReadonlySet<string> = new Set('sh bash zsh dash ash ksh mksh fish csh tcsh'.split(' '));
/** Commands that pass their standard input to a shell if they are given no command. */
const SHELL_LAUNCHER_NAMES = new Set(['su', 'ssh', 'at', 'batch', 'parallel']);
const STANDARD_INPUT_PATHS = new Set(['-', '/dev/stdin', '/dev/fd/0', '/proc/self/fd/0']);
const TERMINAL_PATH = '/dev/tty';
const ECHO_OPTION_PATTERN = /^-[neE]+$/;
const BARE_FORMAT_PATTERN = /^(?:%[sbq]|\\[nt0]|\s)*$/;

export function recordPipeSources({ commands }: Pipeline, pipeSources: PipeSources): void {
  if (commands.length > 1) {
    commands.slice(1).forEach((command, index) => pipeSources.set(command, commands[index]));
  }
}

function isStandardInputRedirection(redirection: Redirection): boolean {
  return isInputRedirection(redirection) && (redirection.descriptor ?? 0) === 0;
}

/** Returns true if a pipe or a redirection of `command` replaces the terminal as its standard input. */
export function hasRedirectedInput(command: Command, pipeSources: PipeSources): boolean {
  const redirection = command.redirections.find(isStandardInputRedirection);
  return redirection ? getUnquotedText(redirection.target) !== TERMINAL_PATH : pipeSources.has(command);
}

export function isStandardInputPath(path: string): boolean {
  return STANDARD_INPUT_PATHS.has(path);
}

/** Returns true for a shell, `su` or `ssh` that was given no code or script, and therefore runs its standard input. */
export function readsShellCodeFromInput(invocation: LocatedInvocation): boolean {
  const { commandName, operands } = invocation;
  if (SHELL_NAMES.has(commandName)) {
    const isInputSelected = hasOption(invocation, '-s') || isStandardInputPath(operands[0] ?? '-');
    return isInputSelected && !hasAnyOption(invocation, ['-c', '-n', '--version']);
  }
  if (commandName === 'source' || commandName === '.') {
    return isStandardInputPath(operands[0] ?? '-');
  }
  const isSudoShell = commandName === 'sudo' && hasAnyOption(invocation, ['-s', '-i']);
  return (isSudoShell || SHELL_LAUNCHER_NAMES.has(commandName)) && invocation.typedValues.length === 0;
}

/** Replaces each `\n` with a space and a line break, which preserves all offsets. */
function expandNewlineEscapes(word: Word): Word {
  const parts = flattenWordParts(word).map((part) =>
    isTextPart(part) ? { ...part, value: part.value.replace(/\\n/g, ' \n') } : part,
  );
  return { ...word, parts };
}

function listEchoOperands(argumentWords: Word[]): Word[] {
  const operandIndex = argumentWords.findIndex(({ text }) => !ECHO_OPTION_PATTERN.test(text));
  return operandIndex === -1 ? [] : argumentWords.slice(operandIndex);
}

/** Returns true for a printf format such as `%s\n`, which adds no text to its arguments. */
function isBareFormat(word: Word): boolean {
  return BARE_FORMAT_PATTERN.test(getUnquotedText(word));
}

function listInlineInputTexts({ redirections }: Command): Word[][] {
  return redirections.filter(isInlineInput).map(({ target, hereDocument }) => [hereDocument?.body ?? target]);
}

/** Returns the texts that `echo`, `printf` or `cat <<EOF` prints. Each text is a list of space-separated words. */
export function listPrintedTexts(command: Command | undefined): Word[][] {
  if (command?.kind === 'subshell' || command?.kind === 'group') {
    const pipelines = command.body.statements.flatMap((statement) => statement.pipelines);
    return pipelines.flatMap(({ commands }) => listPrintedTexts(commands.at(-1)));
  }
  if (command?.kind !== 'simple') {
    return [];
  }
  const [nameWord, ...argumentWords] = command.words;
  switch (nameWord && getBaseName(getUnquotedText(nameWord))) {
    case 'echo':
      return [listEchoOperands(argumentWords).map(expandNewlineEscapes)];
    case 'printf':
      return argumentWords.filter((word) => !isBareFormat(word)).map((word) => [expandNewlineEscapes(word)]);
    case 'cat':
      return listInlineInputTexts(command);
    default:
      return [];
  }
}

/** Returns the texts in the source that are the standard input of `command`. */
export function listInputTexts(command: Command, pipeSources: PipeSources): Word[][] {
  const inlineTexts = listInlineInputTexts(command);
  return inlineTexts.length > 0 ? inlineTexts : listPrintedTexts(pipeSources.get(command));
}
