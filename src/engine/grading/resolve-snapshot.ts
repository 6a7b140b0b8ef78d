import { convertRecordsToTree } from '../filesystem/fs-records';
import { isPathWithin, splitPath } from '../filesystem/path';
import type { FsNode, FsRecord } from '../schema/fs-node';
import type { Snapshot, SnapshotEntry, SnapshotFile } from '../schema/snapshot';

type SnapshotFileLoader = (snapshotId: string) => SnapshotFile;

function mergeEntries(baseEntries: SnapshotFile['entries'], changes: SnapshotFile['entries']): SnapshotFile['entries'] {
  const removedPaths = Object.keys(changes).filter((path) => changes[path] === null);
  const entries = Object.fromEntries(
    Object.entries(baseEntries).filter(
      ([path]) => !removedPaths.some((removedPath) => isPathWithin(path, removedPath)),
    ),
  );
  for (const [path, change] of Object.entries(changes)) {
    if (change) {
      const { appendedLines = [], lines = entries[path]?.lines ?? [], ...attributes } = change;
      entries[path] = { ...entries[path], ...attributes, lines: [...lines, ...appendedLines] };
    }
  }
  return entries;
}

function mergeWithBase(file: SnapshotFile, loadSnapshotFile: SnapshotFileLoader | undefined): SnapshotFile {
  if (file.extends === undefined) {
    return file;
  }
  if (!loadSnapshotFile) {
    throw new Error(`extends="${file.extends}" requires loadSnapshotFile`);
  }
  const baseFile = mergeWithBase(loadSnapshotFile(file.extends), loadSnapshotFile);
  return {
    ...baseFile,
    ...file,
    environment: { ...baseFile.environment, ...file.environment },
    entries: mergeEntries(baseFile.entries, file.entries),
  };
}

function convertEntryToRecord(
  relativePath: string,
  { mode, mtime, owner, group, lines = [] }: SnapshotEntry,
): FsRecord {
  const attributes = {
    path: splitPath(relativePath).join('/') || '.',
    mode: mode === undefined ? undefined : parseInt(mode, 8),
    mtime,
    owner,
    group,
  };
  return relativePath === '' || relativePath.endsWith('/')
    ? { ...attributes, kind: 'dir' }
    : { ...attributes, kind: 'file', content: lines.map((line) => `${line}\n`).join('') };
}

function buildTree(entries: SnapshotFile['entries'], pathPrefix: string, owner: string): FsNode {
  const records = Object.entries(entries).flatMap(([path, entry]) =>
    entry && path.startsWith(pathPrefix) ? convertEntryToRecord(path.slice(pathPrefix.length), entry) : [],
  );
  return convertRecordsToTree(records, owner);
}

/** `loadSnapshotFile` is needed only if `file` extends another. Cache the result: shells share its inodes. */
export function resolveSnapshot(file: SnapshotFile, loadSnapshotFile?: SnapshotFileLoader): Snapshot {
  const { userName, currentTime, environment = {}, entries } = mergeWithBase(file, loadSnapshotFile);
  if (userName === undefined || currentTime === undefined) {
    throw new Error(`userName=${userName} and currentTime=${currentTime} must be set by a snapshot or its base`);
  }
  return {
    userName,
    currentTime: Date.parse(currentTime),
    environment: new Map(Object.entries(environment)),
    homeTree: buildTree(entries, '~/', userName),
    systemNodes: buildTree(entries, '/', 'root').children ?? [],
  };
}
