import type { Token } from '../../syntax/nodes';
import { listMatches } from '../../syntax/span';

/** A line continues after a backslash, `|`, `||` or `&&`. */
const LOGICAL_LINE_PATTERN = /[^ \t\n](?:(?:\\|\||&&)\n|[^\n])*/g;

/** Returns the non-blank logical lines of `source` without their indentation. Quoting is ignored. */
export function listLogicalLines(source: string): Token[] {
  return listMatches(source, LOGICAL_LINE_PATTERN);
}
