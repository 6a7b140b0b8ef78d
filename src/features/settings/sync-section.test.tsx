import { act, fireEvent, screen } from '@testing-library/react-native';

import { PUSH_DEBOUNCE_MS } from '@/sync/sync-scheduler';
import { pickGoal } from '@test/drivers/onboarding-driver';
import { flushUpdates, pressButton, renderApp } from '@test/render-app';

function getSyncSwitch() {
  return screen.getByRole('switch', { name: 'iCloud sync' });
}

it('shows the time of the last sync', async () => {
  await renderApp('/settings');

  expect(screen.getByText('Last synced at 09:41 today')).toBeOnTheScreen();
});

it('turns sync off', async () => {
  await renderApp('/settings');

  fireEvent(getSyncSwitch(), 'valueChange', false);
  await flushUpdates();

  expect(screen.getByText(/^Off\./)).toBeOnTheScreen();
});

it('reports that sync is unavailable without iCloud', async () => {
  await renderApp('/settings', { arrangeState: (_store, { syncStore }) => syncStore.setStatus('unavailable') });

  expect(screen.getByText(/^Unavailable\./)).toBeOnTheScreen();
});

it('asks for an update if another device wrote a newer schema', async () => {
  const document = { writerId: 'tablet-1', index: 0, revision: 1, records: [{ schemaVersion: 2 }] };

  await renderApp('/settings', {
    arrangeState: (_store, { syncStore }) => syncStore.account.documents.set('tablet-1/0', document),
  });

  expect(screen.getByText('This app needs an update')).toBeOnTheScreen();
});

describe('a failed sync', () => {
  async function renderAfterFailure() {
    const app = await renderApp('/settings');
    app.services.syncStore.shouldFail = true;
    await pickGoal(5);
    await flushUpdates(PUSH_DEBOUNCE_MS);
    return app;
  }

  it('counts the waiting changes', async () => {
    await renderAfterFailure();

    expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
  });

  it('sends them on a retry', async () => {
    const { services } = await renderAfterFailure();
    services.syncStore.shouldFail = false;

    await pressButton('Try again now');

    expect(screen.getByText('No changes waiting')).toBeOnTheScreen();
  });

  it('reports a retry that also fails', async () => {
    await renderAfterFailure();

    await pressButton('Try again now');

    expect(screen.getByText('Sync still did not finish')).toBeOnTheScreen();
  });
});

describe('an account change', () => {
  async function renderAfterAccountChange() {
    const { services } = await renderApp('/settings', { scenario: 'goal-met' });
    await act(async () => services.syncStore.switchAccount());
    await flushUpdates();
    return services.syncStore.account;
  }

  it('turns sync off', async () => {
    await renderAfterAccountChange();

    expect(getSyncSwitch()).not.toBeChecked();
  });

  it('sends progress to the new account if the user merges', async () => {
    const account = await renderAfterAccountChange();

    await pressButton('Merge and sync');

    expect(account.documents.size).toBeGreaterThan(0);
  });

  it('sends nothing if the user keeps sync off', async () => {
    const account = await renderAfterAccountChange();

    await pressButton('Keep sync off');

    expect(account.documents.size).toBe(0);
  });
});
