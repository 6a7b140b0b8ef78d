import { createTestShell } from '@test/conformance/test-shell';

it.each([
  ['$ ls', '`$` is the prompt'],
  ['% ls', '`%` is the prompt'],
  ['ada@laptop:~$ ls', 'is the prompt'],
  ['LS', '`ls`'],
  ['ls-l', '`ls -l`'],
  ['cd..', '`cd ..`'],
  ['cd/home', '`cd /home`'],
  ['catnotes.txt', '`cat notes.txt`'],
  ['"ls -l"', 'The quotes'],
  ['mkdri new', '`mkdir`'],
  ['copy notes.txt other.txt', '`cp`'],
  ['!!', 'up arrow'],
  ['name = Ada', '`name=value`'],
  ['name= Ada', '`name=Ada`'],
  ['name=Ada Lovelace', 'needs quotes'],
  ['$name=Ada', 'Leave out the `$`'],
  ['export NAME = Ada', '`export NAME=value`'],
  ['PATH=~/bin; ls', 'PATH=/usr/local/bin:/usr/bin:/bin'],
  ['docs', '`cd docs`'],
  ['notes.txt', '`cat notes.txt`'],
  ['hello.sh', '`./hello.sh`'],
  ['NAME=Ada hello.sh', '`./hello.sh`'],
  ['./backup.sh', '`chmod u+x ./backup.sh`'],
  ['./Hello.sh', '`./hello.sh`'],
  ['[-f notes.txt ]', 'needs a space after it'],
  ['[ -f notes.txt]', 'needs a space before it'],
  ['cd Docs/Reports', '`docs/reports`'],
  ['cat readme.md', '`README.md`'],
  ['cd My Photos', "`'My Photos'`"],
  ['cp my file.txt docs', "`'my file.txt'`"],
  ['cd /docs', 'leave it off: `docs`'],
  ['cd home/learner', '`/home/learner`'],
  ['cd ~docs', '`~/docs`'],
  ['cd docs; cd docs', 'already inside'],
  ['cd notes.txt', '`cat notes.txt`'],
  ['cat docs', '`ls docs`'],
  ['rm docs', 'Add `-r`'],
  ['cp docs papers', 'Add `-r`'],
  ['grep TODO docs', 'Add `-r`'],
  ['cat secret.txt', '`chmod u+r secret.txt`'],
  ['mkdir a/b', 'Add `-p`'],
  ['ls - l', '`-l`'],
  ['ls –l', 'long dash'],
  ['cd <folder>', 'gap to fill'],
  ['echo hi > > out.txt', '`>>`'],
])('explains %s', (line, expectedText) => {
  expect(createTestShell().runLine(line).hint).toContain(expectedText);
});

it.each([
  'frobnicate',
  'category',
  'cat missing.txt',
  'rm -r archive < /dev/null',
  'ls --frob Docs',
  'echo hi >>> out',
])('gives no hint for %s, whose cause is uncertain', (line) => {
  expect(createTestShell().runLine(line).hint).toBeUndefined();
});

it.each(['rm -f Notes.txt', 'cd Docs 2> /dev/null', 'grep kiwi fruits.txt'])(
  'gives no hint for %s, which shows no error',
  (line) => {
    expect(createTestShell().runLine(line).hint).toBeUndefined();
  },
);

it('gives no hint for an error inside a script', () => {
  expect(createTestShell().runLine("bash -c 'cd Docs'").hint).toBeUndefined();
});
