import { splitLeadingVariable } from '../../invocation/assigned-values';
import type { Command, ForCommand, WhileCommand } from '../../syntax/nodes';
import { containsSpan, type Span } from '../../syntax/span';
import { getUnquotedText, hasPartOfKind } from '../../syntax/word-value';
import { appendToGroup } from './append-to-group';

/** Bounds the work for each use of a loop variable. */
const MAX_VALUE_COUNT = 4;

interface LoopVariable {
  /** The first items of a `for` loop, with their quotes removed. */
  values: string[];
  /** True if the items come from a wildcard, a command or standard input. */
  isUnbounded: boolean;
  bodySpan: Span;
}

/** Maps a variable name to the loops that assign it. */
export type LoopVariables = Map<string, LoopVariable[]>;

function createForLoopVariable({ words = [], body }: ForCommand): LoopVariable {
  return {
    values: words.slice(0, MAX_VALUE_COUNT).map(getUnquotedText),
    isUnbounded: words.some((word) => hasPartOfKind(word, 'glob') || hasPartOfKind(word, 'command-substitution')),
    bodySpan: body.span,
  };
}

/** Returns the `name` of `while read name`. */
function findReadVariableName({ condition }: WhileCommand): string | undefined {
  const command = condition.statements[0]?.pipelines[0]?.commands[0];
  return command?.kind === 'simple' && command.words[0]?.text === 'read' ? command.words.at(-1)?.text : undefined;
}

export function collectLoopVariables(commands: Command[]): LoopVariables {
  const loopVariables: LoopVariables = new Map();
  commands.forEach((command) => {
    if (command.kind === 'for') {
      appendToGroup(loopVariables, command.variableName, createForLoopVariable(command));
    } else if (command.kind === 'while') {
      const name = findReadVariableName(command);
      if (name !== undefined) {
        appendToGroup(loopVariables, name, { values: [], isUnbounded: true, bodySpan: command.body.span });
      }
    }
  });
  return loopVariables;
}

/** Returns the variable at the start of `path`, if a loop around `span` assigns it. */
export function findLoopVariable(path: string, span: Span, loopVariables: LoopVariables): LoopVariable | undefined {
  const variable = splitLeadingVariable(path);
  return variable && loopVariables.get(variable.name)?.find(({ bodySpan }) => containsSpan(bodySpan, span));
}

/** Returns `path` once for each known value of the loop variable at its start. */
export function expandLoopVariable(path: string, span: Span, loopVariables: LoopVariables): string[] {
  const values = findLoopVariable(path, span, loopVariables)?.values ?? [];
  const suffix = splitLeadingVariable(path)?.suffix ?? '';
  return values.map((value) => value + suffix);
}
