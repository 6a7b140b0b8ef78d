import { type DB, open, type SQLBatchTuple } from '@op-engineering/op-sqlite';

import type { Database, SqlStatement } from '@/services/database';

const DATABASE_NAME = 'command-line-tutor.sqlite';

export class SqliteDatabase implements Database {
  private connection: DB | null = null;

  async open(): Promise<void> {
    this.connection ??= open({ name: DATABASE_NAME });
  }

  async queryRows<Row>(sql: string): Promise<Row[]> {
    const { rows } = await this.getConnection().execute(sql);
    return rows as Row[];
  }

  async executeBatch(statements: SqlStatement[]): Promise<void> {
    const commands = statements.map(({ sql, parameters }): SQLBatchTuple => (parameters ? [sql, parameters] : [sql]));
    await this.getConnection().executeBatch(commands);
  }

  private getConnection(): DB {
    if (this.connection === null) {
      throw new Error(`Database ${DATABASE_NAME} was used before open() resolved.`);
    }
    return this.connection;
  }
}
