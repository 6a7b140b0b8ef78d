import { router as appRouter } from 'expo-router';

import { riddleSchedule } from '@/content/riddle-schedule';
import { riddleAttemptsAtom } from '@/state/progress/progress';
import { arrangeAttempt, SOLVING_LINE } from '@test/drivers/riddle-driver';
import { runTerminalLine } from '@test/drivers/terminal-driver';
import { createFakeServices } from '@test/fakes/fake-services';
import { flushUpdates, pressButton, renderApp } from '@test/render-app';
import { act, screen } from '@testing-library/react-native';

async function advanceToNextDay({ clock }) {
  act(() => clock.advanceDays(1));
  await flushUpdates();
}

async function relaunchAfterDays(services, dayCount) {
  screen.unmount();
  services.clock.advanceDays(dayCount);
  await renderApp('/riddle', { services });
}

it('closes to Home', async () => {
  const { router } = await renderApp('/riddle');

  await pressButton('Close');

  expect(router.getPathname()).toBe('/');
});

it.each([0, 1])('resumes the attempt with its files after a relaunch %i days later', async (dayCount) => {
  const { services } = await renderApp('/riddle');
  await runTerminalLine('grep north gate.log > north.txt');

  await relaunchAfterDays(services, dayCount);
  await runTerminalLine('grep -c refused north.txt');

  expect(screen.getByLabelText('Moves: 2')).toBeOnTheScreen();
});

it('keeps the moves made on a second riddle screen that a link opened', async () => {
  await renderApp('/riddle');
  await runTerminalLine('ls');
  for (const path of ['/practice', '/riddle']) {
    await act(async () => appRouter.navigate(path));
  }
  await runTerminalLine('pwd');

  await act(async () => appRouter.dismiss(2));
  await runTerminalLine(SOLVING_LINE);

  expect(screen.getByLabelText('Moves: 3')).toBeOnTheScreen();
});

describe('at midnight', () => {
  it('scores an open attempt under the date on which it began', async () => {
    const { services, store } = await renderApp('/riddle');
    await runTerminalLine('ls');

    await advanceToNextDay(services);
    await runTerminalLine(SOLVING_LINE);

    expect([...store.get(riddleAttemptsAtom).values()]).toMatchObject([{ date: '2027-01-09', outcome: 'solved' }]);
  });

  it("links from an open result to the new day's riddle", async () => {
    const { services } = await renderApp('/riddle');
    await runTerminalLine(SOLVING_LINE);

    await advanceToNextDay(services);
    await pressButton('Play today’s riddle');

    expect(screen.getByText('Riddle 7 · An Unfortunate Name')).toBeOnTheScreen();
  });
});

it('scores a riddle again in the next cycle', async () => {
  const { services } = await renderApp('/riddle');
  await runTerminalLine(SOLVING_LINE);

  await relaunchAfterDays(services, riddleSchedule.length);
  await runTerminalLine(SOLVING_LINE);

  expect(screen.getByLabelText('Solved: 2')).toBeOnTheScreen();
});

it("opens a Saturday's riddle on a Saturday before the first riddle", async () => {
  const services = createFakeServices();
  services.clock.advanceDays(-28);

  await renderApp('/riddle', { services });

  expect(screen.getByText('Needs chapter 6')).toBeOnTheScreen();
});

it('resumes an attempt at a riddle that the schedule has moved', async () => {
  const attempt = { date: '2027-01-09', riddleId: 'the-raffle', outcome: 'inProgress' };

  await renderApp('/riddle', { arrangeState: arrangeAttempt(attempt) });

  expect(screen.getByText('Riddle 6 · The Raffle')).toBeOnTheScreen();
});

it.each(['2027-01-10', '2027-01-03', 'constructor'])('has no riddle for date=%s', async (date) => {
  await renderApp(`/riddle?date=${date}`);

  expect(screen.getByText('No riddle for that day')).toBeOnTheScreen();
});
