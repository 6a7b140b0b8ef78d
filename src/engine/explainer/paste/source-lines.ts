import type { Token } from '../../syntax/nodes';

/** A line continues after a backslash, `|`, `||` or `&&`. */
const LOGICAL_LINE_PATTERN = /[^ \t\n](?:(?:\\|\||&&)\n|[^\n])*/g;

/** Returns the non-blank logical lines of `source` without their indentation. Quoting is ignored. */
export function listLogicalLines(source: string): Token[] {
  return Array.from(source.matchAll(LOGICAL_LINE_PATTERN), ({ 0: text, index }) => ({
    text,
    span: { start: index, end: index + text.length },
  }));
}
