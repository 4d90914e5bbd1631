import { formatKey, listParentKeys, toChange } from '@domain/sync/syncRecord';

import {
  EMPTY_HEAD,
  type AccountRecords,
  type Checkpoint,
  type LockedRecords,
  type StoredRecord,
} from '../../server/store/Store';

export type MemoryRecords = {
  records: AccountRecords;
  lock<Result>(callback: (records: LockedRecords) => Promise<Result>): Promise<Result>;
  deleteCheckpoints(createdBefore: Date): void;
};

export const MISSING_ACCOUNT_RECORDS: LockedRecords = {
  readSnapshot: async () => undefined,
  readChildren: async () => [],
  readChanges: async () => undefined,
  writeCommit: async () => {},
};

function formatCheckpoint({ version, nonce }: Checkpoint): string {
  return `${version}.${nonce}`;
}

/** The sync data of one account. */
export function createMemoryRecords(): MemoryRecords {
  /** In ascending order of version. */
  const storedRecords = new Map<string, StoredRecord>();
  const checkpointTimes = new Map<string, Date>();
  let head = EMPTY_HEAD;
  let lockReleased: Promise<unknown> = Promise.resolve();

  const records: LockedRecords = {
    readSnapshot: async (keys, checkpoint) => ({
      head,
      hasCheckpoint: !checkpoint || checkpointTimes.has(formatCheckpoint(checkpoint)),
      records: keys.flatMap((key) => storedRecords.get(formatKey(key)) ?? []),
    }),

    async readChildren(parents) {
      const parentKeys = new Set(parents.map(formatKey));
      return [...storedRecords.values()].filter(({ table, row }) =>
        listParentKeys(table, row).some((key) => parentKeys.has(formatKey(key))),
      );
    },

    async readChanges(version, { maxRows, maxBytes }) {
      const page: StoredRecord[] = [];
      let byteCount = 0;
      for (const record of storedRecords.values()) {
        if (record.version <= version) continue;
        byteCount += record.size;
        if (page.length === maxRows || (page.length > 0 && byteCount > maxBytes)) break;
        page.push(record);
      }
      const lastVersion = page.at(-1)?.version ?? head.version;
      return { changesJson: JSON.stringify(page.map(toChange)), lastVersion, head };
    },

    async writeCommit(commit) {
      for (const record of commit.records) {
        storedRecords.delete(formatKey(record));
        storedRecords.set(formatKey(record), record);
      }
      head = commit.head;
      checkpointTimes.set(formatCheckpoint(head), commit.createdAt);
    },
  };

  const lock: MemoryRecords['lock'] = (callback) => {
    const result = lockReleased.then(() => callback(records));
    lockReleased = Promise.allSettled([result]);
    return result;
  };

  return {
    records,
    lock,
    deleteCheckpoints(createdBefore) {
      for (const [checkpoint, createdAt] of checkpointTimes) {
        const isHead = checkpoint === formatCheckpoint(head);
        if (!isHead && createdAt < createdBefore) checkpointTimes.delete(checkpoint);
      }
    },
  };
}
