import type { CommandContext, CommandDefinition } from '../../command';
import type { KnownInvocation } from '../../programs/parse-arguments';
import { Diagnostics } from './diagnostics';

/** One execution of a command. */
export interface CommandRun {
  invocation: KnownInvocation;
  context: CommandContext;
  diagnostics: Diagnostics;
}

/** `usageExitCode` is also the exit code for the errors that `runCommand` reports through `diagnostics`. */
export function defineCommand(
  runCommand: (run: CommandRun) => number,
  definition: Omit<CommandDefinition, 'run'>,
): CommandDefinition {
  return {
    ...definition,
    run: (invocation, context) => {
      const diagnostics = new Diagnostics(invocation.commandName, context.stderr, definition.usageExitCode);
      return runCommand({ invocation, context, diagnostics });
    },
  };
}
