import type { Errno } from '../../../filesystem/errno';
import { type Inode, listChildNames } from '../../../filesystem/inode';
import { joinPath, normalizePath } from '../../../filesystem/path';
import { getOptionValue, hasOption } from '../../../invocation/invocation';
import type { CommandDefinition } from '../../command';
import { printProgramHelp } from '../../programs/check-options';
import type { Pattern } from '../regex/pattern';
import { type CommandRun, defineCommand } from '../support/define-command';
import { openDirectory } from '../support/directories';
import { getInputPaths, isOutputFile, readInput, STDIN_OPERAND } from '../support/input-files';
import { splitLines } from '../support/lines';
import { consumeEntrySteps } from '../support/step-costs';
import { createGrepOutput } from './grep-output';
import { GREP_USAGE_LINE, type GrepSettings, readGrepSettings } from './grep-settings';
import { hasPatternOperand, isEveryLineMatched, readPattern } from './read-pattern';
import { ResultPrinter } from './result-printer';

interface Search extends CommandRun {
  settings: GrepSettings;
  pattern: Pattern;
  printer: ResultPrinter;
  hasSelectedLine: boolean;
}

interface SearchInput {
  path: string;
  /** The name in the output. */
  name: string;
  isNameShown: boolean;
  /** Set for an entry of a searchable directory, which needs no second lookup. */
  entry?: { inode: Inode; absolutePath: string };
}

const NO_MATCH_EXIT_CODE = 1;

function isPrintingLines({ report }: GrepSettings): boolean {
  return report === 'lines' || report === 'matches';
}

/** `grep -q` succeeds at the first selected line, even after an error. */
function hasFinishedEarly({ hasSelectedLine, settings }: Search): boolean {
  return hasSelectedLine && settings.report === 'nothing';
}

function reportInputError(name: string, errno: Errno, { invocation, diagnostics }: Search): void {
  if (hasOption(invocation, '--no-messages')) {
    diagnostics.recordFailure();
  } else {
    diagnostics.reportErrno(name, errno);
  }
}

function selectLines(lines: readonly string[], { pattern, settings }: Search): number[] {
  const selectedIndexes: number[] = [];
  for (let index = 0; index < lines.length && selectedIndexes.length < settings.maxCount; index += 1) {
    if (pattern.isMatch(lines[index] ?? '') !== settings.isInverted) {
      selectedIndexes.push(index);
    }
  }
  return selectedIndexes;
}

function searchContent(content: string, { name, isNameShown }: SearchInput, search: Search): void {
  const { settings, pattern, printer, diagnostics } = search;
  const isBinary = settings.binaryFileAction !== 'print' && settings.lineTerminator === '\n' && content.includes('\0');
  const isSkipped = isBinary && settings.binaryFileAction === 'skip';
  const shouldSearchLines = !isSkipped && (settings.isInverted || pattern.hasCandidateMatch(content));
  const lines = shouldSearchLines ? splitLines(content, settings.lineTerminator) : [];
  const selectedIndexes = selectLines(lines, search);
  search.hasSelectedLine ||= selectedIndexes.length > 0;
  if (isBinary && selectedIndexes.length > 0 && isPrintingLines(settings)) {
    diagnostics.reportWarning(`${name}: binary file matches`);
  } else {
    printer.printResult({ name, isNameShown, lines, selectedIndexes });
  }
}

function searchDirectory({ path, name }: SearchInput, search: Search): void {
  const { filesystem } = search.context;
  const directory = openDirectory(path, filesystem);
  if (!directory.ok) {
    reportInputError(path, directory.errno, search);
    return;
  }
  consumeEntrySteps(directory.value.children.size, search.context);
  const isSearchable = filesystem.hasPermission(directory.value, 'execute');
  const isNameShown = search.settings.shouldShowNames ?? true;
  const pathPrefix = joinPath(path, '');
  const absolutePrefix = joinPath(normalizePath(filesystem.getWorkingDirectory(), path), '');
  const namePrefix = name && joinPath(name, '');
  for (const childName of listChildNames(directory.value)) {
    const inode = directory.value.children.get(childName);
    const isDirectory = inode?.kind === 'dir';
    if (isIncluded(childName, isDirectory, search.settings)) {
      const entry = inode && isSearchable ? { inode, absolutePath: absolutePrefix + childName } : undefined;
      searchEntry(
        { path: pathPrefix + childName, name: namePrefix + childName, isNameShown, entry },
        isDirectory,
        search,
      );
    }
  }
}

function isIncluded(path: string, isDirectory: boolean, settings: GrepSettings): boolean {
  return isDirectory
    ? settings.directoryAction !== 'skip' && settings.isDirectoryIncluded(path)
    : settings.isFileIncluded(path);
}

