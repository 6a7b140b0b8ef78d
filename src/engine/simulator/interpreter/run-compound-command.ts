import { expandWordToText, matchPatternWord } from '../../expansion/expand-word';
import type { CaseCommand, Command, IfCommand, SimpleCommand } from '../../syntax/nodes';
import { runArithmeticCommand } from '../builtins/let';
import type { ShellProcess } from '../process/shell-process';
import { runConditional } from './run-conditional';
import { isConditionTrue, runArithmeticForLoop, runForLoop, runWhileLoop } from './run-loops';
import { runUntilExit } from './run-until-exit';

function runIf({ branches, elseBody }: IfCommand, shell: ShellProcess): number {
  const body = branches.find(({ condition }) => isConditionTrue(condition, shell))?.body ?? elseBody;
  return body ? shell.interpreter.runScript(body, shell) : 0;
}

function runCase({ subject, items }: CaseCommand, shell: ShellProcess): number {
  const text = expandWordToText(subject, shell);
  let exitCode = 0;
  let isFallingThrough = false;
  for (const { patterns, body, terminator } of items) {
    if (isFallingThrough || patterns.some((pattern) => matchPatternWord(text, pattern, shell))) {
      exitCode = shell.interpreter.runScript(body, shell);
      isFallingThrough = terminator === ';&';
      if (terminator === ';;') {
        break;
      }
    }
  }
  return exitCode;
}

/** The caller applies the redirections of `command`. */
export function runCompoundCommand(command: Exclude<Command, SimpleCommand>, shell: ShellProcess): number {
  switch (command.kind) {
    case 'if':
      return runIf(command, shell);
    case 'case':
      return runCase(command, shell);
    case 'for':
      return runForLoop(command, shell);
    case 'arithmetic-for':
      return runArithmeticForLoop(command, shell);
    case 'while':
    case 'until':
      return runWhileLoop(command, shell);
    case 'group':
      return shell.interpreter.runScript(command.body, shell);
    case 'subshell': {
      const subshell = shell.forkSubshell();
      return runUntilExit(subshell, () => shell.interpreter.runScript(command.body, subshell));
    }
    case 'function':
      shell.functions.set(command.name.text, { definition: command, source: shell.source, isExported: false });
      return 0;
    case 'conditional':
      // Dash has no `[[`, so it looks for a command of that name.
      return shell.dialect === 'dash'
        ? shell.interpreter.runCommand(['[['], shell)
        : runConditional(command.expression, shell);
    case 'arithmetic':
      return runArithmeticCommand(command.expressionText, shell) ? 0 : 1;
    case 'select':
      return shell.stopAsNotSimulated('select');
    case 'coprocess':
      return shell.stopAsNotSimulated('coproc');
  }
}
