import { advanceOffset } from '../../../filesystem/utf8';
import { BacktrackingMatcher } from './backtracking-matcher';
import { compileLinearPattern, compilePerlPattern } from './linear-patterns';
import { parseRegex } from './parse-regex';
import type { MatchOptions, Pattern, PatternResult } from './pattern';
import { combineNodes, escapeLiteral, isExpressibleInRe2, PATTERN_TOO_BIG_MESSAGE, type RegexNode } from './regex-node';

export type PatternSyntax = 'basic' | 'extended' | 'fixed' | 'perl';

export interface PatternOptions extends MatchOptions {
  syntax: PatternSyntax;
  /** What a match has to cover. */
  extent: 'substring' | 'word' | 'line';
}

type CompileResult = { pattern: Pattern; warnings: string[] } | { error: string };

/** The error for a Perl pattern that RE2 rejects, but that may be valid. */
export const UNSIMULATED_PERL_SYNTAX = 'Perl syntax is not simulated';

/** The errors that PCRE also reports, keyed by a fragment of the message of RE2. */
const PCRE_MESSAGES = new Map([
  ['missing closing )', 'missing closing parenthesis'],
  ['unexpected )', 'unmatched closing parenthesis'],
  ['missing closing ]', 'missing terminating ] for character class'],
  ['missing argument to repetition operator', 'quantifier does not follow a repeatable item'],
]);

const NEVER_MATCHING_PATTERN: Pattern = {
  hasCandidateMatch: () => false,
  isMatch: () => false,
  findMatch: () => undefined,
};

/** Runs `matcher` only at the positions where `candidates` finds a match. */
function verifyCandidates(candidates: Pattern, matcher: BacktrackingMatcher): Pattern {
  const findMatch: Pattern['findMatch'] = (line, offset) => {
    let start = candidates.findMatch(line, offset)?.start;
    while (start !== undefined) {
      const end = matcher.findLongestMatch(line, start)?.end;
      if (end !== undefined) {
        return { start, end };
      }
      start = start < line.length ? candidates.findMatch(line, advanceOffset(line, start))?.start : undefined;
    }
    return undefined;
  };
  return {
    hasCandidateMatch: candidates.hasCandidateMatch,
    isMatch: (line) => findMatch(line, 0) !== undefined,
    findMatch,
  };
}

function requireWholeLine(node: RegexNode): RegexNode {
  return combineNodes('sequence', [{ kind: 'line-start' }, node, { kind: 'line-end' }]);
}

function requireWholeWord(node: RegexNode): RegexNode {
  return combineNodes('sequence', [
    { kind: 'word-edge', isMatch: (isWordBefore) => !isWordBefore },
    node,
    { kind: 'word-edge', isMatch: (_isWordBefore, isWordAfter) => !isWordAfter },
  ]);
}

function compileNode(root: RegexNode, options: PatternOptions): PatternResult {
  const { extent, shouldIgnoreCase, consumeSteps } = options;
  const node = extent === 'line' ? requireWholeLine(root) : root;
  const exactNode = extent === 'word' ? requireWholeWord(node) : node;
  const pattern = compileLinearPattern(node, options);
  return 'error' in pattern || isExpressibleInRe2(exactNode)
    ? pattern
    : verifyCandidates(pattern, new BacktrackingMatcher(exactNode, shouldIgnoreCase, consumeSteps));
}

function describePerlError(re2Message: string): string {
  return [...PCRE_MESSAGES].find(([fragment]) => re2Message.includes(fragment))?.[1] ?? UNSIMULATED_PERL_SYNTAX;
}

function compilePerlPatterns(sources: readonly string[], options: PatternOptions): CompileResult {
  const source = `(?:${sources.join('|')})`;
  const sourcesByExtent = { substring: source, word: `\\b${source}\\b`, line: `^${source}$` };
  const pattern = compilePerlPattern(sourcesByExtent[options.extent], options);
  return 'error' in pattern ? { error: describePerlError(pattern.error) } : { pattern, warnings: [] };
}

/** Compiles a pattern that matches wherever any of `sources` does. */
export function compilePatterns(sources: readonly string[], options: PatternOptions): CompileResult {
  const { syntax } = options;
  if (sources.length === 0) {
    return { pattern: NEVER_MATCHING_PATTERN, warnings: [] };
  }
  if (syntax === 'perl') {
    return compilePerlPatterns(sources, options);
  }
  const results = sources.map((source) =>
    parseRegex(syntax === 'fixed' ? escapeLiteral(source) : source, syntax !== 'basic'),
  );
  const error = results.find((result) => result.error)?.error;
  if (error) {
    return { error };
  }
  const nodes = results.map(({ node }) => node);
  const pattern = compileNode(combineNodes('alternation', nodes), options);
  return 'error' in pattern
    ? { error: PATTERN_TOO_BIG_MESSAGE }
    : { pattern, warnings: results.flatMap(({ warnings }) => warnings) };
}
