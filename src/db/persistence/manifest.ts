/** Increment when the stored format or a row's shape changes, and upgrade older data on load. */
export const STORE_VERSION = 1;

export const MANIFEST_KEY = 'waylight/manifest';

const CHUNK_KEY_PREFIX = 'waylight/chunk/';

/** In UTF-16 code units: at most 600 kB of UTF-8. Android cannot read back values near 1 MB. */
const MAX_CHUNK_LENGTH = 200_000;

/** Where a partition's JSON is stored. The chunks of an `id` are written once and never changed. */
export type Location = { id: string; chunkCount: number; length: number };

/** The only mutable key. Writing it commits all the chunks that it refers to. */
export type Manifest<Header> = {
  version: number;
  header: Header;
  locations: Record<string, Location>;
};

export class NewerStoreError extends Error {
  constructor(version: number) {
    super(`Stored version ${version} is newer than STORE_VERSION ${STORE_VERSION}`);
  }
}

export function parseManifest<Header>(json: string): Manifest<Header> {
  const { version, header, locations } = JSON.parse(json) as Partial<Manifest<Header>>;
  if (version !== undefined && version > STORE_VERSION) throw new NewerStoreError(version);
  if (!version || !header || !locations) {
    throw new TypeError(`${MANIFEST_KEY} lacks version, header or locations`);
  }
  return { version, header, locations };
}

export function isChunkKey(key: string): boolean {
  return key.startsWith(CHUNK_KEY_PREFIX);
}

function getChunkKey(id: string, index: number): string {
  return `${CHUNK_KEY_PREFIX}${id}/${index}`;
}

export function listChunkKeys({ id, chunkCount }: Location): string[] {
  return Array.from({ length: chunkCount }, (_, index) => getChunkKey(id, index));
}

export function encodePartition(id: string, value: object) {
  const json = JSON.stringify(value);
  const entries: [key: string, chunk: string][] = [];
  for (let start = 0; start < json.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    // Native storage replaces half of a surrogate pair with U+FFFD.
    if ((json.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    entries.push([getChunkKey(id, entries.length), json.slice(start, end)]);
    start = end;
  }
  const location: Location = { id, chunkCount: entries.length, length: json.length };
  return { location, entries };
}

/** Returns undefined if a chunk is missing or corrupt. */
export function decodePartition(location: Location, chunks: (string | null)[]): object | undefined {
  const json = chunks.join('');
  if (json.length !== location.length) return undefined;
  try {
    return JSON.parse(json) as object;
  } catch {
    return undefined;
  }
}
