import { joinTokens } from '@/engine/grading/exercise-lines';
import { type HighlightedToken, highlightSource } from '@/engine/syntax/highlight';

export type CodeSegment = Pick<HighlightedToken, 'text' | 'role'>;

/** Highlights the line that `tokens` form, and returns the segments of each token. */
export function highlightTokens(tokens: readonly string[]): CodeSegment[][] {
  const line = joinTokens(tokens);
  const lineSegments = highlightSource(line);
  return tokens.map((token, index) => {
    const end = joinTokens(tokens.slice(0, index + 1)).length;
    const start = end - token.length;
    return lineSegments
      .map(({ span, role }) => ({ text: line.slice(Math.max(span.start, start), Math.min(span.end, end)), role }))
      .filter(({ text }) => text !== '');
  });
}
