import { type Atom, atom, type Getter } from 'jotai';
import { selectAtom } from 'jotai/utils';

/**
 * Creates a derived atom that keeps its previous value while the JSON of the new one is equal, so that its subscribers
 * are not notified. The value must not contain a Map or a Set, which JSON omits.
 */
export function createStableAtom<Value>(readValue: (get: Getter) => Value): Atom<Value> {
  return selectAtom(
    atom(readValue),
    (value) => value,
    (previousValue, value) => JSON.stringify(previousValue) === JSON.stringify(value),
  );
}
