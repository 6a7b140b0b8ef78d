import type { Redirection } from './nodes';
import { getUnquotedText } from './word-value';

export const NULL_DEVICE_PATH = '/dev/null';

/** A number, `-` to close the descriptor, a number and `-` to move it, or a variable that holds one of these. */
const DESCRIPTOR_TARGET_PATTERN = /^(?:\d*-?|\$.*)$/;

export function isInputRedirection({ operator }: Redirection): boolean {
  return operator.startsWith('<');
}

/** Returns true for a here-document or a here-string. */
export function isInlineInput({ operator }: Redirection): boolean {
  return operator.startsWith('<<');
}

/** Returns true for `2>&1`, and false for `>& file`, which writes both output streams to a file. */
export function isOutputDuplication({ operator, target }: Redirection): boolean {
  return operator === '>&' && DESCRIPTOR_TARGET_PATTERN.test(getUnquotedText(target));
}

/** Returns true for `&> file` and `>& file`, which redirect both standard output and standard error. */
export function isCombinedOutput(redirection: Redirection): boolean {
  const { operator } = redirection;
  return operator.startsWith('&') || (operator === '>&' && !isOutputDuplication(redirection));
}
