import type { SyncStore } from '@/services/sync-store';

function rejectTransfer(): Promise<never> {
  return Promise.reject(new Error('SyncStore is unavailable on this platform.'));
}

/** The store of a platform without iCloud. */
export const unavailableSyncStore: SyncStore = {
  getStatus: async () => 'unavailable',
  pushRecords: rejectTransfer,
  pullRecords: rejectTransfer,
  subscribeToChanges: () => () => {},
};
