import { ImportError } from './ImportError';
import { buildDate, getLatestDate, getYear, MAX_DATE, type LocalDate } from '../dates/localDate';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Ten years of heavy use make a backup of about 35 MB, or 48 MB with their import sources. */
export const MAX_FILE_MEGABYTES = 64;

export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE;

/** Release 1.0.0 wrote a backup of any size as one file, and restored one of up to this size. */
const MAX_BACKUP_MEGABYTES = 200;

/** The number of events or to-dos in one iCalendar or CSV file. */
export const MAX_ITEM_COUNT = 100_000;

/** How far ahead an import writes out the dates that no stored rule can express. */
const EXPANSION_YEAR_COUNT = 10;

/** The last date that an import writes out for a series that begins on `start`. */
export function getExpansionEnd(start: LocalDate, today: LocalDate): LocalDate {
  const year = getYear(getLatestDate(start, today)) + EXPANSION_YEAR_COUNT;
  return buildDate(Math.min(year, getYear(MAX_DATE)), 12, 31);
}

/** For a series that an import ends on `end`, because its later dates would be wrong. */
export function describeExpansionEnd(cause: string, end: LocalDate): string {
  return `${cause}, so it comes in until the end of ${getYear(end)}.`;
}

function assertSize(subject: string, byteCount: number, maxMegabytes: number): void {
  const megabytes = Math.ceil(byteCount / BYTES_PER_MEGABYTE);
  if (megabytes <= maxMegabytes) return;
  throw new ImportError(
    `${subject} is ${megabytes} MB, and the limit is ${maxMegabytes} MB. Export it in smaller parts.`,
  );
}

export function assertFileSize(byteCount: number, { isBackup = false } = {}): void {
  assertSize('This file', byteCount, isBackup ? MAX_BACKUP_MEGABYTES : MAX_FILE_MEGABYTES);
}

export function assertUnpackedSize(byteCount: number): void {
  assertSize('Unzipped, this file', byteCount, MAX_FILE_MEGABYTES);
}

export function assertItemCount(itemCount: number): void {
  if (itemCount <= MAX_ITEM_COUNT) return;
  throw new ImportError(
    `This file holds more than ${MAX_ITEM_COUNT.toLocaleString('en')} items. Export it in smaller parts.`,
  );
}
