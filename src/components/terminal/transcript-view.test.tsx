import { createTestShell } from '@test/conformance/test-shell';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { TranscriptView } from './transcript-view';

function createEntries(line) {
  return [{ promptPath: '~', line, result: createTestShell().runLine(line) }];
}

it('folds long output', () => {
  render(<TranscriptView entries={createEntries('seq 30')} maxLineCount={3} />);

  expect(screen.getByText('1 2 3')).toBeOnTheScreen();
});

it('unfolds long output on request', () => {
  render(<TranscriptView entries={createEntries('seq 30')} maxLineCount={3} />);

  fireEvent.press(screen.getByRole('button', { name: 'Show all 30 lines' }));

  expect(screen.getByText(/29 30$/)).toBeOnTheScreen();
});

it('shows the text of a pager as output', () => {
  render(<TranscriptView entries={createEntries('seq 3 | less')} />);

  expect(screen.getByText('1 2 3')).toBeOnTheScreen();
});

it('omits hints if they are turned off', () => {
  render(<TranscriptView entries={[{ kind: 'hint', text: 'Add a space.' }]} shouldShowHints={false} />);

  expect(screen.queryByText('Add a space.')).toBeNull();
});
