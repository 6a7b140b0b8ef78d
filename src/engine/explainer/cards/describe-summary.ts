import { getActiveEntry, hasAnyOption, type Invocation } from '../../invocation/invocation';
import type { ManualEntry } from '../../schema/manual-entry';

/** By convention, these options make a command rehearse, check, cancel or reverse what its summary says. */
const MODE_OPTION_NAMES = [
  '--dry-run',
  '--dryrun',
  '-dry-run',
  '--simulate',
  '--pretend',
  '--noop',
  '--check',
  '-check',
  '--diff',
  '--abort',
  '--decompress',
  '--reverse',
];
const LEADING_VERB_PATTERN = /^[A-Z][a-z]+s\b/;

/** Returns the summary of `entry`. If an option may contradict it, it starts with "Normally". */
export function describeSummary(entry: ManualEntry, invocation: Invocation): string {
  const { summary } = entry;
  const hasOtherMode = hasAnyOption(invocation, MODE_OPTION_NAMES) && entry === getActiveEntry(invocation);
  return hasOtherMode ? summary.replace(LEADING_VERB_PATTERN, (verb) => `Normally ${verb.toLowerCase()}`) : summary;
}
