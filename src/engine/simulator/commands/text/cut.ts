import { decodeBytes, encodeBytes } from '../../../filesystem/utf8';
import { getOptionValue, getOptionValues, hasOption, type Invocation } from '../../../invocation/invocation';
import { type CommandRun, defineCommand } from '../support/define-command';
import { skipDelimitedFields } from '../support/fields';
import { getInputPaths, readInput } from '../support/input-files';
import { getLineTerminator, joinLines, splitLines } from '../support/lines';
import { quoteLabel } from '../support/quoting';
import { consumeItemSteps } from '../support/step-costs';
import { complementRanges, type IndexRange, parseRangeList } from './range-list';

/** Scans `line` only as far as the last range, and copies only the selected fields. */
function cutFields(line: string, ranges: readonly IndexRange[], delimiter: string): string {
  let output: string | undefined;
  let fieldIndex = 0;
  let offset = 0;
  for (const { start, end } of ranges) {
    const startOffset = skipDelimitedFields(line, delimiter, offset, start - fieldIndex);
    if (startOffset > line.length) {
      break;
    }
    offset = skipDelimitedFields(line, delimiter, startOffset, end - start);
    fieldIndex = end;
    const text = line.slice(startOffset, offset - 1);
    output = output === undefined ? text : output + delimiter + text;
  }
  return output ?? '';
}

/** An empty value stands for NUL. */
function getDelimiter(invocation: Invocation, optionName: string): string | undefined {
  const value = getOptionValue(invocation, optionName);
  return value === '' ? '\0' : value;
}

function createFieldCutter(ranges: readonly IndexRange[], invocation: Invocation): (lines: string[]) => string[] {
  const delimiter = getDelimiter(invocation, '--delimiter') ?? '\t';
  const outputDelimiter = getDelimiter(invocation, '--output-delimiter') ?? delimiter;
  const cutLine = (line: string): string => {
    const text = line.includes(delimiter) ? cutFields(line, ranges, delimiter) : line;
    return outputDelimiter === delimiter ? text : text.split(delimiter).join(outputDelimiter);
  };
  return hasOption(invocation, '--only-delimited')
    ? (lines) => lines.filter((line) => line.includes(delimiter)).map(cutLine)
    : (lines) => lines.map(cutLine);
}

/** GNU cut counts bytes for `-c` too. */
function createByteCutter(ranges: readonly IndexRange[], invocation: Invocation): (lines: string[]) => string[] {
  const outputDelimiter = encodeBytes(getDelimiter(invocation, '--output-delimiter') ?? '');
  const cutBytes = (bytes: string): string =>
    ranges
      .filter(({ start }) => start < bytes.length)
      .map(({ start, end }) => bytes.slice(start, end))
      .join(outputDelimiter);
  return (lines) => lines.map((line) => decodeBytes(cutBytes(encodeBytes(line))));
}

function findUsageError(invocation: Invocation, listCount: number): string | undefined {
  if (encodeBytes(getOptionValue(invocation, '--delimiter') ?? '').length > 1) {
    return 'the delimiter must be a single character';
  }
  if (listCount !== 1) {
    return listCount === 0
      ? 'you must specify a list of bytes, characters, or fields'
      : 'only one list may be specified';
  }
  if (hasOption(invocation, '--fields')) {
    return undefined;
  }
  if (hasOption(invocation, '--delimiter')) {
    return 'an input delimiter may be specified only when operating on fields';
  }
  return hasOption(invocation, '--only-delimited')
    ? 'suppressing non-delimited lines makes sense\n\tonly when operating on fields'
    : undefined;
}

function runCut({ invocation, context, diagnostics }: CommandRun): number {
  const lists = ['--fields', '--characters', '--bytes'].flatMap((name) => getOptionValues(invocation, name));
  const usageError = findUsageError(invocation, lists.length);
  if (usageError) {
    return diagnostics.reportUsageError(usageError);
  }
  const isByField = hasOption(invocation, '--fields');
  const list = parseRangeList(lists[0] ?? '', isByField ? 'field' : 'byte');
  if ('error' in list) {
    return diagnostics.reportUsageError(list.error);
  }
  const ranges = hasOption(invocation, '--complement') ? complementRanges(list.ranges) : list.ranges;
  const cutLines = isByField ? createFieldCutter(ranges, invocation) : createByteCutter(ranges, invocation);
  const terminator = getLineTerminator(invocation);
  for (const path of getInputPaths(invocation.operands)) {
    const content = readInput(path, context);
    if (content.ok) {
      const lines = splitLines(content.value, terminator);
      consumeItemSteps(lines.length, context);
      context.stdout.write(joinLines(cutLines(lines), terminator));
    } else {
      diagnostics.reportErrno(quoteLabel(path), content.errno);
    }
  }
  return diagnostics.exitCode;
}

export const CUT_COMMAND = defineCommand(runCut, {
  simulatedOptions: ['-f', '-c', '-b', '-d', '-s', '-n', '-z', '--complement', '--output-delimiter'],
});
