const SPECIAL_CHARACTER_PATTERN = /[\s!"$&'()*;<>?[\\\]^`{|}]|^[#~]/g;

export function wrapInSingleQuotes(text: string): string {
  return `'${text.replaceAll("'", "'\\''")}'`;
}

export function wrapInDoubleQuotes(text: string): string {
  return `"${text.replace(/["$\\`]/g, '\\$&')}"`;
}

/** Returns shell source that expands to `text`, in single quotes if it needs quoting. */
export function quoteWord(text: string): string {
  return text === '' || text.search(SPECIAL_CHARACTER_PATTERN) !== -1 ? wrapInSingleQuotes(text) : text;
}

/** Returns shell source that expands to the non-empty `text`, with a backslash before each special character. */
export function escapeWord(text: string): string {
  return text.replace(SPECIAL_CHARACTER_PATTERN, (character) => (character === '\n' ? "$'\\n'" : `\\${character}`));
}
