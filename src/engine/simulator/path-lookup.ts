import type { Filesystem } from '../filesystem/filesystem';
import { joinPath } from '../filesystem/path';

export const DEFAULT_PATH = '/usr/local/bin:/usr/bin:/bin';

/** Returns the regular files that the command `name` can refer to, in search order. An empty entry means `.`. */
export function findCommandFiles(name: string, pathVariable: string, filesystem: Filesystem): string[] {
  const candidatePaths = name.includes('/')
    ? [name]
    : pathVariable.split(':').map((directory) => joinPath(directory || '.', name));
  return candidatePaths.filter((path) => filesystem.findInode(path)?.kind === 'file');
}

export function findExecutables(name: string, pathVariable: string, filesystem: Filesystem): string[] {
  return findCommandFiles(name, pathVariable, filesystem).filter((path) =>
    filesystem.isExecutableFile(filesystem.findInode(path)),
  );
}
