import type { Inode } from '../../../filesystem/inode';
import { getBaseName, joinPath } from '../../../filesystem/path';
import { getOptionValue, getOptionValues, hasOption } from '../../../invocation/invocation';
import type { CommandRun } from '../support/define-command';
import { getDirectory } from '../support/directories';
import { quoteName } from '../support/quoting';

/** One file or directory that `cp` or `mv` puts at a new path. */
export interface Transfer {
  sourcePath: string;
  targetPath: string;
}

export interface InspectedTransfer extends Transfer {
  source: Inode;
  /** Undefined if nothing exists at `targetPath`. */
  target: Inode | undefined;
}

function reportOperandError({ invocation, diagnostics }: CommandRun): void {
  const [firstOperand, secondOperand, thirdOperand] = invocation.operands;
  const hasTargetDirectory = hasOption(invocation, '--target-directory');
  const hasNoTargetDirectory = hasOption(invocation, '--no-target-directory');
  if (getOptionValues(invocation, '--target-directory').length > 1) {
    diagnostics.reportFatalError('multiple target directories specified');
  } else if (firstOperand === undefined) {
    diagnostics.reportUsageError('missing file operand');
  } else if (secondOperand === undefined && !hasTargetDirectory) {
    diagnostics.reportUsageError(`missing destination file operand after ${quoteName(firstOperand)}`);
  } else if (hasNoTargetDirectory && hasTargetDirectory) {
    diagnostics.reportFatalError('cannot combine --target-directory (-t) and --no-target-directory (-T)');
  } else if (hasNoTargetDirectory && thirdOperand !== undefined) {
    diagnostics.reportUsageError(`extra operand ${quoteName(thirdOperand)}`);
  }
}

function getPathInDirectory(directoryPath: string, sourcePath: string, shouldKeepAncestors: boolean): string {
  const name = shouldKeepAncestors ? sourcePath.replace(/^\/+/, '') : getBaseName(sourcePath);
  return joinPath(directoryPath, name === '..' ? '.' : name);
}

/** Pairs each source operand with its target path. Returns none if the operands are invalid or `run` has failed. */
export function listTransfers(run: CommandRun): Transfer[] {
  const { invocation, context, diagnostics } = run;
  reportOperandError(run);
  if (diagnostics.hasFailed()) {
    return [];
  }
  const directoryOption = getOptionValue(invocation, '--target-directory');
  const destination = directoryOption ?? invocation.operands.at(-1) ?? '';
  const sourcePaths = directoryOption === undefined ? invocation.operands.slice(0, -1) : invocation.operands;
  const shouldKeepAncestors = hasOption(invocation, '--parents');
  const directory = getDirectory(destination, context.filesystem);
  if (!directory.ok && (directoryOption !== undefined || sourcePaths.length > 1)) {
    const role = directoryOption === undefined ? 'target' : 'target directory';
    diagnostics.reportErrno(`${role} ${quoteName(destination)}`, directory.errno);
    return [];
  }
  const isIntoDirectory = directory.ok && !hasOption(invocation, '--no-target-directory');
  if (shouldKeepAncestors && !isIntoDirectory) {
    diagnostics.reportUsageError('with --parents, the destination must be a directory');
    return [];
  }
  return sourcePaths.map((sourcePath) => ({
    sourcePath,
    targetPath: isIntoDirectory ? getPathInDirectory(destination, sourcePath, shouldKeepAncestors) : destination,
  }));
}

/** Looks up both ends of a transfer. Returns undefined after reporting an error. */
export function inspectTransfer(
  { sourcePath, targetPath }: Transfer,
  { context, diagnostics }: CommandRun,
): InspectedTransfer | undefined {
  const source = context.filesystem.getInode(sourcePath);
  const target = context.filesystem.getInode(targetPath);
  if (!source.ok) {
    diagnostics.reportErrno(`cannot stat ${quoteName(sourcePath)}`, source.errno);
    return undefined;
  }
  if (!target.ok && target.errno !== 'ENOENT') {
    diagnostics.reportErrno(`cannot stat ${quoteName(targetPath)}`, target.errno);
    return undefined;
  }
  return { sourcePath, targetPath, source: source.value, target: target.ok ? target.value : undefined };
}

/** Formats `transfer` for `--verbose`. */
export function describeTransfer({ sourcePath, targetPath }: Transfer, backupPath?: string): string {
  const backupNote = backupPath === undefined ? '' : ` (backup: ${quoteName(backupPath)})`;
  return `${quoteName(sourcePath)} -> ${quoteName(targetPath)}${backupNote}`;
}
