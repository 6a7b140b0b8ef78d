import { isPermitted } from './access';
import { createFailure, type Errno, type FsResult, SUCCESS } from './errno';
import { type Inode, replaceDescendant } from './inode';
import { type ExistingLocation, getAbsolutePath, type Location, UNLINKED_DIRECTORY } from './locate-path';
import { isPathWithin } from './path';
import type { Volume } from './volume';

export function checkParentWritable({ parent }: Location, { userName }: Volume): Errno | undefined {
  if (!parent) {
    return 'EBUSY';
  }
  if (parent === UNLINKED_DIRECTORY) {
    return 'ENOENT';
  }
  return isPermitted(parent, 'write', userName) ? undefined : 'EACCES';
}

/** Returns the error of rename(2) for replacing `target` with `source`, if there is one. */
function checkReplacement(source: Inode, target: Inode | undefined): Errno | undefined {
  if (target?.kind !== 'dir') {
    return target && source.kind === 'dir' ? 'ENOTDIR' : undefined;
  }
  if (source.kind !== 'dir') {
    return 'EISDIR';
  }
  return target.children.size > 0 ? 'ENOTEMPTY' : undefined;
}

/** Checks nothing and leaves the node count to the caller. */
export function storeInode({ segments }: Location, inode: Inode | undefined, volume: Volume): FsResult {
  volume.root = replaceDescendant(volume.root, segments, inode, volume.getCurrentTime());
  return SUCCESS;
}

export function addEntry(location: Location, inode: Inode, volume: Volume): FsResult {
  const errno = checkParentWritable(location, volume);
  if (errno || volume.nodeCount >= volume.limits.maxNodeCount) {
    return createFailure(errno ?? 'ENOSPC');
  }
  volume.nodeCount += 1;
  return storeInode(location, inode, volume);
}

/** `location` must be a file or an empty directory. */
export function removeEntry(location: Location, volume: Volume): FsResult {
  volume.nodeCount -= 1;
  return storeInode(location, undefined, volume);
}

export function moveEntry(source: ExistingLocation, target: Location, volume: Volume): FsResult {
  const sourcePath = getAbsolutePath(source);
  const targetPath = getAbsolutePath(target);
  if (isPathWithin(targetPath, sourcePath)) {
    return targetPath === sourcePath ? SUCCESS : createFailure('EINVAL');
  }
  const errno =
    checkParentWritable(source, volume) ??
    checkParentWritable(target, volume) ??
    checkReplacement(source.inode, target.inode);
  // A directory that changes its parent has its `..` entry rewritten.
  const isReparentedDirectory = source.inode.kind === 'dir' && source.parent !== target.parent;
  if (errno || (isReparentedDirectory && !isPermitted(source.inode, 'write', volume.userName))) {
    return createFailure(errno ?? 'EACCES');
  }
  if (target.inode) {
    removeEntry(target, volume);
  }
  storeInode(source, undefined, volume);
  return storeInode(target, source.inode, volume);
}
