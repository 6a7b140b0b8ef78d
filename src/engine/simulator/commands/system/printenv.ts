import { type CommandRun, defineCommand } from '../support/define-command';
import { getLineTerminator, joinLines } from '../support/lines';

const UNSET_VARIABLE_EXIT_CODE = 1;

function writeLines(lines: readonly string[], { invocation, context }: CommandRun): void {
  context.stdout.write(joinLines(lines, getLineTerminator(invocation, '--null')));
}

export function writeEnvironment(environment: ReadonlyMap<string, string>, run: CommandRun): void {
  const assignments = Array.from(environment, ([name, value]) => `${name}=${value}`);
  writeLines(assignments, run);
}

function runPrintenv(run: CommandRun): number {
  const { operands } = run.invocation;
  const { environment } = run.context;
  if (operands.length === 0) {
    writeEnvironment(environment, run);
    return 0;
  }
  const values = operands.flatMap((name) => environment.get(name) ?? []);
  writeLines(values, run);
  return values.length === operands.length ? 0 : UNSET_VARIABLE_EXIT_CODE;
}

export const PRINTENV_COMMAND = defineCommand(runPrintenv, { usageExitCode: 2, simulatedOptions: ['-0'] });
