import {
  formatKey,
  isOwnedBy,
  listParentKeys,
  type RecordKey,
  type SyncRecord,
} from './syncRecord';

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

  /** `root` and the rows that deleting it would delete. */
  listSubtree(root: SyncRecord): SyncRecord[] {
    const ownedChildren = this.listChildren(root).filter((child) => isOwnedBy(child, root));
    return [root].concat(ownedChildren.flatMap((child) => this.listSubtree(child)));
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
    if (previous) this.listSiblingSets(previous).forEach((siblings) => siblings.delete(previous));
    this.listSiblingSets(record).forEach((siblings) => siblings.add(record));
    this.records.set(key, record);
  }

  private listSiblingSets(record: SyncRecord): Set<SyncRecord>[] {
    return listParentKeys(record.table, record.row).map((parent) => {
      const siblings = this.childrenByParent.get(formatKey(parent)) ?? new Set();
      this.childrenByParent.set(formatKey(parent), siblings);
      return siblings;
    });
  }
}
