import { isPermitted } from './access';
import { createFailure, createSuccess, type FsResult } from './errno';
import { DEFAULT_DIRECTORY_MODE, type DirectoryInode, findDescendant, type Inode } from './inode';
import { getByteLength } from './utf8';

/** The result of path resolution. Every component but the last exists. */
export interface Location {
  /** The components of the canonical absolute path. */
  segments: readonly string[];
  /** Undefined if the last component does not exist. */
  inode: Inode | undefined;
  /** Undefined if the path is `/` or its last component is `.` or `..`. */
  parent: DirectoryInode | undefined;
}

export interface ExistingLocation extends Location {
  inode: Inode;
}

const MAX_NAME_BYTES = 255;
const MAX_BYTES_PER_CODE_UNIT = 3;

/** Stands for a working directory that has been removed: it is empty and accepts no entries. */
export const UNLINKED_DIRECTORY: DirectoryInode = {
  kind: 'dir',
  mode: DEFAULT_DIRECTORY_MODE,
  mtime: 0,
  owner: 'root',
  group: 'root',
  children: new Map(),
};

export function getAbsolutePath({ segments }: Pick<Location, 'segments'>): string {
  return `/${segments.join('/')}`;
}

function isNameTooLong(name: string): boolean {
  return name.length * MAX_BYTES_PER_CODE_UNIT > MAX_NAME_BYTES && getByteLength(name) > MAX_NAME_BYTES;
}

function findDirectory(root: DirectoryInode, segments: readonly string[]): DirectoryInode {
  const inode = findDescendant(root, segments);
  return inode?.kind === 'dir' ? inode : UNLINKED_DIRECTORY;
}

/** Follows path_resolution(7). The ancestors of `workingSegments` need no search permission. */
export function locatePath(
  path: string,
  root: DirectoryInode,
  workingSegments: readonly string[],
  userName: string,
): FsResult<Location> {
  if (path === '') {
    return createFailure('ENOENT');
  }
  const segments = path[0] === '/' ? [] : workingSegments.slice();
  let inode: Inode | undefined = findDirectory(root, segments);
  let parent: DirectoryInode | undefined;
  for (const name of path.split('/')) {
    if (name === '') {
      continue;
    }
    if (inode?.kind !== 'dir') {
      return createFailure(inode ? 'ENOTDIR' : 'ENOENT');
    }
    if (!isPermitted(inode, 'execute', userName)) {
      return createFailure('EACCES');
    }
    if (isNameTooLong(name)) {
      return createFailure('ENAMETOOLONG');
    }
    parent = undefined;
    if (name === '..') {
      segments.pop();
      inode = findDirectory(root, segments);
    } else if (name !== '.') {
      segments.push(name);
      parent = inode;
      inode = inode.children.get(name);
    }
  }
  return createSuccess({ segments, inode, parent });
}
