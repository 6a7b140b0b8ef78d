import { escapeControlCharacters } from '../../../expansion/control-characters';

const NEEDS_QUOTES_PATTERN = /^[#~]|^[{}]?$|[ !"$&'()*;<=>?[\\^`|\p{Cc}]/u;
const UNSAFE_IN_DOUBLE_QUOTES_PATTERN = /[!"$&()*;<=>?[\\^`|{}\p{Cc}]|.[#~]/u;

/** Follows gnulib's `quote`, which messages use for arguments other than file names. */
export function quoteText(text: string): string {
  return `‘${escapeControlCharacters(text)}’`;
}

/** Follows gnulib's `shell-escape-always` style, which messages use for a file name inside a sentence. */
export function quoteName(name: string): string {
  if (name.includes("'") && !UNSAFE_IN_DOUBLE_QUOTES_PATTERN.test(name)) {
    return `"${name}"`;
  }
  const body = name.replace(/'/g, "'\\''").replace(/\p{Cc}+/gu, (run) => `'$'${escapeControlCharacters(run)}''`);
  return /\p{Cc}$/u.test(name) ? `'${body.slice(0, -1)}` : `'${body}'`;
}

/** Follows gnulib's `shell-escape` style. */
export function quoteNameIfNeeded(name: string): string {
  return NEEDS_QUOTES_PATTERN.test(name) ? quoteName(name) : name;
}

/** Quotes a file name that a colon follows, as in `cat: 'my file': Permission denied`. */
export function quoteLabel(name: string): string {
  return name.includes(':') ? quoteName(name) : quoteNameIfNeeded(name);
}
