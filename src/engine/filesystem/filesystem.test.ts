import { Filesystem } from './filesystem';
import { countDescendants } from './inode';
import { convertSnapshotToInode } from './snapshot';

const CURRENT_TIME = Date.parse('2026-03-21T10:00:00Z');
const ROOT = {
  name: 'root',
  kind: 'dir',
  children: [
    { name: 'a.txt', kind: 'file', content: 'a' },
    { name: 'empty', kind: 'dir' },
    { name: 'full', kind: 'dir', children: [{ name: 'b.txt', kind: 'file' }] },
    { name: 'unsearchable', kind: 'dir', mode: 0o644, children: [{ name: 'c.txt', kind: 'file' }] },
    { name: 'unwritable', kind: 'dir', mode: 0o555, children: [{ name: 'd.txt', kind: 'file' }] },
    { name: 'others-only.txt', kind: 'file', mode: 0o044 },
    { name: 'sealed.txt', kind: 'file', mode: 0o600, owner: 'root' },
    { name: 'shared.txt', kind: 'file', mode: 0o640, owner: 'root', group: 'ada', content: 'shared' },
  ],
};

function createFilesystem({ freeNodeCount = 10, maxFileBytes = 100 } = {}) {
  const root = convertSnapshotToInode(ROOT, 'ada');
  const nodeCount = countDescendants(root);
  const volume = {
    root,
    nodeCount,
    readPaths: new Set(),
    limits: { maxNodeCount: nodeCount + freeNodeCount, maxFileBytes },
    userName: 'ada',
    getCurrentTime: () => CURRENT_TIME,
    consumeSteps: () => {},
  };
  return new Filesystem(volume, '/');
}

it.each([
  ['readFile', ['missing'], 'ENOENT'],
  ['readFile', ['empty'], 'EISDIR'],
  ['readFile', ['a.txt/'], 'ENOTDIR'],
  ['readFile', ['unsearchable/c.txt'], 'EACCES'],
  ['readFile', ['others-only.txt'], 'EACCES'],
  ['readFile', ['sealed.txt'], 'EACCES'],
  ['readFile', ['é'.repeat(128)], 'ENAMETOOLONG'],
  ['writeFile', ['unwritable/new.txt', ''], 'EACCES'],
  ['createDirectory', ['a.txt'], 'EEXIST'],
  ['removeFile', ['unwritable/d.txt'], 'EACCES'],
  ['removeDirectory', ['full'], 'ENOTEMPTY'],
  ['removeDirectory', ['empty/.'], 'EINVAL'],
  ['renamePath', ['full', 'full/inner'], 'EINVAL'],
  ['renamePath', ['empty', 'full'], 'ENOTEMPTY'],
  ['renamePath', ['a.txt', 'empty'], 'EISDIR'],
  ['renamePath', ['empty', 'a.txt'], 'ENOTDIR'],
  ['renamePath', ['full', 'empty', { isNoReplace: true }], 'EEXIST'],
  ['setMode', ['sealed.txt', 0o644], 'EPERM'],
])('fails %s(%j) with %s', (methodName, args, errno) => {
  const result = createFilesystem()[methodName](...args);

  expect(result).toEqual({ ok: false, errno });
});

it('applies the group permissions to a file of the user’s group', () => {
  const result = createFilesystem().readFile('shared.txt');

  expect(result).toEqual({ ok: true, value: 'shared' });
});

it('removes an unreadable file from a writable directory', () => {
  const result = createFilesystem().removeFile('sealed.txt');

  expect(result.ok).toBe(true);
});

it('updates the modification time of a directory that gains an entry', () => {
  const filesystem = createFilesystem();

  filesystem.writeFile('empty/new.txt', '');

  expect(filesystem.getInode('empty').value.mtime).toBe(CURRENT_TIME);
});

it('measures the file limit in bytes', () => {
  const result = createFilesystem({ maxFileBytes: 3 }).writeFile('a.txt', 'éé');

  expect(result).toEqual({ ok: false, errno: 'ENOSPC' });
});

it('keeps the content of a file when a write is too large', () => {
  const filesystem = createFilesystem({ maxFileBytes: 3 });

  filesystem.writeFile('a.txt', 'too long');

  expect(filesystem.readFile('a.txt').value).toBe('a');
});

it('frees a node when a rename replaces a file', () => {
  const filesystem = createFilesystem({ freeNodeCount: 0 });

  filesystem.renamePath('a.txt', 'full/b.txt');

  expect(filesystem.createDirectory('new').ok).toBe(true);
});

it('leaves other volumes of the same snapshot unchanged', () => {
  createFilesystem().removeFile('a.txt');

  expect(createFilesystem().readFile('a.txt').ok).toBe(true);
});
