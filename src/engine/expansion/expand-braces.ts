import type { Word, WordPart } from '../syntax/nodes';
import type { ExpansionContext } from './expansion-context';

/** Unquoted text, in which each brace and comma is a string of its own, or a part that braces do not affect. */
type BraceToken = string | WordPart;

interface BraceGroup {
  alternatives: BraceToken[][];
  /** The index after the closing brace. */
  end: number;
}

type ExpansionLimits = Pick<ExpansionContext, 'consumeSteps' | 'checkExpansionSize'>;

const SEQUENCE_PATTERN = /^(?:([+-]?\d+)\.\.([+-]?\d+)|([A-Za-z])\.\.([A-Za-z]))(?:\.\.([+-]?\d+))?$/;
const ZERO_PADDED_PATTERN = /^-?0\d/;

function tokenizeParts(parts: readonly WordPart[]): BraceToken[] {
  return parts.flatMap((part): BraceToken[] => {
    if (part.kind === 'brace') {
      return ['{', ...tokenizeParts(part.parts), '}'];
    }
    return part.kind === 'literal' ? part.value.split(/([{,}])/).filter(Boolean) : [part];
  });
}

/** Returns the items of `1..9..2` or `a..e`, or undefined if `text` is not a sequence. */
function expandSequence(text: string, context: ExpansionLimits): string[] | undefined {
  const match = SEQUENCE_PATTERN.exec(text);
  if (!match) {
    return undefined;
  }
  const [, firstNumber = '', lastNumber = '', firstLetter, lastLetter, incrementText] = match;
  const first = firstLetter?.charCodeAt(0) ?? Number(firstNumber);
  const last = lastLetter?.charCodeAt(0) ?? Number(lastNumber);
  if (!Number.isSafeInteger(first) || !Number.isSafeInteger(last)) {
    return undefined;
  }
  const increment = (Math.abs(Number(incrementText)) || 1) * (last < first ? -1 : 1);
  const itemCount = Math.floor((last - first) / increment) + 1;
  const isPadded = ZERO_PADDED_PATTERN.test(firstNumber) || ZERO_PADDED_PATTERN.test(lastNumber);
  const width = isPadded ? Math.max(firstNumber.length, lastNumber.length) : 0;
  context.checkExpansionSize(itemCount, itemCount * width);
  return Array.from({ length: itemCount }, (_item, index) => {
    const value = first + index * increment;
    const sign = value < 0 ? '-' : '';
    return firstLetter ? String.fromCharCode(value) : sign + String(Math.abs(value)).padStart(width - sign.length, '0');
  });
}

/** Splits the group that opens at `start` at its own commas. Returns undefined if it is never closed. */
function splitGroup(tokens: readonly BraceToken[], start: number): BraceGroup | undefined {
  const alternatives: BraceToken[][] = [];
  let alternativeStart = start + 1;
  let depth = 0;
  for (let index = alternativeStart; index < tokens.length; index += 1) {
    const token = tokens[index];
    if (token === '}' && depth === 0) {
      return { alternatives: [...alternatives, tokens.slice(alternativeStart, index)], end: index + 1 };
    }
    if (token === ',' && depth === 0) {
      alternatives.push(tokens.slice(alternativeStart, index));
      alternativeStart = index + 1;
    } else if (token === '{' || token === '}') {
      depth += token === '{' ? 1 : -1;
    }
  }
  return undefined;
}

/** Returns undefined if the brace at `start` opens neither a list nor a sequence, and so is ordinary text. */
function parseGroup(tokens: readonly BraceToken[], start: number, context: ExpansionLimits): BraceGroup | undefined {
  const group = splitGroup(tokens, start);
  if (!group || group.alternatives.length > 1) {
    return group;
  }
  const [body, extraToken] = group.alternatives[0] ?? [];
  const items = typeof body === 'string' && extraToken === undefined ? expandSequence(body, context) : undefined;
  return items && { alternatives: items.map((item) => [item]), end: group.end };
}

function expandTokens(tokens: BraceToken[], context: ExpansionLimits): BraceToken[][] {
  let prefixes: BraceToken[][] = [[]];
  let expandedEnd = 0;
  for (let start = tokens.indexOf('{'); start !== -1; start = tokens.indexOf('{', Math.max(start + 1, expandedEnd))) {
    context.consumeSteps(1);
    const group = parseGroup(tokens, start, context);
    if (group) {
      const infix = tokens.slice(expandedEnd, start);
      let items: BraceToken[][] = [];
      for (const alternative of group.alternatives) {
        if (alternative.includes('{')) {
          items = items.concat(expandTokens(alternative, context));
        } else {
          items.push(alternative);
        }
        const wordCount = prefixes.length * items.length;
        context.checkExpansionSize(wordCount, wordCount * ((prefixes[0]?.length ?? 0) + infix.length));
      }
      prefixes = prefixes.flatMap((prefix) => items.map((item) => prefix.concat(infix, item)));
      expandedEnd = group.end;
    }
  }
  const suffix = tokens.slice(expandedEnd);
  context.checkExpansionSize(prefixes.length, prefixes.length * suffix.length);
  return prefixes.map((prefix) => prefix.concat(suffix));
}

/** Returns the parts of each word that `word` stands for. */
export function expandBraces(word: Word, context: ExpansionLimits): WordPart[][] {
  const { parts, span } = word;
  if (!word.text.includes('{')) {
    return [parts];
  }
  const createLiteral = (text: string): WordPart => ({ kind: 'literal', text, value: text, span });
  return expandTokens(tokenizeParts(parts), context).map((tokens) =>
    tokens.flatMap((token, index): WordPart | WordPart[] => {
      if (typeof token !== 'string') {
        return token;
      }
      const hasTildePrefix = index === 0 && (token.startsWith('~/') || (token === '~' && tokens.length === 1));
      return hasTildePrefix
        ? [{ kind: 'tilde', text: '~', suffix: '', span }, createLiteral(token.slice(1))]
        : createLiteral(token);
    }),
  );
}
