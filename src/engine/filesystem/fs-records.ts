import type { FsNode, FsRecord } from '../schema/fs-node';
import type { Inode } from './inode';
import { getBaseName, getDirectoryName } from './path';
import { convertSnapshotToInode, serializeAttributes } from './snapshot';

/** The difference between two home trees. Paths are relative to the home directory. */
export interface FsChanges {
  changedRecords: FsRecord[];
  /** Includes every descendant of a removed directory. */
  removedPaths: string[];
}

/** `path` is relative to the roots. `before` is undefined for a new node, and `after` for a removed one. */
type ChangeVisitor = (path: string, before: Inode | undefined, after: Inode | undefined) => void;

type DirectoryNode = FsNode & { children: FsNode[] };

const ROOT_PATH = '.';
const DISPLACED_FILE_SUFFIX = '.file';
const NO_CHILDREN: ReadonlyMap<string, Inode> = new Map();

function hasEqualAttributes(left: Inode, right: Inode): boolean {
  const hasEqualContent = left.kind !== 'file' || right.kind !== 'file' || left.content === right.content;
  const hasEqualOwnership = left.owner === right.owner && left.group === right.group;
  return (
    left.kind === right.kind &&
    left.mode === right.mode &&
    left.mtime === right.mtime &&
    hasEqualOwnership &&
    hasEqualContent
  );
}

function visitReplacedSubtree(
  path: string,
  before: Inode | undefined,
  after: Inode | undefined,
  visitChange: ChangeVisitor,
): void {
  if (!before || !after || !hasEqualAttributes(before, after)) {
    visitChange(path, before, after);
  }
  const childrenBefore = before?.kind === 'dir' ? before.children : NO_CHILDREN;
  const childrenAfter = after?.kind === 'dir' ? after.children : NO_CHILDREN;
  if (childrenBefore === childrenAfter) {
    return;
  }
  const pathPrefix = path === ROOT_PATH ? '' : `${path}/`;
  childrenAfter.forEach((child, name) => {
    if (child !== childrenBefore.get(name)) {
      visitReplacedSubtree(pathPrefix + name, childrenBefore.get(name), child, visitChange);
    }
  });
  childrenBefore.forEach((child, name) => {
    if (!childrenAfter.has(name)) {
      visitReplacedSubtree(pathPrefix + name, child, undefined, visitChange);
    }
  });
}

/** Skips the subtrees that `before` and `after` share. */
export function visitChangedInodes(before: Inode | undefined, after: Inode, visitChange: ChangeVisitor): void {
  visitReplacedSubtree(ROOT_PATH, before, after, visitChange);
}

export function diffInodes(rootBefore: Inode | undefined, rootAfter: Inode): FsChanges {
  const changes: FsChanges = { changedRecords: [], removedPaths: [] };
  visitChangedInodes(rootBefore, rootAfter, (path, _before, after) => {
    if (after) {
      changes.changedRecords.push({ path, ...serializeAttributes(after) });
    } else {
      changes.removedPaths.push(path);
    }
  });
  return changes;
}

/** Returns one record for each node, parents first. Nodes without an owner get `userName`. */
export function convertTreeToRecords(homeTree: FsNode, userName: string): FsRecord[] {
  return diffInodes(undefined, convertSnapshotToInode(homeTree, userName)).changedRecords;
}

function findUnusedPath(path: string, usedPaths: ReadonlySet<string>): string {
  return usedPaths.has(path) ? findUnusedPath(path + DISPLACED_FILE_SUFFIX, usedPaths) : path;
}

/** Uses the attributes of `record` only if it is a directory. */
function createDirectoryNode(name: string, record: FsRecord | undefined): DirectoryNode {
  if (record?.kind !== 'dir') {
    return { name, kind: 'dir', children: [] };
  }
  const { path: _path, ...attributes } = record;
  return { name, ...attributes, children: [] };
}

/**
 * Accepts any set of records that a merge can produce, in any order. A missing parent becomes a directory with default
 * attributes. A file whose path is also the parent of other records is kept beside that directory as `NAME.file`.
 */
export function convertRecordsToTree(records: readonly FsRecord[], userName: string): FsNode {
  const recordsByPath = new Map(records.map((record) => [record.path, record]));
  const directoriesByPath = new Map<string, DirectoryNode>();

  function ensureDirectory(path: string): DirectoryNode {
    let directory = directoriesByPath.get(path);
    if (!directory) {
      directory = createDirectoryNode(path === ROOT_PATH ? userName : getBaseName(path), recordsByPath.get(path));
      directoriesByPath.set(path, directory);
      if (path !== ROOT_PATH) {
        ensureDirectory(getDirectoryName(path)).children.push(directory);
      }
    }
    return directory;
  }

  recordsByPath.forEach(({ path, kind }) => ensureDirectory(kind === 'dir' ? path : getDirectoryName(path)));
  const usedPaths = new Set([...recordsByPath.keys(), ...directoriesByPath.keys()]);
  recordsByPath.forEach(({ path, ...attributes }) => {
    if (attributes.kind === 'file') {
      const filePath = directoriesByPath.has(path) ? findUnusedPath(path, usedPaths) : path;
      usedPaths.add(filePath);
      ensureDirectory(getDirectoryName(path)).children.push({ name: getBaseName(filePath), ...attributes });
    }
  });
  directoriesByPath.forEach(({ children }) => children.sort((left, right) => (left.name < right.name ? -1 : 1)));
  return ensureDirectory(ROOT_PATH);
}
