import { hasOption, type Invocation } from '../../../invocation/invocation';
import { findExecutables } from '../../path-lookup';
import type { ShellProcess } from '../../process/shell-process';
import { getHashedCommand, getPathVariable } from '../../programs/command-hash';
import { isUnsimulatedProgram } from '../../programs/unsimulated-programs';
import { handleOperands, printLines } from '../builtin';
import { formatFunction } from '../variables/format-function';
import { formatAlias } from './alias';

interface Resolution {
  kind: 'alias' | 'keyword' | 'function' | 'builtin' | 'file';
  /** What `type` prints after "NAME is". */
  description: string;
  /** What `command -v` prints. */
  reusableText: string;
}

const KEYWORDS =
  '! [[ ]] { } case coproc do done elif else esac fi for function if in select then time until while'.split(' ');
const UNSIMULATED_BUILTINS =
  'bg bind caller compgen complete compopt disown enable fc fg jobs kill logout suspend times ulimit'.split(' ');

function listShellResolutions(name: string, shell: ShellProcess): Resolution[] {
  const aliasValue = shell.aliases.get(name);
  const shellFunction = shell.functions.get(name);
  const resolutions: Resolution[] = [];
  if (aliasValue !== undefined) {
    resolutions.push({
      kind: 'alias',
      description: `aliased to \`${aliasValue}'`,
      reusableText: formatAlias(name, aliasValue),
    });
  }
  if (KEYWORDS.includes(name)) {
    resolutions.push({ kind: 'keyword', description: 'a shell keyword', reusableText: name });
  }
  if (shellFunction) {
    resolutions.push({
      kind: 'function',
      description: `a function\n${formatFunction(shellFunction)}`,
      reusableText: name,
    });
  }
  if (shell.interpreter.builtinNames.includes(name) || UNSIMULATED_BUILTINS.includes(name)) {
    resolutions.push({ kind: 'builtin', description: 'a shell builtin', reusableText: name });
  }
  return resolutions;
}

function listFileResolutions(name: string, shouldUseHash: boolean, shell: ShellProcess): Resolution[] {
  const hashedPath = shouldUseHash ? getHashedCommand(name, shell)?.path : undefined;
  if (hashedPath !== undefined) {
    return [{ kind: 'file', description: `hashed (${hashedPath})`, reusableText: hashedPath }];
  }
  const paths = findExecutables(name, getPathVariable(shell), shell.filesystem);
  return paths.map((path) => ({ kind: 'file', description: path, reusableText: path }));
}

/** Without `commandName`, a name that is not a real command fails silently. */
function reportUnresolvedName(name: string, commandName: string | undefined, shell: ShellProcess): number {
  if (isUnsimulatedProgram(name, getPathVariable(shell), shell)) {
    shell.reportNotSimulated(name);
  } else if (commandName !== undefined) {
    shell.reportError(`${commandName}: ${name}: not found`);
  }
  return 1;
}

function describeName(name: string, invocation: Invocation, shell: ShellProcess): number {
  const shouldListAll = hasOption(invocation, '-a');
  const shouldPrintKind = hasOption(invocation, '-t');
  const shouldPrintPath = hasOption(invocation, '-p') || hasOption(invocation, '-P');
  const resolutions = [
    ...(hasOption(invocation, '-P') ? [] : listShellResolutions(name, shell)),
    ...listFileResolutions(name, !shouldListAll, shell),
  ].filter(({ kind }) => kind !== 'function' || !hasOption(invocation, '-f'));
  if (resolutions.length === 0) {
    return reportUnresolvedName(name, shouldPrintKind || shouldPrintPath ? undefined : 'type', shell);
  }
  const lines = resolutions.slice(0, shouldListAll ? undefined : 1).flatMap(({ kind, description, reusableText }) => {
    if (shouldPrintPath) {
      return kind === 'file' ? reusableText : [];
    }
    return shouldPrintKind ? kind : `${name} is ${description}`;
  });
  return printLines(lines, shell);
}

export function runType(invocation: Invocation, shell: ShellProcess): number {
  return handleOperands(invocation.operands, (name) => describeName(name, invocation, shell));
}

export function runCommandBuiltin(invocation: Invocation, shell: ShellProcess): number {
  const { operands } = invocation;
  const isVerbose = hasOption(invocation, '-V');
  if (operands.length === 0) {
    return 0;
  }
  if (!isVerbose && !hasOption(invocation, '-v')) {
    return shell.terminal.line.runNested(() => shell.interpreter.runCommand(operands, shell));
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
    ? shell.terminal.line.runNested(() => shell.interpreter.runCommand(operands, shell))
    : shell.reportError(`builtin: ${name}: not a shell builtin`);
}
