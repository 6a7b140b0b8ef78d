import { parseProse } from './prose';

/** Returns `prose` as it reads on screen, without its backticks. */
export function getPlainText(prose: string): string {
  return parseProse(prose)
    .map(({ text }) => text)
    .join('');
}
