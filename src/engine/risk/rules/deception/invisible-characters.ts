import { findHiddenCharacters, formatCodePoint, type HiddenCharacter } from '../../../text/hidden-characters';
import { formatCodeList } from '../../../text/prose';
import type { RiskContext } from '../../context/risk-context';
import type { Risk } from '../../risk';
import { RETYPE_ADVICE } from '../shared-risks';

const BIDIRECTIONAL_CONTROL_PATTERN = /[\u202A-\u202E\u2066-\u2069]/;
/** Spaces of visible width hide nothing. The explainer describes them in a note. */
const VISIBLE_SPACE_PATTERN = /[\u00A0\u2000-\u2009\u202F\u205F\u3000]/;
/** Joiners, direction marks and variation selectors, which ordinary text in many scripts contains. */
const TYPOGRAPHIC_MARK_PATTERN = /[\u200C-\u200F\u061C]|\p{Variation_Selector}/u;
const NON_LATIN_LETTER_PATTERN = /(?![\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Greek}])[\p{L}\p{M}]/u;
const FLAG_EMOJI_PATTERN = /\u{1F3F4}[\u{E0061}-\u{E007A}]{5}\u{E007F}/gu;
const KEYCAP = '\u20E3';

function isOrdinaryTypography(source: string, { character, offset }: HiddenCharacter): boolean {
  const isInsideText = NON_LATIN_LETTER_PATTERN.test(source.charAt(offset - 1)) || source.charAt(offset + 1) === KEYCAP;
  return VISIBLE_SPACE_PATTERN.test(character) || (TYPOGRAPHIC_MARK_PATTERN.test(character) && isInsideText);
}

function findDeceptiveCharacters(source: string): HiddenCharacter[] {
  const text = source.replace(FLAG_EMOJI_PATTERN, (flag) => ' '.repeat(flag.length));
  return findHiddenCharacters(text).filter((hiddenCharacter) => !isOrdinaryTypography(text, hiddenCharacter));
}

/** Reports all the hidden characters of the source in one risk, at the first of them. */
export function checkInvisibleCharacters({ source }: RiskContext): Risk[] {
  const hiddenCharacters = findDeceptiveCharacters(source);
  const [first] = hiddenCharacters;
  if (!first) {
    return [];
  }
  const characters = [...new Set(hiddenCharacters.map(({ character }) => character))];
  const subject = hiddenCharacters.length === 1 ? 'an invisible character' : 'invisible characters';
  const reasonPrefix = `This text contains ${subject} (${formatCodeList(characters.map(formatCodePoint))})`;
  const span = { start: first.offset, end: first.offset + first.character.length };
  if (characters.some((character) => BIDIRECTIONAL_CONTROL_PATTERN.test(character))) {
    const reason = `${reasonPrefix} that can change the order in which it is shown. What you read may not be what runs.`;
    return [{ severity: 'danger', title: 'Text shown out of order', reason, saferWay: RETYPE_ADVICE, span }];
  }
  const reason = `${reasonPrefix}, so a name or address in it may not be the one that you see.`;
  return [{ severity: 'caution', title: 'Invisible characters', reason, saferWay: RETYPE_ADVICE, span }];
}
