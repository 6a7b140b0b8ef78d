import type { Command, Pipeline, Word } from '../syntax/nodes';
import { flattenWordParts, getUnquotedText, isTextPart } from '../syntax/word-value';
import { hasOption } from './invocation';
import type { LocatedInvocation, PipeSources } from './script-analysis';
import { listTypedValues } from './typed-values';

export const SHELL_NAMES: ReadonlySet<string> = new Set('sh bash zsh dash ash ksh mksh fish csh tcsh'.split(' '));
/** Commands that pass their standard input to a shell if they are given no command. */
const SHELL_LAUNCHER_NAMES = new Set(['su', 'ssh', 'at', 'batch', 'parallel']);
const STANDARD_INPUT_PATHS = new Set(['-', '/dev/stdin', '/dev/fd/0', '/proc/self/fd/0']);
const ECHO_OPTION_PATTERN = /^-[neE]+$/;

export function recordPipeSources({ commands }: Pipeline, pipeSources: PipeSources): void {
  if (commands.length > 1) {
    commands.slice(1).forEach((command, index) => pipeSources.set(command, commands[index]));
  }
}

export function isStandardInputPath(path: string): boolean {
  return STANDARD_INPUT_PATHS.has(path);
}

/** Returns true for a shell, `su` or `ssh` that was given no code or script, and therefore runs its standard input. */
export function readsShellCodeFromInput(invocation: LocatedInvocation): boolean {
  const { commandName, operands } = invocation;
  if (SHELL_NAMES.has(commandName)) {
    const isInputSelected = hasOption(invocation, '-s') || isStandardInputPath(operands[0] ?? '-');
    return isInputSelected && !['-c', '-n', '--version'].some((name) => hasOption(invocation, name));
  }
  if (commandName === 'source' || commandName === '.') {
    return isStandardInputPath(operands[0] ?? '-');
  }
  const isSudoShell = commandName === 'sudo' && (hasOption(invocation, '-s') || hasOption(invocation, '-i'));
  return (isSudoShell || SHELL_LAUNCHER_NAMES.has(commandName)) && listTypedValues(invocation).length === 0;
}

/** Replaces each `\n` with a space and a line break, which preserves all offsets. */
function expandNewlineEscapes(word: Word): Word {
  const parts = flattenWordParts(word).map((part) =>
    isTextPart(part) ? { ...part, value: part.value.replace(/\\n/g, ' \n') } : part,
  );
  return { ...word, parts };
}

function listHereTexts({ redirections }: Command): Word[][] {
  return redirections
    .filter(({ operator }) => operator.startsWith('<<'))
    .map(({ target, hereDocument }) => [hereDocument?.body ?? target]);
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
  switch (nameWord && getUnquotedText(nameWord).split('/').at(-1)) {
    case 'echo':
      return [
        argumentWords.slice(ECHO_OPTION_PATTERN.test(argumentWords[0]?.text ?? '') ? 1 : 0).map(expandNewlineEscapes),
      ];
    case 'printf':
      return argumentWords.slice(argumentWords.length > 1 ? 1 : 0).map((word) => [expandNewlineEscapes(word)]);
    case 'cat':
      return listHereTexts(command);
    default:
      return [];
  }
}

/** Returns the texts in the source that are the standard input of `command`. */
export function listInputTexts(command: Command, pipeSources: PipeSources): Word[][] {
  const hereTexts = listHereTexts(command);
  return hereTexts.length > 0 ? hereTexts : listPrintedTexts(pipeSources.get(command));
}
