import { getInodeSize, type Inode } from '../../../filesystem/inode';
import { formatMode } from '../../../filesystem/permission-mode';
import { USER_ID } from '../../system-tree';

/** The first character of a line of `ls -l`. */
export const TYPE_CHARACTERS: Record<Inode['kind'], string> = { file: '-', dir: 'd', device: 'c' };

const ROOT_ACCOUNT_NAME = 'root';
const DISK_BLOCK_SIZE = 4096;

export function formatTypeAndMode({ kind, mode }: Inode): string {
  return TYPE_CHARACTERS[kind] + formatMode(mode);
}

export function formatOctalMode(mode: number): string {
  return mode.toString(8).padStart(4, '0');
}

/** A directory is linked from its parent, from its own `.` and from the `..` of each subdirectory. */
export function getLinkCount(inode: Inode): number {
  return inode.kind === 'dir' ? 2 + [...inode.children.values()].filter(({ kind }) => kind === 'dir').length : 1;
}

/** Returns the disk usage in bytes. */
export function getAllocatedSize(inode: Inode): number {
  return Math.ceil(getInodeSize(inode) / DISK_BLOCK_SIZE) * DISK_BLOCK_SIZE;
}

/** Returns the uid or gid of `accountName`. All accounts other than root and `userName` share one id. */
export function getAccountId(accountName: string, userName: string): number {
  if (accountName === ROOT_ACCOUNT_NAME) {
    return 0;
  }
  return accountName === userName ? USER_ID : USER_ID + 1;
}
