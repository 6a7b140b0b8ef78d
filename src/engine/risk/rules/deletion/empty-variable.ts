import type { Command, ParameterPart, Word, WordPart } from '../../../syntax/nodes';
import { listOwnWords } from '../../../syntax/walk-script';
import { flattenWordParts, getUnquotedText, isTextPart } from '../../../syntax/word-value';
import { abbreviateText, formatCode } from '../../../text/prose';
import type { RiskContext } from '../../context/risk-context';
import { type DirectoryKind, getDirectoryKind } from '../../paths/directory-kind';
import type { Risk } from '../../risk';
import { listBulkDeletedPaths } from './deleted-paths';

const ALWAYS_SET_NAMES = ['HOME', 'PWD', 'USER', 'LOGNAME', 'UID', 'RANDOM', '$', '0'];
const DEFAULTING_OPERATORS = new Set([':-', ':=']);
const NON_EMPTY_EXPANSION_PATTERN = /^(?:(?:\$\(|`)(?:mktemp|pwd)|\$\{?(?:HOME|PWD))\b/;
const DIRECTORY_DESCRIPTIONS = new Map<DirectoryKind | undefined, string>([
  ['root', 'every folder on the computer'],
  ['home', 'your whole home folder'],
  ['all-homes', 'every user’s files'],
  ['system', 'part of the system'],
  ['working', 'everything in the folder you are in'],
]);

function isParameter(part: WordPart): part is ParameterPart {
  return part.kind === 'parameter';
}

/** Returns true for `${name:?}` and for `${name:-default}` with a default. */
function hasEmptinessGuard({ operation }: ParameterPart): boolean {
  return (
    operation !== undefined &&
    (operation.operator === ':?' ||
      (DEFAULTING_OPERATORS.has(operation.operator) && Boolean(operation.operands[0]?.text)))
  );
}

function isNeverEmpty(part: WordPart): boolean {
  if (isTextPart(part)) {
    return part.value !== '';
  }
  const isGuardedParameter = isParameter(part) && hasEmptinessGuard(part);
  return isGuardedParameter || part.kind === 'tilde' || NON_EMPTY_EXPANSION_PATTERN.test(part.text);
}

function isTestCommand(command: Command): boolean {
  const name = command.kind === 'simple' ? command.words[0]?.text : undefined;
  return command.kind === 'conditional' || name === '[' || name === 'test';
}

/** Returns the variable of a `for` loop, and the variables that a test such as `[ -n "$name" ]` examines. */
function listGuardedNames(command: Command): string[] {
  if (command.kind === 'for') {
    return [command.variableName];
  }
  const parts = isTestCommand(command) ? listOwnWords(command).flatMap(flattenWordParts) : [];
  return parts.filter(isParameter).map(({ name }) => name);
}

function collectNonEmptyNames({ commands, variableChanges }: RiskContext): Set<string> {
  const assignedNames = variableChanges
    .filter(({ words, isPersistent }) => isPersistent && words.flatMap(flattenWordParts).some(isNeverEmpty))
    .map(({ name }) => name);
  return new Set([...ALWAYS_SET_NAMES, ...assignedNames, ...commands.flatMap(listGuardedNames)]);
}

/** Returns undefined if `collapsedPath` is no broader than `path` and starts at the same directory. */
function describeCollapsedPath(collapsedPath: string, path: string): string | undefined {
  const description = DIRECTORY_DESCRIPTIONS.get(getDirectoryKind(collapsedPath));
  if (description !== undefined) {
    return description;
  }
  if (collapsedPath.startsWith('/') && !path.startsWith('/')) {
    return 'a different place, at the very top of the disk';
  }
  return /\/$|\/\/\*$/.test(collapsedPath) ? 'that whole folder rather than one thing inside it' : undefined;
}

function checkPath(word: Word, nonEmptyNames: Set<string>): Risk[] {
  const isPossiblyEmpty = (part: WordPart): boolean =>
    isParameter(part) && !nonEmptyNames.has(part.name) && !hasEmptinessGuard(part);
  const parts = flattenWordParts(word);
  const variable = parts.filter(isParameter).find(isPossiblyEmpty);
  if (!variable) {
    return [];
  }
  const collapsedPath = getUnquotedText({ parts: parts.filter((part) => !isPossiblyEmpty(part)) });
  const description = describeCollapsedPath(collapsedPath, getUnquotedText(word));
  if (!description) {
    return [];
  }
  return [
    {
      severity: 'danger',
      title: `If ${abbreviateText(/^[a-z_]/i.test(variable.name) ? variable.name : variable.text)} is empty`,
      reason: `The path becomes ${formatCode(collapsedPath)}, which is ${description}.`,
      saferWay: `Write ${formatCode(`\${${variable.name}:?}`)}, which stops the command if the variable is empty.`,
      span: variable.span,
    },
  ];
}

export function checkEmptyVariable(context: RiskContext): Risk[] {
  const words = context.invocations.flatMap(listBulkDeletedPaths).filter(({ text }) => text.includes('$'));
  if (words.length === 0) {
    return [];
  }
  const nonEmptyNames = collectNonEmptyNames(context);
  const firstWordsByText = new Map(words.reverse().map((word) => [word.text, word]));
  return [...firstWordsByText.values()].flatMap((word) => checkPath(word, nonEmptyNames));
}
