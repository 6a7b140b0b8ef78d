import type { Entity, RecordBodies, UserRecord } from '@/engine/schema/user-record';

/** Every record in memory, tombstones included. */
export class RecordCache {
  private readonly recordsByEntity = new Map<Entity, Map<string, UserRecord>>();

  setRecord(record: UserRecord): void {
    this.getEntityRecords(record.entity).set(record.id, record);
  }

  getRecord(entity: Entity, id: string): UserRecord | undefined {
    return this.getEntityRecords(entity).get(id);
  }

  listRecords(): UserRecord[] {
    return [...this.recordsByEntity.values()].flatMap((records) => [...records.values()]);
  }

  /** Returns null if the record is missing or deleted. */
  getBody<Name extends Entity>(entity: Name, id: string): RecordBodies[Name] | null {
    return (this.getRecord(entity, id)?.body ?? null) as RecordBodies[Name] | null;
  }

  /** Returns a copy of the bodies that are not deleted, by record id. */
  getBodies<Name extends Entity>(entity: Name): Map<string, RecordBodies[Name]> {
    const bodies = new Map<string, RecordBodies[Name]>();
    this.getEntityRecords(entity).forEach(({ id, body }) => {
      if (body !== null) {
        bodies.set(id, body as RecordBodies[Name]);
      }
    });
    return bodies;
  }

  private getEntityRecords(entity: Entity): Map<string, UserRecord> {
    let records = this.recordsByEntity.get(entity);
    if (!records) {
      records = new Map();
      this.recordsByEntity.set(entity, records);
    }
    return records;
  }
}
