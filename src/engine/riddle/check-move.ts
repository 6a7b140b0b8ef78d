import { findDescendant, type Inode } from '../filesystem/inode';
import { abbreviateHomePath, getBaseName, isPathWithin, normalizePath, splitPath } from '../filesystem/path';
import { getContent, type InodeChange, listInodeChanges } from '../grading/file-changes';
import { getRootInode } from '../grading/line-run';
import type { ExpectedFile, RiddleChecker } from '../schema/riddle';
import { joinLines } from '../simulator/commands/support/lines';
import { getOutputText } from '../simulator/output-text';
import type { LineResult, Shell } from '../simulator/shell-types';
import { formatCode } from '../text/prose';

export interface Verdict {
  isSolved: boolean;
  /** Prose that says why a near miss does not count. */
  feedback?: string;
}

export interface MoveContext {
  /** The shell after the move. */
  shell: Shell;
  result: LineResult;
  /** True if the move read a source file of the riddle, or a file derived from one. */
  hasReadSource: boolean;
  initialRoot: Inode;
}

type FileStateChecker = Extract<RiddleChecker, { kind: 'fileState' }>;

const UNSOLVED: Verdict = { isSolved: false };
const OWNER_WRITE_BIT = 0o200;

/** Returns the absolute form of `path`, which may be relative to the home directory. */
export function resolveCheckerPath(path: string, shell: Shell): string {
  return normalizePath(shell.getHomeDirectory(), path);
}

function ensureFinalNewline(text: string): string {
  return text === '' || text.endsWith('\n') ? text : `${text}\n`;
}

function isContentChanged({ before, after }: InodeChange): boolean {
  return before?.kind !== after?.kind || getContent(before) !== getContent(after);
}

function isModeChanged({ before, after }: InodeChange): boolean {
  return before?.mode !== after?.mode;
}

/** Omits the paths that the player created. */
function listInitialFileChanges({ initialRoot, shell }: MoveContext): InodeChange[] {
  return listInodeChanges(initialRoot, getRootInode(shell)).filter(({ before }) => before);
}

function formatPath(path: string, shell: Shell): string {
  return formatCode(abbreviateHomePath(resolveCheckerPath(path, shell), shell.getHomeDirectory()));
}

/** Returns the verdict on a move that produced the expected result. */
function checkSideEffect(forbiddenChange: InodeChange | undefined, { shell }: MoveContext): Verdict {
  if (!forbiddenChange) {
    return { isSolved: true };
  }
  const path = formatPath(forbiddenChange.absolutePath, shell);
  return { isSolved: false, feedback: `Nearly, but ${path} had to stay as it was. Put it back, or restore the files.` };
}

/** A count can occur in any log by chance, so it must be the first word, as in the output of `wc -l FILE`. */
function containsAnswer(output: string, expectedOutput: string): boolean {
  const isCount = /^\d+\n$/.test(expectedOutput);
  return isCount ? output.trimStart().startsWith(`${expectedOutput.trim()} `) : output.includes(expectedOutput);
}

function checkOutput(expectedLines: readonly string[], context: MoveContext): Verdict {
  const { result, hasReadSource } = context;
  const output = ensureFinalNewline(result.pagerText ?? getOutputText(result, 'stdout'));
  const expectedOutput = joinLines(expectedLines);
  if (output !== expectedOutput) {
    return hasReadSource && containsAnswer(output, expectedOutput)
      ? { isSolved: false, feedback: 'The answer is in there. Now print it alone.' }
      : UNSOLVED;
  }
  if (!hasReadSource) {
    return { isSolved: false, feedback: 'Right answer. Now make the files give it.' };
  }
  return checkSideEffect(listInitialFileChanges(context).find(isContentChanged), context);
}

function matchesExpectedFile(path: string, expectedFile: ExpectedFile, context: MoveContext): boolean {
  const { shell, initialRoot } = context;
  const inode = shell.findInode(path);
  const { lines, copyOf = path, mode } = expectedFile;
  const initialInode = findDescendant(initialRoot, splitPath(resolveCheckerPath(copyOf, shell)));
  return (
    inode?.kind === 'file' &&
    ensureFinalNewline(inode.content) === (lines ? joinLines(lines) : getContent(initialInode)) &&
    (mode === undefined || inode.mode === parseInt(mode, 8))
  );
}

/** rm and mv prompt before they destroy a write-protected file, and the simulator stops the line at a prompt. */
function isStoppedByWriteProtection(path: string, { shell, result }: MoveContext): boolean {
  const inode = shell.findInode(path);
  const isWriteProtected = inode !== undefined && (inode.mode & OWNER_WRITE_BIT) === 0;
  return isWriteProtected && result.status === 'stopped' && getOutputText(result, 'stderr').includes(getBaseName(path));
}

/** Returns the verdict on a move after which the file at `path` differs from `expectedFile`. */
function checkMismatchedFile(path: string, expectedFile: ExpectedFile, context: MoveContext): Verdict {
  const pathText = formatPath(path, context.shell);
  if (isStoppedByWriteProtection(path, context)) {
    return {
      isSolved: false,
      feedback: `It asked because ${pathText} is read-only. You needn’t answer: give yourself permission to write to the file instead.`,
    };
  }
  // If the task is only to change a mode, `path` may be the answer and must not be revealed.
  const { lines, copyOf } = expectedFile;
  const hasNewContent = (lines ?? copyOf) !== undefined && matchesExpectedFile(path, { lines, copyOf }, context);
  return hasNewContent
    ? { isSolved: false, feedback: `Nearly. ${pathText} has the right contents. Now check its permissions.` }
    : UNSOLVED;
}

function checkFiles(checker: FileStateChecker, context: MoveContext): Verdict {
  const { expectedFiles, unprotectedPaths = [], scriptPath } = checker;
  const { shell, result } = context;
  const entries = Object.entries(expectedFiles);
  for (const [path, file] of entries) {
    if (file && !matchesExpectedFile(path, file, context)) {
      return checkMismatchedFile(path, file, context);
    }
  }
  const pathsToRemove = entries.filter(([, file]) => file === null).map(([path]) => path);
  const remainingPath = pathsToRemove.find((path) => shell.findInode(path));
  if (remainingPath !== undefined) {
    // If the task is only to remove something, its path is the answer and must not be revealed.
    const isRemovalOnly = pathsToRemove.length === entries.length;
    return isRemovalOnly
      ? UNSOLVED
      : { isSolved: false, feedback: `Nearly. ${formatPath(remainingPath, shell)} is still there.` };
  }
  if (scriptPath !== undefined && !result.readPaths.includes(resolveCheckerPath(scriptPath, shell))) {
    return { isSolved: false, feedback: `Right result. Now make ${formatPath(scriptPath, shell)} do the work.` };
  }
  const mutablePaths = [...Object.keys(expectedFiles), ...unprotectedPaths].map((path) =>
    resolveCheckerPath(path, shell),
  );
  const forbiddenChange = listInitialFileChanges(context)
    .filter((change) => isContentChanged(change) || isModeChanged(change))
    .find(({ absolutePath }) => !mutablePaths.some((mutablePath) => isPathWithin(absolutePath, mutablePath)));
  return checkSideEffect(forbiddenChange, context);
}

export function checkMove(checker: RiddleChecker, context: MoveContext): Verdict {
  const { shell } = context;
  switch (checker.kind) {
    case 'cwdEquals':
      return { isSolved: shell.getWorkingDirectory() === resolveCheckerPath(checker.expectedPath, shell) };
    case 'outputEquals':
      return checkOutput(checker.expectedLines, context);
    case 'fileState':
      return checkFiles(checker, context);
  }
}
