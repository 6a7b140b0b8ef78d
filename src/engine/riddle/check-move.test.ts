import { createTestRiddle } from '@test/riddles/test-riddle';

import { manual } from '@/content/manual';

import { RiddleGame } from './riddle-game';

function getFinalVerdict(checker, lines) {
  const game = new RiddleGame(createTestRiddle({ checker }), { manual, isColorEnabled: true });
  return lines.map((line) => game.runLine(line)).at(-1).verdict;
}

describe('cwdEquals', () => {
  it.each([
    ['cd /home/jo/shed/', true],
    ['ls shed', false],
    ['(cd shed)', false],
  ])('gives "%s" isSolved=%s', (line, isSolved) => {
    expect(getFinalVerdict({ kind: 'cwdEquals', expectedPath: 'shed' }, [line])).toEqual({ isSolved });
  });
});

describe('outputEquals', () => {
  const checker = { kind: 'outputEquals', expectedLines: ['Skua'], sourcePaths: ['boats.txt'] };

  it.each([
    ['output without a final newline', ['echo -n $(tail -n 1 boats.txt)']],
    ['output in the pager', ['grep Skua boats.txt | less']],
    ['output beside an error', ['cat missing boats.txt | tail -n 1']],
    ['output from a derived file', ['cp boats.txt a', 'tail -n 1 a > /tmp/b', 'cat /tmp/b']],
    ['a changed mode', ['chmod 600 boats.txt', 'tail -n 1 boats.txt']],
  ])('accepts %s', (_description, lines) => {
    expect(getFinalVerdict(checker, lines)).toEqual({ isSolved: true });
  });

  it.each([
    [['cat boats.txt', 'echo Skua'], 'Right answer. Now make the files give it.'],
    [['echo Skua > a', 'cat a'], 'Right answer. Now make the files give it.'],
    [['cat boats.txt'], 'The answer is in there.'],
    [['grep -r Skua .'], 'The answer is in there.'],
    [['rm notes.txt', 'tail -n 1 boats.txt'], '`~/notes.txt` had to stay as it was'],
  ])('explains why %j is rejected', (lines, feedback) => {
    expect(getFinalVerdict(checker, lines)).toEqual({ isSolved: false, feedback: expect.stringContaining(feedback) });
  });

  it('gives no feedback on a wrong answer', () => {
    expect(getFinalVerdict(checker, ['head -n 1 boats.txt'])).toEqual({ isSolved: false });
  });

  it('recognizes a count that is followed by a file name', () => {
    const verdict = getFinalVerdict({ ...checker, expectedLines: ['3'] }, ['wc -l boats.txt']);

    expect(verdict.feedback).toContain('The answer is in there.');
  });

  it('ignores a count that occurs by chance', () => {
    expect(getFinalVerdict({ ...checker, expectedLines: ['3'] }, ['cat -n boats.txt'])).toEqual({ isSolved: false });
  });
});

describe('fileState', () => {
  const checker = {
    kind: 'fileState',
    expectedFiles: { 'shed/boats.txt': { copyOf: 'boats.txt' }, 'boats.txt': null },
  };

  it.each(['touch scratch', 'touch notes.txt'])('ignores the effect of "%s"', (line) => {
    expect(getFinalVerdict(checker, [line, 'mv boats.txt shed'])).toEqual({ isSolved: true });
  });

  it.each(['rm notes.txt', 'echo x >> notes.txt', 'chmod 600 notes.txt'])(
    'names the file that "%s" changed',
    (line) => {
      const verdict = getFinalVerdict(checker, [line, 'mv boats.txt shed']);

      expect(verdict).toEqual({ isSolved: false, feedback: expect.stringContaining('`~/notes.txt`') });
    },
  );

  it('rejects an expected path with other content', () => {
    expect(getFinalVerdict(checker, ['rm boats.txt', 'touch shed/boats.txt'])).toEqual({ isSolved: false });
  });

  it('names the source of a copy that should have been a move', () => {
    expect(getFinalVerdict(checker, ['cp boats.txt shed']).feedback).toBe('Nearly. `~/boats.txt` is still there.');
  });

  it('does not name the file when removing it is the whole task', () => {
    const verdict = getFinalVerdict({ kind: 'fileState', expectedFiles: { 'notes.txt': null } }, ['ls']);

    expect(verdict).toEqual({ isSolved: false });
  });

  it('accepts the result of running scriptPath', () => {
    const lines = ['echo mv boats.txt shed > tidy.sh', 'sh tidy.sh'];

    expect(getFinalVerdict({ ...checker, scriptPath: 'tidy.sh' }, lines)).toEqual({ isSolved: true });
  });

  it('names scriptPath if the result was produced without it', () => {
    const verdict = getFinalVerdict({ ...checker, scriptPath: 'tidy.sh' }, ['mv boats.txt shed']);

    expect(verdict).toEqual({ isSolved: false, feedback: expect.stringContaining('`~/tidy.sh`') });
  });

  it('accepts a change to an unprotected path', () => {
    const verdict = getFinalVerdict({ ...checker, unprotectedPaths: ['notes.txt'] }, ['mv *.txt shed']);

    expect(verdict).toEqual({ isSolved: true });
  });

  it.each([
    ['chmod go-r notes.txt', true],
    ['chmod o-r notes.txt', false],
    ['chmod 600 notes.txt > notes.txt', false],
  ])('gives "%s" isSolved=%s for an expected mode', (line, isSolved) => {
    const verdict = getFinalVerdict({ kind: 'fileState', expectedFiles: { 'notes.txt': { mode: '600' } } }, [line]);

    expect(verdict).toEqual({ isSolved });
  });
});

describe('fileState with a write-protected file', () => {
  const checker = { kind: 'fileState', expectedFiles: { 'notes.txt': { copyOf: 'boats.txt', mode: '444' } } };

  it.each(['rm notes.txt', 'mv boats.txt ~/notes.txt'])('explains the prompt that stops "%s"', (line) => {
    const verdict = getFinalVerdict(checker, ['chmod 444 notes.txt', line]);

    expect(verdict).toEqual({ isSolved: false, feedback: expect.stringContaining('`~/notes.txt` is read-only') });
  });

  it('gives no feedback on a line that stops for another reason', () => {
    expect(getFinalVerdict(checker, ['chmod 444 notes.txt', 'cat'])).toEqual({ isSolved: false });
  });

  it('mentions the mode once the content matches', () => {
    const verdict = getFinalVerdict(checker, ['cp boats.txt notes.txt']);

    expect(verdict).toEqual({ isSolved: false, feedback: expect.stringContaining('Now check its permissions.') });
  });
});
