import { createTextInput, type InputStream } from '../../streams';
import { type CommandRun, defineCommand } from '../support/define-command';
import { findMisplacedDigit, type RangeSelector, readExcerptSize, writeExcerpts } from './excerpt';

const selectHead: RangeSelector = ({ sign, count }, length) => [0, sign === '-' ? Math.max(0, length - count) : count];

/** Rewrites a first argument in the traditional syntax, such as `-5` or `-20c`. */
function rewriteTraditionalCount(args: readonly string[]): readonly string[] {
  const [, count, unit, letters = ''] = /^-(\d+)([cl]?)([qv]*)$/.exec(args[0] ?? '') ?? [];
  return count === undefined ? args : [`-${letters}${unit === 'c' ? 'c' : 'n'}`, count, ...args.slice(1)];
}

/** Consumes only `lineCount` lines, because GNU head leaves the rest of a redirected file for the next reader. */
function takeLines(stdin: InputStream, lineCount: number): InputStream {
  const lines: string[] = [];
  while (lines.length < lineCount && lines.at(-1) !== '') {
    lines.push(stdin.readLine() ?? '');
  }
  return createTextInput(lines.join(''), stdin);
}

function runHead(run: CommandRun): number {
  const misplacedDigit = findMisplacedDigit(run);
  if (misplacedDigit !== undefined) {
    return run.diagnostics.reportUsageError(`invalid trailing option -- ${misplacedDigit}`);
  }
  const size = readExcerptSize(run);
  const isReadingRedirectedFile = run.invocation.operands.length === 0 && run.context.stdin.kind === 'file';
  if (size?.unit === 'lines' && size.sign !== '-' && isReadingRedirectedFile) {
    const stdin = takeLines(run.context.stdin, size.count);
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
