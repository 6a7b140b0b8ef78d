import { RE2JS, RE2JSException } from 're2js';

/** `error` is the message of RE2. */
export function compileRe2(source: string, flags: number): RE2JS | { error: string } {
  try {
    return RE2JS.compile(source, flags);
  } catch (error) {
    if (error instanceof RE2JSException) {
      return { error: error.message };
    }
    throw error;
  }
}
