import { parseProse } from './prose';

/** Returns `prose` as it is displayed, without the backticks around its code. */
export function getPlainText(prose: string): string {
  return parseProse(prose)
    .map(({ text }) => text)
    .join('');
}
