import { CommandAbort, FunctionReturn, ShellExit } from '../process/control-flow';
import type { ShellProcess } from '../process/shell-process';
import { runSource } from './run-source';

/** Runs the body of a function or a sourced file, which `return` ends. */
export function runUntilReturn(shell: ShellProcess, run: () => number): number {
  try {
    return shell.runWithProperty('isReturnAllowed', true, run);
  } catch (exception) {
    if (exception instanceof FunctionReturn) {
      return exception.exitCode;
    }
    throw exception;
  }
}

function catchExit(run: () => number): number {
  try {
    return run();
  } catch (exception) {
    if (exception instanceof ShellExit || exception instanceof FunctionReturn) {
      return exception.exitCode;
    }
    if (exception instanceof CommandAbort) {
      return 1;
    }
    throw exception;
  }
}

/** Calls `run` in the subshell or script `child`, then runs its EXIT trap. Returns the exit code of `child`. */
export function runUntilExit(child: ShellProcess, run: () => number): number {
  const exitCode = catchExit(run);
  const { exitTrap, scriptName } = child;
  if (exitTrap === undefined) {
    return exitCode;
  }
  child.lastExitCode = exitCode;
  return catchExit(() => {
    runSource({ text: exitTrap, name: scriptName }, `${scriptName}: exit trap`, child);
    return exitCode;
  });
}
