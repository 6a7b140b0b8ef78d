import { encodeBytes } from '../../../filesystem/utf8';
import { getOptionValue, getOptionValues, hasOption } from '../../../invocation/invocation';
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

const MODIFIERS = [...'bdfghiMnRrV'];
const EXCLUSIVE_MODIFIERS = [...'ghMnV'];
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
      diagnostics.reportError(key.error);
      return [];
    }
    const orderings = EXCLUSIVE_MODIFIERS.filter((modifier) => getKeyModifiers(key).includes(modifier));
    if (orderings.length > 1) {
      diagnostics.reportError(`options '-${orderings.join('')}' are incompatible`);
      return [];
    }
    keys.push(key);
  }
  return keys;
}

function readFieldSeparator({ invocation, diagnostics }: CommandRun): string | undefined {
  const separator = getOptionValue(invocation, '--field-separator')?.replace(/^\\0$/, '\0');
  if (separator !== undefined && encodeBytes(separator).length !== 1) {
    diagnostics.reportError(separator === '' ? 'empty tab' : `multi-character tab ${quoteText(separator)}`);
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
  const { invocation, context } = run;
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
