export type Comparator<Value> = (left: Value, right: Value) => number;

/** Orders numbers by value, and strings as the C locale does. */
export function compareValues<Value extends number | string>(left: Value, right: Value): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/** Returns a comparator in which each of the non-empty `comparators` breaks the ties of those before it. */
export function chainComparators<Value>(comparators: readonly Comparator<Value>[]): Comparator<Value> {
  return comparators.reduce(
    (compareFirst, compareNext) => (left, right) => compareFirst(left, right) || compareNext(left, right),
  );
}

/** `sort -f` and `uniq -i` convert to upper case byte by byte, so only ASCII letters change. */
export function foldAsciiCase(text: string): string {
  return text.replace(/[a-z]+/g, (letters) => letters.toUpperCase());
}
