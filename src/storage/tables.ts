import type { UserRecord } from '@/engine/schema/user-record';
import type { Database, SqlStatement } from '@/services/database';

import { DEFAULT_DEVICE_VALUES, type DeviceValues, FALLBACK_DEVICE_VALUES } from './device-values';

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

/** Ids and keys are stored as JSON, which escapes the lone surrogates that conversion to UTF-8 would replace. */
export function createStatements(transaction: Transaction): SqlStatement[] {
  const { records = [], enqueuedKeys = [], dequeuedKeys = [], deviceValues = {}, documentLayouts = [] } = transaction;
  return [
    ...records.map((record) => ({
      sql: 'INSERT OR REPLACE INTO records (entity, id, json) VALUES (?, ?, ?)',
      parameters: [record.entity, JSON.stringify(record.id), JSON.stringify(record)],
    })),
    ...enqueuedKeys.map((key) => ({
      sql: 'INSERT OR IGNORE INTO sync_queue (record_key) VALUES (?)',
      parameters: [JSON.stringify(key)],
    })),
    ...dequeuedKeys.map((key) => ({
      sql: 'DELETE FROM sync_queue WHERE record_key = ?',
      parameters: [JSON.stringify(key)],
    })),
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

/** Returns null for a corrupt row. The app wrote or validated every stored value, so none is validated again. */
function parseRow<Value>(json: string): Value | null {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

async function queryJsonValues<Value>(database: Database, sql: string): Promise<(Value | null)[]> {
  const rows = await database.queryRows<{ json: string }>(sql);
  return rows.map((row) => parseRow<Value>(row.json));
}

async function readDeviceValues(database: Database): Promise<DeviceValues> {
  const rows = await database.queryRows<{ name: keyof DeviceValues; json: string }>(
    'SELECT name, json FROM device_values',
  );
  const storedValues = rows.map(({ name, json }) => [name, parseRow(json) ?? FALLBACK_DEVICE_VALUES[name]]);
  return { ...DEFAULT_DEVICE_VALUES, ...Object.fromEntries(storedValues) };
}

/** Reads everything that is kept in memory. A corrupt record is skipped, and the next sync can restore it. */
export async function readStoredData(database: Database): Promise<Transaction> {
  const [records, queuedKeys, deviceValues] = await Promise.all([
    queryJsonValues<UserRecord>(database, 'SELECT json FROM records'),
    queryJsonValues<string>(database, 'SELECT record_key AS json FROM sync_queue'),
    readDeviceValues(database),
  ]);
  if (records.includes(null)) {
    deviceValues.syncState = { ...deviceValues.syncState, mergedRevisions: [] };
  }
  return {
    records: records.filter((record) => record !== null),
    enqueuedKeys: queuedKeys.filter((key) => key !== null),
    deviceValues,
  };
}

/** Returns null if a row is corrupt. */
export async function readDocumentLayouts(database: Database): Promise<DocumentLayout[] | null> {
  const sql = 'SELECT json FROM sync_documents ORDER BY document_index';
  const layouts = await queryJsonValues<DocumentLayout>(database, sql);
  return layouts.every((layout) => layout !== null) ? layouts : null;
}
