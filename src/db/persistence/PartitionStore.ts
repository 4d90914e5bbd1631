import { nanoid } from '@reduxjs/toolkit';
import { dequal } from 'dequal/lite';

import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import {
  decodePartition,
  encodePartition,
  isChunkKey,
  listChunkKeys,
  MANIFEST_KEY,
  parseManifest,
  STORE_VERSION,
  type Location,
  type Manifest,
} from './manifest';

const LOCATION_ID_LENGTH = 10;

/** The JSON length that `prefetch` parses in one task, which takes a few milliseconds. */
const PREFETCH_SLICE_LENGTH = 250_000;

/** Immutable JSON values by name. */
export type Partitions = Map<string, object>;

export type LoadResult = { partitions: Partitions; corruptNames: string[] };

/**
 * Stores a header and named partitions atomically on storage that is atomic only per key: changed
 * partitions go to new keys, then the manifest is replaced, then the old keys are removed.
 * Apart from `prefetch`, calls must not overlap.
 */
export class PartitionStore<Header> {
  private readonly storage: KeyValueStorage;
  private manifest: Manifest<Header> | undefined;
  private manifestJson: string | null = null;
  /** By location id: the values that the caller holds. A corrupt partition maps to undefined. */
  private loadedValues = new Map<string, object | undefined>();
  private readonly prefetchedValues = new Map<string, object>();

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  /** Returns whether the manifest differs from the one last read or written. */
  async readManifest(): Promise<boolean> {
    const [json = null] = await this.storage.getMany([MANIFEST_KEY]);
    if (json === this.manifestJson) return false;
    this.manifest = json === null ? undefined : parseManifest(json);
    this.manifestJson = json;
    return true;
  }

  getHeader(): Header | undefined {
    return this.manifest?.header;
  }

  listUnloadedNames(): string[] {
    return this.listLocations()
      .filter(([, { id }]) => !this.loadedValues.has(id))
      .map(([name]) => name);
  }

  /** Parses the unloaded partitions in short slices, so that a later `load` need not. */
  async prefetch(): Promise<void> {
    let slice: Location[] = [];
    let sliceLength = 0;
    for (const [, location] of this.listLocations()) {
      if (this.isInMemory(location)) continue;
      slice.push(location);
      sliceLength += location.length;
      if (sliceLength < PREFETCH_SLICE_LENGTH) continue;
      await this.readValues(slice);
      slice = [];
      sliceLength = 0;
    }
    await this.readValues(slice);
  }

  /** Returns the stored partitions that `isRequested` accepts. The next `commit` must include them. */
  async load(isRequested: (name: string) => boolean): Promise<LoadResult> {
    const requested = this.listLocations().filter(([name]) => isRequested(name));
    await this.readValues(
      requested.map(([, location]) => location).filter((location) => !this.isInMemory(location)),
    );

    const partitions: Partitions = new Map();
    const corruptNames: string[] = [];
    for (const [name, { id }] of requested) {
      const value = this.loadedValues.get(id) ?? this.prefetchedValues.get(id);
      this.prefetchedValues.delete(id);
      this.loadedValues.set(id, value);
      if (value) partitions.set(name, value);
      else corruptNames.push(name);
    }
    return { partitions, corruptNames };
  }

  /**
   * Replaces the header and all loaded partitions, and keeps the unloaded ones. Only values with a
   * new reference are serialized. Returns whether anything was written.
   */
  async commit(header: Header, partitions: Partitions): Promise<boolean> {
    const locations: Record<string, Location> = {};
    const reusableLocations = new Map<object | undefined, Location>();
    for (const [name, location] of this.listLocations()) {
      if (!this.loadedValues.has(location.id)) locations[name] = location;
      else reusableLocations.set(this.loadedValues.get(location.id), location);
    }

    const loadedValues = new Map<string, object>();
    const chunkEntries: [string, string][] = [];
    for (const [name, value] of partitions) {
      if (locations[name]) throw new Error(`Partition ${name} must be loaded before it is written`);
      let location = reusableLocations.get(value);
      if (!location) {
        const encoded = encodePartition(nanoid(LOCATION_ID_LENGTH), value);
        chunkEntries.push(...encoded.entries);
        location = encoded.location;
      }
      locations[name] = location;
      loadedValues.set(location.id, value);
    }

    const manifest = { version: STORE_VERSION, header, locations };
    if (dequal(manifest, this.manifest)) return false;

    const manifestJson = JSON.stringify(manifest);
    if (chunkEntries.length > 0) await this.storage.setMany(chunkEntries);
    await this.storage.setMany([[MANIFEST_KEY, manifestJson]]);

    const obsoleteKeys = this.listLocations()
      .filter(([, { id }]) => this.loadedValues.has(id) && !loadedValues.has(id))
      .flatMap(([, location]) => listChunkKeys(location));
    this.manifest = manifest;
    this.manifestJson = manifestJson;
    this.loadedValues = loadedValues;
    await this.removeKeys(obsoleteKeys);
    return true;
  }

  /** Removes the chunks that an interrupted commit left behind. */
  async removeUnreferencedChunks(): Promise<void> {
    // A manifest write that reported a failure may still have been applied.
    const [json] = await this.storage.getMany([MANIFEST_KEY]);
    const manifests = [this.manifest, json ? parseManifest(json) : undefined];
    const referencedKeys = new Set(
      manifests
        .flatMap((manifest) => Object.values(manifest?.locations ?? {}))
        .flatMap(listChunkKeys),
    );
    const keys = await this.storage.listKeys();
    await this.removeKeys(keys.filter((key) => isChunkKey(key) && !referencedKeys.has(key)));
  }

  async removeManifest(): Promise<void> {
    await this.storage.removeMany([MANIFEST_KEY]);
    this.manifest = undefined;
    this.manifestJson = null;
  }

  private listLocations(): [name: string, location: Location][] {
    return Object.entries(this.manifest?.locations ?? {});
  }

  private isInMemory({ id }: Location): boolean {
    return this.loadedValues.has(id) || this.prefetchedValues.has(id);
  }

  private async readValues(locations: Location[]): Promise<void> {
    if (locations.length === 0) return;
    const chunks = await this.storage.getMany(locations.flatMap(listChunkKeys));
    for (const location of locations) {
      const value = decodePartition(location, chunks.splice(0, location.chunkCount));
      if (value) this.prefetchedValues.set(location.id, value);
    }
  }

  private async removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.storage.removeMany(keys);
  }
}
