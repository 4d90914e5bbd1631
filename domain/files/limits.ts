import { ImportError } from './ImportError';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Five years of heavy use make a backup of about 15 MB. */
export const MAX_FILE_MEGABYTES = 200;

/** The number of events or to-dos in one iCalendar or CSV file. */
export const MAX_ITEM_COUNT = 100_000;

export function assertFileSize(byteCount: number): void {
  const megabytes = Math.ceil(byteCount / BYTES_PER_MEGABYTE);
  if (megabytes <= MAX_FILE_MEGABYTES) return;
  throw new ImportError(
    `This file is ${megabytes} MB, and the limit is ${MAX_FILE_MEGABYTES} MB. Export it in smaller parts.`,
  );
}

export function assertItemCount(itemCount: number): void {
  if (itemCount <= MAX_ITEM_COUNT) return;
  throw new ImportError(
    `This file holds more than ${MAX_ITEM_COUNT.toLocaleString('en')} items. Export it in smaller parts.`,
  );
}
