/* These exceptions are the shell's non-local exits. None of them leaves `runLine`. */

/** Ends the whole line with a note from the app. */
export class LineStop extends Error {
  readonly note: string;
  readonly exitCode: number;

  constructor(note: string, exitCode: number) {
    super('line stopped');
    this.note = note;
    this.exitCode = exitCode;
  }
}

/** A `LineStop` whose cause is the step budget or the output limit. */
export class LimitStop extends LineStop {}

/** Ends the current shell or subshell. */
export class ShellExit extends Error {
  readonly exitCode: number;

  constructor(exitCode: number) {
    super(`shell exited with exitCode=${exitCode}`);
    this.exitCode = exitCode;
  }
}

/** Discards the rest of the current top-level line after an expansion error. */
export class CommandAbort extends Error {
  readonly isFatal: boolean;

  constructor(isFatal: boolean) {
    super(`command aborted with isFatal=${isFatal}`);
    this.isFatal = isFatal;
  }
}

/** Ends the current function or sourced file. */
export class FunctionReturn extends Error {
  readonly exitCode: number;

  constructor(exitCode: number) {
    super(`function returned with exitCode=${exitCode}`);
    this.exitCode = exitCode;
  }
}

/** Leaves or restarts the loop at nesting level `targetDepth`. */
export class LoopControl extends Error {
  readonly action: 'break' | 'continue';
  readonly targetDepth: number;
  readonly exitCode: number;

  constructor(action: 'break' | 'continue', targetDepth: number, exitCode = 0) {
    super(`${action} with targetDepth=${targetDepth}`);
    this.action = action;
    this.targetDepth = targetDepth;
    this.exitCode = exitCode;
  }
}
