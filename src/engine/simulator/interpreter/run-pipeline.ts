import { STDERR, STDIN, STDOUT } from '../../syntax/descriptors';
import type { Command, Pipeline } from '../../syntax/nodes';
import { NOTES } from '../notes';
import { LimitStop, ShellExit } from '../process/control-flow';
import { BROKEN_PIPE_EXIT_CODE } from '../process/exit-codes';
import { createOutputBuffer, createTruncatedInput } from '../process/open-files';
import type { ShellProcess } from '../process/shell-process';
import { createTextInput, type InputStream } from '../streams';
import { runWithRedirections } from './redirections';
import { runCompoundCommand } from './run-compound-command';
import { runSimpleCommand } from './run-simple-command';
import { runUntilExit } from './run-until-exit';

/** Any other compound command fails only through a command inside it, which `set -e` has already seen. */
const ERREXIT_COMMAND_KINDS: readonly Command['kind'][] = ['simple', 'subshell', 'conditional', 'arithmetic'];

function runCommandNode(command: Command, shell: ShellProcess): number {
  shell.consumeSteps(1);
  shell.sourceOffset = command.span.start;
  return command.kind === 'simple'
    ? runSimpleCommand(command, shell)
    : runWithRedirections(command.redirections, shell, () => runCompoundCommand(command, shell));
}

function runStage(command: Command, subshell: ShellProcess): number {
  return runUntilExit(subshell, () => runCommandNode(command, subshell));
}

/**
 * Stages run one after another. A writer that reaches a limit counts as killed by SIGPIPE, unless its reader asks for
 * more than was written. That lets `head` end an endless writer.
 */
function runWriter(
  command: Command,
  shouldPipeStderr: boolean,
  subshell: ShellProcess,
): { exitCode: number; pipe: InputStream } {
  const output = createOutputBuffer(subshell.terminal);
  subshell.setDescriptor(STDOUT, { output });
  if (shouldPipeStderr) {
    subshell.setDescriptor(STDERR, { output });
  }
  try {
    const exitCode = runStage(command, subshell);
    return { exitCode, pipe: createTextInput(output.getText()) };
  } catch (exception) {
    if (!(exception instanceof LimitStop) || output.getText() === '') {
      throw exception;
    }
    subshell.terminal.line.releaseReserveSteps();
    return { exitCode: BROKEN_PIPE_EXIT_CODE, pipe: createTruncatedInput(output.getText(), exception) };
  }
}

function runStages({ commands, operators }: Pipeline, shell: ShellProcess): number[] {
  if (commands.length <= 1) {
    return commands.map((command) => runCommandNode(command, shell));
  }
  let { descriptors } = shell;
  return commands.map((command, index) => {
    const subshell = shell.forkSubshell();
    subshell.descriptors = descriptors;
    const operator = operators[index];
    if (!operator) {
      return runStage(command, subshell);
    }
    const { exitCode, pipe } = runWriter(command, operator.text === '|&', subshell);
    descriptors = new Map(shell.descriptors).set(STDIN, { input: pipe });
    return exitCode;
  });
}

function shouldExitOnFailure({ commands }: Pipeline, shell: ShellProcess): boolean {
  return (
    shell.options.has('errexit') &&
    !shell.isTestingExitCode &&
    (commands.length > 1 || commands.some(({ kind }) => ERREXIT_COMMAND_KINDS.includes(kind)))
  );
}

function runUnprefixedPipeline(pipeline: Pipeline, shell: ShellProcess): number {
  const exitCodes = runStages(pipeline, shell);
  shell.variables.setList('PIPESTATUS', exitCodes.map(String));
  const exitCode = (shell.options.has('pipefail') ? exitCodes.filter(Boolean) : exitCodes).at(-1) ?? 0;
  if (exitCode !== 0 && shouldExitOnFailure(pipeline, shell)) {
    throw new ShellExit(exitCode);
  }
  return exitCode;
}

export function runPipeline(pipeline: Pipeline, shell: ShellProcess): number {
  const negationCount = pipeline.prefixes.filter(({ text }) => text === '!').length;
  if (negationCount < pipeline.prefixes.length) {
    shell.terminal.line.showNote(NOTES.time);
  }
  if (negationCount % 2 === 0) {
    return runUnprefixedPipeline(pipeline, shell);
  }
  return shell.runWithProperty('isTestingExitCode', true, () => runUnprefixedPipeline(pipeline, shell)) === 0 ? 1 : 0;
}
