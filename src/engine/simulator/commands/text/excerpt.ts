import { decodeBytes, encodeBytes } from '../../../filesystem/utf8';
import { getOptionValue } from '../../../invocation/invocation';
import type { CommandRun } from '../support/define-command';
import { getInputPaths, readInput, STDIN_OPERAND } from '../support/input-files';
import { splitAfterNewlines } from '../support/lines';
import { findLastOption } from '../support/option-values';
import { quoteName, quoteText } from '../support/quoting';
import { parseSize } from '../support/sizes';

/** The value of `-n` or `-c` for `head` and `tail`. */
interface ExcerptSize {
  unit: 'lines' | 'bytes';
  /** The first character of the value, which changes its meaning if it is a sign. */
  sign: string;
  count: number;
}

/** Returns the start and end indexes of an excerpt in a text of `length` lines or bytes. */
export type RangeSelector = (size: ExcerptSize, length: number) => [start: number, end: number];

const DEFAULT_LINE_COUNT = '10';
const MAX_COUNT = 2 ** 64;

/** Returns undefined after reporting an invalid count. */
export function readExcerptSize({ invocation, diagnostics }: CommandRun): ExcerptSize | undefined {
  const unit = findLastOption(invocation, ['--lines', '--bytes']) === '--bytes' ? 'bytes' : 'lines';
  const text = getOptionValue(invocation, `--${unit}`) ?? DEFAULT_LINE_COUNT;
  const countText = text.replace(/^-/, '');
  const count = parseSize(countText);
  if (count === undefined || count > MAX_COUNT) {
    const reason = count === undefined ? '' : ': Value too large for defined data type';
    diagnostics.reportError(`invalid number of ${unit}: ${quoteText(countText)}${reason}`);
    return undefined;
  }
  return { unit, sign: text.charAt(0), count };
}

function sliceExcerpt(content: string, size: ExcerptSize, selectRange: RangeSelector): string {
  if (size.unit === 'bytes') {
    const bytes = encodeBytes(content);
    return decodeBytes(bytes.slice(...selectRange(size, bytes.length)));
  }
  const lines = splitAfterNewlines(content);
  return lines.slice(...selectRange(size, lines.length)).join('');
}

/** Returns the first digit of an option such as `-5`, which is valid only as the first argument. */
export function findMisplacedDigit({ invocation }: CommandRun): string | undefined {
  return invocation.options.find(({ name }) => /^-\d/.test(name))?.name.charAt(1);
}

/** Prints an excerpt of each input, under a header if there are several. Returns the number of inputs read. */
export function writeExcerpts(size: ExcerptSize, selectRange: RangeSelector, run: CommandRun): number {
  const { invocation, context, diagnostics } = run;
  const headerOption = findLastOption(invocation, ['--quiet', '--verbose']);
  const hasHeaders = headerOption ? headerOption === '--verbose' : invocation.operands.length > 1;
  let headerPrefix = '';
  let readCount = 0;
  for (const path of getInputPaths(invocation.operands)) {
    const name = path === STDIN_OPERAND ? 'standard input' : path;
    const content = readInput(path, context);
    if (!content.ok && content.errno !== 'EISDIR') {
      diagnostics.reportErrno(`cannot open ${quoteName(name)} for reading`, content.errno);
      continue;
    }
    if (hasHeaders) {
      context.stdout.write(`${headerPrefix}==> ${name} <==\n`);
      headerPrefix = '\n';
    }
    if (content.ok) {
      context.stdout.write(sliceExcerpt(content.value, size, selectRange));
      readCount += 1;
    } else {
      diagnostics.reportErrno(`error reading ${quoteName(name)}`, content.errno);
    }
  }
  return readCount;
}
