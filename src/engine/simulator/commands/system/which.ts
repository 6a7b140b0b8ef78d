import { hasOption } from '../../../invocation/invocation';
import { findExecutables } from '../../path-lookup';
import { USAGE_EXIT_CODE } from '../../process/exit-codes';
import { type CommandRun, defineCommand } from '../support/define-command';
import { joinLines } from '../support/lines';

/** Follows Debian's `which`, a shell script that parses its options with getopts. */
function runWhich({ invocation, context, diagnostics }: CommandRun): number {
  const invalidOption = invocation.options.find(({ spec }) => !spec);
  if (invalidOption) {
    context.stderr.write(`Illegal option ${invalidOption.name.slice(0, 2)}\n`);
    context.stdout.write('Usage: /usr/bin/which [-a] args\n');
    return USAGE_EXIT_CODE;
  }
  const pathVariable = context.environment.get('PATH') ?? '';
  for (const name of invocation.operands) {
    const paths = findExecutables(name, pathVariable, context.filesystem);
    context.stdout.write(joinLines(hasOption(invocation, '-a') ? paths : paths.slice(0, 1)));
    if (paths.length === 0) {
      diagnostics.recordFailure();
      if (context.isUnsimulatedProgram(name)) {
        context.reportNotSimulated(name);
      }
    }
  }
  return invocation.operands.length > 0 ? diagnostics.exitCode : diagnostics.recordFailure();
}

export const WHICH_COMMAND = defineCommand(runWhich, { hasCustomOptionErrors: true, simulatedOptions: ['-a'] });
