import type { FsChanges } from '../filesystem/fs-records';
import type { Inode } from '../filesystem/inode';
import type { FsNode } from '../schema/fs-node';
import type { Manual } from '../schema/manual-entry';
import type { Span } from '../syntax/span';
import type { ShellLimits } from './limits';
import type { TextStyle } from './streams';

export interface ShellOptions {
  manual: Manual;
  /** The home directory is `/home/<userName>`. */
  userName: string;
  /** The content of the home directory. Its `name` is ignored, and its owner defaults to `userName`. */
  homeTree: FsNode;
  /** Children of `/`, such as `etc`, merged into the standard system directories. Their owner defaults to root. */
  systemNodes?: readonly FsNode[];
  /** Absolute, or relative to the home directory. The home directory is used if it is not a directory. */
  workingDirectory?: string;
  /** Exported variables that extend or override HOME, USER, PATH and the other defaults. */
  environment?: ReadonlyMap<string, string>;
  /** Earlier lines for `history`, oldest first. */
  history?: readonly string[];
  /** Returns milliseconds since the epoch. Times are displayed in UTC. */
  getCurrentTime: () => number;
  /** Defaults to 80. */
  columnCount?: number;
  /** Defaults to false, in which case no chunk has a style. */
  isColorEnabled?: boolean;
  limits?: Partial<ShellLimits>;
}

export interface OutputChunk {
  /** A `note` is prose from the app. The other chunks are raw terminal text, which may start or end mid-line. */
  stream: 'stdout' | 'stderr' | 'note';
  text: string;
  style?: TextStyle;
}

/** `changedRecords` and `removedPaths` cover the home directory only. */
export interface LineResult extends FsChanges {
  /**
   * `stopped` means that the line reached a limit or would have waited for the keyboard; its earlier effects remain.
   * Nothing ran for `blank`, `syntax-error` and `unfinished`.
   */
  status: 'completed' | 'stopped' | 'blank' | 'syntax-error' | 'unfinished';
  chunks: OutputChunk[];
  exitCode: number;
  /** The text that `less` or `man` opened. */
  pagerText: string | undefined;
  /** If true, the scrollback is cleared first; `chunks` holds only what was printed afterwards. */
  shouldClearScreen: boolean;
  /** The absolute paths of the files whose content was read, scripts included. */
  readPaths: string[];
  /** The number of pipelines in the line, or 0 if nothing ran. */
  moveCount: number;
  /** Prose that names the cause of an error, if the cause is certain. */
  hint: string | undefined;
}

export interface Completion {
  kind: 'command' | 'option' | 'directory' | 'file' | 'variable';
  /** The name to display. */
  label: string;
  /** Replaces `span` of the line. It is escaped, and ends with a space unless more of the word can follow. */
  replacement: string;
  span: Span;
}

export interface Shell {
  runLine(line: string): LineResult;
  getCompletions(line: string, cursorOffset: number): Completion[];
  setColumnCount(columnCount: number): void;
  getHomeDirectory(): string;
  getWorkingDirectory(): string;
  /** Returns the working directory with `~` for the home directory. */
  getPromptPath(): string;
  getVariable(name: string): string | undefined;
  /** Returns the variables that differ from the defaults, without those that the shell maintains (PWD, OLDPWD, `_`). */
  getVariables(): Map<string, string>;
  /** Returns the exported subset of `getVariables`, suitable for `ShellOptions.environment`. */
  getEnvironment(): Map<string, string>;
  /** Returns the latest 200 lines, oldest first. */
  getHistory(): readonly string[];
  /** Returns a snapshot with sorted children and every attribute set. It is the same object until a file changes. */
  getHomeTree(): FsNode;
  /** Replaces the content of the home directory, as after a sync, and keeps the rest of the shell's state. */
  setHomeTree(homeTree: FsNode): void;
  /** Looks up `path`, absolute or relative to the home directory, without permission checks. */
  findInode(path: string): Inode | undefined;
}
