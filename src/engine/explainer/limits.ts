import type { Command } from '../syntax/nodes';
import { listCommandWords } from '../syntax/walk-script';
import { flattenWordParts } from '../syntax/word-value';
import type { LengthRefusal } from './explanation';

export const MAX_CHARACTER_COUNT = 4000;

/** Commands nested deeper get no steps and no card. Risk rules see every depth. */
export const MAX_EXPLAINED_DEPTH = 3;

/** Later commands get no steps, card or syntax colors. Risk rules see every command. */
export const MAX_EXPLAINED_COMMAND_COUNT = 400;

/** A paste with more word parts is not parsed again, unmasked or retyped. Masked text is reported as unchecked. */
const MAX_REPARSED_PART_COUNT = 600;

/** A surrogate pair and a CRLF each count as one character. */
export function checkLength(text: string): LengthRefusal | undefined {
  const characterCount = text.replace(/\r\n|[\uD800-\uDBFF][\uDC00-\uDFFF]/g, ' ').length;
  return characterCount > MAX_CHARACTER_COUNT ? { kind: 'too-long', characterCount } : undefined;
}

/** Returns the offset of the first command beyond `MAX_EXPLAINED_COMMAND_COUNT`, or undefined if there is none. */
export function findTruncationOffset(commands: Command[]): number | undefined {
  const startOffsets = new Uint32Array(commands.map(({ span }) => span.start)).sort();
  return startOffsets[MAX_EXPLAINED_COMMAND_COUNT];
}

function countWordParts(command: Command): number {
  return listCommandWords(command).reduce((partCount, word) => partCount + flattenWordParts(word).length, 0);
}

export function isWithinReparseLimit(commands: Command[]): boolean {
  return (
    commands.length <= MAX_REPARSED_PART_COUNT &&
    commands.reduce((partCount, command) => partCount + countWordParts(command), 0) <= MAX_REPARSED_PART_COUNT
  );
}
