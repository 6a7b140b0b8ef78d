import { analyzeScript } from '../invocation/analyze-script';
import { findRisks } from '../risk/find-risks';
import type { Manual } from '../schema/manual-entry';
import { compareBySpanStart, type Span } from '../syntax/span';
import { normalizeLineEndings } from '../text/line-endings';
import { annotateSource } from './annotate-source';
import { createCommandCard } from './cards/create-command-card';
import { removeAmbiguousCommands } from './cards/operand-ambiguity';
import { removeUncertainEntries } from './cards/remove-uncertain-entries';
import { describeParseError } from './describe-parse-error';
import type { ExplainResult, PasteNote } from './explanation';
import {
  checkLength,
  findTruncationOffset,
  isWithinReparseLimit,
  MAX_EXPLAINED_COMMAND_COUNT,
  MAX_EXPLAINED_DEPTH,
} from './limits';
import { findRetypedRisks } from './paste/find-retyped-risks';
import { findVerbatimRisks, listMaskedItems } from './paste/find-verbatim-risks';
import { listPasteNotes } from './paste/list-paste-notes';
import { parsePaste } from './paste/parse-paste';
import { removeOutputLines } from './paste/remove-output-lines';
import { createSeverityMap } from './severity-map';
import { listStepGroups } from './steps/list-step-groups';
import { listUncheckedItems } from './unchecked-items';
import { findWindowsBuiltins } from './windows-commands';

function createTruncationNote(span: Span): PasteNote {
  return {
    title: 'Too many commands to explain',
    description: `Only the first ${MAX_EXPLAINED_COMMAND_COUNT} commands are explained, but the warnings cover all of them. Paste the rest by itself to have it explained.`,
    span,
  };
}

/** Explains `text` as bash would read it, without running anything. */
export function explainSource(text: string, manual: Manual): ExplainResult {
  const refusal = checkLength(text);
  if (refusal) {
    return refusal;
  }

  const source = normalizeLineEndings(text);
  const paste = removeOutputLines(parsePaste(source), manual);
  const analysis = analyzeScript(source, paste.script, manual);
  const explainedRisks = findRisks(analysis);
  const shouldParseAgain = isWithinReparseLimit(analysis.commands);
  const verbatimRisks = shouldParseAgain ? findVerbatimRisks(paste, manual, explainedRisks) : [];
  const pastedRisks = [...explainedRisks, ...verbatimRisks];
  const retypedRisks = shouldParseAgain ? findRetypedRisks(analysis, pastedRisks) : [];
  const risks = [...pastedRisks, ...retypedRisks].sort(compareBySpanStart);
  const severityMap = createSeverityMap(source.length, risks);
  const endOffset = findTruncationOffset(analysis.commands) ?? source.length;
  const tokens = annotateSource(paste, analysis, severityMap, endOffset);
  const windowsBuiltins = findWindowsBuiltins(paste, analysis);
  const notes = listPasteNotes(paste, analysis, windowsBuiltins);
  if (paste.error) {
    const { position } = paste.error;
    return {
      kind: 'parse-failure',
      source,
      tokens,
      notes,
      risks,
      position,
      ...describeParseError(paste.error, source),
    };
  }

  const invocations = removeUncertainEntries(analysis, windowsBuiltins);
  const explainedInvocations = invocations.filter(
    ({ depth, node }) => depth <= MAX_EXPLAINED_DEPTH && node.span.start < endOffset,
  );
  const maskedItems = shouldParseAgain ? [] : listMaskedItems(paste);
  return {
    kind: 'explanation',
    source,
    tokens,
    notes:
      endOffset < source.length ? [...notes, createTruncationNote({ start: endOffset, end: source.length })] : notes,
    risks,
    stepGroups: listStepGroups(analysis, endOffset),
    cards: removeAmbiguousCommands(explainedInvocations).map((invocation) =>
      createCommandCard(invocation, severityMap),
    ),
    uncheckedItems: [...listUncheckedItems({ ...analysis, invocations }), ...maskedItems],
  };
}
