import type { Inode } from '../filesystem/inode';
import { abbreviateHomePath, joinPath } from '../filesystem/path';
import type { LineResult, Shell } from '../simulator/shell-types';
import { describeFileChanges, type FileChange, type InodeChange, listInodeChanges } from './file-changes';

/** Everything that one line did. */
export interface LineRun {
  line: string;
  /** The working directory in the prompt at which `line` was entered. */
  promptPath: string;
  result: LineResult;
  /** The absolute working directory afterwards, if `line` changed it. */
  newWorkingDirectory: string | undefined;
  changedVariables: { name: string; value: string }[];
  /** For display. */
  fileChanges: FileChange[];
  /** For comparison with another run, as `environment` is. */
  inodeChanges: InodeChange[];
  environment: ReadonlyMap<string, string>;
}

export function getRootInode(shell: Shell): Inode {
  const rootInode = shell.findInode('/');
  if (!rootInode) {
    throw new Error('shell has no inode at path="/"');
  }
  return rootInode;
}

export function recordLineRun(shell: Shell, line: string): LineRun {
  const promptPath = shell.getPromptPath();
  const directoryBefore = shell.getWorkingDirectory();
  const variablesBefore = shell.getVariables();
  const rootBefore = getRootInode(shell);

  const result = shell.runLine(line);

  const directoryAfter = shell.getWorkingDirectory();
  const inodeChanges = listInodeChanges(rootBefore, getRootInode(shell));
  const directoryPrefix = joinPath(directoryBefore, '');
  const formatPath = (path: string): string =>
    path.startsWith(directoryPrefix)
      ? path.slice(directoryPrefix.length)
      : abbreviateHomePath(path, shell.getHomeDirectory());
  return {
    line,
    promptPath,
    result,
    newWorkingDirectory: directoryAfter === directoryBefore ? undefined : directoryAfter,
    changedVariables: [...shell.getVariables()]
      .filter(([name, value]) => variablesBefore.get(name) !== value)
      .map(([name, value]) => ({ name, value })),
    fileChanges: describeFileChanges(inodeChanges, formatPath),
    inodeChanges,
    environment: shell.getEnvironment(),
  };
}
