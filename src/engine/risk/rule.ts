import type { LocatedInvocation } from '../invocation/script-analysis';
import type { RiskContext } from './context/risk-context';
import type { Risk } from './risk';

export interface Finding extends Risk {
  /** An invocation whose general risks from the manual, such as "may overwrite", this finding states precisely. */
  supersededInvocation?: LocatedInvocation;
}

export type InvocationRule = (invocation: LocatedInvocation, context: RiskContext) => Finding[];
export type ScriptRule = (context: RiskContext) => Finding[];

export function appendSentence(finding: Finding, sentence: string | undefined): Finding {
  return sentence === undefined ? finding : { ...finding, reason: `${finding.reason} ${sentence}` };
}
