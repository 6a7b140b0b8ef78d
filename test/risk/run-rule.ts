import { manual } from '@/content/manual';
import { analyzeScript } from '@/engine/invocation/analyze-script';
import type { ScriptAnalysis } from '@/engine/invocation/script-analysis';
import { createRiskContext } from '@/engine/risk/context/risk-context';
import type { Finding, InvocationRule, ScriptRule } from '@/engine/risk/rule';
import { parseScript } from '@/engine/syntax/parse-script';

export function analyzeSource(source: string): ScriptAnalysis {
  const { script, error } = parseScript(source);
  if (error) {
    throw new Error(`source=${JSON.stringify(source)} has a syntax error at position ${error.position}`);
  }
  return analyzeScript(source, script, manual);
}

export function runScriptRule(checkScript: ScriptRule, source: string): Finding[] {
  return checkScript(createRiskContext(analyzeSource(source)));
}

export function runInvocationRule(checkInvocation: InvocationRule, source: string): Finding[] {
  return runScriptRule(
    (context) => context.invocations.flatMap((invocation) => checkInvocation(invocation, context)),
    source,
  );
}
