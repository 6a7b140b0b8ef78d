import { escapeWord } from '../../expansion/quote-word';
import { flattenWordParts, getUnquotedText } from '../../syntax/word-value';
import { BUILTINS } from '../builtins/builtins';
import { EXTERNAL_COMMANDS } from '../commands/external-commands';
import { compareValues } from '../commands/support/comparators';
import type { ShellProcess } from '../process/shell-process';
import { getPathVariable } from '../programs/command-hash';
import type { Completion } from '../shell-types';
import { type Candidate, listEntries, listPathCandidates } from './complete-path';
import { CURSOR_MARKER, type CursorWord, locateCursorWord } from './locate-word';

/** These take the name of another command as their first operand. */
const COMMANDS_WITH_COMMAND_OPERAND = ['command', 'env', 'help', 'man', 'sudo', 'type', 'which', 'xargs'];
const COMMANDS_WITH_DIRECTORY_OPERANDS = ['cd', 'mkdir', 'pushd', 'rmdir'];
const MAX_PATH_DIRECTORY_COUNT = 32;
/** An unescaped `$`, the cursor marker, and the quote that `locateCursorWord` may have closed. */
const BARE_DOLLAR_PATTERN = /(?:^|[^\\])\$."?$/;
const WORD_REST_PATTERN = /^(?:\\.|[^\s;&|<>()])*/;

function listCommandCandidates(prefix: string, shell: ShellProcess): Candidate[] {
  const programNames = getPathVariable(shell)
    .split(':', MAX_PATH_DIRECTORY_COUNT)
    .flatMap((directoryPath) => listEntries(directoryPath, shell))
    .filter(([, inode]) => shell.filesystem.isExecutableFile(inode))
    .map(([name]) => name);
  return [...new Set([...shell.aliases.keys(), ...shell.functions.keys(), ...BUILTINS.keys(), ...programNames])]
    .filter((name) => name.startsWith(prefix) && /^\w/.test(name))
    .map((name) => ({ kind: 'command', label: name, replacement: `${escapeWord(name)} ` }));
}

function isOptionSimulated(commandName: string, optionNames: readonly string[]): boolean {
  const builtin = BUILTINS.get(commandName);
  if (builtin) {
    return !('unsimulatedOptions' in builtin && builtin.unsimulatedOptions?.some((name) => optionNames.includes(name)));
  }
  const definition = EXTERNAL_COMMANDS.get(commandName);
  return (
    definition !== undefined && [...definition.simulatedOptions, '--help'].some((name) => optionNames.includes(name))
  );
}

/** Long options are offered only once both dashes have been typed. */
function listOptionCandidates(prefix: string, commandName: string, shell: ShellProcess): Candidate[] {
  return (shell.terminal.manual.getEntry(commandName)?.options ?? [])
    .filter(({ names }) => isOptionSimulated(commandName, names))
    .flatMap(({ names }) => names)
    .filter((name) => name.startsWith(prefix) && name.startsWith('--') === prefix.startsWith('--'))
    .map((name) => ({ kind: 'option', label: name, replacement: `${name} ` }));
}

function sortByLabel(candidates: Candidate[]): Candidate[] {
  return candidates.sort((left, right) => compareValues(left.label, right.label));
}

function listCandidates({ word, precedingWords }: CursorWord, shell: ShellProcess): Candidate[] {
  const prefix = getUnquotedText(word).slice(0, -CURSOR_MARKER.length);
  const [commandName = '', ...earlierArguments] = precedingWords?.map(getUnquotedText) ?? [];
  if (prefix.startsWith('-') && commandName !== '' && !earlierArguments.includes('--')) {
    return listOptionCandidates(prefix, commandName, shell);
  }
  const isFirstOperand = earlierArguments.every((argument) => argument.startsWith('-'));
  if (precedingWords?.length === 0 || (COMMANDS_WITH_COMMAND_OPERAND.includes(commandName) && isFirstOperand)) {
    return sortByLabel(
      prefix.includes('/')
        ? listPathCandidates(word, (inode) => shell.filesystem.isExecutableFile(inode), shell)
        : listCommandCandidates(prefix, shell),
    );
  }
  return sortByLabel(listPathCandidates(word, () => !COMMANDS_WITH_DIRECTORY_OPERANDS.includes(commandName), shell));
}

/** Returns the `$NAME` or bare `$` that ends at the cursor. */
function findTypedVariable({ word }: CursorWord): string | undefined {
  const parts = flattenWordParts(word);
  const [previousPart, lastPart] = [parts.at(-2), parts.at(-1)];
  if (previousPart?.kind === 'parameter' && lastPart?.text === CURSOR_MARKER) {
    return previousPart.text;
  }
  return lastPart?.kind === 'literal' && BARE_DOLLAR_PATTERN.test(word.text) ? '$' : undefined;
}

export function listCompletions(line: string, cursorOffset: number, shell: ShellProcess): Completion[] {
  const isWithinLimit = line.length <= shell.terminal.limits.maxLineLength;
  const cursorWord = isWithinLimit ? locateCursorWord(line.slice(0, cursorOffset)) : undefined;
  if (!cursorWord) {
    return [];
  }
  const typedVariable = findTypedVariable(cursorWord);
  if (typedVariable !== undefined) {
    const span = { start: cursorOffset - typedVariable.length, end: cursorOffset };
    return shell.variables
      .listNames()
      .map((name) => `$${name}`)
      .filter((label) => label.startsWith(typedVariable))
      .map((label) => ({ kind: 'variable', label, replacement: label, span }));
  }
  const restLength = WORD_REST_PATTERN.exec(line.slice(cursorOffset))?.[0].length ?? 0;
  const span = { start: cursorWord.word.span.start, end: cursorOffset + restLength };
  return listCandidates(cursorWord, shell).map((candidate) => ({ ...candidate, span }));
}
