import type { Database as Connection } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { Database, SqlStatement, SqlValue } from '@/services/database';

/** op-sqlite converts text to UTF-8, which replaces a lone surrogate with U+FFFD. */
function convertParameter(value: SqlValue): SqlValue {
  return typeof value === 'string' ? value.replace(/\p{Surrogate}/gu, '\ufffd') : value;
}

/** Real SQLite in memory. Hand one instance to a second app store to simulate a relaunch. */
export class FakeDatabase implements Database {
  shouldFailOpen = false;
  shouldFailReads = false;
  shouldFailWrites = false;
  readonly committedBatches: SqlStatement[][] = [];
  private connection: Connection | null = null;

  async open(): Promise<void> {
    if (this.shouldFailOpen) {
      throw new Error('unable to open database file');
    }
    const [sqlite, file] = await Promise.all([initSqlJs(), this.readInitialFile()]);
    this.connection ??= new sqlite.Database(file);
  }

  async queryRows<Row>(sql: string): Promise<Row[]> {
    if (this.shouldFailReads) {
      throw new Error('disk I/O error');
    }
    const statement = this.getConnection().prepare(sql);
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
    statement.free();
    return rows;
  }

  async executeBatch(statements: SqlStatement[]): Promise<void> {
    const connection = this.getConnection();
    connection.run('BEGIN');
    try {
      for (const { sql, parameters } of statements) {
        connection.run(sql, parameters?.map(convertParameter));
      }
      if (this.shouldFailWrites) {
        throw new Error('database or disk is full');
      }
      connection.run('COMMIT');
    } catch (error) {
      connection.run('ROLLBACK');
      throw error;
    }
    this.committedBatches.push(statements);
  }

  /** Discards the data and frees its WebAssembly memory. */
  close(): void {
    this.connection?.close();
    this.connection = null;
  }

  protected async readInitialFile(): Promise<Uint8Array | undefined> {
    return undefined;
  }

  protected getConnection(): Connection {
    if (this.connection === null) {
      throw new Error('FakeDatabase was used before open() resolved.');
    }
    return this.connection;
  }
}
