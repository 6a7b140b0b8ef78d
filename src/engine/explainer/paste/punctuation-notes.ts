import type { Script, Token } from '../../syntax/nodes';
import { walkScript } from '../../syntax/walk-script';
import { isPrintableAscii } from '../../text/hidden-characters';
import { formatCode } from '../../text/prose';
import type { PasteNote } from '../explanation';

interface PunctuationCheck {
  /** Tested against the unquoted text of a word. */
  pattern: RegExp;
  title: string;
  describeEffect(code: string): string;
}

const PUNCTUATION_CHECKS: PunctuationCheck[] = [
  {
    pattern: /[“”„‘’«»]/,
    title: 'Curly quotes are not quotes',
    describeEffect: (code) =>
      `The shell treats the curly quote in ${code} as an ordinary letter. Spaces still split words, and a \`;\` or \`|\` after it still starts another command. Retype it as a straight quote.`,
  },
  {
    pattern: /^-?[\u2010-\u2015\u2212]/,
    title: 'A long dash is not a flag',
    describeEffect: (code) =>
      `${code} starts with a typographic dash, so the command receives it as an ordinary word, such as a file name. Retype the dash as \`-\` or \`--\`.`,
  },
  {
    pattern: /[\u00A0\u2000-\u200A\u202F\u205F\u3000]/,
    title: 'A no-break space is not a space',
    describeEffect: (code) =>
      `It looks like a space, but the shell does not split words there, so ${code} is one word. Retype it as an ordinary space.`,
  },
  {
    pattern: /[\uFF01-\uFF0F\uFF1B-\uFF1E\uFF5C]/,
    title: 'Wide punctuation does nothing',
    describeEffect: (code) =>
      `The shell treats the full-width symbol in ${code} as an ordinary letter. If it was meant as shell syntax, retype it on an English keyboard.`,
  },
  {
    pattern: /^(\.\.\.|…)$/,
    title: 'Something was left out',
    describeEffect: (code) =>
      `In a guide, ${code} stands for text that you fill in. The shell would pass it on as it is.`,
  },
];

function listUnquotedTexts(script: Script): { word: Token; unquotedText: string }[] {
  const texts: { word: Token; unquotedText: string }[] = [];
  const hereDocumentBodies = new Set<Token | undefined>();
  walkScript(script, {
    visitCommand({ redirections }) {
      redirections.forEach(({ hereDocument }) => hereDocumentBodies.add(hereDocument?.body));
    },
    visitWord(word) {
      if (!hereDocumentBodies.has(word)) {
        const unquotedText = word.parts.map((part) => (part.kind === 'literal' ? part.text : ' ')).join('');
        texts.push({ word, unquotedText });
      }
    },
  });
  return texts;
}

/** Names the characters that word processors substitute, which the shell reads as plain text. */
export function listPunctuationNotes(source: string, script: Script): PasteNote[] {
  if (isPrintableAscii(source) && !source.includes('...')) {
    return [];
  }
  const texts = listUnquotedTexts(script);
  return PUNCTUATION_CHECKS.flatMap(({ pattern, title, describeEffect }) => {
    const word = texts.find(({ unquotedText }) => pattern.test(unquotedText))?.word;
    return word ? [{ title, description: describeEffect(formatCode(word.text)), span: word.span }] : [];
  });
}
