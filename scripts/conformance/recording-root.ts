import { execFileSync, spawnSync } from 'node:child_process';
import { chmodSync, chownSync, cpSync, mkdirSync, rmSync, symlinkSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { DEFAULT_DIRECTORY_MODE, DEFAULT_FILE_MODE } from '@/engine/filesystem/inode';
import type { FsNode } from '@/engine/schema/fs-node';
import { PROGRAM_NAMES } from '@/engine/simulator/programs/execute-file';
import { USER_ID } from '@/engine/simulator/system-tree';
import { createTestShell, FIXTURE_MTIME, FIXTURE_TREE, FIXTURE_USER_NAME } from '@test/conformance/test-shell';

export const HOME_DIRECTORY = `/home/${FIXTURE_USER_NAME}`;

/** These need a real terminal type or manual pages. */
const UNRECORDABLE_PROGRAM_NAMES = ['clear', 'less', 'man'];
const LOCALE_DIRECTORY = '/usr/lib/locale/C.utf8';

function copyIntoRoot(path: string, rootDirectory: string): void {
  cpSync(path, join(rootDirectory, path), { recursive: true, dereference: true, force: false });
}

function copyProgram(name: string, rootDirectory: string): void {
  const programPath = `/usr/bin/${name}`;
  const libraryPaths = spawnSync('ldd', [programPath], { encoding: 'utf8' }).stdout.match(/\/\S+(?= \(0x)/g) ?? [];
  [programPath, ...libraryPaths].forEach((path) => copyIntoRoot(path, rootDirectory));
}

/** Fills the empty `rootDirectory` with the real programs, their libraries and the simulator's account files. */
export function buildRecordingRoot(rootDirectory: string): void {
  chmodSync(rootDirectory, DEFAULT_DIRECTORY_MODE);
  for (const directory of ['dev', 'etc', 'home', 'usr/bin', 'usr/local/bin']) {
    mkdirSync(join(rootDirectory, directory), { recursive: true });
  }
  symlinkSync('usr/bin', join(rootDirectory, 'bin'));
  PROGRAM_NAMES.filter((name) => !UNRECORDABLE_PROGRAM_NAMES.includes(name)).forEach((name) =>
    copyProgram(name, rootDirectory),
  );
  copyIntoRoot(LOCALE_DIRECTORY, rootDirectory);
  execFileSync('mknod', ['--mode=666', join(rootDirectory, 'dev/null'), 'c', '1', '3']);
  for (const path of ['/etc/passwd', '/etc/group']) {
    const inode = createTestShell().findInode(path);
    writeFileSync(join(rootDirectory, path), inode?.kind === 'file' ? inode.content : '');
  }
}

function writeNode(node: FsNode, path: string): void {
  if (node.kind === 'dir') {
    mkdirSync(path);
    node.children?.forEach((child) => writeNode(child, join(path, child.name)));
  } else {
    writeFileSync(path, node.content ?? '');
  }
  chownSync(path, USER_ID, USER_ID);
  chmodSync(path, node.mode ?? (node.kind === 'dir' ? DEFAULT_DIRECTORY_MODE : DEFAULT_FILE_MODE));
  utimesSync(path, new Date(FIXTURE_MTIME), new Date(FIXTURE_MTIME));
}

export function resetHomeDirectory(rootDirectory: string): void {
  const homePath = join(rootDirectory, HOME_DIRECTORY);
  rmSync(homePath, { recursive: true, force: true });
  writeNode(FIXTURE_TREE, homePath);
}
