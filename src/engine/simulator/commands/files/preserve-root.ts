import type { CommandRun } from '../support/define-command';
import { quoteName } from '../support/quoting';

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
