const SYMBOL_NAMES = new Map([
  ['-', 'dash'],
  ['.', 'dot'],
  ['/', 'slash'],
  ['\\', 'backslash'],
  ['~', 'tilde'],
  ['*', 'star'],
  ['|', 'pipe'],
  ['>', 'greater than'],
  ['<', 'less than'],
  ['&', 'ampersand'],
  ['$', 'dollar'],
  ['=', 'equals'],
  ['+', 'plus'],
  [':', 'colon'],
  [',', 'comma'],
  ['"', 'double quote'],
  ["'", 'single quote'],
  ['(', 'open bracket'],
  [')', 'close bracket'],
  ['[', 'open square bracket'],
  [']', 'close square bracket'],
  [' ', 'space'],
  ['\n', 'new line'],
]);

function describeSegment(segment: string): string {
  if (/^[a-z]$/.test(segment)) {
    return `lowercase ${segment}`;
  }
  if (/^[A-Z]{2,}$/.test(segment)) {
    return `all capitals ${segment}`;
  }
  return /^[A-Z]/.test(segment) ? `capital ${segment}` : (SYMBOL_NAMES.get(segment) ?? segment);
}

/** Names the punctuation and letter case in `token`, which screen readers skip: `-r` is "dash, lowercase r". */
export function getSpokenLabel(token: string): string {
  return (token.match(/[a-z]+|\d+|[^]/gi) ?? []).map(describeSegment).join(', ');
}
