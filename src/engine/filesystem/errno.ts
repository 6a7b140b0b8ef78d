const ERRNO_DESCRIPTIONS = {
  EACCES: 'Permission denied',
  EBADF: 'Bad file descriptor',
  EBUSY: 'Device or resource busy',
  EEXIST: 'File exists',
  EINVAL: 'Invalid argument',
  EISDIR: 'Is a directory',
  ENAMETOOLONG: 'File name too long',
  ENOENT: 'No such file or directory',
  ENOEXEC: 'Exec format error',
  ENOSPC: 'No space left on device',
  ENOTDIR: 'Not a directory',
  ENOTEMPTY: 'Directory not empty',
  EPERM: 'Operation not permitted',
};

export type Errno = keyof typeof ERRNO_DESCRIPTIONS;

export type FsResult<Value = undefined> = { ok: true; value: Value } | { ok: false; errno: Errno };

export const SUCCESS: FsResult = { ok: true, value: undefined };

export function createSuccess<Value>(value: Value): FsResult<Value> {
  return { ok: true, value };
}

export function createFailure(errno: Errno): FsResult<never> {
  return { ok: false, errno };
}

/** Returns the text of strerror(3). */
export function describeErrno(errno: Errno): string {
  return ERRNO_DESCRIPTIONS[errno];
}
