import { manual } from '@/content/manual';
import { analyzeScript } from '@/engine/invocation/analyze-script';
import type { LocatedInvocation } from '@/engine/invocation/script-analysis';
import type { Command, Word, WordPart } from '@/engine/syntax/nodes';
import { parseScript } from '@/engine/syntax/parse-script';
import { walkScript } from '@/engine/syntax/walk-script';
import { flattenWordParts, getUnquotedText } from '@/engine/syntax/word-value';

const FEATURES_BY_PART_KIND = new Map<WordPart['kind'], string>([
  ['tilde', '~'],
  ['parameter', '$NAME'],
  ['command-substitution', '$( )'],
  ['single-quoted', "' '"],
  ['double-quoted', '" "'],
]);

const PATH_FEATURE_PATTERNS = new Map([
  ['/', /\//],
  ['..', /(^|\/)\.\.(\/|$)/],
  ['./', /^\.(\/|$)/],
]);

function listPartFeatures({ kind, text }: WordPart): string[] {
  // Square brackets occur only as a miscopied synopsis, never as a pattern.
  if (kind === 'literal' || text.startsWith('[')) {
    return [];
  }
  return [kind === 'glob' || text === '$PATH' ? text : (FEATURES_BY_PART_KIND.get(kind) ?? kind)];
}

function listWordFeatures(word: Word): string[] {
  const pathFeatures = [...PATH_FEATURE_PATTERNS].filter(([, pattern]) => pattern.test(getUnquotedText(word)));
  return [
    ...[...word.parts, ...flattenWordParts(word)].flatMap(listPartFeatures),
    ...pathFeatures.map(([feature]) => feature),
  ];
}

function listCommandFeatures(command: Command): string[] {
  const redirections = command.redirections.map(({ descriptor = '', operator }) => `${descriptor}${operator}`);
  if (command.kind !== 'simple') {
    return [command.kind, ...redirections];
  }
  const hasAssignment = command.assignments.length > 0 || command.words.some(({ assignment }) => assignment);
  return hasAssignment ? ['NAME=value', ...redirections] : redirections;
}

/** A misspelled command or option is a mistake and not a feature, so only those in the manual are listed. */
function listInvocationFeatures({ entry, nameWord, options, operands }: LocatedInvocation): string[] {
  const hasWrongLetterCase = nameWord.text !== nameWord.text.toLowerCase();
  if (!entry || hasWrongLetterCase) {
    return [];
  }
  const knownOptions = options.filter(({ spec }) => spec);
  const hasJoinedOptions = new Set(knownOptions.map(({ argumentIndex }) => argumentIndex)).size < knownOptions.length;
  const hasOctalMode = nameWord.text === 'chmod' && /^\d+$/.test(operands[0] ?? '');
  return [
    nameWord.text,
    ...knownOptions.map(({ name }) => `${nameWord.text} ${name}`),
    ...(hasJoinedOptions ? ['joined options'] : []),
    ...(hasOctalMode ? ['octal mode'] : []),
  ];
}

/** Returns the commands (`ls`), options (`ls -a`) and syntax (`|`) in `line`, named as in `introducedFeatures`. */
export function listLineFeatures(line: string): string[] {
  const { script } = parseScript(line);
  const features = analyzeScript(line, script, manual).invocations.flatMap(listInvocationFeatures);
  walkScript(script, {
    visitStatement: ({ operators, terminator }) =>
      features.push(...[operators, terminator ?? []].flat().map(({ text }) => text)),
    visitPipeline: ({ operators }) => features.push(...operators.map(({ text }) => text)),
    visitCommand: (command) => features.push(...listCommandFeatures(command)),
    visitWord: (word) => features.push(...listWordFeatures(word)),
  });
  return [...new Set(features)];
}
