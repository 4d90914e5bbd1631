import { ImportError } from './ImportError';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Ten years of heavy use make a backup of about 35 MB, or 48 MB with their import sources. */
export const MAX_FILE_MEGABYTES = 64;

export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE;

/** The number of events or to-dos in one iCalendar or CSV file. */
export const MAX_ITEM_COUNT = 100_000;

function assertSize(subject: string, byteCount: number): void {
  if (byteCount <= MAX_FILE_BYTES) return;
  const megabytes = Math.ceil(byteCount / BYTES_PER_MEGABYTE);
  throw new ImportError(
    `${subject} is ${megabytes} MB, and the limit is ${MAX_FILE_MEGABYTES} MB. Export it in smaller parts.`,
  );
}

export function assertFileSize(byteCount: number): void {
  assertSize('This file', byteCount);
}

export function assertUnpackedSize(byteCount: number): void {
  assertSize('Unzipped, this file', byteCount);
}

export function assertItemCount(itemCount: number): void {
  if (itemCount <= MAX_ITEM_COUNT) return;
  throw new ImportError(
    `This file holds more than ${MAX_ITEM_COUNT.toLocaleString('en')} items. Export it in smaller parts.`,
  );
}
