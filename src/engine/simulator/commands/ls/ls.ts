import { type DirectoryInode, listChildNames } from '../../../filesystem/inode';
import { UNLINKED_DIRECTORY } from '../../../filesystem/locate-path';
import { joinPath } from '../../../filesystem/path';
import { hasOption } from '../../../invocation/invocation';
import { type CommandRun, defineCommand } from '../support/define-command';
import { isDotName, openDirectory } from '../support/directories';
import { getAllocatedSize } from '../support/inode-details';
import { quoteName } from '../support/quoting';
import { consumeEntrySteps } from '../support/step-costs';
import { createCells } from './cells';
import { type ListEntry, sortEntries } from './list-entry';
import { type LsSettings, readLsSettings } from './ls-settings';
import { quoteEntryName, quoteHeading } from './quote-entry-name';
import { writeCells } from './write-cells';

interface Listing extends CommandRun {
  settings: LsSettings;
  isRecursive: boolean;
  /** Every heading but the first has a blank line before it. */
  hasPrintedHeading: boolean;
}

/** The exit code for a failure below an operand. A failure of an operand itself gives 2. */
const MINOR_PROBLEM_EXIT_CODE = 1;

/** Returns true if real ls calls stat(2) for the entry. Otherwise it uses only what readdir(3) returns. */
function isInodeRequired(
  kind: ListEntry['kind'],
  { layout, sortKey, shouldShowBlocks, indicatorStyle }: LsSettings,
): boolean {
  const isModeRequired = indicatorStyle === 'classify' && kind === 'file';
  return layout === 'verbose' || sortKey === 'time' || sortKey === 'size' || shouldShowBlocks || isModeRequired;
}

function readEntries(
  path: string,
  directory: DirectoryInode,
  { context, diagnostics, settings }: Listing,
): ListEntry[] {
  consumeEntrySteps(directory.children.size, context);
  const isSearchable = context.filesystem.hasPermission(directory, 'execute');
  const names = directory === UNLINKED_DIRECTORY ? [] : ['.', '..', ...listChildNames(directory)];
  return names.filter(settings.isNameListed).map((name) => {
    const quotedName = quoteEntryName(name, settings.quotingStyle);
    const child = directory.children.get(name);
    const kind = child?.kind ?? 'dir';
    if (child && isSearchable) {
      return { name, quotedName, kind, inode: child };
    }
    const inode = context.filesystem.getInode(joinPath(path, name));
    if (!inode.ok && isInodeRequired(kind, settings)) {
      diagnostics.reportErrno(`cannot access ${quoteName(joinPath(path, name))}`, inode.errno, MINOR_PROBLEM_EXIT_CODE);
    }
    return { name, quotedName, kind, inode: inode.ok ? inode.value : undefined };
  });
}

/** `failureExitCode` is the exit code if the directory cannot be opened. */
function listDirectory(path: string, listing: Listing, failureExitCode?: number): void {
  const { invocation, context, diagnostics, settings, isRecursive } = listing;
  const directory = openDirectory(path, context.filesystem);
  if (!directory.ok) {
    diagnostics.reportErrno(`cannot open directory ${quoteName(path)}`, directory.errno, failureExitCode);
    return;
  }
  if (isRecursive || invocation.operands.length > 1) {
    context.stdout.write(`${listing.hasPrintedHeading ? '\n' : ''}${quoteHeading(path, settings.quotingStyle)}:\n`);
    listing.hasPrintedHeading = true;
  }
  const entries = sortEntries(readEntries(path, directory.value, listing), settings);
  if (settings.layout === 'verbose' || settings.shouldShowBlocks) {
    const totalSize = entries.reduce((sum, { inode }) => sum + (inode ? getAllocatedSize(inode) : 0), 0);
    context.stdout.write(`total ${settings.formatAllocatedSize(totalSize)}\n`);
  }
  writeCells(createCells(entries, settings), settings, context.stdout);
  if (isRecursive) {
    entries
      .filter(({ name, kind }) => kind === 'dir' && !isDotName(name))
      .forEach(({ name }) => listDirectory(joinPath(path, name), listing, MINOR_PROBLEM_EXIT_CODE));
  }
}

function readOperandEntries({ invocation, context, diagnostics }: CommandRun, settings: LsSettings): ListEntry[] {
  // Without operands, ls opens the working directory without calling stat(2) on it.
  if (invocation.operands.length === 0 && !hasOption(invocation, '--directory')) {
    return [{ name: '.', quotedName: '.', kind: 'dir', inode: undefined }];
  }
  return (invocation.operands.length > 0 ? invocation.operands : ['.']).flatMap((name) => {
    const inode = context.filesystem.getInode(name);
    if (!inode.ok) {
      diagnostics.reportErrno(`cannot access ${quoteName(name)}`, inode.errno);
      return [];
    }
    return {
      name,
      quotedName: quoteEntryName(name, settings.quotingStyle),
      kind: inode.value.kind,
      inode: inode.value,
    };
  });
}

/** Directories and inaccessible operands take part in the alignment of the file operands. */
function listFileOperands(
  entries: readonly ListEntry[],
  hasDirectoryListings: boolean,
  { invocation, context }: CommandRun,
  settings: LsSettings,
): void {
  const operandNames = invocation.operands.map((name) => ({
    name,
    quotedName: quoteEntryName(name, settings.quotingStyle),
  }));
  const fileCells = createCells(entries, settings, operandNames).filter(
    (_cell, index) => !hasDirectoryListings || entries[index]?.kind !== 'dir',
  );
  writeCells(fileCells, settings, context.stdout);
  if (hasDirectoryListings) {
    context.stdout.write('\n');
  }
}

function runLs(run: CommandRun): number {
  const { invocation, diagnostics } = run;
  const settings = readLsSettings(run);
  if (diagnostics.hasFailed()) {
    return diagnostics.exitCode;
  }
  const entries = sortEntries(readOperandEntries(run, settings), settings);
  const directories = hasOption(invocation, '--directory') ? [] : entries.filter(({ kind }) => kind === 'dir');
  if (directories.length < entries.length) {
    listFileOperands(entries, directories.length > 0, run, settings);
  }
  const listing = { ...run, settings, isRecursive: hasOption(invocation, '--recursive'), hasPrintedHeading: false };
  directories.forEach(({ name }) => listDirectory(name, listing));
  return diagnostics.exitCode;
}

export const LS_COMMAND = defineCommand(runLs, {
  usageExitCode: 2,
  simulatedOptions: [
    ...['-a', '-A', '-B', '-I', '--hide', '-d', '-R', '-H', '-L'],
    ...['-l', '-g', '-o', '-n', '-G', '-1', '-C', '-x', '-m', '--format', '-w', '-T'],
    ...['-s', '-h', '-k', '--si', '--block-size', '--full-time', '--time-style'],
    ...['-t', '-S', '-X', '-v', '-U', '-f', '--sort', '-r', '--group-directories-first'],
    ...['-F', '--classify', '-p', '--file-type', '--indicator-style', '--color', '-N', '-Q', '-b', '-q'],
  ],
});
