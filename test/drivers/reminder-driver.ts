import { act, fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { RECONCILE_DEBOUNCE_MS } from '@/state/reconcilers/reconciler';

import { flushUpdates } from '../render-app';

export async function waitForReconciliation() {
  await flushUpdates(2 * RECONCILE_DEBOUNCE_MS);
}

export async function setReminderSwitch(isOn) {
  fireEvent(screen.getByRole('switch', { name: 'Daily reminder' }), 'valueChange', isOn);
  await waitForReconciliation();
}

export async function moveClockTo(clock, dateTime) {
  act(() => clock.setTime(dayjs(dateTime).valueOf()));
  await waitForReconciliation();
}
