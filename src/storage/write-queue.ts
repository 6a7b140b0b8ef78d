import type { Database, SqlStatement } from '@/services/database';
import { Emitter } from '@/services/emitter';

/**
 * Commits all pending batches, in order, in one SQLite transaction. The batches of one synchronous call therefore
 * survive a kill together or not at all. After a failure they stay pending, and the next flush tries them again.
 */
export class WriteQueue {
  private readonly pendingBatches: SqlStatement[][] = [];
  private readonly results = new Emitter<boolean>();
  private latestFlush = Promise.resolve(true);

  /** The listener receives the result of each flush. */
  readonly subscribeToResults = this.results.subscribe;

  constructor(private readonly database: Database) {}

  enqueueBatch(statements: SqlStatement[]): void {
    this.pendingBatches.push(statements);
    void this.flushBatches();
  }

  /** Resolves to true once every batch enqueued so far is committed, or to false if one fails. */
  flushBatches(): Promise<boolean> {
    this.latestFlush = this.latestFlush.then(() => this.commitPendingBatches());
    void this.latestFlush.then((isSaved) => this.results.emit(isSaved));
    return this.latestFlush;
  }

  private async commitPendingBatches(): Promise<boolean> {
    try {
      while (this.pendingBatches.length > 0) {
        const batchCount = this.pendingBatches.length;
        await this.database.executeBatch(this.pendingBatches.flat());
        this.pendingBatches.splice(0, batchCount);
      }
      return true;
    } catch {
      return false;
    }
  }
}
