import {
  getActiveEntry,
  hasAnyName,
  type Invocation,
  isOptionDisabled,
  type ParsedOption,
} from '../../invocation/invocation';
import type { ManualEntry } from '../../schema/manual-entry';

/** By convention, these options make a command rehearse, check or cancel what its summary says. */
const MODE_OPTION_NAMES = [
  '--dry-run',
  '--dryrun',
  '-dry-run',
  '--simulate',
  '--pretend',
  '--noop',
  '--check',
  '--diff',
  '--abort',
];
/** The manual's wording for any other such option: "Only lists them." or "Expands the file instead." */
const MODE_MEANING_PATTERN = /^Only | instead\.$/;
const LEADING_VERB_PATTERN = /^[A-Z][a-z]+s\b/;

function isModeOption(option: ParsedOption): boolean {
  const { spec } = option;
  const hasModeMeaning = spec !== undefined && spec.value === undefined && MODE_MEANING_PATTERN.test(spec.meaning);
  return (hasModeMeaning || hasAnyName(option, MODE_OPTION_NAMES)) && !isOptionDisabled(option);
}

/** Returns the summary of `entry`. If an option may contradict it, it starts with "Normally". */
export function describeSummary(entry: ManualEntry, invocation: Invocation): string {
  const { summary } = entry;
  const hasOtherMode = entry === getActiveEntry(invocation) && invocation.options.some(isModeOption);
  return hasOtherMode ? summary.replace(LEADING_VERB_PATTERN, (verb) => `Normally ${verb.toLowerCase()}`) : summary;
}
