import type { ScriptAnalysis } from '../../invocation/script-analysis';
import { compareBySpanStart, containsSpan, sliceSpan, type Span } from '../../syntax/span';
import { getUnquotedText } from '../../syntax/word-value';
import { formatCode, formatCodeList } from '../../text/prose';
import type { PasteNote } from '../explanation';
import { hasWindowsSyntax } from '../windows-commands';
import { listDecorationNotes } from './decoration-notes';
import type { ParsedPaste } from './parse-paste';
import { listPunctuationNotes } from './punctuation-notes';

/** Inside quotes, brackets are usually markup or a pattern. These spellings mark a placeholder even there. */
const UNAMBIGUOUS_PLACEHOLDER_PATTERN = /^[<[][A-Z\d]+[_ -][A-Z\d_ -]+.$|[Yy]our|YOUR|[Tt]oken|TOKEN|[Pp]assword/;
const ANGLE_BRACKET_WARNING = 'Outside quotes, the shell would take `<` and `>` as orders to read and overwrite files.';
const BROKEN_CONTINUATION_PATTERN = / \\[ \t]+(?:#.*)?\n/;

function listQuotedSpans({ invocations }: ScriptAnalysis): Span[] {
  const nodes = [...new Set(invocations.map(({ node }) => node))];
  return nodes
    .flatMap(({ words, redirections }) => [
      ...words.flatMap(({ parts }) => parts).filter(({ kind }) => kind.endsWith('quoted')),
      ...redirections.flatMap(({ hereDocument }) => hereDocument?.body ?? []),
    ])
    .map(({ span }) => span);
}

function listPlaceholderNotes({ source, placeholderSpans }: ParsedPaste, analysis: ScriptAnalysis): PasteNote[] {
  const quotedSpans = placeholderSpans.length > 0 ? listQuotedSpans(analysis) : [];
  const spans = placeholderSpans.filter(
    (span) =>
      UNAMBIGUOUS_PLACEHOLDER_PATTERN.test(sliceSpan(source, span)) ||
      !quotedSpans.some((quotedSpan) => containsSpan(quotedSpan, span)),
  );
  if (!spans[0]) {
    return [];
  }
  const texts = [...new Set(spans.map((span) => sliceSpan(source, span)))];
  const instruction = `Replace ${formatCodeList(texts)}, brackets included, with your own text.`;
  const hasAngleBrackets = texts.some((text) => text.startsWith('<'));
  const description = hasAngleBrackets ? `${instruction} ${ANGLE_BRACKET_WARNING}` : instruction;
  return [{ title: 'A placeholder to replace', description, span: spans[0] }];
}

function listBrokenContinuationNotes({ source }: ParsedPaste): PasteNote[] {
  const match = BROKEN_CONTINUATION_PATTERN.exec(source);
  const description =
    'A `\\` joins two lines only as the very last character. This one has a space after it, so the next line runs as a separate command.';
  const start = (match?.index ?? 0) + 1;
  return match ? [{ title: 'A space after the backslash', description, span: { start, end: start + 2 } }] : [];
}

function listUnterminatedHereDocumentNotes({ commands }: ScriptAnalysis): PasteNote[] {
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
    ...listPlaceholderNotes(paste, analysis),
    ...listBrokenContinuationNotes(paste),
    ...listPunctuationNotes(paste.source, paste.script),
    ...listUnterminatedHereDocumentNotes(analysis),
    ...listWindowsNotes(analysis),
  ].sort(compareBySpanStart);
}
