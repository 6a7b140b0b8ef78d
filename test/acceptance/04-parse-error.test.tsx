import { screen } from '@testing-library/react-native';

import { explainText } from '../drivers/explainer-driver';
import { renderApp } from '../render-app';

describe('acceptance check 4: parse error', () => {
  it('reports an unclosed quote at position 5', async () => {
    await renderApp('/read');

    await explainText('echo "hi');

    expect(screen.getByText('Unclosed quote')).toBeOnTheScreen();
    expect(screen.getByText(/at position 5 /)).toBeOnTheScreen();
  });
});
