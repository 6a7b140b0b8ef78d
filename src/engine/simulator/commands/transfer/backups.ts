import type { Filesystem } from '../../../filesystem/filesystem';
import { getBaseName, getDirectoryName } from '../../../filesystem/path';
import { getOptionValue, hasAnyOption, hasOption } from '../../../invocation/invocation';
import type { CommandRun } from '../support/define-command';
import { type KeywordOption, readKeyword } from '../support/option-values';

/** `existing` is `numbered` for a file that has numbered backups, and otherwise `simple`. */
export type BackupMethod = 'none' | 'simple' | 'existing' | 'numbered';

const BACKUP_OPTION: KeywordOption<BackupMethod> = {
  name: '--backup',
  label: 'backup type',
  impliedKeyword: 'existing',
  keywords: [
    ['none', 'off'],
    ['simple', 'never'],
    ['existing', 'nil'],
    ['numbered', 't'],
  ],
};

/** Reports an invalid method or combination through `run.diagnostics`. */
export function readBackupMethod(run: CommandRun): BackupMethod {
  const isImplied = hasAnyOption(run.invocation, ['-b', '--suffix']);
  const method = readKeyword(BACKUP_OPTION, run) ?? (isImplied ? 'existing' : 'none');
  if (method !== 'none' && hasOption(run.invocation, '--no-clobber')) {
    run.diagnostics.reportUsageError('options --backup and --no-clobber are mutually exclusive');
  }
  return method;
}

/** Returns 0 if `path` has no numbered backup. */
function findHighestBackupNumber(path: string, filesystem: Filesystem): number {
  const siblingNames = filesystem.listDirectory(getDirectoryName(path));
  return (siblingNames.ok ? siblingNames.value : []).reduce((highestNumber, name) => {
    const [, stem, digits] = /^(.*)\.~(\d+)~$/.exec(name) ?? [];
    return stem === getBaseName(path) ? Math.max(highestNumber, Number(digits)) : highestNumber;
  }, 0);
}

export function getBackupPath(path: string, method: BackupMethod, { invocation, context }: CommandRun): string {
  const highestNumber = findHighestBackupNumber(path, context.filesystem);
  const isNumbered = method === 'numbered' || (method === 'existing' && highestNumber > 0);
  return isNumbered ? `${path}.~${highestNumber + 1}~` : path + (getOptionValue(invocation, '--suffix') || '~');
}
