import type { LocatedInvocation, ScriptAnalysis } from '../../invocation/script-analysis';
import type { Command, SimpleCommand, Word } from '../../syntax/nodes';
import type { Span } from '../../syntax/span';
import { listAssignments } from '../../syntax/walk-script';
import { getUnquotedText, hasAssignmentPrefix, joinUnquotedTexts } from '../../syntax/word-value';

export interface VariableChange {
  name: string;
  /** The value with its quotes removed. Undefined for `unset`. */
  value: string | undefined;
  /** The words that hold the value. */
  words: Word[];
  isAppend: boolean;
  /** False if the change applies to one command only, as in `LANG=C sort`. */
  isPersistent: boolean;
  span: Span;
}

function hasAssignments(command: Command): command is SimpleCommand {
  return command.kind === 'simple' && listAssignments(command).length > 0;
}

function listShellAssignments(command: SimpleCommand): VariableChange[] {
  return listAssignments(command).map(({ name, value, isAppend, span }, index) => {
    const words = Array.isArray(value) ? value : [value];
    const isPersistent = command.words.length === 0 || index >= command.assignments.length;
    return { name, value: joinUnquotedTexts(words), words, isAppend, isPersistent, span };
  });
}

function parseAssignmentArgument(word: Word): VariableChange {
  const [name = '', ...valueParts] = getUnquotedText(word).split('=');
  return { name, value: valueParts.join('='), words: [word], isAppend: false, isPersistent: false, span: word.span };
}

function listArgumentChanges({ commandName, operands, argumentWords, span }: LocatedInvocation): VariableChange[] {
  if (commandName === 'unset') {
    return operands.map((name) => ({ name, value: undefined, words: [], isAppend: false, isPersistent: true, span }));
  }
  if (commandName === 'env' || commandName === 'sudo') {
    return argumentWords.filter((word) => hasAssignmentPrefix(getUnquotedText(word))).map(parseAssignmentArgument);
  }
  return [];
}

export function listVariableChanges({ commands, invocations }: ScriptAnalysis): VariableChange[] {
  return [
    ...commands.filter(hasAssignments).flatMap(listShellAssignments),
    ...invocations.flatMap(listArgumentChanges),
  ];
}
