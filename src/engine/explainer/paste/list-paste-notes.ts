import type { ScriptAnalysis } from '../../invocation/script-analysis';
import { compareBySpanStart, containsSpan, type Span } from '../../syntax/span';
import { getUnquotedText } from '../../syntax/word-value';
import { formatCode, formatCodeList } from '../../text/prose';
import type { PasteNote } from '../explanation';
import { hasWindowsSyntax } from '../windows-commands';
import type { Decoration } from './find-decorations';
import type { ParsedPaste } from './parse-paste';
import { listPunctuationNotes } from './punctuation-notes';

/** Inside quotes, angle brackets are usually markup. These spellings mark a placeholder even there. */
const OBVIOUS_PLACEHOLDER_PATTERN = /^<[A-Z\d]+[_ -][A-Z\d_ -]+>$|[Yy]our|YOUR|[Tt]oken|TOKEN|[Pp]assword/;

const DECORATION_TEXTS: Record<Decoration['kind'], { title: string; describe(code: string): string }> = {
  prompt: {
    title: 'The prompt is not typed',
    describe: (code) => `${code} is what a terminal shows while it waits for a command. Leave it out.`,
  },
  fence: {
    title: 'The fence is not typed',
    describe: (code) =>
      `${code} only marks where code starts and ends on a page. Leave it out: between backticks, the shell also runs whatever a command prints.`,
  },
  'list-marker': {
    title: 'The list marker is not typed',
    describe: (code) => `${code} belongs to the list that the command stood in. Leave it out.`,
  },
  prose: {
    title: 'Only the code blocks are typed',
    describe: (code) =>
      `Text outside the blocks, such as ${code}, is not explained. Leave it out, or the shell will try to run it.`,
  },
  output: {
    title: 'Output is not typed',
    describe: (code) =>
      `Lines without a prompt, such as ${code}, look like what the commands printed, so they are not explained. Leave them out.`,
  },
};

function sliceSource({ source }: ParsedPaste, { start, end }: Span): string {
  return source.slice(start, end);
}

function listDecorationNotes(paste: ParsedPaste): PasteNote[] {
  return Object.entries(DECORATION_TEXTS).flatMap(([kind, { title, describe }]) => {
    const span = paste.decorations.find((decoration) => decoration.kind === kind)?.span;
    return span ? [{ title, span, description: describe(formatCode(sliceSource(paste, span))) }] : [];
  });
}

/** In a copied terminal session, the lines without a prompt are usually output. */
function listTranscriptNotes({ source, decorations, script }: ParsedPaste): PasteNote[] {
  const getLineStart = ({ span }: { span: Span }): number => source.lastIndexOf('\n', span.start);
  const promptLineStarts = new Set(decorations.filter(({ kind }) => kind === 'prompt').map(getLineStart));
  const statements = promptLineStarts.size > 0 ? script.statements : [];
  const span = statements.find((statement) => !promptLineStarts.has(getLineStart(statement)))?.span;
  const description =
    'A line without a prompt may be what the command above it printed. The app reads it as a command, as a terminal would, so delete it if it is output.';
  return span ? [{ title: 'Some lines have no prompt', description, span }] : [];
}

function listPlaceholderNotes(paste: ParsedPaste, { invocations }: ScriptAnalysis): PasteNote[] {
  const nodes = paste.placeholderSpans.length > 0 ? [...new Set(invocations.map(({ node }) => node))] : [];
  const quotedSpans = nodes
    .flatMap(({ words, redirections }) => [
      ...words.flatMap(({ parts }) => parts).filter(({ kind }) => kind.endsWith('quoted')),
      ...redirections.flatMap(({ hereDocument }) => hereDocument?.body ?? []),
    ])
    .map(({ span }) => span);
  const spans = paste.placeholderSpans.filter(
    (span) =>
      OBVIOUS_PLACEHOLDER_PATTERN.test(sliceSource(paste, span)) ||
      !quotedSpans.some((quotedSpan) => containsSpan(quotedSpan, span)),
  );
  const placeholders = formatCodeList([...new Set(spans.map((span) => sliceSource(paste, span)))]);
  const description = `Replace ${placeholders}, brackets included, with your own text. Outside quotes, the shell would take \`<\` and \`>\` as orders to read and overwrite files.`;
  return spans[0] ? [{ title: 'A placeholder to replace', description, span: spans[0] }] : [];
}

/** `#` and `>` are prompts in some guides, but also valid syntax, so they are explained as the shell reads them. */
function listAmbiguousPromptNotes({ source, script, decorations }: ParsedPaste): PasteNote[] {
  const commentOffset = source.indexOf('#', decorations[0]?.span.end);
  if (script.statements.length === 0 && commentOffset !== -1) {
    const description =
      'The shell ignores a line that starts with `#`. In some guides, `#` is the administrator’s (root) prompt instead: remove it to have the rest explained.';
    return [{ title: 'This is a comment', description, span: { start: commentOffset, end: source.length } }];
  }
  const span = script.statements.find(({ span: { start, end } }) =>
    /^> [a-z][\w-]* \S/.test(source.slice(start, end)),
  )?.span;
  const description =
    'As pasted, the `>` empties a file named after the next word. In some guides it is a prompt or a quotation mark instead: if so, remove it.';
  return span
    ? [{ title: 'The line starts with >', description, span: { start: span.start, end: span.start + 1 } }]
    : [];
}

function listBrokenContinuationNotes({ source }: ParsedPaste): PasteNote[] {
  const match = / \\[ \t]+(?:#.*)?\n/.exec(source);
  const description =
    'A `\\` joins two lines only as the very last character. This one has a space after it, so the next line runs as a separate command.';
  const start = (match?.index ?? 0) + 1;
  return match ? [{ title: 'A space after the backslash', description, span: { start, end: start + 2 } }] : [];
}

function listUnterminatedTextNotes({ commands }: ScriptAnalysis): PasteNote[] {
  const redirection = commands
    .flatMap(({ redirections }) => redirections)
    .find(({ hereDocument }) => hereDocument?.isTerminated === false);
  if (!redirection) {
    return [];
  }
  const description = `No line holds just ${formatCode(getUnquotedText(redirection.target))}, with no spaces around it. So everything below is text for this command, and the app has not checked it as commands.`;
  return [{ title: 'The block of text never ends', description, span: redirection.span }];
}

function listWindowsNotes({ invocations }: ScriptAnalysis): PasteNote[] {
  const span = invocations.find(hasWindowsSyntax)?.span;
  const description =
    'The app reads commands as bash does on Linux or a Mac. PowerShell and cmd have other commands and rules, so it cannot tell you what this does there.';
  return span ? [{ title: 'This looks like a Windows command', description, span }] : [];
}

export function listPasteNotes(paste: ParsedPaste, analysis: ScriptAnalysis): PasteNote[] {
  return [
    ...listDecorationNotes(paste),
    ...listTranscriptNotes(paste),
    ...listPlaceholderNotes(paste, analysis),
    ...listAmbiguousPromptNotes(paste),
    ...listBrokenContinuationNotes(paste),
    ...listPunctuationNotes(paste.source, paste.script),
    ...listUnterminatedTextNotes(analysis),
    ...listWindowsNotes(analysis),
  ].sort(compareBySpanStart);
}
