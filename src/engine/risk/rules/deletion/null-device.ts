import type { LocatedInvocation } from '../../../invocation/script-analysis';
import { NULL_DEVICE_PATH } from '../../../syntax/redirection';
import { formatCode, formatCodeList } from '../../../text/prose';
import { canonicalizePath } from '../../paths/canonicalize-path';
import type { Finding } from '../../rule';

/** Reports a move to the null device and a copy from it, both of which destroy content. */
export function checkNullDevice(invocation: LocatedInvocation): Finding[] {
  const { commandName, operands, span } = invocation;
  const destination = operands.length > 1 ? operands.at(-1) : undefined;
  if (commandName === 'mv' && destination && canonicalizePath(destination) === NULL_DEVICE_PATH) {
    const reason = `\`/dev/null\` is not a folder. If the move works, you lose ${formatCodeList(operands.slice(0, -1))} and break a special file that many programs need.`;
    const saferWay = 'To get rid of something, move it to the Trash.';
    return [
      {
        severity: 'danger',
        title: 'Moves files into nothing',
        reason,
        saferWay,
        span,
        supersededInvocation: invocation,
      },
    ];
  }
  if (commandName === 'cp' && destination && operands[0] === NULL_DEVICE_PATH) {
    const reason = `\`/dev/null\` is always empty, so copying it over ${formatCode(destination)} wipes whatever that file holds.`;
    return [{ severity: 'caution', title: 'Empties a file', reason, span }];
  }
  return [];
}
