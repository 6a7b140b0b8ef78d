import type { CommandContext } from '../../command';

/** Prints `prompt` and reads one line. Only an answer that starts with `y` or `Y` confirms. */
export function requestConfirmation(prompt: string, { stdin, stderr }: CommandContext): boolean {
  stderr.write(prompt);
  return /^y/i.test(stdin.readLine() ?? '');
}
