import type { CommandContext } from '../../command';
import type { CommandRun } from './define-command';

/** Prints `prompt` and reads one line. Only an answer that starts with `y` or `Y` confirms. */
export function requestConfirmation(prompt: string, { stdin, stderr }: CommandContext): boolean {
  stderr.write(prompt);
  return /^y/i.test(stdin.readLine() ?? '');
}

/** Requests confirmation in the format of coreutils, such as `cp: overwrite 'a'? `. */
export function requestPrefixedConfirmation(question: string, { invocation, context }: CommandRun): boolean {
  return requestConfirmation(`${invocation.commandName}: ${question}? `, context);
}
