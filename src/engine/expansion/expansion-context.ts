import type { Filesystem } from '../filesystem/filesystem';
import type { Script } from '../syntax/nodes';
import type { VariableStore } from './variable-store';

/** What expansion needs from a shell. The functions that return `never` unwind the current command. */
export interface ExpansionContext {
  readonly variables: VariableStore;
  readonly filesystem: Filesystem;
  /** The enabled options of `set -o` and `shopt`. */
  readonly options: ReadonlySet<string>;
  readonly positionalParameters: readonly string[];
  /** Returns a parameter that the shell computes, such as `?`, `0` or `RANDOM`. */
  getSpecialParameter(name: string): string | undefined;
  /** An empty `userName` stands for the current user. */
  getHomeDirectory(userName: string): string | undefined;
  /** Runs `script` in a subshell and returns its standard output. */
  captureOutput(script: Script): string;
  /** Returns a path from which `text` can be read until the line ends. */
  createPipePath(text: string): string;
  consumeSteps(stepCount: number): void;
  /** Unwinds if `fieldCount` or `totalLength` is over its limit. */
  checkExpansionSize(fieldCount: number, totalLength: number): void;
  /** Prints `message`. If `isFatal` is true, a non-interactive shell also exits. */
  abortCommand(message: string, options?: { isFatal: boolean }): never;
  stopAsNotSimulated(feature: string): never;
}
