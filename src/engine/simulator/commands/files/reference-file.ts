import type { Inode } from '../../../filesystem/inode';
import { getOptionValue } from '../../../invocation/invocation';
import type { CommandRun } from '../support/define-command';
import { quoteName } from '../support/quoting';

/** Returns the file that `--reference` names. Returns undefined without that option, or after reporting an error. */
export function readReferenceInode({ invocation, context, diagnostics }: CommandRun): Inode | undefined {
  const path = getOptionValue(invocation, '--reference');
  if (path === undefined) {
    return undefined;
  }
  const inode = context.filesystem.getInode(path);
  if (!inode.ok) {
    diagnostics.reportErrno(`failed to get attributes of ${quoteName(path)}`, inode.errno);
    return undefined;
  }
  return inode.value;
}
