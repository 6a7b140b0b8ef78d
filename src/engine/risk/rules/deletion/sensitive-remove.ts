import { hasOption } from '../../../invocation/invocation';
import { getArgumentSpan } from '../../../invocation/invocation-spans';
import type { LocatedInvocation } from '../../../invocation/script-analysis';
import { formatCode } from '../../../text/prose';
import { type FileKind, getFileKind } from '../../paths/file-kind';
import type { Risk } from '../../risk';

/** Each text continues a sentence that starts with the path. */
const CONSEQUENCES: Partial<Record<FileKind, string>> = {
  startup:
    'sets up every new terminal. Without it, your shortcuts are gone and installed tools may no longer be found.',
  settings: 'holds settings that you have built up over time. All of them are lost.',
  'private-key': 'is a private key, which cannot be made again. You lose access to whatever it unlocks.',
  'authorized-keys': 'lists who may sign in over SSH. Without it, you may be locked out of this computer.',
  sudoers: 'says who may act as the administrator. Without it, `sudo` may refuse you.',
  accounts: 'controls who can sign in. Without it, you may be locked out.',
  system: 'belongs to the system. Programs that rely on it may stop working.',
};

export function checkSensitiveRemove(invocation: LocatedInvocation): Risk[] {
  if ((invocation.commandName !== 'rm' && invocation.commandName !== 'unlink') || hasOption(invocation, '-r')) {
    return [];
  }
  return invocation.operandBindings.flatMap(({ value, argumentIndex }): Risk[] => {
    const consequence = CONSEQUENCES[getFileKind(value)];
    if (consequence === undefined) {
      return [];
    }
    const reason = `${formatCode(value)} ${consequence}`;
    const span = getArgumentSpan(invocation, argumentIndex);
    return [{ severity: 'caution', title: 'Deletes an important file', reason, span }];
  });
}
