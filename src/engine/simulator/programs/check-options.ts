import {
  hasAnyName,
  type Invocation,
  isOptionNamed,
  isValueMissing,
  type ParsedOption,
} from '../../invocation/invocation';
import type { CommandContext, CommandDefinition } from '../command';
import { formatHelpText } from '../manual-page';
import { NOTES } from '../notes';
import type { KnownInvocation } from './parse-arguments';
import { getVersionLine } from './program-versions';

function describeUnknownOption({ name, argumentIndex }: ParsedOption, { entry, args }: Invocation): string {
  if (!args[argumentIndex]?.startsWith('--')) {
    return `invalid option -- '${Array.from(name)[1]}'`;
  }
  const candidates = (entry?.options ?? []).flatMap(({ names }) => names).filter((known) => known.startsWith(name));
  return candidates.length > 1
    ? `option '${args[argumentIndex]}' is ambiguous; possibilities: '${candidates.join("' '")}'`
    : `unrecognized option '${args[argumentIndex]}'`;
}

/** Returns the message of getopt_long(3), or undefined if `option` is well formed. */
function describeOptionError(option: ParsedOption, invocation: Invocation): string | undefined {
  const { name, spec, isValueAttached } = option;
  if (!spec) {
    return describeUnknownOption(option, invocation);
  }
  const fullName = spec.names.find((known) => known.startsWith(name));
  if (isValueMissing(option)) {
    return name.startsWith('--')
      ? `option '${fullName}' requires an argument`
      : `option requires an argument -- '${name.slice(1)}'`;
  }
  return isValueAttached && spec.value === undefined ? `option '${fullName}' doesn't allow an argument` : undefined;
}

export function printProgramHelp({ entry }: KnownInvocation, context: CommandContext): number {
  context.stdout.write(formatHelpText(entry, context.columnCount));
  return 0;
}

export function printProgramVersion({ entry, commandName }: KnownInvocation, context: CommandContext): number {
  context.stdout.write(`${getVersionLine(entry.names[0] ?? commandName)}\n`);
  context.showNote(NOTES.version);
  return 0;
}

/**
 * Handles option errors, `--help`, `--version` and options that are not simulated. Returns the exit code if that ends
 * the command, or undefined if `definition.run` should be called.
 */
export function checkOptions(
  invocation: KnownInvocation,
  definition: CommandDefinition,
  context: CommandContext,
): number | undefined {
  const { commandName, options } = invocation;
  for (const option of options) {
    const errorMessage = definition.hasCustomOptionErrors ? undefined : describeOptionError(option, invocation);
    if (errorMessage !== undefined) {
      const lines = [
        `${commandName}: ${errorMessage}`,
        definition.getOptionErrorHint?.(invocation, context),
        `Try '${commandName} --help' for more information.`,
      ];
      context.stderr.write(`${lines.filter(Boolean).join('\n')}\n`);
      return definition.usageExitCode ?? 1;
    }
    if (isOptionNamed(option, '--help')) {
      return printProgramHelp(invocation, context);
    }
    if (isOptionNamed(option, '--version')) {
      return printProgramVersion(invocation, context);
    }
  }
  const unsimulatedOption = options.find(
    (option) => option.spec && option.name !== '--' && !hasAnyName(option, definition.simulatedOptions),
  );
  return unsimulatedOption && context.reportNotSimulated(`${commandName} ${unsimulatedOption.name}`);
}
