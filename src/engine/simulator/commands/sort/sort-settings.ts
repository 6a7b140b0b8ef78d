import { encodeBytes } from '../../../filesystem/utf8';
import { getOptionValue, getOptionValues, hasOption, type Invocation } from '../../../invocation/invocation';
import type { CommandRun } from '../support/define-command';
import { readKeyword } from '../support/option-values';
import { quoteText } from '../support/quoting';
import { getKeyModifiers, parseSortKey, type SortKey } from './sort-key';

export interface SortSettings {
  /** Empty if whole lines are compared byte by byte. */
  keys: SortKey[];
  fieldSeparator: string | undefined;
  isReversed: boolean;
  isUnique: boolean;
  /** If true, lines with equal keys are not compared any further. */
  isStable: boolean;
  /** Undefined unless the order is only checked. */
  checkMode: 'diagnose-first' | 'quiet' | undefined;
  randomSeed: number;
}

const ORDERING_MODIFIERS = [...'dfghiMnRV'];
const MODIFIERS = [...ORDERING_MODIFIERS, 'b', 'r'];
/** A key may have modifiers from only one of these groups. */
const EXCLUSIVE_MODIFIER_GROUPS = [/g/, /h/, /M/, /n/, /[diRV]/];
const WHOLE_LINE_KEY = '1';
const SORT_KEYWORDS = [
  ['general-numeric'],
  ['human-numeric'],
  ['month'],
  ['numeric'],
  ['random'],
  ['version'],
] as const;
const MODIFIERS_BY_KEYWORD = {
  'general-numeric': 'g',
  'human-numeric': 'h',
  month: 'M',
  numeric: 'n',
  random: 'R',
  version: 'V',
};
const CHECK_KEYWORDS = [['quiet', 'silent'], ['diagnose-first']] as const;

function describeIncompatibleOptions(letters: readonly string[]): string {
  return `options '-${letters.join('')}' are incompatible`;
}

function findOptionConflict(invocation: Invocation): string | undefined {
  const hasDifferentValues = (name: string): boolean => new Set(getOptionValues(invocation, name)).size > 1;
  if (hasDifferentValues('--field-separator')) {
    return 'incompatible tabs';
  }
  if (hasDifferentValues('--output')) {
    return 'multiple output files specified';
  }
  const modeLetters = ['c', 'C', 'o'].filter((letter) => hasOption(invocation, `-${letter}`));
  return modeLetters.length > 1 ? describeIncompatibleOptions(modeLetters.slice(0, 2)) : undefined;
}

function readKeys(run: CommandRun): SortKey[] {
  const { invocation, diagnostics } = run;
  const keyword = readKeyword({ name: '--sort', keywords: SORT_KEYWORDS }, run);
  const optionModifiers = MODIFIERS.filter((modifier) => hasOption(invocation, `-${modifier}`)).join('');
  const globalModifiers = optionModifiers + (keyword ? MODIFIERS_BY_KEYWORD[keyword] : '');
  const keyTexts = getOptionValues(invocation, '--key');
  const shouldUseWholeLine = keyTexts.length === 0 && globalModifiers !== '';
  const keys: SortKey[] = [];
  for (const keyText of shouldUseWholeLine ? [WHOLE_LINE_KEY] : keyTexts) {
    const key = parseSortKey(keyText, globalModifiers);
    if ('error' in key) {
      diagnostics.reportFatalError(key.error);
      return [];
    }
    const modifiers = getKeyModifiers(key);
    if (EXCLUSIVE_MODIFIER_GROUPS.filter((group) => group.test(modifiers)).length > 1) {
      const letters = ORDERING_MODIFIERS.filter((modifier) => modifiers.includes(modifier));
      diagnostics.reportFatalError(describeIncompatibleOptions(letters));
      return [];
    }
    keys.push(key);
  }
  return keys;
}

function readFieldSeparator({ invocation, diagnostics }: CommandRun): string | undefined {
  const separator = getOptionValue(invocation, '--field-separator')?.replace(/^\\0$/, '\0');
  if (separator !== undefined && encodeBytes(separator).length !== 1) {
    diagnostics.reportFatalError(separator === '' ? 'empty tab' : `multi-character tab ${quoteText(separator)}`);
  }
  return separator;
}

function readCheckMode(run: CommandRun): SortSettings['checkMode'] {
  if (hasOption(run.invocation, '-c')) {
    return 'diagnose-first';
  }
  return hasOption(run.invocation, '-C')
    ? 'quiet'
    : readKeyword({ name: '--check', keywords: CHECK_KEYWORDS, impliedKeyword: 'diagnose-first' }, run);
}

/** Reports each invalid option value through `run.diagnostics`. */
export function readSortSettings(run: CommandRun): SortSettings {
  const { invocation, context, diagnostics } = run;
  const conflict = findOptionConflict(invocation);
  if (conflict) {
    diagnostics.reportFatalError(conflict);
  }
  const isUnique = hasOption(invocation, '--unique');
  return {
    keys: readKeys(run),
    fieldSeparator: readFieldSeparator(run),
    isReversed: hasOption(invocation, '--reverse'),
    isUnique,
    isStable: isUnique || hasOption(invocation, '--stable'),
    checkMode: readCheckMode(run),
    randomSeed: context.getCurrentTime(),
  };
}
