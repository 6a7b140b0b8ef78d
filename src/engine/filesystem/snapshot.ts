import type { FsNode, FsRecord } from '../schema/fs-node';
import { DEFAULT_DIRECTORY_MODE, DEFAULT_FILE_MODE, type Inode, listChildNames } from './inode';

/** The modification time of system files, and of a snapshot root that names none. */
export const DEFAULT_MTIME = Date.parse('2026-03-01T09:00:00Z');

const convertedSnapshots = new WeakMap<FsNode, { defaultOwner: string; inode: Inode }>();

function convertNode(node: FsNode, defaultOwner: string, defaultMtime: number): Inode {
  const { owner = defaultOwner, group = owner } = node;
  const mtime = node.mtime === undefined ? defaultMtime : Date.parse(node.mtime);
  if (node.kind === 'file') {
    return { kind: 'file', mode: node.mode ?? DEFAULT_FILE_MODE, mtime, owner, group, content: node.content ?? '' };
  }
  const children = new Map<string, Inode>();
  node.children?.forEach((child) => children.set(child.name, convertNode(child, owner, mtime)));
  return { kind: 'dir', mode: node.mode ?? DEFAULT_DIRECTORY_MODE, mtime, owner, group, children };
}

export function convertSnapshotToInode(snapshot: FsNode, defaultOwner: string): Inode {
  const cachedConversion = convertedSnapshots.get(snapshot);
  if (cachedConversion?.defaultOwner === defaultOwner) {
    return cachedConversion.inode;
  }
  const inode = convertNode(snapshot, defaultOwner, DEFAULT_MTIME);
  convertedSnapshots.set(snapshot, { defaultOwner, inode });
  return inode;
}

/** Returns every attribute explicitly, so that the result does not depend on defaults. */
export function serializeAttributes(inode: Inode): Omit<FsRecord, 'path'> {
  const { mode, owner, group } = inode;
  const mtime = new Date(inode.mtime).toISOString();
  return inode.kind === 'dir'
    ? { kind: 'dir', mode, mtime, owner, group }
    : { kind: 'file', mode, mtime, owner, group, content: inode.kind === 'file' ? inode.content : '' };
}

export function convertInodeToSnapshot(name: string, inode: Inode): FsNode {
  const snapshot: FsNode = { name, ...serializeAttributes(inode) };
  if (inode.kind === 'dir') {
    snapshot.children = listChildNames(inode).flatMap((childName) => {
      const child = inode.children.get(childName);
      return child ? convertInodeToSnapshot(childName, child) : [];
    });
  }
  return snapshot;
}
