import { sliceSpan, type Span } from '../../syntax/span';
import { formatCode } from '../../text/prose';
import type { PasteNote } from '../explanation';
import type { Decoration } from './find-decorations';
import type { ParsedPaste } from './parse-paste';

/** Matches `> npm install`, and not `> app.log`. */
const REDIRECTION_PROMPT_PATTERN = /^> [a-z][\w-]* \S/;

const DECORATION_TEXTS: Record<Decoration['kind'], { title: string; describeDecoration(code: string): string }> = {
  prompt: {
    title: 'The prompt is not typed',
    describeDecoration: (code) => `${code} is what a terminal shows while it waits for a command. Leave it out.`,
  },
  fence: {
    title: 'The fence is not typed',
    describeDecoration: (code) =>
      `${code} only marks where code starts and ends on a page. Leave it out: between backticks, the shell also runs whatever a command prints.`,
  },
  'list-marker': {
    title: 'The list marker is not typed',
    describeDecoration: (code) => `${code} belongs to the list that the command stood in. Leave it out.`,
  },
  label: {
    title: 'The label is not typed',
    describeDecoration: (code) =>
      `${code} introduces the command in a guide or a settings file. In a terminal, leave it out.`,
  },
  'notebook-prefix': {
    title: 'The notebook mark is not typed',
    describeDecoration: (code) =>
      `${code} marks a terminal command in a notebook, such as Jupyter or Colab. In a terminal, leave it out: there, \`!\` before a word repeats an earlier command.`,
  },
  'optional-bracket': {
    title: 'The brackets are not typed',
    describeDecoration: () =>
      'In a guide, `[sudo]` means that some computers need `sudo` here. Type it without the brackets, or leave it out. The app explains the command with it.',
  },
  prose: {
    title: 'Only the code blocks are typed',
    describeDecoration: (code) =>
      `Text outside the blocks, such as ${code}, is not explained. Leave it out, or the shell will try to run it.`,
  },
  output: {
    title: 'Output is not typed',
    describeDecoration: (code) =>
      `Lines without a prompt, such as ${code}, look like what the commands printed, so they are not explained. Leave them out.`,
  },
};

function listMaskedDecorationNotes(paste: ParsedPaste): PasteNote[] {
  return Object.entries(DECORATION_TEXTS).flatMap(([kind, { title, describeDecoration }]) => {
    const span = paste.decorations.find((decoration) => decoration.kind === kind)?.span;
    return span ? [{ title, span, description: describeDecoration(formatCode(sliceSpan(paste.source, span))) }] : [];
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

/** `#` is a prompt in some guides, but also valid syntax, so it is not masked. */
function listCommentPromptNotes({ source, script, decorations }: ParsedPaste): PasteNote[] {
  const start = source.indexOf('#', decorations[0]?.span.end);
  if (script.statements.length > 0 || start === -1) {
    return [];
  }
  const description =
    'The shell ignores a line that starts with `#`. In some guides, `#` is the administrator’s (root) prompt instead: remove it to have the rest explained.';
  return [{ title: 'This is a comment', description, span: { start, end: source.length } }];
}

/** `>` is a prompt in some guides, but also valid syntax, so it is not masked. */
function listRedirectionPromptNotes({ source, script }: ParsedPaste): PasteNote[] {
  const statement = script.statements.find(({ span }) => REDIRECTION_PROMPT_PATTERN.test(sliceSpan(source, span)));
  if (!statement) {
    return [];
  }
  const { start } = statement.span;
  const description =
    'As pasted, the `>` empties a file named after the next word. In some guides it is a prompt or a quotation mark instead: if so, remove it.';
  return [{ title: 'The line starts with >', description, span: { start, end: start + 1 } }];
}

/** Returns a note for each kind of masked decoration, and for each unmasked text that may be one. */
export function listDecorationNotes(paste: ParsedPaste): PasteNote[] {
  return [
    ...listMaskedDecorationNotes(paste),
    ...listTranscriptNotes(paste),
    ...listCommentPromptNotes(paste),
    ...listRedirectionPromptNotes(paste),
  ];
}
