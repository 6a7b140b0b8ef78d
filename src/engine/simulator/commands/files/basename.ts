import { getBaseName } from '../../../filesystem/path';
import { getOptionValue, hasAnyOption } from '../../../invocation/invocation';
import { type CommandRun, defineCommand } from '../support/define-command';
import { getLineTerminator, joinLines } from '../support/lines';
import { quoteText } from '../support/quoting';

function removeSuffix(name: string, suffix = ''): string {
  return name !== suffix && name.endsWith(suffix) ? name.slice(0, name.length - suffix.length) : name;
}

function runBasename({ invocation, context, diagnostics }: CommandRun): number {
  const [firstPath, suffixOperand, extraOperand] = invocation.operands;
  const hasMultiplePaths = hasAnyOption(invocation, ['--multiple', '--suffix']);
  if (firstPath === undefined) {
    return diagnostics.reportUsageError('missing operand');
  }
  if (!hasMultiplePaths && extraOperand !== undefined) {
    return diagnostics.reportUsageError(`extra operand ${quoteText(extraOperand)}`);
  }
  const paths = hasMultiplePaths ? invocation.operands : [firstPath];
  const suffix = hasMultiplePaths ? getOptionValue(invocation, '--suffix') : suffixOperand;
  const names = paths.map((path) => removeSuffix(getBaseName(path), suffix));
  context.stdout.write(joinLines(names, getLineTerminator(invocation)));
  return 0;
}

export const BASENAME_COMMAND = defineCommand(runBasename, { simulatedOptions: ['-a', '-s', '-z'] });
