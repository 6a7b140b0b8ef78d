import type { Risk } from '../risk/risk';
import type { Severity } from '../schema/manual-entry';
import { formatCount } from '../text/prose';
import type { UncheckedItem, UncheckedKind } from './explanation';

export interface RiskSummary {
  severity: Severity | undefined;
  headline: string;
}

export interface UncheckedGroup {
  kind: UncheckedKind;
  /** For example "2 commands are not in the manual". */
  headline: string;
  codes: string[];
}

const UNCHECKED_HEADLINES: [kind: UncheckedKind, singular: string, plural: string][] = [
  ['unknown-command', 'command is not in the manual', 'commands are not in the manual'],
  ['unknown-subcommand', 'subcommand is not in the manual', 'subcommands are not in the manual'],
  ['unknown-option', 'flag is not in the manual', 'flags are not in the manual'],
  ['script-file', 'file runs that the app cannot see', 'files run that the app cannot see'],
  ['dynamic-name', 'command is only named when it runs', 'commands are only named when they run'],
  ['inline-code', 'piece of code could not be checked', 'pieces of code could not be checked'],
  ['deep-nesting', 'command is nested too deeply to explain', 'commands are nested too deeply to explain'],
];

export function summarizeRisks(risks: Risk[]): RiskSummary {
  const counts = (['danger', 'caution'] as const)
    .map((severity) => ({ severity, count: risks.filter((risk) => risk.severity === severity).length }))
    .filter(({ count }) => count > 0);
  const headline = counts.map(({ severity, count }) => formatCount(count, severity)).join(', ');
  return { severity: counts[0]?.severity, headline: headline || 'No known risks found' };
}

export function groupUncheckedItems(items: UncheckedItem[]): UncheckedGroup[] {
  return UNCHECKED_HEADLINES.flatMap(([kind, singular, plural]) => {
    const codes = items.filter((item) => item.kind === kind).map(({ code }) => code);
    return codes.length > 0 ? [{ kind, headline: formatCount(codes.length, singular, plural), codes }] : [];
  });
}
