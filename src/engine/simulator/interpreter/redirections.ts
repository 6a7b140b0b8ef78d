import { expandParts } from '../../expansion/expand-parts';
import { expandWords, expandWordToText } from '../../expansion/expand-word';
import { joinSegments } from '../../expansion/segment';
import { describeErrno, type FsResult } from '../../filesystem/errno';
import { DESCRIPTORS_BY_PATH, STDERR, STDIN, STDOUT } from '../../syntax/descriptors';
import type { Redirection } from '../../syntax/nodes';
import { isInlineInput, isInputRedirection } from '../../syntax/redirection';
import { USAGE_EXIT_CODE } from '../process/exit-codes';
import { type OpenFile, openInputFile, openOutputFile, openReadWriteFile } from '../process/open-files';
import type { ShellProcess } from '../process/shell-process';
import { createTextInput } from '../streams';

type Operator = Redirection['operator'];
type OpenResult = { ok: true; file: OpenFile } | { ok: false; message: string };

const CLOSED_FILE: OpenFile = {};
/** `N` duplicates a descriptor, `N-` moves it, and `-` closes the redirected one. */
const DESCRIPTOR_PATTERN = /^(?:\d+-?|-)$/;
/** The operators that `set -o noclobber` restricts. */
const CLOBBERING_OPERATORS: readonly Operator[] = ['>', '&>', '>&'];

function expandInlineInput({ operator, target, hereDocument }: Redirection, shell: ShellProcess): string {
  if (!hereDocument) {
    return `${expandWordToText(target, shell)}\n`;
  }
  const text = joinSegments(expandParts(hereDocument.body.parts, true, shell));
  return operator === '<<-' ? text.replace(/^\t+/gm, '') : text;
}

function getOpenFile(descriptor: number, shell: ShellProcess): OpenResult {
  const file = shell.descriptors.get(descriptor) ?? CLOSED_FILE;
  return file === CLOSED_FILE ? { ok: false, message: `${descriptor}: ${describeErrno('EBADF')}` } : { ok: true, file };
}

/** `target` matches `DESCRIPTOR_PATTERN`. Returns the error message, if any. */
function duplicateDescriptor(descriptor: number, target: string, shell: ShellProcess): string | undefined {
  if (target === '-') {
    shell.setDescriptor(descriptor, CLOSED_FILE);
    return undefined;
  }
  const sourceDescriptor = parseInt(target, 10);
  const opened = getOpenFile(sourceDescriptor, shell);
  if (!opened.ok) {
    return opened.message;
  }
  if (target.endsWith('-')) {
    shell.setDescriptor(sourceDescriptor, CLOSED_FILE);
  }
  shell.setDescriptor(descriptor, opened.file);
  return undefined;
}

function openForOperator(operator: Operator, path: string, { filesystem, terminal }: ShellProcess): FsResult<OpenFile> {
  switch (operator) {
    case '<':
      return openInputFile(path, filesystem);
    case '<>':
      return openReadWriteFile(path, filesystem, terminal);
    default:
      return openOutputFile(path, operator.endsWith('>>') ? 'append' : 'truncate', filesystem, terminal);
  }
}

function openPath(operator: Operator, path: string, shell: ShellProcess): OpenResult {
  const standardDescriptor = DESCRIPTORS_BY_PATH.get(path);
  if (standardDescriptor !== undefined) {
    return getOpenFile(standardDescriptor, shell);
  }
  const shouldProtectFile = shell.options.has('noclobber') && CLOBBERING_OPERATORS.includes(operator);
  if (shouldProtectFile && shell.filesystem.findInode(path)?.kind === 'file') {
    return { ok: false, message: `${path}: cannot overwrite existing file` };
  }
  const opened = openForOperator(operator, path, shell);
  if (opened.ok) {
    return { ok: true, file: opened.value };
  }
  const dashAction = operator === '<' ? 'cannot open ' : 'cannot create ';
  return { ok: false, message: `${shell.dialect === 'dash' ? dashAction : ''}${path}: ${describeErrno(opened.errno)}` };
}

function describeAmbiguousTarget({ target }: Redirection): string {
  return `${target.text}: ambiguous redirect`;
}

/** Updates `shell.descriptors`, or returns the error message. */
function applyRedirection(redirection: Redirection, shell: ShellProcess): string | undefined {
  const { operator, span, descriptor = isInputRedirection(redirection) ? STDIN : STDOUT } = redirection;
  if (shell.source.text[span.start] === '{') {
    shell.stopAsNotSimulated(`{name}${operator}`);
  }
  if (isInlineInput(redirection)) {
    shell.setDescriptor(descriptor, { input: createTextInput(expandInlineInput(redirection, shell)) });
    return undefined;
  }
  const [target, extraTarget] = expandWords([redirection.target], shell);
  if (target === undefined || extraTarget !== undefined) {
    return describeAmbiguousTarget(redirection);
  }
  const isDuplication = operator.endsWith('&');
  if (isDuplication && DESCRIPTOR_PATTERN.test(target)) {
    return duplicateDescriptor(descriptor, target, shell);
  }
  const shouldRedirectBothOutputs = operator.startsWith('&') || (operator === '>&' && descriptor === STDOUT);
  if (isDuplication && !shouldRedirectBothOutputs) {
    return describeAmbiguousTarget(redirection);
  }
  const opened = openPath(operator, target, shell);
  if (!opened.ok) {
    return opened.message;
  }
  shell.setDescriptor(descriptor, opened.file);
  if (shouldRedirectBothOutputs) {
    shell.setDescriptor(STDERR, opened.file);
  }
  return undefined;
}

/** Applies `redirections` permanently, from left to right. Returns 0, or the exit code after reporting a failure. */
export function applyRedirections(redirections: readonly Redirection[], shell: ShellProcess): number {
  for (const redirection of redirections) {
    const errorMessage = applyRedirection(redirection, shell);
    if (errorMessage !== undefined) {
      return shell.reportError(errorMessage, shell.dialect === 'dash' ? USAGE_EXIT_CODE : 1);
    }
  }
  return 0;
}

/** Skips `run` if a redirection fails. */
export function runWithRedirections(
  redirections: readonly Redirection[],
  shell: ShellProcess,
  run: () => number,
): number {
  return redirections.length === 0
    ? run()
    : shell.runWithProperty('descriptors', shell.descriptors, () => applyRedirections(redirections, shell) || run());
}
