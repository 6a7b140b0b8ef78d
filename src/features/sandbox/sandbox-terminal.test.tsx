import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Dimensions } from 'react-native';

import { getCommandLine, runTerminalLine, typeTerminalLine } from '@test/drivers/terminal-driver';
import { flushUpdates, getLastAnnouncement, pressButton, renderApp } from '@test/render-app';

function selectText(start, end) {
  fireEvent(getCommandLine(), 'selectionChange', { nativeEvent: { selection: { start, end } } });
}

beforeEach(() => renderApp('/shell'));

describe('typing', () => {
  it('inserts a symbol at the cursor', async () => {
    await typeTerminalLine('ls  wc');
    selectText(3, 3);

    await pressButton('pipe');

    expect(getCommandLine()).toHaveDisplayValue('ls | wc');
  });

  it('replaces the selection with a symbol', async () => {
    await typeTerminalLine('ls todo.txt');
    selectText(3, 7);

    await pressButton('star');

    expect(getCommandLine()).toHaveDisplayValue('ls *.txt');
  });

  it('reverts smart punctuation', async () => {
    await typeTerminalLine('grep —count “tuba”');

    expect(getCommandLine()).toHaveDisplayValue('grep --count "tuba"');
  });

  it('completes a path', async () => {
    await typeTerminalLine('cd lo');

    await pressButton('Insert logs/');

    expect(getCommandLine()).toHaveDisplayValue('cd logs/');
  });

  it('suggests the parent directory after leaving the home directory', async () => {
    await runTerminalLine('cd logs');

    await pressButton('Insert cd ..');

    expect(getCommandLine()).toHaveDisplayValue('cd ..');
  });
});

describe('running', () => {
  it('runs the line with the Run button', async () => {
    await typeTerminalLine('pwd');

    await pressButton('Run');

    expect(screen.getByText('/home/keeper')).toBeOnTheScreen();
  });

  it('runs the line if Return arrives as a newline', async () => {
    await typeTerminalLine('pwd');

    await typeTerminalLine('pw\nd');

    expect(screen.getByText('/home/keeper')).toBeOnTheScreen();
  });

  it('does not run pasted lines before Return', async () => {
    await typeTerminalLine('cd logs\npwd\n');

    expect(screen.queryByText('/home/keeper/logs')).toBeNull();
  });

  it('runs pasted lines in order', async () => {
    await runTerminalLine('cd logs\r\npwd\r\n');

    expect(screen.getByText('/home/keeper/logs')).toBeOnTheScreen();
  });

  it('keeps an unfinished line at the prompt', async () => {
    await runTerminalLine('echo "hi');

    expect(getCommandLine()).toHaveDisplayValue('echo "hi');
  });

  it('clears an unfinished line on request', async () => {
    await runTerminalLine("echo it's");

    await pressButton('Clear line');

    expect(getCommandLine()).toHaveDisplayValue('');
  });

  it('shows a hint after an error with a certain cause', async () => {
    await runTerminalLine('cd Logs');

    expect(screen.getByText(/^Capitals matter/)).toBeOnTheScreen();
  });

  it('announces the output', async () => {
    await runTerminalLine('echo hello');

    expect(getLastAnnouncement()).toBe('hello');
  });

  it('empties the transcript on clear', async () => {
    await runTerminalLine('pwd');

    await runTerminalLine('clear');

    expect(screen.queryByText('/home/keeper')).toBeNull();
  });

  it('fits the columns of ls to the font scale', async () => {
    act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } }));

    await runTerminalLine('ls logs');

    expect(screen.getByText('ferry.log\nweather.log', { normalizer: (text) => text })).toBeOnTheScreen();
  });

  it('explains a line that is tapped', async () => {
    await runTerminalLine('ls -l');

    await pressButton('Explain ~ $ ls -l');

    expect(screen.getByText('What each command does')).toBeOnTheScreen();
  });
});

describe('history', () => {
  it('skips a repeated line', async () => {
    await runTerminalLine('pwd');
    await runTerminalLine('ls');
    await runTerminalLine('ls');

    await pressButton('Previous command');
    await pressButton('Previous command');

    expect(getCommandLine()).toHaveDisplayValue('pwd');
  });

  it('restores the draft after the newest line', async () => {
    await runTerminalLine('pwd');
    await typeTerminalLine('cat wel');
    await pressButton('Previous command');

    await pressButton('Next command');

    expect(getCommandLine()).toHaveDisplayValue('cat wel');
  });

  it('disables the up arrow at the oldest line', async () => {
    await runTerminalLine('pwd');

    await pressButton('Previous command');

    expect(screen.getByRole('button', { name: 'Previous command' })).toBeDisabled();
  });
});

describe('pager', () => {
  const PAGER_TEXT_PATTERN = /^Welcome to the Undercroft/;

  beforeEach(() => runTerminalLine('less welcome.txt'));

  it('shows the file', () => {
    expect(screen.getByText(PAGER_TEXT_PATTERN)).toBeOnTheScreen();
  });

  it('does not cover a screen that a link opens', async () => {
    act(() => router.navigate('/practice'));
    await flushUpdates();

    expect(screen.queryByText(PAGER_TEXT_PATTERN, { includeHiddenElements: true })).toBeNull();
  });

  it.each([
    ['the q button', () => fireEvent.press(screen.getByRole('button', { name: 'q, quit' }))],
    ['the q key', () => fireEvent.changeText(screen.getByLabelText('Pager command'), 'q')],
    ["Android's back button", () => fireEvent(screen.getByLabelText('Pager'), 'requestClose')],
  ])('closes on %s', async (_description, closePager) => {
    closePager();
    await flushUpdates();

    expect(screen.queryByText(PAGER_TEXT_PATTERN)).toBeNull();
  });
});
