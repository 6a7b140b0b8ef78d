import { createTestShell } from '@test/conformance/test-shell';

import { getOutputText } from './output-text';

const SYSTEM_NODES = [
  { name: 'etc', kind: 'dir', children: [{ name: 'sealed.txt', kind: 'file', mode: 0o600, content: 'secret\n' }] },
];

describe('output', () => {
  it('starts a new chunk at each change of stream', () => {
    const { chunks } = createTestShell().runLine('echo a; echo b >&2; echo c');

    expect(chunks).toEqual([
      { stream: 'stdout', text: 'a\n' },
      { stream: 'stderr', text: 'b\n' },
      { stream: 'stdout', text: 'c\n' },
    ]);
  });

  it('styles terminal output when color is enabled', () => {
    const { chunks } = createTestShell({ isColorEnabled: true }).runLine('ls docs');

    expect(chunks).toContainEqual({ stream: 'stdout', text: 'reports', style: 'directory' });
  });

  it('lays output out for a changed column count', () => {
    const shell = createTestShell();

    shell.setColumnCount(12);

    expect(getOutputText(shell.runLine('ls logs'))).toBe('app.log\nerror.log\n');
  });

  it('drops the output that precedes clear', () => {
    const result = createTestShell().runLine('echo a; clear; echo b');

    expect(result).toMatchObject({ shouldClearScreen: true, chunks: [{ text: 'b\n' }] });
  });

  it('follows the line of --version with a note', () => {
    const { chunks } = createTestShell().runLine('ls --version');

    expect(chunks).toMatchObject([{ text: 'ls (GNU coreutils) 9.1\n' }, { stream: 'note' }]);
  });

  it.each(['ls --help', 'cd --help', 'help cd', 'help'])('wraps the text of %s to the terminal', (line) => {
    const lines = getOutputText(createTestShell({ columnCount: 36 }).runLine(line), 'stdout').split('\n');

    expect(lines.length).toBeGreaterThan(5);
    expect(lines.filter(({ length }) => length > 36)).toEqual([]);
  });

  it('treats /dev/stderr as standard error', () => {
    const { chunks } = createTestShell().runLine('echo oops > /dev/stderr');

    expect(chunks).toEqual([{ stream: 'stderr', text: 'oops\n' }]);
  });

  it('reads process substitutions as files', () => {
    const result = createTestShell().runLine('cat <(echo a) <(echo b)');

    expect(getOutputText(result)).toBe('a\nb\n');
  });
});

describe('status', () => {
  it.each([
    ['nosuch', 'completed'],
    ['  ', 'blank'],
    ['# note', 'blank'],
    ['ls | | wc', 'syntax-error'],
    ['echo "hi', 'unfinished'],
    ['ls |', 'unfinished'],
    ['echo a \\', 'unfinished'],
    ['for i in 1 2; do echo $i', 'unfinished'],
    ['cat << END', 'unfinished'],
  ])('reports %j as %s', (line, status) => {
    expect(createTestShell().runLine(line).status).toBe(status);
  });

  it('runs no part of an unfinished line', () => {
    const { changedRecords } = createTestShell().runLine('touch new.txt; echo "hi');

    expect(changedRecords).toEqual([]);
  });

  it('runs the later lines of a paste after an earlier one fails', () => {
    const result = createTestShell().runLine('cd nowhere\necho next');

    expect(getOutputText(result, 'stdout')).toBe('next\n');
  });

  describe.each(['cat', 'grep apple', 'read name', 'rm -i notes.txt', 'rm readonly.txt', 'bash'])(
    '%s, which reads from the terminal',
    (command) => {
      it('stops the line', () => {
        const result = createTestShell().runLine(`${command}; touch after.txt`);

        expect(result).toMatchObject({ status: 'stopped', changedRecords: [], removedPaths: [] });
      });

      it('ends with a note', () => {
        const { chunks } = createTestShell().runLine(command);

        expect(chunks.at(-1).stream).toBe('note');
      });
    },
  );

  it.each(['exit', 'set -e; false', 'exec > /dev/null; exit'])('stays usable after %s', (line) => {
    const shell = createTestShell();

    shell.runLine(line);

    expect(getOutputText(shell.runLine('false; echo open'))).toBe('open\n');
  });
});

