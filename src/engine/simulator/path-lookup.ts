import type { Filesystem } from '../filesystem/filesystem';
import { joinPath } from '../filesystem/path';

export const DEFAULT_PATH = '/usr/local/bin:/usr/bin:/bin';

/** Returns the paths that the command `name` can refer to, in search order. An empty entry means `.`. */
function listCandidatePaths(name: string, pathVariable: string): string[] {
  return name.includes('/') ? [name] : pathVariable.split(':').map((directory) => joinPath(directory || '.', name));
}

export function findCommandFiles(name: string, pathVariable: string, filesystem: Filesystem): string[] {
  return listCandidatePaths(name, pathVariable).filter((path) => filesystem.findInode(path)?.kind === 'file');
}

export function findExecutables(name: string, pathVariable: string, filesystem: Filesystem): string[] {
  return listCandidatePaths(name, pathVariable).filter((path) =>
    filesystem.isExecutableFile(filesystem.findInode(path)),
  );
}
