import type { FsResult } from '../filesystem/errno';
import type { Filesystem } from '../filesystem/filesystem';
import type { Invocation } from '../invocation/invocation';
import type { Manual } from '../schema/manual-entry';
import type { KnownInvocation } from './programs/parse-arguments';
import type { InputStream, OutputStream } from './streams';

/** Each field defaults to that of the calling command. */
export interface ChildProcessOptions {
  environment?: ReadonlyMap<string, string>;
  stdin?: InputStream;
  /** A view from `forkView`, for a different working directory. */
  filesystem?: Filesystem;
}

/** Everything that an external command can observe or affect. */
export interface CommandContext {
  readonly filesystem: Filesystem;
  readonly stdin: InputStream;
  readonly stdout: OutputStream;
  readonly stderr: OutputStream;
  readonly manual: Manual;
  readonly userName: string;
  readonly columnCount: number;
  readonly isColorEnabled: boolean;
  /** The exported variables. */
  readonly environment: ReadonlyMap<string, string>;
  /** Returns milliseconds since the epoch. Times are displayed in UTC. */
  readonly getCurrentTime: () => number;
  /** Runs `args[0]` as execvp(3) does and returns its exit code. Fails with ENOENT or EACCES, printing nothing. */
  readonly runCommand: (args: readonly string[], options?: ChildProcessOptions) => FsResult<number>;
  /** Stops the line once its step budget is used. Call it in any loop that input and output sizes do not bound. */
  readonly consumeSteps: (stepCount: number) => void;
  /** Returns true for a real program that is missing from PATH only because it is not simulated. */
  readonly isUnsimulatedProgram: (name: string) => boolean;
  readonly openPager: (text: string) => void;
  readonly clearScreen: () => void;
  /** Shows `prose` as a message from the app, apart from the terminal output. */
  readonly showNote: (prose: string) => void;
  /** Shows the note for a real feature that is not simulated, such as `ls --author`, and returns the exit code. */
  readonly reportNotSimulated: (feature: string) => number;
}

export interface CommandDefinition {
  /** One spelling of each option that `run` implements. Any other option of the manual gets the not-simulated note. */
  readonly simulatedOptions: readonly string[];
  /** The exit code for an invalid option or a missing option value. Defaults to 1. */
  readonly usageExitCode?: number;
  /** Returns a line to print between an option error and the "Try --help" line. */
  readonly getOptionErrorHint?: (invocation: Invocation, context: CommandContext) => string | undefined;
  /** Rewrites a traditional syntax, such as `tail +3`, before the options are parsed. */
  readonly normalizeArguments?: (args: readonly string[]) => readonly string[];
  /** True if `run` checks its own options, because the real command does not use getopt (`find`). */
  readonly hasCustomOptionErrors?: boolean;
  /** Returns the exit code. */
  readonly run: (invocation: KnownInvocation, context: CommandContext) => number;
}
