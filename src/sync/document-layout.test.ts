import { assignRecordsToDocuments, MAX_DOCUMENT_BYTES } from './document-layout';

const LAYOUTS = [
  { index: 0, revision: 4, recordKeys: ['a', 'b'] },
  { index: 1, revision: 1, recordKeys: ['c'] },
];

function assignRecords(queuedKeys, sizes = {}) {
  return assignRecordsToDocuments(LAYOUTS, new Set(queuedKeys), (key) => sizes[key] ?? MAX_DOCUMENT_BYTES / 2);
}

it('revises only the document that holds a changed record', () => {
  expect(assignRecords(['a']).map((layout) => layout.revision)).toEqual([5, 1]);
});

it('fills the last document before it starts another', () => {
  expect(assignRecords(['d', 'e']).slice(1)).toEqual([
    { index: 1, revision: 2, recordKeys: ['c', 'd'] },
    { index: 2, revision: 1, recordKeys: ['e'] },
  ]);
});

it('moves the overflow out of a document whose record grew', () => {
  const layouts = assignRecords(['a'], { a: 2 * MAX_DOCUMENT_BYTES });

  expect(layouts.map((layout) => layout.recordKeys)).toEqual([['a'], ['c', 'b']]);
});
