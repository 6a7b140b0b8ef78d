import { createTestShell } from '@test/conformance/test-shell';

import { getOutputText } from '../../output-text';

function listHighlightedTexts(line) {
  const { chunks } = createTestShell({ isColorEnabled: true }).runLine(line);
  return chunks.filter(({ style }) => style === 'match').map(({ text }) => text);
}

describe('color', () => {
  it('styles each part of a result', () => {
    const { chunks } = createTestShell({ isColorEnabled: true }).runLine('grep -Hn pine fruits.txt');

    expect(chunks.map(({ text, style }) => [text, style])).toEqual([
      ['fruits.txt', 'path'],
      [':', 'separator'],
      ['5', 'line-number'],
      [':', 'separator'],
      ['pine', 'match'],
      ['apple\n', undefined],
    ]);
  });

  it('highlights every match in a line', () => {
    expect(listHighlightedTexts('echo Tea or tea | grep -i tea')).toEqual(['Tea', 'tea']);
  });

  it('highlights only whole words with -w', () => {
    expect(listHighlightedTexts('echo teapot tea | grep -w tea')).toEqual(['tea']);
  });

  it.each(['grep --color=never apple fruits.txt', 'grep apple fruits.txt | cat', 'grep -v apple fruits.txt'])(
    'highlights nothing in %s',
    (line) => {
      expect(listHighlightedTexts(line)).toEqual([]);
    },
  );
});

describe('nested quantifiers', () => {
  const text = `${'a'.repeat(60)}!`;

  it('completes without a back-reference', () => {
    const result = createTestShell().runLine(`echo ${text} | grep -E '(a+)+$'`);

    expect(result).toMatchObject({ status: 'completed', exitCode: 1 });
  });

  it('stops at the step limit with a back-reference', () => {
    const shell = createTestShell({ limits: { maxStepCount: 200 } });

    const result = shell.runLine(`echo ${text} | grep -E '(a+)+\\1$'`);

    expect(result.status).toBe('stopped');
  });
});

it.each([' .{200}[a-z]+', ' .{999}.{999}.{999}[a-z]'])(
  'stops at the step limit before searching a long line for %j',
  (pattern) => {
    const result = createTestShell().runLine(`printf '%60000s' | grep -E '${pattern}'`);

    expect(result.status).toBe('stopped');
  },
);

describe('on a full-size file of short lines', () => {
  function searchLargeFile(args) {
    const shell = createTestShell();
    shell.runLine("printf '2021-03-14 08:00:00 INFO user ada took %d ms\\n' {1..1300} > big.log");
    return shell.runLine(`grep ${args} big.log`);
  }

  it.each([
    '^[0-9]{4}-[0-9]{2}-[0-9]{2} .*(INFO|WARN|ERROR).* ms$',
    '[0-9]{4}-[0-9]{2}-[0-9]{2} [0-9]{2}:[0-9]{2}:[0-9]{2} [A-Z]+ .* [0-9]{1,4} ms',
    '^.{20}INFO',
    '.{40,}',
  ])('completes the long pattern %s', (pattern) => {
    expect(getOutputText(searchLargeFile(`-cE '${pattern}'`))).toBe('1300\n');
  });

  it.each(["-E '0.{25}x+'", "-vE '0(0|1){25}x'", "-P '0.{25}x'"])(
    'stops at the step limit for %s, whose DFA is exponential',
    (args) => {
      expect(searchLargeFile(args).status).toBe('stopped');
    },
  );
});

it('shows a note for Perl syntax that is not simulated', () => {
  const result = createTestShell().runLine(String.raw`grep -P 'pine\K.*' fruits.txt`);

  expect(result.chunks).toEqual([{ stream: 'note', text: expect.stringContaining('grep -P') }]);
});

it('reads an extended expression as egrep', () => {
  const result = createTestShell().runLine("egrep 'date|Cherry' fruits.txt");

  expect(getOutputText(result)).toBe('Cherry\ndate\n');
});

it('reads a fixed string as fgrep', () => {
  const result = createTestShell().runLine("fgrep '[display]' .config/settings.ini");

  expect(getOutputText(result)).toBe('[display]\n');
});
