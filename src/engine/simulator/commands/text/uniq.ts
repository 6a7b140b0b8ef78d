import { encodeBytes } from '../../../filesystem/utf8';
import { hasOption, type Invocation } from '../../../invocation/invocation';
import { splitIntoSpans } from '../../../syntax/span';
import { foldAsciiCase } from '../support/comparators';
import { type CommandRun, defineCommand } from '../support/define-command';
import { skipBlankSeparatedFields } from '../support/fields';
import { readInput, STDIN_OPERAND, STDOUT_OPERAND } from '../support/input-files';
import { getLineTerminator, joinLines, splitLines } from '../support/lines';
import { readCount } from '../support/option-values';
import { quoteLabel, quoteName, quoteText } from '../support/quoting';
import type { IndexRange } from './range-list';

const COUNT_WIDTH = 7;

/** Returns the function that extracts the compared part of each line. */
function readKeyExtractor(run: CommandRun): (lines: string[]) => string[] {
  const fieldCount = readCount('--skip-fields', (text) => `${text}: invalid number of fields to skip`, run) ?? 0;
  const start = readCount('--skip-chars', (text) => `${text}: invalid number of bytes to skip`, run) ?? 0;
  const length = readCount('--check-chars', (text) => `${text}: invalid number of bytes to compare`, run) ?? Infinity;
  const shouldIgnoreCase = hasOption(run.invocation, '--ignore-case');
  return (lines) => {
    const remainders =
      fieldCount > 0 ? lines.map((line) => line.slice(skipBlankSeparatedFields(line, fieldCount))) : lines;
    const keys =
      start > 0 || length < Infinity
        ? remainders.map((text) => encodeBytes(text).slice(start, start + length))
        : remainders;
    return shouldIgnoreCase ? keys.map(foldAsciiCase) : keys;
  };
}

function groupAdjacentKeys(keys: readonly string[]): IndexRange[] {
  return splitIntoSpans(keys.length, (index) => keys[index] !== keys[index - 1]);
}

function formatGroups(lines: readonly string[], groups: readonly IndexRange[], invocation: Invocation): string[] {
  const shouldKeepUnique = !hasOption(invocation, '--repeated');
  const shouldKeepRepeated = !hasOption(invocation, '--unique');
  if (hasOption(invocation, '-D')) {
    // With `--unique`, only the last line of each group is dropped.
    return groups
      .filter(({ start, end }) => end - start > 1)
      .flatMap(({ start, end }) => lines.slice(start, shouldKeepRepeated ? end : end - 1));
  }
  const keptGroups = groups.filter(({ start, end }) => (end - start === 1 ? shouldKeepUnique : shouldKeepRepeated));
  return hasOption(invocation, '--count')
    ? keptGroups.map(({ start, end }) => `${String(end - start).padStart(COUNT_WIDTH)} ${lines[start]}`)
    : keptGroups.map(({ start }) => lines[start] ?? '');
}

function writeOutput(path: string, text: string, { context, diagnostics }: CommandRun): number {
  if (path === STDOUT_OPERAND) {
    context.stdout.write(text);
    return 0;
  }
  const result = context.filesystem.writeFile(path, text);
  return result.ok ? 0 : diagnostics.reportErrno(quoteLabel(path), result.errno);
}

function runUniq(run: CommandRun): number {
  const { invocation, context, diagnostics } = run;
  const [inputPath = STDIN_OPERAND, outputPath = STDOUT_OPERAND, extraOperand] = invocation.operands;
  if (extraOperand !== undefined) {
    return diagnostics.reportUsageError(`extra operand ${quoteText(extraOperand)}`);
  }
  if (hasOption(invocation, '--count') && hasOption(invocation, '-D')) {
    return diagnostics.reportUsageError('printing all duplicated lines and repeat counts is meaningless');
  }
  const extractKeys = readKeyExtractor(run);
  if (diagnostics.hasFailed()) {
    return diagnostics.exitCode;
  }
  const content = readInput(inputPath, context);
  if (!content.ok) {
    return content.errno === 'EISDIR'
      ? diagnostics.reportError(`error reading ${quoteName(inputPath)}`)
      : diagnostics.reportErrno(quoteLabel(inputPath), content.errno);
  }
  // uniq truncates its output file before it reads, which empties a file that is also the input.
  const text =
    outputPath !== STDOUT_OPERAND && context.filesystem.isSameFile(inputPath, outputPath) ? '' : content.value;
  const terminator = getLineTerminator(invocation);
  const lines = splitLines(text, terminator);
  const groups = groupAdjacentKeys(extractKeys(lines));
  return writeOutput(outputPath, joinLines(formatGroups(lines, groups, invocation), terminator), run);
}

export const UNIQ_COMMAND = defineCommand(runUniq, {
  simulatedOptions: ['-c', '-d', '-D', '-u', '-i', '-f', '-s', '-w', '-z'],
});
