import { createTestRiddle } from '@test/riddles/test-riddle';

import { manual } from '@/content/manual';

import { RiddleGame } from './riddle-game';

function createGame() {
  return new RiddleGame(createTestRiddle(), { manual });
}

it('reveals the hints in order', () => {
  const game = createGame();

  const steps = [game.revealHint(), game.revealHint()];

  expect(steps.map(({ text }) => text)).toEqual(['Look at the end.', 'Use `tail`.']);
});

it.each(['rm boats.txt', 'cd shed', 'export PATH=/missing'])('undoes "%s" on a restore', (line) => {
  const game = createGame();
  game.runLine(line);

  game.restoreSnapshot();

  expect(game.runLine('tail -n 1 boats.txt').verdict.isSolved).toBe(true);
});

it('keeps the history on a restore', () => {
  const game = createGame();
  game.runLine('ls');

  game.restoreSnapshot();

  expect(game.getShell().getHistory()).toEqual(['ls']);
});

it('stops treating a derived file as a source after a restore', () => {
  const game = createGame();
  game.runLine('cp boats.txt copy');

  game.restoreSnapshot();

  expect(game.runLine('echo Skua > copy; cat copy').verdict.isSolved).toBe(false);
});
