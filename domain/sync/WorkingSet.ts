import { formatKey, getParentKey, type RecordKey, type SyncRecord } from './syncRecord';

/** The records that one batch of ops reads and writes, indexed by key and by parent. */
export class WorkingSet {
  private readonly records = new Map<string, SyncRecord>();
  private readonly childrenByParent = new Map<string, Set<SyncRecord>>();
  private readonly writtenRecords = new Map<string, SyncRecord>();

  constructor(records: readonly SyncRecord[]) {
    for (const record of records) this.indexRecord(formatKey(record), record);
  }

  getRecord(key: RecordKey): SyncRecord | undefined {
    return this.records.get(formatKey(key));
  }

  listChildren(parent: RecordKey): SyncRecord[] {
    return [...(this.childrenByParent.get(formatKey(parent)) ?? [])];
  }

  listWrittenRecords(): SyncRecord[] {
    return [...this.writtenRecords.values()];
  }

  writeRecord(record: SyncRecord): void {
    const key = formatKey(record);
    this.indexRecord(key, record);
    this.writtenRecords.set(key, record);
  }

  private indexRecord(key: string, record: SyncRecord): void {
    const previous = this.records.get(key);
    if (previous) this.getSiblings(previous)?.delete(previous);
    this.getSiblings(record)?.add(record);
    this.records.set(key, record);
  }

  private getSiblings(record: SyncRecord): Set<SyncRecord> | undefined {
    const parent = getParentKey(record.table, record.row);
    if (!parent) return undefined;

    const parentKey = formatKey(parent);
    const siblings = this.childrenByParent.get(parentKey) ?? new Set();
    this.childrenByParent.set(parentKey, siblings);
    return siblings;
  }
}
