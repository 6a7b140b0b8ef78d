import type { DocumentLayout } from '@/storage/tables';

/** A document exceeds this size only if it holds a single record. */
export const MAX_DOCUMENT_BYTES = 64 * 1024;

type RecordSizeGetter = (recordKey: string) => number;

function partitionBySize(recordKeys: string[], getRecordSize: RecordSizeGetter): string[][] {
  const partitions: string[][] = [];
  let partitionSize = 0;
  for (const key of recordKeys) {
    const recordSize = getRecordSize(key);
    const partition = partitions.at(-1);
    if (partition && partitionSize + recordSize <= MAX_DOCUMENT_BYTES) {
      partition.push(key);
      partitionSize += recordSize;
    } else {
      partitions.push([key]);
      partitionSize = recordSize;
    }
  }
  return partitions;
}

/**
 * Returns `layouts` with a new revision of each document that `queuedKeys` affects; the others keep their identity.
 * A record stays in its document while it fits. New and overflowing records go to the last document, then to new ones.
 */
export function assignRecordsToDocuments(
  layouts: readonly DocumentLayout[],
  queuedKeys: ReadonlySet<string>,
  getRecordSize: RecordSizeGetter,
): DocumentLayout[] {
  const nextLayouts = [...layouts];
  const assignedKeys = new Set(layouts.flatMap((layout) => layout.recordKeys));
  const unassignedKeys = [...queuedKeys].filter((key) => !assignedKeys.has(key));

  function reviseDocument(index: number, recordKeys: string[]): void {
    nextLayouts[index] = { index, revision: (layouts[index]?.revision ?? 0) + 1, recordKeys };
  }

  for (const { index, recordKeys } of layouts) {
    if (recordKeys.some((key) => queuedKeys.has(key))) {
      const [keptKeys = [], ...overflow] = partitionBySize(recordKeys, getRecordSize);
      reviseDocument(index, keptKeys);
      unassignedKeys.push(...overflow.flat());
    }
  }
  if (unassignedKeys.length > 0) {
    const { index: lastIndex, recordKeys: lastKeys } = nextLayouts.at(-1) ?? { index: 0, recordKeys: [] };
    const partitions = partitionBySize([...lastKeys, ...unassignedKeys], getRecordSize);
    partitions.forEach((recordKeys, offset) => reviseDocument(lastIndex + offset, recordKeys));
  }
  return nextLayouts;
}
