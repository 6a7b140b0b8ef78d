import { screen } from '@testing-library/react-native';

import { runTerminalLine } from '../drivers/terminal-driver';
import { renderApp } from '../render-app';

describe('acceptance check 7: sandbox persistence', () => {
  it('starts without a notes directory', async () => {
    await renderApp('/shell');

    await runTerminalLine('ls');

    expect(screen.queryByText('notes')).toBeNull();
  });

  it('lists a directory that was created before a relaunch', async () => {
    const { services } = await renderApp('/shell');
    await runTerminalLine('mkdir notes');

    screen.unmount();
    await renderApp('/shell', { services });
    await runTerminalLine('ls');

    expect(screen.getByText('notes')).toBeOnTheScreen();
  });
});
