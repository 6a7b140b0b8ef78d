import type { Errno } from '../../../filesystem/errno';
import { NOT_EXECUTABLE_EXIT_CODE, NOT_FOUND_EXIT_CODE } from '../../process/exit-codes';
import { createTextInput, type InputStream } from '../../streams';

/** Returns the exit code of a wrapper such as `env` whose execvp(3) call failed with `errno`. */
export function getLaunchFailureExitCode(errno: Errno): number {
  return errno === 'ENOENT' ? NOT_FOUND_EXIT_CODE : NOT_EXECUTABLE_EXIT_CODE;
}

/** Returns `/dev/null` as an input, for a child that must not consume the input of its parent. */
export function createNullInput(): InputStream {
  return createTextInput('', { kind: 'device' });
}
