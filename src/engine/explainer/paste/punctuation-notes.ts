import type { ScriptAnalysis } from '../../invocation/script-analysis';
import type { Word } from '../../syntax/nodes';
import { isPrintableAscii } from '../../text/hidden-characters';
import { formatCode } from '../../text/prose';
import type { PasteNote } from '../explanation';
import {
  CURLY_QUOTE_PATTERN,
  FULL_WIDTH_SYMBOL_PATTERN,
  listSyntaxWords,
  LONG_DASH_PATTERN,
  SPECIAL_SPACE_PATTERN,
} from './typographic-characters';

interface PunctuationCheck {
  /** Tested against the unquoted text of a word. */
  pattern: RegExp;
  title: string;
  describeEffect(code: string): string;
}

const PUNCTUATION_CHECKS: PunctuationCheck[] = [
  {
    pattern: CURLY_QUOTE_PATTERN,
    title: 'Curly quotes are not quotes',
    describeEffect: (code) =>
      `The shell treats the curly quote in ${code} as an ordinary letter. Spaces still split words, and a \`;\` or \`|\` after it still starts another command. Retype it as a straight quote.`,
  },
  {
    pattern: new RegExp(`^-?${LONG_DASH_PATTERN.source}`),
    title: 'A long dash is not a flag',
    describeEffect: (code) =>
      `${code} starts with a typographic dash, so the command receives it as an ordinary word, such as a file name. Retype the dash as \`-\` or \`--\`.`,
  },
  {
    pattern: SPECIAL_SPACE_PATTERN,
    title: 'A no-break space is not a space',
    describeEffect: (code) =>
      `It looks like a space, but the shell does not split words there, so ${code} is one word. Retype it as an ordinary space.`,
  },
  {
    pattern: FULL_WIDTH_SYMBOL_PATTERN,
    title: 'Wide punctuation does nothing',
    describeEffect: (code) =>
      `The shell treats the full-width symbol in ${code} as an ordinary letter. If it was meant as shell syntax, retype it on an English keyboard.`,
  },
  {
    pattern: /^(\.{3,}|…)$/,
    title: 'Something was left out',
    describeEffect: (code) =>
      `In a guide, ${code} stands for text that you fill in. The shell would pass it on as it is.`,
  },
];

function getTextOutsideQuotes({ parts }: Word): string {
  return parts.map((part) => (part.kind === 'literal' ? part.text : ' ')).join('');
}

/** Names the characters that word processors substitute, which the shell reads as plain text. */
export function listPunctuationNotes({ source, commands }: ScriptAnalysis): PasteNote[] {
  if (isPrintableAscii(source) && !source.includes('...')) {
    return [];
  }
  const texts = listSyntaxWords(commands).map((word) => ({ word, unquotedText: getTextOutsideQuotes(word) }));
  return PUNCTUATION_CHECKS.flatMap(({ pattern, title, describeEffect }) => {
    const word = texts.find(({ unquotedText }) => pattern.test(unquotedText))?.word;
    return word ? [{ title, description: describeEffect(formatCode(word.text)), span: word.span }] : [];
  });
}
