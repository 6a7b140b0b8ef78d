import type { OptionSpec } from '../schema/manual-entry';
import type { OptionScope } from './option-scope';

const PLUS_LONG_OPTION_PATTERN = /^\+[a-z]{2}/;

export interface OptionMatch {
  name: string;
  spec: OptionSpec | undefined;
  attachedValue?: string;
}

function splitAtEqualsSign(word: string, { specsByName }: OptionScope): OptionMatch {
  const equalsIndex = word.indexOf('=');
  const name = equalsIndex === -1 ? word : word.slice(0, equalsIndex);
  const attachedValue = equalsIndex === -1 ? undefined : word.slice(equalsIndex + 1);
  return { name, spec: specsByName.get(name), attachedValue };
}

function findSpecByAbbreviation(abbreviation: string, { specsByName }: OptionScope): OptionSpec | undefined {
  const candidates = [...specsByName].filter(([name]) => name.startsWith(abbreviation)).map(([, spec]) => spec);
  return new Set(candidates).size === 1 ? candidates[0] : undefined;
}

function matchLongOption(word: string, scope: OptionScope): OptionMatch {
  const match = splitAtEqualsSign(word, scope);
  const shouldTryAbbreviation = !match.spec && scope.style.hasAbbreviations;
  return shouldTryAbbreviation ? { ...match, spec: findSpecByAbbreviation(match.name, scope) } : match;
}

/** Matches `-Xmx1g` and `-I/usr/include` by the longest option name that takes an attached value. */
function matchSingleDashOption(word: string, scope: OptionScope): OptionMatch {
  let longestMatch: OptionMatch | undefined;
  for (const [name, spec] of scope.specsByName) {
    const isValueAttachable = spec.valueForm === 'attached' || (spec.value !== undefined && name.length === 2);
    // In `-iname`, the rest after `-i` is more likely the name of an unlisted option than a value.
    const isAmbiguous = spec.valueForm !== 'attached' && /^-[a-z][a-z_:-]/.test(word);
    if (isValueAttachable && word.startsWith(name) && !isAmbiguous && name.length > (longestMatch?.name.length ?? 0)) {
      longestMatch = { name, spec, attachedValue: word.slice(name.length) };
    }
  }
  return longestMatch ?? splitAtEqualsSign(word, scope);
}

/** Splits the `20v` of `head -20v` into the numeric option and the options after its digits. */
function splitNumericCluster(letters: string, scope: OptionScope): OptionMatch[] {
  const [digits = ''] = letters.split(/\D/, 1);
  const spec = scope.specsByName.get(scope.style.numericOption ?? '');
  return [
    { name: `-${digits}`, spec, attachedValue: digits },
    ...splitCluster(`-${letters.slice(digits.length)}`, scope),
  ];
}

/** Splits `-rf` or `+eu`. The first option that takes a value takes the rest of `word`. */
function splitCluster(word: string, scope: OptionScope): OptionMatch[] {
  const { specsByName, style } = scope;
  const [sign = '', ...letters] = word;
  const specs = letters.map((letter) => specsByName.get(sign + letter));
  const matches: OptionMatch[] = [];
  for (const [index, letter] of letters.entries()) {
    const name = sign + letter;
    const spec = specs[index];
    if (spec?.value !== undefined) {
      return [...matches, { name, spec, attachedValue: letters.slice(index + 1).join('') || undefined }];
    }
    if (!spec && style.numericOption !== undefined && /\d/.test(letter)) {
      return sign === '-' ? [...matches, ...splitNumericCluster(letters.slice(index).join(''), scope)] : [];
    }
    // The letters after an unlisted option may be its value, so they are split only if all are valueless options.
    if (!spec && specs.slice(index + 1).some((laterSpec) => !laterSpec || laterSpec.value !== undefined)) {
      return [...matches, { name: sign + letters.slice(index).join(''), spec }];
    }
    matches.push({ name, spec });
  }
  return matches;
}

/** Splits the `tzf` of `tar tzf`. A letter listed without a dash takes precedence, as `u` does over `-u` in `ps`. */
export function splitDashlessCluster(word: string, { specsByName }: OptionScope): OptionMatch[] {
  const matches = Array.from(word, (name) => ({ name, spec: specsByName.get(name) ?? specsByName.get(`-${name}`) }));
  return /^[A-Za-z]+$/.test(word) && matches.some(({ spec }) => spec) ? matches : [];
}

/** Returns true for `+name` if the command has long options of that form, as `dig` does. */
function isPlusLongOption(word: string, { specsByName }: OptionScope): boolean {
  return (
    PLUS_LONG_OPTION_PATTERN.test(word) && [...specsByName.keys()].some((name) => PLUS_LONG_OPTION_PATTERN.test(name))
  );
}

/** Matches `of=disk.img`, `+eu` and an unlisted `+name`. */
function matchWordWithoutDash(word: string, scope: OptionScope): OptionMatch[] {
  if (isPlusLongOption(word, scope)) {
    return [splitAtEqualsSign(word, scope)];
  }
  if (word.startsWith('+')) {
    const matches = splitCluster(word, scope);
    return matches.every(({ spec }) => spec) ? matches : [];
  }
  const name = word.slice(0, word.indexOf('=') + 1);
  const spec = scope.specsByName.get(name);
  return spec?.value === undefined ? [] : [{ name, spec, attachedValue: word.slice(name.length) }];
}

/** Returns the options in `word`, or an empty array if `word` is not an option word. */
export function splitOptionWord(word: string, scope: OptionScope): OptionMatch[] {
  const { specsByName, style } = scope;
  const exactSpec = specsByName.get(word);
  if (exactSpec) {
    return [{ name: word, spec: exactSpec }];
  }
  if (word.startsWith('--')) {
    return [matchLongOption(word, scope)];
  }
  const equalsMatch = splitAtEqualsSign(word, scope);
  const isLongName = equalsMatch.name.length > 2 || style.hasSingleDashLongOptions;
  if (equalsMatch.spec && isLongName) {
    return [equalsMatch];
  }
  if (!word.startsWith('-') || word === '-') {
    return matchWordWithoutDash(word, scope);
  }
  return style.hasSingleDashLongOptions ? [matchSingleDashOption(word, scope)] : splitCluster(word, scope);
}
