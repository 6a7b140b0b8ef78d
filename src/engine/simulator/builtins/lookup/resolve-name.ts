import { findExecutables } from '../../path-lookup';
import type { ShellProcess } from '../../process/shell-process';
import { getHashedCommand, getPathVariable } from '../../programs/command-hash';
import { isUnsimulatedProgram } from '../../programs/unsimulated-programs';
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

export function listShellResolutions(name: string, shell: ShellProcess): Resolution[] {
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

export function listFileResolutions(name: string, shouldUseHash: boolean, shell: ShellProcess): Resolution[] {
  const hashedPath = shouldUseHash ? getHashedCommand(name, shell)?.path : undefined;
  if (hashedPath !== undefined) {
    return [{ kind: 'file', description: `hashed (${hashedPath})`, reusableText: hashedPath }];
  }
  const paths = findExecutables(name, getPathVariable(shell), shell.filesystem);
  return paths.map((path) => ({ kind: 'file', description: path, reusableText: path }));
}

/** Without `commandName`, a name that is not a real command fails silently. */
export function reportUnresolvedName(name: string, commandName: string | undefined, shell: ShellProcess): number {
  if (isUnsimulatedProgram(name, getPathVariable(shell), shell)) {
    shell.reportNotSimulated(name);
  } else if (commandName !== undefined) {
    shell.reportError(`${commandName}: ${name}: not found`);
  }
  return 1;
}
