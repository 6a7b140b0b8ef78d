import { getInodeSize, type Inode } from '../../../filesystem/inode';
import { type Comparator, compareValues } from '../support/comparators';
import { getDisplayWidth } from '../support/display-width';
import { createVersionKey } from '../support/version-key';
import type { LsSettings, SortKey } from './ls-settings';

export interface EntryName {
  /** An operand as it was given, or a name in the directory that is being listed. */
  name: string;
  quotedName: string;
}

export interface ListEntry extends EntryName {
  kind: Inode['kind'];
  /** Undefined if stat(2) was not called, or failed because the parent directory is not searchable. */
  inode: Inode | undefined;
}

const getSize = ({ inode }: ListEntry): number => (inode ? getInodeSize(inode) : 0);
const getExtension = ({ name }: ListEntry): string => (name.includes('.') ? name.slice(name.lastIndexOf('.')) : '');

/** A name without quotes is indented by one space beside names that have them. */
const getAlignedWidth = ({ name, quotedName }: ListEntry): number =>
  getDisplayWidth(quotedName) + (name === quotedName ? 1 : 0);

const COMPARATORS: Record<Exclude<SortKey, 'none'>, Comparator<ListEntry>> = {
  name: (left, right) => compareValues(left.name, right.name),
  time: (left, right) => (right.inode?.mtime ?? 0) - (left.inode?.mtime ?? 0),
  size: (left, right) => getSize(right) - getSize(left),
  extension: (left, right) => compareValues(getExtension(left), getExtension(right)),
  version: (left, right) => compareValues(createVersionKey(left.name), createVersionKey(right.name)),
  width: (left, right) => getAlignedWidth(left) - getAlignedWidth(right),
};

export function sortEntries(
  entries: ListEntry[],
  { sortKey, isReversed, shouldGroupDirectories }: LsSettings,
): ListEntry[] {
  if (sortKey === 'none') {
    return entries;
  }
  const compareKeys = COMPARATORS[sortKey];
  return [...entries].sort((left, right) => {
    const groupOrder = shouldGroupDirectories ? Number(right.kind === 'dir') - Number(left.kind === 'dir') : 0;
    const keyOrder = compareKeys(left, right) || COMPARATORS.name(left, right);
    return groupOrder || (isReversed ? -keyOrder : keyOrder);
  });
}
