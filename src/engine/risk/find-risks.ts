import { analyzeScript } from '../invocation/analyze-script';
import type { LocatedInvocation, ScriptAnalysis } from '../invocation/script-analysis';
import { compareBySpanStart, containsSpan, indexByOffset } from '../syntax/span';
import { formatCode } from '../text/prose';
import { createRiskContext, type RiskContext } from './context/risk-context';
import { listIndirectCode } from './indirect/list-indirect-code';
import type { Risk } from './risk';
import { appendSentence, type Finding, type InvocationRule } from './rule';
import { ARGUMENT_RULES, INVOCATION_RULES, SCRIPT_RULES } from './rule-registry';
import { checkManualRisks } from './rules/manual-risks';
import { describeRemoteLocation } from './wrappers';

/** An alias that is defined in a start-up file is at depth 2. */
const MAX_INDIRECTION_DEPTH = 2;

function applyInvocationRule(
  checkInvocation: InvocationRule,
  invocations: LocatedInvocation[],
  context: RiskContext,
): Finding[] {
  const findings: Finding[] = [];
  invocations.forEach((invocation) => {
    const ownFindings = checkInvocation(invocation, context);
    if (ownFindings.length > 0) {
      const location = describeRemoteLocation(invocation.wrapper);
      findings.push(...ownFindings.map((finding) => appendSentence(finding, location)));
    }
  });
  return findings;
}

function applyRules(context: RiskContext): Finding[] {
  const { invocations } = context;
  const invocationsWithArguments = invocations.filter(({ args, wrapper }) => args.length > 0 || wrapper);
  const findings = [
    ...INVOCATION_RULES.flatMap((rule) => applyInvocationRule(rule, invocations, context)),
    ...ARGUMENT_RULES.flatMap((rule) => applyInvocationRule(rule, invocationsWithArguments, context)),
    ...SCRIPT_RULES.flatMap((checkScript) => checkScript(context)),
  ];
  const supersededInvocations = new Set(findings.map(({ supersededInvocation }) => supersededInvocation));
  const manualInvocations = invocations.filter(
    (invocation) => invocation.entry && !supersededInvocations.has(invocation),
  );
  return [...findings, ...applyInvocationRule(checkManualRisks, manualInvocations, context)];
}

/** All indirect code is analysed as one script, so that it shares one nesting budget. */
function collectIndirectFindings(context: RiskContext, depth: number): Finding[] {
  const indirectCode = depth < MAX_INDIRECTION_DEPTH ? listIndirectCode(context) : [];
  if (indirectCode.length === 0) {
    return [];
  }
  const { source, manual } = context;
  const statements = indirectCode.flatMap(({ script }) => script.statements);
  const analysis = analyzeScript(source, { statements, span: { start: 0, end: source.length } }, manual, context);
  const triggers = indirectCode.map(({ script, triggerDescription }) => ({ span: script.span, triggerDescription }));
  const triggersByOffset = indexByOffset(triggers, source.length);
  return collectFindings(analysis, depth + 1).flatMap((finding) => {
    const trigger = triggersByOffset[finding.span.start];
    return trigger && containsSpan(trigger.span, finding.span)
      ? [appendSentence(finding, trigger.triggerDescription)]
      : [];
  });
}

function describeNameAssumption({ nameWord, commandName, resolution }: LocatedInvocation): string {
  const name = formatCode(nameWord.text);
  return resolution === 'case-variant'
    ? `This applies on a Mac, which takes ${name} for ${formatCode(nameWord.text.toLowerCase())}.`
    : `The app assumes that ${name} works as ${formatCode(commandName)} does.`;
}

/** States the assumption behind each finding that starts or ends in a command such as `RM` or `bin/rails`. */
function qualifyUncertainNames(findings: Finding[], { source, invocations }: ScriptAnalysis): Finding[] {
  const uncertainInvocations = invocations.filter(({ entry, resolution }) => entry && resolution !== 'manual');
  const invocationsByOffset = indexByOffset(uncertainInvocations, source.length);
  return findings.map((finding) => {
    const invocation = invocationsByOffset[finding.span.start] ?? invocationsByOffset[finding.span.end - 1];
    return appendSentence(finding, invocation && describeNameAssumption(invocation));
  });
}

function collectFindings(analysis: ScriptAnalysis, depth: number): Finding[] {
  const context = createRiskContext(analysis);
  return qualifyUncertainNames([...applyRules(context), ...collectIndirectFindings(context, depth)], analysis);
}

/** Keeps the first of the risks that have the same title and either the same reason or the same position. */
function removeDuplicates(risks: Risk[]): Risk[] {
  const seenKeysByTitle = new Map<string, Set<string | number>>();
  return risks.filter(({ title, reason, span }) => {
    const seenKeys = seenKeysByTitle.get(title) ?? new Set();
    const isDuplicate = seenKeys.has(reason) || seenKeys.has(span.start);
    seenKeysByTitle.set(title, seenKeys.add(reason).add(span.start));
    return !isDuplicate;
  });
}

/** Returns the warnings for `analysis` in source order, without duplicates. */
export function findRisks(analysis: ScriptAnalysis): Risk[] {
  const findings = removeDuplicates(collectFindings(analysis, 0).sort(compareBySpanStart));
  return findings.map(({ severity, title, reason, saferWay, span }) => ({ severity, title, reason, saferWay, span }));
}
