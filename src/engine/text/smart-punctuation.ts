const TYPED_TEXT_BY_CHARACTER = new Map([
  ['‘', "'"],
  ['’', "'"],
  ['‚', "'"],
  ['“', '"'],
  ['”', '"'],
  ['„', '"'],
  ['«', '"'],
  ['»', '"'],
  ['–', '-'],
  ['—', '--'],
  ['…', '...'],
  ['\u00A0', ' '],
]);

/** Replaces each character that a keyboard's smart punctuation substitutes with the keys that were pressed. */
export function revertSmartPunctuation(text: string): string {
  return text.replace(/[^ -~]/g, (character) => TYPED_TEXT_BY_CHARACTER.get(character) ?? character);
}
