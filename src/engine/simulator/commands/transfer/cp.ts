import { hasAnyName, hasAnyOption, hasOption } from '../../../invocation/invocation';
import { type CommandRun, defineCommand } from '../support/define-command';
import { getDirectory, listAncestorPaths } from '../support/directories';
import { findLastOption, type KeywordOption, matchKeyword } from '../support/option-values';
import { quoteName } from '../support/quoting';
import { getBackupPath, readBackupMethod } from './backups';
import { type CopyRun, copyTree, writeVerboseLine } from './copy-tree';
import { listTransfers, type Transfer } from './transfers';

const PRESERVE_OPTION: KeywordOption<string> = {
  name: '--preserve',
  keywords: [['mode'], ['timestamps'], ['ownership'], ['links'], ['context'], ['xattr'], ['all']],
};

function readPreservedAttributes({ invocation, diagnostics }: CommandRun): (string | undefined)[] {
  return invocation.options
    .filter((option) => hasAnyName(option, ['-p', '--archive', '--preserve']))
    .flatMap(({ value = 'all' }) => value.split(','))
    .map((value) => matchKeyword(value, PRESERVE_OPTION, diagnostics));
}

function createCopyRun(run: CommandRun): CopyRun {
  const { invocation } = run;
  const overwriteOption = findLastOption(invocation, ['--interactive', '--no-clobber']);
  const attributes = readPreservedAttributes(run);
  if (attributes.includes('context')) {
    run.diagnostics.reportFatalError('cannot preserve security context without an SELinux-enabled kernel');
  }
  return {
    ...run,
    backupMethod: readBackupMethod(run),
    createdPaths: new Set(),
    isNoClobber: overwriteOption === '--no-clobber',
    shouldMergeDirectories: true,
    shouldOverrideMode: hasAnyOption(invocation, ['--force', '--remove-destination']),
    shouldConfirm: () => overwriteOption === '--interactive',
    isRecursive: hasAnyOption(invocation, ['--recursive', '--archive']),
    shouldPreserveMode: attributes.includes('all') || attributes.includes('mode'),
    shouldPreserveTime: attributes.includes('all') || attributes.includes('timestamps'),
  };
}

/** Implements `--parents`, under which `targetPath` ends with `sourcePath`. A failure surfaces in the copy itself. */
function createTargetAncestors({ sourcePath, targetPath }: Transfer, run: CopyRun): void {
  const { filesystem } = run.context;
  for (const sourceAncestor of listAncestorPaths(sourcePath)) {
    const targetAncestor = targetPath.slice(0, sourceAncestor.length - sourcePath.length);
    if (getDirectory(sourceAncestor, filesystem).ok && filesystem.createDirectory(targetAncestor).ok) {
      writeVerboseLine(`${sourceAncestor} -> ${targetAncestor}`, run);
    }
  }
}

/** `cp --force --backup name name` copies the file to its backup path. */
function resolveTargetPath({ sourcePath, targetPath }: Transfer, run: CopyRun): string {
  const isSelfBackup = sourcePath === targetPath && run.backupMethod !== 'none' && hasOption(run.invocation, '--force');
  return isSelfBackup && run.context.filesystem.findInode(sourcePath)?.kind === 'file'
    ? getBackupPath(targetPath, run.backupMethod, run)
    : targetPath;
}

function runCp(run: CommandRun): number {
  const { invocation, context, diagnostics } = run;
  const copyRun = createCopyRun(run);
  const seenSourcePaths = new Set<string>();
  for (const transfer of listTransfers(run)) {
    const { sourcePath, targetPath } = transfer;
    if (seenSourcePaths.has(sourcePath) && copyRun.createdPaths.has(targetPath)) {
      const fileType = getDirectory(sourcePath, context.filesystem).ok ? 'directory' : 'file';
      diagnostics.reportWarning(`warning: source ${fileType} ${quoteName(sourcePath)} specified more than once`);
      continue;
    }
    seenSourcePaths.add(sourcePath);
    if (hasOption(invocation, '--parents')) {
      createTargetAncestors(transfer, copyRun);
    }
    copyTree({ sourcePath, targetPath: resolveTargetPath(transfer, copyRun) }, copyRun);
  }
  return diagnostics.exitCode;
}

export const CP_COMMAND = defineCommand(runCp, {
  simulatedOptions: [
    ...['-r', '-a', '-p', '--preserve', '--parents', '-v', '-t', '-T'],
    ...['-i', '-n', '-f', '-u', '--remove-destination', '-b', '--backup', '-S'],
    // These change nothing on a single filesystem without links.
    ...['-d', '-H', '-L', '-P', '-x'],
  ],
});
