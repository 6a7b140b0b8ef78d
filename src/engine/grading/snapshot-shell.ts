import type { Snapshot } from '../schema/snapshot';
import { createShell } from '../simulator/shell';
import type { Shell, ShellOptions } from '../simulator/shell-types';

export type SnapshotShellOptions = Pick<
  ShellOptions,
  'manual' | 'workingDirectory' | 'history' | 'columnCount' | 'isColorEnabled'
>;

/** Returns a new shell in the state of `snapshot`. Nothing that it runs affects `snapshot` or another shell. */
export function createSnapshotShell({ currentTime, ...state }: Snapshot, options: SnapshotShellOptions): Shell {
  return createShell({ ...options, ...state, getCurrentTime: () => currentTime });
}
