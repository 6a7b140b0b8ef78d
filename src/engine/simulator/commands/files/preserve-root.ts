import type { Invocation } from '../../../invocation/invocation';
import type { CommandRun } from '../support/define-command';
import { selectByLastOption } from '../support/option-values';
import { quoteName } from '../support/quoting';

/** Returns undefined if neither option is given. */
export function readPreserveRoot(invocation: Invocation): boolean | undefined {
  return selectByLastOption(invocation, { '--preserve-root': true, '--no-preserve-root': false });
}

/** Implements `--preserve-root`. Returns true, after reporting an error, if `path` is the root directory. */
export function reportIfRootDirectory(path: string, { context, diagnostics }: CommandRun): boolean {
  if (!context.filesystem.isSameFile(path, '/')) {
    return false;
  }
  const aliasNote = path === '/' ? '' : " (same as '/')";
  diagnostics.reportError(`it is dangerous to operate recursively on ${quoteName(path)}${aliasNote}`);
  diagnostics.reportError('use --no-preserve-root to override this failsafe');
  return true;
}
