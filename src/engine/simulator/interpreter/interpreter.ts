import type { Script, Statement } from '../../syntax/nodes';
import { BUILTINS } from '../builtins/builtins';
import { NOTES } from '../notes';
import type { Interpreter, ShellProcess } from '../process/shell-process';
import { runCommand } from '../programs/run-command';
import { captureOutput } from './capture-output';
import { runPipeline } from './run-pipeline';
import { runUntilExit } from './run-until-exit';

function runAndOrList({ pipelines, operators }: Statement, shell: ShellProcess): number {
  for (const [index, pipeline] of pipelines.entries()) {
    const shortCircuitOperator = shell.lastExitCode === 0 ? '||' : '&&';
    if (operators[index - 1]?.text !== shortCircuitOperator) {
      const isTested = shell.isTestingExitCode || index < operators.length;
      shell.lastExitCode = shell.runWithProperty('isTestingExitCode', isTested, () => runPipeline(pipeline, shell));
    }
  }
  return shell.lastExitCode;
}

function runBackgroundStatement(statement: Statement, shell: ShellProcess): number {
  const subshell = shell.forkSubshell();
  runUntilExit(subshell, () => runAndOrList(statement, subshell));
  shell.terminal.line.showNote(NOTES.background);
  shell.lastExitCode = 0;
  return shell.lastExitCode;
}

function runScript({ statements }: Script, shell: ShellProcess): number {
  return shell.terminal.line.runNested(() => {
    let exitCode = 0;
    for (const statement of statements) {
      exitCode =
        statement.terminator?.text === '&' ? runBackgroundStatement(statement, shell) : runAndOrList(statement, shell);
    }
    return exitCode;
  });
}

export const INTERPRETER: Interpreter = { builtinNames: [...BUILTINS.keys()], runScript, runCommand, captureOutput };
