import type { LocatedInvocation, NameResolution } from '../../invocation/script-analysis';
import { findSuppliedItems, type SuppliedItems } from '../../risk/supplied-items';
import { getUnquotedText } from '../../syntax/word-value';
import { revealBlankText } from '../../text/hidden-characters';
import { formatCode } from '../../text/prose';
import type { CommandCard } from '../explanation';
import { getHighestSeverity, type SeverityMap } from '../severity-map';
import { describeEffect } from './describe-effect';
import { describeSummary } from './describe-summary';
import { listArgumentRows } from './list-argument-rows';
import { describeOperandAmbiguity } from './operand-ambiguity';

const UNKNOWN_COMMAND_SUMMARY = 'Not in the manual — no explanation given';

const SUMMARIES_BY_RESOLUTION: Partial<Record<NameResolution, string>> = {
  'local-file': 'Runs the file at this path. The app cannot see what is in it.',
  function: 'Runs the function of this name that the pasted text defines.',
  dynamic: 'The shell works out this command’s name when the line runs, so the app cannot tell what it is.',
};

function describeSuppliedItems(items: SuppliedItems): string {
  const supplier = formatCode(items.supplierName);
  return items.kind === 'appended'
    ? `${supplier} adds its items to the end of the command that it runs.`
    : `${supplier} puts each item in place of ${formatCode(items.placeholder)}.`;
}

function describeCaseVariant({ commandName, resolution }: LocatedInvocation): string | undefined {
  return resolution === 'case-variant'
    ? `Capital letters count. The manual has ${formatCode(commandName.toLowerCase())}, and a Mac may run that instead.`
    : undefined;
}

export function createCommandCard(invocation: LocatedInvocation, severityMap: SeverityMap): CommandCard {
  const { entry, resolution, nameWord } = invocation;
  const ambiguity = describeOperandAmbiguity(invocation);
  const items = findSuppliedItems(invocation);
  const remarks = [describeCaseVariant(invocation), items && describeSuppliedItems(items), ambiguity];
  const rows = listArgumentRows(invocation, ambiguity === undefined);
  const ownSpans = rows.filter(({ kind }) => kind !== 'wrapped-command').map(({ span }) => span);
  return {
    invocation,
    name: revealBlankText(getUnquotedText(nameWord)),
    summary: entry
      ? describeSummary(entry, invocation)
      : (SUMMARIES_BY_RESOLUTION[resolution] ?? UNKNOWN_COMMAND_SUMMARY),
    effect: describeEffect(invocation, items),
    remarks: remarks.filter((remark) => remark !== undefined),
    macNote: entry?.macNote,
    rows,
    severity: getHighestSeverity(severityMap, [nameWord.span, ...ownSpans]),
  };
}
