import type { ParseError } from '../syntax/parse-error';
import { walkScript } from '../syntax/walk-script';
import { countMoves } from './count-moves';
import { findSyntaxHint } from './hints/find-hint';
import { type ParsedSource, parseSource, runParsedSource } from './interpreter/run-source';
import { reportSyntaxError } from './interpreter/syntax-errors';
import { formatUnfinishedNote, NOTES } from './notes';
import { LineStop, ShellExit } from './process/control-flow';
import { USAGE_EXIT_CODE } from './process/exit-codes';
import { createTerminalDescriptors } from './process/open-files';
import type { ShellProcess } from './process/shell-process';
import type { LineResult } from './shell-types';

type LineOutcome = Pick<LineResult, 'status' | 'exitCode' | 'moveCount'>;

/** A script may end inside a here-document, but an interactive shell waits for the delimiter. */
function findOpenHereDocument({ script, source }: ParsedSource): ParseError | undefined {
  let error: ParseError | undefined;
  if (source.text.includes('<<')) {
    walkScript(script, {
      visitCommand({ redirections }) {
        const open = redirections.find(({ hereDocument }) => hereDocument?.isTerminated === false);
        error ??= open && {
          kind: 'unclosed',
          opening: open.operator,
          expected: open.target.text,
          position: open.span.start,
        };
      },
    });
  }
  return error;
}

function rejectLine(error: ParseError, { source }: ParsedSource, shell: ShellProcess): LineOutcome {
  const { line } = shell.terminal;
  if (error.kind === 'unclosed' || error.kind === 'trailing-operator') {
    line.showNote(formatUnfinishedNote(error));
    return { status: 'unfinished', exitCode: USAGE_EXIT_CODE, moveCount: 0 };
  }
  line.hint = findSyntaxHint(source.text, error);
  return { status: 'syntax-error', exitCode: reportSyntaxError(error, undefined, shell), moveCount: 0 };
}

/** The terminal cannot close, so it drops the settings that would end or silence it again. */
function recoverFromExit(shell: ShellProcess): void {
  shell.options.delete('errexit');
  shell.descriptors = createTerminalDescriptors(shell.terminal);
  shell.terminal.line.showNote(NOTES.exit);
}

/** Parses and runs `text` as typed at the prompt of `shell`. Its output goes to `shell.terminal.line`. */
export function runTypedLine(text: string, shell: ShellProcess): LineOutcome {
  const { line, limits } = shell.terminal;
  let moveCount = 0;
  if (text.length > limits.maxLineLength) {
    line.showNote(NOTES.lineLength);
    return { status: 'stopped', exitCode: USAGE_EXIT_CODE, moveCount };
  }
  try {
    const parsed = parseSource({ text, name: shell.scriptName }, shell);
    const error = parsed.error ?? findOpenHereDocument(parsed);
    if (error) {
      return rejectLine(error, parsed, shell);
    }
    if (parsed.script.statements.length === 0) {
      return { status: 'blank', exitCode: shell.lastExitCode, moveCount };
    }
    moveCount = countMoves(parsed.script);
    return { status: 'completed', exitCode: runParsedSource(parsed, undefined, shell), moveCount };
  } catch (exception) {
    if (exception instanceof ShellExit) {
      recoverFromExit(shell);
      return { status: 'completed', exitCode: exception.exitCode, moveCount };
    }
    if (exception instanceof LineStop) {
      line.showNote(exception.note);
      return { status: 'stopped', exitCode: exception.exitCode, moveCount };
    }
    throw exception;
  }
}
