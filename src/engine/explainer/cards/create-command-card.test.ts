import { manual } from '@/content/manual';

import { explainSource } from '../explain-source';

const listCards = (source) => explainSource(source, manual).cards;
const findRow = (source, code) =>
  listCards(source)
    .at(-1)
    .rows.find((row) => row.code === code);

describe('command names', () => {
  it.each([
    ['sudo -u ada env A=1 ls', ['sudo', 'env', 'ls']],
    ['find . -exec rm {} \\; -exec ls {} +', ['find', 'rm', 'ls']],
    ['ls | xargs -n 1 rm', ['ls', 'xargs', 'rm']],
    ["sh -c 'cd a && ls'", ['sh', 'cd', 'ls']],
    ["ssh -p 22 host 'df -h'", ['ssh', 'df']],
    ['python3 -m pip install app', ['python3', 'pip']],
    ['RETRIES=3', []],
    ['ssh --frob a host sudo ls', ['ssh']],
    ['ssh $SSH_OPTS host ls', ['ssh']],
  ])('finds the commands of %j', (source, expectedNames) => {
    expect(listCards(source).map(({ name }) => name)).toEqual(expectedNames);
  });

  it.each([
    ['/bin/rm a', 'manual'],
    ['\\rm a', 'manual'],
    ['python3.12', 'manual'],
    ['npx prisma@latest', 'manual'],
    ['./rm a', 'local-file'],
    ['/tmp/rm a', 'local-file'],
    ['$TOOL a', 'dynamic'],
    ['greet() { :; }; greet', 'function'],
    ['constructor', 'unknown'],
    ['__proto__', 'unknown'],
  ])('resolves %j as %s', (source, expectedResolution) => {
    expect(listCards(source).at(-1).invocation.resolution).toBe(expectedResolution);
  });

  it('explains nothing about a name in the wrong case', () => {
    expect(listCards('LS -l')).toMatchObject([{ summary: 'Not in the manual — no explanation given', rows: [] }]);
  });

  it.each(['bin/rails db:drop', '${SUDO:-sudo} -v', 'grm -r a'])(
    'gives no rows for the uncertain name in %j',
    (source) => {
      expect(listCards(source)).toMatchObject([{ rows: [] }]);
    },
  );

  it('explains nothing about an unknown command', () => {
    expect(listCards('frobnicate -x')).toMatchObject([
      { summary: 'Not in the manual — no explanation given', rows: [], effect: undefined },
    ]);
  });
});

