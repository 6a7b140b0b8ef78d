import { decodeBytes } from '../../../filesystem/utf8';

/** The three escape syntaxes differ in how octal codes are written and in whether `\c` ends the output. */
type EscapeSyntax = 'echo' | 'printf-argument' | 'printf-format';

interface DecodedText {
  text: string;
  /** True if `\c` ended the text, after which nothing more is printed. */
  isTerminated: boolean;
}

const MAX_CODE_POINT = 0x10ffff;
const BYTE_MASK = 0xff;
const NAMED_ESCAPES = new Map(
  Object.entries({ a: '\x07', b: '\b', e: '\x1b', E: '\x1b', f: '\f', n: '\n', r: '\r', t: '\t', v: '\v', '\\': '\\' }),
);

/** The first group is a run of byte escapes, which may spell one UTF-8 character together. */
function createEscapePattern(octalSource: string): RegExp {
  return new RegExp(
    String.raw`((?:\\(?:${octalSource}|x[\dA-Fa-f]{1,2}))+)|\\(?:u[\dA-Fa-f]{1,4}|U[\dA-Fa-f]{1,8}|[^])`,
    'g',
  );
}

const ESCAPE_PATTERNS: Record<EscapeSyntax, RegExp> = {
  echo: createEscapePattern('0[0-7]{0,3}'),
  'printf-argument': createEscapePattern('0[0-7]{0,3}|[0-7]{1,3}'),
  'printf-format': createEscapePattern('[0-7]{1,3}'),
};

function decodeByteEscapes(escapes: string): string {
  const codes = escapes.split('\\').slice(1);
  const bytes = codes.map((code) => (code.startsWith('x') ? parseInt(code.slice(1), 16) : parseInt(code, 8)));
  return decodeBytes(bytes.map((byte) => String.fromCharCode(byte & BYTE_MASK)).join(''));
}

function decodeCharacterEscape(escape: string, syntax: EscapeSyntax): string {
  if (escape.length > 2) {
    return String.fromCodePoint(Math.min(parseInt(escape.slice(2), 16), MAX_CODE_POINT));
  }
  const character = escape.charAt(1);
  return syntax === 'printf-format' && `"'?`.includes(character) ? character : (NAMED_ESCAPES.get(character) ?? escape);
}

export function decodeEscapes(source: string, syntax: EscapeSyntax): DecodedText {
  let text = '';
  let copiedEnd = 0;
  for (const { 0: escape, 1: byteEscapes, index } of source.matchAll(ESCAPE_PATTERNS[syntax])) {
    text += source.slice(copiedEnd, index);
    if (escape === '\\c' && syntax !== 'printf-format') {
      return { text, isTerminated: true };
    }
    text += byteEscapes ? decodeByteEscapes(byteEscapes) : decodeCharacterEscape(escape, syntax);
    copiedEnd = index + escape.length;
  }
  return { text: text + source.slice(copiedEnd), isTerminated: false };
}
