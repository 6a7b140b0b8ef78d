import type { LengthRefusal } from './explanation';

export const MAX_CHARACTER_COUNT = 4000;

/** Commands nested deeper get no steps and no card. Risk rules see every depth. */
export const MAX_EXPLAINED_DEPTH = 3;

/** A paste with more commands is not parsed again without its masks. The masked text is reported as unchecked. */
export const MAX_VERBATIM_COMMAND_COUNT = 250;

/** A surrogate pair and a CRLF each count as one character. */
export function checkLength(text: string): LengthRefusal | undefined {
  const characterCount = text.replace(/\r\n|[\uD800-\uDBFF][\uDC00-\uDFFF]/g, ' ').length;
  return characterCount > MAX_CHARACTER_COUNT ? { kind: 'too-long', characterCount } : undefined;
}
