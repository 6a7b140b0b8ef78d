import { getRecordKey, type RecordChange } from '@/engine/schema/user-record';
import { Emitter } from '@/services/emitter';
import type { Services } from '@/services/services';

import { DEFAULT_DEVICE_VALUES, type DeviceValues } from './device-values';
import { migrateDatabase, type MigrationResult } from './migrations';
import { RecordCache } from './record-cache';
import { createRecord } from './record-versions';
import { createStatements, readDeviceValues, readQueuedKeys, readRecords, type Transaction } from './tables';
import { WriteQueue } from './write-queue';

/** Older than every edit, so a default loses every merge against one. */
const DEFAULT_RECORD_UPDATED_AT = 0;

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
    const [deviceId, records, enqueuedKeys, deviceValues] = await Promise.all([
      deviceIdentity.getDeviceId(),
      readRecords(database),
      readQueuedKeys(database),
      readDeviceValues(database),
    ]);
    this.deviceId = deviceId;
    this.applyInMemory({ records, enqueuedKeys, deviceValues });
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

  /** Saves the user's `changes`, their sync queue entries and `deviceValues` in one transaction. */
  saveChanges(changes: RecordChange[], deviceValues?: Partial<DeviceValues>): void {
    const deviceId = this.getDeviceId();
    const firstUpdatedAt = Math.max(this.services.clock.getTime(), this.records.highestUpdatedAt + 1);
    const records = changes.map((change, index) => {
      const version = { updatedAt: firstUpdatedAt + index, deviceId };
      return createRecord(change, version, this.records.getRecord(change.entity, change.id));
    });
    this.commitTransaction({ records, enqueuedKeys: records.map(getRecordKey), deviceValues });
  }

  /** Saves a value that the user did not choose. It never replaces a record, here or on another device. */
  saveDefault(change: RecordChange): void {
    if (!this.records.getRecord(change.entity, change.id)) {
      const record = createRecord(change, { updatedAt: DEFAULT_RECORD_UPDATED_AT, deviceId: this.getDeviceId() });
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
    this.deviceValues = { ...this.deviceValues, ...transaction.deviceValues };
    this.transactions.emit(transaction);
  }
}
