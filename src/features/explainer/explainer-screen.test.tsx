import { act, fireEvent, screen } from '@testing-library/react-native';

import { explainText, getExplainerInput } from '@test/drivers/explainer-driver';
import { flushUpdates, pressButton, pressTab, renderApp, TABLET_WIDTH } from '@test/render-app';

describe('pasting', () => {
  it('does not read the clipboard before Paste is pressed', async () => {
    const { services } = await renderApp('/read');

    expect(services.clipboard.readCount).toBe(0);
  });

  it('fills the field from the clipboard', async () => {
    const { services } = await renderApp('/read');
    services.clipboard.text = 'ls -l';

    await pressButton('Paste');

    expect(getExplainerInput()).toHaveDisplayValue('ls -l');
  });

  it('reports an empty clipboard', async () => {
    await renderApp('/read');

    await pressButton('Paste');

    expect(screen.getByText('Nothing to paste')).toBeOnTheScreen();
  });

  it('reports a clipboard that cannot be read', async () => {
    const { services } = await renderApp('/read');
    services.clipboard.readText = () => Promise.reject(new Error('Access denied'));

    await pressButton('Paste');

    expect(screen.getByText('Nothing to paste')).toBeOnTheScreen();
  });

  it('refuses clipboard text over the limit with its length', async () => {
    const { services } = await renderApp('/read');
    services.clipboard.text = 'a'.repeat(4001);

    await pressButton('Paste');

    expect(screen.getByText(/has 4,001 characters/)).toBeOnTheScreen();
  });

  it('does not truncate typed text over the limit', async () => {
    const text = `${'a'.repeat(4000)}; rm -r ~`;
    await renderApp('/read');

    await explainText(text);

    expect(getExplainerInput()).toHaveDisplayValue(text);
  });
});

describe('the explanation', () => {
  it('opens for an example', async () => {
    await renderApp('/read');

    await pressButton('A “fix” from a forum');

    expect(screen.getByRole('heading', { name: 'chmod' })).toBeOnTheScreen();
  });

  it('counts the warnings and unknown commands', async () => {
    await renderApp('/read');

    await explainText('rm -rf logs && frobnicate');

    expect(
      screen.getByRole('button', { name: '1 danger, 1 caution. 1 command is not in the manual' }),
    ).toBeOnTheScreen();
  });

  it('says that no known risk was found in a line without warnings', async () => {
    await renderApp('/read');

    await explainText('ls');

    expect(screen.getByText(/found none of the risks it knows/)).toBeOnTheScreen();
  });

  it.each([
    ['a wrapped command', 'grep', /^grep/],
    ['an option', '-i', /^-i/],
    ['an operator', '|', /A pipe/],
    ['a variable', '$LOG', /Expands to the value of LOG/],
  ])('selects the explanation of %s when it is pressed in the line', async (_subject, token, expectedText) => {
    await renderApp('/read');
    await explainText('sudo grep -i error $LOG | wc');

    fireEvent.press(screen.getAllByText(token)[0]);
    await flushUpdates(1000);

    expect(screen.getByTestId('selected-explanation')).toHaveTextContent(expectedText);
  });

  it('shows an invisible character as its code point', async () => {
    await renderApp('/read');

    await explainText('npm install left\u200Bpad');

    expect(screen.getByText('npm install left‹U+200B›pad')).toBeOnTheScreen();
  });

  it('reveals the end of a long source on request', async () => {
    await renderApp('/read');
    await explainText(`${'# a comment line\n'.repeat(20)}# the last line`);

    await pressButton('Show the rest');

    expect(screen.getByText(/# the last line$/)).toBeOnTheScreen();
  });

  it('shows the warnings of the lines before a parse error', async () => {
    await renderApp('/read');

    await explainText('sudo ls\necho "hi');

    expect(screen.getByText(/^Danger · /)).toBeOnTheScreen();
  });

  it('keeps the field beside the explanation on a tablet', async () => {
    await renderApp('/read', { width: TABLET_WIDTH });

    await explainText('ls');

    expect(getExplainerInput()).toHaveDisplayValue('ls');
    expect(screen.getByRole('heading', { name: 'ls' })).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('returns to the field with its text on Edit', async () => {
    await renderApp('/read');
    await explainText('ls -l');

    await pressButton('Edit');

    expect(getExplainerInput()).toHaveDisplayValue('ls -l');
  });

  it('empties the field on Clear', async () => {
    await renderApp('/read');
    await explainText('ls -l');

    await pressButton('Clear');

    expect(getExplainerInput()).toHaveDisplayValue('');
  });
});

describe('privacy', () => {
  it('covers the app-switcher snapshot while there is text', async () => {
    const { services } = await renderApp('/read');

    await explainText('ls');

    expect(services.appSwitcherCover.isEnabled).toBe(true);
  });

  it('removes the cover after leaving the tab', async () => {
    const { services } = await renderApp('/read');
    await explainText('ls');

    await pressTab('Learn');

    expect(services.appSwitcherCover.isEnabled).toBe(false);
  });

  it('keeps the text across a switch to another app', async () => {
    const { services } = await renderApp('/read');
    fireEvent.changeText(getExplainerInput(), 'ls');

    await act(async () => services.appLifecycle.setVisibility('background'));
    await act(async () => services.appLifecycle.setVisibility('foreground'));

    expect(getExplainerInput()).toHaveDisplayValue('ls');
  });
});
