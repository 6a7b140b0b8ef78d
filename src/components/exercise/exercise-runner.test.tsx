import { fireEvent, screen } from '@testing-library/react-native';

import {
  checkAnswer,
  completeExercise,
  enterAnswer,
  listButtonLabels,
  pressButtons,
} from '@test/drivers/lesson-driver';
import { startPractice } from '@test/drivers/practice-driver';
import { getCommandLine, runTerminalLine, typeTerminalLine } from '@test/drivers/terminal-driver';
import { flushUpdates, getLastAnnouncement, pressButton } from '@test/render-app';

function openExercise(exerciseId) {
  return startPractice([exerciseId]);
}

function getContinueButton() {
  return screen.getByRole('button', { name: 'Continue' });
}

describe.each([
  ['match', 'postscript-1'],
  ['bank', 'postscript-2'],
  ['repair', 'postscript-3'],
  ['type', 'postscript-4'],
])('any %s exercise', (_type, exerciseId) => {
  beforeEach(() => openExercise(exerciseId));

  it('disables Check until there is an answer', () => {
    expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
  });

  it('shows the working directory', () => {
    expect(screen.getByText('/home/keeper/case')).toBeOnTheScreen();
  });

  it('keeps the feedback on the screen after a double tap on Check', async () => {
    await checkAnswer('wrong');

    await pressButton('Got it');

    expect(screen.getByRole('heading', { name: 'Not quite' })).toBeOnTheScreen();
  });
});

describe('bank', () => {
  it('keeps the second of two equal tokens in the bank', async () => {
    await openExercise('the-complaints-box-4');

    await pressButtons(['>']);

    expect(listButtonLabels('Choices').filter((label) => label === '>')).toHaveLength(1);
  });

  it.each(['accessibilityTap', 'accessibilityAction'])('returns a token to the bank on %s', async (eventName) => {
    await openExercise('postscript-2');
    await pressButtons(['cat', 'echo']);

    fireEvent(screen.getByRole('button', { name: 'cat, in your line' }), eventName);
    await flushUpdates();

    expect(listButtonLabels('Your line')).toEqual(['echo, in your line']);
    expect(listButtonLabels('Choices')).toContain('cat');
  });

  it('spells the letter case of a token for a screen reader', async () => {
    await openExercise('you-are-here-2');

    expect(screen.getByRole('button', { name: 'PWD' })).toHaveAccessibilityValue({ text: 'all capitals PWD' });
  });

  it('shuffles the tokens again on a requeue', async () => {
    await openExercise('postscript-2');
    const firstOrder = listButtonLabels('Choices');

    await completeExercise('wrong');

    expect(listButtonLabels('Choices')).toEqual(expect.arrayContaining(firstOrder));
    expect(listButtonLabels('Choices')).not.toEqual(firstOrder);
  });

  it('hides a working directory that the exercise asks for', async () => {
    await openExercise('you-are-here-4');

    expect(screen.queryByText('/home/keeper/logs')).not.toBeOnTheScreen();
  });
});

describe('repair', () => {
  it('shows what the broken line does', async () => {
    await openExercise('postscript-3');

    expect(screen.getByText('contents replaced, now 1 line')).toBeOnTheScreen();
  });

  it('explains why a token that was replaced was not at fault', async () => {
    await openExercise('postscript-3');

    await pressButtons(['cleared', '>>', 'Check']);

    expect(screen.getByText(/^That is the right word/)).toBeOnTheScreen();
  });

  it('undoes the replacement when another token is selected', async () => {
    await openExercise('postscript-3');
    const brokenLineLabels = listButtonLabels('Your line');
    await enterAnswer('wrong');

    await pressButtons(['cleared']);

    expect(listButtonLabels('Your line')).toEqual(brokenLineLabels);
  });
});

describe('match', () => {
  it('tells a screen reader which pairing was wrong', async () => {
    await openExercise('postscript-1');

    await checkAnswer('wrong');

    expect(screen.getByRole('button', { name: /starting with “PS”, pair \d, wrong$/ })).toBeOnTheScreen();
  });
});

describe('type', () => {
  beforeEach(() => openExercise('postscript-4'));

  it('inserts a symbol from the row', async () => {
    await typeTerminalLine('cat statement.txt ');

    await pressButton('greater than greater than');

    expect(getCommandLine()).toHaveDisplayValue('cat statement.txt >>');
  });

  it('accepts another spelling of the answer on Return', async () => {
    await runTerminalLine('cat ./statement.txt >>"report.txt"');

    expect(getContinueButton()).toBeOnTheScreen();
  });

  it('can be answered from its token bank', async () => {
    await pressButton('Tap the words instead');

    await pressButtons(['cat', 'statement.txt', '>>', 'report.txt', 'Check']);

    expect(getContinueButton()).toBeOnTheScreen();
  });

  it('keeps the typed text across a switch to the bank', async () => {
    await typeTerminalLine('cat sta');

    await pressButtons(['Tap the words instead', 'Type it instead']);

    expect(getCommandLine()).toHaveDisplayValue('cat sta');
  });
});

describe('feedback', () => {
  it.each([
    ['cat nothing.txt', /cat: nothing.txt: No such file or directory/],
    ['rm report.txt', 'removed'],
    ['cd ..', 'You are now in /home/keeper'],
  ])('shows what %j did', async (line, expectedText) => {
    await openExercise('postscript-4');

    await runTerminalLine(line);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('does not run the answer to a read-only exercise', async () => {
    await openExercise('the-whole-shelf-4');

    await checkAnswer('wrong');

    expect(screen.queryByText('What your line did')).not.toBeOnTheScreen();
  });

  it('is announced to a screen reader', async () => {
    await openExercise('postscript-2');

    await checkAnswer('wrong');

    expect(getLastAnnouncement()).toEqual(expect.stringMatching(/^Not quite\. The fourteen shifts are gone/));
  });
});
