import { analyzeScript } from '../../invocation/analyze-script';
import type { LocatedInvocation, ScriptAnalysis } from '../../invocation/script-analysis';
import { findRisks } from '../../risk/find-risks';
import type { Risk } from '../../risk/risk';
import type { Manual } from '../../schema/manual-entry';
import { indexByOffset } from '../../syntax/span';
import { isWithinReparseLimit } from '../limits';
import { parsePaste } from './parse-paste';
import { hasTypographicCharacter, listSyntaxWords, LONG_DASH_PATTERN, retypeCharacter } from './typographic-characters';

const RETYPED_CONDITION = 'This applies once you retype the line with ordinary characters.';

interface RetypedSource {
  /** The retyped text of each offset of the source: empty, one character, or the `--` of a long option. */
  texts: string[];
  /** The source offset of each retyped character. */
  sourceOffsets: number[];
  analysis: ScriptAnalysis;
}

/** Returns the retyped text of each source offset. Quoted characters stay as they are. */
function listRetypedTexts({ source, commands }: ScriptAnalysis): string[] {
  const parts = listSyntaxWords(commands).flatMap((word) => word.parts);
  const textsByCharacter = new Map([...new Set(source)].map((character) => [character, retypeCharacter(character)]));
  return indexByOffset(parts, source.length).map((part, offset) => {
    const character = source.charAt(offset);
    return part?.kind === 'literal' ? (textsByCharacter.get(character) ?? character) : character;
  });
}

function analyzeRetypedTexts(texts: string[], manual: Manual): RetypedSource {
  const sourceOffsets: number[] = [];
  texts.forEach((text, offset) => {
    for (let index = 0; index < text.length; index += 1) {
      sourceOffsets.push(offset);
    }
  });
  const source = texts.join('');
  return { texts, sourceOffsets, analysis: analyzeScript(source, parsePaste(source).script, manual) };
}

/** Returns the start offsets of the words, such as `-force`, that lack one dash of a long option in the manual. */
function listLongOptionOffsets({ entry, subcommands, argumentWords }: LocatedInvocation): number[] {
  const entries = [entry, ...subcommands.map((subcommand) => subcommand.entry)];
  const isOptionName = (name: string): boolean =>
    entries.some((candidate) => candidate?.options?.some(({ names }) => names.includes(name)));
  return argumentWords
    .filter(({ text }) => text.startsWith('-') && isOptionName(`-${text.split('=')[0]}`))
    .map(({ span }) => span.start);
}

/** A long dash stands for `-` or `--`. It is read as `-` first, which shows the command that can decide. */
function restoreLongOptions(retypedSource: RetypedSource, source: string): RetypedSource {
  const { texts, sourceOffsets, analysis } = retypedSource;
  if (!isWithinReparseLimit(analysis.commands)) {
    return retypedSource;
  }
  const dashOffsets = analysis.invocations
    .flatMap(listLongOptionOffsets)
    .flatMap((offset) => sourceOffsets[offset] ?? [])
    .filter((offset) => LONG_DASH_PATTERN.test(source.charAt(offset)));
  if (dashOffsets.length === 0) {
    return retypedSource;
  }
  const restoredTexts = texts.map((text, offset) => (dashOffsets.includes(offset) ? '--' : text));
  return analyzeRetypedTexts(restoredTexts, analysis.manual);
}

function getRiskKey({ title, span }: Risk): string {
  return `${title} ${span.start}`;
}

/**
 * Returns the risks, other than `knownRisks`, that the source has once its typographic characters are retyped. The
 * notes advise that, and it turns the harmless `rm –rf ~` into `rm -rf ~`.
 */
export function findRetypedRisks(analysis: ScriptAnalysis, knownRisks: Risk[]): Risk[] {
  const { source, manual } = analysis;
  if (!hasTypographicCharacter(source)) {
    return [];
  }
  const texts = listRetypedTexts(analysis);
  if (texts.join('') === source) {
    return [];
  }
  const { sourceOffsets, analysis: retypedAnalysis } = restoreLongOptions(analyzeRetypedTexts(texts, manual), source);
  const getSourceOffset = (offset: number): number => sourceOffsets[offset] ?? source.length;
  const knownKeys = new Set(knownRisks.map(getRiskKey));
  return findRisks(retypedAnalysis)
    .map((risk) => ({
      ...risk,
      reason: `${RETYPED_CONDITION} ${risk.reason}`,
      span: { start: getSourceOffset(risk.span.start), end: getSourceOffset(risk.span.end) },
    }))
    .filter((risk) => !knownKeys.has(getRiskKey(risk)));
}
