import type { Script, Word } from '../syntax/nodes';
import { type ParseResult, parseScript } from '../syntax/parse-script';
import { findPlaceholders } from '../syntax/placeholders';
import { flattenWordParts, isTextPart } from '../syntax/word-value';
import type { AnalysisOptions } from './script-analysis';

const OPENING_LENGTHS = { literal: 0, escape: 0, 'single-quoted': 1, 'ansi-c-quoted': 2 };

/**
 * Parses `words`, unquoted and joined by spaces, as the inner shell of `sh -c` or `eval` would. Spans in the result
 * index the outer source. The first `prefixLength` characters, such as `--command=`, are not code.
 */
export function parseShellCode(words: readonly Word[], { isVerbatim }: AnalysisOptions, prefixLength = 0): ParseResult {
  let code = '';
  const sourceOffsets: number[] = [];
  const parsedSubstitutions = new Map<number, Script>();
  for (const word of words) {
    let endOffset = word.span.start;
    for (const part of flattenWordParts(word)) {
      const text = isTextPart(part) ? part.value : part.text;
      const startOffset = part.span.start + (isTextPart(part) ? OPENING_LENGTHS[part.kind] : 0);
      for (let index = 0; index < text.length; index += 1) {
        sourceOffsets.push(startOffset + index);
      }
      if ('script' in part) {
        parsedSubstitutions.set(part.span.start, part.script);
      }
      code += text;
      endOffset = part.kind === 'escape' ? part.span.end : startOffset + text.length;
    }
    code += ' ';
    sourceOffsets.push(endOffset);
  }
  const source = code.slice(prefixLength, -1);
  const mapOffset = (offset: number): number => sourceOffsets[prefixLength + offset] ?? 0;
  return parseScript(source, {
    literalSpans: isVerbatim ? [] : findPlaceholders(source),
    mapOffset,
    parsedSubstitutions,
  });
}
