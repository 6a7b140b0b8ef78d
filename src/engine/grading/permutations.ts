// The parameters of the Park-Miller generator. Every product stays below 2^53.
const MULTIPLIER = 48_271;
const MODULUS = 2_147_483_647;

function getNextState(state: number): number {
  return (state * MULTIPLIER) % MODULUS;
}

function hashSeed(seed: string): number {
  return Array.from(seed).reduce((state, character) => getNextState(state + character.charCodeAt(0)), 1);
}

/** Returns a permutation of `items` that depends only on `seed` and the number of items. */
export function shuffleItems<Item>(items: readonly Item[], seed: string): Item[] {
  const shuffledItems: Item[] = [];
  let state = hashSeed(seed);
  for (const item of items) {
    state = getNextState(state);
    shuffledItems.splice(Math.floor((state / MODULUS) * (shuffledItems.length + 1)), 0, item);
  }
  return shuffledItems;
}

/** Moves the items before `startIndex` to the end. */
export function rotateItems<Item>(items: readonly Item[], startIndex: number): Item[] {
  return [...items.slice(startIndex), ...items.slice(0, startIndex)];
}
