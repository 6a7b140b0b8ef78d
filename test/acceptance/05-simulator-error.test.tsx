import { screen } from '@testing-library/react-native';

import { runTerminalLine } from '../drivers/terminal-driver';
import { renderApp } from '../render-app';

describe('acceptance check 5: simulator error', () => {
  it("prints bash's exact error for cd to a missing directory", async () => {
    await renderApp('/shell');

    await runTerminalLine('cd nowhere');

    expect(screen.getByText('bash: cd: nowhere: No such file or directory')).toBeOnTheScreen();
  });
});
