import { hasAnyOption, hasOption } from '../../../invocation/invocation';
import type { LocatedInvocation } from '../../../invocation/script-analysis';
import { SHELL_NAMES } from '../../../invocation/standard-input';
import { hasAssignmentPrefix } from '../../../syntax/word-value';
import { formatCode, formatCodeList } from '../../../text/prose';
import type { RiskContext } from '../../context/risk-context';
import type { Risk } from '../../risk';
import type { Finding } from '../../rule';
import { getTargetUser, PRIVILEGE_COMMAND_NAMES } from '../../wrappers';

const ROOT_USER_DESCRIPTION = 'the administrator, who can read, change or delete any file on the computer';
const ROOT_LOGIN_PATTERN = /^su(?: -)?(?: root)?$/;

type ActionDescription = Pick<Risk, 'reason' | 'saferWay'>;

function getCommandText(invocation: LocatedInvocation): string | undefined {
  const [command] = invocation.typedValues;
  if (command?.kind !== 'command') {
    return invocation.entry ? command?.value : invocation.args.join(' ') || undefined;
  }
  const words = invocation.argumentWords.slice(command.startIndex).map(({ text }) => text);
  return words.slice(words.findIndex((word) => !hasAssignmentPrefix(word))).join(' ');
}

/** Returns true for the forms of sudo that only list privileges or invalidate cached credentials. */
function isSudoQuery(invocation: LocatedInvocation): boolean {
  const queryOptions = invocation.operands.length === 0 ? ['-l', '-k', '-K', '-V', '-h'] : ['-l'];
  const hasShellOption = hasAnyOption(invocation, ['-i', '-s']);
  return invocation.commandName === 'sudo' && !hasShellOption && hasAnyOption(invocation, queryOptions);
}

function isBareShell(commandText: string): boolean {
  return ROOT_LOGIN_PATTERN.test(commandText) || SHELL_NAMES.has(commandText.replace(/^\S*\//, ''));
}

function hasTerminalInput({ span, wrapper }: LocatedInvocation, context: RiskContext): boolean {
  return !context.inputReceiversByOffset[span.start] && (!wrapper || hasTerminalInput(wrapper, context));
}

function describeShell(isInteractive: boolean, userDescription: string): ActionDescription {
  if (!isInteractive) {
    return { reason: `Every command in the text that is fed to this shell runs as ${userDescription}.` };
  }
  return {
    reason: `Opens a shell in which every command runs as ${userDescription}.`,
    saferWay: 'Type `exit` as soon as you have finished.',
  };
}

function describeAction(
  invocation: LocatedInvocation,
  userDescription: string,
  context: RiskContext,
): ActionDescription {
  const { commandName, operands } = invocation;
  if ((commandName === 'sudoedit' || hasOption(invocation, '--edit')) && operands.length > 0) {
    return { reason: `Opens ${formatCodeList(operands)} for editing as ${userDescription}.` };
  }
  if (hasOption(invocation, '--validate')) {
    return {
      reason:
        'For the next few minutes, anything run in this terminal can become the administrator without your password.',
      saferWay: 'Run `sudo -k` afterwards to end that early.',
    };
  }
  const commandText = getCommandText(invocation);
  if (commandText === undefined || isBareShell(commandText)) {
    return describeShell(hasTerminalInput(invocation, context), userDescription);
  }
  return { reason: `${formatCode(commandText)} runs as ${userDescription}.` };
}

export function checkPrivilegeEscalation(invocation: LocatedInvocation, context: RiskContext): Finding[] {
  const { commandName, wrapper, node, nameWord } = invocation;
  if (!PRIVILEGE_COMMAND_NAMES.has(commandName) || isSudoQuery(invocation)) {
    return [];
  }
  // The warning for the `sudo` of `sudo su` covers both.
  if (wrapper?.node === node && PRIVILEGE_COMMAND_NAMES.has(wrapper.commandName)) {
    return [];
  }
  const user = getTargetUser(invocation);
  const userDescription = user
    ? `the user ${formatCode(user)}, with access to all of that account’s files and data`
    : ROOT_USER_DESCRIPTION;
  const title = user ? 'Another user’s rights' : 'Administrator rights';
  return [
    {
      severity: 'danger',
      title,
      ...describeAction(invocation, userDescription, context),
      span: nameWord.span,
      supersededInvocation: invocation,
    },
  ];
}
