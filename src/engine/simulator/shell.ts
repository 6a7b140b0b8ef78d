import { diffInodes } from '../filesystem/fs-records';
import { countDescendants, findDescendant, type Inode, replaceDescendant } from '../filesystem/inode';
import { abbreviateHomePath, normalizePath, splitPath } from '../filesystem/path';
import { convertInodeToSnapshot, convertSnapshotToInode } from '../filesystem/snapshot';
import { replaceInvalidBytes } from '../filesystem/utf8';
import type { FsNode } from '../schema/fs-node';
import { changeDirectory } from './builtins/cd';
import { listCompletions } from './completion/list-completions';
import { createDefaultEnvironment, createInteractiveProcess, isDirectory } from './create-interactive-process';
import { LineState } from './process/line-state';
import type { ShellProcess } from './process/shell-process';
import { INTERNAL_VARIABLES } from './process/start-process';
import type { Terminal } from './process/terminal';
import { runTypedLine } from './run-line';
import type { LineResult, Shell, ShellOptions } from './shell-types';
import { removePipeFiles } from './system-tree';

const MAX_HISTORY_LENGTH = 200;
const MAINTAINED_VARIABLES = ['_', 'BASH_REMATCH', 'OLDPWD', 'PIPESTATUS', 'PWD', 'SHLVL'];

function getHomeInode({ volume, homeDirectory }: Terminal): Inode {
  const home = findDescendant(volume.root, splitPath(homeDirectory));
  if (!home) {
    throw new Error(`homeDirectory="${homeDirectory}" does not exist`);
  }
  return home;
}

/** Every filesystem call consumes steps of `terminal.line`, so each entry point resets that state first. */
function startLine(terminal: Terminal): void {
  terminal.line = new LineState(terminal.limits);
  terminal.volume.readPaths = new Set();
}

function runLine(text: string, shell: ShellProcess): LineResult {
  const { terminal } = shell;
  const homeBefore = getHomeInode(terminal);
  startLine(terminal);
  if (text.trim() !== '' && text.length <= terminal.limits.maxLineLength) {
    terminal.history = [...terminal.history, text].slice(-MAX_HISTORY_LENGTH);
  }
  const { status, exitCode, moveCount } = runTypedLine(text, shell);
  shell.lastExitCode = exitCode;
  removePipeFiles(terminal.volume);
  const { chunks, pagerText, shouldClearScreen, hint } = terminal.line;
  const { changedRecords, removedPaths } = diffInodes(homeBefore, getHomeInode(terminal));
  return {
    status,
    exitCode,
    moveCount,
    changedRecords,
    removedPaths,
    chunks: chunks.map((chunk) => ({ ...chunk, text: replaceInvalidBytes(chunk.text) })),
    pagerText: pagerText && replaceInvalidBytes(pagerText),
    shouldClearScreen,
    hint,
    readPaths: [...terminal.volume.readPaths],
  };
}

/** Returns the variables whose values differ from those of a new shell with `defaultEnvironment`, sorted by name. */
function listUserVariables(
  { variables }: ShellProcess,
  defaultEnvironment: ReadonlyMap<string, string>,
): [name: string, value: string][] {
  const entries: [string, string][] = [];
  variables.listNames().forEach((name) => {
    const value = variables.getValue(name);
    const defaultValue = INTERNAL_VARIABLES.get(name) ?? defaultEnvironment.get(name);
    if (value !== undefined && value !== defaultValue && !MAINTAINED_VARIABLES.includes(name)) {
      entries.push([name, value]);
    }
  });
  return entries;
}

function replaceHomeTree(homeTree: FsNode, shell: ShellProcess): void {
  const { terminal } = shell;
  const { volume, homeDirectory } = terminal;
  const home = convertSnapshotToInode(homeTree, volume.userName);
  volume.nodeCount += countDescendants(home) - countDescendants(getHomeInode(terminal));
  volume.root = replaceDescendant(volume.root, splitPath(homeDirectory), home, volume.getCurrentTime());
  if (!isDirectory(shell.filesystem.getWorkingDirectory(), terminal)) {
    startLine(terminal);
    changeDirectory('cd', homeDirectory, shell);
  }
}

export function createShell(options: ShellOptions): Shell {
  const shell = createInteractiveProcess(options);
  const { terminal, variables, filesystem } = shell;
  const { homeDirectory, volume } = terminal;
  const defaultEnvironment = createDefaultEnvironment(options);
  let cachedSnapshot: { home: Inode; tree: FsNode } | undefined;

  return {
    runLine: (text) => runLine(text, shell),
    getCompletions(text, cursorOffset) {
      startLine(terminal);
      return listCompletions(text, cursorOffset, shell);
    },
    setColumnCount(columnCount) {
      terminal.columnCount = columnCount;
    },
    getHomeDirectory: () => homeDirectory,
    getWorkingDirectory: () => filesystem.getWorkingDirectory(),
    getPromptPath: () => abbreviateHomePath(shell.logicalDirectory, homeDirectory),
    getVariable: (name) => variables.getValue(name),
    getVariables: () => new Map(listUserVariables(shell, defaultEnvironment)),
    getEnvironment: () =>
      new Map(
        listUserVariables(shell, defaultEnvironment).filter(([name]) => variables.hasAttribute(name, 'exported')),
      ),
    getHistory: () => terminal.history,
    getHomeTree() {
      const home = getHomeInode(terminal);
      if (cachedSnapshot?.home !== home) {
        cachedSnapshot = { home, tree: convertInodeToSnapshot(volume.userName, home) };
      }
      return cachedSnapshot.tree;
    },
    setHomeTree: (homeTree) => replaceHomeTree(homeTree, shell),
    findInode: (path) => findDescendant(volume.root, splitPath(normalizePath(homeDirectory, path))),
  };
}
