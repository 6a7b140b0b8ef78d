import { expandWords } from '../../expansion/expand-word';
import { assignVariableOrAbort } from '../../expansion/parameters/assign-variable';
import { isIdentifier } from '../../expansion/variable-store';
import type { ArithmeticForCommand, ForCommand, Script, WhileCommand } from '../../syntax/nodes';
import { runArithmeticCommand } from '../builtins/let';
import { LoopControl } from '../process/control-flow';
import type { ShellProcess } from '../process/shell-process';

/** Runs `body` as long as `prepareIteration` returns true. */
function runLoop(body: Script, shell: ShellProcess, prepareIteration: (iterationIndex: number) => boolean): number {
  const depth = shell.loopDepth + 1;
  return shell.runWithProperty('loopDepth', depth, () => {
    let exitCode = 0;
    for (let iterationIndex = 0; ; iterationIndex += 1) {
      try {
        if (!prepareIteration(iterationIndex)) {
          return exitCode;
        }
        exitCode = shell.interpreter.runScript(body, shell);
      } catch (exception) {
        if (!(exception instanceof LoopControl) || exception.targetDepth < depth) {
          throw exception;
        }
        exitCode = exception.exitCode;
        if (exception.action === 'break') {
          return exitCode;
        }
      }
    }
  });
}

export function isConditionTrue(condition: Script, shell: ShellProcess): boolean {
  return shell.runWithProperty('isTestingExitCode', true, () => shell.interpreter.runScript(condition, shell)) === 0;
}

export function runWhileLoop({ kind, condition, body }: WhileCommand, shell: ShellProcess): number {
  return runLoop(body, shell, () => isConditionTrue(condition, shell) === (kind === 'while'));
}

export function runForLoop({ variableName, words, body }: ForCommand, shell: ShellProcess): number {
  if (!isIdentifier(variableName)) {
    return shell.reportError(`\`${variableName}': not a valid identifier`);
  }
  const values = words ? expandWords(words, shell) : shell.positionalParameters;
  return runLoop(body, shell, (iterationIndex) => {
    const value = values[iterationIndex];
    if (value !== undefined) {
      assignVariableOrAbort({ name: variableName }, value, shell);
    }
    return value !== undefined;
  });
}

export function runArithmeticForLoop({ span, body }: ArithmeticForCommand, shell: ShellProcess): number {
  const header = shell.source.text.slice(span.start, body.span.start);
  const clauses = header.slice(header.indexOf('((') + 2, header.lastIndexOf('))'));
  const [initializer = '', condition = '', update = ''] = clauses.split(';');
  return runLoop(body, shell, (iterationIndex) => {
    const isValid = runArithmeticCommand(iterationIndex === 0 ? initializer : update, shell) !== undefined;
    return isValid && Boolean(runArithmeticCommand(condition.trim() || '1', shell));
  });
}
