import { joinPatterns } from '../../text/join-patterns';

/** Returns a function that gives the value of the first entry whose pattern matches. Patterns have no flags. */
export function compilePatternTable<Value>(
  entries: readonly (readonly [Value, RegExp])[],
): (text: string) => Value | undefined {
  // Most texts match no entry, which one combined pattern decides in a single call.
  const combinedPattern = joinPatterns(entries.map(([, pattern]) => pattern));
  return (text) => (combinedPattern.test(text) ? entries.find(([, pattern]) => pattern.test(text))?.[0] : undefined);
}