function searchEntry(input: SearchInput, isDirectory: boolean, search: Search): void {
  if (isDirectory && search.settings.directoryAction === 'recurse') {
    searchDirectory(input, search);
  } else {
    searchFile(input, search);
  }
}

function searchFile(input: SearchInput, search: Search): void {
  if (hasFinishedEarly(search)) {
    return;
  }
  if (isOutputFile(input.path, search.context) && isPrintingLines(search.settings)) {
    search.diagnostics.reportError(`${input.name}: input file is also the output`);
    return;
  }
  const content = input.entry
    ? search.context.filesystem.readInode(input.entry.inode, input.entry.absolutePath)
    : readInput(input.path, search.context);
  if (!content.ok) {
    reportInputError(input.name, content.errno, search);
  }
  // A directory can be opened, so it still gets a count or appears in a list of names.
  if (content.ok || content.errno === 'EISDIR') {
    searchContent(content.ok ? content.value : '', input, search);
  }
}

function searchOperands(search: Search): void {
  const { invocation, settings } = search;
  const paths = invocation.operands.slice(hasPatternOperand(invocation) ? 1 : 0);
  const isNameShown = settings.shouldShowNames ?? paths.length > 1;
  if (paths.length === 0 && settings.directoryAction === 'recurse') {
    searchDirectory({ path: '.', name: '', isNameShown }, search);
    return;
  }
  const stdinName = getOptionValue(invocation, '--label') ?? '(standard input)';
  for (const path of getInputPaths(paths)) {
    const input = { path, name: path === STDIN_OPERAND ? stdinName : path, isNameShown };
    const inode = path === STDIN_OPERAND ? undefined : search.context.filesystem.findInode(path);
    const isDirectory = inode?.kind === 'dir';
    if (!inode || isIncluded(path, isDirectory, settings)) {
      searchEntry(input, isDirectory, search);
    }
  }
}

function runGrep(run: CommandRun): number {
  const { invocation, context, diagnostics } = run;
  const output = createGrepOutput(run);
  if (!output) {
    // GNU grep treats an unknown value of `--color` as `--help`.
    return printProgramHelp(invocation, context);
  }
  const settings = readGrepSettings(run);
  const pattern = readPattern(run);
  if (!pattern) {
    return diagnostics.exitCode;
  }
  if (hasPatternOperand(invocation) && invocation.operands.length === 0) {
    context.stderr.write(`${GREP_USAGE_LINE}\nTry 'grep --help' for more information.\n`);
    return diagnostics.recordFailure();
  }
  // GNU grep does not open its files if it is evident that no line can be selected.
  const isSelectionEmpty = settings.maxCount === 0 || (settings.isInverted && isEveryLineMatched(invocation));
  if (isSelectionEmpty && settings.report !== 'name-unless-selected') {
    return NO_MATCH_EXIT_CODE;
  }
  const printer = new ResultPrinter(settings, pattern, output);
  const search = { ...run, settings, pattern, printer, hasSelectedLine: false };
  searchOperands(search);
  if (diagnostics.hasFailed() && !hasFinishedEarly(search)) {
    return diagnostics.exitCode;
  }
  return search.hasSelectedLine ? 0 : NO_MATCH_EXIT_CODE;
}

export const GREP_COMMAND = defineCommand(runGrep, {
  usageExitCode: 2,
  getOptionErrorHint: () => GREP_USAGE_LINE,
  simulatedOptions: [
    ...['-E', '-F', '-G', '-P', '-e', '-f', '-i', '--no-ignore-case', '-w', '-x', '-v', '-m', '-z'],
    ...['-c', '-l', '-L', '-o', '-q', '-s', '-n', '-b', '-H', '-h', '-Z', '--label', '--color', '--line-buffered'],
    ...['-A', '-B', '-C', '--group-separator', '--no-group-separator'],
    ...['-r', '-R', '-d', '--include', '--exclude', '--exclude-dir', '-a', '-I', '-U'],
  ],
});

/** Defines a wrapper script that runs grep with `syntaxOption`, so that its messages name grep. */
function defineGrepWrapper(syntaxOption: string): CommandDefinition {
  return {
    ...GREP_COMMAND,
    normalizeArguments: (args) => [syntaxOption, ...args],
    run: (invocation, context) => GREP_COMMAND.run({ ...invocation, commandName: 'grep' }, context),
  };
}

export const EGREP_COMMAND = defineGrepWrapper('-E');
export const FGREP_COMMAND = defineGrepWrapper('-F');
