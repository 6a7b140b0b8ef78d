import { compileGlob } from '../../../expansion/glob-pattern';
import { trimTrailingSlashes } from '../../../filesystem/path';
import { getOptionValue, hasAnyName, hasOption, type Invocation, isOptionNamed } from '../../../invocation/invocation';
import type { CommandRun } from '../support/define-command';
import { getLineTerminator } from '../support/lines';
import { findLastOption, readCount, readKeyword, selectByLastOption } from '../support/option-values';

export interface GrepSettings {
  /** What is printed for a file. */
  report: 'lines' | 'matches' | 'count' | 'name-if-selected' | 'name-unless-selected' | 'nothing';
  directoryAction: 'read' | 'recurse' | 'skip';
  binaryFileAction: 'summarize' | 'print' | 'skip';
  isInverted: boolean;
  maxCount: number;
  linesBefore: number;
  linesAfter: number;
  /** Undefined if nothing is printed between groups of context lines. */
  groupSeparator: string | undefined;
  lineTerminator: string;
  /** Undefined if it depends on the operands. */
  shouldShowNames: boolean | undefined;
  shouldShowLineNumbers: boolean;
  shouldShowByteOffsets: boolean;
  shouldEndNamesWithNull: boolean;
  /** Both filters take the whole path of an operand, but only the name of an entry below it. */
  isFileIncluded: (path: string) => boolean;
  isDirectoryIncluded: (path: string) => boolean;
}

export const GREP_USAGE_LINE = 'Usage: grep [OPTION]... PATTERNS [FILE]...';

const DIRECTORY_KEYWORDS = [['read'], ['recurse'], ['skip']] as const;

function readReport(invocation: Invocation): GrepSettings['report'] {
  const listOption = findLastOption(invocation, ['--files-with-matches', '--files-without-match']);
  if (hasOption(invocation, '--quiet')) {
    return 'nothing';
  }
  if (listOption) {
    return listOption === '--files-with-matches' ? 'name-if-selected' : 'name-unless-selected';
  }
  if (hasOption(invocation, '--count')) {
    return 'count';
  }
  return hasOption(invocation, '--only-matching') ? 'matches' : 'lines';
}

function readDirectoryAction(run: CommandRun): GrepSettings['directoryAction'] {
  const keyword = readKeyword({ name: '--directories', keywords: DIRECTORY_KEYWORDS, usageLine: GREP_USAGE_LINE }, run);
  return selectByLastOption(run.invocation, { '-r': 'recurse', '-R': 'recurse', '--directories': keyword }) ?? 'read';
}

function readContextLength(optionName: string, run: CommandRun): number | undefined {
  return readCount(optionName, (text) => `${text}: invalid context length argument`, run);
}

/** A negative count means that there is no maximum. */
function readMaximumCount({ invocation, diagnostics }: CommandRun): number {
  const text = getOptionValue(invocation, '--max-count') ?? '-1';
  if (!/^[-+]?\d+$/.test(text)) {
    diagnostics.reportFatalError('invalid max count');
  }
  return Number(text) >= 0 ? Number(text) : Infinity;
}

/** Returns `a/b` and `b` for `a/b`. */
function listPathSuffixes(path: string): string[] {
  const components = path.split('/');
  return components.map((_component, index) => components.slice(index).join('/'));
}

/** The last matching glob decides. If none matches, a path is included unless the first option is `--include`. */
function createPathFilter(invocation: Invocation, optionNames: readonly string[]): (path: string) => boolean {
  const rules = invocation.options
    .filter((option) => hasAnyName(option, optionNames))
    .map((option) => ({
      isMatch: compileGlob(trimTrailingSlashes(option.value ?? '')),
      isIncluded: isOptionNamed(option, '--include'),
    }));
  const [firstRule] = rules;
  if (!firstRule) {
    return () => true;
  }
  return (path) =>
    rules.findLast(({ isMatch }) => listPathSuffixes(path).some(isMatch))?.isIncluded ?? !firstRule.isIncluded;
}

/** Reports each invalid option value through `run.diagnostics`. */
export function readGrepSettings(run: CommandRun): GrepSettings {
  const { invocation } = run;
  const contextLength = readContextLength('--context', run);
  const linesBefore = readContextLength('--before-context', run) ?? contextLength;
  const linesAfter = readContextLength('--after-context', run) ?? contextLength;
  const hasGroups = (linesBefore ?? linesAfter) !== undefined && !hasOption(invocation, '--no-group-separator');
  const nameOption = findLastOption(invocation, ['--with-filename', '--no-filename']);
  return {
    report: readReport(invocation),
    directoryAction: readDirectoryAction(run),
    binaryFileAction: selectByLastOption(invocation, { '--text': 'print', '-I': 'skip' }) ?? 'summarize',
    isInverted: hasOption(invocation, '--invert-match'),
    maxCount: readMaximumCount(run),
    linesBefore: linesBefore ?? 0,
    linesAfter: linesAfter ?? 0,
    groupSeparator: hasGroups ? (getOptionValue(invocation, '--group-separator') ?? '--') : undefined,
    lineTerminator: getLineTerminator(invocation),
    shouldShowNames: nameOption && nameOption === '--with-filename',
    shouldShowLineNumbers: hasOption(invocation, '--line-number'),
    shouldShowByteOffsets: hasOption(invocation, '--byte-offset'),
    shouldEndNamesWithNull: hasOption(invocation, '--null'),
    isFileIncluded: createPathFilter(invocation, ['--include', '--exclude']),
    isDirectoryIncluded: createPathFilter(invocation, ['--exclude-dir']),
  };
}
