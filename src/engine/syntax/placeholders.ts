import { listMatches, type Span } from './span';

/** Excludes two forms of real redirection: `cat <a.iso>/dev/sdb` by its target, and `sort <a.txt>b` by its source. */
const PLACEHOLDER_PATTERN =
  /(?<![<\\])<[\p{L}\d_.][\p{L}\d_ .,:/@=#*+|-]{0,78}(?<![ |])>(?!\/dev\/|\/etc\/|~|\$HOME|(?<=\.[a-z]{2,4}>)\w)/gu;
/** In `sort <in.txt 2>errors.txt`, the `>` belongs to a descriptor. */
const DESCRIPTOR_SUFFIX_PATTERN = / [12]>$/;
/** In `<a|b>`, the bar separates alternatives. Next to a space it may be a pipe, which must stay visible. */
const PIPELINE_PATTERN = /\|.* | .*\|/;

/** Returns the spans of documentation placeholders such as `<your-repo>`, which bash would read as redirections. */
export function findPlaceholders(source: string): Span[] {
  if (!source.includes('<')) {
    return [];
  }
  return listMatches(source, PLACEHOLDER_PATTERN)
    .filter(({ text }) => !DESCRIPTOR_SUFFIX_PATTERN.test(text) && !PIPELINE_PATTERN.test(text))
    .map(({ span }) => span);
}
