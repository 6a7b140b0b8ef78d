import { SETGID_BIT } from './permission-mode';
import { getByteLength } from './utf8';

export interface InodeMetadata {
  /** The permission, set-id and sticky bits. */
  readonly mode: number;
  /** Milliseconds since the epoch. */
  readonly mtime: number;
  readonly owner: string;
  readonly group: string;
}

export interface FileInode extends InodeMetadata {
  readonly kind: 'file';
  readonly content: string;
}

export interface DirectoryInode extends InodeMetadata {
  readonly kind: 'dir';
  readonly children: ReadonlyMap<string, Inode>;
}

/** The null device, which reads as empty and discards writes. */
interface DeviceInode extends InodeMetadata {
  readonly kind: 'device';
}

/** Inodes are immutable and shared between shells. A write replaces the inode and each of its ancestors. */
export type Inode = FileInode | DirectoryInode | DeviceInode;

export const DEFAULT_FILE_MODE = 0o644;
export const DEFAULT_DIRECTORY_MODE = 0o755;
const DIRECTORY_SIZE = 4096;

const fileSizes = new WeakMap<FileInode, number>();
const sortedChildNames = new WeakMap<DirectoryInode['children'], readonly string[]>();

/** Returns the size in bytes. */
export function getInodeSize(inode: Inode): number {
  if (inode.kind !== 'file') {
    return inode.kind === 'dir' ? DIRECTORY_SIZE : 0;
  }
  let size = fileSizes.get(inode);
  if (size === undefined) {
    size = getByteLength(inode.content);
    fileSizes.set(inode, size);
  }
  return size;
}

/** Returns the set-group-ID bit of `directory`, which its new subdirectories inherit. */
export function getInheritedModeBits(directory: Inode | undefined): number {
  return (directory?.mode ?? 0) & SETGID_BIT;
}

/** Carries the size over, so that a loop of appends does not measure the whole content each time. */
export function appendContent(file: FileInode, text: string, mtime: number): FileInode {
  const appendedFile = { ...file, content: file.content + text, mtime };
  fileSizes.set(appendedFile, getInodeSize(file) + getByteLength(text));
  return appendedFile;
}

/** Returns the names in `directory` in the order of the C locale, without `.` and `..`. */
export function listChildNames({ children }: DirectoryInode): readonly string[] {
  let names = sortedChildNames.get(children);
  if (!names) {
    names = [...children.keys()].sort();
    sortedChildNames.set(children, names);
  }
  return names;
}

export function countDescendants(inode: Inode): number {
  let descendantCount = 0;
  if (inode.kind === 'dir') {
    inode.children.forEach((child) => {
      descendantCount += child.kind === 'dir' ? 1 + countDescendants(child) : 1;
    });
  }
  return descendantCount;
}

/** Looks up `segments` below `root` without permission checks. */
export function findDescendant(root: Inode, segments: readonly string[]): Inode | undefined {
  let inode: Inode | undefined = root;
  for (const name of segments) {
    inode = inode?.kind === 'dir' ? inode.children.get(name) : undefined;
  }
  return inode;
}

/**
 * Returns a copy of `directory` with `inode` at `segments`; undefined removes the entry. A directory that gains or
 * loses an entry gets `mtime`.
 */
export function replaceDescendant(
  directory: DirectoryInode,
  segments: readonly string[],
  inode: Inode | undefined,
  mtime: number,
): DirectoryInode {
  const name = segments[0] ?? '';
  const children = new Map(directory.children);
  const child = children.get(name);
  if (segments.length > 1) {
    if (child?.kind !== 'dir') {
      throw new Error(`path segment "${name}" is not a directory`);
    }
    children.set(name, replaceDescendant(child, segments.slice(1), inode, mtime));
  } else if (inode) {
    children.set(name, inode);
  } else {
    children.delete(name);
  }
  // This runs for every ancestor of every write, and without a JIT compiler a literal is faster than a spread.
  const { kind, mode, owner, group } = directory;
  const hasSameNames = children.size === directory.children.size;
  return { kind, mode, mtime: hasSameNames ? directory.mtime : mtime, owner, group, children };
}
