import { hasOption } from '../../../invocation/invocation';
import { type CommandRun, defineCommand } from '../support/define-command';
import { findLastOption } from '../support/option-values';
import { quoteName } from '../support/quoting';
import { readBackupMethod } from './backups';
import { backUpTarget, checkTransfer, type TransferRun } from './overwrite-rules';
import { describeTransfer, type InspectedTransfer, inspectTransfer, listTransfers, type Transfer } from './transfers';

function recordMove(transfer: Transfer, { invocation, context, createdPaths }: TransferRun, backupPath?: string): void {
  createdPaths.add(transfer.targetPath);
  if (hasOption(invocation, '--verbose')) {
    context.stdout.write(`renamed ${describeTransfer(transfer, backupPath)}\n`);
  }
}

function moveEntry(transfer: InspectedTransfer, run: TransferRun): void {
  const { context, diagnostics } = run;
  const { sourcePath, targetPath } = transfer;
  const backup = backUpTarget(transfer, run);
  if (!backup.ok) {
    return;
  }
  const result = context.filesystem.renamePath(sourcePath, targetPath);
  if (result.ok) {
    recordMove(transfer, run, backup.backupPath);
  } else if (result.errno === 'EINVAL') {
    diagnostics.reportError(
      `cannot move ${quoteName(sourcePath)} to a subdirectory of itself, ${quoteName(targetPath)}`,
    );
  } else {
    diagnostics.reportErrno(`cannot move ${quoteName(sourcePath)} to ${quoteName(targetPath)}`, result.errno);
  }
}

function runMv(run: CommandRun): number {
  const { invocation, context, diagnostics } = run;
  const overwriteOption = findLastOption(invocation, ['--force', '--interactive', '--no-clobber']);
  const shouldConfirmProtected = overwriteOption === undefined && context.stdin.kind === 'terminal';
  const moveRun: TransferRun = {
    ...run,
    backupMethod: readBackupMethod(run),
    createdPaths: new Set(),
    isNoClobber: overwriteOption === '--no-clobber',
    shouldMergeDirectories: false,
    shouldOverrideMode: true,
    shouldConfirm: (target) =>
      overwriteOption === '--interactive' ||
      (shouldConfirmProtected && !context.filesystem.hasPermission(target, 'write')),
  };
  for (const paths of listTransfers(run)) {
    // Like GNU mv, inspect the two paths only if a rename that replaces nothing fails.
    if (context.filesystem.renamePath(paths.sourcePath, paths.targetPath, { isNoReplace: true }).ok) {
      recordMove(paths, moveRun);
      continue;
    }
    const transfer = inspectTransfer(paths, run);
    if (transfer && checkTransfer(transfer, moveRun)) {
      moveEntry(transfer, moveRun);
    }
  }
  return diagnostics.exitCode;
}

export const MV_COMMAND = defineCommand(runMv, {
  simulatedOptions: ['-i', '-n', '-f', '-u', '-v', '-t', '-T', '-b', '--backup', '-S'],
});
