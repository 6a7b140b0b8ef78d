import { Platform } from 'react-native';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { CommandField } from './command-field';
import { PromptInput } from './prompt-input';

function countSubmissions(timeStamps) {
  const onSubmit = jest.fn();
  render(<PromptInput field={new CommandField()} promptPath="~" onSubmit={onSubmit} />);
  for (const timeStamp of timeStamps) {
    fireEvent(screen.getByLabelText('Command line'), 'submitEditing', { timeStamp });
  }
  return onSubmit.mock.calls.length;
}

describe('a hardware Return key on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('does not submit again on its release', () => {
    expect(countSubmissions([1000, 1090])).toBe(1);
  });

  it('submits again on its next press', () => {
    expect(countSubmissions([1000, 1090, 1600])).toBe(2);
  });
});

describe('an em dash that becomes two hyphens', () => {
  function getCursorAfterEmDash(cursorOffsets) {
    const field = new CommandField();
    render(<PromptInput field={field} promptPath="~" onSubmit={jest.fn()} />);
    const input = screen.getByLabelText('Command line');
    fireEvent.changeText(input, 'ls —all');
    for (const offset of cursorOffsets) {
      fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: offset, end: offset } } });
    }
    return field.getState().selection.end;
  }

  it('keeps the cursor at the end when the input reports the offset before the replacement', () => {
    expect(getCursorAfterEmDash([7])).toBe(8);
  });

  it('lets the user move the cursor to that offset afterwards', () => {
    expect(getCursorAfterEmDash([7, 7])).toBe(7);
  });
});
