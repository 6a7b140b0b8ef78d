import { act, screen } from '@testing-library/react-native';

import { loadStatusAtom } from '@/state/load-status';
import { setDailyGoalAtom } from '@/state/settings';
import { createFakeServices } from '@test/fakes/fake-services';
import { flushUpdates, pressButton, renderApp } from '@test/render-app';

const SAVE_FAILURE_TITLE = 'Your last change is not saved';

async function renderWithOpenFailure() {
  const services = createFakeServices();
  // The first open() compiles WebAssembly, which fake timers cannot wait for.
  await services.database.open();
  services.database.shouldFailOpen = true;
  return renderApp('/', { services });
}

async function renderWithWriteFailure() {
  const app = await renderApp('/read');
  app.services.database.shouldFailWrites = true;
  await act(async () => app.store.set(setDailyGoalAtom, 5));
  await flushUpdates();
  return app;
}

/** As on a device, the first render precedes the end of loading. */
async function launchWithLink(url, scenario = 'first-day') {
  const app = await renderApp(url, { scenario, arrangeState: (store) => store.set(loadStatusAtom, 'loading') });
  await act(async () => app.store.set(loadStatusAtom, 'ready'));
  await flushUpdates();
  return app;
}

describe('a link that launches the app', () => {
  it.each(['/', '/riddle', '/practice'])('opens %s', async (path) => {
    const { router } = await launchWithLink(`commandlinetutor://${path}`);

    expect(router.getPathname()).toBe(path);
  });

  it('leaves Home below its screen', async () => {
    const { router } = await launchWithLink('commandlinetutor:///riddle');

    await pressButton('Close');

    expect(router.getPathname()).toBe('/');
  });

  it('does not skip onboarding', async () => {
    await launchWithLink('commandlinetutor:///riddle', 'new-user');

    expect(screen.getByRole('button', { name: 'Step inside' })).toBeOnTheScreen();
  });
});

describe('a database that cannot be opened', () => {
  it('is reported', async () => {
    await renderWithOpenFailure();

    expect(screen.getByText('Your progress would not open')).toBeOnTheScreen();
  });

  it('opens on a retry', async () => {
    const { services } = await renderWithOpenFailure();
    services.database.shouldFailOpen = false;

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Step inside' })).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  it('is reported', async () => {
    await renderWithWriteFailure();

    expect(screen.getByText(SAVE_FAILURE_TITLE)).toBeOnTheScreen();
  });

  it('collapses to a button on Hide', async () => {
    await renderWithWriteFailure();

    await pressButton('Hide');

    expect(screen.queryByText(SAVE_FAILURE_TITLE)).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: SAVE_FAILURE_TITLE })).toBeOnTheScreen();
  });

  it('is no longer reported after a successful retry', async () => {
    const { services } = await renderWithWriteFailure();
    services.database.shouldFailWrites = false;

    await pressButton('Retry');

    expect(screen.queryByText(SAVE_FAILURE_TITLE)).not.toBeOnTheScreen();
  });
});

describe.each(['/settings', '/shell'])('an error while %s renders', (path) => {
  /** Both screens read `dialogs` during each render. Home does not. */
  function renderWithRenderError() {
    const services = Object.defineProperty(createFakeServices(), 'dialogs', {
      get() {
        throw new Error('dialogs is unavailable');
      },
    });
    return renderApp(path, { services });
  }

  let consoleErrorSpy;

  // React logs each error that a boundary catches.
  beforeEach(() => {
    consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  afterEach(() => consoleErrorSpy.mockRestore());

  it('is reported', async () => {
    await renderWithRenderError();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('has a way to Home although it would recur', async () => {
    await renderWithRenderError();

    await pressButton('Go to Home');

    expect(screen.getByText('Told to paste something?')).toBeOnTheScreen();
  });

  it('is cleared on the way to Home if it does not recur', async () => {
    const { services } = await renderWithRenderError();
    Object.defineProperty(services, 'dialogs', { value: createFakeServices().dialogs });

    await pressButton('Go to Home');

    expect(screen.queryByText('Something went wrong', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });
});

describe('an unknown deep link', () => {
  it('offers a way to Home', async () => {
    const { router } = await renderApp('/nowhere');

    await pressButton('Go to Home');

    expect(router.getPathname()).toBe('/');
  });
});
