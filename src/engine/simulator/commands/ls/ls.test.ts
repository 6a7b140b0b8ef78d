import { createTestShell } from '@test/conformance/test-shell';

import { getOutputText } from '../../output-text';

function listStyledChunks(line) {
  const { chunks } = createTestShell({ isColorEnabled: true }).runLine(line);
  return chunks.filter(({ style }) => style).map(({ text, style }) => [text, style]);
}

describe('color', () => {
  it('styles names by their type', () => {
    expect(listStyledChunks('ls -d /dev/null docs hello.sh notes.txt')).toEqual([
      ['/dev/null', 'device'],
      ['docs', 'directory'],
      ['hello.sh', 'executable'],
    ]);
  });

  it('styles only the name in a long listing with indicators', () => {
    expect(listStyledChunks('ls -lF bin')).toEqual([['greet', 'executable']]);
  });

  it.each(['ls --color=never', 'ls | cat'])('styles nothing in %s', (line) => {
    expect(listStyledChunks(line)).toEqual([]);
  });
});

describe('columns', () => {
  it.each([
    [29, 'guide.txt  reports  todo.txt\n'],
    [28, 'guide.txt  todo.txt\nreports\n'],
    [5, 'guide.txt\nreports\ntodo.txt\n'],
  ])('fits a terminal of %d columns', (columnCount, expectedOutput) => {
    const result = createTestShell({ columnCount }).runLine('ls docs');

    expect(getOutputText(result)).toBe(expectedOutput);
  });

  it('pads with spaces on a terminal with color', () => {
    const result = createTestShell({ isColorEnabled: true }).runLine('ls');

    expect(getOutputText(result)).not.toContain('\t');
  });
});

it('shows the time of day for a recent file', () => {
  const result = createTestShell().runLine('touch new.txt; ls -l new.txt');

  expect(getOutputText(result)).toBe('-rw-r--r-- 1 learner learner 0 Mar 21 10:00 new.txt\n');
});
