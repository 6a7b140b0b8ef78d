import { analyzeScript } from '../invocation/analyze-script';
import { createLocatedInvocation } from '../invocation/locate-invocation';
import type { ResolvedName } from '../invocation/resolve-command-name';
import type { LocatedInvocation } from '../invocation/script-analysis';
import { findRisks } from '../risk/find-risks';
import type { Manual } from '../schema/manual-entry';
import { compareBySpanStart, type Span } from '../syntax/span';
import { getUnquotedText } from '../syntax/word-value';
import { normalizeLineEndings } from '../text/line-endings';
import { annotateSource } from './annotate-source';
import { createCommandCard } from './cards/create-command-card';
import { describeParseError } from './describe-parse-error';
import type { ExplainResult, PasteNote } from './explanation';
import {
  checkLength,
  findTruncationOffset,
  isWithinVerbatimLimit,
  MAX_EXPLAINED_COMMAND_COUNT,
  MAX_EXPLAINED_DEPTH,
} from './limits';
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
  const paste = parsePaste(source);
  const analysis = analyzeScript(source, paste.script, manual);
  const explainedRisks = findRisks(analysis);
  const shouldParseVerbatim = isWithinVerbatimLimit(analysis.commands);
  const verbatimRisks = shouldParseVerbatim ? findVerbatimRisks(paste, manual, explainedRisks) : [];
  const risks = [...explainedRisks, ...verbatimRisks].sort(compareBySpanStart);
  const severityMap = createSeverityMap(source.length, risks);
  const endOffset = findTruncationOffset(analysis.commands) ?? source.length;
  const tokens = annotateSource(paste, analysis, severityMap, endOffset);
  const notes = listPasteNotes(paste, analysis);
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

  const invocations = analysis.invocations.map(removeUncertainEntry);
  const maskedItems = shouldParseVerbatim ? [] : listMaskedItems(paste);
  return {
    kind: 'explanation',
    source,
    tokens,
    notes:
      endOffset < source.length ? [...notes, createTruncationNote({ start: endOffset, end: source.length })] : notes,
    risks,
    stepGroups: listStepGroups(analysis, endOffset),
    cards: invocations
      .filter(({ depth, node }) => depth <= MAX_EXPLAINED_DEPTH && node.span.start < endOffset)
      .map((invocation) => createCommandCard(invocation, severityMap)),
    uncheckedItems: [...listUncheckedItems({ ...analysis, invocations }), ...maskedItems],
  };
}
