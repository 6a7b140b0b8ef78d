import { analyzeSource } from '@test/risk/run-rule';

it.each([
  'echo pwd | sh',
  `echo -e 'ls\\npwd' | bash -`,
  `printf '%s\\n' ls pwd | sudo bash -s`,
  `printf 'pwd %s' -P | sh`,
  'echo -n -e pwd | sh',
  '{ echo ls; echo pwd; } | bash /dev/stdin',
  'cat <<END | sh\npwd\nEND',
  'ssh example.com bash <<END\npwd\nEND',
  'sh <<< pwd',
])('analyses the standard input of the shell in %j', (source) => {
  const { invocations } = analyzeSource(source);

  expect(invocations.map(({ commandName }) => commandName)).toContain('pwd');
});

it.each(['echo pwd | cat', 'echo pwd | sh script.sh', 'echo pwd | sh -c cat', 'echo pwd | bash -n'])(
  'treats the standard input in %j as data',
  (source) => {
    const { invocations } = analyzeSource(source);

    expect(invocations.map(({ commandName }) => commandName)).not.toContain('pwd');
  },
);
