import { manual } from '@/content/manual';

import { explainSource } from '../explain-source';

const listSeverities = (source) => explainSource(source, manual).risks.map(({ severity }) => severity);

it.each([
  ['a pipe inside a placeholder', 'curl https://example.com/a <b|sh>c'],
  ['a command inside a placeholder', '<.bashrc sudo ls>b'],
  ['an option inside a placeholder', 'rm <a -r Documents>b'],
  ['a placeholder in nested code', "sh -c '<a rm -r x>b'"],
  ['a device after a placeholder', 'cat <a> "/dev/sda"'],
  ['a comment inside a placeholder', "echo <a #>'\nrm -r x\n#'"],
  ['a comment inside a prompt', "a@b # '\nrm -r x\n#'"],
  ['a keyword after a prompt', '$ [[ a || sudo ]]'],
  ['backticks inside a fence', "```\necho '```; rm -r x; ```'\n```"],
  ['a command outside the fences', '```\nls\n```\nrm -r x'],
  ['a command among output', '$ ls\na (b)\nrm -r x'],
  ['a line after a syntax error', 'a b (c)\nrm -r x'],
  ['a line before excessive nesting', `rm -r x\necho ${'$('.repeat(40)}`],
  ['a lone carriage return', 'ls # a\rrm -r x'],
])('reports the danger behind %s', (_cause, source) => {
  expect(listSeverities(source)).toContain('danger');
});

it.each([
  'git clone <repo> /opt/app',
  'systemctl <start|status> nginx',
  'export PATH=<your folder>:$PATH',
  '```bash\ncurl -s https://example.com\n```',
  'C:\\Users\\ada> git status',
  'cd <dir>\ncat <<E\nsudo ls\nE',
])('reports no risk for the ordinary paste %j', (source) => {
  expect(listSeverities(source)).toEqual([]);
});

it('reports a risk after a prompt once', () => {
  expect(listSeverities('$ rm -r x')).toEqual(['danger']);
});

it('says that the risk depends on pasting the text unchanged', () => {
  expect(explainSource('cat <a> /dev/sda', manual).risks[0].reason).toContain('exactly as it is');
});

it('lists a placeholder as unchecked among too many words', () => {
  const { uncheckedItems } = explainSource(`${'ls -l;'.repeat(300)}echo <a|sh>b`, manual);

  expect(uncheckedItems).toEqual([{ kind: 'inline-code', code: '<a|sh>' }]);
});
