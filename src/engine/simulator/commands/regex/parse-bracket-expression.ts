import { POSIX_CLASS_SOURCES } from '../../../expansion/character-classes';

type BracketResult = { source: string; end: number } | { error: string };

export const EMPTY_BRACKET_MESSAGE = 'Invalid regular expression';
export const UNMATCHED_BRACKET_MESSAGE = 'Unmatched [, [^, [:, [., or [=';

/** A class, an equivalence class or collating symbol, or a character that may start a range. */
const MEMBER_PATTERN = /\[:(\w*):\]|\[[.=]([^])[.=]\]|([^])(?:-([^\]]))?/uy;

function escapeMember(character: string): string {
  return character.replace(/[-[\\\]^]/, '\\$&');
}

/** Parses the POSIX bracket expression whose `[` is at `start`. A backslash inside it is an ordinary character. */
export function parseBracketExpression(pattern: string, start: number): BracketResult {
  const negation = pattern[start + 1] === '^' ? '^' : '';
  const bodyStart = start + 1 + negation.length;
  let offset = bodyStart;
  let members = '';
  // A `]` in the first position is a member.
  while (offset === bodyStart || pattern[offset] !== ']') {
    MEMBER_PATTERN.lastIndex = offset;
    const [text, className, symbol = '', first = symbol, last = first] = MEMBER_PATTERN.exec(pattern) ?? [];
    if (text === undefined) {
      return { error: offset === bodyStart ? EMPTY_BRACKET_MESSAGE : UNMATCHED_BRACKET_MESSAGE };
    }
    if (className !== undefined && !POSIX_CLASS_SOURCES.has(className)) {
      return { error: 'Invalid character class name' };
    }
    offset += text.length;
    const isRangeFromClass = className !== undefined && /^-[^\]]/.test(pattern.slice(offset));
    if (isRangeFromClass || (first.codePointAt(0) ?? 0) > (last.codePointAt(0) ?? 0)) {
      return { error: 'Invalid range end' };
    }
    members += POSIX_CLASS_SOURCES.get(className ?? '') ?? `${escapeMember(first)}-${escapeMember(last)}`;
  }
  return /^:[a-z]+:$/i.test(pattern.slice(bodyStart, offset))
    ? { error: 'character class syntax is [[:space:]], not [:space:]' }
    : { source: `[${negation}${members}]`, end: offset + 1 };
}
