import type { Segment } from './segment';
import type { VariableStore } from './variable-store';

export const DEFAULT_SEPARATORS = ' \t\n';

/** Bounds the cost of testing one character. */
const MAX_SEPARATOR_COUNT = 256;

export function getFieldSeparators(variables: VariableStore): string {
  return variables.getValue('IFS')?.slice(0, MAX_SEPARATOR_COUNT) ?? DEFAULT_SEPARATORS;
}

/**
 * Splits the `substituted` segments at the characters of `separators`. Whitespace separators collapse, but each other
 * separator ends a field, even an empty one. Field number `maxFieldCount` takes the rest, separators included.
 */
export function splitFields(segments: readonly Segment[], separators: string, maxFieldCount = Infinity): Segment[][] {
  const fields: Segment[][] = [];
  let field: Segment[] = [];
  let hasWhitespaceEndedField = false;

  function appendText(kind: Segment['kind'], text: string): void {
    if (text !== '' || kind === 'quoted') {
      field.push({ kind, text });
      hasWhitespaceEndedField = false;
    }
  }

  function consumeSeparator(separator: string): void {
    const isWhitespace = DEFAULT_SEPARATORS.includes(separator);
    if (field.length === 0 && (isWhitespace || hasWhitespaceEndedField)) {
      hasWhitespaceEndedField &&= isWhitespace;
    } else if (fields.length + 1 >= maxFieldCount) {
      appendText('substituted', separator);
    } else {
      fields.push(field);
      field = [];
      hasWhitespaceEndedField = isWhitespace;
    }
  }

  function splitText(text: string): void {
    let start = 0;
    for (let offset = 0; offset < text.length; offset += 1) {
      if (separators.includes(text.charAt(offset))) {
        appendText('literal', text.slice(start, offset));
        consumeSeparator(text.charAt(offset));
        start = offset + 1;
      }
    }
    appendText('literal', text.slice(start));
  }

  for (const { kind, text } of segments) {
    if (kind === 'boundary') {
      consumeSeparator(' ');
    } else if (kind === 'substituted') {
      splitText(text);
    } else {
      appendText(kind, text);
    }
  }
  return field.length > 0 ? [...fields, field] : fields;
}
