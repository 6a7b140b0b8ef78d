import { parseProse } from './prose';

export const SYMBOL_NAMES = new Map(
  Object.entries({
    '-': 'dash',
    '.': 'dot',
    ',': 'comma',
    '/': 'slash',
    '\\': 'backslash',
    '|': 'pipe',
    '>': 'greater than',
    '<': 'less than',
    '~': 'tilde',
    '*': 'star',
    '?': 'question mark',
    '!': 'exclamation mark',
    $: 'dollar',
    '&': 'ampersand',
    ';': 'semicolon',
    ':': 'colon',
    '=': 'equals',
    '+': 'plus',
    '#': 'hash',
    '%': 'percent',
    '@': 'at',
    '^': 'caret',
    _: 'underscore',
    '"': 'double quote',
    "'": 'single quote',
    '`': 'backtick',
    '(': 'open bracket',
    ')': 'close bracket',
    '[': 'open square bracket',
    ']': 'close square bracket',
    '{': 'open brace',
    '}': 'close brace',
  }),
);

const SHORT_OPTION_PATTERN = /^-[A-Za-z]{1,3}$/;
/** Matches one ASCII punctuation character, or a run of other characters. */
const FRAGMENT_PATTERN = /[!-/:-@[-`{-~]|[^!-/:-@[-`{-~]+/g;

function spellLetter(letter: string): string {
  return letter === letter.toUpperCase() ? `capital ${letter}` : `lowercase ${letter}`;
}

function spellWord(word: string): string {
  if (SHORT_OPTION_PATTERN.test(word)) {
    return ['dash', ...Array.from(word.slice(1), spellLetter)].join(', ');
  }
  return (word.match(FRAGMENT_PATTERN) ?? []).map((fragment) => SYMBOL_NAMES.get(fragment) ?? fragment).join(' ');
}

/** Names the symbols and option case that a screen reader would skip: `-R` becomes "dash, capital R". */
export function getSpokenCode(code: string): string {
  return code.trim().split(/\s+/).map(spellWord).join(', ');
}

export function getSpokenProse(prose: string): string {
  return parseProse(prose)
    .map(({ text, isCode }) => (isCode ? getSpokenCode(text) : text))
    .join('');
}
