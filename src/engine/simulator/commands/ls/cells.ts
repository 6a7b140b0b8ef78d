import { getInodeSize, type Inode } from '../../../filesystem/inode';
import { EXECUTE_BITS } from '../../../filesystem/permission-mode';
import type { TextStyle } from '../../streams';
import {
  formatTypeAndMode,
  getAccountId,
  getAllocatedSize,
  getLinkCount,
  TYPE_CHARACTERS,
} from '../support/inode-details';
import type { EntryName, ListEntry } from './list-entry';
import type { LsSettings } from './ls-settings';

/** Everything that is printed for one entry. Only `name` takes `style`. */
export interface Cell {
  prefix: string;
  name: string;
  style: TextStyle | undefined;
  indicator: string;
}

/** A column of details before the name. */
interface DetailColumn {
  formatValue: (inode: Inode) => string;
  /** Formats an entry without an inode. Defaults to a question mark. */
  formatUnknown?: (entry: ListEntry) => string;
  alignment: 'left' | 'right' | 'none';
}

const NULL_DEVICE_NUMBERS = '1, 3';

function getAccountColumn(field: 'owner' | 'group', { shouldShowNumericIds, userName }: LsSettings): DetailColumn {
  return shouldShowNumericIds
    ? { formatValue: (inode) => String(getAccountId(inode[field], userName)), alignment: 'right' }
    : { formatValue: (inode) => inode[field], alignment: 'left' };
}

function getLongFormatColumns(settings: LsSettings): DetailColumn[] {
  const { formatFileSize, formatModificationTime } = settings;
  return [
    {
      formatValue: formatTypeAndMode,
      formatUnknown: ({ kind }) => `${TYPE_CHARACTERS[kind]}?????????`,
      alignment: 'none',
    },
    { formatValue: (inode) => String(getLinkCount(inode)), alignment: 'right' },
    ...(settings.shouldShowOwner ? [getAccountColumn('owner', settings)] : []),
    ...(settings.shouldShowGroup ? [getAccountColumn('group', settings)] : []),
    {
      formatValue: (inode) => (inode.kind === 'device' ? NULL_DEVICE_NUMBERS : formatFileSize(getInodeSize(inode))),
      alignment: 'right',
    },
    {
      formatValue: ({ mtime }) => formatModificationTime(mtime),
      formatUnknown: () => '?'.padStart(formatModificationTime(0).length),
      alignment: 'none',
    },
  ];
}

function getDetailColumns(settings: LsSettings): DetailColumn[] {
  const columns = settings.layout === 'verbose' ? getLongFormatColumns(settings) : [];
  const formatValue = (inode: Inode): string => settings.formatAllocatedSize(getAllocatedSize(inode));
  return settings.shouldShowBlocks ? [{ formatValue, alignment: 'right' }, ...columns] : columns;
}

function formatColumn(
  { formatValue, formatUnknown, alignment }: DetailColumn,
  entries: readonly ListEntry[],
): string[] {
  const texts = entries.map((entry) => (entry.inode ? formatValue(entry.inode) : (formatUnknown?.(entry) ?? '?')));
  if (alignment === 'none') {
    return texts;
  }
  const width = texts.reduce((maximum, text) => Math.max(maximum, text.length), 0);
  return texts.map((text) => (alignment === 'left' ? text.padEnd(width) : text.padStart(width)));
}

function classifyEntry({ kind, inode }: ListEntry): TextStyle | undefined {
  if (kind !== 'file') {
    return kind === 'dir' ? 'directory' : 'device';
  }
  return inode && inode.mode & EXECUTE_BITS ? 'executable' : undefined;
}

function getIndicator(entryType: TextStyle | undefined, { indicatorStyle }: LsSettings): string {
  if (entryType === 'directory' && indicatorStyle !== 'none') {
    return '/';
  }
  return entryType === 'executable' && indicatorStyle === 'classify' ? '*' : '';
}

/** Returns true if names without quotes are indented by one space, to line up with those that have quotes. */
function shouldAlignQuotes(names: readonly EntryName[], { layout, quotingStyle, lineWidth }: LsSettings): boolean {
  const hasColumns = layout === 'verbose' || (['vertical', 'horizontal'].includes(layout) && lineWidth !== Infinity);
  return hasColumns && quotingStyle === 'shell-escape' && names.some(({ name, quotedName }) => name !== quotedName);
}

/** Returns one cell for each entry. Details are aligned across `entries`, and quotes across `alignedNames`. */
export function createCells(
  entries: readonly ListEntry[],
  settings: LsSettings,
  alignedNames: readonly EntryName[] = entries,
): Cell[] {
  const columns = getDetailColumns(settings).map((column) => formatColumn(column, entries));
  const quotePadding = shouldAlignQuotes(alignedNames, settings) ? ' ' : '';
  return entries.map((entry, index) => {
    const entryType = classifyEntry(entry);
    const details = columns.reduce((text, column) => `${text}${column[index]} `, '');
    return {
      prefix: entry.name === entry.quotedName ? details + quotePadding : details,
      name: entry.quotedName,
      style: settings.isColorEnabled ? entryType : undefined,
      indicator: getIndicator(entryType, settings),
    };
  });
}
