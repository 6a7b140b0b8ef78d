import { describeErrno, type Errno } from '../../filesystem/errno';
import { hasAnyOption, hasOption, type ParsedOption } from '../../invocation/invocation';
import { applyShellOption } from '../builtins/shell-options';
import { runSource } from '../interpreter/run-source';
import { runUntilExit } from '../interpreter/run-until-exit';
import { formatHelpText } from '../manual-page';
import { NOTES } from '../notes';
import { findCommandFiles } from '../path-lookup';
import { LineStop } from '../process/control-flow';
import {
  getLaunchFailureExitCode,
  NOT_EXECUTABLE_EXIT_CODE,
  NOT_FOUND_EXIT_CODE,
  USAGE_EXIT_CODE,
} from '../process/exit-codes';
import type { ShellProcess } from '../process/shell-process';
import { BASH_VERSION, initializeShellVariables } from '../process/start-process';
import { getProgramName } from '../system-tree';
import { getPathVariable } from './command-hash';
import type { KnownInvocation } from './parse-arguments';

/** These select the code to run, or concern start-up files and line editing, which do not exist here. */
const INVOCATION_OPTIONS = ['--', '-c', '-s', '-l', '--login', '--norc', '--noprofile', '--noediting'];

function reportStartupError(message: string, exitCode: number, shell: ShellProcess): number {
  shell.stderr.write(`${shell.scriptName}: ${shell.dialect === 'dash' ? '0: ' : ''}${message}\n`);
  return exitCode;
}

function reportUnreadableScript(path: string, errno: Errno, shell: ShellProcess): number {
  if (shell.dialect === 'dash') {
    const reason = errno === 'ENOENT' ? 'No such file' : describeErrno(errno);
    return errno === 'EISDIR' ? 0 : reportStartupError(`cannot open ${path}: ${reason}`, USAGE_EXIT_CODE, shell);
  }
  // Opening a directory succeeds, so bash has already taken the script's name when reading fails.
  shell.scriptName = errno === 'EISDIR' ? path : shell.scriptName;
  const exitCode = getLaunchFailureExitCode(errno);
  return reportStartupError(`${path}: ${describeErrno(errno)}`, exitCode, shell);
}

function runScriptFile(name: string, shell: ShellProcess): number {
  const shouldSearchPath = shell.dialect === 'bash' && !shell.filesystem.getInode(name).ok;
  const [path = name] = shouldSearchPath ? findCommandFiles(name, getPathVariable(shell), shell.filesystem) : [];
  const content = shell.filesystem.readFile(path);
  if (!content.ok) {
    return reportUnreadableScript(path, content.errno, shell);
  }
  shell.scriptName = path;
  return getProgramName(content.value) === undefined
    ? runSource({ text: content.value, name: path }, path, shell)
    : reportStartupError(`${path}: cannot execute binary file`, NOT_EXECUTABLE_EXIT_CODE, shell);
}

function runCommandString([code, scriptName, ...args]: readonly string[], shell: ShellProcess): number {
  if (code === undefined) {
    const message = shell.dialect === 'dash' ? '-c requires an argument' : '-c: option requires an argument';
    return reportStartupError(message, USAGE_EXIT_CODE, shell);
  }
  shell.scriptName = scriptName ?? shell.scriptName;
  shell.positionalParameters = args;
  return runSource({ text: code, name: shell.scriptName }, `${shell.scriptName}: -c`, shell);
}

function runStandardInput(shell: ShellProcess): number {
  if (shell.stdin.kind === 'terminal') {
    throw new LineStop(NOTES.nestedShell, NOT_FOUND_EXIT_CODE);
  }
  return runSource({ text: shell.stdin.readAll(), name: shell.scriptName }, shell.scriptName, shell);
}

function applyStartupOption(option: ParsedOption, shell: ShellProcess): number {
  if (!option.spec) {
    const isDash = shell.dialect === 'dash';
    const name = option.name.startsWith('--') && !isDash ? option.name : option.name.slice(0, 2);
    return reportStartupError(isDash ? `Illegal option ${name}` : `${name}: invalid option`, USAGE_EXIT_CODE, shell);
  }
  return INVOCATION_OPTIONS.includes(option.name) ? 0 : applyShellOption(option, shell.scriptName, shell);
}

function runCode(invocation: KnownInvocation, shell: ShellProcess): number {
  const operands = invocation.operands.slice(invocation.operands[0] === '-' ? 1 : 0);
  if (hasOption(invocation, '-c')) {
    return runCommandString(operands, shell);
  }
  const scriptPath = hasOption(invocation, '-s') ? undefined : operands.shift();
  shell.positionalParameters = operands;
  return scriptPath === undefined ? runStandardInput(shell) : runScriptFile(scriptPath, shell);
}

/** Runs `bash` or `sh` in the new process `shell`. As on Debian, `sh` is dash. */
export function runShellProgram(invocation: KnownInvocation, shell: ShellProcess): number {
  shell.dialect = invocation.commandName === 'sh' ? 'dash' : 'bash';
  if (shell.dialect === 'dash') {
    shell.options.delete('braceexpand');
  }
  if (shell.dialect === 'bash' && hasAnyOption(invocation, ['--help', '--version'])) {
    const helpText = hasOption(invocation, '--help')
      ? formatHelpText(invocation.entry, shell.terminal.columnCount)
      : '';
    shell.stdout.write(`GNU bash, version ${BASH_VERSION} (x86_64-pc-linux-gnu)\n${helpText}`);
    return 0;
  }
  for (const option of invocation.options) {
    const exitCode = applyStartupOption(option, shell);
    if (exitCode !== 0) {
      return exitCode;
    }
  }
  initializeShellVariables(shell);
  return runUntilExit(shell, () => runCode(invocation, shell));
}
