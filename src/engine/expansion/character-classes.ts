export const WORD_CHARACTERS = String.raw`\p{L}\p{Nd}_`;
export const SPACE_CHARACTERS = String.raw` \t-\r`;

/** The members of each class, as they stand between brackets in RE2 and in a RegExp with the `u` flag. */
export const POSIX_CLASS_SOURCES: ReadonlyMap<string, string> = new Map([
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

/** Bash adds the class `word`. */
const CLASS_SOURCES = new Map(POSIX_CLASS_SOURCES).set('word', WORD_CHARACTERS);
const CHARACTER_CLASS_PATTERNS = new Map(
  Array.from(CLASS_SOURCES, ([className, source]) => [className, new RegExp(`[${source}]`, 'u')]),
);

/** `className` is the `alpha` of `[:alpha:]`. An unknown class contains nothing. */
export function isInCharacterClass(character: string, className: string): boolean {
  return CHARACTER_CLASS_PATTERNS.get(className)?.test(character) ?? false;
}
