import type { ScriptAnalysis } from '../invocation/script-analysis';
import { listCharacterRoles, type SyntaxRole } from '../syntax/highlight';
import { maskSpans, splitIntoSpans } from '../syntax/span';
import type { SourceToken } from './explanation';
import type { ParsedPaste } from './paste/parse-paste';
import type { SeverityMap } from './severity-map';

const ERROR_TOKEN_PATTERN = /^(?:[a-z]+|[^])/u;

function isWhitespace(character: string | undefined): boolean {
  return character === ' ' || character === '\n';
}

/**
 * Returns tokens that cover the source, split at whitespace, at risk spans and at a parse error. Syntax is highlighted
 * up to `endOffset`.
 */
export function annotateSource(
  paste: ParsedPaste,
  analysis: ScriptAnalysis,
  severityMap: SeverityMap,
  endOffset: number,
): SourceToken[] {
  const { source, script, error } = paste;
  const decorationSpans = paste.decorations.map(({ span }) => span);
  const code = maskSpans(source, decorationSpans, ' ');
  const wrappedNameWords = analysis.invocations.filter(({ wrapper }) => wrapper).map(({ nameWord }) => nameWord);
  const plainRoles = new Array<SyntaxRole>(source.length - endOffset).fill('plain');
  const roles = listCharacterRoles(code.slice(0, endOffset), script, wrappedNameWords).concat(plainRoles);
  const errorStart = error?.position ?? source.length;
  const errorEnd = errorStart + (ERROR_TOKEN_PATTERN.exec(source.slice(errorStart))?.[0].length ?? 0);
  const isTokenStart = (offset: number): boolean =>
    roles[offset] !== roles[offset - 1] ||
    severityMap[offset] !== severityMap[offset - 1] ||
    isWhitespace(source[offset]) !== isWhitespace(source[offset - 1]) ||
    offset === errorStart ||
    offset === errorEnd;

  return splitIntoSpans(source.length, isTokenStart).map((span) => {
    const { start, end } = span;
    const text = source.slice(start, end);
    const isDecoration = code[start] !== source[start];
    return {
      text,
      span,
      role: isDecoration ? 'comment' : (roles[start] ?? 'plain'),
      severity: text.includes('\n') ? undefined : severityMap[start],
      isErrorPosition: errorStart <= start && start < errorEnd,
    };
  });
}
