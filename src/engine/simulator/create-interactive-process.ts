import { Filesystem } from '../filesystem/filesystem';
import { countDescendants, findDescendant } from '../filesystem/inode';
import { normalizePath, splitPath } from '../filesystem/path';
import { convertSnapshotToInode } from '../filesystem/snapshot';
import { INTERPRETER } from './interpreter/interpreter';
import { DEFAULT_LIMITS } from './limits';
import { DEFAULT_PATH } from './path-lookup';
import { LineState } from './process/line-state';
import { createTerminalDescriptors } from './process/open-files';
import type { ShellProcess } from './process/shell-process';
import { createProcess, initializeShellVariables } from './process/start-process';
import type { Terminal } from './process/terminal';
import { PROGRAM_NAMES } from './programs/execute-file';
import type { ShellOptions } from './shell-types';
import { createRootDirectory, createStandardRoot } from './system-tree';

const DEFAULT_COLUMN_COUNT = 80;
const STANDARD_ROOT = createStandardRoot(PROGRAM_NAMES);

function getHomeDirectory(userName: string): string {
  return `/home/${userName}`;
}

export function createDefaultEnvironment({
  userName,
  isColorEnabled,
}: Pick<ShellOptions, 'userName' | 'isColorEnabled'>): Map<string, string> {
  return new Map([
    ['SHELL', '/bin/bash'],
    ['LOGNAME', userName],
    ['TZ', 'UTC'],
    ['HOME', getHomeDirectory(userName)],
    ['TERM', isColorEnabled ? 'xterm-256color' : 'dumb'],
    ['USER', userName],
    ['LC_ALL', 'C.UTF-8'],
    ['PATH', DEFAULT_PATH],
  ]);
}

function createTerminal(options: ShellOptions): Terminal {
  const { manual, userName, homeTree, systemNodes = [], history = [], getCurrentTime } = options;
  const limits = { ...DEFAULT_LIMITS, ...options.limits };
  const home = convertSnapshotToInode(homeTree, userName);
  const terminal: Terminal = {
    manual,
    limits,
    history,
    homeDirectory: getHomeDirectory(userName),
    columnCount: options.columnCount ?? DEFAULT_COLUMN_COUNT,
    isColorEnabled: options.isColorEnabled ?? false,
    line: new LineState(limits),
    randomSeed: getCurrentTime(),
    volume: {
      root: createRootDirectory(STANDARD_ROOT, userName, home, systemNodes),
      nodeCount: countDescendants(home),
      readPaths: new Set(),
      limits,
      userName,
      getCurrentTime,
      consumeSteps: (stepCount) => terminal.line.consumeSteps(stepCount),
    },
  };
  return terminal;
}

export function isDirectory(absolutePath: string, { volume }: Terminal): boolean {
  return findDescendant(volume.root, splitPath(absolutePath))?.kind === 'dir';
}

export function createInteractiveProcess(options: ShellOptions): ShellProcess {
  const terminal = createTerminal(options);
  const { volume, homeDirectory } = terminal;
  const workingDirectory = normalizePath(homeDirectory, options.workingDirectory ?? '.');
  const filesystem = new Filesystem(volume, isDirectory(workingDirectory, terminal) ? workingDirectory : homeDirectory);
  const shell = createProcess(
    { terminal, filesystem, interpreter: INTERPRETER, descriptors: createTerminalDescriptors(terminal) },
    new Map([...createDefaultEnvironment(options), ...(options.environment ?? [])]),
  );
  shell.isInteractive = true;
  initializeShellVariables(shell);
  return shell;
}
