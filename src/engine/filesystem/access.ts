import type { Inode } from './inode';

export type Permission = 'read' | 'write' | 'execute';

const BIT_BY_PERMISSION: Record<Permission, number> = { read: 4, write: 2, execute: 1 };
const OWNER_SHIFT = 6;
const GROUP_SHIFT = 3;

/** `userName` is never root, and its only group has the same name. */
export function isPermitted(inode: Inode, permission: Permission, userName: string): boolean {
  const nonOwnerShift = inode.group === userName ? GROUP_SHIFT : 0;
  const shift = inode.owner === userName ? OWNER_SHIFT : nonOwnerShift;
  return ((inode.mode >> shift) & BIT_BY_PERMISSION[permission]) !== 0;
}
