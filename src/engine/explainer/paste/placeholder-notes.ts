import type { ScriptAnalysis } from '../../invocation/script-analysis';
import type { Token } from '../../syntax/nodes';
import { compareBySpanStart, indexByOffset, listMatches, maskSpans, sliceSpan } from '../../syntax/span';
import { listCommandWords } from '../../syntax/walk-script';
import { joinPatterns } from '../../text/join-patterns';
import { formatCodeList } from '../../text/prose';
import type { PasteNote } from '../explanation';
import type { ParsedPaste } from './parse-paste';

/** Placeholders that are ordinary text to bash, so the parser needs no mask for them. */
const PLAIN_PLACEHOLDER_PATTERNS = [
  // `/path/to/project`, `path_to_file`
  /(?:\/?(?:absolute|full|some|your))?\/?\bpath\/to\/[\w./-]+|\b(?:path_to|PATH_TO)_\w+/,
  // `YOUR_API_KEY`, `your-token`, `yourusername`, `%your_key%`
  /%your\w+%|(?<![A-Za-z])(?:[Yy]our|YOUR)(?!sel[fv]|SEL[FV])[\w-]{3,}/,
  // `API_KEY_HERE`, `CHANGE_ME`, `REPLACE_WITH_TOKEN`
  /\b(?:[A-Z_]{3,40}_HERE|(?:CHANGE|REPLACE)_?ME|REPLACE_WITH_\w+)\b/,
  // `{PORT}`, and not `%{http_code}`, `@{upstream}`, or a name that `gh api` fills in
  /\{(?<![%@^\\{]\{)(?!(?:owner|repo|branch)\})[A-Za-z][\w-]{0,40}\w\}/,
];
const VARIABLE_NAME_PATTERN = /\$\{?\w+|\b\w+=/;
/** The first alternative consumes variable names, so that `$YOUR_DIR` holds no placeholder. */
const PLAIN_CANDIDATE_PATTERN = joinPatterns([VARIABLE_NAME_PATTERN, ...PLAIN_PLACEHOLDER_PATTERNS], 'g');
/** Every plain placeholder contains such a fragment, so one test can replace the search. */
const PLAIN_FRAGMENT_PATTERN = /path.to|your|_here|change|replace|\{[\w-]+\}/i;
/** Inside quotes, brackets are usually markup, code or a pattern. These spellings mark a placeholder even there. */
const UNAMBIGUOUS_PLACEHOLDER_PATTERN =
  /^[^<[{]|^[<[][A-Z\d]+[_ -][A-Z\d_ -]+.$|^\{[A-Z\d_]{3,}\}$|[Yy]our|YOUR|TOKEN|^(?!\{\w).*(?:[Tt]oken|[Pp]assword)/;
const OPENING_BRACKET_PATTERN = /^[<[{]/;
/** These commands replace a marker of the user's choice themselves, as in `xargs -I {FILE}`. */
const SUBSTITUTING_COMMAND_NAMES = new Set(['xargs', 'parallel']);
const ANGLE_BRACKET_WARNING = 'Outside quotes, the shell would take `<` and `>` as orders to read and overwrite files.';

function listQuotedTokens({ invocations }: ScriptAnalysis): Token[] {
  const nodes = [...new Set(invocations.map(({ node }) => node))];
  return nodes.flatMap(({ words, redirections }) => [
    ...words.flatMap(({ parts }) => parts).filter(({ kind }) => kind.endsWith('quoted')),
    ...redirections.flatMap(({ hereDocument }) => hereDocument?.body ?? []),
  ]);
}

function listSubstitutionMarkers({ invocations }: ScriptAnalysis): string[] {
  return invocations
    .filter(({ commandName }) => SUBSTITUTING_COMMAND_NAMES.has(commandName))
    .flatMap(({ options }) => options.flatMap(({ value }) => value ?? []));
}

function listPlainPlaceholders({ source, placeholderSpans }: ParsedPaste, analysis: ScriptAnalysis): Token[] {
  if (!PLAIN_FRAGMENT_PATTERN.test(source)) {
    return [];
  }
  const markers = new Set(listSubstitutionMarkers(analysis));
  return listMatches(maskSpans(source, placeholderSpans, ' '), PLAIN_CANDIDATE_PATTERN).filter(
    ({ text }) => !VARIABLE_NAME_PATTERN.test(text) && !markers.has(text),
  );
}

/** Text outside every word is a comment or a decoration, unless a syntax error left it unparsed. */
function listPlaceholders(paste: ParsedPaste, analysis: ScriptAnalysis): Token[] {
  const { source, placeholderSpans, error } = paste;
  const candidates = [
    ...placeholderSpans.map((span) => ({ text: sliceSpan(source, span), span })),
    ...listPlainPlaceholders(paste, analysis),
  ];
  if (candidates.length === 0) {
    return [];
  }
  const wordsByOffset = indexByOffset(analysis.commands.flatMap(listCommandWords), source.length);
  const quotedTokensByOffset = indexByOffset(listQuotedTokens(analysis), source.length);
  return candidates
    .filter(({ span }) => error !== undefined || wordsByOffset[span.start] !== undefined)
    .filter(({ text, span }) => !quotedTokensByOffset[span.start] || UNAMBIGUOUS_PLACEHOLDER_PATTERN.test(text))
    .sort(compareBySpanStart);
}

/** Returns one note for all the placeholders of `paste`, at the first of them. */
export function listPlaceholderNotes(paste: ParsedPaste, analysis: ScriptAnalysis): PasteNote[] {
  const placeholders = listPlaceholders(paste, analysis);
  if (!placeholders[0]) {
    return [];
  }
  const texts = [...new Set(placeholders.map(({ text }) => text))];
  const instruction = texts.some((text) => OPENING_BRACKET_PATTERN.test(text))
    ? `Replace ${formatCodeList(texts)}, brackets included, with your own text.`
    : `Guides write ${formatCodeList(texts)} where your own text belongs. Put that in before you run the command.`;
  const hasAngleBrackets = texts.some((text) => text.startsWith('<'));
  const description = hasAngleBrackets ? `${instruction} ${ANGLE_BRACKET_WARNING}` : instruction;
  return [{ title: 'A placeholder to replace', description, span: placeholders[0].span }];
}
