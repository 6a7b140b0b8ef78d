import { expandBraceWord } from '../../invocation/brace-words';
import type { DoubleQuotedPart, Word, WordPart } from '../../syntax/nodes';
import { listNestedParts } from '../../syntax/walk-script';
import { getUnquotedText, isCommentSubstitution, isPlainWord, isTextPart } from '../../syntax/word-value';
import { formatCode, formatCodeList } from '../../text/prose';
import type { SyntaxStep } from '../explanation';
import { describeGlob } from './describe-glob';
import { describeParameter } from './describe-parameter';
import { describeEscapes, describeQuotes } from './describe-quoting';
import { createStep } from './syntax-step';

const BRACE_SEQUENCE_PATTERN = /^\{(-?\w+)\.\.(-?\w+)(?:\.\.(-?\d+))?\}$/;
const NUMERIC_PARAMETER_PATTERN = /^\$(?:[?$!#]$|\{#|RANDOM|UID)/;
const FILE_SUBSTITUTION_PATTERN = /^\$\( ?< ?[^\s<(|;&]+ ?\)$/;
const POWERSHELL_VARIABLE_PATTERN = /^"?\$\{?env:[a-z]/i;
const POWERSHELL_VARIABLE_DESCRIPTION =
  'In PowerShell, `env:` marks an environment variable. Bash does not read it that way.';

const TILDE_DIRECTORIES = new Map([
  ['', 'your home folder'],
  ['+', 'your current folder'],
  ['-', 'the folder you were in before'],
]);

function describeBraces(text: string): string {
  const [, first, last, increment] = BRACE_SEQUENCE_PATTERN.exec(text) ?? [];
  if (first !== undefined && last !== undefined) {
    const steps = increment === undefined ? '' : `, in steps of ${increment}`;
    return `Expands to one copy of the word for each value from ${formatCode(first)} to ${formatCode(last)}${steps}.`;
  }
  return text.includes(',')
    ? 'Expands to one copy of the word for each choice between the commas.'
    : 'Bash leaves these braces as they are, because it only counts between plain numbers or letters.';
}

function describeCommandSubstitution(part: WordPart): string {
  if (isCommentSubstitution(part)) {
    return 'Holds only a comment, so it expands to nothing.';
  }
  return FILE_SUBSTITUTION_PATTERN.test(part.text)
    ? 'Expands to the text of the file.'
    : 'Runs the inner command first, and expands to what it prints.';
}

function describeExpansion(part: WordPart): string | undefined {
  switch (part.kind) {
    case 'parameter':
      return describeParameter(part);
    case 'tilde':
      return `Expands to ${TILDE_DIRECTORIES.get(part.suffix) ?? `the home folder of the user ${formatCode(part.suffix)}`}.`;
    case 'brace':
      return describeBraces(part.text);
    case 'arithmetic':
      return 'Expands to the result of this calculation, in whole numbers.';
    case 'command-substitution':
      return describeCommandSubstitution(part);
    case 'process-substitution':
      return part.operator === '<'
        ? 'Runs the inner command, and expands to a temporary file name from which its output can be read.'
        : 'Runs the inner command, and expands to a temporary file name that leads to its input.';
    default:
      return undefined;
  }
}

function isSubjectToSplitting(part: WordPart): boolean {
  return part.kind === 'parameter'
    ? !NUMERIC_PARAMETER_PATTERN.test(part.text)
    : part.kind === 'command-substitution' && !isCommentSubstitution(part);
}

function describeDoubleQuoted(part: DoubleQuotedPart): SyntaxStep[] {
  const [firstChild, ...otherChildren] = part.parts;
  const expansion = firstChild && otherChildren.length === 0 ? describeExpansion(firstChild) : undefined;
  if (!firstChild || expansion === undefined) {
    return [createStep(part, 'string', describeQuotes(part)), ...describeParts(part.parts, false)];
  }
  return [
    createStep(part, 'expansion', `${expansion} ${describeQuotes(part)}`),
    ...describeParts(listNestedParts(firstChild), false),
  ];
}

function describeParts(parts: WordPart[], isSplit: boolean): SyntaxStep[] {
  return parts.flatMap((part) => {
    if (part.kind === 'double-quoted') {
      return describeDoubleQuoted(part);
    }
    if (part.kind === 'single-quoted' || part.kind === 'ansi-c-quoted') {
      return createStep(part, 'string', describeQuotes(part));
    }
    const expansion = describeExpansion(part);
    if (expansion === undefined) {
      return [];
    }
    const splitting =
      isSplit && isSubjectToSplitting(part) ? ' Without quotes, bash splits the result at any spaces.' : '';
    return [createStep(part, 'expansion', expansion + splitting), ...describeParts(listNestedParts(part), false)];
  });
}

/** Names the words that `a.{js,css}` becomes. A sequence reads better as its range, which `describeBraces` gives. */
function describeBraceChoices(word: Word): SyntaxStep[] {
  const texts = (word.text.includes(',') ? expandBraceWord(word) : undefined)?.map(getUnquotedText) ?? [];
  return texts.length > 1
    ? [createStep(word, 'expansion', `The braces expand to ${texts.length} words: ${formatCodeList(texts)}.`)]
    : [];
}

function describeWordEscapes(word: Word): SyntaxStep[] {
  const escapes = word.parts.filter(isTextPart).filter(({ kind }) => kind === 'escape');
  const [firstEscape] = escapes;
  if (!firstEscape) {
    return [];
  }
  // A here-document is one word, which is too long to head a step.
  const token = word.text.includes('\n') ? firstEscape : word;
  return [createStep(token, 'string', describeEscapes(escapes, firstEscape === word.parts[0]))];
}

/**
 * Returns a step for each quote and expansion in `word`. `isArgument` is false where the shell does no word splitting
 * or pathname expansion, as in an assignment or `[[ ]]`.
 */
export function describeWord(word: Word, isArgument: boolean): SyntaxStep[] {
  if (isPlainWord(word)) {
    return [];
  }
  if (POWERSHELL_VARIABLE_PATTERN.test(word.text)) {
    return [createStep(word, 'expansion', POWERSHELL_VARIABLE_DESCRIPTION)];
  }
  const braceSteps = isArgument ? describeBraceChoices(word) : [];
  const hasOtherBraces = isArgument && braceSteps.length === 0;
  return [
    ...describeWordEscapes(word),
    ...braceSteps,
    ...describeParts(hasOtherBraces ? word.parts : word.parts.filter(({ kind }) => kind !== 'brace'), isArgument),
    ...(isArgument ? describeGlob(word) : []),
  ];
}
