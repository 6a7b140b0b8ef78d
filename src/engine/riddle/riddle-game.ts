import type { Inode } from '../filesystem/inode';
import { getRootInode, type LineRun, recordLineRun } from '../grading/line-run';
import { createSnapshotShell, type SnapshotShellOptions } from '../grading/snapshot-shell';
import type { Riddle } from '../schema/riddle';
import type { RiddleAttempt } from '../schema/user-data';
import type { Shell } from '../simulator/shell-types';
import { checkMove, resolveCheckerPath, type Verdict } from './check-move';

export type RiddleEvent = RiddleAttempt['events'][number];
export type LineStep = { kind: 'line'; run: LineRun; verdict: Verdict };
export type MessageStep = { kind: 'hint'; hintNumber: number; text: string } | { kind: 'restore' };

/** The effect of one event. */
export type RiddleStep = LineStep | MessageStep;

type GameOptions = Omit<SnapshotShellOptions, 'workingDirectory' | 'history'>;

/** One play of a riddle. It is deterministic, so applying the events of a stored attempt resumes that attempt. */
export class RiddleGame {
  private shell: Shell;
  /** The absolute paths of the checker's source files, and of each file written by a line that read one. */
  private sourcePaths: Set<string>;
  private hintCount = 0;
  private readonly initialRoot: Inode;

  constructor(
    private readonly riddle: Riddle,
    private readonly options: GameOptions,
  ) {
    this.shell = this.createShell([]);
    this.sourcePaths = this.createSourcePaths();
    this.initialRoot = getRootInode(this.shell);
  }

  /** Returns a different shell after each restore. */
  getShell(): Shell {
    return this.shell;
  }

  runLine(line: string): LineStep {
    const { shell, sourcePaths, initialRoot } = this;
    const run = recordLineRun(shell, line);
    const { result } = run;
    const hasReadSource = result.readPaths.some((path) => sourcePaths.has(path));
    if (hasReadSource) {
      run.inodeChanges.forEach(({ absolutePath }) => sourcePaths.add(absolutePath));
    }
    const context = { shell, result, hasReadSource, initialRoot };
    const verdict = result.moveCount > 0 ? checkMove(this.riddle.checker, context) : { isSolved: false };
    return { kind: 'line', run, verdict };
  }

  applyEvent(event: RiddleEvent): RiddleStep {
    switch (event.kind) {
      case 'line':
        return this.runLine(event.line);
      case 'hint':
        return this.revealHint();
      case 'restore':
        return this.restoreSnapshot();
    }
  }

  revealHint(): MessageStep {
    const [insightHint, commandHint] = this.riddle.hints;
    this.hintCount += 1;
    return { kind: 'hint', hintNumber: this.hintCount, text: this.hintCount === 1 ? insightHint : commandHint };
  }

  /** Resets the working directory and variables too, because a broken PATH blocks a solution as a deleted file does. */
  restoreSnapshot(): MessageStep {
    this.shell = this.createShell(this.shell.getHistory());
    this.sourcePaths = this.createSourcePaths();
    return { kind: 'restore' };
  }

  private createShell(history: readonly string[]): Shell {
    const { snapshot, workingDirectory } = this.riddle;
    return createSnapshotShell(snapshot, { ...this.options, workingDirectory, history });
  }

  private createSourcePaths(): Set<string> {
    const { checker } = this.riddle;
    const paths = checker.kind === 'outputEquals' ? checker.sourcePaths : [];
    return new Set(paths.map((path) => resolveCheckerPath(path, this.shell)));
  }
}
