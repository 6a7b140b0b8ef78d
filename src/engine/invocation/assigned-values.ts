import type { Assignment, SimpleCommand, Word } from '../syntax/nodes';
import {
  createPlainWord,
  flattenWordParts,
  getLiteralValue,
  getUnquotedText,
  isAssignmentWord,
} from '../syntax/word-value';

/** Bounds the work for each use of a variable. */
const MAX_VALUE_LENGTH = 200;
const LEADING_VARIABLE_PATTERN = /^\$(?:(\w+)|\{(\w+)\})/;
const SUBSTITUTION_PATTERN = /\$\(|`/;

/** Maps a variable name to the word that the script last assigned to it. */
export type AssignedValues = Map<string, Word>;

/** Returns the assignments before the command name and the arguments of `export`, `local` and the like. */
export function listAssignments({ assignments, words }: SimpleCommand): Assignment[] {
  return words.some(isAssignmentWord)
    ? [...assignments, ...words.flatMap(({ assignment }) => assignment ?? [])]
    : assignments;
}

export function recordAssignedValues(command: SimpleCommand, assignedValues: AssignedValues): void {
  listAssignments(command).forEach(({ name, value, isAppend }) => {
    if (isAppend || Array.isArray(value) || value.text.length > MAX_VALUE_LENGTH) {
      assignedValues.delete(name);
    } else {
      assignedValues.set(name, value);
    }
  });
}

/** Returns the word assigned to `name` if `word` is exactly `$name`, quoted or not. */
export function findAssignedValue(word: Word, assignedValues: AssignedValues): Word | undefined {
  const [part, ...otherParts] = flattenWordParts(word);
  const isPlainVariable = part?.kind === 'parameter' && !part.operation && !part.prefix && otherParts.length === 0;
  return isPlainVariable ? assignedValues.get(part.name) : undefined;
}

/** Splits a variable with a literal value into words at the span of `word`. Returns no words for any other `word`. */
export function expandLiteralVariable(word: Word, assignedValues: AssignedValues): Word[] {
  const valueWord = findAssignedValue(word, assignedValues);
  const fields = (valueWord && getLiteralValue(valueWord))?.match(/\S+/g) ?? [];
  return fields.map((text) => createPlainWord(text, word.span));
}

/** Replaces the variable at the start of `path` with the value that the script assigns to it, unless it is computed. */
export function expandPathVariable(path: string, assignedValues: AssignedValues): string {
  if (!path.startsWith('$')) {
    return path;
  }
  return path.replace(LEADING_VARIABLE_PATTERN, (variable, name: string | undefined, bracedName: string) => {
    const valueWord = assignedValues.get(name ?? bracedName);
    return valueWord && !SUBSTITUTION_PATTERN.test(valueWord.text) ? getUnquotedText(valueWord) : variable;
  });
}
