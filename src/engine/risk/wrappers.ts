import { getOptionValue } from '../invocation/invocation';
import type { LocatedInvocation } from '../invocation/script-analysis';
import { describeHost } from './paths/network-address';

export const PRIVILEGE_COMMAND_NAMES: ReadonlySet<string> = new Set([
  'sudo',
  'sudoedit',
  'su',
  'doas',
  'pkexec',
  'run0',
]);
const ROOT_USER_NAMES = new Set(['root', '#0']);
export const CONTAINER_TOOL_NAMES: ReadonlySet<string> = new Set([
  'docker',
  'docker-compose',
  'podman',
  'nerdctl',
  'kubectl',
]);

/** Returns the innermost invocation around `invocation` whose name is in `commandNames`. */
export function findWrapper(
  { wrapper }: LocatedInvocation,
  commandNames: ReadonlySet<string>,
): LocatedInvocation | undefined {
  return !wrapper || commandNames.has(wrapper.commandName) ? wrapper : findWrapper(wrapper, commandNames);
}

/** Returns the user to which a command such as `sudo` switches, or undefined for root. */
export function getTargetUser(invocation: LocatedInvocation): string | undefined {
  const user =
    invocation.commandName === 'su'
      ? invocation.operands.find((operand) => operand !== '-')
      : (getOptionValue(invocation, '-u') ?? getOptionValue(invocation, '--user'));
  return user === undefined || ROOT_USER_NAMES.has(user) ? undefined : user;
}

/** Returns a sentence on where the commands inside `wrapper` run, or undefined if they run on this computer. */
export function describeRemoteLocation(wrapper: LocatedInvocation | undefined): string | undefined {
  if (wrapper?.commandName === 'ssh') {
    return `This happens on ${describeHost(wrapper.operands[0])}.`;
  }
  if (wrapper && CONTAINER_TOOL_NAMES.has(wrapper.commandName)) {
    return 'This happens inside the container, which includes any folders shared with it.';
  }
  return wrapper && describeRemoteLocation(wrapper.wrapper);
}
