import { expandWords } from '../../expansion/expand-word';
import { performAssignment } from '../../expansion/perform-assignment';
import { quoteWord } from '../../expansion/quote-word';
import type { Assignment, Command, Script, SimpleCommand } from '../../syntax/nodes';
import { findCommandHint } from '../hints/find-hint';
import type { ShellProcess } from '../process/shell-process';
import { applyRedirections, runWithRedirections } from './redirections';
import { runUntilReturn } from './run-until-exit';

const DEFAULT_TRACE_PROMPT = '+ ';
const ATTRIBUTE_BUILTINS = ['export', 'readonly'];

function createScript(command: Command): Script {
  const { span } = command;
  const pipeline = { span, commands: [command], operators: [], prefixes: [] };
  return { span, statements: [{ span, pipelines: [pipeline], operators: [], terminator: undefined }] };
}

function runFunctionOrCommand(args: readonly string[], shell: ShellProcess): number {
  const name = args[0] ?? '';
  const shellFunction = shell.functions.get(name);
  if (!shellFunction) {
    return shell.interpreter.runCommand(args, shell);
  }
  const { positionalParameters, functionNames, source, loopDepth } = shell;
  shell.positionalParameters = args.slice(1);
  shell.functionNames = [...functionNames, name];
  shell.source = shellFunction.source;
  shell.loopDepth = 0;
  try {
    const body = createScript(shellFunction.definition.body);
    return shell.variables.runInScope(() => runUntilReturn(shell, () => shell.interpreter.runScript(body, shell)));
  } finally {
    Object.assign(shell, { positionalParameters, functionNames, source, loopDepth });
  }
}

function writeTrace(text: string, { variables, stderr, dialect, substitutionDepth }: ShellProcess): void {
  const prompt = variables.getValue('PS4') ?? DEFAULT_TRACE_PROMPT;
  const depthPrefix = dialect === 'bash' ? prompt.charAt(0).repeat(substitutionDepth) : '';
  stderr.write(`${depthPrefix}${prompt}${text}\n`);
}

function performTracedAssignment(assignment: Assignment, shell: ShellProcess): void {
  performAssignment(assignment, shell);
  if (shell.options.has('xtrace')) {
    const value = shell.variables.getValue(assignment.name);
    writeTrace(`${assignment.name}=${value ? quoteWord(value) : ''}`, shell);
  }
}

/** Returns true if the command keeps a preceding assignment to `name`, as `export` does in `A=1 export A`. */
function isAssignmentPersistent(name: string, [commandName = '', ...operands]: readonly string[]): boolean {
  return ATTRIBUTE_BUILTINS.includes(commandName) && operands.some((operand) => operand.split('=')[0] === name);
}

/** The assignments before a command name are exported to the command `args`, and normally end with it. */
function runWithAssignments(
  assignments: readonly Assignment[],
  args: readonly string[],
  shell: ShellProcess,
  run: () => number,
): number {
  if (assignments.length === 0) {
    return run();
  }
  const { variables } = shell;
  return variables.runInScope(() => {
    for (const assignment of assignments) {
      if (variables.hasAttribute(assignment.name, 'readonly')) {
        shell.reportError(`${assignment.name}: readonly variable`);
        continue;
      }
      if (!isAssignmentPersistent(assignment.name, args)) {
        variables.preserveVariable(assignment.name);
      }
      performTracedAssignment(assignment, shell);
      variables.setAttribute(assignment.name, 'exported');
    }
    return run();
  });
}

function runExpandedCommand(
  { assignments, redirections, words }: SimpleCommand,
  args: string[],
  shell: ShellProcess,
): number {
  if (args.length === 0) {
    assignments.forEach((assignment) => performTracedAssignment(assignment, shell));
    return runWithRedirections(redirections, shell, () => shell.substitutionExitCode);
  }
  if (args.length === 1 && args[0] === 'exec') {
    return applyRedirections(redirections, shell);
  }
  return runWithAssignments(assignments, args, shell, () => {
    if (shell.options.has('xtrace')) {
      writeTrace(args.map(quoteWord).join(' '), shell);
    }
    shell.commandWords = words;
    return runWithRedirections(redirections, shell, () => runFunctionOrCommand(args, shell));
  });
}

export function runSimpleCommand(command: SimpleCommand, shell: ShellProcess): number {
  const { line } = shell.terminal;
  shell.substitutionExitCode = 0;
  const args = expandWords(command.words, shell);
  const previousErrorCount = line.errorWriteCount;
  const exitCode = runExpandedCommand(command, args, shell);
  shell.variables.setValue('_', args.at(-1) ?? '');
  if (exitCode !== 0 && shell.isInteractive && line.errorWriteCount > previousErrorCount) {
    line.hint ??= findCommandHint(command, args, shell);
  }
  return exitCode;
}