describe('argument rows', () => {
  it.each([
    ['rm -rf a', ['option -r', 'option -f', 'operand a']],
    ["find docs -name '*.md'", ['operand docs', 'option -name *.md']],
    ['tar tzf site.tgz', ['option t', 'option z', 'option f site.tgz']],
    ['ps aux', ['option a', 'option u', 'option x']],
    ['head -20', ['option -20']],
    ['chmod -x f', ['operand -x', 'operand f']],
    ['grep -- -v notes.txt', ['option --', 'operand -v', 'operand notes.txt']],
    ['pip install -r dev-packages.txt', ['subcommand install', 'option -r dev-packages.txt']],
    ['docker ps -a', ['subcommand ps', 'option -a']],
    ["sed -i 's/old/new/' notes.txt", ['option -i', 'operand s/old/new/', 'operand notes.txt']],
    ["sed -i '' s/a/b/ f", ['option -i ""', 'operand s/a/b/', 'operand f']],
    ['ls --color=auto', ['option --color=auto']],
    ['ssh -vvv host', ['option -v', 'operand host']],
  ])('explains every argument of %j', (source, expectedRows) => {
    const [{ rows }] = listCards(source);

    expect(rows.filter(({ isKnown }) => isKnown).map(({ kind, code }) => `${kind} ${code}`)).toEqual(expectedRows);
  });

  it('gives each option to the command that it follows', () => {
    const cards = listCards('sudo -H grep -i error app.log');

    expect(cards.map(({ rows }) => rows.filter(({ kind }) => kind === 'option').map(({ code }) => code))).toEqual([
      ['-H'],
      ['-i'],
    ]);
  });

  it('distinguishes options by case', () => {
    expect(listCards('dpkg -L curl')[0].rows[0].description).not.toBe(listCards('dpkg -l curl')[0].rows[0].description);
  });

  it('notes that sed -i differs on a Mac', () => {
    expect(findRow("sed -i 's/old/new/' notes.txt", '-i').macNote).toMatch(/Mac/);
  });

  it('decodes a mode that is an option value', () => {
    expect(findRow('install -m 0640 app.conf conf/', '-m 0640').description).toContain('The group may read it.');
  });

  it.each([
    ['ls --frob', '--frob', 'flag not in the manual'],
    ['git frob', 'frob', 'subcommand not in the manual'],
    ['dig example.com +frob', '+frob', 'flag not in the manual'],
  ])('reports the unlisted word of %j', (source, code, description) => {
    expect(findRow(source, code)).toMatchObject({ isKnown: false, description });
  });

  it('gives no role to a word that may be the value of an unlisted option', () => {
    expect(findRow('cp --frob a b', 'a b').isKnown).toBe(false);
  });

  it.each([
    ['git --frob a', 'a'],
    ['docker run $RUN_OPTS alpine', '$RUN_OPTS alpine'],
    ['cp "${cp_flags[@]}" a b', '${cp_flags[@]} a b'],
    ['docker run [OPTIONS] IMAGE', '[OPTIONS] IMAGE'],
    ['find src -name a b', 'b'],
    ['mkdir logs [-p]', '[-p]'],
    ['docker run --rm ....', '....'],
  ])('in %j, gives no role to %j', (source, code) => {
    expect(findRow(source, code).description).toBe('Passed to the command. The manual cannot say what for.');
  });

  it.each(['find src -name a b', 'find -L src -name a'])('keeps the starting point of %j', (source) => {
    expect(findRow(source, 'src').description).toContain('Where the search starts');
  });

  it.each([
    ['psql -p 5432', '-p 5432', 'Connects on this port, as it normally does anyway.'],
    ['psql -p 5433', '-p 5433', 'Connects on this port instead of 5432.'],
    ['gzip -S .gz a', '-S .gz', 'Uses this ending, as it normally does anyway.'],
  ])('compares the value in %j with the default', (source, code, expectedDescription) => {
    expect(findRow(source, code).description).toBe(expectedDescription);
  });

  it('says that a value turns an option off', () => {
    expect(findRow('docker run --rm=false alpine', '--rm=false').description).toMatch(/^Turns this off/);
  });

  it('says that find rejects a command without a terminator', () => {
    expect(listCards('find . -exec cp {} backup +')[0].rows[1].description).toContain('stops with an error');
  });

  it('does not count a comment in backticks as an operand', () => {
    expect(findRow('docker run `# small` alpine', 'alpine').description).toContain('The packaged program');
  });

  it('does not call a text with a leading dash a flag', () => {
    expect(findRow('xargs printf "- %s"', '- %s').description).toContain('Text that starts with a dash');
  });
});

describe('known values', () => {
  const knownValues = [{ pattern: '^start$', meaning: 'Starts it.' }];
  const entry = {
    names: ['tool'],
    summary: 'A tool.',
    options: [{ names: ['-a'], value: 'action', meaning: 'An action.', knownValues }],
    operands: [{ name: 'action', meaning: 'An action.', isRepeated: true, knownValues }],
  };
  const listRows = (source) => explainSource(source, { getEntry: () => entry }).cards[0].rows;

  it.each(['tool start', 'tool -a START'])('gives the meaning of the value in %j', (source) => {
    expect(listRows(source)).toMatchObject([{ description: 'Starts it.' }]);
  });

  it('joins only the adjacent operands that have the same meaning', () => {
    expect(listRows('tool a b start').map(({ code }) => code)).toEqual(['a b', 'start']);
  });
});

