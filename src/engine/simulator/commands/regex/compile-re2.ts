import { RE2JS, RE2JSException } from 're2js';

/** Returns undefined if RE2 rejects `source`. */
export function compileRe2(source: string, flags: number): RE2JS | undefined {
  try {
    return RE2JS.compile(source, flags);
  } catch (error) {
    if (error instanceof RE2JSException) {
      return undefined;
    }
    throw error;
  }
}
