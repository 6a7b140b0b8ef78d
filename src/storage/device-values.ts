import { EMPTY_REMINDER_HISTORY, type ReminderHistory } from '@/engine/reminder/reminder';

export interface DeviceSettings {
  isOnboardingDone: boolean;
  isReminderEnabled: boolean;
  /** `HH:mm` */
  reminderTime: string;
}

interface ShellState {
  /** Absolute, or relative to the home directory. */
  workingDirectory: string;
  environment: [name: string, value: string][];
  history: readonly string[];
}

export interface SyncState {
  isEnabled: boolean;
  /** True from the detection of another iCloud account until the user decides what to do. */
  hasAccountChanged: boolean;
  lastSyncedAt: number | null;
  /** This database's identity in the account, and the device that registered it. Null before the first sync. */
  writer: { id: string; deviceId: string } | null;
  registrationCount: number;
  mergedRevisions: [writerId: string, revisions: number[]][];
}

/** The values that are stored on this device and never synced. */
export interface DeviceValues {
  settings: DeviceSettings;
  reminderHistory: ReminderHistory;
  shellState: ShellState;
  syncState: SyncState;
}

export const DEFAULT_DEVICE_VALUES: DeviceValues = {
  settings: { isOnboardingDone: false, isReminderEnabled: false, reminderTime: '19:00' },
  reminderHistory: EMPTY_REMINDER_HISTORY,
  shellState: { workingDirectory: '.', environment: [], history: [] },
  syncState: {
    isEnabled: true,
    hasAccountChanged: false,
    lastSyncedAt: null,
    writer: null,
    registrationCount: 0,
    mergedRevisions: [],
  },
};

/** Each replaces a corrupt row. Sync is off, because the user may have turned it off. */
export const FALLBACK_DEVICE_VALUES: DeviceValues = {
  ...DEFAULT_DEVICE_VALUES,
  syncState: { ...DEFAULT_DEVICE_VALUES.syncState, isEnabled: false },
};
