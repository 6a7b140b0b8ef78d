import type { Invocation } from '../../invocation/invocation';
import { parseInvocation } from '../../invocation/parse-invocation';
import type { Manual, ManualEntry } from '../../schema/manual-entry';

export type KnownInvocation = Invocation & { entry: ManualEntry };

/** Parses the arguments of a simulated command, each of which has a manual entry. */
export function parseArguments(commandName: string, args: readonly string[], manual: Manual): KnownInvocation {
  const entry = manual.getEntry(commandName);
  if (!entry) {
    throw new Error(`simulated command "${commandName}" has no manual entry`);
  }
  return { ...parseInvocation(entry, args), commandName, entry };
}
