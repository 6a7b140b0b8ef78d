import type { Command } from '../syntax/nodes';
import type { LengthRefusal } from './explanation';

export const MAX_CHARACTER_COUNT = 4000;

/** Commands nested deeper get no steps and no card. Risk rules see every depth. */
export const MAX_EXPLAINED_DEPTH = 3;

/** Later commands get no steps, card or syntax colours. Risk rules see every command. */
export const MAX_EXPLAINED_COMMAND_COUNT = 250;

/** A paste with more words is not parsed again without its masks. The masked text is reported as unchecked. */
const MAX_VERBATIM_WORD_COUNT = 600;

/** A surrogate pair and a CRLF each count as one character. */
export function checkLength(text: string): LengthRefusal | undefined {
  const characterCount = text.replace(/\r\n|[\uD800-\uDBFF][\uDC00-\uDFFF]/g, ' ').length;
  return characterCount > MAX_CHARACTER_COUNT ? { kind: 'too-long', characterCount } : undefined;
}

/** Returns the offset of the first command beyond `MAX_EXPLAINED_COMMAND_COUNT`, or undefined if there is none. */
export function findTruncationOffset(commands: Command[]): number | undefined {
  const startOffsets = commands.map(({ span }) => span.start).sort((left, right) => left - right);
  return startOffsets[MAX_EXPLAINED_COMMAND_COUNT];
}

/** Assignments and redirections count as words, and so does a compound command. */
function countWords(command: Command): number {
  const ownCount = command.kind === 'simple' ? command.words.length + command.assignments.length : 1;
  return ownCount + command.redirections.length;
}

export function isWithinVerbatimLimit(commands: Command[]): boolean {
  return commands.reduce((wordCount, command) => wordCount + countWords(command), 0) <= MAX_VERBATIM_WORD_COUNT;
}
