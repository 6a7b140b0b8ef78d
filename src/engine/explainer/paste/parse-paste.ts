import type { Script } from '../../syntax/nodes';
import { type ParseResult, parseScript } from '../../syntax/parse-script';
import { findPlaceholders } from '../../syntax/placeholders';
import { containsSpan, maskSpans, type Span } from '../../syntax/span';
import { walkScript } from '../../syntax/walk-script';
import { type Decoration, findDecorations } from './find-decorations';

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

function listMultilineWordSpans(script: Script): Span[] {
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

/** Parses text as it is copied from documentation. Offsets are those of `source`. */
export function parsePaste(source: string): ParsedPaste {
  const paste = parseWithoutDecorations(source, findDecorations(source));
  if (paste.decorations.length === 0 || paste.error) {
    return paste;
  }
  // Inside a here-document or a multi-line string, a leading `$` or `-` is content.
  const wordSpans = listMultilineWordSpans(paste.script);
  const decorations = paste.decorations.filter(({ span }) => !wordSpans.some((word) => containsSpan(word, span)));
  return decorations.length === paste.decorations.length ? paste : parseWithoutDecorations(source, decorations);
}
