import type { SimpleCommand } from '../../syntax/nodes';
import type { ShellProcess } from '../process/shell-process';

/** A command that has just failed with a visible error. `shell` is still in the state that caused it. */
export interface FailedCommand {
  command: SimpleCommand;
  /** The command name and its arguments, both after expansion. */
  name: string;
  args: readonly string[];
  shell: ShellProcess;
}

export type HintRule = (failure: FailedCommand) => string | undefined;

/** Returns the first hint that `findHint` gives for one of `candidates`. */
export function findFirstHint<Candidate>(
  candidates: readonly Candidate[],
  findHint: (candidate: Candidate, index: number) => string | undefined,
): string | undefined {
  for (const [index, candidate] of candidates.entries()) {
    const hint = findHint(candidate, index);
    if (hint !== undefined) {
      return hint;
    }
  }
  return undefined;
}
