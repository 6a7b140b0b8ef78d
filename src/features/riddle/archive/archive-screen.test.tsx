import { screen } from '@testing-library/react-native';

import { riddleAttemptsAtom } from '@/state/progress/progress';
import { arrangeAttempt } from '@test/drivers/riddle-driver';
import { runTerminalLine } from '@test/drivers/terminal-driver';
import { createFakeServices } from '@test/fakes/fake-services';
import { pressButton, renderApp } from '@test/render-app';

it('opens a missed day as unscored', async () => {
  await renderApp('/riddles');

  await pressButton('Riddle 1, Monday 4 January, Off the Plan, Play unscored · par 3');

  expect(screen.getByText('Unscored · Off the Plan')).toBeOnTheScreen();
});

it('stores nothing for a missed day', async () => {
  const { store } = await renderApp('/riddles');
  await pressButton(/Off the Plan/);

  await runTerminalLine('cd .brandy-store');

  expect(screen.getByText('This play does not change your record.')).toBeOnTheScreen();
  expect(store.get(riddleAttemptsAtom).size).toBe(0);
});

it('opens the result of a played day', async () => {
  await renderApp('/riddles', { arrangeState: arrangeAttempt({ date: '2027-01-08', riddleId: 'misfiled' }) });

  await pressButton('Riddle 5, Friday 8 January, Misfiled, One under par · 2 moves');

  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
});

it('stays on the stack once after a return from a result', async () => {
  const { router } = await renderApp('/riddles');
  await pressButton(/Off the Plan/);
  await pressButton('Give up');

  await pressButton('Pick another riddle');
  await pressButton('Back');

  expect(router.getPathname()).toBe('/');
});

it.each([
  [-5, 'No earlier riddles yet'],
  [0, 'This week'],
  [2, 'Last week'],
  [9, 'Week of 4 January 2027'],
])('shows a heading %i days from 9 January: %s', async (dayOffset, heading) => {
  const services = createFakeServices();
  services.clock.advanceDays(dayOffset);

  await renderApp('/riddles', { services });

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});
