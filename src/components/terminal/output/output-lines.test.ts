import { getLineText, groupOutputLines, joinOutputLines, splitOutputLines } from './output-lines';

function splitText(text) {
  return splitOutputLines([{ stream: 'stdout', text }]);
}

describe('splitOutputLines', () => {
  it.each([
    ['keeps blank lines', 'a\n\nb\n', ['a', '', 'b']],
    ['keeps a last line without a newline', 'a\nb', ['a', 'b']],
    ['expands a tab to the next tab stop', 'ab\tc\n', ['ab      c']],
    ['drops escape sequences', '\x1B[31mred\x1B[0m\n', ['red']],
  ])('%s', (_description, text, expected) => {
    expect(splitText(text).map(getLineText)).toEqual(expected);
  });

  it('continues a line across chunks', () => {
    const lines = splitOutputLines([
      { stream: 'stdout', text: 'a ' },
      { stream: 'stdout', text: 'tuba', style: 'match' },
    ]);

    expect(lines).toEqual([[{ text: 'a ' }, { text: 'tuba', style: 'match' }]]);
  });

  it('styles stderr as an error', () => {
    const lines = splitOutputLines([{ stream: 'stderr', text: 'failed\n' }]);

    expect(lines).toEqual([[{ text: 'failed', style: 'error' }]]);
  });

  it('splits a very long line', () => {
    const lines = splitText('x'.repeat(2500));

    expect(lines.map((line) => getLineText(line).length)).toEqual([1000, 1000, 500]);
  });
});

describe('groupOutputLines', () => {
  it('limits the line count of a block', () => {
    const blocks = groupOutputLines(splitText('x\n'.repeat(50)));

    expect(blocks.map((block) => block.length)).toEqual([24, 24, 2]);
  });

  it('limits the text length of a block', () => {
    const blocks = groupOutputLines(splitText('x'.repeat(5000)));

    expect(blocks.map((block) => block.length)).toEqual([2, 2, 1]);
  });
});

describe('joinOutputLines', () => {
  it('merges lines of one style into one segment', () => {
    expect(joinOutputLines(splitText('a\nb\n'))).toEqual([{ text: 'a\nb' }]);
  });

  it('starts a segment where the style changes', () => {
    const lines = [[{ text: 'a' }], [{ text: 'failed', style: 'error' }]];

    expect(joinOutputLines(lines)).toEqual([{ text: 'a\n' }, { text: 'failed', style: 'error' }]);
  });

  it('fills a blank line with a space', () => {
    expect(joinOutputLines(splitText('a\n\n'))).toEqual([{ text: 'a\n ' }]);
  });
});
