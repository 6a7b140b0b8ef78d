/** The immutable state of one lesson or practice round. `Item` is an exercise, or a record that holds one. */
export interface ExerciseQueue<Item> {
  /** The first entry is the current one. */
  pendingEntries: readonly QueueEntry<Item>[];
  itemCount: number;
  firstAttemptCorrectCount: number;
}

export interface QueueEntry<Item> {
  item: Item;
  /** The number of earlier wrong answers. Only the answer to attempt 0 affects accuracy, schedule and goal. */
  attemptIndex: number;
}

export function createExerciseQueue<Item>(items: readonly Item[]): ExerciseQueue<Item> {
  const pendingEntries = items.map((item) => ({ item, attemptIndex: 0 }));
  return { pendingEntries, itemCount: items.length, firstAttemptCorrectCount: 0 };
}

/** Returns undefined once every item has been answered correctly. */
export function getCurrentEntry<Item>({ pendingEntries }: ExerciseQueue<Item>): QueueEntry<Item> | undefined {
  return pendingEntries[0];
}

/** Removes the current entry after a correct answer, and moves it to the end after a wrong one. */
export function advanceQueue<Item>(queue: ExerciseQueue<Item>, isCorrect: boolean): ExerciseQueue<Item> {
  const [entry, ...laterEntries] = queue.pendingEntries;
  if (!entry) {
    return queue;
  }
  if (!isCorrect) {
    return { ...queue, pendingEntries: [...laterEntries, { ...entry, attemptIndex: entry.attemptIndex + 1 }] };
  }
  const firstAttemptCorrectCount = queue.firstAttemptCorrectCount + (entry.attemptIndex === 0 ? 1 : 0);
  return { ...queue, pendingEntries: laterEntries, firstAttemptCorrectCount };
}

/** Returns the fraction of items that are finished, from 0 to 1. It never decreases. */
export function getProgressFraction({ pendingEntries, itemCount }: ExerciseQueue<unknown>): number {
  return itemCount === 0 ? 1 : (itemCount - pendingEntries.length) / itemCount;
}

/** Returns the fraction of all items whose first answer was correct, from 0 to 1. */
export function getAccuracy({ firstAttemptCorrectCount, itemCount }: ExerciseQueue<unknown>): number {
  return itemCount === 0 ? 1 : firstAttemptCorrectCount / itemCount;
}
