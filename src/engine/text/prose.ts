import { revealBlankText, revealHiddenCharacters } from './hidden-characters';

/** Prose is user-facing text in which code stands between backticks, as in a CommonMark code span. */
export interface ProseSegment {
  text: string;
  isCode: boolean;
}

const CODE_SPAN_PATTERN = /(`+)([^`]|[^`][^]*?[^`])\1(?!`)/g;
/** Printable ASCII without a backtick or a leading space. */
const PLAIN_CODE_PATTERN = /^(?! )[ -_a-~]+$/;
const MAX_CODE_LENGTH = 48;
const MAX_LISTED_ITEM_COUNT = 3;

export function parseProse(prose: string): ProseSegment[] {
  const segments: ProseSegment[] = [];
  let offset = 0;
  for (const match of prose.matchAll(CODE_SPAN_PATTERN)) {
    const [codeSpan, fence = '', code = ''] = match;
    segments.push({ text: prose.slice(offset, match.index), isCode: false });
    segments.push({ text: fence.length > 1 ? code.slice(1, -1) : code, isCode: true });
    offset = match.index + codeSpan.length;
  }
  segments.push({ text: prose.slice(offset), isCode: false });
  return segments.filter(({ text }) => text !== '');
}

/** Removes the middle of a long text, because the end of a path or URL is as informative as its start. */
export function abbreviateText(text: string): string {
  if (text.length <= MAX_CODE_LENGTH) {
    return text;
  }
  const characters = Array.from(text);
  const halfLength = MAX_CODE_LENGTH / 2;
  return characters.length <= MAX_CODE_LENGTH
    ? text
    : `${characters.slice(0, halfLength).join('')}…${characters.slice(1 - halfLength).join('')}`;
}

/** Embeds arbitrary `text` in prose as one line of code. Backticks in `text` cannot end the span. */
export function formatCode(text: string): string {
  if (text.length <= MAX_CODE_LENGTH && PLAIN_CODE_PATTERN.test(text)) {
    return `\`${text}\``;
  }
  const code = revealHiddenCharacters(abbreviateText(revealBlankText(text).replace(/[\t\n\r]+ */g, ' '))) || '""';
  if (!code.includes('`')) {
    return `\`${code}\``;
  }
  const fence = '`'.repeat(code.split('`').length);
  return `${fence} ${code} ${fence}`;
}

/** Returns "a", "a and b" or "a, b and c". */
export function formatList(items: readonly string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}

export function formatCodeList(texts: readonly string[]): string {
  const items = texts.slice(0, MAX_LISTED_ITEM_COUNT).map(formatCode);
  const omittedCount = texts.length - items.length;
  return formatList(omittedCount > 0 ? [...items, `${omittedCount} more`] : items);
}

/** Returns "1 file" or "2 files". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
