export const MAX_NESTING_DEPTH = 32;

const DELIMITER_PATTERN = /\\[^]|[(){}'"\n]|(?<=^|[\s(;&|])#/g;
const CLOSING_DELIMITERS = new Map(Object.entries({ '(': ')', '{': '}', '"': '"', "'": "'", '#': '\n' }));

interface OpenDelimiter {
  closingDelimiter: string;
  bracketDepth: number;
}

function canOpen(
  delimiter: string,
  enclosing: OpenDelimiter | undefined,
  previousCharacter: string | undefined,
): boolean {
  switch (enclosing?.closingDelimiter) {
    case '\n':
      return false;
    // A substitution counts in single quotes too: an apostrophe in a here-document opens no real quote.
    case "'":
    case '"':
      return previousCharacter === '$' && (delimiter === '(' || delimiter === '{');
    default:
      return true;
  }
}

/**
 * Returns the offset of the first bracket nested deeper than `MAX_NESTING_DEPTH`. This linear scan runs before
 * unbash, whose running time is quadratic in the number of unclosed substitutions.
 */
export function findExcessiveNesting(source: string): number | undefined {
  if (source.length <= MAX_NESTING_DEPTH) {
    return undefined;
  }
  const stack: OpenDelimiter[] = [];
  for (const { 0: delimiter, index } of source.matchAll(DELIMITER_PATTERN)) {
    const enclosing = stack.at(-1);
    const closingDelimiter = CLOSING_DELIMITERS.get(delimiter);
    if (delimiter === enclosing?.closingDelimiter) {
      stack.pop();
    } else if (closingDelimiter !== undefined && canOpen(delimiter, enclosing, source[index - 1])) {
      const bracketDepth = (enclosing?.bracketDepth ?? 0) + (delimiter === '(' || delimiter === '{' ? 1 : 0);
      if (bracketDepth > MAX_NESTING_DEPTH) {
        return index;
      }
      stack.push({ closingDelimiter, bracketDepth });
    }
  }
  return undefined;
}
