import { listMatches, type Span } from './span';

/** Excludes two forms of real redirection: `cat <a.iso>/dev/sdb` by its target, and `sort <a.txt>b` by its source. */
const ANGLE_PLACEHOLDER_PATTERN =
  /(?<![<\\])<[\p{L}\d_.][\p{L}\d_ .,:/@=#*+|-]{0,78}(?<![ |])>(?!\/dev\/|\/etc\/|~|\$HOME|(?<=\.[a-z]{2,4}>)\w)/u;
/** In `sort <in.txt 2>errors.txt`, the `>` belongs to a descriptor. */
const DESCRIPTOR_SUFFIX_PATTERN = / [12]>$/;
/** In `<a|b>`, the bar separates alternatives. Next to a space it may be a pipe, which must stay visible. */
const PIPELINE_PATTERN = /\|.* | .*\|/;
/** In `numpy<2 pandas>=1`, the brackets belong to two version constraints. */
const VERSION_PREFIX_PATTERN = /^<[\d.]+[ ,]/;

/** Matches `[APP_NAME]`, `[your-name]` and `{{project-name}}`, and not a glob such as `[A-Z]` or `[ABCD]*`. */
const BRACKET_PLACEHOLDER_PATTERN =
  /\[(?<![\w*]\[)(?:[A-Z]{2}[A-Z_ -]{2,40}|your[\w -]{1,40})\](?!\*)|\{\{(?<!\$\{\{) ?[A-Za-z][\w/-]{1,40} ?\}\}/;
/** Matches `[my-host]` and `[branch]`, and neither the glob `[aeiou]` nor the extra in `pip install .[dev-tools]`. */
const LOWERCASE_PLACEHOLDER_PATTERN =
  /\[(?<=[ @/:=]\[)(?:[a-z]{2,20}(?:[_-][a-z]{2,20}){1,4}|[a-z]{0,12}name|(?:arg|argument|branch|command|container|file|flag|host|option|parameter|path|port|query|remote|subcommand|url|user|version)s?)\](?!\*)/;
const PLACEHOLDER_PATTERN = new RegExp(
  `${ANGLE_PLACEHOLDER_PATTERN.source}|${BRACKET_PLACEHOLDER_PATTERN.source}|${LOWERCASE_PLACEHOLDER_PATTERN.source}`,
  'gu',
);

/** Returns the spans of documentation placeholders such as `<your-repo>`, which bash would read as shell syntax. */
export function findPlaceholders(source: string): Span[] {
  return listMatches(source, PLACEHOLDER_PATTERN)
    .filter(
      ({ text }) =>
        !DESCRIPTOR_SUFFIX_PATTERN.test(text) && !PIPELINE_PATTERN.test(text) && !VERSION_PREFIX_PATTERN.test(text),
    )
    .map(({ span }) => span);
}
