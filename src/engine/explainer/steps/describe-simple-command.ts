import type { Assignment, SimpleCommand, Word, WordPart } from '../../syntax/nodes';
import { mergeSpans } from '../../syntax/span';
import { listAssignmentWords } from '../../syntax/walk-script';
import { flattenWordParts, getUnquotedText, hasExpansion, hasOptionPrefix } from '../../syntax/word-value';
import { revealBlankText } from '../../text/hidden-characters';
import { formatCode, formatCount } from '../../text/prose';
import type { ShellStep, SyntaxStep, WordsStep } from '../explanation';
import { describeVariable } from './describe-parameter';
import { describeWord } from './describe-word';
import { createStep } from './syntax-step';

const COMPUTED_PART_KINDS = new Set<WordPart['kind']>(['parameter', 'command-substitution', 'arithmetic']);

function describeAssignedValue({ value }: Assignment): string {
  if (Array.isArray(value)) {
    return `a list made from ${formatCount(value.length, 'word')}`;
  }
  const text = getUnquotedText(value);
  if (text === '') {
    return 'empty text';
  }
  const isComputed = flattenWordParts(value).some(({ kind }) => COMPUTED_PART_KINDS.has(kind));
  return isComputed ? `the result of ${formatCode(text)}` : formatCode(text);
}

/** `scope` completes the sentence, as in " for `make` only". */
function describeAssignment(assignment: Assignment, scope: string): SyntaxStep[] {
  const { name, index, isAppend, span } = assignment;
  const value = describeAssignedValue(assignment);
  const variable = describeVariable(name);
  const target = index ? `item ${formatCode(index.text)} of the list ${variable}` : `the variable ${variable}`;
  const action = isAppend ? `Adds ${value} to the end of ${target}` : `Sets ${target} to ${value}`;
  return [
    createStep({ text: `${name}${isAppend ? '+=' : '='}`, span }, 'plain', `${action}${scope}.`),
    ...listAssignmentWords(assignment).flatMap((word) => describeWord(word, Array.isArray(assignment.value))),
  ];
}

function createWordItem(word: Word, nameWords: ReadonlySet<Word>): WordsStep['words'][number] {
  const text = revealBlankText(getUnquotedText(word));
  if (hasExpansion(word)) {
    return { text, role: 'expansion' };
  }
  if (nameWords.has(word)) {
    return { text, role: 'command' };
  }
  return { text, role: hasOptionPrefix(text) ? 'option' : 'plain' };
}

function createWordsStep(words: Word[], nameWords: ReadonlySet<Word>): WordsStep {
  const span = words.map((word) => word.span).reduce(mergeSpans);
  return { kind: 'words', span, words: words.map((word) => createWordItem(word, nameWords)) };
}

function describeArgument(word: Word): SyntaxStep[] {
  return word.assignment ? describeAssignment(word.assignment, '') : describeWord(word, true);
}

/** The `name=value` of `alias` is parsed and expanded like an assignment, but sets no variable. */
function describeAliasArgument(word: Word): SyntaxStep[] {
  return describeWord(word, word.assignment === undefined);
}

/** `nameWords` holds the name of every invocation, so that a wrapped command's name is marked too. */
export function describeSimpleCommand(
  { assignments, words }: SimpleCommand,
  label: string,
  nameWords: ReadonlySet<Word>,
): ShellStep[] {
  if (words.length === 0) {
    return assignments.flatMap((assignment) => describeAssignment(assignment, ' in this shell'));
  }
  const steps: ShellStep[] = [];
  assignments.forEach((assignment) => steps.push(...describeAssignment(assignment, `, for ${label} only`)));
  steps.push(createWordsStep(words, nameWords));
  const isAlias = words[0]?.text === 'alias';
  words.forEach((word) => steps.push(...(isAlias ? describeAliasArgument(word) : describeArgument(word))));
  return steps;
}
