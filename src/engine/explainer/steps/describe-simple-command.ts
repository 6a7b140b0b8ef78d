import type { SyntaxRole } from '../../syntax/highlight';
import type { Assignment, SimpleCommand, Word } from '../../syntax/nodes';
import { mergeSpans } from '../../syntax/span';
import { listAssignmentWords } from '../../syntax/walk-script';
import { getLiteralValue, getUnquotedText } from '../../syntax/word-value';
import { formatCode, formatCount } from '../../text/prose';
import type { ShellStep, SyntaxStep, WordsStep } from '../explanation';
import { describeVariable } from './describe-parameter';
import { describeWord } from './describe-word';
import { createStep } from './syntax-step';

function describeAssignedValue({ value }: Assignment): string {
  if (Array.isArray(value)) {
    return `a list made from ${formatCount(value.length, 'word')}`;
  }
  const text = getUnquotedText(value);
  return text === '' ? 'empty text' : formatCode(text);
}

/** `scope` completes the sentence, as in " for `make` only". */
function describeAssignment(assignment: Assignment, scope: string): SyntaxStep[] {
  const { name, isAppend, span } = assignment;
  const value = describeAssignedValue(assignment);
  const action = isAppend
    ? `Adds ${value} to the end of the variable ${describeVariable(name)}`
    : `Sets the variable ${describeVariable(name)} to ${value}`;
  return [
    createStep({ text: `${name}${isAppend ? '+=' : '='}`, span }, 'plain', `${action}${scope}.`),
    ...listAssignmentWords(assignment).flatMap((word) => describeWord(word, Array.isArray(assignment.value))),
  ];
}

function getWordRole(word: Word, nameWords: ReadonlySet<Word>): SyntaxRole {
  const value = getLiteralValue(word);
  if (value === undefined) {
    return 'expansion';
  }
  if (nameWords.has(word)) {
    return 'command';
  }
  return /^-./.test(value) ? 'option' : 'plain';
}

function listWords({ words }: SimpleCommand, nameWords: ReadonlySet<Word>): WordsStep[] {
  if (words.length === 0) {
    return [];
  }
  const span = words.map((word) => word.span).reduce(mergeSpans);
  return [
    {
      kind: 'words',
      span,
      words: words.map((word) => ({ text: getUnquotedText(word), role: getWordRole(word, nameWords) })),
    },
  ];
}

/** `nameWords` holds the name of every invocation, so that a wrapped command's name is marked too. */
export function describeSimpleCommand(
  command: SimpleCommand,
  label: string,
  nameWords: ReadonlySet<Word>,
): ShellStep[] {
  const scope = command.words.length > 0 ? `, for ${label} only` : ' in this shell';
  return [
    ...command.assignments.flatMap((assignment) => describeAssignment(assignment, scope)),
    ...listWords(command, nameWords),
    ...command.words.flatMap((word) =>
      word.assignment ? describeAssignment(word.assignment, '') : describeWord(word, true),
    ),
  ];
}
