/** Returns the members of `tokens` that form `line` when joined by spaces, or undefined if none do. */
export function splitLineIntoTokens(line: string, tokens: readonly string[]): string[] | undefined {
  if (tokens.includes(line)) {
    return [line];
  }
  for (const [index, token] of tokens.entries()) {
    if (!line.startsWith(`${token} `)) {
      continue;
    }
    const otherTokens = tokens.filter((_token, otherIndex) => otherIndex !== index);
    const laterTokens = splitLineIntoTokens(line.slice(token.length + 1), otherTokens);
    if (laterTokens) {
      return [token, ...laterTokens];
    }
  }
  return undefined;
}
