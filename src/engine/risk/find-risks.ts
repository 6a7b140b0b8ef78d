import type { ScriptAnalysis } from '../invocation/script-analysis';
import { compareBySpanStart } from '../syntax/span';
import type { Risk } from './risk';
import { checkManualRisks } from './rules/manual-risks';

/** Returns the warnings for `analysis` in source order. */
export function findRisks(analysis: ScriptAnalysis): Risk[] {
  return analysis.invocations
    .filter(({ options }) => !options.some(({ name }) => name === '--help'))
    .flatMap(checkManualRisks)
    .sort(compareBySpanStart);
}
