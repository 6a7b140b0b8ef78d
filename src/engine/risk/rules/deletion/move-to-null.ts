import type { LocatedInvocation } from '../../../invocation/script-analysis';
import { formatCodeList } from '../../../text/prose';
import { normalizePath } from '../../paths/normalize-path';
import type { Finding } from '../../rule';

export function checkMoveToNull(invocation: LocatedInvocation): Finding[] {
  const { commandName, operands, span } = invocation;
  if (commandName !== 'mv' || operands.length < 2 || normalizePath(operands.at(-1) ?? '') !== '/dev/null') {
    return [];
  }
  return [
    {
      severity: 'danger',
      title: 'Moves files into nothing',
      reason: `\`/dev/null\` is not a folder. If the move works, you lose ${formatCodeList(operands.slice(0, -1))} and break a special file that many programs need.`,
      saferWay: 'To get rid of something, move it to the trash.',
      span,
      supersededInvocation: invocation,
    },
  ];
}
