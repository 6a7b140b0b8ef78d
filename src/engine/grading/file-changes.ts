import { visitChangedInodes } from '../filesystem/fs-records';
import { countDescendants, type Inode } from '../filesystem/inode';
import { getDirectoryName } from '../filesystem/path';
import { formatMode } from '../filesystem/permission-mode';
import { compareValues } from '../simulator/commands/support/comparators';
import { splitLines } from '../simulator/commands/support/lines';
import { formatCode, formatCount } from '../text/prose';

/** One path whose node differs between two trees. */
export interface InodeChange {
  absolutePath: string;
  before: Inode | undefined;
  after: Inode | undefined;
}

export interface FileChange {
  kind: 'created' | 'removed' | 'moved' | 'modified';
  /** As the learner would type it. */
  path: string;
  isDirectory: boolean;
  /** Prose that follows `path`, such as "new folder" or "1 line added". */
  description: string;
}

type ChangeSummary = Pick<FileChange, 'kind' | 'description'>;

/** Sorted by path. A directory whose only difference is its mtime or its children is omitted. */
export function listInodeChanges(rootBefore: Inode, rootAfter: Inode): InodeChange[] {
  const changes: InodeChange[] = [];
  visitChangedInodes(rootBefore, rootAfter, (path, before, after) => {
    if (before?.kind !== 'dir' || after?.kind !== 'dir' || before.mode !== after.mode) {
      changes.push({ absolutePath: `/${path}`, before, after });
    }
  });
  return changes.sort((left, right) => compareValues(left.absolutePath, right.absolutePath));
}

export function getContent(inode: Inode | undefined): string {
  return inode?.kind === 'file' ? inode.content : '';
}

function formatLineCount(content: string): string {
  return formatCount(splitLines(content).length, 'line');
}

function describeDescendants(inode: Inode | undefined): string {
  const descendantCount = inode ? countDescendants(inode) : 0;
  return descendantCount === 0 ? '' : `, with ${formatCount(descendantCount, 'thing')} inside`;
}

function describeCreation(inode: Inode): string {
  if (inode.kind === 'dir') {
    return `new folder${describeDescendants(inode)}`;
  }
  return getContent(inode) === '' ? 'new empty file' : `new file, ${formatLineCount(getContent(inode))}`;
}

function describeModification(before: Inode, after: Inode): string {
  const contentBefore = getContent(before);
  const contentAfter = getContent(after);
  if (contentAfter === contentBefore) {
    return before.mode === after.mode
      ? 'time updated, same contents'
      : `was ${formatCode(formatMode(before.mode))}\nnow ${formatCode(formatMode(after.mode))}`;
  }
  if (contentAfter.startsWith(contentBefore)) {
    return `${formatLineCount(contentAfter.slice(contentBefore.length))} added`;
  }
  return contentAfter === '' ? 'emptied' : `contents replaced, now ${formatLineCount(contentAfter)}`;
}

function summarizeChange({ before, after }: InodeChange): ChangeSummary {
  if (!after) {
    return { kind: 'removed', description: `removed${describeDescendants(before)}` };
  }
  return before
    ? { kind: 'modified', description: describeModification(before, after) }
    : { kind: 'created', description: describeCreation(after) };
}

function summarizeMove({ before }: InodeChange, sourcePath: string): ChangeSummary {
  const source = formatCode(sourcePath);
  return { kind: 'moved', description: before ? `replaced by ${source}` : `moved from ${source}` };
}

/** A rename is one change, and a directory that was created, moved or removed stands for its descendants. */
export function describeFileChanges(
  inodeChanges: readonly InodeChange[],
  formatPath: (absolutePath: string) => string,
): FileChange[] {
  const addedOrRemovedPaths = new Set(
    inodeChanges.filter(({ before, after }) => !before || !after).map(({ absolutePath }) => absolutePath),
  );
  const changes = inodeChanges.filter(({ absolutePath }) => !addedOrRemovedPaths.has(getDirectoryName(absolutePath)));
  // rename(2) keeps the inode, so identity tells a move from a copy.
  const removedPathsByInode = new Map(
    changes.filter(({ after }) => !after).map(({ before, absolutePath }) => [before, absolutePath]),
  );
  const remainingInodes = new Set(changes.map(({ after }) => after));

  return changes
    .filter(({ before, after }) => after !== undefined || !remainingInodes.has(before))
    .map((change) => {
      const sourcePath = removedPathsByInode.get(change.after);
      const { kind, description } =
        sourcePath === undefined ? summarizeChange(change) : summarizeMove(change, formatPath(sourcePath));
      return {
        kind,
        description,
        path: formatPath(change.absolutePath),
        isDirectory: (change.after ?? change.before)?.kind === 'dir',
      };
    });
}
