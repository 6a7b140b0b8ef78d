import type { Token } from '../../syntax/nodes';
import { compareBySpanStart, type Span } from '../../syntax/span';
import { listLogicalLines } from './source-lines';

/** Text that was copied with a command but is not typed. */
export interface Decoration {
  kind: 'prompt' | 'fence' | 'list-marker' | 'label' | 'notebook-prefix' | 'optional-bracket' | 'prose' | 'output';
  span: Span;
}

/** Excludes the backtick, so that a prompt never overlaps an inline fence. */
const REST_OF_LINE = '[^`\\n]*$';
const PROMPT_SOURCES = [
  // `user@host:~/dir$`, `user@host ~ %`, `root@host:/#`
  String.raw`[\w.-]{1,32}@[\w.-]{1,64}(?:[: ][\w.~/+-]{1,80}){0,2}(?: \([\w./-]{1,40}\))? ?[$%#]`,
  // `[user@host dir]$`
  String.raw`\[[\w.-]{1,32}@[\w .:~/+-]{1,80}\] ?[$#]`,
  // `host:dir user$`, `~/dir $`, `bash-5.2$`
  String.raw`[\w-]{1,64}:[\w.~/-]{1,80} [\w.-]{1,32}\$|~(?:/\.?[\w-]{1,40}){0,8} ?[$%]|(?:ba|z)?sh-[\d.]{1,8}[$#]`,
  // `PS C:\dir>`, `C:\dir>`
  String.raw`(?:PS|(?:PS )?[A-Z]:\\[\w .\\()-]{0,80})>`,
  // fish's `user@host ~/dir>`, BusyBox's `/ #`
  String.raw`[\w.-]{1,32}@[\w.-]{1,64} [~/][\w./-]{0,80}(?: \([\w./-]{1,40}\))?>|[/~] #`,
  // oh-my-zsh's `➜  dir git:(main) ✗` and `➜  ~`. A bare directory name cannot be told from a command.
  String.raw`➜ {1,2}(?:[\w.~-]{1,80} git:\([\w./-]{1,80}\)(?: ✗)?|~)`,
  // The upper line of the prompts of Git Bash, Kali, Powerlevel10k and Starship.
  String.raw`[\w.-]{1,32}@[\w.-]{1,64} MINGW\d\d ${REST_OF_LINE}|(?:[┌╭]─|[\w.~/…-]{1,80} (?:on|via|is) [^!-~\n])${REST_OF_LINE}`,
  '(?:[└╰]─)?[$%❯➜λ]|[└╰]─#?',
];
const PROMPT_PATTERN = new RegExp(
  String.raw`^(?:\([\w./-]{1,40}\) ?)?(?:${PROMPT_SOURCES.join('|')})(?:\u00A0|(?=[ \t]|$))`,
);
/** Matches the `$` of `$sudo ls`, which is far more often a prompt without its space than a variable. */
const ATTACHED_PROMPT_PATTERN =
  /^\$(?=(?:sudo|apt(?:-get)?|brew|curl|wget|git|docker|npm|pip3?|make|cd|ls|cat|echo|export|source|mkdir|cp|mv|rm|chmod) )/;
const FENCE_PATTERN = /^(?:`{3,}|~{3,}) ?[\w-]*(?=\s*$)/;
const LIST_MARKER_PATTERN = /^(?:\d{1,2}[.)]|[-•*])(?= +[\w$./~])/;
/** Matches the `RUN` of a Dockerfile, the `run:` of a CI file, and a heading such as `macOS:`. */
const LABEL_PATTERN =
  /^(?:RUN(?: --mount=[^\s`]+)*|(?:- )?(?:[Rr]un|[Cc]ommand|script|[Mm]ac(?:OS)?|Linux|Ubuntu|Debian|Fedora|Arch):)(?= +[\w$./~])/;
/** Matches the first character of Jupyter's `!ls -l` and `%pip install`. A lone `!ls` is history expansion. */
const NOTEBOOK_PREFIX_PATTERN = /^(?:!(?=[a-z.][\w./-]* +\S)|%(?=(?:pip|conda|cd) ))/;
/** `[sudo] password for ada:` is output. */
const OPTIONAL_SUDO_PATTERN = /^ *\[sudo\](?= (?!password))/;
/** Every line prefix contains such a character, so one test can replace those of `PREFIX_PATTERNS`. */
const DECORATION_CHARACTER_PATTERN = /[^a-z\d ]/;
const INLINE_CODE_PATTERN = /^(`{1,3})[^`]+\1$/;

