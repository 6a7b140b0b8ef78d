export interface InputItems {
  /** The items of each non-blank line. */
  lines: string[][];
  /** Set if the input has an unmatched quote, at which reading stopped. */
  error?: string;
}

/** An item, a newline, or a quote that is never closed on its line. */
const BLANK_SEPARATED_PATTERN = /(?:[^ \t\n'"\\]+|\\[^]|'[^'\n]*'|"[^"\n]*")+|[\n'"]/g;
const LINE_SEPARATED_PATTERN = /(?![ \t])(?:[^\n'"\\]+|\\[^]|'[^'\n]*'|"[^"\n]*")+|[\n'"]/g;

function removeQuoting(item: string): string {
  return item.replace(/\\([^])|'([^']*)'|"([^"]*)"/g, '$1$2$3');
}

/** Splits `text` at newlines and, if `shouldSplitAtBlanks`, at blanks. Quotes and backslashes protect a separator. */
export function splitQuotedInput(text: string, shouldSplitAtBlanks: boolean): InputItems {
  const lines: string[][] = [[]];
  let error: string | undefined;
  const tokenPattern = shouldSplitAtBlanks ? BLANK_SEPARATED_PATTERN : LINE_SEPARATED_PATTERN;
  for (const { 0: token, index } of text.matchAll(tokenPattern)) {
    const openQuote = [token, text.charAt(index + token.length)].find((part) => part === "'" || part === '"');
    if (token === '\n') {
      lines.push([]);
    } else if (openQuote) {
      const quoteKind = openQuote === '"' ? 'double' : 'single';
      error = `unmatched ${quoteKind} quote; by default quotes are special to xargs unless you use the -0 option`;
      break;
    } else {
      lines.at(-1)?.push(removeQuoting(token));
    }
  }
  return { lines: lines.filter((items) => items.length > 0), error };
}
