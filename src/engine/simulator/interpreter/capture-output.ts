import { STDOUT } from '../../syntax/descriptors';
import type { Redirection, Script } from '../../syntax/nodes';
import { createOutputBuffer } from '../process/open-files';
import type { ShellProcess } from '../process/shell-process';
import { runWithRedirections } from './redirections';
import { runUntilExit } from './run-until-exit';

/** Returns the redirection of `$(< file)`, which stands for the content of the file. */
function findLoneInputRedirection({ statements }: Script): Redirection | undefined {
  const [command, ...otherCommands] = statements
    .flatMap(({ pipelines }) => pipelines)
    .flatMap(({ commands }) => commands);
  const isBare =
    command?.kind === 'simple' && command.words.length + command.assignments.length + otherCommands.length === 0;
  return isBare ? command.redirections.find(({ operator }) => operator === '<') : undefined;
}

function runSubstitution(script: Script, subshell: ShellProcess): number {
  const redirection = findLoneInputRedirection(script);
  if (!redirection) {
    return subshell.interpreter.runScript(script, subshell);
  }
  return runWithRedirections([redirection], subshell, () => {
    subshell.stdout.write(subshell.stdin.readAll());
    return 0;
  });
}

export function captureOutput(script: Script, shell: ShellProcess): string {
  const output = createOutputBuffer(shell.terminal);
  const subshell = shell.forkSubshell();
  subshell.setDescriptor(STDOUT, { output });
  subshell.options.delete('errexit');
  subshell.substitutionDepth += 1;
  shell.substitutionExitCode = runUntilExit(subshell, () => runSubstitution(script, subshell));
  shell.lastExitCode = shell.substitutionExitCode;
  const text = output.getText();
  if (shell.dialect === 'bash' && text.includes('\0')) {
    shell.reportError('warning: command substitution: ignored null byte in input');
  }
  return text.replaceAll('\0', '');
}
