import { analyzeScript } from '../invocation/analyze-script';
import type { LocatedInvocation, ScriptAnalysis } from '../invocation/script-analysis';
import { compareBySpanStart, containsSpan } from '../syntax/span';
import { formatCode } from '../text/prose';
import { listIndirectCode } from './context/indirect-code';
import { createRiskContext, type RiskContext } from './context/risk-context';
import type { Risk } from './risk';
import type { Finding, InvocationRule, ScriptRule } from './rule';
import { checkAdministratorRights } from './rules/access/administrator-rights';
import { checkUnsafeMode } from './rules/access/unsafe-mode';
import { checkRemoteShell } from './rules/access/remote-shell';
import { checkSecretDisclosure } from './rules/access/secret-disclosure';
import { checkSystemPermissions } from './rules/access/system-permissions';
import { checkInvisibleCharacters } from './rules/deception/invisible-characters';
import { checkLookAlikeCharacters } from './rules/deception/look-alike-characters';
import { checkMisleadingUrl } from './rules/deception/misleading-url';
import { checkBulkRemove } from './rules/deletion/bulk-remove';
import { checkEmptyVariable } from './rules/deletion/empty-variable';
import { checkImportantFileRemove } from './rules/deletion/important-file-remove';
import { checkNullDevice } from './rules/deletion/null-device';
import { checkRecursiveRemove } from './rules/deletion/recursive-remove';
import { checkUncheckedDirectoryChange } from './rules/deletion/unchecked-directory-change';
import { checkHistoryTampering } from './rules/environment/history-tampering';
import { checkSearchPath } from './rules/environment/search-path';
import { checkUnsafeVariable } from './rules/environment/unsafe-variable';
import { checkForkBomb } from './rules/execution/fork-bomb';
import { checkInlineCode } from './rules/execution/inline-code';
import { checkUntrustedCode } from './rules/execution/untrusted-code';
import { checkManualRisks } from './rules/manual-risks';
import { checkInsecureSetting } from './rules/writes/insecure-setting';
import { checkOverwriteRedirection } from './rules/writes/overwrite-redirection';
import { checkSensitiveWrite } from './rules/writes/sensitive-write';
import { describeRemoteLocation } from './wrappers';

const INVOCATION_RULES: InvocationRule[] = [
  checkAdministratorRights,
  checkRecursiveRemove,
  checkBulkRemove,
  checkImportantFileRemove,
  checkNullDevice,
  checkUnsafeMode,
  checkSystemPermissions,
  checkInlineCode,
  checkMisleadingUrl,
];

const SCRIPT_RULES: ScriptRule[] = [
  checkUntrustedCode,
  checkRemoteShell,
  checkSecretDisclosure,
  checkForkBomb,
  checkEmptyVariable,
  checkUncheckedDirectoryChange,
  checkSensitiveWrite,
  checkOverwriteRedirection,
  checkInsecureSetting,
  checkSearchPath,
  checkUnsafeVariable,
  checkHistoryTampering,
  checkInvisibleCharacters,
  checkLookAlikeCharacters,
];

/** An alias that is defined in a start-up file is at depth 2. */
const MAX_INDIRECTION_DEPTH = 2;

function appendSentence(finding: Finding, sentence: string | undefined): Finding {
  return sentence === undefined ? finding : { ...finding, reason: `${finding.reason} ${sentence}` };
}

function applyInvocationRule(checkInvocation: InvocationRule, context: RiskContext): Finding[] {
  const findings: Finding[] = [];
  context.invocations.forEach((invocation) => {
    const ownFindings = checkInvocation(invocation, context);
    if (ownFindings.length > 0) {
      const location = describeRemoteLocation(invocation.wrapper);
      findings.push(...ownFindings.map((finding) => appendSentence(finding, location)));
    }
  });
  return findings;
}

function applyRules(context: RiskContext): Finding[] {
  const findings = [
    ...INVOCATION_RULES.flatMap((checkInvocation) => applyInvocationRule(checkInvocation, context)),
    ...SCRIPT_RULES.flatMap((checkScript) => checkScript(context)),
  ];
  const supersededInvocations = new Set(findings.map(({ supersededInvocation }) => supersededInvocation));
  const checkUnlessSuperseded = (invocation: LocatedInvocation): Risk[] =>
    supersededInvocations.has(invocation) ? [] : checkManualRisks(invocation);
  return [...findings, ...applyInvocationRule(checkUnlessSuperseded, context)];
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
  return collectFindings(analysis, depth + 1).flatMap((finding) => {
    const code = indirectCode.find(({ script }) => containsSpan(script.span, finding.span));
    return code ? [appendSentence(finding, code.triggerDescription)] : [];
  });
}

/** Says that a finding applies on a Mac if it starts or ends in a command such as `RM`. */
function qualifyCaseVariants(findings: Finding[], { source, invocations }: ScriptAnalysis): Finding[] {
  const namesByOffset = new Array<string | undefined>(source.length);
  for (const { nameWord, span } of invocations.filter(({ resolution }) => resolution === 'case-variant')) {
    namesByOffset.fill(nameWord.text, span.start, span.end);
  }
  return findings.map((finding) => {
    const name = namesByOffset[finding.span.start] ?? namesByOffset[finding.span.end - 1];
    const sentence =
      name && `This applies on a Mac, which takes ${formatCode(name)} for ${formatCode(name.toLowerCase())}.`;
    return appendSentence(finding, sentence);
  });
}

function collectFindings(analysis: ScriptAnalysis, depth: number): Finding[] {
  const context = createRiskContext(analysis);
  return qualifyCaseVariants([...applyRules(context), ...collectIndirectFindings(context, depth)], analysis);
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
