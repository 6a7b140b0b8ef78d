import { SANDBOX_USER_NAME } from '@/content/sandbox-home';
import { convertTreeToRecords } from '@/engine/filesystem/fs-records';
import { runSandboxLineAtom, sandboxAtom } from '@/state/sandbox/sandbox';

/** Returns the line's output. */
export function runLine({ store }, line) {
  const { chunks } = store.set(runSandboxLineAtom, line);
  return chunks.map((chunk) => chunk.text).join('');
}

export function listSandboxNodes({ store }) {
  return convertTreeToRecords(store.get(sandboxAtom).shell.getHomeTree(), SANDBOX_USER_NAME);
}
