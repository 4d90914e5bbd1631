import { nanoid } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

export const CHUNK_KEY_PREFIX = 'waylight/chunk/';

/** In UTF-16 code units: at most 600 kB of UTF-8. Android cannot read back values near 1 MB. */
export const MAX_VALUE_LENGTH = 200_000;

/** The JSON length that one task parses or serializes, which takes a few milliseconds. */
const BATCH_LENGTH = 250_000;

const STORAGE_ID_LENGTH = 10;

/** An immutable object or array, stored under a name: a bucket of rows, of ops or of settings. */
export type StoredBucket = object;

export type Buckets = Map<string, StoredBucket>;

/** Identifies the chunks that hold one bucket's JSON. They are written once and never changed. */
export type ChunkRef = { id: string; chunkCount: number; length: number };

export function createStorageId(): string {
  return nanoid(STORAGE_ID_LENGTH);
}

function getChunkKey(id: string, index: number): string {
  return `${CHUNK_KEY_PREFIX}${id}/${index}`;
}

export function listChunkKeys({ id, chunkCount }: ChunkRef): string[] {
  return Array.from({ length: chunkCount }, (_, index) => getChunkKey(id, index));
}

/** Writes `buckets` to new chunks, a batch at a time. Resolves to their refs by bucket name. */
export async function writeChunks(
  storage: KeyValueStorage,
  buckets: Iterable<[name: string, bucket: StoredBucket]>,
): Promise<Record<string, ChunkRef>> {
  const refs: Record<string, ChunkRef> = {};
  let batch: [key: string, chunk: string][] = [];
  let batchLength = 0;
  for (const [name, bucket] of buckets) {
    const id = createStorageId();
    const json = JSON.stringify(bucket);
    const chunks = splitJson(json);
    refs[name] = { id, chunkCount: chunks.length, length: json.length };
    chunks.forEach((chunk, index) => batch.push([getChunkKey(id, index), chunk]));
    batchLength += json.length;
    if (batchLength < BATCH_LENGTH) continue;
    await storage.setMany(batch);
    batch = [];
    batchLength = 0;
  }
  if (batch.length > 0) await storage.setMany(batch);
  return refs;
}

/** Reads the buckets of `refs`, a batch at a time. `onRead` is not called for a corrupt one. */
export async function readChunks(
  storage: KeyValueStorage,
  refs: readonly [name: string, ref: ChunkRef][],
  onRead: (bucket: StoredBucket, ref: ChunkRef, name: string) => void,
): Promise<void> {
  let batchStart = 0;
  let batchLength = 0;
  for (const [index, [, { length }]] of refs.entries()) {
    batchLength += length;
    if (batchLength < BATCH_LENGTH && index < refs.length - 1) continue;

    const batch = refs.slice(batchStart, index + 1);
    const chunks = await storage.getMany(batch.flatMap(([, ref]) => listChunkKeys(ref)));
    for (const [name, ref] of batch) {
      const json = chunks.splice(0, ref.chunkCount).join('');
      const bucket = json.length === ref.length && parseJson<StoredBucket>(json);
      if (bucket) onRead(bucket, ref, name);
    }
    batchStart = index + 1;
    batchLength = 0;
  }
}

/** Returns undefined if `json` is malformed. */
export function parseJson<Value>(json: string): Value | undefined {
  try {
    return JSON.parse(json) as Value;
  } catch {
    return undefined;
  }
}

function splitJson(json: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < json.length;) {
    let end = start + MAX_VALUE_LENGTH;
    // Native storage replaces half of a surrogate pair with U+FFFD.
    if ((json.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    chunks.push(json.slice(start, end));
    start = end;
  }
  return chunks;
}