describe('macOS options', () => {
  it.each([
    ['date -v-7d +%F', '-v-7d'],
    ['find -E . -regex a', '-E'],
    ['ls -le@', '-@'],
    ['cp -c a b', '-c'],
    ['chmod -RN site', '-N'],
    ['chmod +a "ada allow read" a', '+a ada allow read'],
  ])('in %j, marks %s as Mac-only', (source, code) => {
    expect(findRow(source, code)).toMatchObject({ isKnown: true, macNote: expect.stringContaining('Mac only') });
  });

  it('does not mark a portable option beside a Mac-only one', () => {
    expect(findRow('ls -l@', '-l').macNote).toBeUndefined();
  });

  it('gives an option its macOS meaning beside a Mac-only one', () => {
    expect(findRow('date -j -f %s 0', '-f %s').description).toContain('is written');
  });

  it.each(['date -f a', 'date -f a --frob'])('gives an option its Linux meaning in %j', (source) => {
    expect(findRow(source, '-f a').description).toContain('listed in this file');
  });

  it('uses the macOS meaning of an option that lacks its Linux value', () => {
    expect(findRow('ls -lT', '-T').description).toContain('full date');
  });

  it('binds no mode for chmod -N', () => {
    expect(findRow('chmod -N 644', '644').description).toContain('file or folder');
  });

  it('finds the command after the placeholder of xargs -J', () => {
    expect(listCards('xargs -J % cp % backup').map(({ name }) => name)).toEqual(['xargs', 'cp']);
  });
});

describe('effects', () => {
  it('names the operands', () => {
    expect(listCards('cp a.txt backup/')[0].effect).toBe('Copies `a.txt` to `backup/`.');
  });

  it('names the words that braces expand to', () => {
    expect(listCards('cp a{,.bak}')[0].effect).toBe('Copies `a` to `a.bak`.');
  });

  it('states the effect beside an option that chooses a version', () => {
    expect(listCards('cargo install just --version 1.2.0')[0].effect).toBe('Builds and installs `just`.');
  });

  it.each([
    'find . -exec rm {} +',
    'find . -exec sudo rm {} +',
    'xargs -I % rm %',
    'xargs -i rm {}',
    'fd -x rm {}',
    'parallel rm {} ::: a b',
  ])('names the placeholder of %j as each item', (source) => {
    expect(listCards(source).at(-1).effect).toBe('Deletes each item.');
  });

  it.each([
    'cp a.txt',
    'cp a b --frob',
    'cp --help a b',
    'cp --version a b',
    'cp $CP_FLAGS a b',
    'find src -name a b',
    'sort a > a',
    'xargs cp a b',
    'xargs sudo wc -l',
    'fd -x wc -l',
    'parallel wc -l',
    'parallel wc -l ::: a b',
  ])('states no effect for %j', (source) => {
    expect(listCards(source).at(-1).effect).toBeUndefined();
  });
});

describe('summaries', () => {
  it.each(['black --check .', 'gzip -d a.gz', 'pg_restore -l a.dump'])('qualifies the summary of %j', (source) => {
    expect(listCards(source)[0].summary).toMatch(/^Normally [a-z]/);
  });

  it('qualifies only the summary of the innermost subcommand', () => {
    const [{ summary, rows }] = listCards('git clean -n');

    expect([summary, rows[0].description]).toEqual([
      expect.stringMatching(/^Keeps/),
      expect.stringMatching(/^Normally deletes/),
    ]);
  });

  it('keeps the summary of a command in its usual mode', () => {
    expect(listCards('black .')[0].summary).toMatch(/^Rewrites/);
  });
});

describe('severity', () => {
  it('marks only the cards that a risk covers', () => {
    expect(listCards('ls | xargs rm -r').map(({ severity }) => severity)).toEqual([undefined, undefined, 'danger']);
  });
});
