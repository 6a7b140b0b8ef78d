const ROUND_SIZE = 10;
/** A round grows to this size to avoid leaving one or two reviews for a round of their own. */
const MAX_ROUND_SIZE = 12;

export function getRoundSize(dueCount: number): number {
  return dueCount <= MAX_ROUND_SIZE ? dueCount : ROUND_SIZE;
}
