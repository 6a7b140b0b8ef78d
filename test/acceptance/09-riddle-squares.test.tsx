import { screen } from '@testing-library/react-native';

import { riddleAttemptsAtom } from '@/state/progress/progress';

import { solveRiddleInParMoves, SOLVING_LINE } from '../drivers/riddle-driver';
import { runTerminalLine } from '../drivers/terminal-driver';
import { pressButton, renderApp } from '../render-app';

describe('acceptance check 9: riddle squares', () => {
  it('shares a score with squares but no command', async () => {
    const { services } = await renderApp('/riddle');
    await solveRiddleInParMoves();

    await pressButton('Share');

    expect(services.dialogs.sharedTexts).toEqual([
      'Command Line Tutor · Riddle 6\nRight on par: 3 moves, par 3\n🟩🟩🟩',
    ]);
  });

  it('marks a second play as unscored', async () => {
    await renderApp('/riddle');
    await solveRiddleInParMoves();

    await pressButton('Play again, unscored');

    expect(screen.getByText('Unscored · Turned Away')).toBeOnTheScreen();
  });

  it('keeps the first score after a better second play', async () => {
    const { store } = await renderApp('/riddle');
    await solveRiddleInParMoves();

    await pressButton('Play again, unscored');
    await runTerminalLine(SOLVING_LINE);

    expect(screen.getByText('Two under par')).toBeOnTheScreen();
    expect(store.get(riddleAttemptsAtom).get('2027-01-09').moveCount).toBe(3);
  });

  it('does not offer to share a second play', async () => {
    await renderApp('/riddle');
    await solveRiddleInParMoves();

    await pressButton('Play again, unscored');
    await runTerminalLine(SOLVING_LINE);

    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });
});
