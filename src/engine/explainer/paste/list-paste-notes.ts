import type { LocatedInvocation, ScriptAnalysis } from '../../invocation/script-analysis';
import { compareBySpanStart } from '../../syntax/span';
import { listVersionConstraints } from '../../syntax/version-constraints';
import { getUnquotedText } from '../../syntax/word-value';
import { formatCode } from '../../text/prose';
import type { PasteNote } from '../explanation';
import { hasWindowsSyntax } from '../windows-commands';
import { listDecorationNotes } from './decoration-notes';
import type { ParsedPaste } from './parse-paste';
import { listPlaceholderNotes } from './placeholder-notes';
import { listProseNotes } from './prose-notes';
import { listPunctuationNotes } from './punctuation-notes';

const BROKEN_CONTINUATION_PATTERN = / \\[ \t]+(?:#.*)?$/m;

function listBrokenContinuationNotes({ source }: ParsedPaste): PasteNote[] {
  const match = BROKEN_CONTINUATION_PATTERN.exec(source);
  const description =
    'A `\\` joins two lines only as the very last character. This one has a space after it, so the command gets that space as a word, and any next line runs as a separate command.';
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

/** A constraint with `>` writes a file, so it gets a warning instead. */
function listVersionConstraintNotes({ commands, source }: ScriptAnalysis): PasteNote[] {
  const constraint = listVersionConstraints(commands, source).find(({ text }) => !text.includes('>'));
  if (!constraint) {
    return [];
  }
  const description = `The shell takes \`<\` as an order to read a file, and runs nothing if that file is missing. Put quotes around the package and its version: ${formatCode(`"${constraint.text}"`)}.`;
  return [{ title: 'The version needs quotes', description, span: constraint.span }];
}

function listWindowsNotes(
  { invocations }: ScriptAnalysis,
  windowsBuiltins: ReadonlySet<LocatedInvocation>,
): PasteNote[] {
  const span = invocations.find((invocation) => windowsBuiltins.has(invocation) || hasWindowsSyntax(invocation))?.span;
  const description =
    'The app reads commands as bash does on Linux or a Mac. PowerShell and cmd have other commands and rules, so it cannot tell you what this does there.';
  return span ? [{ title: 'This looks like a Windows command', description, span }] : [];
}

export function listPasteNotes(
  paste: ParsedPaste,
  analysis: ScriptAnalysis,
  windowsBuiltins: ReadonlySet<LocatedInvocation>,
): PasteNote[] {
  return [
    ...listDecorationNotes(paste),
    ...listPlaceholderNotes(paste, analysis),
    ...listBrokenContinuationNotes(paste),
    ...listPunctuationNotes(analysis),
    ...listProseNotes(analysis),
    ...listVersionConstraintNotes(analysis),
    ...listUnterminatedHereDocumentNotes(analysis),
    ...listWindowsNotes(analysis, windowsBuiltins),
  ].sort(compareBySpanStart);
}
