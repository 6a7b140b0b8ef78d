/** Returns the alternation of `patterns`, compiled with `flags`. The flags of each pattern are ignored. */
export function joinPatterns(patterns: readonly RegExp[], flags?: string): RegExp {
  return new RegExp(patterns.map(({ source }) => source).join('|'), flags);
}
