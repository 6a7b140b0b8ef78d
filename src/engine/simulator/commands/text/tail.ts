import { hasAnyOption, hasOption } from '../../../invocation/invocation';
import { INTERRUPTED_EXIT_CODE } from '../../process/exit-codes';
import { type CommandRun, defineCommand } from '../support/define-command';
import { STDIN_OPERAND } from '../support/input-files';
import { DEFAULT_LINE_COUNT, findMisplacedDigit, type RangeSelector, readExcerptSize, writeExcerpts } from './excerpt';

const FOLLOW_NOTE =
  'In a real terminal, `tail -f` would now wait for new lines. Nothing else can add to a file here, so it stopped as if you had pressed Ctrl+C.';

/** `-` and `-c` keep their modern meanings. */
const TRADITIONAL_PATTERN = /^(?!-c?$)([-+])(\d+)?([bcl])?(f)?$/;

const selectTail: RangeSelector = ({ sign, count }, length) => [
  Math.max(0, sign === '+' ? count - 1 : length - count),
  length,
];

/** Rewrites a first argument in the traditional syntax, such as `+3` or `-20f`, which allows at most one file. */
function rewriteTraditionalCount(args: readonly string[]): readonly string[] {
  const [firstArgument = '', ...otherArguments] = args;
  const [, sign, digits = DEFAULT_LINE_COUNT, unit = 'l', follow = ''] = TRADITIONAL_PATTERN.exec(firstArgument) ?? [];
  const [secondArgument = ''] = otherArguments;
  const hasOnlyOneFile =
    secondArgument === '--' ? otherArguments.length <= 2 : otherArguments.length <= 1 && !/^-./.test(secondArgument);
  if (sign === undefined || !hasOnlyOneFile) {
    return args;
  }
  const count = `${sign}${digits}${unit === 'b' ? unit : ''}`;
  return [`-${follow}${unit === 'l' ? 'n' : 'c'}`, count, ...otherArguments];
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
  const hasFollowOption = hasAnyOption(invocation, ['-f', '-F', '--follow']);
  // With nothing to print, GNU tail does not open its files.
  if (size.count === 0 && size.sign !== '+' && !hasFollowOption) {
    return 0;
  }
  const readableInputCount = writeExcerpts(size, selectTail, run);
  if (!hasFollowOption || invocation.operands.every((path) => path === STDIN_OPERAND)) {
    return diagnostics.exitCode;
  }
  if (readableInputCount === 0 && !hasOption(invocation, '-F')) {
    return diagnostics.reportError('no files remaining');
  }
  context.showNote(FOLLOW_NOTE);
  return INTERRUPTED_EXIT_CODE;
}

export const TAIL_COMMAND = defineCommand(runTail, {
  simulatedOptions: ['-n', '-c', '-q', '-v', '-f', '-F', '--follow'],
  normalizeArguments: rewriteTraditionalCount,
});
