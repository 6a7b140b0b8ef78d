type BracketResult = { source: string; end: number } | { error: string };

export const SPACE_CHARACTERS = String.raw` \t-\r`;

const CLASS_SOURCES = new Map([
  ['alnum', String.raw`\p{L}\p{Nd}`],
  ['alpha', String.raw`\p{L}`],
  ['blank', String.raw` \t`],
  ['cntrl', String.raw`\p{Cc}`],
  ['digit', '0-9'],
  ['graph', String.raw`\p{L}\p{M}\p{N}\p{P}\p{S}`],
  ['lower', String.raw`\p{Ll}`],
  ['print', String.raw`\P{Cc}`],
  ['punct', String.raw`\p{P}\p{S}`],
  ['space', SPACE_CHARACTERS],
  ['upper', String.raw`\p{Lu}`],
  ['xdigit', '0-9A-Fa-f'],
]);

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
      return { error: offset === bodyStart ? 'Invalid regular expression' : 'Unmatched [, [^, [:, [., or [=' };
    }
    if (className !== undefined && !CLASS_SOURCES.has(className)) {
      return { error: 'Invalid character class name' };
    }
    if ((first.codePointAt(0) ?? 0) > (last.codePointAt(0) ?? 0)) {
      return { error: 'Invalid range end' };
    }
    members += CLASS_SOURCES.get(className ?? '') ?? `${escapeMember(first)}-${escapeMember(last)}`;
    offset += text.length;
  }
  return /^:[a-z]+:$/i.test(pattern.slice(bodyStart, offset))
    ? { error: 'character class syntax is [[:space:]], not [:space:]' }
    : { source: `[${negation}${members}]`, end: offset + 1 };
}
