import type { Script, Word } from '../../syntax/nodes';
import { parseScript } from '../../syntax/parse-script';
import { walkScript } from '../../syntax/walk-script';

/** The word that the cursor is in, cut off at the cursor and ended by `CURSOR_MARKER`. */
export interface CursorWord {
  word: Word;
  /** The earlier words of its simple command, or undefined for a word such as a redirection target. */
  precedingWords: Word[] | undefined;
}

/** An ordinary word character, which makes the parser yield a word even where none has been started. */
export const CURSOR_MARKER = '%';

const MAX_CLOSED_DELIMITER_COUNT = 4;

/** Closes the quotes and substitutions that are open at the end of `text`. */
function parseUnfinished(text: string, remainingAttemptCount = MAX_CLOSED_DELIMITER_COUNT): Script {
  const { script, error } = parseScript(text);
  const isClosable = error?.kind === 'unclosed' && /^\W/.test(error.expected) && remainingAttemptCount > 0;
  return isClosable ? parseUnfinished(text + error.expected, remainingAttemptCount - 1) : script;
}

/** Returns undefined where no word can stand, as in a comment. */
export function locateCursorWord(textBeforeCursor: string): CursorWord | undefined {
  const cursorOffset = textBeforeCursor.length;
  let commandWords: Word[] = [];
  let cursorWord: CursorWord | undefined;
  const containsCursor = ({ span }: Word): boolean => span.start <= cursorOffset && cursorOffset < span.end;
  walkScript(parseUnfinished(textBeforeCursor + CURSOR_MARKER), {
    visitCommand(command) {
      if (command.kind === 'simple' && command.words.some(containsCursor)) {
        commandWords = command.words;
      }
    },
    visitWord(word) {
      if (containsCursor(word)) {
        const wordIndex = commandWords.indexOf(word);
        cursorWord = { word, precedingWords: wordIndex === -1 ? undefined : commandWords.slice(0, wordIndex) };
      }
    },
  });
  return cursorWord;
}
