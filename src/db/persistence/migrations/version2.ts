import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import { getLogKeyPrefix } from '../ChangeLog';
import { createStorageId, parseJson, readChunks, writeChunks, type Buckets } from '../chunks';
import { removeUnreferencedKeys, type Manifest } from '../manifest';
import { RECORDS_PREFIX } from '../storedState';

// Version 2 had no `edit_stamps`. Event rows are also stored inside ops and removed rows.

/** A replacer for `JSON.stringify`. Patches and stamps can name the same fields as a row. */
function upgradeEventRow(_key: string, value: Record<string, unknown> | null | undefined) {
  const isEventRow = typeof value?.this_and_following === 'boolean' && 'id' in value;
  return isEventRow ? { edit_stamps: [], ...value } : value;
}

function canHoldEvents(bucketName: string): boolean {
  return (
    !bucketName.startsWith(RECORDS_PREFIX) || bucketName.startsWith(`${RECORDS_PREFIX}events/`)
  );
}

/** A corrupt entry is copied as it is, so that loading it starts the recovery. */
async function copyLog(storage: KeyValueStorage, sourceId: string, targetId: string) {
  const prefix = getLogKeyPrefix(sourceId);
  const keys = (await storage.listKeys()).filter((key) => key.startsWith(prefix));
  if (keys.length === 0) return;
  const values = await storage.getMany(keys);
  await storage.setMany(
    keys.map((key, index) => {
      const json = values[index] ?? '';
      const entry = parseJson(json);
      const targetKey = key.replace(prefix, getLogKeyPrefix(targetId));
      return [targetKey, entry ? JSON.stringify(entry, upgradeEventRow) : json];
    }),
  );
}

export async function migrateVersion2Store(
  storage: KeyValueStorage,
  manifestJson: string,
): Promise<Manifest> {
  const manifest = JSON.parse(manifestJson) as Manifest;
  // Frees the space that an interrupted attempt took.
  await removeUnreferencedKeys(storage, [manifest]);

  const buckets: Buckets = new Map();
  const refs = Object.entries(manifest.buckets).filter(([name]) => canHoldEvents(name));
  await readChunks(storage, refs, (bucket, _ref, name) => {
    buckets.set(name, JSON.parse(JSON.stringify(bucket, upgradeEventRow)) as object);
  });
  const upgradedRefs = await writeChunks(storage, buckets);
  const logId = createStorageId();
  await copyLog(storage, manifest.logId, logId);
  // Corrupt buckets keep their refs, so that loading them starts their recovery.
  return { version: 3, logId, buckets: { ...manifest.buckets, ...upgradedRefs } };
}
