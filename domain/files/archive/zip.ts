import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import { sumBy } from '../../collections';
import { readText } from '../fileText';
import { ImportError } from '../ImportError';
import { assertUnpackedSize } from '../limits';
import { mapTasks, runSubtask, type Task } from '../task';

/** `size` is the unpacked size in bytes that the archive declares. */
export type ZipEntry = { path: string; size: number };

export type UnpackedText = { path: string; text: string };

/** Those of a first entry and of an empty archive. */
const ZIP_SIGNATURES = ['PK\x03\x04', 'PK\x05\x06'];

/** Text inflates about tenfold, and no data more than a thousandfold. */
const CHUNK_BYTE_COUNT = 2048;

/** The resource forks that macOS adds when it compresses a directory. */
const METADATA_PATH = /(^|\/)(__MACOSX\/|\._)/;

const DAMAGED_MESSAGE =
  'This zip is damaged, cut short or locked with a password. Export or download it again.';

export function isZip(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURES.includes(String.fromCharCode(...bytes.subarray(0, 4)));
}

/** Reads only the archive's directory, and inflates nothing. */
export function listZipEntries(bytes: Uint8Array): ZipEntry[] {
  const entries: ZipEntry[] = [];
  try {
    unzipSync(bytes, {
      filter({ name, originalSize }) {
        if (!METADATA_PATH.test(name)) entries.push({ path: name, size: originalSize });
        return false;
      },
    });
  } catch {
    throw new ImportError(DAMAGED_MESSAGE);
  }
  return entries;
}

/** Throws unless each entry inflates to exactly its declared size. */
function* inflateEntries(bytes: Uint8Array, entries: readonly ZipEntry[]) {
  const outputs = new Map(
    entries.map(({ path, size }) => [path, { path, buffer: new Uint8Array(size), length: 0 }]),
  );
  const unzip = new Unzip((file) => {
    const output = outputs.get(file.name);
    if (!output) return;
    file.ondata = (error, data) => {
      if (error) throw error;
      // `set` throws a RangeError beyond the declared size, which bounds the memory in use.
      output.buffer.set(data, output.length);
      output.length += data.length;
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const end = offset + CHUNK_BYTE_COUNT;
    try {
      unzip.push(bytes.subarray(offset, end), end >= bytes.length);
    } catch {
      throw new ImportError(DAMAGED_MESSAGE);
    }
    yield offset / bytes.length;
  }

  const files = [...outputs.values()];
  if (files.some(({ buffer, length }) => length < buffer.length)) {
    throw new ImportError(DAMAGED_MESSAGE);
  }
  return files;
}

/** Refuses `entries` above the size limit before it inflates any of them. */
export function* readZipTexts(
  bytes: Uint8Array,
  entries: readonly ZipEntry[],
): Task<UnpackedText[]> {
  assertUnpackedSize(sumBy(entries, ({ size }) => size));
  const files = yield* runSubtask(0, 0.6, inflateEntries(bytes, entries));
  const decoding = mapTasks(files, function* ({ path, buffer }) {
    return { path, text: yield* readText(buffer) };
  });
  return yield* runSubtask(0.6, 1, decoding);
}
