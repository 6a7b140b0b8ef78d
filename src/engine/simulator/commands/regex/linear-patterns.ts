import { RE2JS } from 're2js';

import { compileRe2 } from './compile-re2';
import { estimateStateCount } from './estimate-state-count';
import { parseRegex } from './parse-regex';
import type { MatchOptions, Pattern, PatternResult } from './pattern';
import { formatRe2Source, type RegexNode } from './regex-node';

const TESTED_CHARACTERS_PER_STEP = 256;
/** Locating a match takes RE2 several times as long as testing for one. */
const SEARCHED_CHARACTERS_PER_STEP = 64;
const STATE_UPDATES_PER_STEP = 50;
const STEPS_PER_BUILT_STATE = 2;
/** With more states, testing a whole text before its lines would consume steps for the same states twice. */
const MAX_PREFILTER_STATE_COUNT = 1024;
const NATIVE_COMPARISONS_PER_STEP = 5000;
/** The limit of RE2, which reports a larger count as an error. */
const MAX_REPETITION_COUNT = 1000;
/** The line length from which every state of a pattern is assumed to be active at once. */
const SATURATING_LINE_LENGTH = 400;

function compileLiteral(literal: string): Pattern {
  const isMatch = (text: string): boolean => text.includes(literal);
  return {
    hasCandidateMatch: isMatch,
    isMatch,
    findMatch: (line, offset) => {
      const start = line.indexOf(literal, offset);
      return start === -1 ? undefined : { start, end: start + literal.length };
    },
  };
}

/** Returns the number of characters in every match of `node`, or Infinity if `node` contains a choice. */
function getFixedLength(node: RegexNode): number {
  switch (node.kind) {
    case 'literal':
      return Array.from(node.text).length;
    case 'set':
      return 1;
    case 'line-start':
    case 'line-end':
    case 'word-edge':
      return 0;
    case 'repetition': {
      const { body, minCount, maxCount } = node;
      return body.kind === 'set' && minCount === maxCount && maxCount <= MAX_REPETITION_COUNT ? maxCount : Infinity;
    }
    case 'sequence':
      return node.children.reduce((length, child) => length + getFixedLength(child), 0);
    default:
      return Infinity;
  }
}

/**
 * Uses a RegExp, which is much faster than RE2 without a JIT compiler and cannot backtrack within a branch of fixed
 * length. The longest branch is tried first, which yields the match that POSIX requires.
 */
function compileFixedLengthBranches(
  branches: readonly RegexNode[],
  { shouldIgnoreCase, consumeSteps }: MatchOptions,
): Pattern {
  const orderedBranches = [...branches].sort((left, right) => getFixedLength(right) - getFixedLength(left));
  const source = orderedBranches.map((branch) => formatRe2Source(branch)).join('|');
  const flags = shouldIgnoreCase ? 'isu' : 'su';
  const textRegExp = new RegExp(source, `m${flags}`);
  const lineRegExp = new RegExp(source, `g${flags}`);
  const totalLength = branches.reduce((length, branch) => length + getFixedLength(branch), 0);
  const consumeSearchSteps = (length: number): void =>
    consumeSteps((length * totalLength) / NATIVE_COMPARISONS_PER_STEP);
  const hasCandidateMatch = (text: string): boolean => {
    consumeSearchSteps(text.length);
    return textRegExp.test(text);
  };
  const findMatch: Pattern['findMatch'] = (line, offset) => {
    lineRegExp.lastIndex = offset;
    const match = lineRegExp.exec(line);
    consumeSearchSteps((match?.index ?? line.length) - offset);
    return match ? { start: match.index, end: lineRegExp.lastIndex } : undefined;
  };
  return { hasCandidateMatch, isMatch: (line) => findMatch(line, 0) !== undefined, findMatch };
}

/**
 * RE2 cannot be interrupted, so its steps are consumed in advance. Each character updates every active state, and the
 * number of active states can grow along a line up to `programSize`.
 */
function estimateUpdateSteps(text: string, programSize: number): number {
  const weightedLength = text
    .split('\n')
    .reduce((total, { length }) => total + length * Math.min(1, length / SATURATING_LINE_LENGTH), 0);
  return (weightedLength * programSize) / STATE_UPDATES_PER_STEP;
}

/** `node` is the parse of `source`, or an approximation of it. */
function compileRe2Pattern(
  source: string,
  node: RegexNode,
  flags: number,
  { shouldIgnoreCase, consumeSteps }: MatchOptions,
): PatternResult {
  const regex = compileRe2(source, flags | (shouldIgnoreCase ? RE2JS.CASE_INSENSITIVE : 0));
  if ('error' in regex) {
    return regex;
  }
  const programSize = regex.programSize();
  consumeSteps(programSize);
  let unbuiltStateCount = estimateStateCount(node);
  const isMatch = (text: string): boolean => {
    // RE2 builds its DFA lazily, at most one state for each character.
    const builtStateCount = Math.min(unbuiltStateCount, text.length);
    unbuiltStateCount -= builtStateCount;
    consumeSteps(builtStateCount * STEPS_PER_BUILT_STATE);
    consumeSteps(text.length / TESTED_CHARACTERS_PER_STEP + estimateUpdateSteps(text, programSize));
    return regex.test(text);
  };
  const shouldTestWholeText = (flags & RE2JS.MULTILINE) !== 0 && unbuiltStateCount <= MAX_PREFILTER_STATE_COUNT;
  return {
    hasCandidateMatch: shouldTestWholeText ? isMatch : () => true,
    isMatch,
    findMatch: (line, offset) => {
      consumeSteps(
        (line.length - offset) / SEARCHED_CHARACTERS_PER_STEP + estimateUpdateSteps(line.slice(offset), programSize),
      );
      const matcher = regex.matcher(line);
      return matcher.find(offset) ? { start: matcher.start(), end: matcher.end() } : undefined;
    },
  };
}

/**
 * Each search takes linear time. The result is exact if `isExpressibleInRe2(node)`, and otherwise matches a superset.
 * Fails if `node` exceeds the size limits of RE2.
 */
export function compileLinearPattern(node: RegexNode, options: MatchOptions): PatternResult {
  if (node.kind === 'literal' && !options.shouldIgnoreCase) {
    return compileLiteral(node.text);
  }
  const branches = node.kind === 'alternation' ? node.children : [node];
  return branches.every((branch) => getFixedLength(branch) !== Infinity)
    ? compileFixedLengthBranches(branches, options)
    : compileRe2Pattern(formatRe2Source(node), node, RE2JS.LONGEST_MATCH | RE2JS.MULTILINE | RE2JS.DOTALL, options);
}

/** Fails if `source` is invalid, or uses a part of Perl's syntax that RE2 lacks. */
export function compilePerlPattern(source: string, options: MatchOptions): PatternResult {
  return compileRe2Pattern(source, parseRegex(source, true).node, RE2JS.LOOKBEHINDS, options);
}
