/** A half-open range of UTF-16 offsets into the source text. */
export interface Span {
  start: number;
  end: number;
}

export function containsSpan(outer: Span, inner: Span): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

export function mergeSpans(first: Span, second: Span): Span {
  return { start: Math.min(first.start, second.start), end: Math.max(first.end, second.end) };
}

export function compareBySpanStart(left: { span: Span }, right: { span: Span }): number {
  return left.span.start - right.span.start;
}

/** Replaces every character in the sorted, disjoint `spans` with `maskCharacter`, which preserves all offsets. */
export function maskSpans(source: string, spans: readonly Span[], maskCharacter: string): string {
  let maskedSource = '';
  for (const { start, end } of spans) {
    maskedSource += source.slice(maskedSource.length, start) + maskCharacter.repeat(end - start);
  }
  return maskedSource + source.slice(maskedSource.length);
}

/** Splits the offsets from 0 to `length` into spans. A span ends before each offset for which `isBoundary` is true. */
export function splitIntoSpans(length: number, isBoundary: (offset: number) => boolean): Span[] {
  const spans: Span[] = [];
  let start = 0;
  for (let end = 1; end <= length; end += 1) {
    if (end === length || isBoundary(end)) {
      spans.push({ start, end });
      start = end;
    }
  }
  return spans;
}

export function sliceSpan(source: string, { start, end }: Span): string {
  return source.slice(start, end);
}

/** Returns each match of the global `pattern` in `source`. */
export function listMatches(source: string, pattern: RegExp): { text: string; span: Span }[] {
  return Array.from(source.matchAll(pattern), ({ 0: text, index }) => ({
    text,
    span: { start: index, end: index + text.length },
  }));
}

/** Returns the item that covers each offset below `length`. Where spans overlap, the later item wins. */
export function indexByOffset<Item extends { span: Span }>(
  items: readonly Item[],
  length: number,
): (Item | undefined)[] {
  const itemsByOffset = new Array<Item | undefined>(length).fill(undefined);
  items.forEach((item) => itemsByOffset.fill(item, item.span.start, item.span.end));
  return itemsByOffset;
}
