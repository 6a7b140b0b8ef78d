import type { Script } from '../../syntax/nodes';
import { type ParseResult, parseScript } from '../../syntax/parse-script';
import { findPlaceholders } from '../../syntax/placeholders';
import { containsSpan, maskSpans, type Span } from '../../syntax/span';
import { walkScript } from '../../syntax/walk-script';
import { type Decoration, findDecorations, findTranscriptDecorations } from './find-decorations';

export interface ParsedPaste extends ParseResult {
  source: string;
  decorations: Decoration[];
  placeholderSpans: Span[];
}

function parseWithoutDecorations(source: string, decorations: Decoration[]): ParsedPaste {
  const decorationSpans = decorations.map(({ span }) => span);
  const code = maskSpans(source, decorationSpans, ' ');
  const placeholderSpans = findPlaceholders(code);
  return { source, decorations, placeholderSpans, ...parseScript(code, { literalSpans: placeholderSpans }) };
}

export function listMultilineWordSpans(script: Script): Span[] {
  const spans: Span[] = [];
  walkScript(script, {
    visitWord({ text, span }) {
      if (text.includes('\n')) {
        spans.push(span);
      }
    },
  });
  return spans;
}

function parseDecoratedSource(source: string, candidates: Decoration[]): ParsedPaste {
  const paste = parseWithoutDecorations(source, candidates);
  if (candidates.length === 0 || paste.error) {
    return paste;
  }
  // Inside a here-document or a multi-line string, a leading `$` or `-` is content.
  const wordSpans = listMultilineWordSpans(paste.script);
  const decorations = candidates.filter(({ span }) => !wordSpans.some((word) => containsSpan(word, span)));
  return decorations.length === candidates.length ? paste : parseWithoutDecorations(source, decorations);
}

/** Parses text as it is copied from documentation or a terminal. Offsets are those of `source`. */
export function parsePaste(source: string): ParsedPaste {
  const paste = parseDecoratedSource(source, findDecorations(source));
  const { error, decorations } = paste;
  if (!error || !decorations.some(({ kind }) => kind === 'prompt')) {
    return paste;
  }
  // A syntax error on a line without a prompt shows that such lines are output.
  const candidates = findTranscriptDecorations(source);
  const errorSpan = { start: error.position, end: error.position };
  const isErrorInOutput = candidates.some(({ kind, span }) => kind === 'output' && containsSpan(span, errorSpan));
  return isErrorInOutput ? parseDecoratedSource(source, candidates) : paste;
}
