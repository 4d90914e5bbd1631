import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import { ChangeLog, diffBuckets } from './ChangeLog';
import {
  createStorageId,
  readChunks,
  writeChunks,
  type Buckets,
  type ChunkRef,
  type StoredBucket,
} from './chunks';
import { MANIFEST_KEY, removeUnreferencedKeys, type Manifest } from './manifest';
import { readUpgradedManifest, STORE_VERSION } from './migrations/upgradeStore';

export type LoadResult = { buckets: Buckets; corruptNames: string[]; isLogCorrupt: boolean };

/**
 * Stores named buckets atomically on storage that is atomic only per key. A bucket's value is its
 * chunks, which the manifest names, with the changes in the log applied.
 * Apart from `prefetchChunks`, calls must not overlap.
 */
export class BucketStore {
  private readonly storage: KeyValueStorage;
  private manifest: Manifest | undefined;
  private log: ChangeLog | undefined;
  /** The stored values of the buckets that the caller holds. */
  private loadedBuckets: Buckets = new Map();
  private unloadedNames = new Set<string>();
  /** By chunk id. */
  private readonly prefetchedBuckets = new Map<string, StoredBucket>();
  private readonly chunkRefs = new WeakMap<StoredBucket, ChunkRef>();
  private isLogCorrupt = false;
  private isCompactionRequired = false;

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  /**
   * Reads the manifest and the log. Resolves to whether they have changed since this instance last
   * read or wrote them. The buckets that changed count as unloaded again.
   */
  async readChanges(): Promise<boolean> {
    const manifest = await readUpgradedManifest(this.storage);
    const isNewManifest = manifest?.logId !== this.manifest?.logId;
    if (isNewManifest) {
      this.setManifest(manifest);
      this.unloadedNames = new Set(Object.keys(manifest?.buckets ?? {}));
      for (const [name, bucket] of this.loadedBuckets) {
        const id = this.chunkRefs.get(bucket)?.id;
        if (id && id === manifest?.buckets[name]?.id) this.unloadedNames.delete(name);
        else this.loadedBuckets.delete(name);
      }
    }
    if (!this.log) return isNewManifest;

    const { changedNames, isCorrupt } = await this.log.readNewEntries();
    for (const name of changedNames) {
      this.loadedBuckets.delete(name);
      this.unloadedNames.add(name);
    }
    this.isLogCorrupt ||= isCorrupt;
    return isNewManifest || isCorrupt || changedNames.size > 0;
  }

  listUnloadedNames(): string[] {
    return [...this.unloadedNames];
  }

  /** Parses the chunks of unloaded buckets, so that a later `loadBuckets` need not. */
  async prefetchChunks(names = this.listUnloadedNames()): Promise<void> {
    const refs = names.flatMap((name): [string, ChunkRef][] => {
      const ref = this.manifest?.buckets[name];
      return ref && !this.prefetchedBuckets.has(ref.id) ? [[name, ref]] : [];
    });
    await readChunks(this.storage, refs, (bucket, ref) => {
      this.prefetchedBuckets.set(ref.id, bucket);
      this.chunkRefs.set(bucket, ref);
    });
  }

  /** Returns the stored buckets that `isRequested` accepts. Later writes must include them. */
  async loadBuckets(isRequested: (name: string) => boolean = () => true): Promise<LoadResult> {
    const unloadedNames = this.listUnloadedNames().filter(isRequested);
    await this.prefetchChunks(unloadedNames);

    const corruptNames: string[] = [];
    for (const name of unloadedNames) {
      const ref = this.manifest?.buckets[name];
      const bucket = ref && this.prefetchedBuckets.get(ref.id);
      if (ref) this.prefetchedBuckets.delete(ref.id);
      if (ref && !bucket) corruptNames.push(name);
      this.loadedBuckets.set(name, this.log?.applyChanges(name, bucket ?? {}) ?? {});
      this.unloadedNames.delete(name);
    }

    const { isLogCorrupt } = this;
    this.isLogCorrupt = false;
    this.isCompactionRequired ||= isLogCorrupt || corruptNames.length > 0;
    const buckets = new Map([...this.loadedBuckets].filter(([name]) => isRequested(name)));
    return { buckets, corruptNames, isLogCorrupt };
  }

  /**
   * Replaces the loaded buckets with `buckets` by appending their difference to the log. A full log
   * still takes entries while buckets are unloaded, because a compaction would have to load them.
   */
  async appendChanges(buckets: Buckets): Promise<'unchanged' | 'appended' | 'compactionRequired'> {
    const isCompactionDue =
      this.unloadedNames.size === 0 &&
      this.log?.isCompactionDue((name) => this.manifest?.buckets[name]?.length ?? 0);
    if (!this.log || this.isCompactionRequired || isCompactionDue) return 'compactionRequired';

    const changes = diffBuckets(this.loadedBuckets, buckets);
    if (changes.length > 0 && !(await this.log.tryAppend(changes))) return 'compactionRequired';
    this.loadedBuckets = buckets;
    return changes.length > 0 ? 'appended' : 'unchanged';
  }

  /** Stores `buckets` with an empty log, reusing unchanged chunks. No bucket may be unloaded. */
  async compactLog(buckets: Buckets): Promise<void> {
    // A manifest write that reports a failure may have been applied, which discards the log.
    this.isCompactionRequired = true;
    const storedIds = new Set(Object.values(this.manifest?.buckets ?? {}).map(({ id }) => id));
    const refs: Record<string, ChunkRef> = {};
    for (const [name, bucket] of buckets) {
      const ref = this.chunkRefs.get(bucket);
      if (ref && storedIds.has(ref.id)) refs[name] = ref;
    }
    const changedBuckets = [...buckets].filter(([name]) => !refs[name]);
    Object.assign(refs, await writeChunks(this.storage, changedBuckets));

    const manifest = { version: STORE_VERSION, logId: createStorageId(), buckets: refs };
    await this.storage.setMany([[MANIFEST_KEY, JSON.stringify(manifest)]]);
    for (const [name, bucket] of changedBuckets) {
      if (refs[name]) this.chunkRefs.set(bucket, refs[name]);
    }
    this.setManifest(manifest);
    this.loadedBuckets = buckets;
    await removeUnreferencedKeys(this.storage, [manifest]);
  }

  /** Removes what an interrupted compaction left behind. */
  async removeObsoleteKeys(): Promise<void> {
    const storedManifest = await readUpgradedManifest(this.storage);
    await removeUnreferencedKeys(this.storage, [this.manifest ?? {}, storedManifest ?? {}]);
  }

  async removeManifest(): Promise<void> {
    await this.storage.removeMany([MANIFEST_KEY]);
    this.setManifest(undefined);
    this.loadedBuckets = new Map();
    this.unloadedNames.clear();
  }

  private setManifest(manifest: Manifest | undefined): void {
    this.manifest = manifest;
    this.log = manifest && new ChangeLog(this.storage, manifest.logId);
    this.isCompactionRequired = false;
  }
}
