import { DEFAULT_SEPARATORS } from '../../expansion/split-fields';
import { type Variable, VariableStore } from '../../expansion/variable-store';
import { DEFAULT_PATH } from '../path-lookup';
import { USER_ID } from '../system-tree';
import { type ProcessResources, ShellProcess } from './shell-process';

export const BASH_VERSION = '5.2.15(1)-release';

/** The variables that bash sets without exporting them. */
export const INTERNAL_VARIABLES: ReadonlyMap<string, string> = new Map([
  ['BASH_VERSION', BASH_VERSION],
  ['EUID', String(USER_ID)],
  ['IFS', DEFAULT_SEPARATORS],
  ['OPTIND', '1'],
  ['OSTYPE', 'linux-gnu'],
  ['UID', String(USER_ID)],
]);

/** Creates a process that inherits only `resources` and `environment`, as after execve(2). */
export function createProcess(resources: ProcessResources, environment: ReadonlyMap<string, string>): ShellProcess {
  const variables = new Map<string, Variable>();
  environment.forEach((value, name) => variables.set(name, { value, attributes: ['exported'] }));
  return new ShellProcess(resources, new VariableStore(variables));
}

/** Sets the variables that a shell sets when it starts. */
export function initializeShellVariables({ variables, logicalDirectory }: ShellProcess): void {
  INTERNAL_VARIABLES.forEach((value, name) => variables.setValue(name, value));
  variables.setValue('PATH', variables.getValue('PATH') ?? DEFAULT_PATH);
  variables.setValue('PWD', logicalDirectory);
  variables.setValue('SHLVL', String((Number(variables.getValue('SHLVL')) || 0) + 1));
  for (const name of ['PWD', 'OLDPWD', 'SHLVL']) {
    variables.setAttribute(name, 'exported');
  }
  for (const name of ['UID', 'EUID']) {
    variables.setAttribute(name, 'readonly');
  }
}
