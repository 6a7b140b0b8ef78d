import { arrangeAttempt, solveRiddleInParMoves, SOLVING_LINE } from '@test/drivers/riddle-driver';
import { runTerminalLine } from '@test/drivers/terminal-driver';
import { pressButton, renderApp } from '@test/render-app';
import { act, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

it('shows one square for each move', async () => {
  await renderApp('/riddle');

  await solveRiddleInParMoves();

  expect(screen.getByLabelText('3 green squares')).toBeOnTheScreen();
});

it('repeats the output of the solving line', async () => {
  await renderApp('/riddle?date=2027-01-08');

  await runTerminalLine('less */*/*/permit.txt');

  expect(screen.getByText(/Do not serve with custard/)).toBeOnTheScreen();
});

it('includes earlier days in the record', async () => {
  const attempt = { date: '2027-01-08', riddleId: 'misfiled', outcome: 'gaveUp' };
  await renderApp('/riddle', { arrangeState: arrangeAttempt(attempt) });

  await runTerminalLine(SOLVING_LINE);

  expect(screen.getByText('Your record: 1 of 2 solved, 1 on par or better.')).toBeOnTheScreen();
});

it('updates the countdown', async () => {
  const { services } = await renderApp('/riddle');
  await runTerminalLine(SOLVING_LINE);

  act(() => services.clock.setTime(dayjs('2027-01-09 23:15').valueOf()));

  expect(screen.getByText('Next riddle in 45 min')).toBeOnTheScreen();
});

it('reports a share sheet that fails to open', async () => {
  const { services } = await renderApp('/riddle');
  services.dialogs.shareText = () => Promise.reject(new Error('No activity'));
  await runTerminalLine(SOLVING_LINE);

  await pressButton('Share');

  expect(screen.getByText('Sharing did not work. Please try again.')).toBeOnTheScreen();
});

it('returns from an unscored result to the scored one', async () => {
  await renderApp('/riddle');
  await pressButton('Give up');
  await pressButton('Play again, unscored');
  await runTerminalLine(SOLVING_LINE);

  await pressButton('See your scored result');

  expect(screen.getByRole('heading', { name: 'Gave up' })).toBeOnTheScreen();
});

it('opens a finished attempt at a riddle that is no longer bundled', async () => {
  await renderApp('/riddle', { arrangeState: arrangeAttempt({ date: '2027-01-09', riddleId: 'removed' }) });

  expect(screen.getByText('This day has a new riddle')).toBeOnTheScreen();
});
