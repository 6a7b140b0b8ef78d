import type { ScriptAnalysis } from '../invocation/script-analysis';
import { type HighlightedToken, highlightScript } from '../syntax/highlight';
import { maskSpans } from '../syntax/span';
import type { SourceToken } from './explanation';
import type { ParsedPaste } from './paste/parse-paste';
import type { SeverityMap } from './severity-map';

const ERROR_TOKEN_PATTERN = /^(?:[a-z]+|[^])/u;

/** Splits `token` wherever the result of `getKey` changes from one offset to the next. */
function splitToken(token: HighlightedToken, source: string, getKey: (offset: number) => string): HighlightedToken[] {
  const tokens: HighlightedToken[] = [];
  let { start } = token.span;
  for (let end = start + 1; end <= token.span.end; end += 1) {
    if (end === token.span.end || getKey(end) !== getKey(start)) {
      tokens.push({ role: token.role, text: source.slice(start, end), span: { start, end } });
      start = end;
    }
  }
  return tokens;
}

/** Returns highlighted tokens that cover the source, split at whitespace, at risk spans and at a parse error. */
export function annotateSource(paste: ParsedPaste, analysis: ScriptAnalysis, severityMap: SeverityMap): SourceToken[] {
  const { source, script, error } = paste;
  const decorationSpans = paste.decorations.map(({ span }) => span);
  const code = maskSpans(source, decorationSpans, ' ');
  const nameWords = analysis.invocations.map(({ nameWord }) => nameWord);
  const errorStart = error?.position ?? source.length;
  const errorEnd = errorStart + (ERROR_TOKEN_PATTERN.exec(source.slice(errorStart))?.[0].length ?? 0);
  const isErrorOffset = (offset: number): boolean => errorStart <= offset && offset < errorEnd;
  const getKey = (offset: number): string => {
    if (isErrorOffset(offset)) {
      return 'error';
    }
    return source[offset] === ' ' || source[offset] === '\n' ? 'whitespace' : (severityMap[offset] ?? 'text');
  };

  return highlightScript(code, script, nameWords)
    .flatMap((token) => splitToken(token, source, getKey))
    .map(({ role, text, span }) => ({
      text,
      span,
      role: role === 'plain' && code[span.start] !== source[span.start] ? 'comment' : role,
      severity: text.includes('\n') ? undefined : severityMap[span.start],
      isErrorPosition: isErrorOffset(span.start),
    }));
}
