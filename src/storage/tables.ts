import type { UserRecord } from '@/engine/schema/user-record';
import type { Database, SqlStatement } from '@/services/database';

import { DEFAULT_DEVICE_VALUES, type DeviceValues } from './device-values';

/** The records that one of this device's sync documents holds. */
export interface DocumentLayout {
  index: number;
  revision: number;
  recordKeys: string[];
}

/** Changes that are committed together or not at all. */
export interface Transaction {
  records?: UserRecord[];
  enqueuedKeys?: string[];
  dequeuedKeys?: string[];
  deviceValues?: Partial<DeviceValues>;
  documentLayouts?: DocumentLayout[];
  shouldClearDocumentLayouts?: boolean;
}

export function createStatements(transaction: Transaction): SqlStatement[] {
  const { records = [], enqueuedKeys = [], dequeuedKeys = [], deviceValues = {}, documentLayouts = [] } = transaction;
  return [
    ...records.map((record) => ({
      sql: 'INSERT OR REPLACE INTO records (entity, id, json) VALUES (?, ?, ?)',
      parameters: [record.entity, record.id, JSON.stringify(record)],
    })),
    ...enqueuedKeys.map((key) => ({
      sql: 'INSERT OR IGNORE INTO sync_queue (record_key) VALUES (?)',
      parameters: [key],
    })),
    ...dequeuedKeys.map((key) => ({ sql: 'DELETE FROM sync_queue WHERE record_key = ?', parameters: [key] })),
    ...Object.entries(deviceValues).map(([name, value]) => ({
      sql: 'INSERT OR REPLACE INTO device_values (name, json) VALUES (?, ?)',
      parameters: [name, JSON.stringify(value)],
    })),
    ...(transaction.shouldClearDocumentLayouts ? [{ sql: 'DELETE FROM sync_documents' }] : []),
    ...documentLayouts.map((layout) => ({
      sql: 'INSERT OR REPLACE INTO sync_documents (document_index, json) VALUES (?, ?)',
      parameters: [layout.index, JSON.stringify(layout)],
    })),
  ];
}

/** The app wrote or validated every stored value, so none is validated again. */
async function queryJsonValues<Value>(database: Database, sql: string): Promise<Value[]> {
  const rows = await database.queryRows<{ json: string }>(sql);
  return rows.map((row) => JSON.parse(row.json));
}

export function readRecords(database: Database): Promise<UserRecord[]> {
  return queryJsonValues(database, 'SELECT json FROM records');
}

export function readDocumentLayouts(database: Database): Promise<DocumentLayout[]> {
  return queryJsonValues(database, 'SELECT json FROM sync_documents ORDER BY document_index');
}

export async function readQueuedKeys(database: Database): Promise<string[]> {
  const rows = await database.queryRows<{ record_key: string }>('SELECT record_key FROM sync_queue');
  return rows.map((row) => row.record_key);
}

export async function readDeviceValues(database: Database): Promise<DeviceValues> {
  const rows = await database.queryRows<{ name: string; json: string }>('SELECT name, json FROM device_values');
  return { ...DEFAULT_DEVICE_VALUES, ...Object.fromEntries(rows.map((row) => [row.name, JSON.parse(row.json)])) };
}
