import type { DirectoryInode } from './inode';

export interface VolumeLimits {
  maxNodeCount: number;
  maxFileBytes: number;
}

/** The mutable state that a shell and its subshells share. */
export interface Volume {
  root: DirectoryInode;
  /** The number of nodes that count towards `limits.maxNodeCount`. It may start above the limit. */
  nodeCount: number;
  /** The absolute paths of the files whose content has been read. */
  readPaths: Set<string>;
  readonly limits: VolumeLimits;
  /** Deducts filesystem work from the step budget of the running line. */
  readonly consumeSteps: (stepCount: number) => void;
  readonly userName: string;
  /** Returns milliseconds since the epoch. */
  readonly getCurrentTime: () => number;
}
