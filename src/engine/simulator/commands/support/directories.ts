import { createFailure, createSuccess, type FsResult } from '../../../filesystem/errno';
import type { Filesystem } from '../../../filesystem/filesystem';
import type { DirectoryInode } from '../../../filesystem/inode';
import { joinPath, trimTrailingSlashes } from '../../../filesystem/path';

export function isDotName(name: string): boolean {
  return name === '.' || name === '..';
}

/** Fails with ENOTDIR if `path` exists but is not a directory. */
export function getDirectory(path: string, filesystem: Filesystem): FsResult<DirectoryInode> {
  const inode = filesystem.getInode(path);
  if (!inode.ok) {
    return inode;
  }
  return inode.value.kind === 'dir' ? createSuccess(inode.value) : createFailure('ENOTDIR');
}

/** Follows opendir(3). Without search permission, a caller may use only the names and kinds of the children. */
export function openDirectory(path: string, filesystem: Filesystem): FsResult<DirectoryInode> {
  const directory = getDirectory(path, filesystem);
  return directory.ok && !filesystem.hasPermission(directory.value, 'read') ? createFailure('EACCES') : directory;
}

/** Returns the leading parts of `path` as written, shortest first: `a` and `a/b` for `a/b/c`. */
export function listAncestorPaths(path: string): string[] {
  return Array.from(path.matchAll(/[^/]+/g), (match) => path.slice(0, match.index + match[0].length)).slice(0, -1);
}

/** fts(3) keeps at most one trailing slash of an operand. */
export function collapseTrailingSlashes(path: string): string {
  return path.length > 2 && path.endsWith('//') ? joinPath(trimTrailingSlashes(path), '') : path;
}
