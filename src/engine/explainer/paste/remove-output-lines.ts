import { resolveCommandName } from '../../invocation/resolve-command-name';
import type { Manual } from '../../schema/manual-entry';
import type { Command, Statement } from '../../syntax/nodes';
import { compareBySpanStart, indexByOffset, sliceSpan, type Span } from '../../syntax/span';
import { hasOptionPrefix } from '../../syntax/word-value';
import type { Decoration } from './find-decorations';
import type { ParsedPaste } from './parse-paste';

const NO_FUNCTION_NAMES: ReadonlySet<string> = new Set();

/** Returns true if `span` is a whole line, and so has no prompt, and the line before does not end with a backslash. */
function isSeparateLine(span: Span, source: string): boolean {
  const start = source.lastIndexOf('\n', span.start) + 1;
  const newlineOffset = source.indexOf('\n', span.start);
  const line = source.slice(start, newlineOffset === -1 ? source.length : newlineOffset);
  return line.trim() === sliceSpan(source, span) && !source.slice(0, start).trimEnd().endsWith('\\');
}

function getOnlyCommand({ pipelines }: Statement): Command | undefined {
  return pipelines.length === 1 && pipelines[0]?.commands.length === 1 ? pipelines[0].commands[0] : undefined;
}

/** Output is a lone absolute path, or starts with a name that is not in the manual and has no option after it. */
function isProbableOutput(statement: Statement, manual: Manual): boolean {
  const command = getOnlyCommand(statement);
  const [nameWord, firstArgument] = command?.kind === 'simple' ? command.words : [];
  if (!nameWord || hasOptionPrefix(firstArgument?.text ?? '')) {
    return false;
  }
  if (nameWord.text.startsWith('/')) {
    return firstArgument === undefined;
  }
  const { resolution } = resolveCommandName(nameWord, manual, NO_FUNCTION_NAMES);
  return resolution === 'unknown' || resolution === 'case-variant';
}

/** Turns the statements after a prompt that are probably output, such as `v20.11.0`, into decorations. */
export function removeOutputLines(paste: ParsedPaste, manual: Manual): ParsedPaste {
  const { source, script, decorations, placeholderSpans } = paste;
  const prompt = decorations.find(({ kind }) => kind === 'prompt');
  if (!prompt || paste.error) {
    return paste;
  }
  const outputLines = script.statements
    .filter(({ span }) => span.start > prompt.span.end && isSeparateLine(span, source))
    .filter((statement) => isProbableOutput(statement, manual))
    .map(({ span }): Decoration => ({ kind: 'output', span }));
  const outputLinesByOffset = indexByOffset(outputLines, source.length);
  return {
    ...paste,
    script: { ...script, statements: script.statements.filter(({ span }) => !outputLinesByOffset[span.start]) },
    decorations: [...decorations, ...outputLines].sort(compareBySpanStart),
    placeholderSpans: placeholderSpans.filter(({ start }) => !outputLinesByOffset[start]),
  };
}
