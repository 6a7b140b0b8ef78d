import { TEST_GRADING_CONTEXT } from '@test/fixtures/grading-fixtures';

import { createLessonShell } from './exercise-setup';
import { recordLineRun } from './line-run';

function runLine(line, cwd = '/home/keeper') {
  return recordLineRun(createLessonShell({ snapshotId: 'test', cwd }, TEST_GRADING_CONTEXT), line);
}

it.each([
  ['mkdir case', 'created', 'case', 'new folder'],
  ['cp -r logs copy', 'created', 'copy', 'new folder, with 2 things inside'],
  ['touch logs/new', 'created', 'logs/new', 'new empty file'],
  ['cp fruit.txt copy', 'created', 'copy', 'new file, 3 lines'],
  ['rm note.txt', 'removed', 'note.txt', 'removed'],
  ['rm -r logs', 'removed', 'logs', 'removed, with 2 things inside'],
  ['mv note.txt empty', 'moved', 'empty/note.txt', 'moved from `note.txt`'],
  ['mv logs empty', 'moved', 'empty/logs', 'moved from `logs`'],
  ['mv note.txt fruit.txt', 'moved', 'fruit.txt', 'replaced by `note.txt`'],
  ['echo plum >> fruit.txt', 'modified', 'fruit.txt', '1 line added'],
  ['echo plum > fruit.txt', 'modified', 'fruit.txt', 'contents replaced, now 1 line'],
  ['true > fruit.txt', 'modified', 'fruit.txt', 'emptied'],
  ['touch fruit.txt', 'modified', 'fruit.txt', 'time updated, same contents'],
  ['chmod 700 logs', 'modified', 'logs', 'was `rwxr-xr-x`\nnow `rwx------`'],
])('describes %s as one file change', (line, kind, path, description) => {
  expect(runLine(line).fileChanges).toMatchObject([{ kind, path, description }]);
});

it('reports no change for a line that only reads', () => {
  expect(runLine('cat note.txt')).toMatchObject({
    fileChanges: [],
    changedVariables: [],
    newWorkingDirectory: undefined,
  });
});

it('abbreviates a changed path outside the working directory', () => {
  expect(runLine('rm ../note.txt', '/home/keeper/logs').fileChanges).toMatchObject([{ path: '~/note.txt' }]);
});

it('reports the new working directory', () => {
  expect(runLine('cd logs').newWorkingDirectory).toBe('/home/keeper/logs');
});

it('keeps the prompt at which the line was entered', () => {
  expect(runLine('cd logs').promptPath).toBe('~');
});

it('reports a variable that was set', () => {
  expect(runLine('export BOAT=Puffin').changedVariables).toEqual([{ name: 'BOAT', value: 'Puffin' }]);
});
