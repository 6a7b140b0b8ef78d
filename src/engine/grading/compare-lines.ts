import { getBaseName } from '../filesystem/path';
import type { Command, Word } from '../syntax/nodes';
import { parseScript } from '../syntax/parse-script';
import { walkScript } from '../syntax/walk-script';
import { flattenWordParts, getLiteralValue, getUnquotedText } from '../syntax/word-value';

const PRINTING_COMMANDS = new Set(['echo', 'printf']);
const COMPUTED_PART_KINDS = new Set(['parameter', 'command-substitution', 'glob']);

function listCommandStructure(command: Command): unknown[] {
  const redirections = command.redirections.map(({ descriptor, operator }) => [descriptor, operator]);
  return command.kind === 'simple'
    ? [command.assignments.map(({ name }) => name), command.words.map((word) => word.assignment?.name), redirections]
    : [command.kind, redirections];
}

/** Two lines have equal keys if they differ only in spacing, comments and the quoting of literal words. */
export function getLineKey(line: string): string {
  const { script, error } = parseScript(line);
  if (error) {
    return line.trim().replace(/\s+/g, ' ');
  }
  const elements: unknown[] = [];
  walkScript(script, {
    visitStatement: ({ operators, terminator }) =>
      elements.push([operators.map(({ text }) => text), terminator?.text === '&']),
    visitPipeline: ({ prefixes, operators }) => elements.push([...prefixes, ...operators].map(({ text }) => text)),
    visitCommand: (command) => elements.push(listCommandStructure(command)),
    visitWord: (word) => elements.push(getLiteralValue(word) ?? { source: word.text }),
  });
  return JSON.stringify(elements);
}

function listCommands(line: string): Command[] {
  const commands: Command[] = [];
  walkScript(parseScript(line).script, { visitCommand: (command) => commands.push(command) });
  return commands;
}

function isComputedWord(word: Word): boolean {
  return flattenWordParts(word).some(({ kind }) => COMPUTED_PART_KINDS.has(kind));
}

/** Returns the words whose text `command` emits: the arguments of echo and printf, here-strings and here-documents. */
function listEmittedWords(command: Command): Word[] {
  const [nameWord, ...argumentWords] = command.kind === 'simple' ? command.words : [];
  const isPrinting = nameWord !== undefined && PRINTING_COMMANDS.has(getBaseName(getUnquotedText(nameWord)));
  const inputWords = command.redirections.flatMap(({ operator, target, hereDocument }) =>
    operator === '<<<' ? target : (hereDocument?.body ?? []),
  );
  return isPrinting ? argumentWords : inputWords;
}

/** Returns true if `line` emits text that was typed into it, as `echo 14` does and `echo $HOME` does not. */
export function emitsLiteralText(line: string): boolean {
  const wordLists = listCommands(line).map(listEmittedWords);
  return wordLists.some((words) => words.length > 0 && !words.some(isComputedWord));
}

function listWordTexts(command: Command): string[] {
  return command.kind === 'simple' ? command.words.map(({ text }) => text) : [];
}

export function getUnorderedKey(words: readonly string[]): string {
  return JSON.stringify([...words].sort());
}

/**
 * Returns a distractor that `line` adds to a command of `acceptedLines`, such as the `$` in `pwd $`. The outcome cannot
 * show it if the command ignores it. Distractors are the `tokens`, other than options, that no accepted line uses.
 */
export function findSurplusToken(
  line: string,
  acceptedLines: readonly string[],
  tokens: readonly string[],
): string | undefined {
  if (acceptedLines.includes(line)) {
    return undefined;
  }
  const acceptedWordLists = acceptedLines.flatMap(listCommands).map(listWordTexts);
  const acceptedKeys = acceptedWordLists.map(getUnorderedKey);
  const acceptedWords = acceptedWordLists.flat();
  const isDistractor = (word: string): boolean =>
    tokens.includes(word) && !word.startsWith('-') && !acceptedWords.includes(word);
  const isAcceptedWithoutDistractors = (words: string[]): boolean =>
    acceptedKeys.includes(getUnorderedKey(words.filter((word) => !isDistractor(word))));
  return listCommands(line).map(listWordTexts).filter(isAcceptedWithoutDistractors).flat().find(isDistractor);
}
