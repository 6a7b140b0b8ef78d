import { getBaseName } from '../../filesystem/path';
import { type AssignedValues, expandPathVariable } from '../../invocation/assigned-values';
import { getOptionValue, hasAnyOption, hasOption } from '../../invocation/invocation';
import { getArgumentSpan } from '../../invocation/invocation-spans';
import type { LocatedInvocation } from '../../invocation/script-analysis';
import type { Redirection } from '../../syntax/nodes';
import { isInputRedirection, isOutputDuplication } from '../../syntax/redirection';
import type { Span } from '../../syntax/span';
import { getUnquotedText, isProcessSubstitution } from '../../syntax/word-value';
import { canonicalizePath } from '../paths/canonicalize-path';
import { getDirectoryKind } from '../paths/directory-kind';
import { listAddresses } from '../paths/network-address';
import { getInlineCode } from '../taint/interpreters';
import { isPathOperand } from './file-reads';

const COPY_COMMAND_NAMES = new Set(['cp', 'mv', 'install', 'ln', 'scp', 'rsync']);
/** Matches the destination in PHP's `copy(url, path)` and Python's `urlretrieve(url, path)`. */
const INLINE_DOWNLOAD_PATTERN = /\b(?:copy|urlretrieve)\(["']https?:[^"']+["'], ?["']([^"']+)["']/;

export interface WriteTarget {
  path: string;
  /** False if the existing content is kept, as for `>>`, `tee -a` and `sed -i`. */
  isOverwrite: boolean;
  span: Span;
}

export function getRedirectionTarget(redirection: Redirection): WriteTarget | undefined {
  const { operator, target, span } = redirection;
  if (isInputRedirection(redirection) || isOutputDuplication(redirection) || isProcessSubstitution(target)) {
    return undefined;
  }
  return { path: getUnquotedText(target), isOverwrite: !operator.endsWith('>>'), span };
}

function joinCanonicalPath(directoryPath: string, fileName: string): string {
  return canonicalizePath(`${directoryPath}/${fileName}`);
}

/** Returns the files that `curl -O` and `wget` name after their URLs. */
function listRemoteNameTargets(
  invocation: LocatedInvocation,
  directoryOption: string,
  assignedValues: AssignedValues,
): WriteTarget[] {
  const directoryPath = getOptionValue(invocation, directoryOption) ?? '.';
  return listAddresses(invocation).map((url) => ({
    path: joinCanonicalPath(
      directoryPath,
      getBaseName(expandPathVariable(url, invocation.span, assignedValues).replace(/[?#].*/s, '')),
    ),
    isOverwrite: invocation.commandName === 'curl',
    span: invocation.span,
  }));
}

function listFileOperandTargets(invocation: LocatedInvocation, isOverwrite: boolean): WriteTarget[] {
  return invocation.operandBindings.filter(isPathOperand).map(({ value, argumentIndex }) => ({
    path: value,
    isOverwrite,
    span: getArgumentSpan(invocation, argumentIndex),
  }));
}

function listDeclaredTargets(invocation: LocatedInvocation): WriteTarget[] {
  return invocation.typedValues
    .filter(({ kind }) => kind === 'output-path')
    .map(({ value, startIndex }) => ({
      path: value,
      isOverwrite: true,
      span: getArgumentSpan(invocation, startIndex),
    }));
}

function isOverwritingCopy(invocation: LocatedInvocation): boolean {
  return invocation.commandName === 'ln'
    ? hasOption(invocation, '-f')
    : !hasAnyOption(invocation, ['--no-clobber', '--interactive']);
}

function listPathsInDirectory(directoryPath: string, { operands }: LocatedInvocation): string[] {
  return operands
    .filter((operand) => operand !== directoryPath)
    .map((sourcePath) => joinCanonicalPath(directoryPath, getBaseName(sourcePath)));
}

/** A destination that is recognisably a directory receives a file for each source. */
function listCopyTargets(invocation: LocatedInvocation): WriteTarget[] {
  if (hasOption(invocation, '--dry-run')) {
    return [];
  }
  const isOverwrite = isOverwritingCopy(invocation);
  const directoryPath = getOptionValue(invocation, '--target-directory');
  if (directoryPath !== undefined) {
    return listPathsInDirectory(directoryPath, invocation).map((path) => ({
      path,
      isOverwrite,
      span: invocation.span,
    }));
  }
  return listDeclaredTargets(invocation).flatMap(({ path: destination, span }) => {
    const isDirectory = destination.endsWith('/') || getDirectoryKind(destination) !== undefined;
    const paths = isDirectory ? listPathsInDirectory(destination, invocation) : [destination];
    return paths.map((path) => ({ path, isOverwrite, span }));
  });
}

/** Returns the archive that `invocation` creates, or the file to which its inline code downloads. */
function getUndeclaredOutputPath(invocation: LocatedInvocation): string | undefined {
  const { commandName, operands } = invocation;
  if (commandName === 'tar' && hasOption(invocation, '-c')) {
    return getOptionValue(invocation, '-f');
  }
  if (commandName === 'zip') {
    return operands[0];
  }
  const inlineCode = getInlineCode(invocation);
  return inlineCode === '' ? undefined : INLINE_DOWNLOAD_PATTERN.exec(inlineCode)?.[1];
}

/** Returns the files that the program itself writes, without the redirections of its command. */
export function listWriteTargets(invocation: LocatedInvocation, assignedValues: AssignedValues): WriteTarget[] {
  const { commandName } = invocation;
  if (commandName === 'tee') {
    return listFileOperandTargets(invocation, !hasOption(invocation, '-a'));
  }
  if (commandName === 'sed' && hasOption(invocation, '-i')) {
    return listFileOperandTargets(invocation, false);
  }
  if (commandName === 'wget' && !hasOption(invocation, '-O')) {
    return listRemoteNameTargets(invocation, '-P', assignedValues);
  }
  if (commandName === 'curl' && hasOption(invocation, '-O')) {
    return listRemoteNameTargets(invocation, '--output-dir', assignedValues);
  }
  const outputPath = getUndeclaredOutputPath(invocation);
  if (outputPath !== undefined) {
    return [{ path: outputPath, isOverwrite: commandName === 'tar', span: invocation.span }];
  }
  return COPY_COMMAND_NAMES.has(commandName) ? listCopyTargets(invocation) : listDeclaredTargets(invocation);
}
