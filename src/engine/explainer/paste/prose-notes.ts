import type { LocatedInvocation, ScriptAnalysis } from '../../invocation/script-analysis';
import type { WordPart } from '../../syntax/nodes';
import { mergeSpans } from '../../syntax/span';
import { formatCode } from '../../text/prose';
import type { PasteNote } from '../explanation';

/** Matches a capitalized word, a list marker, or a word with which an instruction starts. */
const SENTENCE_START_PATTERN =
  /^(?:(?:[A-Z][a-z]*|and|execute|first|just|next|now|or|please|run|to|try|use|you)[,:]?|\d{1,2}[.)]|[-•*])$/;
/** Matches what follows the code in "`npm test` runs the tests". */
const SENTENCE_END_PATTERN = /^(?:[-–—] )?[A-Za-z]+,?(?: [A-Za-z]+,?)+\.?$/;
const COMMENT_ADVICE = 'Leave the comment out, or start it with `#`.';

function isBacktickSubstitution({ kind, text }: WordPart): boolean {
  return kind === 'command-substitution' && text.startsWith('`');
}

function isSentence({ resolution, nameWord, args }: LocatedInvocation): boolean {
  if (args.length === 0 || resolution === 'manual' || resolution === 'function') {
    return false;
  }
  return nameWord.text.startsWith('`')
    ? SENTENCE_END_PATTERN.test(args.join(' '))
    : SENTENCE_START_PATTERN.test(nameWord.text);
}

function listCodeSpanNotes(invocation: LocatedInvocation): PasteNote[] {
  if (!isSentence(invocation)) {
    return [];
  }
  const { nameWord, argumentWords, span } = invocation;
  const codeSpan = [nameWord, ...argumentWords].flatMap(({ parts }) => parts).find(isBacktickSubstitution);
  if (!codeSpan) {
    return [];
  }
  const description = `On a page, backticks only mark code, such as ${formatCode(codeSpan.text.slice(1, -1))}. Type just the command, without them. As pasted, the shell runs what is between them, then tries to run the sentence too.`;
  return [{ title: 'This looks like a sentence', description, span }];
}

function listLineCommentNotes({ nameWord, argumentWords, span }: LocatedInvocation): PasteNote[] {
  const marker = [nameWord, ...argumentWords].slice(0, -1).find(({ text }) => text === '//');
  if (!marker) {
    return [];
  }
  const effect =
    marker === nameWord ? 'tries to run it as a command' : 'hands it to the command, with the words after it';
  const description = `\`//\` starts a comment in some languages, but the shell ${effect}. ${COMMENT_ADVICE}`;
  return [{ title: '// is not a comment', description, span: mergeSpans(marker.span, span) }];
}

function listBlockCommentNotes({ nameWord, argumentWords, span }: LocatedInvocation): PasteNote[] {
  const marker = [nameWord, ...argumentWords].find(({ text }) => text === '/*');
  if (!marker || argumentWords.at(-1)?.text !== '*/') {
    return [];
  }
  const description = `\`/*\` starts a comment in some languages, but the shell expands it to everything in the computer’s top folder. ${COMMENT_ADVICE}`;
  return [{ title: '/* is not a comment', description, span: mergeSpans(marker.span, span) }];
}

/** A check runs only if the source contains its `marker`. */
const PROSE_CHECKS = [
  { marker: '`', listNotes: listCodeSpanNotes },
  { marker: '// ', listNotes: listLineCommentNotes },
  { marker: ' */', listNotes: listBlockCommentNotes },
];

/** Returns a note for each kind of text that was written for the reader, but that the shell reads as code. */
export function listProseNotes({ source, invocations }: ScriptAnalysis): PasteNote[] {
  const checks = PROSE_CHECKS.filter(({ marker }) => source.includes(marker));
  return checks.flatMap(({ listNotes }) => invocations.flatMap(listNotes).slice(0, 1));
}
