import { analyzeScript } from '../invocation/analyze-script';
import type { ScriptAnalysis } from '../invocation/script-analysis';
import { compareBySpanStart, containsSpan } from '../syntax/span';
import { listDeferredCode } from './context/deferred-code';
import { createRiskContext, type RiskContext } from './context/risk-context';
import type { Risk } from './risk';
import type { InvocationRule, ScriptRule } from './rule';
import { checkAdministratorRights } from './rules/access/administrator-rights';
import { checkOpenPermissions } from './rules/access/open-permissions';
import { checkRemoteShell } from './rules/access/remote-shell';
import { checkSecretDisclosure } from './rules/access/secret-disclosure';
import { checkSystemPermissions } from './rules/access/system-permissions';
import { checkInvisibleCharacters } from './rules/deception/invisible-characters';
import { checkLookAlikeCharacters } from './rules/deception/look-alike-characters';
import { checkMisleadingUrl } from './rules/deception/misleading-url';
import { checkBulkRemove } from './rules/deletion/bulk-remove';
import { checkEmptyVariable } from './rules/deletion/empty-variable';
import { checkImportantFileRemove } from './rules/deletion/important-file-remove';
import { checkMoveToNull } from './rules/deletion/move-to-null';
import { checkRecursiveRemove } from './rules/deletion/recursive-remove';
import { checkUncheckedDirectoryChange } from './rules/deletion/unchecked-directory-change';
import { checkHistoryTampering } from './rules/environment/history-tampering';
import { checkSearchPath } from './rules/environment/search-path';
import { checkUnsafeVariable } from './rules/environment/unsafe-variable';
import { checkForkBomb } from './rules/execution/fork-bomb';
import { checkInlineCode } from './rules/execution/inline-code';
import { checkUntrustedCode } from './rules/execution/untrusted-code';
import { checkManualRisks } from './rules/manual-risks';
import { checkOverwriteRedirection } from './rules/writes/overwrite-redirection';
import { checkSensitiveWrite } from './rules/writes/sensitive-write';

const INVOCATION_RULES: InvocationRule[] = [
  checkAdministratorRights,
  checkRecursiveRemove,
  checkBulkRemove,
  checkImportantFileRemove,
  checkMoveToNull,
  checkOpenPermissions,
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
  checkSearchPath,
  checkUnsafeVariable,
  checkHistoryTampering,
  checkInvisibleCharacters,
  checkLookAlikeCharacters,
];

/** An alias that is defined in a start-up file is deferred twice. */
const MAX_DEFERRAL_DEPTH = 2;

function applyRules(context: RiskContext): Risk[] {
  const findings = [
    ...INVOCATION_RULES.flatMap((checkInvocation) =>
      context.invocations.flatMap((invocation) => checkInvocation(invocation, context)),
    ),
    ...SCRIPT_RULES.flatMap((checkScript) => checkScript(context)),
  ];
  const supersededInvocations = new Set(findings.map(({ supersededInvocation }) => supersededInvocation));
  const manualRisks = context.invocations.flatMap((invocation) =>
    checkManualRisks(invocation).filter(
      ({ severity }) => severity === 'danger' || !supersededInvocations.has(invocation),
    ),
  );
  return [
    ...findings.map(({ severity, title, reason, saferWay, span }) => ({ severity, title, reason, saferWay, span })),
    ...manualRisks,
  ];
}

function findDeferredRisks(context: RiskContext, deferralDepth: number): Risk[] {
  const deferredCode = deferralDepth < MAX_DEFERRAL_DEPTH ? listDeferredCode(context) : [];
  if (deferredCode.length === 0) {
    return [];
  }
  const { source, manual } = context;
  const statements = deferredCode.flatMap(({ script }) => script.statements);
  const analysis = analyzeScript(source, { statements, span: { start: 0, end: source.length } }, manual);
  return collectRisks(analysis, deferralDepth + 1).flatMap((risk) => {
    const code = deferredCode.find(({ script }) => containsSpan(script.span, risk.span));
    return code ? [{ ...risk, reason: `${risk.reason} ${code.triggerDescription}` }] : [];
  });
}

function collectRisks(analysis: ScriptAnalysis, deferralDepth: number): Risk[] {
  const context = createRiskContext(analysis);
  return [...applyRules(context), ...findDeferredRisks(context, deferralDepth)];
}

/** Keeps the first of the risks that have the same title and either the same reason or the same position. */
function removeDuplicates(risks: Risk[]): Risk[] {
  const seenKeys = new Set<string>();
  return risks.filter(({ title, reason, span }) => {
    const keys = [`${title}\n${reason}`, `${title}\n${span.start}`];
    const isDuplicate = keys.some((key) => seenKeys.has(key));
    keys.forEach((key) => seenKeys.add(key));
    return !isDuplicate;
  });
}

/** Returns the warnings for `analysis` in source order, without duplicates. */
export function findRisks(analysis: ScriptAnalysis): Risk[] {
  return removeDuplicates(collectRisks(analysis, 0).sort(compareBySpanStart));
}
