import { screen } from '@testing-library/react-native';

import { explainText } from '../drivers/explainer-driver';
import { renderApp } from '../render-app';

describe('acceptance check 3: unknown command', () => {
  it('reports that the command is not in the manual', async () => {
    await renderApp('/read');

    await explainText('frobnicate -x');

    expect(screen.getByText('Not in the manual — no explanation given')).toBeOnTheScreen();
  });
});