describe('features that are not simulated', () => {
  it.each([
    ['sudo ls', '`sudo`'],
    ['/usr/bin/sudo ls', '`sudo`'],
    ['env sudo ls', '`sudo`'],
    ['type sudo', '`sudo`'],
    ['jobs', '`jobs`'],
    ['ls --author', '`ls --author`'],
    ['set -o vi', '`set -o vi`'],
    ['select a in b; do :; done', '`select`'],
    ['which git', '`git`'],
    ['echo ${HOME@A}', '`${HOME@A}`'],
    ['echo hi {fd}> out', '`{name}>`'],
    ['declare +r name', '`declare +r`'],
    ['unset -n name', '`unset -n`'],
    ['wait -n', '`wait -n`'],
    ['popd +1', '`popd +1`'],
    ['trap : SIGINT', 'SIGINT'],
    ['printf %Q a', '`printf %Q`'],
    ["printf '%#g' 1", '`printf %#g`'],
    ['seq 0x10', '`seq 0x10`'],
    ['seq 1 inf', '`seq inf`'],
    ['sort +1 fruits.txt', '`sort +1`'],
    ['TZ=Asia/Tokyo date', '`TZ=Asia/Tokyo date`'],
  ])('shows only a note for %s', (line, feature) => {
    const { chunks } = createTestShell().runLine(line);

    expect(chunks).toEqual([{ stream: 'note', text: expect.stringContaining(feature) }]);
  });

  it('shows a repeated note once', () => {
    const { chunks } = createTestShell().runLine('for i in 1 2 3; do sudo ls; done');

    expect(chunks).toHaveLength(1);
  });

  it('follows the output of a background command with a note', () => {
    const { chunks } = createTestShell().runLine('echo hi &');

    expect(chunks).toMatchObject([{ text: 'hi\n' }, { stream: 'note' }]);
  });
});

describe('files', () => {
  it('lists only the file that an append changed', () => {
    const result = createTestShell().runLine('echo more >> docs/todo.txt');

    expect(result).toMatchObject({ changedRecords: [{ path: 'docs/todo.txt' }], removedPaths: [] });
  });

  it('lists every descendant of a removed directory', () => {
    const { removedPaths } = createTestShell().runLine('rm -r logs');

    expect(removedPaths).toEqual(['logs', 'logs/app.log', 'logs/error.log']);
  });

  it('lists no change outside the home directory', () => {
    const result = createTestShell().runLine('touch /tmp/scratch');

    expect(result).toMatchObject({ exitCode: 0, changedRecords: [] });
  });

  it.each(['cat hello.sh', 'wc -l < hello.sh', './hello.sh', 'echo $(cd docs; head ../hello.sh)'])(
    'records the file that %s reads',
    (line) => {
      expect(createTestShell().runLine(line).readPaths).toEqual(['/home/learner/hello.sh']);
    },
  );

  it('records the absolute paths that a recursive search reads', () => {
    const { readPaths } = createTestShell({ workingDirectory: 'docs' }).runLine('grep -r Ada ../data/');

    expect(readPaths).toEqual(['/home/learner/data/people.csv', '/home/learner/data/scores.tsv']);
  });

  it('records no read for a listing', () => {
    expect(createTestShell().runLine('ls -l hello.sh').readPaths).toEqual([]);
  });

  it('makes root the owner of system nodes', () => {
    const result = createTestShell({ systemNodes: SYSTEM_NODES }).runLine('cat /etc/sealed.txt');

    expect(getOutputText(result)).toBe('cat: /etc/sealed.txt: Permission denied\n');
  });

  it('merges system nodes into the standard directories', () => {
    const result = createTestShell({ systemNodes: SYSTEM_NODES }).runLine('echo /etc/*');

    expect(getOutputText(result)).toBe('/etc/group /etc/passwd /etc/sealed.txt\n');
  });

  it.each(['__proto__', 'constructor'])('treats %s as an ordinary name', (name) => {
    const result = createTestShell().runLine(`mkdir ${name}; echo hi > ${name}/${name}; cat ${name}/*; ${name}`);

    expect(getOutputText(result)).toBe(`hi\nbash: ${name}: command not found\n`);
  });
});

describe('state', () => {
  it.each([
    ['.', '~'],
    ['docs/reports', '~/docs/reports'],
    ['/home', '/home'],
    ['removed', '~'],
  ])('starts in workingDirectory=%s with the prompt path %s', (workingDirectory, promptPath) => {
    expect(createTestShell({ workingDirectory }).getPromptPath()).toBe(promptPath);
  });

  it('returns only the exported variables that the user set', () => {
    const shell = createTestShell();

    shell.runLine('cd docs; A=1; export B=2');

    expect(shell.getEnvironment()).toEqual(new Map([['B', '2']]));
  });

  it('passes the initial environment to scripts', () => {
    const result = createTestShell({ environment: new Map([['NAME', 'Ada']]) }).runLine('./hello.sh');

    expect(getOutputText(result)).toContain('NAME is Ada');
  });

  it('keeps the latest 200 lines of history', () => {
    const history = Array.from({ length: 200 }, (_line, index) => `echo ${index}`);
    const shell = createTestShell({ history });

    shell.runLine('pwd');

    expect(shell.getHistory()).toEqual([...history.slice(1), 'pwd']);
  });

  it('changes to the home directory when a new tree lacks the working directory', () => {
    const shell = createTestShell({ workingDirectory: 'docs' });

    shell.setHomeTree({ name: 'learner', kind: 'dir', children: [{ name: 'synced.txt', kind: 'file' }] });

    expect(getOutputText(shell.runLine('ls'))).toBe('synced.txt\n');
  });
});
