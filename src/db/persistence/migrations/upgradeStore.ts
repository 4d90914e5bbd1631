import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import { migrateVersion1Store } from './version1';
import { MANIFEST_KEY, type Manifest } from '../manifest';

/**
 * Writes the chunks of the next version and resolves to its manifest. It must not change the keys
 * that the old manifest names, so that a kill before the manifest is replaced loses nothing.
 */
type StoreMigration = (storage: KeyValueStorage, manifestJson: string) => Promise<object>;

/** Append only. The migration at index N upgrades version N + 1. */
const MIGRATIONS: StoreMigration[] = [migrateVersion1Store];

export const STORE_VERSION = MIGRATIONS.length + 1;

export class NewerStoreError extends Error {
  constructor(version: number) {
    super(`Stored version ${version} is newer than STORE_VERSION ${STORE_VERSION}`);
  }
}

/** Runs the pending migrations. Resolves to undefined if nothing is stored. */
export async function readUpgradedManifest(
  storage: KeyValueStorage,
): Promise<Manifest | undefined> {
  const [json = null] = await storage.getMany([MANIFEST_KEY]);
  if (json === null) return undefined;

  const manifest = JSON.parse(json) as Manifest;
  if (manifest.version > STORE_VERSION) throw new NewerStoreError(manifest.version);
  const migrateStore = MIGRATIONS[manifest.version - 1];
  if (migrateStore) {
    const nextManifest = await migrateStore(storage, json);
    await storage.setMany([[MANIFEST_KEY, JSON.stringify(nextManifest)]]);
    return readUpgradedManifest(storage);
  }
  if (!manifest.logId || !manifest.buckets) {
    throw new TypeError(`${MANIFEST_KEY} lacks logId or buckets`);
  }
  return manifest;
}
