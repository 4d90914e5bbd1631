import { Unzip, UnzipInflate, unzipSync, ZipPassThrough } from 'fflate';

import { sumBy } from '../../collections';
import { readText } from '../fileText';
import { ImportError } from '../ImportError';
import { assertUnpackedSize } from '../limits';
import { mapTasks, runSubtask, type Task } from '../task';

/** The archive declares `size`, in bytes, and `crc` for the entry's unpacked content. */
export type ZipEntry = { path: string; size: number; crc?: number };

export type UnpackedText = { path: string; text: string };

/** Those of a first entry and of an empty archive. */
const ZIP_SIGNATURES = ['PK\x03\x04', 'PK\x05\x06'];

const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const DIRECTORY_HEADER_LENGTH = 46;
const CRC_OFFSET = 16;

/** Text inflates about tenfold, and no data more than a thousandfold. */
const CHUNK_BYTE_COUNT = 2048;

/** The resource forks that macOS adds when it compresses a directory. */
const METADATA_PATH = /(^|\/)(__MACOSX\/|\._)/;

const DAMAGED_MESSAGE =
  'This zip is damaged, cut short or locked with a password. Export or download it again.';

export function isZip(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURES.includes(String.fromCharCode(...bytes.subarray(0, 4)));
}

/** fflate does not report checksums. They are in the directory's headers, which end the archive. */
function readDeclaredCrcs(bytes: Uint8Array, entryCount: number): number[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const crcs: number[] = [];
  let offset = bytes.length - DIRECTORY_HEADER_LENGTH;
  for (; offset >= 0 && crcs.length < entryCount; offset -= 1) {
    if (view.getUint32(offset, true) === DIRECTORY_HEADER_SIGNATURE) {
      crcs.push(view.getInt32(offset + CRC_OFFSET, true));
    }
  }
  return crcs.reverse();
}

/** Reads only the archive's directory, and inflates nothing. */
export function listZipEntries(bytes: Uint8Array): ZipEntry[] {
  const entries: ZipEntry[] = [];
  try {
    unzipSync(bytes, {
      filter({ name, originalSize }) {
        entries.push({ path: name, size: originalSize });
        return false;
      },
    });
  } catch {
    throw new ImportError(DAMAGED_MESSAGE);
  }
  const crcs = readDeclaredCrcs(bytes, entries.length);
  return entries
    .map((entry, index) => ({ ...entry, crc: crcs[index] }))
    .filter(({ path }) => !METADATA_PATH.test(path));
}

/** `checksum` has the CRC-32 of the data pushed to it, once that data is final. */
function createOutput(entry: ZipEntry) {
  const checksum = new ZipPassThrough(entry.path);
  checksum.ondata = () => {};
  return { ...entry, buffer: new Uint8Array(entry.size), length: 0, checksum };
}

/**
 * Refuses `entries` above the size limit before it inflates any of them, and throws unless each has
 * its declared size and checksum.
 */
export function* unpackEntries(
  bytes: Uint8Array,
  entries: readonly ZipEntry[],
): Task<{ path: string; buffer: Uint8Array }[]> {
  assertUnpackedSize(sumBy(entries, ({ size }) => size));
  const outputs = new Map(entries.map((entry) => [entry.path, createOutput(entry)]));
  const unzip = new Unzip((file) => {
    const output = outputs.get(file.name);
    if (!output) return;
    file.ondata = (error, data, isFinal) => {
      if (error) throw error;
      // `set` throws a RangeError beyond the declared size, which bounds the memory in use.
      output.buffer.set(data, output.length);
      output.length += data.length;
      output.checksum.push(data, isFinal);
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
  if (files.some(({ size, crc, length, checksum }) => length < size || checksum.crc !== crc)) {
    throw new ImportError(DAMAGED_MESSAGE);
  }
  return files;
}

export function* readZipTexts(
  bytes: Uint8Array,
  entries: readonly ZipEntry[],
): Task<UnpackedText[]> {
  const files = yield* runSubtask(0, 0.6, unpackEntries(bytes, entries));
  const decoding = mapTasks(files, function* ({ path, buffer }) {
    return { path, text: yield* readText(buffer) };
  });
  return yield* runSubtask(0.6, 1, decoding);
}
