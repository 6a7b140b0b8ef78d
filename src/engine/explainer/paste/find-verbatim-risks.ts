import { analyzeScript } from '../../invocation/analyze-script';
import { findRisks } from '../../risk/find-risks';
import { getFileKind } from '../../risk/paths/file-kind';
import type { Risk } from '../../risk/risk';
import type { Manual } from '../../schema/manual-entry';
import type { Script, Statement } from '../../syntax/nodes';
import { parseScript } from '../../syntax/parse-script';
import { sliceSpan, type Span } from '../../syntax/span';
import type { UncheckedItem } from '../explanation';
import { listMultilineWordSpans, type ParsedPaste } from './parse-paste';
import { listLogicalLines } from './source-lines';

const VERBATIM_CONDITION = 'This can happen if you paste the text exactly as it is.';
const PLAIN_PREFIX_PATTERN = /^[\w@:~/.-]*[$%❯➜]$/;

/** Returns false if each mask is a one-word prompt before a simple command, which bash would only fail to run. */
function canMasksHideCode({ source, script, decorations, placeholderSpans }: ParsedPaste): boolean {
  if (placeholderSpans.length > 0) {
    return true;
  }
  const firstCommands = script.statements.map(({ pipelines }) => pipelines[0]?.commands[0]);
  const commandStarts = new Set(
    firstCommands.map((command) => (command?.kind === 'simple' ? command.span.start : undefined)),
  );
  return decorations.some(
    ({ span }) => !PLAIN_PREFIX_PATTERN.test(sliceSpan(source, span)) || !commandStarts.has(span.end + 1),
  );
}

/** The parser may stop at a syntax error, but a terminal goes on with the next line. */
function parseRemainingLines(source: string, script: Script): Statement[] {
  const parsedSpans = [...script.statements.slice(-1).map(({ span }) => span), ...listMultilineWordSpans(script)];
  const parsedEnd = Math.max(0, ...parsedSpans.map(({ end }) => end));
  return listLogicalLines(source)
    .filter(({ span }) => span.start >= parsedEnd)
    .flatMap(({ text, span }) => parseScript(text, { mapOffset: (offset) => span.start + offset }).script.statements);
}

function listMaskedSpans({ decorations, placeholderSpans }: ParsedPaste): Span[] {
  return [...decorations.map(({ span }) => span), ...placeholderSpans];
}

/** Returns a predicate for the risks that any fence or placeholder causes, and that its note already covers. */
function createNotedRiskPredicate(paste: ParsedPaste): (risk: Risk) => boolean {
  const maskEnds = new Set(listMaskedSpans(paste).map(({ end }) => end));
  const placeholderStarts = new Set(paste.placeholderSpans.map(({ start }) => start));
  return ({ span }) => {
    const code = sliceSpan(paste.source, span);
    const isMaskedRedirection = code.startsWith('>') && maskEnds.has(span.start + 1);
    if (isMaskedRedirection) {
      const fileKind = getFileKind(code.replace(/^> *|["']/g, ''));
      return fileKind === 'ordinary' || fileKind === 'system';
    }
    return code.startsWith('```') || placeholderStarts.has(span.end);
  };
}

function getRiskKey({ severity, span }: Risk): string {
  return `${severity} ${span.start}`;
}

/**
 * Reads the source as bash would, with nothing masked and past any syntax error, and returns the risks that are not
 * in `knownRisks`. A wrong guess about a prompt, fence or placeholder therefore cannot hide a risky command.
 */
export function findVerbatimRisks(paste: ParsedPaste, manual: Manual, knownRisks: Risk[]): Risk[] {
  const { source } = paste;
  const shouldParseAgain = canMasksHideCode(paste);
  const { script, error } = shouldParseAgain ? parseScript(source) : paste;
  const statements = [
    ...(shouldParseAgain ? script.statements : []),
    ...(error ? parseRemainingLines(source, script) : []),
  ];
  if (statements.length === 0) {
    return [];
  }
  const knownKeys = new Set(knownRisks.map(getRiskKey));
  const isNotedRisk = createNotedRiskPredicate(paste);
  return findRisks(analyzeScript(source, { ...script, statements }, manual, { isVerbatim: true }))
    .filter((risk) => !knownKeys.has(getRiskKey(risk)) && !isNotedRisk(risk))
    .map((risk) => ({ ...risk, reason: `${risk.reason} ${VERBATIM_CONDITION}` }));
}

/** Returns the masked texts, for a paste that is too large for `findVerbatimRisks`. */
export function listMaskedItems(paste: ParsedPaste): UncheckedItem[] {
  const texts = listMaskedSpans(paste).map((span) => sliceSpan(paste.source, span));
  return [...new Set(texts)].map((code) => ({ kind: 'inline-code', code }));
}
