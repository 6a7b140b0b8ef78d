export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/** A SQLite database. Every method rejects on failure. */
export interface Database {
  /** Must resolve before any other call. It can be retried after a failure, and has no effect once it has succeeded. */
  open(): Promise<void>;
  queryRows<Row>(sql: string): Promise<Row[]>;
  /** Runs `statements` in one transaction: either all are committed or none is. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}
