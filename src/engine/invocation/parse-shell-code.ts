import type { Script, Word } from '../syntax/nodes';
import { type ParseResult, parseScript } from '../syntax/parse-script';
import { findPlaceholders } from '../syntax/placeholders';
import { flattenWordParts, isTextPart, joinUnquotedTexts } from '../syntax/word-value';
import type { AnalysisOptions } from './script-analysis';

/** The offset of a text part's value from the start of the part. */
const OPENING_QUOTE_LENGTHS = { literal: 0, escape: 0, 'single-quoted': 1, 'ansi-c-quoted': 2 };

interface UnquotedCode {
  text: string;
  /** `sourceOffsets[index]` is the offset of `text[index]` in the outer source. The last item is the end offset. */
  sourceOffsets: number[];
  /** The substitutions that the outer shell runs, keyed by start offset. */
  parsedSubstitutions: Map<number, Script>;
}

function unquoteWords(words: readonly Word[]): UnquotedCode {
  const sourceOffsets: number[] = [];
  const parsedSubstitutions = new Map<number, Script>();
  for (const word of words) {
    let endOffset = word.span.start;
    for (const part of flattenWordParts(word)) {
      const { length } = isTextPart(part) ? part.value : part.text;
      const startOffset = part.span.start + (isTextPart(part) ? OPENING_QUOTE_LENGTHS[part.kind] : 0);
      for (let index = 0; index < length; index += 1) {
        sourceOffsets.push(startOffset + index);
      }
      if ('script' in part) {
        parsedSubstitutions.set(part.span.start, part.script);
      }
      endOffset = part.kind === 'escape' ? part.span.end : startOffset + length;
    }
    sourceOffsets.push(endOffset);
  }
  return { text: joinUnquotedTexts(words), sourceOffsets, parsedSubstitutions };
}

/**
 * Parses `words`, unquoted and joined by spaces, as the inner shell of `sh -c` or `eval` would. Spans in the result
 * index the outer source. The first `prefixLength` characters, such as `--command=`, are not code.
 */
export function parseShellCode(words: readonly Word[], { isVerbatim }: AnalysisOptions, prefixLength = 0): ParseResult {
  const { text, sourceOffsets, parsedSubstitutions } = unquoteWords(words);
  const source = text.slice(prefixLength);
  return parseScript(source, {
    literalSpans: isVerbatim ? [] : findPlaceholders(source),
    mapOffset: (offset) => sourceOffsets[prefixLength + offset] ?? 0,
    parsedSubstitutions,
  });
}
