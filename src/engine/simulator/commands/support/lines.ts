import { hasOption, type Invocation } from '../../../invocation/invocation';

/** Returns the lines of `text` without their terminators. The last line needs none. */
export function splitLines(text: string, terminator = '\n'): string[] {
  const lines = text.split(terminator);
  if (lines.at(-1) === '') {
    lines.pop();
  }
  return lines;
}

/** Returns the lines of `text` with their newlines. */
export function splitAfterNewlines(text: string): string[] {
  return text.match(/[^\n]+\n?|\n/g) ?? [];
}

export function joinLines(lines: readonly string[], terminator = '\n'): string {
  return lines.length > 0 ? lines.join(terminator) + terminator : '';
}

/** Returns NUL if `invocation` has the option `optionName`, and otherwise a newline. */
export function getLineTerminator(invocation: Invocation, optionName = '-z'): string {
  return hasOption(invocation, optionName) ? '\0' : '\n';
}
