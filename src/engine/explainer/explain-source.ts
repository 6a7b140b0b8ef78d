import { analyzeScript } from '../invocation/analyze-script';
import { createLocatedInvocation } from '../invocation/locate-invocation';
import type { ResolvedName } from '../invocation/resolve-command-name';
import type { LocatedInvocation } from '../invocation/script-analysis';
import { findRisks } from '../risk/find-risks';
import type { Manual } from '../schema/manual-entry';
import { compareBySpanStart } from '../syntax/span';
import { getUnquotedText } from '../syntax/word-value';
import { normalizeLineEndings } from '../text/line-endings';
import { annotateSource } from './annotate-source';
import { createCommandCard } from './cards/create-command-card';
import { describeParseError } from './describe-parse-error';
import type { ExplainResult } from './explanation';
import { checkLength, MAX_EXPLAINED_DEPTH, MAX_VERBATIM_COMMAND_COUNT } from './limits';
import { findVerbatimRisks, listMaskedItems } from './paste/find-verbatim-risks';
import { listPasteNotes } from './paste/list-paste-notes';
import { parsePaste } from './paste/parse-paste';
import { createSeverityMap } from './severity-map';
import { listStepGroups } from './steps/list-step-groups';
import { listUncheckedItems } from './unchecked-items';
import { isWindowsBuiltin } from './windows-commands';

/** The entry of `RM`, `bin/rails` or `rmdir /s` may not apply. That is enough for a warning, but not for a card. */
function removeUncertainEntry(invocation: LocatedInvocation): LocatedInvocation {
  const { entry, resolution, nameWord, argumentWords } = invocation;
  if (!entry || (resolution === 'manual' && !isWindowsBuiltin(invocation))) {
    return invocation;
  }
  const name: ResolvedName = {
    name: getUnquotedText(nameWord),
    resolution: resolution === 'manual' ? 'unknown' : resolution,
    entry: undefined,
  };
  return createLocatedInvocation(name, nameWord, argumentWords, invocation);
}

/** Explains `text` as bash would read it, without running anything. */
export function explainSource(text: string, manual: Manual): ExplainResult {
  const refusal = checkLength(text);
  if (refusal) {
    return refusal;
  }

  const source = normalizeLineEndings(text);
  const paste = parsePaste(source);
  const analysis = analyzeScript(source, paste.script, manual);
  const explainedRisks = findRisks(analysis);
  const shouldParseVerbatim = analysis.commands.length <= MAX_VERBATIM_COMMAND_COUNT;
  const verbatimRisks = shouldParseVerbatim ? findVerbatimRisks(paste, manual, explainedRisks) : [];
  const risks = [...explainedRisks, ...verbatimRisks].sort(compareBySpanStart);
  const severityMap = createSeverityMap(source.length, risks);
  const tokens = annotateSource(paste, analysis, severityMap);
  const annotatedSource = { source, tokens, notes: listPasteNotes(paste, analysis), risks };
  if (paste.error) {
    const { position } = paste.error;
    return { kind: 'parse-failure', ...annotatedSource, position, ...describeParseError(paste.error, source) };
  }

  const invocations = analysis.invocations.map(removeUncertainEntry);
  return {
    kind: 'explanation',
    ...annotatedSource,
    stepGroups: listStepGroups(analysis),
    cards: invocations
      .filter(({ depth }) => depth <= MAX_EXPLAINED_DEPTH)
      .map((invocation) => createCommandCard(invocation, severityMap)),
    uncheckedItems: listUncheckedItems({ ...analysis, invocations }).concat(
      shouldParseVerbatim ? [] : listMaskedItems(paste),
    ),
  };
}
