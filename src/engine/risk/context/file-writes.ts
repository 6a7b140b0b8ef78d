import { type AssignedValues, expandPathVariable } from '../../invocation/assigned-values';
import { getOptionValue, hasAnyOption, hasOption } from '../../invocation/invocation';
import { getArgumentSpan } from '../../invocation/invocation-spans';
import type { LocatedInvocation, PipeSources, ScriptAnalysis } from '../../invocation/script-analysis';
import { listInputTexts, listPrintedTexts } from '../../invocation/standard-input';
import type { Command, Redirection, Word } from '../../syntax/nodes';
import type { Span } from '../../syntax/span';
import { getUnquotedText, isProcessSubstitution } from '../../syntax/word-value';
import { getDirectoryKind } from '../paths/directory-kind';
import { type FileKind, getFileKind } from '../paths/file-kind';
import { listAddresses } from '../paths/network-address';
import { getFileName, normalizePath } from '../paths/normalize-path';

const COPY_COMMAND_NAMES = new Set(['cp', 'mv', 'install', 'ln', 'scp', 'rsync']);
const DESCRIPTOR_TARGET_PATTERN = /^(?:\d*-?|\$.*)$/;

interface WriteTarget {
  path: string;
  /** False if the existing content is kept, as for `>>`, `tee -a` and `sed -i`. */
  isOverwrite: boolean;
  span: Span;
}

export interface FileWrite extends WriteTarget {
  fileKind: FileKind;
  command: Command;
  /** The program that opens the file. Undefined for a redirection. */
  invocation: LocatedInvocation | undefined;
}

export function getRedirectionTarget({ operator, target, span }: Redirection): WriteTarget | undefined {
  const path = getUnquotedText(target);
  const isDuplication = operator === '>&' && DESCRIPTOR_TARGET_PATTERN.test(path);
  if (operator.startsWith('<') || isDuplication || isProcessSubstitution(target)) {
    return undefined;
  }
  return { path, isOverwrite: !operator.endsWith('>>'), span };
}

function joinNormalizedPath(directoryPath: string, fileName: string): string {
  return normalizePath(`${directoryPath}/${fileName}`);
}

/** Returns the files that `curl -O` and `wget` name after their URLs. */
function listRemoteNameTargets(
  invocation: LocatedInvocation,
  directoryOption: string,
  assignedValues: AssignedValues,
): WriteTarget[] {
  const directoryPath = getOptionValue(invocation, directoryOption) ?? '.';
  return listAddresses(invocation).map((url) => ({
    path: joinNormalizedPath(
      directoryPath,
      getFileName(expandPathVariable(url, assignedValues).replace(/[?#].*/s, '')),
    ),
    isOverwrite: invocation.commandName === 'curl',
    span: invocation.span,
  }));
}

function listOperandTargets(invocation: LocatedInvocation, isOverwrite: boolean): WriteTarget[] {
  return invocation.operandBindings.map(({ value, argumentIndex }) => ({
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

/** A destination that is recognisably a directory receives a file for each source. */
function listCopyTargets(invocation: LocatedInvocation): WriteTarget[] {
  const isOverwrite =
    invocation.commandName === 'ln'
      ? hasOption(invocation, '-f')
      : !hasAnyOption(invocation, ['--no-clobber', '--interactive', '--dry-run']);
  return listDeclaredTargets(invocation).flatMap(({ path, span }) => {
    const isDirectory = path.endsWith('/') || getDirectoryKind(path) !== undefined;
    const sourcePaths = invocation.operands.filter((operand) => operand !== path);
    const paths = isDirectory
      ? sourcePaths.map((sourcePath) => joinNormalizedPath(path, getFileName(sourcePath)))
      : [path];
    return paths.map((targetPath) => ({ path: targetPath, isOverwrite, span }));
  });
}

function getCreatedArchivePath(invocation: LocatedInvocation): string | undefined {
  if (invocation.commandName === 'tar' && hasOption(invocation, '-c')) {
    return getOptionValue(invocation, '-f');
  }
  return invocation.commandName === 'zip' ? invocation.operands[0] : undefined;
}

/** Returns the files that the program itself writes, without the redirections of its command. */
export function listWriteTargets(invocation: LocatedInvocation, assignedValues: AssignedValues): WriteTarget[] {
  const { commandName } = invocation;
  if (commandName === 'tee') {
    return listOperandTargets(invocation, !hasOption(invocation, '-a'));
  }
  if (commandName === 'sed' && hasOption(invocation, '-i')) {
    return listOperandTargets(invocation, false).slice(-1);
  }
  if (commandName === 'wget' && !hasOption(invocation, '-O')) {
    return listRemoteNameTargets(invocation, '-P', assignedValues);
  }
  if (commandName === 'curl' && hasOption(invocation, '-O')) {
    return listRemoteNameTargets(invocation, '--output-dir', assignedValues);
  }
  const archivePath = getCreatedArchivePath(invocation);
  if (archivePath !== undefined) {
    return [{ path: archivePath, isOverwrite: commandName === 'tar', span: invocation.span }];
  }
  return COPY_COMMAND_NAMES.has(commandName) ? listCopyTargets(invocation) : listDeclaredTargets(invocation);
}

export function listFileWrites({ commands, invocations, assignedValues }: ScriptAnalysis): FileWrite[] {
  const fileWrites: FileWrite[] = [];
  function addFileWrite(target: WriteTarget | undefined, command: Command, invocation?: LocatedInvocation): void {
    if (target) {
      const path = expandPathVariable(target.path, assignedValues);
      fileWrites.push({
        path,
        isOverwrite: target.isOverwrite,
        span: target.span,
        fileKind: getFileKind(path),
        command,
        invocation,
      });
    }
  }
  for (const command of commands.filter(({ redirections }) => redirections.length > 0)) {
    command.redirections.forEach((redirection) => addFileWrite(getRedirectionTarget(redirection), command));
  }
  for (const invocation of invocations.filter(({ entry }) => entry)) {
    listWriteTargets(invocation, assignedValues).forEach((target) => addFileWrite(target, invocation.node, invocation));
  }
  return fileWrites;
}

/** Returns the texts in the source that a write stores, as in `echo text >> file` and `tee file <<EOF`. */
export function listWrittenTexts({ command, invocation }: FileWrite, pipeSources: PipeSources): Word[][] {
  return invocation ? listInputTexts(command, pipeSources) : listPrintedTexts(command);
}
