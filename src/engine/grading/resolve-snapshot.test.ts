import { manual } from '@/content/manual';

import { getOutputText } from '../simulator/output-text';
import { resolveSnapshot } from './resolve-snapshot';
import { createSnapshotShell } from './snapshot-shell';

const BASE_FILE = {
  userName: 'pilot',
  currentTime: '2026-03-21T09:00:00Z',
  environment: { CITY: 'Saltmere' },
  entries: {
    '~/logs/night.log': { mode: '600', lines: ['one'] },
    '~/logs.txt': {},
    '/etc/harbour/fares.txt': { lines: ['free'] },
  },
};

function createExtendedShell(changes = {}) {
  const snapshot = resolveSnapshot({ extends: 'base', entries: {}, ...changes }, () => BASE_FILE);
  return createSnapshotShell(snapshot, { manual });
}

it('starts in the home directory of userName', () => {
  const shell = createSnapshotShell(resolveSnapshot(BASE_FILE), { manual });

  expect(shell.getWorkingDirectory()).toBe('/home/pilot');
});

it('makes root the owner of files outside the home directory', () => {
  expect(createExtendedShell().findInode('/etc/harbour/fares.txt')).toMatchObject({ owner: 'root', content: 'free\n' });
});

it('sets the mtime of a new file to currentTime', () => {
  const shell = createExtendedShell({ currentTime: '2026-03-22T10:00:00Z' });

  shell.runLine('touch new');

  expect(shell.findInode('new').mtime).toBe(Date.parse('2026-03-22T10:00:00Z'));
});

it('merges the environment with that of the base', () => {
  const shell = createExtendedShell({ environment: { BOAT: 'Puffin' } });

  expect(getOutputText(shell.runLine('echo $CITY $BOAT'))).toBe('Saltmere Puffin\n');
});

it.each([
  [{ mode: '644' }, { mode: 0o644, content: 'one\n' }],
  [{ lines: ['two'] }, { mode: 0o600, content: 'two\n' }],
  [{ appendedLines: ['two'] }, { mode: 0o600, content: 'one\ntwo\n' }],
])('applies the change %j to a file of the base', (change, expectedInode) => {
  const shell = createExtendedShell({ entries: { '~/logs/night.log': change } });

  expect(shell.findInode('logs/night.log')).toMatchObject(expectedInode);
});

it('removes exactly the subtree of a null entry', () => {
  const shell = createExtendedShell({ entries: { '~/logs/': null } });

  expect(getOutputText(shell.runLine('ls'))).toBe('logs.txt\n');
});

it('throws if no snapshot in the chain sets userName', () => {
  expect(() => resolveSnapshot({ entries: {} })).toThrow('userName');
});
