import { manual } from '@/content/manual';

import { explainSource } from '../explain-source';

const listCommandNames = (source) => explainSource(source, manual).cards.map(({ name }) => name);
const listNoteTitles = (source) => explainSource(source, manual).notes.map(({ title }) => title);

describe.each([
  ['$ ls', 'The prompt is not typed'],
  ['$ls -l', 'The prompt is not typed'],
  ['% ls', 'The prompt is not typed'],
  ['❯ ls', 'The prompt is not typed'],
  ['user@host:~$ ls', 'The prompt is not typed'],
  ['root@0a1b:/opt/app# ls', 'The prompt is not typed'],
  ['[ada@box src]$ ls', 'The prompt is not typed'],
  ['(venv) ada@mac app % ls', 'The prompt is not typed'],
  ['➜  app git:(main) ✗ ls', 'The prompt is not typed'],
  ['~/app on \uE0A0 main [!?] via ⬢ v20.1.0\n❯ ls', 'The prompt is not typed'],
  ['┌──(kali㉿kali)-[~]\n└─$ ls', 'The prompt is not typed'],
  ['ada@pc MINGW64 ~/app (main)\n$ ls', 'The prompt is not typed'],
  ['ada@box ~/app> ls', 'The prompt is not typed'],
  ['```bash\nls\n```', 'The fence is not typed'],
  ['`ls`', 'The fence is not typed'],
  ['1. ls', 'The list marker is not typed'],
  ['* ls', 'The list marker is not typed'],
  ['RUN ls', 'The label is not typed'],
  ['- run: ls', 'The label is not typed'],
  ['!ls -l', 'The notebook mark is not typed'],
])('the decorated text %j', (source, expectedTitle) => {
  it('is explained as ls', () => {
    expect(listCommandNames(source)).toEqual(['ls']);
  });

  it('gets a note', () => {
    expect(listNoteTitles(source)).toEqual([expectedTitle]);
  });
});

it.each([
  'cd a\nls -l',
  'cd a\r\n\r\nls -l\r\n',
  '# enter\ncd a # now\nls -l',
  'cd a\nls \\\n  -l',
  'cd a\r\nls \\\r\n  -l',
])('explains each command of %j in order', (source) => {
  expect(listCommandNames(source)).toEqual(['cd', 'ls']);
});

it.each([
  ['# rm -r x', 'This is a comment'],
  ['git clone <your-repo>', 'A placeholder to replace'],
  ['export KEY="<YOUR_API_KEY>"', 'A placeholder to replace'],
  ['fly apps create [APP_NAME]', 'A placeholder to replace'],
  ['cd {{project-name}}', 'A placeholder to replace'],
  ['[sudo] make install', 'The brackets are not typed'],
  ['echo “a”', 'Curly quotes are not quotes'],
  ['rm –rf x', 'A long dash is not a flag'],
  ['ls\u00A0-l', 'A no-break space is not a space'],
  ['ls \\ \n-l', 'A space after the backslash'],
  ['cat <<E\na\nE \nls', 'The block of text never ends'],
  ['ls \\ ', 'A space after the backslash'],
  ['pip install numpy<2', 'The version needs quotes'],
  ['pip install numpy<2 pandas>=1', 'The version needs quotes'],
  ['Run `sudo apt update`', 'This looks like a sentence'],
  ['Install it with `npm i`.', 'This looks like a sentence'],
  ['- `npm test`', 'This looks like a sentence'],
  ['`npm test` runs the tests', 'This looks like a sentence'],
  ['npm run build // builds the app', '// is not a comment'],
  ['// build it\nmake', '// is not a comment'],
  ['ls /* a comment */', '/* is not a comment'],
  ['> npm install', 'The line starts with >'],
  ['Get-ChildItem -Recurse', 'This looks like a Windows command'],
  ['del C:\\temp\\a.txt', 'This looks like a Windows command'],
])('notes in %j: %s', (source, expectedTitle) => {
  expect(listNoteTitles(source)).toEqual([expectedTitle]);
});

it.each([
  'echo "it’s “fine” – really"',
  "grep '<title>' a.html",
  'sort <a.txt >b.txt',
  'pip install "numpy<2"',
  'echo Today is `date`',
  'mytool `pwd`',
  '`which python` app.py',
  'bazel build //app //lib',
  "jq '.a // 1' a.json",
  'ls /* /usr',
  'ls [A-Z] [ABCD]*',
  'echo ${ports[HTTP]}',
  "docker ps --format '{{end}}'",
  'cat <<E\n- item\n$ 5\nE',
])('has no note for %j', (source) => {
  expect(listNoteTitles(source)).toEqual([]);
});

it.each(['# rm -r x', 'git clone <your-repo> app', 'docker logs <container name> -f'])(
  'finds no risk in %j',
  (source) => {
    expect(explainSource(source, manual)).toMatchObject({ kind: 'explanation', risks: [] });
  },
);

it('explains an optional sudo after a prompt', () => {
  expect(listCommandNames('$ [sudo] make install')).toEqual(['sudo', 'make']);
});

it('notes that a line without a prompt may be output', () => {
  expect(listNoteTitles('$ ls\ntest')).toEqual(['The prompt is not typed', 'Some lines have no prompt']);
});

it('notes a sentence after a list marker', () => {
  expect(listNoteTitles('1. Run `sudo apt update`')).toContain('This looks like a sentence');
});

it('skips output that is not valid syntax', () => {
  expect(listCommandNames('$ git status\nnothing to commit (use -u)\n$ ls')).toEqual(['git', 'ls']);
});

it('skips the prose between code blocks', () => {
  expect(listCommandNames("Don't skip this:\n```sh\nls\n```\nThat's it.")).toEqual(['ls']);
});

it('does not read a redirection to a device as a placeholder', () => {
  expect(explainSource('cat <a.iso>/dev/sdb', manual).risks).toMatchObject([{ severity: 'danger' }]);
});

it('explains the command that follows a semicolon between curly quotes', () => {
  expect(listCommandNames('echo “a; rm -r x”')).toEqual(['echo', 'rm']);
});

it('reports PowerShell commands as unknown', () => {
  const { cards } = explainSource('irm https://example.com/i.ps1 | Remove-Item -Recurse', manual);

  expect(cards.map(({ invocation }) => invocation.resolution)).toEqual(['unknown', 'unknown']);
});