const PREFIX_PATTERNS: { kind: Decoration['kind']; pattern: RegExp }[] = [
  { kind: 'prompt', pattern: PROMPT_PATTERN },
  { kind: 'prompt', pattern: ATTACHED_PROMPT_PATTERN },
  { kind: 'fence', pattern: FENCE_PATTERN },
  { kind: 'label', pattern: LABEL_PATTERN },
  { kind: 'notebook-prefix', pattern: NOTEBOOK_PREFIX_PATTERN },
  { kind: 'list-marker', pattern: LIST_MARKER_PATTERN },
];

function findLinePrefix({ text, span: { start } }: Token): Decoration | undefined {
  const prefix = PREFIX_PATTERNS.find(({ pattern }) => pattern.test(text));
  const prefixLength = prefix?.pattern.exec(text)?.[0].length ?? 0;
  return prefix && { kind: prefix.kind, span: { start, end: start + prefixLength } };
}

/** Returns the two brackets of a `[sudo]` that is the first word of `line` from `offset` on. */
function listOptionalBrackets(line: Token, offset: number): Decoration[] {
  const text = OPTIONAL_SUDO_PATTERN.exec(line.text.slice(offset - line.span.start))?.[0];
  if (text === undefined) {
    return [];
  }
  const startOffsets = [offset + text.indexOf('['), offset + text.indexOf(']')];
  return startOffsets.map((start) => ({ kind: 'optional-bracket', span: { start, end: start + 1 } }));
}

function listLineDecorations(line: Token): Decoration[] {
  if (!DECORATION_CHARACTER_PATTERN.test(line.text)) {
    return [];
  }
  const prefix = findLinePrefix(line);
  return prefix
    ? [prefix, ...listOptionalBrackets(line, prefix.span.end)]
    : listOptionalBrackets(line, line.span.start);
}

/** Returns the lines outside the code blocks, or none unless every block has both of its fences. */
function listProseLines(lines: Token[]): Token[] {
  const proseLines: Token[] = [];
  let fenceCount = 0;
  for (const line of lines) {
    const isInsideBlock = fenceCount % 2 === 1;
    if (FENCE_PATTERN.test(line.text)) {
      // Only an opening fence names a language, so the copy began inside a block.
      if (isInsideBlock && /\w/.test(line.text)) {
        return [];
      }
      fenceCount += 1;
    } else if (!isInsideBlock) {
      proseLines.push(line);
    }
  }
  return fenceCount > 0 && fenceCount % 2 === 0 ? proseLines.filter(({ text }) => !PROMPT_PATTERN.test(text)) : [];
}

/** Finds the backticks around a source that is one Markdown code span. */
function findInlineFences(source: string): Decoration[] {
  const fence = INLINE_CODE_PATTERN.exec(source.trim())?.[1];
  if (fence === undefined) {
    return [];
  }
  const offsets = [source.indexOf(fence), source.lastIndexOf(fence)];
  return offsets.map((start) => ({ kind: 'fence', span: { start, end: start + fence.length } }));
}

/** Returns the line prefixes, Markdown fences and prose around the fences, sorted by offset. */
export function findDecorations(source: string): Decoration[] {
  const lines = listLogicalLines(source);
  const proseLines = new Set(listProseLines(lines));
  const lineDecorations = lines.flatMap<Decoration>((line) =>
    proseLines.has(line) ? { kind: 'prose', span: line.span } : listLineDecorations(line),
  );
  const hasFenceLine = lineDecorations.some(({ kind }) => kind === 'fence');
  return hasFenceLine ? lineDecorations : [...lineDecorations, ...findInlineFences(source)].sort(compareBySpanStart);
}

/** Reads `source` as a copied terminal session, in which every line without a prompt is output. */
export function findTranscriptDecorations(source: string): Decoration[] {
  return listLogicalLines(source).map((line) => {
    const prefix = findLinePrefix(line);
    return prefix?.kind === 'prompt' || prefix?.kind === 'fence' ? prefix : { kind: 'output', span: line.span };
  });
}
