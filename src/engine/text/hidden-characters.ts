/** Control, format, bidirectional, filler and non-ASCII space characters. Tab and line breaks are excluded. */
const HIDDEN_CHARACTER_PATTERN = /(?![\t\n\r ])[\p{Cc}\p{Cf}\p{Z}\p{Default_Ignorable_Code_Point}\u2800]/gu;
const EMOJI_SEQUENCE_END_PATTERN = /(?:\p{Extended_Pictographic}|\p{Emoji_Modifier})\uFE0F?$/u;
const EMOJI_JOINERS = new Set(['\u200D', '\uFE0F']);
/** In UTF-16 code units: a surrogate pair and a variation selector. */
const MAX_EMOJI_LENGTH = 3;
const PRINTABLE_ASCII_PATTERN = /^[\t\n\r -~]*$/;
const BLANK_TEXT_PATTERN = /^[ \t\n\r]+$/;
const WHITESPACE_MARKERS = new Map([
  [' ', '‹space›'],
  ['\t', '‹tab›'],
  ['\n', '‹new line›'],
  ['\r', '‹return›'],
]);

export interface HiddenCharacter {
  character: string;
  offset: number;
}

function isEmojiJoiner(text: string, { character, offset }: HiddenCharacter): boolean {
  const precedingText = text.slice(Math.max(0, offset - MAX_EMOJI_LENGTH), offset);
  return EMOJI_JOINERS.has(character) && EMOJI_SEQUENCE_END_PATTERN.test(precedingText);
}

export function isPrintableAscii(text: string): boolean {
  return PRINTABLE_ASCII_PATTERN.test(text);
}

/** Returns the characters of `text` that have no glyph or look like a space, except the joiners of an emoji. */
export function findHiddenCharacters(text: string): HiddenCharacter[] {
  if (isPrintableAscii(text)) {
    return [];
  }
  return Array.from(text.matchAll(HIDDEN_CHARACTER_PATTERN), (match) => ({
    character: match[0],
    offset: match.index,
  })).filter((hiddenCharacter) => !isEmojiJoiner(text, hiddenCharacter));
}

/** Returns "U+200B" for a zero-width space. */
export function formatCodePoint(character: string): string {
  return `U+${(character.codePointAt(0) ?? 0).toString(16).toUpperCase().padStart(4, '0')}`;
}

/** Replaces each hidden character of `text` with its code point, such as "‹U+200B›". */
export function revealHiddenCharacters(text: string): string {
  let revealedText = '';
  let copiedLength = 0;
  for (const { character, offset } of findHiddenCharacters(text)) {
    revealedText += `${text.slice(copiedLength, offset)}‹${formatCodePoint(character)}›`;
    copiedLength = offset + character.length;
  }
  return revealedText + text.slice(copiedLength);
}

/** Replaces a `text` of only whitespace with a marker for each character, such as "‹space›". Other text is unchanged. */
export function revealBlankText(text: string): string {
  return BLANK_TEXT_PATTERN.test(text)
    ? Array.from(text, (character) => WHITESPACE_MARKERS.get(character)).join('')
    : text;
}
