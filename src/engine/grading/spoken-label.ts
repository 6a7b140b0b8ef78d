import { SYMBOL_NAMES } from '../text/spoken-code';

const CHARACTER_NAMES = new Map([...SYMBOL_NAMES, [' ', 'space'], ['\n', 'new line']]);

function describeSegment(segment: string): string {
  if (/^[a-z]$/.test(segment)) {
    return `lowercase ${segment}`;
  }
  if (/^[A-Z]{2,}$/.test(segment)) {
    return `all capitals ${segment}`;
  }
  return /^[A-Z]/.test(segment) ? `capital ${segment}` : (CHARACTER_NAMES.get(segment) ?? segment);
}

/** Names the punctuation and letter case in `token`, which screen readers skip: `-r` is "dash, lowercase r". */
export function getSpokenLabel(token: string): string {
  return (token.match(/[a-z]+|\d+|[^]/gi) ?? []).map(describeSegment).join(', ');
}
