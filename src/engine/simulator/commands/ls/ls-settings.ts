import { compileGlob, type GlobMatcher } from '../../../expansion/glob-pattern';
import { getOptionValues, hasOption, type Invocation } from '../../../invocation/invocation';
import type { CommandRun } from '../support/define-command';
import { TAB_WIDTH } from '../support/display-width';
import {
  findLastOption,
  parseCount,
  readCount,
  readKeyword,
  selectByLastOption,
  WHEN_KEYWORDS,
} from '../support/option-values';
import { quoteText } from '../support/quoting';
import { readSizeFormats, type SizeFormats } from './size-formats';
import { readTimeFormat } from './time-format';

type Layout = 'verbose' | 'commas' | 'horizontal' | 'vertical' | 'single-column';
export type SortKey = 'name' | 'none' | 'time' | 'size' | 'extension' | 'version' | 'width';
type IndicatorStyle = 'none' | 'slash' | 'file-type' | 'classify';
export type QuotingStyle = 'literal' | 'printable' | 'shell-escape' | 'c' | 'escape';

export interface LsSettings extends SizeFormats {
  /** `verbose` is the long format of `-l`. */
  layout: Layout;
  sortKey: SortKey;
  indicatorStyle: IndicatorStyle;
  quotingStyle: QuotingStyle;
  /** Infinity for `-w 0`. */
  lineWidth: number;
  /** 0 if columns are padded with spaces only. */
  tabWidth: number;
  isColorEnabled: boolean;
  isReversed: boolean;
  shouldGroupDirectories: boolean;
  shouldShowBlocks: boolean;
  shouldShowOwner: boolean;
  shouldShowGroup: boolean;
  shouldShowNumericIds: boolean;
  userName: string;
  isNameListed: (name: string) => boolean;
  formatModificationTime: (time: number) => string;
}

const FALLBACK_LINE_WIDTH = 80;

const LAYOUT_KEYWORDS = [
  ['verbose', 'long'],
  ['commas'],
  ['horizontal', 'across'],
  ['vertical'],
  ['single-column'],
] as const;
const SORT_KEYWORDS = [['none'], ['time'], ['size'], ['extension'], ['version'], ['width']] as const;
const INDICATOR_KEYWORDS = [['none'], ['slash'], ['file-type'], ['classify']] as const;

const LAYOUTS_BY_OPTION: Record<string, Layout> = {
  '-l': 'verbose',
  '-g': 'verbose',
  '-o': 'verbose',
  '-n': 'verbose',
  '--full-time': 'verbose',
  '-C': 'vertical',
  '-x': 'horizontal',
  '-m': 'commas',
};
const SORT_KEYS_BY_OPTION: Record<string, SortKey> = {
  '-t': 'time',
  '-S': 'size',
  '-X': 'extension',
  '-v': 'version',
  '-U': 'none',
  '-f': 'none',
};
const INDICATOR_STYLES_BY_OPTION: Record<string, IndicatorStyle> = {
  '-F': 'classify',
  '-p': 'slash',
  '--file-type': 'file-type',
};
const QUOTING_STYLES_BY_OPTION: Record<string, QuotingStyle> = { '-N': 'literal', '-Q': 'c', '-b': 'escape' };

function readLayout(run: CommandRun): Layout {
  const { invocation, context } = run;
  const layoutsByOption = {
    ...LAYOUTS_BY_OPTION,
    '--format': readKeyword({ name: '--format', keywords: LAYOUT_KEYWORDS }, run),
  };
  const lastLayout = selectByLastOption(invocation, layoutsByOption);
  // A later `-f` cancels the long format, but a later `-1` does not.
  const layout =
    lastLayout === 'verbose' ? selectByLastOption(invocation, { ...layoutsByOption, '-f': undefined }) : lastLayout;
  if (layout !== 'verbose' && findLastOption(invocation, ['-1', '-C', '-x', '-m', '--format']) === '-1') {
    return 'single-column';
  }
  return layout ?? (context.stdout.isTerminal ? 'vertical' : 'single-column');
}

