import { getOptionValue } from '../../../invocation/invocation';
import { chainComparators, type Comparator, compareValues } from '../support/comparators';
import { type CommandRun, defineCommand } from '../support/define-command';
import { getInputPaths, readInput, STDIN_OPERAND } from '../support/input-files';
import { getLineTerminator, joinLines, splitLines } from '../support/lines';
import { quoteLabel, quoteName } from '../support/quoting';
import { consumeItemSteps } from '../support/step-costs';
import { createKeyComparator } from './key-comparator';
import { extractKeyText, getKeyModifiers } from './sort-key';
import { readSortSettings, type SortSettings } from './sort-settings';

const DISORDER_EXIT_CODE = 1;

/** Returns a comparator of indexes into `lines`. */
function createLineComparator(lines: readonly string[], settings: SortSettings): Comparator<number> {
  const { keys, fieldSeparator, isStable, isReversed, randomSeed } = settings;
  const comparators = keys.map((key) => {
    const keyTexts = lines.map((line) => extractKeyText(line, key, fieldSeparator));
    return createKeyComparator(keyTexts, getKeyModifiers(key), randomSeed);
  });
  if (keys.length === 0 || !isStable) {
    comparators.push((left, right) => (isReversed ? -1 : 1) * compareValues(lines[left] ?? '', lines[right] ?? ''));
  }
  return chainComparators(comparators);
}

function sortLines(lines: readonly string[], settings: SortSettings): string[] {
  // The built-in order needs no comparator calls, which are slow without a JIT compiler.
  if (settings.keys.length === 0) {
    return [...(settings.isUnique ? new Set(lines) : lines)].sort();
  }
  const compareLines = createLineComparator(lines, settings);
  const isFirstOfItsKey = (index: number, position: number, indexes: number[]): boolean =>
    position === 0 || compareLines(indexes[position - 1] ?? index, index) !== 0;
  const sortedIndexes = [...lines.keys()].sort(compareLines);
  return (settings.isUnique ? sortedIndexes.filter(isFirstOfItsKey) : sortedIndexes).map((index) => lines[index] ?? '');
}

function checkOrder(lines: readonly string[], settings: SortSettings, { invocation, diagnostics }: CommandRun): number {
  const [path = STDIN_OPERAND, extraPath] = invocation.operands;
  const isQuiet = settings.checkMode === 'quiet';
  if (extraPath !== undefined) {
    return diagnostics.reportError(`extra operand ${quoteName(extraPath)} not allowed with ${isQuiet ? '-C' : '-c'}`);
  }
  const compareLines = createLineComparator(lines, settings);
  const disorderIndex = lines.findIndex((_line, index) => {
    const order = index === 0 ? -1 : compareLines(index - 1, index);
    return order > 0 || (order === 0 && settings.isUnique);
  });
  if (disorderIndex === -1) {
    return 0;
  }
  return isQuiet
    ? DISORDER_EXIT_CODE
    : diagnostics.reportError(`${path}:${disorderIndex + 1}: disorder: ${lines[disorderIndex]}`, DISORDER_EXIT_CODE);
}

/** Returns undefined after reporting the first input that cannot be read. */
function readLines({ invocation, context, diagnostics }: CommandRun): string[] | undefined {
  let lines: string[] = [];
  for (const path of getInputPaths(invocation.operands)) {
    const content = readInput(path, context);
    if (!content.ok) {
      diagnostics.reportErrno(
        `${content.errno === 'EISDIR' ? 'read failed' : 'cannot read'}: ${quoteLabel(path)}`,
        content.errno,
      );
      return undefined;
    }
    lines = lines.concat(splitLines(content.value, getLineTerminator(invocation)));
  }
  return lines;
}

function runSort(run: CommandRun): number {
  const { invocation, context, diagnostics } = run;
  const traditionalKey = invocation.operands.find((operand) => /^\+\d/.test(operand));
  if (traditionalKey !== undefined && !invocation.args.includes('--')) {
    return context.reportNotSimulated(`sort ${traditionalKey}`);
  }
  const settings = readSortSettings(run);
  const lines = diagnostics.hasFailed() ? undefined : readLines(run);
  if (!lines) {
    return diagnostics.exitCode;
  }
  consumeItemSteps(lines.length * (1 + settings.keys.length), context);
  if (settings.checkMode) {
    return checkOrder(lines, settings, run);
  }
  const text = joinLines(sortLines(lines, settings), getLineTerminator(invocation));
  const outputPath = getOptionValue(invocation, '--output');
  if (outputPath === undefined) {
    context.stdout.write(text);
    return 0;
  }
  const result = context.filesystem.writeFile(outputPath, text);
  return result.ok ? 0 : diagnostics.reportErrno(`open failed: ${quoteLabel(outputPath)}`, result.errno);
}

export const SORT_COMMAND = defineCommand(runSort, {
  usageExitCode: 2,
  simulatedOptions: [
    ...['-b', '-d', '-f', '-i', '-g', '-h', '-M', '-n', '-R', '-V', '--sort', '-r'],
    ...['-k', '-t', '-s', '-u', '-o', '-z', '-c', '-C', '--check'],
  ],
});
