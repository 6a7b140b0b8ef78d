import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getCommandLine, runTerminalLine, typeTerminalLine } from '@test/drivers/terminal-driver';
import { flushUpdates, pressButton, pressTab, renderApp, TABLET_WIDTH } from '@test/render-app';

const RESET_LABEL = 'Reset the Undercroft';

it('runs an example from the welcome', async () => {
  await renderApp('/shell');

  await pressButton(/Start here/);

  expect(screen.getByText(/^Welcome to the Undercroft/)).toBeOnTheScreen();
});

describe('line parameter', () => {
  it('places the line at the prompt', async () => {
    await renderApp('/shell?line=ls%20-l');

    expect(getCommandLine()).toHaveDisplayValue('ls -l');
  });

  it('does not run the line', async () => {
    await renderApp('/shell?line=pwd');

    expect(screen.queryByText('/home/keeper')).toBeNull();
  });

  it('keeps a replaced draft in the transcript', async () => {
    await renderApp('/shell');
    await typeTerminalLine('grep tuba led');

    await act(async () => router.navigate('/shell?line=pwd'));

    expect(screen.getByText(/did not run: grep tuba led$/)).toBeOnTheScreen();
  });

  it('places the same line a second time', async () => {
    await renderApp('/shell?line=pwd');
    await pressButton('Run');
    await pressTab('Read');

    act(() => router.navigate('/shell?line=pwd'));
    await flushUpdates();

    expect(getCommandLine()).toHaveDisplayValue('pwd');
  });

  it.each(['date +%d', 'ls *.txt | wc -l && echo "$HOME" # done'])('keeps the symbols of %s', async (line) => {
    await renderApp('/read');

    act(() => router.navigate({ pathname: '/shell', params: { line } }));
    await flushUpdates();

    expect(getCommandLine()).toHaveDisplayValue(line);
  });
});

describe('file tree', () => {
  it('marks the working directory', async () => {
    await renderApp('/shell');
    await runTerminalLine('cd bin');

    await pressButton('Show files');

    expect(screen.getByRole('button', { name: 'bin, You are here, folder' })).toBeOnTheScreen();
  });

  it('starts a cat line for a tapped file', async () => {
    await renderApp('/shell');
    await pressButton('Show files');
    await pressButton('bin, 2 items, folder');

    await pressButton('kettle, file');

    expect(getCommandLine()).toHaveDisplayValue('cat bin/kettle');
  });

  it('starts a cd line for a selected directory', async () => {
    await renderApp('/shell');
    await pressButton('Show files');

    await pressButton('cd bin');

    expect(getCommandLine()).toHaveDisplayValue('cd bin');
  });

  it('adds a path to a line that was started', async () => {
    await renderApp('/shell');
    await typeTerminalLine('ls -l');
    await pressButton('Show files');

    await pressButton('add bin');

    expect(getCommandLine()).toHaveDisplayValue('ls -l bin');
  });

  it('shows a new directory in the second pane of a tablet', async () => {
    await renderApp('/shell', { width: TABLET_WIDTH });

    await runTerminalLine('mkdir attic');

    expect(screen.getByRole('button', { name: 'attic, 0 items, folder' })).toBeOnTheScreen();
  });
});

describe('reset', () => {
  it('restores the starting files once confirmed', async () => {
    await renderApp('/shell');
    await runTerminalLine('rm welcome.txt');

    await pressButton(RESET_LABEL);
    await runTerminalLine('cat welcome.txt');

    expect(screen.getByText(/^Welcome to the Undercroft/)).toBeOnTheScreen();
  });

  it('keeps the files if it is canceled', async () => {
    const { services } = await renderApp('/shell');
    services.dialogs.confirmationAnswers = [false];
    await runTerminalLine('seq 3 > numbers.txt');

    await pressButton(RESET_LABEL);
    await runTerminalLine('cat numbers.txt');

    expect(screen.getByText('1 2 3')).toBeOnTheScreen();
  });

  it('warns that it applies on all synced devices', async () => {
    const { services } = await renderApp('/shell');

    await pressButton(RESET_LABEL);

    expect(services.dialogs.confirmationRequests[0].message).toContain('all your synced devices');
  });

  it('asks once after a double tap', async () => {
    const { services } = await renderApp('/shell');

    fireEvent.press(screen.getByRole('button', { name: RESET_LABEL }));
    fireEvent.press(screen.getByRole('button', { name: RESET_LABEL }));
    await flushUpdates();

    expect(services.dialogs.confirmationRequests).toHaveLength(1);
  });
});
