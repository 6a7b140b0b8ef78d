import { isInCharacterClass } from './character-classes';

export type GlobMatcher = (text: string) => boolean;

type CharacterTest = (character: string) => boolean;

const STAR = Symbol('star');

/** A string is one literal character. */
type GlobToken = string | CharacterTest | typeof STAR;

interface ParsedToken {
  token: GlobToken;
  end: number;
}

const BRACKET_MEMBER_PATTERN = /\[:(\w+):\]|\\?([^])(?:-(?!\])\\?([^]))?/uy;
const LITERAL_CHARACTER_PATTERN = /\\?([^])/uy;

function createMemberTest([, className, first = '', last = first]: RegExpExecArray): CharacterTest {
  return className === undefined
    ? (character) => character >= first && character <= last
    : (character) => isInCharacterClass(character, className);
}

/** Returns undefined if the `[` at `start` is never closed. */
function parseBracketExpression(pattern: string, start: number): ParsedToken | undefined {
  const isNegated = pattern[start + 1] === '!' || pattern[start + 1] === '^';
  const memberTests: CharacterTest[] = [];
  let offset = start + (isNegated ? 2 : 1);
  // A `]` in the first position is a member.
  while (memberTests.length === 0 || pattern[offset] !== ']') {
    BRACKET_MEMBER_PATTERN.lastIndex = offset;
    const match = BRACKET_MEMBER_PATTERN.exec(pattern);
    if (!match) {
      return undefined;
    }
    memberTests.push(createMemberTest(match));
    offset += match[0].length;
  }
  return { token: (character) => memberTests.some((test) => test(character)) !== isNegated, end: offset + 1 };
}

function tokenizeGlob(pattern: string): GlobToken[] {
  const tokens: GlobToken[] = [];
  let hasUnclosedBracket = false;
  let offset = 0;
  while (offset < pattern.length) {
    const isBracket = pattern[offset] === '[';
    const bracketExpression: ParsedToken | undefined =
      isBracket && !hasUnclosedBracket ? parseBracketExpression(pattern, offset) : undefined;
    // Searching again from each later bracket would take quadratic time.
    hasUnclosedBracket ||= isBracket && !bracketExpression;
    if (bracketExpression) {
      tokens.push(bracketExpression.token);
      offset = bracketExpression.end;
    } else if (pattern[offset] === '*' || pattern[offset] === '?') {
      tokens.push(pattern[offset] === '*' ? STAR : () => true);
      offset += 1;
    } else {
      LITERAL_CHARACTER_PATTERN.lastIndex = offset;
      const [source = ' ', character = ''] = LITERAL_CHARACTER_PATTERN.exec(pattern) ?? [];
      tokens.push(character);
      offset += source.length;
    }
  }
  return tokens;
}

/** Backtracks only to the latest star, so the cost is at most the product of the two lengths. */
function matchTokens(tokens: readonly GlobToken[], characters: readonly string[]): boolean {
  let tokenIndex = 0;
  let characterIndex = 0;
  let starTokenIndex = -1;
  let starEndIndex = 0;
  for (let character = characters[0]; character !== undefined; character = characters[characterIndex]) {
    const token = tokens[tokenIndex];
    if (token === STAR) {
      starTokenIndex = tokenIndex;
      starEndIndex = characterIndex;
      tokenIndex += 1;
    } else if (typeof token === 'function' ? token(character) : token === character) {
      tokenIndex += 1;
      characterIndex += 1;
    } else if (starTokenIndex === -1) {
      return false;
    } else {
      starEndIndex += 1;
      tokenIndex = starTokenIndex + 1;
      characterIndex = starEndIndex;
    }
  }
  while (tokens[tokenIndex] === STAR) {
    tokenIndex += 1;
  }
  return tokenIndex === tokens.length;
}

/** Follows fnmatch(3) without flags: a backslash quotes, and wildcards also match `/` and a leading dot. */
export function compileGlob(pattern: string, { shouldIgnoreCase = false } = {}): GlobMatcher {
  const tokens = tokenizeGlob(shouldIgnoreCase ? pattern.toLowerCase() : pattern);
  return (text) => matchTokens(tokens, Array.from(shouldIgnoreCase ? text.toLowerCase() : text));
}

/** Returns the only text that `pattern` matches, or undefined if it has a wildcard. */
export function getGlobLiteral(pattern: string): string | undefined {
  const tokens = tokenizeGlob(pattern);
  return tokens.every((token) => typeof token === 'string') ? tokens.join('') : undefined;
}
