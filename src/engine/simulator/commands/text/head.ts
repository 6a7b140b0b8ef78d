import { createTextInput, type InputStream } from '../../streams';
import { type CommandRun, defineCommand } from '../support/define-command';
import { findMisplacedDigit, type RangeSelector, readExcerptSize, writeExcerpts } from './excerpt';

const PIPE_READ_LENGTH = 1024;

const selectHead: RangeSelector = ({ sign, count }, length) => [0, sign === '-' ? Math.max(0, length - count) : count];

/** Rewrites a first argument in the traditional syntax, such as `-5`, `-20c` or `-1k`. */
function rewriteTraditionalCount(args: readonly string[]): readonly string[] {
  const [, count, multiplier, unit, letters = ''] = /^-(\d+([bkm])?)([cl])?([qv]*)$/.exec(args[0] ?? '') ?? [];
  const isByteCount = unit ? unit === 'c' : multiplier !== undefined;
  return count === undefined ? args : [`-${letters}${isByteCount ? 'c' : 'n'}`, count, ...args.slice(1)];
}

/**
 * Reads only as much of `stdin` as GNU head consumes: exactly `lineCount` lines of a file, or those lines and at least
 * one buffer of a pipe. This is what lets head end an endless writer.
 */
function consumeLines(stdin: InputStream, lineCount: number): InputStream {
  const minLength = stdin.kind === 'pipe' ? PIPE_READ_LENGTH : 0;
  let text = '';
  for (let index = 0; index < lineCount || text.length < minLength; index += 1) {
    const line = stdin.readLine();
    if (line === undefined) {
      break;
    }
    text += line;
  }
  return createTextInput(text, stdin);
}

function runHead(run: CommandRun): number {
  const misplacedDigit = findMisplacedDigit(run);
  if (misplacedDigit !== undefined) {
    return run.diagnostics.reportUsageError(`invalid trailing option -- ${misplacedDigit}`);
  }
  const size = readExcerptSize(run);
  if (size?.unit === 'lines' && size.sign !== '-' && run.invocation.operands.length === 0) {
    const stdin = consumeLines(run.context.stdin, size.count);
    writeExcerpts(size, selectHead, { ...run, context: { ...run.context, stdin } });
  } else if (size) {
    writeExcerpts(size, selectHead, run);
  }
  return run.diagnostics.exitCode;
}

export const HEAD_COMMAND = defineCommand(runHead, {
  simulatedOptions: ['-n', '-c', '-q', '-v'],
  normalizeArguments: rewriteTraditionalCount,
});
