import { getRecordKey, type RecordChange } from '@/engine/schema/user-record';
import { Emitter } from '@/services/emitter';
import type { Services } from '@/services/services';

import { DEFAULT_DEVICE_VALUES, type DeviceValues } from './device-values';
import { migrateDatabase, type MigrationResult } from './migrations';
import { RecordCache } from './record-cache';
import { createRecord, getNextUpdatedAt, MIN_UPDATED_AT } from './record-versions';
import { createStatements, readStoredData, type Transaction } from './tables';
import { WriteQueue } from './write-queue';

/**
 * The user's data. A transaction takes effect in memory at once and reaches SQLite through `writeQueue`, so actions
 * and merges are synchronous and cannot interleave.
 */
export class Repository {
  readonly records = new RecordCache();
  readonly writeQueue: WriteQueue;
  private readonly queuedKeys = new Set<string>();
  private readonly transactions = new Emitter<Transaction>();
  private deviceValues = DEFAULT_DEVICE_VALUES;
  private deviceId: string | null = null;

  /** The listener receives each transaction after it takes effect in memory. Loading counts as one. */
  readonly subscribeToTransactions = this.transactions.subscribe;

  constructor(private readonly services: Pick<Services, 'clock' | 'database' | 'deviceIdentity'>) {
    this.writeQueue = new WriteQueue(services.database);
  }

  /** Rejects, without any change in memory, if the database cannot be opened, migrated or read. */
  async loadData(): Promise<MigrationResult> {
    const { database, deviceIdentity } = this.services;
    await database.open();
    if ((await migrateDatabase(database)) === 'newerVersion') {
      return 'newerVersion';
    }
    const [deviceId, storedData] = await Promise.all([deviceIdentity.getDeviceId(), readStoredData(database)]);
    this.deviceId = deviceId;
    this.applyInMemory(storedData);
    return 'ready';
  }

  getDeviceId(): string {
    if (this.deviceId === null) {
      throw new Error('Repository was used before loadData() succeeded.');
    }
    return this.deviceId;
  }

  getDeviceValues(): DeviceValues {
    return this.deviceValues;
  }

  /** Returns the keys of the records that have not been pushed since they changed. */
  getQueuedKeys(): ReadonlySet<string> {
    return this.queuedKeys;
  }

  /**
   * Saves the user's `changes`, their sync queue entries and `deviceValues` in one transaction. A change is newer than
   * the version that it replaces, whatever the clock says. Other records do not affect its time, so that a clock set to
   * the future distorts the order of only the records that it wrote.
   */
  saveChanges(changes: RecordChange[], deviceValues?: Partial<DeviceValues>): void {
    const deviceId = this.getDeviceId();
    const time = this.services.clock.getTime();
    const records = changes.map((change, index) => {
      const previousRecord = this.records.getRecord(change.entity, change.id);
      // The index keeps the conflict copies of two long names apart after the names are truncated.
      const updatedAt = getNextUpdatedAt(previousRecord, time + index);
      return createRecord(change, { updatedAt, deviceId }, previousRecord);
    });
    this.commitTransaction({ records, enqueuedKeys: records.map(getRecordKey), deviceValues });
  }

  /** Saves a value that the user did not choose. It never replaces a record, here or on another device. */
  saveDefault(change: RecordChange): void {
    if (!this.records.getRecord(change.entity, change.id)) {
      const record = createRecord(change, { updatedAt: MIN_UPDATED_AT, deviceId: this.getDeviceId() });
      this.commitTransaction({ records: [record], enqueuedKeys: [getRecordKey(record)] });
    }
  }

  commitTransaction(transaction: Transaction): void {
    const statements = createStatements(transaction);
    if (statements.length > 0) {
      this.writeQueue.enqueueBatch(statements);
      this.applyInMemory(transaction);
    }
  }

  private applyInMemory(transaction: Transaction): void {
    transaction.records?.forEach((record) => this.records.setRecord(record));
    transaction.enqueuedKeys?.forEach((key) => this.queuedKeys.add(key));
    transaction.dequeuedKeys?.forEach((key) => this.queuedKeys.delete(key));
    if (transaction.deviceValues) {
      this.deviceValues = { ...this.deviceValues, ...transaction.deviceValues };
    }
    this.transactions.emit(transaction);
  }
}
