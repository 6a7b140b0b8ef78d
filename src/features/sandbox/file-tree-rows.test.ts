import { createTestShell } from '@test/conformance/test-shell';

import { formatPathArgument, listFileTreeRows } from './file-tree-rows';

function createShellIn(directory) {
  const shell = createTestShell({ userName: 'keeper', homeTree: { name: 'keeper', kind: 'dir' } });
  shell.runLine(`mkdir -p logs/old notes; touch notes/todo.txt; cd ${directory}`);
  return shell;
}

describe('listFileTreeRows', () => {
  it('expands only the directories that lead to the working directory', () => {
    const rows = listFileTreeRows(createShellIn('notes'), new Map());

    expect(rows.map(({ name }) => name)).toEqual(['/home/keeper', 'logs', 'notes', 'todo.txt']);
  });

  it('hides the children of a directory that was collapsed', () => {
    const rows = listFileTreeRows(createShellIn('notes'), new Map([['/home/keeper/notes', false]]));

    expect(rows.map(({ name }) => name)).not.toContain('todo.txt');
  });

  it('marks a working directory outside the home directory', () => {
    const rows = listFileTreeRows(createShellIn('/usr'), new Map());

    expect(rows.filter(({ isWorkingDirectory }) => isWorkingDirectory)).toMatchObject([{ path: '/usr' }]);
  });
});

describe('formatPathArgument', () => {
  it.each([
    ['notes', '/home/keeper/notes/todo.txt', 'todo.txt'],
    ['notes', '/home/keeper/notes/my list', 'my\\ list'],
    ['notes', '/home/keeper/notes/-r', './-r'],
    ['notes', '/home/keeper/old logs', '~/old\\ logs'],
    ['notes', '/home/keeper', '~'],
    ['notes', '/', '/'],
    ['/', '/usr', 'usr'],
  ])('in %s, formats %s as %s', (directory, path, expected) => {
    expect(formatPathArgument(path, createShellIn(directory))).toBe(expected);
  });
});
