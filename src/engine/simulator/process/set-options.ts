/** The simulated options of `set` that have a letter. */
export const SET_OPTIONS_BY_LETTER: ReadonlyMap<string, string> = new Map(
  Object.entries({
    a: 'allexport',
    e: 'errexit',
    f: 'noglob',
    n: 'noexec',
    u: 'nounset',
    x: 'xtrace',
    B: 'braceexpand',
    C: 'noclobber',
    E: 'errtrace',
  }),
);

const LETTER_ORDER = [...'aefhimnuxBCEs'];

/** Returns the value of `$-`. */
export function formatOptionLetters(options: ReadonlySet<string>, isInteractive: boolean): string {
  const fixedLetters = isInteractive ? 'hims' : 'h';
  return LETTER_ORDER.filter(
    (letter) => fixedLetters.includes(letter) || options.has(SET_OPTIONS_BY_LETTER.get(letter) ?? ''),
  ).join('');
}
