import { convertRecordsToTree, convertTreeToRecords } from './fs-records';

function listPaths(records) {
  return convertTreeToRecords(convertRecordsToTree(records, 'ada'), 'ada').map(({ path }) => path);
}

it('fills in the default attributes of a snapshot', () => {
  const tree = { name: 'ada', kind: 'dir', mtime: '2026-03-21T02:10:00Z', children: [{ name: 'a', kind: 'file' }] };

  const [, record] = convertTreeToRecords(tree, 'ada');

  expect(record).toEqual({
    path: 'a',
    kind: 'file',
    mode: 0o644,
    mtime: '2026-03-21T02:10:00.000Z',
    owner: 'ada',
    group: 'ada',
    content: '',
  });
});

it('loads a record that precedes its parent', () => {
  const records = [
    { path: 'a/b', kind: 'file' },
    { path: 'a', kind: 'dir', mode: 0o700 },
  ];

  const tree = convertRecordsToTree(records, 'ada');

  expect(tree.children).toMatchObject([{ name: 'a', mode: 0o700, children: [{ name: 'b' }] }]);
});

it('creates the missing parents of a record', () => {
  const paths = listPaths([{ path: 'a/b/c', kind: 'file' }]);

  expect(paths).toEqual(['.', 'a', 'a/b', 'a/b/c']);
});

it('keeps a file under an unused name when its path is needed as a directory', () => {
  const paths = listPaths([
    { path: 'a', kind: 'file' },
    { path: 'a.file', kind: 'file' },
    { path: 'a/b', kind: 'file' },
  ]);

  expect(paths).toEqual(['.', 'a', 'a/b', 'a.file', 'a.file.file']);
});

it('loads no records as an empty home directory', () => {
  const tree = convertRecordsToTree([], 'ada');

  expect(tree).toEqual({ name: 'ada', kind: 'dir', children: [] });
});
