import { expandParts } from '../../expansion/expand-parts';
import { expandWords, expandWordToText } from '../../expansion/expand-word';
import { joinSegments } from '../../expansion/segment';
import { describeErrno } from '../../filesystem/errno';
import type { Redirection } from '../../syntax/nodes';
import { USAGE_EXIT_CODE } from '../process/exit-codes';
import {
  getRegularFilePath,
  type OpenFile,
  openInputFile,
  openOutputFile,
  STDERR,
  STDIN,
  STDOUT,
} from '../process/open-files';
import type { ShellProcess } from '../process/shell-process';
import { createTextInput } from '../streams';

type Operator = Redirection['operator'];
type OpenResult = { ok: true; file: OpenFile } | { ok: false; message: string };

const CLOSED_FILE: OpenFile = {};
const DESCRIPTOR_PATTERN = /^(?:\d+|-)$/;
const DESCRIPTORS_BY_PATH = new Map([
  ['/dev/stdin', STDIN],
  ['/dev/stdout', STDOUT],
  ['/dev/stderr', STDERR],
]);

function expandInlineInput({ operator, target, hereDocument }: Redirection, shell: ShellProcess): string {
  if (!hereDocument) {
    return `${expandWordToText(target, shell)}\n`;
  }
  const text = joinSegments(expandParts(hereDocument.body.parts, true, shell));
  return operator === '<<-' ? text.replace(/^\t+/gm, '') : text;
}

function duplicateDescriptor(target: string, shell: ShellProcess): OpenResult {
  if (target === '-') {
    return { ok: true, file: CLOSED_FILE };
  }
  const file = shell.descriptors.get(Number(target)) ?? CLOSED_FILE;
  return file === CLOSED_FILE ? { ok: false, message: `${target}: ${describeErrno('EBADF')}` } : { ok: true, file };
}

function openPath(operator: Operator, path: string, shell: ShellProcess): OpenResult {
  const { filesystem, terminal } = shell;
  const standardDescriptor = DESCRIPTORS_BY_PATH.get(path);
  if (standardDescriptor !== undefined) {
    return duplicateDescriptor(String(standardDescriptor), shell);
  }
  const shouldKeepContent = operator.endsWith('>>') || operator.startsWith('<');
  if (
    shell.options.has('noclobber') &&
    !shouldKeepContent &&
    operator !== '>|' &&
    getRegularFilePath(path, filesystem)
  ) {
    return { ok: false, message: `${path}: cannot overwrite existing file` };
  }
  let opened =
    operator === '<' ? openInputFile(path, filesystem) : openOutputFile(path, shouldKeepContent, filesystem, terminal);
  if (operator === '<>' && opened.ok) {
    opened = openInputFile(path, filesystem);
  }
  if (opened.ok) {
    return { ok: true, file: opened.value };
  }
  const dashAction = operator === '<' ? 'cannot open ' : 'cannot create ';
  return { ok: false, message: `${shell.dialect === 'dash' ? dashAction : ''}${path}: ${describeErrno(opened.errno)}` };
}

/** Updates `shell.descriptors`, or returns the error message. */
function applyRedirection(redirection: Redirection, shell: ShellProcess): string | undefined {
  const { operator, descriptor = operator.startsWith('<') ? STDIN : STDOUT } = redirection;
  if (operator.startsWith('<<')) {
    const input = createTextInput(expandInlineInput(redirection, shell));
    shell.descriptors = new Map(shell.descriptors).set(descriptor, { input });
    return undefined;
  }
  const [target, ...extraTargets] = expandWords([redirection.target], shell);
  const isDuplication = operator.endsWith('&') && DESCRIPTOR_PATTERN.test(target ?? '');
  const shouldRedirectBothOutputs =
    operator.startsWith('&') || (operator === '>&' && descriptor === STDOUT && !isDuplication);
  if (
    target === undefined ||
    extraTargets.length > 0 ||
    (operator.endsWith('&') && !isDuplication && !shouldRedirectBothOutputs)
  ) {
    return `${redirection.target.text}: ambiguous redirect`;
  }
  const opened = isDuplication ? duplicateDescriptor(target, shell) : openPath(operator, target, shell);
  if (!opened.ok) {
    return opened.message;
  }
  const descriptors = new Map(shell.descriptors).set(descriptor, opened.file);
  shell.descriptors = shouldRedirectBothOutputs ? descriptors.set(STDERR, opened.file) : descriptors;
  return undefined;
}

/** Applies `redirections` from left to right, for good. Returns 0, or the exit code after reporting a failure. */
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
