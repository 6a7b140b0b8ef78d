import type { Errno } from '../../filesystem/errno';

export const USAGE_EXIT_CODE = 2;
export const NOT_EXECUTABLE_EXIT_CODE = 126;
export const NOT_FOUND_EXIT_CODE = 127;
/** 128 + SIGINT */
export const INTERRUPTED_EXIT_CODE = 130;
/** 128 + SIGPIPE */
export const BROKEN_PIPE_EXIT_CODE = 141;

/** Returns the exit code of a shell, or a wrapper such as `env`, that could not start a program because of `errno`. */
export function getLaunchFailureExitCode(errno: Errno): number {
  return errno === 'ENOENT' ? NOT_FOUND_EXIT_CODE : NOT_EXECUTABLE_EXIT_CODE;
}