function readIndicatorStyle(run: CommandRun): IndicatorStyle {
  const when = readKeyword({ name: '--classify', keywords: WHEN_KEYWORDS, impliedKeyword: 'always' }, run);
  const isClassifyActive = when === 'always' || (when === 'auto' && run.context.stdout.isTerminal);
  const style = selectByLastOption(run.invocation, {
    ...INDICATOR_STYLES_BY_OPTION,
    ...(isClassifyActive ? { '--classify': 'classify' } : {}),
    '--indicator-style': readKeyword({ name: '--indicator-style', keywords: INDICATOR_KEYWORDS }, run),
  });
  return style ?? 'none';
}

function readQuotingStyle({ invocation, context }: CommandRun): QuotingStyle {
  const { isTerminal } = context.stdout;
  const style = selectByLastOption(invocation, QUOTING_STYLES_BY_OPTION) ?? (isTerminal ? 'shell-escape' : 'literal');
  return style === 'literal' && (isTerminal || hasOption(invocation, '-q')) ? 'printable' : style;
}

function readLineWidth(run: CommandRun): number {
  const { stdout, columnCount, environment } = run.context;
  const defaultWidth = stdout.isTerminal ? columnCount : parseCount(environment.get('COLUMNS') ?? '');
  return (
    readCount('--width', (text) => `invalid line width: ${quoteText(text)}`, run) ?? defaultWidth ?? FALLBACK_LINE_WIDTH
  );
}

/** Follows fnmatch(3) with FNM_PERIOD: only a literal dot matches the leading dot of a name. */
function compileIgnorePattern(pattern: string): GlobMatcher {
  const isMatch = compileGlob(pattern);
  return /^\\?\./.test(pattern) ? isMatch : (name) => !name.startsWith('.') && isMatch(name);
}

function createNameFilter(invocation: Invocation): (name: string) => boolean {
  const hiddenNamesOption = findLastOption(invocation, ['-a', '-A', '-f']);
  const ignoredMatchers = [
    ...getOptionValues(invocation, '--ignore'),
    ...(hiddenNamesOption ? [] : getOptionValues(invocation, '--hide')),
    ...(hasOption(invocation, '--ignore-backups') ? ['*~'] : []),
    ...(hiddenNamesOption === '-A' ? ['.', '..'] : []),
  ].map(compileIgnorePattern);
  return (name) =>
    (hiddenNamesOption !== undefined || !name.startsWith('.')) && !ignoredMatchers.some((isMatch) => isMatch(name));
}

/** Reports each invalid option value through `run.diagnostics`. */
export function readLsSettings(run: CommandRun): LsSettings {
  const { invocation, context } = run;
  const colorWhen = readKeyword({ name: '--color', keywords: WHEN_KEYWORDS, impliedKeyword: 'always' }, run);
  const isColorEnabled = context.isColorEnabled && context.stdout.isTerminal && colorWhen !== 'never';
  const sortKeyword = readKeyword({ name: '--sort', keywords: SORT_KEYWORDS }, run);
  const tabWidth = readCount('--tabsize', (text) => `invalid tab size: ${quoteText(text)}`, run) ?? TAB_WIDTH;
  const { formatFileSize, formatAllocatedSize } = readSizeFormats(run);
  return {
    formatFileSize,
    formatAllocatedSize,
    layout: readLayout(run),
    sortKey: selectByLastOption(invocation, { ...SORT_KEYS_BY_OPTION, '--sort': sortKeyword }) ?? 'name',
    indicatorStyle: readIndicatorStyle(run),
    quotingStyle: readQuotingStyle(run),
    lineWidth: readLineWidth(run) || Infinity,
    tabWidth: isColorEnabled ? 0 : tabWidth,
    isColorEnabled,
    isReversed: hasOption(invocation, '--reverse'),
    shouldGroupDirectories: hasOption(invocation, '--group-directories-first'),
    shouldShowBlocks: hasOption(invocation, '--size'),
    shouldShowOwner: !hasOption(invocation, '-g'),
    shouldShowGroup: !hasOption(invocation, '-o') && !hasOption(invocation, '--no-group'),
    shouldShowNumericIds: hasOption(invocation, '--numeric-uid-gid'),
    userName: context.userName,
    isNameListed: createNameFilter(invocation),
    formatModificationTime: readTimeFormat(run),
  };
}
