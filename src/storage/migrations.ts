import type { Database } from '@/services/database';

/** The migration at index N upgrades a database from version N to N + 1. Append only: never edit a released one. */
const MIGRATIONS: readonly string[][] = [
  [
    'CREATE TABLE records (entity TEXT NOT NULL, id TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (entity, id))',
    'CREATE TABLE sync_queue (record_key TEXT NOT NULL PRIMARY KEY)',
    'CREATE TABLE sync_documents (document_index INTEGER PRIMARY KEY, json TEXT NOT NULL)',
    'CREATE TABLE device_values (name TEXT NOT NULL PRIMARY KEY, json TEXT NOT NULL)',
  ],
];

/** `newerVersion` means that a later release of the app wrote the database, which is then left untouched. */
export type MigrationResult = 'ready' | 'newerVersion';

export async function migrateDatabase(database: Database): Promise<MigrationResult> {
  const [row] = await database.queryRows<{ user_version: number }>('SELECT user_version FROM pragma_user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    return 'newerVersion';
  }
  if (storedVersion < MIGRATIONS.length) {
    const statements = [...MIGRATIONS.slice(storedVersion).flat(), `PRAGMA user_version = ${MIGRATIONS.length}`];
    await database.executeBatch(statements.map((sql) => ({ sql })));
  }
  return 'ready';
}
