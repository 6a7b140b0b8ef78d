import type { LocatedInvocation } from '../../invocation/script-analysis';
import { CONTAINER_TOOL_NAMES, PRIVILEGE_COMMAND_NAMES } from '../../risk/wrappers';
import type { ShellStep } from '../explanation';

const POSSESSIVE_PATTERN = /\byour(?= (?:home folder|current folder|user name|user number|usual shell))/g;

function getAccountPossessive(wrapper: LocatedInvocation | undefined): string | undefined {
  if (!wrapper) {
    return undefined;
  }
  if (wrapper.commandName === 'ssh') {
    return 'the remote account’s';
  }
  if (CONTAINER_TOOL_NAMES.has(wrapper.commandName)) {
    return 'the container account’s';
  }
  return PRIVILEGE_COMMAND_NAMES.has(wrapper.commandName)
    ? 'the other account’s'
    : getAccountPossessive(wrapper.wrapper);
}

/** In shell code that `ssh`, `docker` or `sudo` runs, `~` and `$USER` are not those of the reader. */
export function attributeToAccount(steps: ShellStep[], wrapper: LocatedInvocation | undefined): ShellStep[] {
  const possessive = getAccountPossessive(wrapper);
  if (possessive === undefined) {
    return steps;
  }
  return steps.map((step) =>
    step.kind === 'syntax' ? { ...step, description: step.description.replace(POSSESSIVE_PATTERN, possessive) } : step,
  );
}
