import { getInodeSize } from '../../../filesystem/inode';
import { getByteLength } from '../../../filesystem/utf8';
import { hasOption } from '../../../invocation/invocation';
import type { CommandContext } from '../../command';
import { type CommandRun, defineCommand } from '../support/define-command';
import { getDisplayWidth, TAB_WIDTH } from '../support/display-width';
import { getInputPaths, readInput, STDIN_OPERAND } from '../support/input-files';
import { quoteLabel, quoteName } from '../support/quoting';

interface Counter {
  optionName: string;
  isDefault?: boolean;
  countText: (text: string) => number;
  /** Defaults to addition. */
  combineCounts?: (total: number, count: number) => number;
}

/** The minimum column width if the size of some input is not known in advance. */
const UNKNOWN_SIZE_WIDTH = 7;

/** A control character neither starts nor ends a word. */
const WORD_PATTERN = /[^\s\0-\x1f\x7f-\x9f]\S*/g;

function formatRowName(path: string): string {
  return path.includes('\n') ? quoteName(path) : path;
}

function measureLine(line: string): number {
  return line
    .split('\t')
    .map(getDisplayWidth)
    .reduce((column, width) => column - (column % TAB_WIDTH) + TAB_WIDTH + width);
}

/** In the order of the output columns. */
const COUNTERS: Counter[] = [
  { optionName: '--lines', isDefault: true, countText: (text) => text.split('\n').length - 1 },
  { optionName: '--words', isDefault: true, countText: (text) => text.match(WORD_PATTERN)?.length ?? 0 },
  { optionName: '--chars', countText: (text) => Array.from(text).length },
  { optionName: '--bytes', isDefault: true, countText: getByteLength },
  {
    optionName: '--max-line-length',
    countText: (text) => text.split(/[\n\r]/).reduce((maximum, line) => Math.max(maximum, measureLine(line)), 0),
    combineCounts: Math.max,
  },
];

/** No count can exceed the total size of the inputs, so the columns are as wide as that number. */
function getColumnWidth(paths: readonly string[], { filesystem, stdin }: CommandContext): number {
  const filePaths = paths.flatMap((path) => (path === STDIN_OPERAND ? (stdin.path ?? []) : path));
  const inodes = filePaths.flatMap((path) => filesystem.findInode(path) ?? []);
  const files = inodes.filter(({ kind }) => kind === 'file');
  const hasUnknownSize = filePaths.length < paths.length || files.length < inodes.length;
  const totalSize = files.reduce((sum, file) => sum + getInodeSize(file), 0);
  return Math.max(String(totalSize).length, hasUnknownSize ? UNKNOWN_SIZE_WIDTH : 0);
}

/** Returns undefined if the input gets no row. A directory gets a row of zeros after its error. */
function readText(path: string, { invocation, context, diagnostics }: CommandRun): string | undefined {
  if (path === '') {
    diagnostics.reportError('invalid zero-length file name');
    return undefined;
  }
  const content = readInput(path, context);
  if (content.ok) {
    return content.value;
  }
  diagnostics.reportErrno(quoteLabel(invocation.operands.length > 0 ? path : 'standard input'), content.errno);
  return content.errno === 'EISDIR' ? '' : undefined;
}

function runWc(run: CommandRun): number {
  const { invocation, context, diagnostics } = run;
  const requestedCounters = COUNTERS.filter(({ optionName }) => hasOption(invocation, optionName));
  const counters = requestedCounters.length > 0 ? requestedCounters : COUNTERS.filter(({ isDefault }) => isDefault);
  const paths = getInputPaths(invocation.operands);
  const width = paths.length === 1 && counters.length === 1 ? 0 : getColumnWidth(paths, context);
  const formatCounts = (counts: number[]): string => counts.map((count) => String(count).padStart(width)).join(' ');
  const rows: number[][] = [];
  for (const path of paths) {
    const text = readText(path, run);
    if (text !== undefined) {
      const counts = counters.map(({ countText }) => countText(text));
      rows.push(counts);
      context.stdout.write(
        `${formatCounts(counts)}${invocation.operands.length > 0 ? ` ${formatRowName(path)}` : ''}\n`,
      );
    }
  }
  if (paths.length > 1) {
    const totals = counters.map(({ combineCounts = (total, count) => total + count }, index) =>
      rows.reduce((total, row) => combineCounts(total, row[index] ?? 0), 0),
    );
    context.stdout.write(`${formatCounts(totals)} total\n`);
  }
  return diagnostics.exitCode;
}

export const WC_COMMAND = defineCommand(runWc, { simulatedOptions: COUNTERS.map(({ optionName }) => optionName) });
