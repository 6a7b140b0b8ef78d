import type { Span } from '../../../syntax/span';

export interface Pattern {
  /** A fast filter for a text of many lines. If it returns false, no line of `text` matches. */
  hasCandidateMatch: (text: string) => boolean;
  isMatch: (line: string) => boolean;
  /** Returns the leftmost match that starts at or after `offset`. */
  findMatch: (line: string, offset: number) => Span | undefined;
}

export type PatternResult = Pattern | { error: string };

export interface MatchOptions {
  shouldIgnoreCase: boolean;
  consumeSteps: (stepCount: number) => void;
}
