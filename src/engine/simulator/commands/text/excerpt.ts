import { decodeBytes, encodeBytes } from '../../../filesystem/utf8';
import { hasAnyName, isOptionNamed, type ParsedOption } from '../../../invocation/invocation';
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

export const DEFAULT_LINE_COUNT = 10;
const DEFAULT_SIZE: ExcerptSize = { unit: 'lines', sign: '', count: DEFAULT_LINE_COUNT };
const MAX_COUNT = 2 ** 64;

function parseExcerptSize(option: ParsedOption): ExcerptSize | { error: string } {
  const { value = '' } = option;
  const unit = isOptionNamed(option, '--bytes') ? 'bytes' : 'lines';
  const countText = value.replace(/^-/, '');
  const count = parseSize(countText);
  if (count === undefined || count > MAX_COUNT) {
    const reason = count === undefined ? '' : ': Value too large for defined data type';
    return { error: `invalid number of ${unit}: ${quoteText(countText)}${reason}` };
  }
  return { unit, sign: value.charAt(0), count };
}

/** Returns the size of the last `-n` or `-c`, or undefined after reporting the first invalid one. */
export function readExcerptSize({ invocation, diagnostics }: CommandRun): ExcerptSize | undefined {
  let size = DEFAULT_SIZE;
  for (const option of invocation.options.filter((candidate) => hasAnyName(candidate, ['--lines', '--bytes']))) {
    const result = parseExcerptSize(option);
    if ('error' in result) {
      diagnostics.reportError(result.error);
      return undefined;
    }
    size = result;
  }
  return size;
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
  let readableInputCount = 0;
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
      readableInputCount += 1;
    } else {
      diagnostics.reportErrno(`error reading ${quoteName(name)}`, content.errno);
    }
  }
  return readableInputCount;
}
