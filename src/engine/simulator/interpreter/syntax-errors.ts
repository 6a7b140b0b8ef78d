import type { ParseError } from '../../syntax/parse-error';
import { NOTES } from '../notes';
import { LineStop } from '../process/control-flow';
import { USAGE_EXIT_CODE } from '../process/exit-codes';
import type { ShellProcess } from '../process/shell-process';

/** Returns the quote or bracket that the lexer of bash would still be looking for. */
function getMissingDelimiter(error: ParseError): string | undefined {
  return error.kind === 'unclosed' && /^["'`$]/.test(error.opening) ? error.expected.charAt(0) : undefined;
}

function getEndLineNumber(shell: ShellProcess): number {
  const { text } = shell.source;
  return shell.getLineNumber(text.length) + (text.endsWith('\n') ? 0 : 1);
}

function describeBashError(error: ParseError, shell: ShellProcess): { lineNumber: number; messages: string[] } {
  const lineNumber = shell.getLineNumber(error.position);
  if (error.kind === 'unexpected-token') {
    const sourceLine = shell.source.text.split('\n')[lineNumber - 1];
    return { lineNumber, messages: [`syntax error near unexpected token \`${error.token}'`, `\`${sourceLine}'`] };
  }
  const delimiter = getMissingDelimiter(error);
  return delimiter === undefined
    ? { lineNumber: getEndLineNumber(shell), messages: ['syntax error: unexpected end of file'] }
    : { lineNumber, messages: [`unexpected EOF while looking for matching \`${delimiter}'`] };
}

function formatDashError(error: ParseError, shell: ShellProcess): string {
  if (error.kind === 'unexpected-token') {
    return `${shell.getLineNumber(error.position)}: Syntax error: "${error.token}" unexpected`;
  }
  const reason = getMissingDelimiter(error) ? 'Unterminated quoted string' : 'end of file unexpected';
  return `${shell.getLineNumber(shell.source.text.length)}: Syntax error: ${reason}`;
}

/**
 * Reports `error`, which is in `shell.source`, and returns the exit code. `location` precedes the line number; without
 * it, the message has the short form of a typed line.
 */
export function reportSyntaxError(error: ParseError, location: string | undefined, shell: ShellProcess): number {
  if (error.kind === 'nesting-limit') {
    throw new LineStop(NOTES.recursionLimit, USAGE_EXIT_CODE);
  }
  const { lineNumber, messages } = describeBashError(error, shell);
  if (shell.dialect === 'dash') {
    shell.stderr.write(`${shell.source.name}: ${formatDashError(error, shell)}\n`);
  } else if (location === undefined) {
    shell.stderr.write(`bash: ${messages[0]}\n`);
  } else {
    messages.forEach((message) => shell.stderr.write(`${location}: line ${lineNumber}: ${message}\n`));
  }
  return USAGE_EXIT_CODE;
}
