const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const BUCKET_MASK = 1023;

function getBucketIndex(key: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < key.length; index += 1) {
    hash = Math.imul(hash, FNV_PRIME) ^ key.charCodeAt(index);
  }
  return hash & BUCKET_MASK;
}

/** Returns `entries` in the order of bash's hash table, which `env` and associative arrays expose. */
export function sortByHashOrder(entries: ReadonlyMap<string, string>): Map<string, string> {
  const indexedEntries = Array.from(entries, (entry) => ({ entry, bucketIndex: getBucketIndex(entry[0]) }));
  return new Map(indexedEntries.sort((left, right) => left.bucketIndex - right.bucketIndex).map(({ entry }) => entry));
}
