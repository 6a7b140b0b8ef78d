import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../render-app';

export function getExplainerInput() {
  return screen.getByLabelText('Command to explain');
}

export async function explainText(text) {
  fireEvent.changeText(getExplainerInput(), text);
  await pressButton('Explain');
}
