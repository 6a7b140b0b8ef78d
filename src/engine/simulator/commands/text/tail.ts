import { hasOption } from '../../../invocation/invocation';
import { INTERRUPTED_EXIT_CODE } from '../../process/exit-codes';
import { type CommandRun, defineCommand } from '../support/define-command';
import { STDIN_OPERAND } from '../support/input-files';
import { findMisplacedDigit, type RangeSelector, readExcerptSize, writeExcerpts } from './excerpt';

const FOLLOW_NOTE =
  'A real `tail -f` would now wait for new lines until you pressed Ctrl+C. Nothing else can add to a file here, so it has been stopped for you.';

const selectTail: RangeSelector = ({ sign, count }, length) => [
  Math.max(0, sign === '+' ? count - 1 : length - count),
  length,
];

/** Rewrites a first argument in the traditional syntax, such as `+3` or `-20f`, which allows at most one file. */
function rewriteTraditionalCount(args: readonly string[]): readonly string[] {
  const [firstArgument = '', ...otherArguments] = args;
  const [, count, unit, follow = ''] = /^([-+]\d+)([cl]?)(f?)$/.exec(firstArgument) ?? [];
  const isTraditional = count !== undefined && otherArguments.length <= 1 && !/^-./.test(otherArguments[0] ?? '');
  return isTraditional ? [`-${follow}${unit === 'c' ? 'c' : 'n'}`, count, ...otherArguments] : args;
}

function runTail(run: CommandRun): number {
  const { invocation, context, diagnostics } = run;
  const misplacedDigit = findMisplacedDigit(run);
  if (misplacedDigit !== undefined) {
    return diagnostics.reportError(`option used in invalid context -- ${misplacedDigit}`);
  }
  const size = readExcerptSize(run);
  if (!size) {
    return diagnostics.exitCode;
  }
  const readCount = writeExcerpts(size, selectTail, run);
  const hasFollowOption = ['-f', '-F', '--follow'].some((name) => hasOption(invocation, name));
  if (!hasFollowOption || invocation.operands.every((path) => path === STDIN_OPERAND)) {
    return diagnostics.exitCode;
  }
  if (readCount === 0 && !hasOption(invocation, '-F')) {
    return diagnostics.reportError('no files remaining');
  }
  context.showNote(FOLLOW_NOTE);
  return INTERRUPTED_EXIT_CODE;
}

export const TAIL_COMMAND = defineCommand(runTail, {
  simulatedOptions: ['-n', '-c', '-q', '-v', '-f', '-F', '--follow'],
  normalizeArguments: rewriteTraditionalCount,
});
