import { hasOption, type Invocation } from '../../../invocation/invocation';
import { type CommandRun, defineCommand } from '../support/define-command';
import { readInput, STDIN_OPERAND, STDOUT_OPERAND } from '../support/input-files';
import { getLineTerminator, joinLines, splitBeforeBlanks, splitLines } from '../support/lines';
import { readCount } from '../support/option-values';
import { quoteLabel, quoteName, quoteText } from '../support/quoting';

const COUNT_WIDTH = 7;

/** Returns the function that extracts the compared part of a line. */
function readKeyExtractor(run: CommandRun): (line: string) => string {
  const fieldCount = readCount('--skip-fields', (text) => `${text}: invalid number of fields to skip`, run) ?? 0;
  const start = readCount('--skip-chars', (text) => `${text}: invalid number of bytes to skip`, run) ?? 0;
  const length = readCount('--check-chars', (text) => `${text}: invalid number of bytes to compare`, run) ?? Infinity;
  const shouldIgnoreCase = hasOption(run.invocation, '--ignore-case');
  return (line) => {
    const remainder = fieldCount > 0 ? splitBeforeBlanks(line).slice(fieldCount).join('') : line;
    const key = remainder.slice(start, start + length);
    return shouldIgnoreCase ? key.toUpperCase() : key;
  };
}

function groupAdjacentLines(lines: readonly string[], extractKey: (line: string) => string): string[][] {
  const groups: string[][] = [];
  let group: string[] = [];
  let groupKey: string | undefined;
  for (const line of lines) {
    const key = extractKey(line);
    if (key !== groupKey) {
      group = [];
      groupKey = key;
      groups.push(group);
    }
    group.push(line);
  }
  return groups;
}

function formatGroups(groups: readonly string[][], invocation: Invocation): string[] {
  const shouldKeepUnique = !hasOption(invocation, '--repeated') && !hasOption(invocation, '-D');
  const shouldKeepRepeated = !hasOption(invocation, '--unique');
  const keptGroups = groups.filter(({ length }) => (length === 1 ? shouldKeepUnique : shouldKeepRepeated));
  if (hasOption(invocation, '--count')) {
    return keptGroups.map((group) => `${String(group.length).padStart(COUNT_WIDTH)} ${group[0]}`);
  }
  return hasOption(invocation, '-D') ? keptGroups.flat() : keptGroups.flatMap((group) => group.slice(0, 1));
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
  const extractKey = readKeyExtractor(run);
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
  const text = inputPath === outputPath && inputPath !== STDIN_OPERAND ? '' : content.value;
  const terminator = getLineTerminator(invocation);
  const groups = groupAdjacentLines(splitLines(text, terminator), extractKey);
  return writeOutput(outputPath, joinLines(formatGroups(groups, invocation), terminator), run);
}

export const UNIQ_COMMAND = defineCommand(runUniq, {
  simulatedOptions: ['-c', '-d', '-D', '-u', '-i', '-f', '-s', '-w', '-z'],
});
