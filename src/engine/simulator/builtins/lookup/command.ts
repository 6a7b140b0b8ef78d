import { hasOption, type Invocation } from '../../../invocation/invocation';
import type { ShellProcess } from '../../process/shell-process';
import { printLines, runWrappedCommand } from '../builtin';
import { listFileResolutions, listShellResolutions, reportUnresolvedName } from './resolve-name';

export function runCommandBuiltin(invocation: Invocation, shell: ShellProcess): number {
  const { operands } = invocation;
  const isVerbose = hasOption(invocation, '-V');
  if (operands.length === 0) {
    return 0;
  }
  if (!isVerbose && !hasOption(invocation, '-v')) {
    return runWrappedCommand(operands, shell);
  }
  const exitCodes = operands.map((name) => {
    const [resolution] = [...listShellResolutions(name, shell), ...listFileResolutions(name, true, shell)];
    return resolution
      ? printLines([isVerbose ? `${name} is ${resolution.description}` : resolution.reusableText], shell)
      : reportUnresolvedName(name, isVerbose ? 'command' : undefined, shell);
  });
  return exitCodes.includes(0) ? 0 : 1;
}

export function runBuiltinBuiltin({ operands }: Invocation, shell: ShellProcess): number {
  const [name] = operands;
  if (name === undefined) {
    return 0;
  }
  return listShellResolutions(name, shell).some(({ kind }) => kind === 'builtin')
    ? runWrappedCommand(operands, shell)
    : shell.reportError(`builtin: ${name}: not a shell builtin`);
}
