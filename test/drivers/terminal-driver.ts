import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from '../render-app';

export function getCommandLine() {
  return screen.getByLabelText('Command line');
}

export async function typeTerminalLine(line) {
  fireEvent.changeText(getCommandLine(), line);
  await flushUpdates();
}

export async function runTerminalLine(line) {
  await typeTerminalLine(line);
  fireEvent(getCommandLine(), 'submitEditing');
  await flushUpdates();
}
