import type { ManualEntry, OptionSpec } from '../schema/manual-entry';
import { type Invocation, isValueMissing } from './invocation';
import { parseInvocation } from './parse-invocation';

const macEntries = new WeakMap<ManualEntry, ManualEntry>();

/** Returns the same object for each `entry`, because option scopes are cached by identity. */
function getMacEntry(entry: ManualEntry): ManualEntry {
  const { options = [], macOptions = [] } = entry;
  const macEntry = macEntries.get(entry) ?? { ...entry, options: [...options, ...macOptions] };
  macEntries.set(entry, macEntry);
  return macEntry;
}

function countValidOptions({ options }: Invocation): number {
  return options.filter((option) => option.spec && !isValueMissing(option)).length;
}

/** A macOS option without a dash, such as the `+a` of chmod, is parsed as an operand on Linux. */
function hasPossibleMacOption(invocation: Invocation, macOptions: OptionSpec[]): boolean {
  return (
    countValidOptions(invocation) < invocation.options.length ||
    macOptions.some(({ names }) => names.some((name) => invocation.operands.includes(name)))
  );
}

/** Classifies `args` as on Linux, unless the `macOptions` of `entry` explain more of them. */
export function parseWithMacFallback(entry: ManualEntry, args: readonly string[]): Invocation {
  const invocation = parseInvocation(entry, args);
  if (!entry.macOptions || !hasPossibleMacOption(invocation, entry.macOptions)) {
    return invocation;
  }
  const macInvocation = parseInvocation(getMacEntry(entry), args);
  return countValidOptions(macInvocation) > countValidOptions(invocation) ? macInvocation : invocation;
}
