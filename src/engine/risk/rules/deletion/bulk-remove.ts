import { hasOption } from '../../../invocation/invocation';
import type { LocatedInvocation } from '../../../invocation/script-analysis';
import { formatCodeList } from '../../../text/prose';
import type { Risk } from '../../risk';
import { describeSuppliedOperands } from '../../wrappers';

function describeUnlistedFiles(invocation: LocatedInvocation): string | undefined {
  const listWordsWith = (partKind: string): string[] =>
    invocation.argumentWords.filter(({ parts }) => parts.some(({ kind }) => kind === partKind)).map(({ text }) => text);
  const patterns = listWordsWith('glob');
  if (patterns.length > 0) {
    return `every file that matches ${formatCodeList(patterns)}`;
  }
  const substitutions = listWordsWith('command-substitution');
  return substitutions.length > 0
    ? `every file named by ${formatCodeList(substitutions)}`
    : describeSuppliedOperands(invocation);
}

/** Reports a non-recursive `rm` whose files are not written out. */
export function checkBulkRemove(invocation: LocatedInvocation): Risk[] {
  if (invocation.commandName !== 'rm' || hasOption(invocation, '-r') || hasOption(invocation, '-i')) {
    return [];
  }
  const files = describeUnlistedFiles(invocation);
  if (files === undefined) {
    return [];
  }
  return [
    {
      severity: 'caution',
      title: 'Deletes many files',
      reason: `Deletes ${files}. That may be more than you expect, and there is no undo.`,
      saferWay: 'Put `echo` before `rm` first, to see what would be deleted.',
      span: invocation.span,
    },
  ];
}
