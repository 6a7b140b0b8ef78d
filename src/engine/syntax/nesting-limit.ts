export const MAX_NESTING_DEPTH = 32;

/** Matches an escape, a bracket, a quote, a comment start, `case`, `esac`, and the two ends of a here-document. */
const DELIMITER_PATTERN =
  /\\[^]|[(){}'"\n]|(?<=^|[\s(;&|])#|\bcase(?=\s+\S{1,80}\s+in\b)|\besac\b|(?<!<)<<-? ?['"]?([A-Za-z_]\w*)['"]?|^\w+$/gm;
const CLOSING_DELIMITERS = new Map(Object.entries({ '(': ')', '{': '}', '"': '"', "'": "'", '#': '\n', case: 'esac' }));

interface OpenDelimiter {
  closingDelimiter: string;
  bracketDepth: number;
}

function isBracket(delimiter: string): boolean {
  return delimiter === '(' || delimiter === '{';
}

/** Nothing opens inside a comment. Inside quotes and here-documents, only `$(` and `${` do. */
function isOpeningAllowed(
  delimiter: string,
  enclosing: OpenDelimiter | undefined,
  previousCharacter: string | undefined,
): boolean {
  switch (enclosing?.closingDelimiter) {
    case undefined:
    case ')':
    case '}':
    case 'esac':
      return true;
    case '\n':
      return false;
    default:
      return previousCharacter === '$' && isBracket(delimiter);
  }
}

/**
 * Returns the offset of the first bracket nested deeper than `MAX_NESTING_DEPTH`. This linear scan runs before
 * unbash, whose running time is quadratic in the number of unclosed substitutions.
 */
export function findExcessiveNesting(source: string): number | undefined {
  if (source.split(/[({]/).length <= MAX_NESTING_DEPTH) {
    return undefined;
  }
  const stack: OpenDelimiter[] = [];
  for (const { 0: delimiter, 1: hereDocumentDelimiter, index } of source.matchAll(DELIMITER_PATTERN)) {
    const enclosing = stack.at(-1);
    const closingDelimiter = hereDocumentDelimiter ?? CLOSING_DELIMITERS.get(delimiter);
    if (delimiter === enclosing?.closingDelimiter) {
      stack.pop();
    } else if (closingDelimiter !== undefined && isOpeningAllowed(delimiter, enclosing, source[index - 1])) {
      const bracketDepth = (enclosing?.bracketDepth ?? 0) + (isBracket(delimiter) ? 1 : 0);
      if (bracketDepth > MAX_NESTING_DEPTH) {
        return index;
      }
      stack.push({ closingDelimiter, bracketDepth });
    }
  }
  return undefined;
}
