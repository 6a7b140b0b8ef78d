import { createFailure, createSuccess, describeErrno, type FsResult } from '../../filesystem/errno';
import { getBaseName } from '../../filesystem/path';
import { STDIN } from '../../syntax/descriptors';
import type { BuiltinDefinition } from '../builtins/builtin';
import { BUILTINS } from '../builtins/builtins';
import type { ChildProcessOptions, CommandContext } from '../command';
import { EXTERNAL_COMMANDS } from '../commands/external-commands';
import { DEFAULT_PATH, findCommandFiles, findExecutables } from '../path-lookup';
import { NOT_EXECUTABLE_EXIT_CODE } from '../process/exit-codes';
import type { ShellProcess } from '../process/shell-process';
import { createProcess } from '../process/start-process';
import { getProgramName } from '../system-tree';
import { checkOptions, printProgramHelp, printProgramVersion } from './check-options';
import { parseArguments } from './parse-arguments';
import { reportWriteError, runBuiltin } from './run-builtin';
import { runShellProgram } from './run-shell-program';
import { isUnsimulatedProgram } from './unsimulated-programs';

const SHELL_NAMES = ['bash', 'sh'];
const STANDALONE_BUILTIN_NAMES = ['[', 'echo', 'false', 'printf', 'pwd', 'test', 'true'];
const SHEBANG_PATTERN = /^#![ \t]*([^ \t\n]+)[ \t]*([^\n]*)/;
const STEPS_PER_PROCESS = 5;

/** The programs in `/usr/bin`. */
export const PROGRAM_NAMES = [...SHELL_NAMES, ...STANDALONE_BUILTIN_NAMES, ...EXTERNAL_COMMANDS.keys()];

/** Returns the interpreter of a `#!` line and its one optional argument, or nothing if there is no such line. */
export function parseShebang(content: string): string[] {
  const [, interpreterPath = '', argument = ''] = SHEBANG_PATTERN.exec(content) ?? [];
  return [interpreterPath, argument.trim()].filter(Boolean);
}

/** Follows execvp(3). */
function runChildCommand(
  args: readonly string[],
  options: ChildProcessOptions,
  parent: ShellProcess,
): FsResult<number> {
  const { environment = parent.variables.getEnvironment(), filesystem = parent.filesystem, stdin } = options;
  const name = args[0] ?? '';
  const pathVariable = environment.get('PATH') ?? DEFAULT_PATH;
  const path = name.includes('/')
    ? name
    : (findExecutables(name, pathVariable, filesystem)[0] ?? findCommandFiles(name, pathVariable, filesystem)[0]);
  if (path === undefined) {
    return isUnsimulatedProgram(name, pathVariable, parent)
      ? createSuccess(parent.reportNotSimulated(name))
      : createFailure('ENOENT');
  }
  const { terminal, interpreter } = parent;
  const descriptors = stdin ? new Map(parent.descriptors).set(STDIN, { input: stdin }) : parent.descriptors;
  return executeFile(path, args, createProcess({ terminal, interpreter, filesystem, descriptors }, environment));
}

function createCommandContext(process: ShellProcess): CommandContext {
  const { filesystem, stdin, stdout, stderr, terminal, variables } = process;
  const { manual, columnCount, isColorEnabled, line, volume } = terminal;
  return {
    filesystem,
    stdin,
    stdout,
    stderr,
    manual,
    columnCount,
    isColorEnabled,
    userName: volume.userName,
    environment: variables.getEnvironment(),
    getCurrentTime: volume.getCurrentTime,
    runCommand: (args, options = {}) => runChildCommand(args, options, process),
    consumeSteps: (stepCount) => line.consumeSteps(stepCount),
    isUnsimulatedProgram: (name) => isUnsimulatedProgram(name, variables.getValue('PATH') ?? '', process),
    openPager: (text) => line.openPager(text),
    clearScreen: () => line.clearScreen(),
    showNote: (prose) => line.showNote(prose),
    reportNotSimulated: (feature) => process.reportNotSimulated(feature),
  };
}

/** Unlike the builtin, each program but `test` accepts `--help` or `--version` as its only argument. */
function runStandaloneBuiltin(
  name: string,
  builtin: BuiltinDefinition,
  args: readonly string[],
  process: ShellProcess,
): number {
  const loneArgument = args.length === 1 && name !== 'test' ? args[0] : undefined;
  if (loneArgument !== '--help' && loneArgument !== '--version') {
    return runBuiltin(name, builtin, args, process);
  }
  const printText = loneArgument === '--help' ? printProgramHelp : printProgramVersion;
  return printText(parseArguments(name, [], process.terminal.manual), createCommandContext(process));
}

function runProgram(name: string, [invokedName = name, ...args]: readonly string[], process: ShellProcess): number {
  process.terminal.line.commandName = name;
  process.dialect = 'standalone';
  process.scriptName = invokedName;
  if (!PROGRAM_NAMES.includes(name)) {
    return process.reportError(
      `bash: ${invokedName}: cannot execute binary file: ${describeErrno('ENOEXEC')}`,
      NOT_EXECUTABLE_EXIT_CODE,
    );
  }
  const builtin = BUILTINS.get(name);
  if (builtin) {
    return runStandaloneBuiltin(name, builtin, args, process);
  }
  const definition = EXTERNAL_COMMANDS.get(name);
  const invocation = parseArguments(name, definition?.normalizeArguments?.(args) ?? args, process.terminal.manual);
  if (!definition) {
    return runShellProgram(invocation, process);
  }
  const context = createCommandContext(process);
  // A GNU tool starts its messages with the name that it was started by, such as `/bin/ls`.
  const namedInvocation = { ...invocation, commandName: invokedName };
  const exitCode = checkOptions(namedInvocation, definition, context) ?? definition.run(namedInvocation, context);
  return reportWriteError(invokedName, process, definition.usageExitCode) ?? exitCode;
}

/** Follows execve(2) in the new `process`. As in bash, a text file without a `#!` line is a bash script. */
export function executeFile(path: string, args: readonly string[], process: ShellProcess): FsResult<number> {
  const { filesystem, terminal } = process;
  process.consumeSteps(STEPS_PER_PROCESS);
  const inode = filesystem.getInode(path);
  if (!inode.ok) {
    return isUnsimulatedProgram(path, '', process)
      ? createSuccess(process.reportNotSimulated(getBaseName(path)))
      : inode;
  }
  if (!filesystem.isExecutableFile(inode.value)) {
    return createFailure('EACCES');
  }
  const { content } = inode.value;
  return terminal.line.runNested(() => {
    const programName = getProgramName(content);
    if (programName !== undefined) {
      return createSuccess(runProgram(programName, args, process));
    }
    const [interpreterPath, ...interpreterArgs] = parseShebang(content);
    const scriptArgs = [...interpreterArgs, path, ...args.slice(1)];
    return interpreterPath === undefined
      ? createSuccess(runProgram('bash', ['bash', ...scriptArgs], process))
      : executeFile(interpreterPath, [interpreterPath, ...scriptArgs], process);
  });
}
