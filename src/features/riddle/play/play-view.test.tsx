import { fireEvent, screen } from '@testing-library/react-native';

import { riddleAttemptsAtom } from '@/state/progress/progress';
import { arrangeAttempt, SOLVING_LINE } from '@test/drivers/riddle-driver';
import { runTerminalLine } from '@test/drivers/terminal-driver';
import { flushUpdates, pressButton, renderApp } from '@test/render-app';

it.each(['Riddle 6 · Turned Away', /The new guard/, '0 moves · Par 3', 'Needs chapter 6'])('shows %s', async (text) => {
  await renderApp('/riddle');

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('does not start an attempt for a blank line', async () => {
  const { store } = await renderApp('/riddle');

  await runTerminalLine(' ');

  expect(store.get(riddleAttemptsAtom).size).toBe(0);
});

it("shows the checker's feedback on a near miss", async () => {
  await renderApp('/riddle?date=2027-01-05');

  await runTerminalLine('tail -n 2 freezer-3.log');

  expect(screen.getByText('The answer is in there. Now print it alone.')).toBeOnTheScreen();
});

it('links to the archive before the riddle is finished', async () => {
  const { router } = await renderApp('/riddle');

  await pressButton('Earlier riddles');

  expect(router.getPathname()).toBe('/riddles');
});

describe('hints', () => {
  it('shows the first hint in the transcript', async () => {
    await renderApp('/riddle');

    await pressButton('Hint, 2 left');

    expect(screen.getByText(/one filter can feed another/)).toBeOnTheScreen();
  });

  it('charges one move for a double tap', async () => {
    await renderApp('/riddle');

    fireEvent.press(screen.getByRole('button', { name: 'Hint, 2 left' }));
    fireEvent.press(screen.getByRole('button', { name: 'Hint, 2 left' }));
    await flushUpdates();

    expect(screen.getByText('1 move · Par 3')).toBeOnTheScreen();
  });

  it('repeats used hints at no cost', async () => {
    const events = [{ kind: 'hint' }, { kind: 'hint' }];
    const attempt = { date: '2027-01-09', riddleId: 'turned-away', outcome: 'inProgress', events };
    await renderApp('/riddle', { arrangeState: arrangeAttempt(attempt) });

    await pressButton('Show the hints again');

    expect(screen.getAllByText('Hint 2')).toHaveLength(2);
    expect(screen.getByText('2 moves · Par 3')).toBeOnTheScreen();
  });
});

it('can be solved after deleted files are restored', async () => {
  await renderApp('/riddle');
  await runTerminalLine('rm gate.log');

  await pressButton('Restore the files');
  await runTerminalLine(SOLVING_LINE);

  expect(screen.getByText('One under par')).toBeOnTheScreen();
});

describe('giving up', () => {
  it('continues the attempt if the confirmation is declined', async () => {
    const { services } = await renderApp('/riddle');
    services.dialogs.confirmationAnswers = [false];

    await pressButton('Give up');

    expect(screen.getByText('0 moves · Par 3')).toBeOnTheScreen();
  });

  it('records a fail', async () => {
    const { store } = await renderApp('/riddle');

    await pressButton('Give up');

    expect(store.get(riddleAttemptsAtom).get('2027-01-09').outcome).toBe('gaveUp');
  });

  it('shows the solution with its explanation', async () => {
    await renderApp('/riddle');

    await pressButton('Give up');

    expect(screen.getByText(/grep north gate\.log \| grep refused/)).toBeOnTheScreen();
    expect(screen.getByText(/keeps the north gate/)).toBeOnTheScreen();
  });
});
