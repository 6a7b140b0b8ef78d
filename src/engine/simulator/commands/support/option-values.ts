import { getOptionValue, type Invocation, isOptionNamed } from '../../../invocation/invocation';
import type { CommandRun } from './define-command';
import type { Diagnostics } from './diagnostics';
import { quoteText } from './quoting';

/** An option whose value is one of a few keywords. */
export interface KeywordOption<Keyword extends string> {
  name: string;
  /** Groups of synonyms, in the order of the error message. The first of each group is canonical. */
  keywords: readonly (readonly [Keyword, ...string[]])[];
  /** The meaning of the option without a value. */
  impliedKeyword?: Keyword;
  /** Replaces `name` in the error message. */
  label?: string;
  /** Printed after the list of valid keywords. */
  usageLine?: string;
}

const INVALID_KEYWORD_EXIT_CODE = 1;

/** Returns the member of `names` that occurs last in `invocation`, for options that override each other. */
export function findLastOption<Name extends string>(invocation: Invocation, names: readonly Name[]): Name | undefined {
  return invocation.options.flatMap((option) => names.filter((name) => isOptionNamed(option, name))).at(-1);
}

/** Follows gnulib's `argmatch`, which accepts an unambiguous prefix. Returns undefined after reporting an error. */
export function matchKeyword<Keyword extends string>(
  value: string,
  { name, keywords, label = name, usageLine }: KeywordOption<Keyword>,
  diagnostics: Diagnostics,
): Keyword | undefined {
  const candidates = keywords.filter((synonyms) => synonyms.some((keyword) => keyword.startsWith(value)));
  const match = candidates.length === 1 ? candidates[0] : candidates.find((synonyms) => synonyms.includes(value));
  if (!match) {
    const lines = [
      `${candidates.length === 0 ? 'invalid' : 'ambiguous'} argument ${quoteText(value)} for ${quoteText(label)}`,
      'Valid arguments are:',
      ...keywords.map((synonyms) => `  - ${synonyms.map(quoteText).join(', ')}`),
      ...(usageLine ? [usageLine] : []),
    ];
    diagnostics.reportUsageError(lines.join('\n'), INVALID_KEYWORD_EXIT_CODE);
  }
  return match?.[0];
}

/** Returns the keyword of the last occurrence of the option. Returns undefined if it is absent or invalid. */
export function readKeyword<Keyword extends string>(
  keywordOption: KeywordOption<Keyword>,
  { invocation, diagnostics }: CommandRun,
): Keyword | undefined {
  const option = invocation.options.findLast((candidate) => isOptionNamed(candidate, keywordOption.name));
  if (!option) {
    return undefined;
  }
  return option.value === undefined
    ? keywordOption.impliedKeyword
    : matchKeyword(option.value, keywordOption, diagnostics);
}

/** Returns undefined unless `text` is a non-negative decimal integer. */
export function parseCount(text: string): number | undefined {
  return /^\s*\+?\d+$/.test(text) ? Number(text) : undefined;
}

/** Returns the value of the option `name` as a count. Returns undefined if it is absent, or after reporting an error. */
export function readCount(
  name: string,
  describeInvalidValue: (text: string) => string,
  { invocation, diagnostics }: CommandRun,
): number | undefined {
  const text = getOptionValue(invocation, name);
  const count = parseCount(text ?? '');
  if (text !== undefined && count === undefined) {
    diagnostics.reportError(describeInvalidValue(text));
  }
  return count;
}
