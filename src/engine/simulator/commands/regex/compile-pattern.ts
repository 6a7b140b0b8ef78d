import { RE2JS, RE2JSException } from 're2js';

import type { Span } from '../../../syntax/span';
import { BacktrackingMatcher } from './backtracking-matcher';
import { parseRegex } from './parse-regex';
import {
  combineNodes,
  escapeLiteral,
  formatRe2Source,
  isExpressibleInRe2,
  PATTERN_TOO_BIG_MESSAGE,
  type RegexNode,
} from './regex-node';

export type PatternSyntax = 'basic' | 'extended' | 'fixed' | 'perl';

export interface PatternOptions {
  syntax: PatternSyntax;
  /** What a match has to cover. */
  extent: 'substring' | 'word' | 'line';
  shouldIgnoreCase: boolean;
  consumeSteps: (stepCount: number) => void;
}

export interface Pattern {
  /** A fast filter for a text of many lines. If it returns false, no line of `text` matches. */
  mayMatch: (text: string) => boolean;
  isMatch: (line: string) => boolean;
  /** Returns the leftmost match that starts at or after `offset`. */
  findMatch: (line: string, offset: number) => Span | undefined;
}

type CompileResult = { pattern: Pattern; warnings: string[] } | { error: string };

const NEVER_MATCHING_PATTERN: Pattern = { mayMatch: () => false, isMatch: () => false, findMatch: () => undefined };

function compileLiteral(literal: string): Pattern {
  const isMatch = (text: string): boolean => text.includes(literal);
  return {
    mayMatch: isMatch,
    isMatch,
    findMatch: (line, offset) => {
      const start = line.indexOf(literal, offset);
      return start === -1 ? undefined : { start, end: start + literal.length };
    },
  };
}

function compileCaselessLiteral(literal: string): Pattern {
  const regExp = new RegExp(escapeLiteral(literal), 'gi');
  const findMatch: Pattern['findMatch'] = (line, offset) => {
    regExp.lastIndex = offset;
    return regExp.test(line) ? { start: regExp.lastIndex - literal.length, end: regExp.lastIndex } : undefined;
  };
  const isMatch = (text: string): boolean => findMatch(text, 0) !== undefined;
  return { mayMatch: isMatch, isMatch, findMatch };
}

/** Returns undefined if RE2 rejects `source`. */
function compileRe2(source: string, flags: number, shouldIgnoreCase: boolean): Pattern | undefined {
  let regex: RE2JS;
  try {
    regex = RE2JS.compile(source, flags | (shouldIgnoreCase ? RE2JS.CASE_INSENSITIVE : 0));
  } catch (error) {
    if (error instanceof RE2JSException) {
      return undefined;
    }
    throw error;
  }
  const isMatch = (text: string): boolean => regex.test(text);
  return {
    mayMatch: flags & RE2JS.MULTILINE ? isMatch : () => true,
    isMatch,
    findMatch: (line, offset) => {
      const matcher = regex.matcher(line);
      return matcher.find(offset) ? { start: matcher.start(), end: matcher.end() } : undefined;
    },
  };
}

/** The result runs in linear time. It is exact if `isExpressibleInRe2(node)`, and otherwise matches a superset. */
function compileLinearPattern(node: RegexNode, shouldIgnoreCase: boolean): Pattern | undefined {
  if (node.kind === 'literal') {
    return shouldIgnoreCase ? compileCaselessLiteral(node.text) : compileLiteral(node.text);
  }
  return compileRe2(formatRe2Source(node), RE2JS.LONGEST_MATCH | RE2JS.MULTILINE | RE2JS.DOTALL, shouldIgnoreCase);
}

/** Returns the offset after the code point at `offset`. */
export function advanceOffset(text: string, offset: number): number {
  const [character = ' '] = text.slice(offset, offset + 2);
  return offset + character.length;
}

/** Runs `matcher` only at the positions where `candidates` finds a match. */
function verifyCandidates(candidates: Pattern, matcher: BacktrackingMatcher): Pattern {
  const findMatch: Pattern['findMatch'] = (line, offset) => {
    let start = candidates.findMatch(line, offset)?.start;
    while (start !== undefined) {
      const end = matcher.findMatchEnd(line, start);
      if (end !== undefined) {
        return { start, end };
      }
      start = start < line.length ? candidates.findMatch(line, advanceOffset(line, start))?.start : undefined;
    }
    return undefined;
  };
  return { mayMatch: candidates.mayMatch, isMatch: (line) => findMatch(line, 0) !== undefined, findMatch };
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

function compileNode(root: RegexNode, { extent, shouldIgnoreCase, consumeSteps }: PatternOptions): Pattern | undefined {
  const node = extent === 'line' ? requireWholeLine(root) : root;
  const exactNode = extent === 'word' ? requireWholeWord(node) : node;
  const pattern = compileLinearPattern(node, shouldIgnoreCase);
  return !pattern || isExpressibleInRe2(exactNode)
    ? pattern
    : verifyCandidates(pattern, new BacktrackingMatcher(exactNode, shouldIgnoreCase, consumeSteps));
}

/** RE2's syntax is a subset of Perl's, so an error may also mean that the pattern is valid but unsupported. */
function compilePerlPatterns(sources: readonly string[], { extent, shouldIgnoreCase }: PatternOptions): CompileResult {
  const source = `(?:${sources.join('|')})`;
  const sourcesByExtent = { substring: source, word: `\\b${source}\\b`, line: `^${source}$` };
  const pattern = compileRe2(sourcesByExtent[extent], RE2JS.LOOKBEHINDS, shouldIgnoreCase);
  return pattern ? { pattern, warnings: [] } : { error: 'Unsupported Perl syntax' };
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
  return pattern
    ? { pattern, warnings: results.flatMap(({ warnings }) => warnings) }
    : { error: PATTERN_TOO_BIG_MESSAGE };
}
