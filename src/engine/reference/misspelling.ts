/** A shorter name is one typing error away from too many other words. */
const MIN_NAME_LENGTH = 4;

/** Returns `word`, and `word` without each of its characters in turn. */
function listDeletions(word: string): string[] {
  return [word, ...Array.from(word, (_character, index) => word.slice(0, index) + word.slice(index + 1))];
}

/** Returns true if deleting at most one character from each of `word` and `name` makes them equal. */
export function isMisspellingOf(word: string, name: string): boolean {
  if (name.length < MIN_NAME_LENGTH || Math.abs(word.length - name.length) > 1) {
    return false;
  }
  const nameDeletions = listDeletions(name);
  return listDeletions(word).some((deletion) => nameDeletions.includes(deletion));
}
