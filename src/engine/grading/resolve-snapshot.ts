import { convertRecordsToTree } from '../filesystem/fs-records';
import { isPathWithin, splitPath } from '../filesystem/path';
import type { FsNode, FsRecord } from '../schema/fs-node';
import type { Snapshot, SnapshotEntry, SnapshotFile } from '../schema/snapshot';
import { joinLines } from '../simulator/commands/support/lines';

type SnapshotFileLoader = (snapshotId: string) => SnapshotFile;

/** Returns the bases of `file`, the most distant first, followed by `file`. */
function listFileChain(file: SnapshotFile, loadSnapshotFile: SnapshotFileLoader | undefined): SnapshotFile[] {
  if (file.extends === undefined) {
    return [file];
  }
  if (!loadSnapshotFile) {
    throw new Error(`extends="${file.extends}" requires loadSnapshotFile`);
  }
  return [...listFileChain(loadSnapshotFile(file.extends), loadSnapshotFile), file];
}

function mergeEntries(files: readonly SnapshotFile[]): Map<string, SnapshotEntry> {
  const entries = new Map<string, SnapshotEntry>();
  for (const [path, change] of files.flatMap((file) => Object.entries(file.entries))) {
    if (change) {
      const baseEntry = entries.get(path);
      const lines = [...(change.lines ?? baseEntry?.lines ?? []), ...(change.appendedLines ?? [])];
      entries.set(path, { ...baseEntry, ...change, lines });
    } else {
      const removedPaths = [...entries.keys()].filter((entryPath) => isPathWithin(entryPath, path));
      removedPaths.forEach((removedPath) => entries.delete(removedPath));
    }
  }
  return entries;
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
    : { ...attributes, kind: 'file', content: joinLines(lines) };
}

function buildTree(entries: ReadonlyMap<string, SnapshotEntry>, pathPrefix: string, owner: string): FsNode {
  const records = [...entries]
    .filter(([path]) => path.startsWith(pathPrefix))
    .map(([path, entry]) => convertEntryToRecord(path.slice(pathPrefix.length), entry));
  return convertRecordsToTree(records, owner);
}

/** `loadSnapshotFile` is needed only if `file` extends another. Cache the result: shells share its inodes. */
export function resolveSnapshot(file: SnapshotFile, loadSnapshotFile?: SnapshotFileLoader): Snapshot {
  const files = listFileChain(file, loadSnapshotFile);
  const userName = files.findLast((candidate) => candidate.userName !== undefined)?.userName;
  const currentTime = files.findLast((candidate) => candidate.currentTime !== undefined)?.currentTime;
  if (userName === undefined || currentTime === undefined) {
    throw new Error(`userName=${userName} and currentTime=${currentTime} must be set by a snapshot or its base`);
  }
  const entries = mergeEntries(files);
  return {
    userName,
    currentTime: Date.parse(currentTime),
    environment: new Map(files.flatMap(({ environment = {} }) => Object.entries(environment))),
    homeTree: buildTree(entries, '~/', userName),
    systemNodes: buildTree(entries, '/', 'root').children ?? [],
  };
}
