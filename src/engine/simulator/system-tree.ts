import {
  DEFAULT_DIRECTORY_MODE,
  DEFAULT_FILE_MODE,
  type DirectoryInode,
  findDescendant,
  type Inode,
  replaceDescendant,
} from '../filesystem/inode';
import { convertSnapshotToInode, DEFAULT_MTIME } from '../filesystem/snapshot';
import type { Volume } from '../filesystem/volume';
import type { FsNode } from '../schema/fs-node';

/** The uid and gid of the user. */
export const USER_ID = 1000;

/** The content of a program file is this header and the name of the command that implements it. */
const PROGRAM_HEADER = '\x7fELF\0';
const PROGRAM_MODE = 0o755;
const PIPE_DIRECTORY_SEGMENTS = ['dev', 'fd'];
const FIRST_PIPE_DESCRIPTOR = 63;
const ROOT_OWNERSHIP = { mtime: DEFAULT_MTIME, owner: 'root', group: 'root' };

function createDirectory(entries: [string, Inode][] = [], mode = DEFAULT_DIRECTORY_MODE): DirectoryInode {
  return { kind: 'dir', mode, ...ROOT_OWNERSHIP, children: new Map(entries) };
}

function createFile(content: string, mode = DEFAULT_FILE_MODE): Inode {
  return { kind: 'file', mode, ...ROOT_OWNERSHIP, content };
}

function createProgramDirectory(programNames: readonly string[]): DirectoryInode {
  return createDirectory(programNames.map((name) => [name, createFile(PROGRAM_HEADER + name, PROGRAM_MODE)]));
}

/** Returns the command that a file with `content` runs, or undefined if the file is not a program. */
export function getProgramName(content: string): string | undefined {
  return content.startsWith(PROGRAM_HEADER) ? content.slice(PROGRAM_HEADER.length) : undefined;
}

function mergeInodes(base: Inode | undefined, overlay: Inode): Inode {
  if (base?.kind !== 'dir' || overlay.kind !== 'dir') {
    return overlay;
  }
  const children = new Map(base.children);
  overlay.children.forEach((child, name) => children.set(name, mergeInodes(children.get(name), child)));
  return { ...base, children };
}

function createAccountFiles(userName: string): [string, Inode][] {
  const passwd = `root:x:0:0::/root:/bin/bash\n${userName}:x:${USER_ID}:${USER_ID}::/home/${userName}:/bin/bash\n`;
  return [
    ['group', createFile(`root:x:0:\n${userName}:x:${USER_ID}:\n`)],
    ['passwd', createFile(passwd)],
  ];
}

/** Returns the part of `/` that every shell shares. */
export function createStandardRoot(programNames: readonly string[]): DirectoryInode {
  const programDirectory = createProgramDirectory(programNames);
  return createDirectory([
    ['bin', programDirectory],
    [
      'dev',
      createDirectory([
        ['fd', createDirectory()],
        ['null', { kind: 'device', mode: 0o666, ...ROOT_OWNERSHIP }],
      ]),
    ],
    ['root', createDirectory([], 0o700)],
    ['tmp', createDirectory([], 0o1777)],
    [
      'usr',
      createDirectory([
        ['bin', programDirectory],
        ['local', createDirectory([['bin', createDirectory()]])],
      ]),
    ],
  ]);
}

export function createRootDirectory(
  standardRoot: DirectoryInode,
  userName: string,
  home: Inode,
  systemNodes: readonly FsNode[],
): DirectoryInode {
  const children = new Map(standardRoot.children);
  children.set('etc', createDirectory(createAccountFiles(userName)));
  children.set('home', createDirectory([[userName, home]]));
  systemNodes.forEach((node) =>
    children.set(node.name, mergeInodes(children.get(node.name), convertSnapshotToInode(node, 'root'))),
  );
  return { ...standardRoot, children };
}

function countPipeFiles({ root }: Volume): number {
  const directory = findDescendant(root, PIPE_DIRECTORY_SEGMENTS);
  return directory?.kind === 'dir' ? directory.children.size : 0;
}

/** Stores the output of a process substitution under `/dev/fd`, and returns its path. */
export function addPipeFile(volume: Volume, content: string): string {
  const segments = [...PIPE_DIRECTORY_SEGMENTS, String(FIRST_PIPE_DESCRIPTOR + countPipeFiles(volume))];
  volume.root = replaceDescendant(volume.root, segments, createFile(content), DEFAULT_MTIME);
  return `/${segments.join('/')}`;
}

export function removePipeFiles(volume: Volume): void {
  if (countPipeFiles(volume) > 0) {
    volume.root = replaceDescendant(volume.root, PIPE_DIRECTORY_SEGMENTS, createDirectory(), DEFAULT_MTIME);
  }
}
