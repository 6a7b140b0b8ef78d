import dayjs from 'dayjs';
import { type ReactElement, useEffect, useReducer } from 'react';

import { Button } from '@/ui/controls/button';
import { TextButton } from '@/ui/controls/text-button';

import { SCENARIO_NAMES } from '../scenarios';
import type { PreviewServices } from '../services/preview-services';
import { ControlGroup } from './control-group';
import { DialogFrame } from './dialog-frame';
import { ScheduledOutput } from './scheduled-output';

const REFRESH_INTERVAL_MS = 250;

interface PreviewControlsProps {
  services: PreviewServices;
  onClose(): void;
}

interface ActionGroup {
  title: string;
  actionsByLabel: Record<string, () => unknown>;
}

function FailingTimePicker(): never {
  throw new Error('The preview controls made TimePicker fail');
}

function listActionGroups(services: PreviewServices): ActionGroup[] {
  const { clock, database, reminderScheduler, syncStore } = services;
  return [
    {
      title: 'Scenario (replaces the stored data)',
      actionsByLabel: Object.fromEntries(
        SCENARIO_NAMES.map((name) => [name, () => location.assign(`/?scenario=${name}`)]),
      ),
    },
    {
      title: `Clock: ${dayjs(clock.getTime()).format('ddd D MMM YYYY, HH:mm')}`,
      actionsByLabel: {
        '+1 hour': () => clock.setTime(dayjs(clock.getTime()).add(1, 'hour').valueOf()),
        '+1 day': () => clock.advanceDays(1),
        '+1 week': () => clock.advanceDays(7),
        'Real time': () => clock.setTime(Date.now()),
      },
    },
    {
      title: `Database writes: ${database.shouldFailWrites ? 'failing' : 'working'}`,
      actionsByLabel: {
        'Toggle write failure': () => (database.shouldFailWrites = !database.shouldFailWrites),
        'Mark the database as newer': () =>
          database.executeBatch([{ sql: 'PRAGMA user_version = 999', parameters: [] }]),
      },
    },
    {
      title: `Sync requests: ${syncStore.shouldFail ? 'failing' : 'working'}`,
      actionsByLabel: {
        'Toggle sync failure': () => (syncStore.shouldFail = !syncStore.shouldFail),
        'Sign out': () => syncStore.setStatus('unavailable'),
        'Sign in': () => syncStore.setStatus('available'),
        'Switch account': () => syncStore.switchAccount(),
        'Receive a newer record': () => syncStore.receiveNewerRecord(),
      },
    },
    {
      title: `Notification permission: ${reminderScheduler.permission}`,
      actionsByLabel: {
        'Toggle notification permission': () => {
          reminderScheduler.permission = reminderScheduler.permission === 'denied' ? 'granted' : 'denied';
          // On a phone this happens in the system settings, after which the app returns to the foreground.
          document.dispatchEvent(new Event('visibilitychange'));
        },
        'Tap a reminder': () => reminderScheduler.tapReminder(),
        'Toggle scheduling failure': () => (reminderScheduler.shouldFail = !reminderScheduler.shouldFail),
        'Make the time picker throw': () => (services.TimePicker = FailingTimePicker),
      },
    },
  ];
}

export function PreviewControls({ services, onClose }: PreviewControlsProps): ReactElement {
  // The fakes are plain mutable objects, so they are read again after each action and at an interval.
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const runAction = (action: () => unknown): void => {
    action();
    forceRender();
  };
  useEffect(() => {
    const timer = setInterval(forceRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <DialogFrame title="Preview controls">
      {listActionGroups(services).map(({ title, actionsByLabel }) => (
        <ControlGroup key={title} title={title}>
          {Object.entries(actionsByLabel).map(([label, action]) => (
            <TextButton key={label} label={label} onPress={() => runAction(action)} />
          ))}
        </ControlGroup>
      ))}
      <ScheduledOutput services={services} />
      <Button label="Close controls" onPress={onClose} />
    </DialogFrame>
  );
}
