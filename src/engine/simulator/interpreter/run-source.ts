import type { Script, Statement } from '../../syntax/nodes';
import { type ParseResult, parseScript } from '../../syntax/parse-script';
import { CommandAbort } from '../process/control-flow';
import type { ShellProcess, SourceCode } from '../process/shell-process';
import { expandAliases } from './expand-aliases';
import { reportSyntaxError } from './syntax-errors';

export interface ParsedSource extends ParseResult {
  /** The source after alias expansion, which the spans of `script` index. */
  source: SourceCode;
}

const STEPS_PER_PARSED_CHARACTER = 0.1;

export function parseSource({ text, name }: SourceCode, shell: ShellProcess): ParsedSource {
  shell.consumeSteps(text.length * STEPS_PER_PARSED_CHARACTER);
  const result = parseScript(text);
  const expandedText = expandAliases(text, result.script, shell);
  return { ...(expandedText === text ? result : parseScript(expandedText)), source: { text: expandedText, name } };
}

/** Bash reads a script line by line, so the complete commands above a syntax error still run. */
function listRunnableStatements({ script, error, source }: ParsedSource): Statement[] {
  if (!error) {
    return script.statements;
  }
  const lineStart = source.text.slice(0, error.position).lastIndexOf('\n') + 1;
  const precedingLines = parseScript(source.text.slice(0, lineStart));
  return precedingLines.script.statements.slice(0, precedingLines.error ? -1 : undefined);
}

function groupByLine(statements: readonly Statement[], text: string): Script[] {
  const lines: Script[] = [];
  let previousEnd = 0;
  for (const statement of statements) {
    const currentLine = lines.at(-1);
    if (currentLine && !text.slice(previousEnd, statement.span.start).includes('\n')) {
      currentLine.statements.push(statement);
    } else {
      lines.push({ span: statement.span, statements: [statement] });
    }
    previousEnd = statement.span.end;
  }
  return lines;
}

function runTopLevelLine(line: Script, shell: ShellProcess): number {
  try {
    return shell.interpreter.runScript(line, shell);
  } catch (exception) {
    if (!(exception instanceof CommandAbort) || (exception.isFatal && !shell.isInteractive)) {
      throw exception;
    }
    shell.lastExitCode = 1;
    return shell.lastExitCode;
  }
}

/** `errorLocation` is the `location` of `reportSyntaxError`. */
export function runParsedSource(parsed: ParsedSource, errorLocation: string | undefined, shell: ShellProcess): number {
  return shell.runWithProperty('source', parsed.source, () => {
    let exitCode = 0;
    for (const line of groupByLine(listRunnableStatements(parsed), parsed.source.text)) {
      exitCode = shell.options.has('noexec') && !shell.isInteractive ? 0 : runTopLevelLine(line, shell);
    }
    return parsed.error ? reportSyntaxError(parsed.error, errorLocation, shell) : exitCode;
  });
}

export function runSource(source: SourceCode, errorLocation: string | undefined, shell: ShellProcess): number {
  return runParsedSource(parseSource(source, shell), errorLocation, shell);
}
