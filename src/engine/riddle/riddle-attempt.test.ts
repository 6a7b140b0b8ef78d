import { createTestRiddle } from '@test/riddles/test-riddle';

import { manual } from '@/content/manual';

import { createAttempt, giveUpAttempt, recordStep, resumeAttempt } from './riddle-attempt';
import { RiddleGame } from './riddle-game';

const DAILY_RIDDLE = { id: 'last-boat', date: '2027-01-05' };
const SOLVING_EVENT = { kind: 'line', line: 'tail -n 1 boats.txt' };

function playEvents(events) {
  const game = new RiddleGame(createTestRiddle(), { manual });
  return events.map((event) => game.applyEvent(event)).reduce(recordStep, createAttempt(DAILY_RIDDLE));
}

describe('recordStep', () => {
  it.each([
    ['ls | wc -l', 1],
    ['ls; pwd', 2],
    ['ls && pwd', 2],
    ['cat missing.txt', 1],
    ['ls | | wc', 0],
    ['', 0],
  ])('counts "%s" as %i moves', (line, moveCount) => {
    expect(playEvents([{ kind: 'line', line }]).moveCount).toBe(moveCount);
  });

  it('counts a hint as one move', () => {
    expect(playEvents([{ kind: 'hint' }]).moveCount).toBe(1);
  });

  it('keeps the move count on a restore', () => {
    expect(playEvents([{ kind: 'line', line: 'ls' }, { kind: 'restore' }]).moveCount).toBe(1);
  });

  it('ignores a move after the solving one', () => {
    const attempt = playEvents([SOLVING_EVENT, { kind: 'line', line: 'ls' }]);

    expect(attempt).toMatchObject({ outcome: 'solved', moveCount: 1, events: [SOLVING_EVENT] });
  });
});

it('does not give up a solved attempt', () => {
  expect(giveUpAttempt(playEvents([SOLVING_EVENT])).outcome).toBe('solved');
});

describe('resumeAttempt', () => {
  it('restarts an unfinished attempt at a removed riddle', () => {
    const storedAttempt = { ...playEvents([{ kind: 'hint' }]), riddleId: 'removed' };

    expect(resumeAttempt(DAILY_RIDDLE, storedAttempt)).toEqual(createAttempt(DAILY_RIDDLE));
  });

  it('keeps a finished attempt at a removed riddle', () => {
    const storedAttempt = { ...playEvents([SOLVING_EVENT]), riddleId: 'removed' };

    expect(resumeAttempt(DAILY_RIDDLE, storedAttempt)).toBe(storedAttempt);
  });
});
