import { RE2JS } from 're2js';

import { advanceOffset } from '../../../filesystem/utf8';
import { BacktrackingMatcher } from './backtracking-matcher';
import { compileRe2 } from './compile-re2';
import { parseRegex } from './parse-regex';
import type { MatchOptions } from './pattern';
import { formatRe2Source, isExpressibleInRe2, type RegexNode } from './regex-node';

/** `groups` holds the whole match and then each group, or nothing if there is no match. */
type GroupResult = { groups: string[] } | { error: string };

interface GroupSearch extends Pick<MatchOptions, 'consumeSteps'> {
  node: RegexNode;
  /** Starts at 0, the number of the whole match. */
  groupNumbers: readonly number[];
  text: string;
}

const STEPS_PER_SEARCHED_CHARACTER = 0.02;

function matchWithRe2({ node, groupNumbers, text, consumeSteps }: GroupSearch): GroupResult {
  const regex = compileRe2(formatRe2Source(node, true), RE2JS.LONGEST_MATCH | RE2JS.DOTALL);
  if ('error' in regex) {
    return regex;
  }
  consumeSteps(regex.programSize() * (1 + text.length * STEPS_PER_SEARCHED_CHARACTER));
  const matcher = regex.matcher(text);
  return { groups: matcher.find() ? groupNumbers.map((groupNumber) => matcher.group(groupNumber) ?? '') : [] };
}

function matchWithBacktracking({ node, groupNumbers, text, consumeSteps }: GroupSearch): GroupResult {
  const matcher = new BacktrackingMatcher({ kind: 'group', groupNumber: 0, body: node }, false, consumeSteps);
  for (let start = 0; start <= text.length; start = advanceOffset(text, start)) {
    const match = matcher.findLongestMatch(text, start);
    if (match) {
      return { groups: groupNumbers.map((groupNumber) => match.captures.get(groupNumber) ?? '') };
    }
  }
  return { groups: [] };
}

/** Searches `text` for the extended expression `pattern`. As regcomp(3) does, it rejects what grep only warns about. */
export function matchGroups(pattern: string, text: string, consumeSteps: MatchOptions['consumeSteps']): GroupResult {
  const { node, groupCount, warnings, error = warnings[0] } = parseRegex(pattern, true);
  if (error !== undefined) {
    return { error };
  }
  const groupNumbers = Array.from({ length: groupCount + 1 }, (_group, index) => index);
  const search = { node, groupNumbers, text, consumeSteps };
  return isExpressibleInRe2(node) ? matchWithRe2(search) : matchWithBacktracking(search);
}
