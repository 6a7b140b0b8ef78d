import { compareBySpanStart, type Span } from '../../syntax/span';

/** Text that was copied with a command but is not typed. */
export interface Decoration {
  kind: 'prompt' | 'fence' | 'list-marker';
  span: Span;
}

const PROMPT_SOURCES = [
  // `user@host:~/dir$`, `user@host ~ %`, `root@host:/#`
  String.raw`[\w.-]{1,32}@[\w.-]{1,64}(?:[: ][\w.~/+-]{1,80}){0,2}(?: \([\w./-]{1,40}\))? ?[$%#]`,
  // `[user@host dir]$`
  String.raw`\[[\w.-]{1,32}@[\w .:~/+-]{1,80}\] ?[$#]`,
  // `host:dir user$`, `~/dir $`, `bash-5.2$`
  String.raw`[\w-]{1,64}:[\w.~/-]{1,80} [\w.-]{1,32}\$|~[\w./-]{0,80} ?[$%]|(?:ba|z)?sh-[\d.]{1,8}[$#]`,
  // `PS C:\dir>`
  String.raw`PS(?: [A-Z]:\\[^>\n]{0,80})?>`,
  '[$%❯➜]',
];
const PROMPT_PATTERN = new RegExp(
  String.raw`^(?:\([\w./-]{1,40}\) ?)?(?:${PROMPT_SOURCES.join('|')})(?:\u00A0|(?=[ \t]|$))`,
);
const FENCE_PATTERN = /^(?:`{3,}|~{3,}) ?[\w-]*(?=\s*$)/;
const LIST_MARKER_PATTERN = /^(?:\d{1,2}[.)]|[-•])(?= +[\w$./~])/;
const INLINE_CODE_PATTERN = /^(`{1,3})[^`]+\1$/;

const LINE_PATTERNS: [Decoration['kind'], RegExp][] = [
  ['prompt', PROMPT_PATTERN],
  ['fence', FENCE_PATTERN],
  ['list-marker', LIST_MARKER_PATTERN],
];

function findLineDecorations(source: string): Decoration[] {
  const decorations: Decoration[] = [];
  for (const { 0: line, index: start } of source.matchAll(/[^ \t\n](?:\\\n|[^\n])*/g)) {
    for (const [kind, pattern] of LINE_PATTERNS) {
      const match = pattern.exec(line);
      if (match) {
        decorations.push({ kind, span: { start, end: start + match[0].length } });
      }
    }
  }
  return decorations;
}

/** Finds the backticks around a source that is one Markdown code span. */
function findInlineFences(source: string): Decoration[] {
  const fence = INLINE_CODE_PATTERN.exec(source.trim())?.[1];
  const offsets = fence === undefined ? [] : [source.indexOf(fence), source.lastIndexOf(fence)];
  return offsets.map((start) => ({ kind: 'fence', span: { start, end: start + (fence?.length ?? 0) } }));
}

/** Returns the prompts, Markdown fences and list markers of `source`, sorted by offset. */
export function findDecorations(source: string): Decoration[] {
  const lineDecorations = findLineDecorations(source);
  const hasFenceLine = lineDecorations.some(({ kind }) => kind === 'fence');
  return hasFenceLine ? lineDecorations : [...lineDecorations, ...findInlineFences(source)].sort(compareBySpanStart);
}
