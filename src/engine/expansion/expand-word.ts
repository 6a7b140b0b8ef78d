import type { Word } from '../syntax/nodes';
import { expandBraces } from './expand-braces';
import { expandParts } from './expand-parts';
import { expandPathname } from './expand-pathname';
import type { ExpansionContext } from './expansion-context';
import { compileGlob, getGlobLiteral } from './glob-pattern';
import { joinPatternSegments, joinSegments, type Segment } from './segment';
import { getFieldSeparators, splitFields } from './split-fields';

const WILDCARD_PATTERN = /[*?[]/;
const STEPS_PER_COMPARISON = 0.001;

/** Expands `word` without brace expansion, field splitting or pathname expansion, as in an assignment. */
export function expandWordToText(word: Word, context: ExpansionContext): string {
  return joinSegments(expandParts(word.parts, false, context));
}

/** Returns true if `text` matches the pattern that `patternWord` expands to, as in `case` and `[[`. */
export function matchPatternWord(text: string, patternWord: Word, context: ExpansionContext): boolean {
  const pattern = joinPatternSegments(expandParts(patternWord.parts, false, context));
  context.consumeSteps(pattern.length * (pattern.includes('*') ? text.length : 1) * STEPS_PER_COMPARISON);
  return compileGlob(pattern, { shouldIgnoreCase: context.options.has('nocasematch') })(text);
}

function expandField(field: readonly Segment[], context: ExpansionContext): string[] {
  const text = joinSegments(field);
  const hasWildcardCharacter = field.some(
    (segment) => segment.kind !== 'quoted' && WILDCARD_PATTERN.test(segment.text),
  );
  if (!hasWildcardCharacter || context.options.has('noglob')) {
    return [text];
  }
  const pattern = joinPatternSegments(field);
  const paths = getGlobLiteral(pattern) === undefined ? expandPathname(pattern, context) : [text];
  if (paths.length === 0 && context.options.has('failglob')) {
    context.abortCommand(`no match: ${text}`);
  }
  return paths.length > 0 || context.options.has('nullglob') ? paths : [text];
}

function isUnchangedByExpansion({ parts, text }: Word): boolean {
  return parts.length === 1 && parts[0]?.kind === 'literal' && parts[0].value === text && !text.includes('{');
}

/** Performs every expansion of bash on `words` and returns the resulting fields. */
export function expandWords(words: readonly Word[], context: ExpansionContext): string[] {
  const fields: string[] = [];
  let totalLength = 0;
  function addField(field: string): void {
    totalLength += field.length;
    context.checkExpansionSize(fields.push(field), totalLength);
  }

  for (const word of words) {
    if (isUnchangedByExpansion(word)) {
      addField(word.text);
    } else if (word.assignment) {
      addField(expandWordToText(word, context));
    } else {
      for (const parts of context.options.has('braceexpand') ? expandBraces(word, context) : [word.parts]) {
        const segments = expandParts(parts, false, context);
        for (const field of splitFields(segments, getFieldSeparators(context.variables))) {
          expandField(field, context).forEach(addField);
        }
      }
    }
  }
  return fields;
}
