import { formatShareText, scoreAttempt } from './riddle-score';

const RIDDLE = { number: 6, par: 3 };

describe('scoreAttempt', () => {
  it.each([
    [2, 'green', 'One under par'],
    [3, 'green', 'Right on par'],
    [4, 'yellow', 'One over par'],
    [6, 'yellow', 'Three over par'],
    [7, 'gray', 'Four over par'],
    [13, 'gray', '10 over par'],
  ])('scores %i moves at par 3 as %s', (moveCount, squareColor, label) => {
    expect(scoreAttempt({ outcome: 'solved', moveCount }, 3)).toEqual({ label, squareColor, squareCount: moveCount });
  });

  it('scores giving up under par as gray', () => {
    expect(scoreAttempt({ outcome: 'gaveUp', moveCount: 1 }, 3).squareColor).toBe('gray');
  });

  it('limits the square count', () => {
    expect(scoreAttempt({ outcome: 'solved', moveCount: 2000 }, 3).squareCount).toBe(100);
  });
});

describe('formatShareText', () => {
  it('puts the score in words before the squares', () => {
    const text = formatShareText({ outcome: 'solved', moveCount: 4 }, RIDDLE);

    expect(text).toBe('Command Line Tutor · Riddle 6\nOne over par: 4 moves, par 3\n🟨🟨🟨🟨');
  });

  it('wraps after ten squares', () => {
    const text = formatShareText({ outcome: 'solved', moveCount: 12 }, RIDDLE);

    expect(text.split('\n').slice(2)).toEqual(['⬜'.repeat(10), '⬜⬜']);
  });

  it('has no row of squares without a move', () => {
    const text = formatShareText({ outcome: 'gaveUp', moveCount: 0 }, RIDDLE);

    expect(text).toBe('Command Line Tutor · Riddle 6\nGave up: 0 moves, par 3');
  });
});
