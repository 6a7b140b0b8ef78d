const CHARACTER_CLASS_PATTERNS = new Map(
  Object.entries({
    alnum: /[\p{L}\p{Nd}]/u,
    alpha: /\p{L}/u,
    blank: /[ \t]/,
    cntrl: /\p{Cc}/u,
    digit: /\d/,
    graph: /[^\s\p{Cc}]/u,
    lower: /\p{Ll}/u,
    print: /\P{Cc}/u,
    punct: /[\p{P}\p{S}]/u,
    space: /\s/,
    upper: /\p{Lu}/u,
    word: /[\p{L}\p{Nd}_]/u,
    xdigit: /[\dA-Fa-f]/,
  }),
);

/** `className` is the `alpha` of `[:alpha:]`. An unknown class contains nothing. */
export function isInCharacterClass(character: string, className: string): boolean {
  return CHARACTER_CLASS_PATTERNS.get(className)?.test(character) ?? false;
}
