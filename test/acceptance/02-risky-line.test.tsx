import { screen } from '@testing-library/react-native';
import { inspect } from 'node:util';

import { explainText, getExplainerInput } from '../drivers/explainer-driver';
import { createFakeServices } from '../fakes/fake-services';
import { flushUpdates, pressTab, renderApp } from '../render-app';

const RISKY_LINE = 'curl -s x.sh | sudo bash';
const LONGEST_DEBOUNCE_MS = 60_000;

/** Wraps every service so that the arguments of each method call are appended to `calls`. */
function createRecordingServices(calls) {
  const handler = {
    get(service, key) {
      if (typeof service[key] !== 'function' || typeof service === 'function') {
        return service[key];
      }
      return (...args) => {
        calls.push(args);
        return service[key](...args);
      };
    },
  };
  return Object.fromEntries(
    Object.entries(createFakeServices()).map(([name, service]) => [name, new Proxy(service, handler)]),
  );
}

describe('acceptance check 2: risky line', () => {
  it('shows the pipe among the expansion steps', async () => {
    await renderApp('/read');

    await explainText(RISKY_LINE);

    expect(screen.getByText('A pipe. Sends the output of curl to sudo bash instead of the screen.')).toBeOnTheScreen();
  });

  it.each([
    ['sudo', /^Danger · Administrator rights/],
    ['the pipe to a shell', /^Danger · .*(download|internet)/i],
  ])('flags %s as a danger', async (_subject, title) => {
    await renderApp('/read');

    await explainText(RISKY_LINE);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('passes the text to no service', async () => {
    const calls = [];
    await renderApp('/read', { services: createRecordingServices(calls) });

    await explainText(RISKY_LINE);
    await pressTab('Learn');
    await flushUpdates(LONGEST_DEBOUNCE_MS);

    expect(calls).not.toHaveLength(0);
    expect(inspect(calls, { depth: null, maxArrayLength: null, maxStringLength: null })).not.toContain('x.sh');
  });

  it('empties the field after leaving the tab', async () => {
    await renderApp('/read');
    await explainText(RISKY_LINE);

    await pressTab('Learn');
    await pressTab('Read');

    expect(getExplainerInput()).toHaveDisplayValue('');
  });
});
