import { abbreviateHomePath } from '../../filesystem/path';
import { hasOption, type Invocation } from '../../invocation/invocation';
import type { ShellProcess } from '../process/shell-process';
import type { KnownInvocation } from '../programs/parse-arguments';
import { printLines, reportUsage } from './builtin';
import { changeDirectory } from './cd';

const STACK_INDEX_PATTERN = /^[+-]\d+$/;

function listStack({ logicalDirectory, directoryStack, variables }: ShellProcess, shouldAbbreviate = true): string[] {
  const homeDirectory = shouldAbbreviate ? (variables.getValue('HOME') ?? '') : '';
  return [logicalDirectory, ...directoryStack].map((path) => abbreviateHomePath(path, homeDirectory));
}

function switchDirectory(commandName: string, path: string, newStack: readonly string[], shell: ShellProcess): number {
  const exitCode = changeDirectory(commandName, path, shell);
  if (exitCode !== 0) {
    return exitCode;
  }
  shell.directoryStack = newStack;
  return printLines([listStack(shell).join(' ')], shell);
}

export function runPushd({ operands }: Invocation, shell: ShellProcess): number {
  const { logicalDirectory, directoryStack } = shell;
  const [path] = operands;
  if (operands.length > 1) {
    return shell.reportError('pushd: too many arguments');
  }
  if (path !== undefined) {
    return STACK_INDEX_PATTERN.test(path)
      ? shell.reportNotSimulated(`pushd ${path}`)
      : switchDirectory('pushd', path, [logicalDirectory, ...directoryStack], shell);
  }
  const [topPath, ...lowerPaths] = directoryStack;
  return topPath === undefined
    ? shell.reportError('pushd: no other directory')
    : switchDirectory('pushd', topPath, [logicalDirectory, ...lowerPaths], shell);
}

/** The only valid operand of `popd` and `dirs` is a stack index, which is not simulated. */
function rejectOperand(invocation: KnownInvocation, reason: string, shell: ShellProcess): number {
  const [operand = ''] = invocation.operands;
  return STACK_INDEX_PATTERN.test(operand)
    ? shell.reportNotSimulated(`${invocation.commandName} ${operand}`)
    : reportUsage(invocation, shell, `${operand}: ${reason}`);
}

export function runPopd(invocation: KnownInvocation, shell: ShellProcess): number {
  if (invocation.operands.length > 0) {
    return rejectOperand(invocation, 'invalid argument', shell);
  }
  const [topPath, ...lowerPaths] = shell.directoryStack;
  return topPath === undefined
    ? shell.reportError('popd: directory stack empty')
    : switchDirectory('popd', topPath, lowerPaths, shell);
}

export function runDirs(invocation: KnownInvocation, shell: ShellProcess): number {
  if (invocation.operands.length > 0) {
    return rejectOperand(invocation, 'invalid option', shell);
  }
  if (hasOption(invocation, '-c')) {
    shell.directoryStack = [];
    return 0;
  }
  const paths = listStack(shell, !hasOption(invocation, '-l'));
  if (hasOption(invocation, '-v')) {
    const numberedPaths = paths.map((path, index) => `${String(index).padStart(2)}  ${path}`);
    return printLines(numberedPaths, shell);
  }
  return printLines(hasOption(invocation, '-p') ? paths : [paths.join(' ')], shell);
}
