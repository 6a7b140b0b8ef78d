import type { SimpleCommand, Word } from '../syntax/nodes';
import type { Span } from '../syntax/span';
import { listAssignments } from '../syntax/walk-script';
import { createPlainWord, flattenWordParts, getLiteralValue, getUnquotedText } from '../syntax/word-value';

/** These bound the work for each use of a variable. */
const MAX_VALUE_LENGTH = 200;
const MAX_VALUE_COUNT = 8;

const LEADING_VARIABLE_PATTERN = /^\$(?:(\w+)|\{(\w+)\})/;
const SUBSTITUTION_PATTERN = /\$\(|`/;

interface AssignedValue {
  /** Undefined if the value is an array, is appended or exceeds `MAX_VALUE_LENGTH`. */
  word: Word | undefined;
  endOffset: number;
}

/** Maps a variable name to its last `MAX_VALUE_COUNT` assignments, oldest first. */
export type AssignedValues = Map<string, AssignedValue[]>;

export function recordAssignedValues(command: SimpleCommand, assignedValues: AssignedValues): void {
  listAssignments(command).forEach(({ name, value, isAppend, span }) => {
    const word = isAppend || Array.isArray(value) || value.text.length > MAX_VALUE_LENGTH ? undefined : value;
    const values = [...(assignedValues.get(name) ?? []), { word, endOffset: span.end }];
    assignedValues.set(name, values.slice(-MAX_VALUE_COUNT));
  });
}

/** Returns the word last assigned to `name` if `word` is exactly `$name`, quoted or not. */
export function findAssignedValue(word: Word, assignedValues: AssignedValues): Word | undefined {
  const [part, ...otherParts] = flattenWordParts(word);
  const isPlainVariable = part?.kind === 'parameter' && !part.operation && !part.prefix && otherParts.length === 0;
  return isPlainVariable ? assignedValues.get(part.name)?.at(-1)?.word : undefined;
}

/** Splits a variable with a literal value into words at the span of `word`. Returns no words for any other `word`. */
export function expandLiteralVariable(word: Word, assignedValues: AssignedValues): Word[] {
  const valueWord = findAssignedValue(word, assignedValues);
  const fields = (valueWord && getLiteralValue(valueWord))?.match(/\S+/g) ?? [];
  return fields.map((text) => createPlainWord(text, word.span));
}

/** Splits `$name/suffix` or `${name}/suffix`. Returns undefined if `path` does not start with a variable. */
export function splitLeadingVariable(path: string): { name: string; suffix: string } | undefined {
  const match = path.startsWith('$') ? LEADING_VARIABLE_PATTERN.exec(path) : null;
  return match ? { name: match[1] ?? match[2] ?? '', suffix: path.slice(match[0].length) } : undefined;
}

/** Replaces the variable at the start of `path` with the value that it has at `span`, unless that is computed. */
export function expandPathVariable(path: string, span: Span, assignedValues: AssignedValues): string {
  const variable = assignedValues.size > 0 ? splitLeadingVariable(path) : undefined;
  if (!variable) {
    return path;
  }
  const word = assignedValues.get(variable.name)?.findLast(({ endOffset }) => endOffset <= span.start)?.word;
  return word && !SUBSTITUTION_PATTERN.test(word.text) ? getUnquotedText(word) + variable.suffix : path;
}
