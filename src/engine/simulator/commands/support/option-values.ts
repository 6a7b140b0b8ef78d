import { getOptionValues, hasAnyName, type Invocation, isOptionNamed } from '../../../invocation/invocation';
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

/** The values of `--color` and similar options. */
export const WHEN_KEYWORDS = [
  ['always', 'yes', 'force'],
  ['never', 'no', 'none'],
  ['auto', 'tty', 'if-tty'],
] as const;

const INVALID_KEYWORD_EXIT_CODE = 1;

/** Returns the member of `names` that occurs last in `invocation`, for options that override each other. */
export function findLastOption<Name extends string>(invocation: Invocation, names: readonly Name[]): Name | undefined {
  const option = invocation.options.findLast((candidate) => hasAnyName(candidate, names));
  return option && names.find((name) => isOptionNamed(option, name));
}

/** Returns the value in `valuesByOption` for the option that occurs last, or undefined if none occurs. */
export function selectByLastOption<const Value>(
  invocation: Invocation,
  valuesByOption: Readonly<Record<string, Value>>,
): Value | undefined {
  const name = findLastOption(invocation, Object.keys(valuesByOption));
  return name === undefined ? undefined : valuesByOption[name];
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

/** Returns the keyword of the last occurrence of the option, or undefined if it is absent or any occurrence is invalid. */
export function readKeyword<Keyword extends string>(
  keywordOption: KeywordOption<Keyword>,
  { invocation, diagnostics }: CommandRun,
): Keyword | undefined {
  let keyword: Keyword | undefined;
  for (const { value } of invocation.options.filter((option) => isOptionNamed(option, keywordOption.name))) {
    keyword = value === undefined ? keywordOption.impliedKeyword : matchKeyword(value, keywordOption, diagnostics);
    if (keyword === undefined) {
      break;
    }
  }
  return keyword;
}

/** Returns undefined unless `text` is a non-negative decimal integer. */
export function parseCount(text: string): number | undefined {
  return /^\s*\+?\d+$/.test(text) ? Number(text) : undefined;
}

/** Returns the last value of the option `name` as a count, or undefined if it is absent or any value is invalid. */
export function readCount(
  name: string,
  describeInvalidValue: (text: string) => string,
  { invocation, diagnostics }: CommandRun,
): number | undefined {
  const texts = getOptionValues(invocation, name);
  const invalidText = texts.find((text) => parseCount(text) === undefined);
  if (invalidText !== undefined) {
    diagnostics.reportFatalError(describeInvalidValue(invalidText));
    return undefined;
  }
  return parseCount(texts.at(-1) ?? '');
}
