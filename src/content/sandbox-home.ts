import type { FsNode } from '@/engine/schema/fs-node';

export const SANDBOX_USER_NAME = 'keeper';

/** Returns the sandbox's initial home directory. It is the same object at every call. */
export function loadSandboxHome(): FsNode {
  return require('../../content/sandbox/home.json');
}
