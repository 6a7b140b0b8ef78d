import type { Token } from '../../../syntax/nodes';
import { listMatches } from '../../../syntax/span';
import { formatCodePoint, isPrintableAscii } from '../../../text/hidden-characters';
import { formatCode } from '../../../text/prose';
import type { RiskContext } from '../../context/risk-context';
import type { Risk } from '../../risk';
import { RETYPE_ADVICE } from '../shared-risks';

/** Character class bodies for the letters that are drawn like an ASCII letter. */
const HOMOGLYPH_RANGES = {
  cyrillic:
    '\u0405\u0406\u0408\u0410\u0412\u0415\u041A\u041C-\u041E\u0420-\u0423\u0425\u0430\u0433\u0435\u043A\u043C\u043E-\u0443\u0445\u044C\u0455\u0456\u0458\u0475\u04BB\u04C0\u04CF\u0501\u051B\u051D',
  greek:
    '\u0391\u0392\u0395-\u0397\u0399\u039A\u039C\u039D\u039F\u03A1\u03A4\u03A5\u03A7\u03B1\u03B9\u03BA\u03BD\u03BF\u03C1\u03C5\u03F2\u03F3',
  armenian: '\u0566\u0570\u0578\u057D\u0581\u0585',
  phonetic: '\u01C0\u0251\u0261\u0269\u1D00-\u1D22',
  romanNumerals: '\u2113\u2160-\u217F',
  fullWidth: '\uFF21-\uFF3A\uFF41-\uFF5A',
  mathematical: '\u{1D400}-\u{1D6A3}',
};
const HOMOGLYPHS = Object.values(HOMOGLYPH_RANGES).join('');
/** Matches text in which every character outside ASCII is a homoglyph of an ASCII letter. */
const CONFUSABLE_TEXT_PATTERN = new RegExp(`^[ -~${HOMOGLYPHS}]+$`, 'u');
/** In a host name, accented Latin letters and homoglyphs of `-`, `.` and `/` are also confusable. */
const CONFUSABLE_HOST_PATTERN = new RegExp(
  `^[ -~${HOMOGLYPHS}\\p{Script=Latin}\\p{M}\u2010\u2011\u2024\u2044\u2215\uFF0E\uFF0F]+$`,
  'u',
);
const NON_ASCII_PATTERN = /[^ -~]/u;
const LETTER_RUN_PATTERN = /[\p{L}\p{Nl}]+/gu;
const HOST_PATTERN = /(?<=:\/\/|@)[^\s/:@'"`)?#]+/g;

/** A word wholly in another script is ordinary text, unless it stands where only ASCII is expected. */
function listConfusableTokens({ source, invocations }: RiskContext): Token[] {
  const hosts = listMatches(source, HOST_PATTERN).filter(({ text }) => CONFUSABLE_HOST_PATTERN.test(text));
  const mixedWords = listMatches(source, LETTER_RUN_PATTERN).filter(({ text, span }) =>
    // The `n` of `\n` is an escape, not part of the word after it.
    /[a-z]/i.test(source[span.start - 1] === '\\' ? text.slice(1) : text),
  );
  const commandNames = invocations.filter(({ resolution }) => resolution === 'unknown').map(({ nameWord }) => nameWord);
  const words = [...mixedWords, ...commandNames].filter(({ text }) => CONFUSABLE_TEXT_PATTERN.test(text));
  return [...hosts, ...words].filter(({ text }) => NON_ASCII_PATTERN.test(text));
}

/** Reports the first confusable token only, because the advice covers the whole text. */
export function checkHomoglyphs(context: RiskContext): Risk[] {
  const [token] = isPrintableAscii(context.source) ? [] : listConfusableTokens(context);
  if (!token) {
    return [];
  }
  const [character = ''] = NON_ASCII_PATTERN.exec(token.text) ?? [];
  return [
    {
      severity: 'caution',
      title: 'Look-alike letters',
      reason: `The ${formatCode(character)} in ${formatCode(token.text)} is a special character (${formatCodePoint(character)}) that resembles an ordinary one. Fake sites and packages use this to pass for real ones.`,
      saferWay: RETYPE_ADVICE,
      span: token.span,
    },
  ];
}
