import type { TextPart, Word, WordPart } from './nodes';

export function isTextPart(part: WordPart): part is TextPart {
  return 'value' in part;
}

/** Returns the parts of `word`, with each double-quoted part replaced by its children. */
export function flattenWordParts({ parts }: Pick<Word, 'parts'>): WordPart[] {
  return parts.flatMap((part) => (part.kind === 'double-quoted' ? part.parts : part));
}

/** Returns `word` with its quotes removed and its expansions as written: `"$HOME"/a\ b` gives `$HOME/a b`. */
export function getUnquotedText({ parts }: Pick<Word, 'parts'>): string {
  let text = '';
  for (const part of parts) {
    if (part.kind === 'double-quoted') {
      text += getUnquotedText(part);
    } else {
      text += isTextPart(part) ? part.value : part.text;
    }
  }
  return text;
}

/** Returns the value of `word`, or undefined if any part of it expands. */
export function getLiteralValue(word: Pick<Word, 'parts'>): string | undefined {
  return flattenWordParts(word).every(isTextPart) ? getUnquotedText(word) : undefined;
}
