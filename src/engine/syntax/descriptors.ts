export const STDIN = 0;
export const STDOUT = 1;
export const STDERR = 2;

/** The paths that name a standard descriptor in a redirection. */
export const DESCRIPTORS_BY_PATH: ReadonlyMap<string, number> = new Map([
  ['/dev/stdin', STDIN],
  ['/dev/stdout', STDOUT],
  ['/dev/stderr', STDERR],
]);
