import { hasOption } from '../../../invocation/invocation';
import { findExecutables } from '../../path-lookup';
import { USAGE_EXIT_CODE } from '../../process/exit-codes';
import { type CommandRun, defineCommand } from '../support/define-command';

/** Follows Debian's `which`, a shell script that parses its options with getopts. */
function runWhich({ invocation, context, diagnostics }: CommandRun): number {
  const invalidOption = invocation.options.find(({ spec }) => !spec);
  if (invalidOption) {
    context.stderr.write(`Illegal option ${invalidOption.name.slice(0, 2)}\n`);
    context.stdout.write('Usage: /usr/bin/which [-a] args\n');
    return USAGE_EXIT_CODE;
  }
  const pathVariable = context.environment.get('PATH') ?? '';
  const pathLists = invocation.operands.map((name) => findExecutables(name, pathVariable, context.filesystem));
  const shownPaths = pathLists.flatMap((paths) => (hasOption(invocation, '-a') ? paths : paths.slice(0, 1)));
  shownPaths.forEach((path) => context.stdout.write(`${path}\n`));
  return pathLists.length > 0 && pathLists.every((paths) => paths.length > 0) ? 0 : diagnostics.recordFailure();
}

export const WHICH_COMMAND = defineCommand(runWhich, { hasCustomOptionErrors: true, simulatedOptions: ['-a'] });
