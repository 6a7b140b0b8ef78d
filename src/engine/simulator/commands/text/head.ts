import { type CommandRun, defineCommand } from '../support/define-command';
import { findMisplacedDigit, type RangeSelector, readExcerptSize, writeExcerpts } from './excerpt';

const selectHead: RangeSelector = ({ sign, count }, length) => [0, sign === '-' ? Math.max(0, length - count) : count];

/** Rewrites a first argument in the traditional syntax, such as `-5` or `-20c`. */
function rewriteTraditionalCount(args: readonly string[]): readonly string[] {
  const [, count, unit, letters = ''] = /^-(\d+)([cl]?)([qv]*)$/.exec(args[0] ?? '') ?? [];
  return count === undefined ? args : [`-${letters}${unit === 'c' ? 'c' : 'n'}`, count, ...args.slice(1)];
}

function runHead(run: CommandRun): number {
  const misplacedDigit = findMisplacedDigit(run);
  if (misplacedDigit !== undefined) {
    return run.diagnostics.reportUsageError(`invalid trailing option -- ${misplacedDigit}`);
  }
  const size = readExcerptSize(run);
  if (size) {
    writeExcerpts(size, selectHead, run);
  }
  return run.diagnostics.exitCode;
}

export const HEAD_COMMAND = defineCommand(runHead, {
  simulatedOptions: ['-n', '-c', '-q', '-v'],
  normalizeArguments: rewriteTraditionalCount,
});
