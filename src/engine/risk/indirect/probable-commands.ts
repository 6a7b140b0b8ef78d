import { parseShellCode } from '../../invocation/parse-shell-code';
import type { AnalysisOptions, LocatedInvocation, ScriptAnalysis } from '../../invocation/script-analysis';
import type { SimpleCommand, Word } from '../../syntax/nodes';
import { mergeSpans } from '../../syntax/span';
import { formatCode } from '../../text/prose';
import { describeRemoteLocation } from '../wrappers';
import type { IndirectCode } from './indirect-code';

const LAUNCHING_SUBCOMMAND_NAMES = new Set(['run', 'exec', 'ssh', 'shell']);
/** Matches two adjacent arguments that are unlikely to be anything but the start of a command. */
const COMMAND_START_PATTERN = /^(?:sudo \S|rm -|(?:\/bin\/)?(?:ba|z)?sh -|chmod \S|dd [io]f=)/;
/** These run a project's program in place of a subcommand, as in `yarn prisma migrate`. */
const PACKAGE_RUNNER_NAMES = new Set(['yarn', 'pnpm', 'bun']);

/** Returns the non-empty `words` as a script of one command. */
function createCommandCode(words: Word[], triggerDescription: string): IndirectCode {
  const span = words.map((word) => word.span).reduce(mergeSpans);
  const command: SimpleCommand = { kind: 'simple', words, assignments: [], redirections: [], span };
  const pipelines = [{ commands: [command], operators: [], prefixes: [], span }];
  const statements = [{ pipelines, operators: [], terminator: undefined, span }];
  return { script: { statements, span }, triggerDescription };
}

/** Returns the index in `args` at which a command probably starts, or -1. */
function findCommandIndex({ commandName, entry, subcommands, typedValues, args }: LocatedInvocation): number {
  if (PACKAGE_RUNNER_NAMES.has(commandName) && !subcommands[0]?.entry && args.length > 1) {
    return 0;
  }
  const isUndeclaredWrapper =
    !entry || (typedValues.length === 0 && LAUNCHING_SUBCOMMAND_NAMES.has(subcommands.at(-1)?.name ?? ''));
  const isCommandStart = (argument: string, index: number): boolean =>
    !argument.includes(' ') && COMMAND_START_PATTERN.test(`${argument} ${args[index + 1] ?? ''}`);
  return isUndeclaredWrapper ? args.findIndex(isCommandStart) : -1;
}

/** Finds a command in the arguments of a program that the manual does not describe as a wrapper. */
function listPassedCommands(invocation: LocatedInvocation): IndirectCode[] {
  const { argumentWords, nameWord } = invocation;
  const commandIndex = findCommandIndex(invocation);
  if (commandIndex === -1) {
    return [];
  }
  const triggerDescription =
    describeRemoteLocation(invocation) ?? `This applies if ${formatCode(nameWord.text)} runs those words as a command.`;
  return [createCommandCode(argumentWords.slice(commandIndex), triggerDescription)];
}

/** Reads the line `> sudo ls` with the `>` as a prompt. To the shell, `sudo` is the target of a redirection. */
function listPromptedCommands({ node, wrapper }: LocatedInvocation, source: string): IndirectCode[] {
  const redirection = node.redirections[0];
  const { start } = node.span;
  const isAtLineStart = start === 0 || source[start - 1] === '\n';
  if (!redirection || wrapper || !isAtLineStart || !source.startsWith('> ', start)) {
    return [];
  }
  return [createCommandCode([redirection.target, ...node.words], 'This applies if you leave out the `>`.')];
}

/** Reads the value of `"clean": "rm -r dist"`, a line of a package.json or YAML file, as shell code. */
function listLabeledCode(
  { commandName, args, argumentWords }: LocatedInvocation,
  options: AnalysisOptions,
): IndirectCode[] {
  const hasQuotedCommand = args.length === 1 && args[0]?.includes(' ');
  if (!hasQuotedCommand || commandName === ':' || !commandName.endsWith(':')) {
    return [];
  }
  const triggerDescription = `This applies if the text after ${formatCode(commandName)} is run as a command.`;
  return [{ script: parseShellCode(argumentWords, options).script, triggerDescription }];
}

/** Returns the commands that the shell would not run as pasted, but that the text probably means. */
export function listProbableCommands(invocation: LocatedInvocation, analysis: ScriptAnalysis): IndirectCode[] {
  const promptedCommands = listPromptedCommands(invocation, analysis.source);
  return invocation.args.length === 0
    ? promptedCommands
    : [...promptedCommands, ...listPassedCommands(invocation), ...listLabeledCode(invocation, analysis)];
}
