export type Comparator<Value> = (left: Value, right: Value) => number;

/** Orders numbers by value, and strings as the C locale does. */
export function compareValues<Value extends number | string>(left: Value, right: Value): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}
