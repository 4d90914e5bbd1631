import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import { getLogKeyPrefix, LOG_KEY_PREFIX } from './ChangeLog';
import { CHUNK_KEY_PREFIX, listChunkKeys, type ChunkRef } from './chunks';

export const MANIFEST_KEY = 'waylight/manifest';

/** The only key that is overwritten. Writing it commits the chunks and the log that it names. */
export type Manifest = { version: number; logId: string; buckets: Record<string, ChunkRef> };

/** Removes the chunks and the log entries that none of `manifests` names. */
export async function removeUnreferencedKeys(
  storage: KeyValueStorage,
  manifests: readonly Partial<Manifest>[],
): Promise<void> {
  const chunkKeys = new Set(
    manifests.flatMap(({ buckets = {} }) => Object.values(buckets)).flatMap(listChunkKeys),
  );
  const logPrefixes = manifests.flatMap(({ logId }) => (logId ? getLogKeyPrefix(logId) : []));
  const keys = (await storage.listKeys()).filter(
    (key) =>
      (key.startsWith(CHUNK_KEY_PREFIX) && !chunkKeys.has(key)) ||
      (key.startsWith(LOG_KEY_PREFIX) && !logPrefixes.some((prefix) => key.startsWith(prefix))),
  );
  if (keys.length > 0) await storage.removeMany(keys);
}
