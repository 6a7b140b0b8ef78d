import { createTestShell } from '@test/conformance/test-shell';

function listCompletedLines(line, cursorOffset = line.length, shell = createTestShell()) {
  return shell
    .getCompletions(line, cursorOffset)
    .map(({ span, replacement }) => line.slice(0, span.start) + replacement + line.slice(span.end));
}

it.each([
  ['mkd', 'mkdir '],
  ['ls | gre', 'ls | grep '],
  ['X=1 mkd', 'X=1 mkdir '],
  ['echo "$(who', 'echo "$(whoami '],
  ['for i in a; do mkd', 'for i in a; do mkdir '],
  ['man chm', 'man chmod '],
  ['./he', './hello.sh '],
  ['cat fr', 'cat fruits.txt '],
  ['cat do', 'cat docs/'],
  ['cat ~/docs/g', 'cat ~/docs/guide.txt '],
  ['cat $HOME/fr', 'cat $HOME/fruits.txt '],
  ['cat my', 'cat my\\ file.txt '],
  ['cat "My Photos/b', 'cat My\\ Photos/beach\\ day.jpg '],
  ['cat My\\ Photos/c', 'cat My\\ Photos/cat.JPG '],
  ['cat docs/.', 'cat docs/.hidden-note '],
  ['cd ..', 'cd ../'],
  ['cd docs/', 'cd docs/reports/'],
  ['rm -- -d', 'rm -- ./-draft.txt '],
  ['echo hi >fr', 'echo hi >fruits.txt '],
  ['mkdir --par', 'mkdir --parents '],
  ['find . -ina', 'find . -iname '],
  ['echo "in $HO', 'echo "in $HOME'],
])('completes %j only to %j', (line, completedLine) => {
  expect(listCompletedLines(line)).toEqual([completedLine]);
});

it.each(['cat zz', 'ls /root/', 'ls # fr', "echo '$HO", 'ls --auth'])('offers nothing for %j', (line) => {
  expect(listCompletedLines(line)).toEqual([]);
});

it('offers no hidden name before a dot is typed', () => {
  const labels = createTestShell({ workingDirectory: 'docs' })
    .getCompletions('cat ', 4)
    .map(({ label }) => label);

  expect(labels).toEqual(['guide.txt', 'reports/', 'todo.txt']);
});

it('offers short options after one dash', () => {
  expect(listCompletedLines('pwd -')).toEqual(['pwd -L ', 'pwd -P ']);
});

it('offers variables after a bare dollar sign', () => {
  expect(listCompletedLines('echo $')).toContain('echo $PATH');
});

it('replaces the whole word under a cursor in the middle of the line', () => {
  expect(listCompletedLines('cd doxx; ls', 5)).toEqual(['cd docs/; ls']);
});

it('offers aliases as commands', () => {
  const shell = createTestShell();
  shell.runLine("alias ll='ls -l'");

  expect(listCompletedLines('ll', 2, shell)).toEqual(['ll ']);
});

it('runs no substitution in the line', () => {
  const shell = createTestShell();

  listCompletedLines('cat $(rm notes.txt)/', 20, shell);

  expect(shell.findInode('notes.txt')).toBeDefined();
});
