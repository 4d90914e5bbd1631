import { NIL, v5 } from 'uuid';

import { keepLatestStamps, raiseStamps, UNWRITTEN_STAMP, type Stamps } from './stamps';
import type { Instant } from '../dates/instant';
import type { DiaryEntry, Row } from '../records/types';
import { isBlank, sanitizeText } from '../text/text';

const HASH_LENGTH = 12;
const MAX_TEXT_STAMPS = 20;

/** A 48-bit digest that is equal for a text and its sanitized form. */
export function hashText(text: string): string {
  return v5(sanitizeText(text), NIL).slice(-HASH_LENGTH);
}

export function isDiaryEntry(row: Row): row is DiaryEntry {
  return 'other_versions' in row;
}

/** Whether an edit of `fields` (undefined: all fields) can add or remove a diary text. */
export function includesDiaryText(fields: readonly string[] | undefined): boolean {
  return fields === undefined || fields.includes('body') || fields.includes('other_versions');
}

export function listTexts(entry: DiaryEntry): string[] {
  return [entry.body, ...entry.other_versions];
}

/** The distinct `texts` that are neither blank nor `body`: an entry's `other_versions`. */
export function listVersions(body: string, texts: readonly string[]): string[] {
  return [...new Set(texts)].filter((text) => text !== body && !isBlank(text));
}

type DiaryEdit = {
  /** The entry on the device after the edit. */
  entry: DiaryEntry;
  /** The hashes of the entry's texts on the device before the edit. */
  baseHashes: readonly string[];
  writesBody: boolean;
};

/**
 * The `other_versions` of `current` after `edit`, given the body that won the merge.
 *
 * An entry's texts form an observed-remove set: an edit removes only texts that its device held
 * and dropped, and adds only texts that it wrote. A device therefore replaces its own earlier
 * autosave, never removes a text that it has not seen, and never re-adds one discarded elsewhere.
 */
export function mergeOtherVersions(
  current: DiaryEntry,
  { entry, baseHashes, writesBody }: DiaryEdit,
  mergedBody: string,
): string[] {
  const isUnseen = (text: string) => !baseHashes.includes(hashText(text));
  const editedTexts = listTexts(entry);
  return listVersions(mergedBody, [
    ...[...current.other_versions, current.body].filter(
      (text) => editedTexts.includes(text) || isUnseen(text),
    ),
    ...entry.other_versions.filter(isUnseen),
    ...(writesBody ? [entry.body] : []),
  ]);
}

/** What remains of `entry` after a delete by a device that had seen only `baseHashes`. */
export function keepUnseenTexts(
  entry: DiaryEntry,
  baseHashes: readonly string[],
): DiaryEntry | undefined {
  const [body, ...other_versions] = listTexts(entry).filter(
    (text) => !isBlank(text) && !baseHashes.includes(hashText(text)),
  );
  return body === undefined ? undefined : { ...entry, body, other_versions };
}

/** Undefined unless `isOmitted` holds for some texts of `entry` but not for all. */
export function omitTexts(
  entry: DiaryEntry,
  isOmitted: (text: string) => boolean,
): DiaryEntry | undefined {
  const [body, ...other_versions] = listTexts(entry).filter((text) => !isOmitted(text));
  if (body === undefined || other_versions.length === entry.other_versions.length) return undefined;
  return { ...entry, body, other_versions };
}

/** The texts of `entry` that `other` lacks. */
function subtractTexts(entry: DiaryEntry, other: DiaryEntry): string[] {
  const otherTexts = new Set(listTexts(other));
  return listTexts(entry).filter((text) => !otherTexts.has(text));
}

/** Stamps the texts that a merge has added to or removed from an entry. */
export function stampTexts(
  before: DiaryEntry,
  after: DiaryEntry,
  stamp: Instant,
  textStamps: Stamps = {},
): Stamps {
  const hashes = [...subtractTexts(before, after), ...subtractTexts(after, before)].map(hashText);
  return keepLatestStamps(raiseStamps(textStamps, hashes, stamp), MAX_TEXT_STAMPS);
}

type DiaryCopy = { entry: DiaryEntry; textStamps?: Stamps };

function listKeptTexts(copy: DiaryCopy, other: DiaryCopy, mergedBody: string): string[] {
  const getStamp = ({ textStamps }: DiaryCopy, text: string) =>
    textStamps?.[hashText(text)] ?? UNWRITTEN_STAMP;
  const replacedTexts = subtractTexts(copy.entry, other.entry).filter(
    (text) =>
      getStamp(other, text) > getStamp(copy, text) ||
      (text === copy.entry.body && mergedBody.includes(text)),
  );
  return listTexts(copy.entry).filter((text) => !replacedTexts.includes(text));
}

/**
 * The `other_versions` of two merged copies of an entry. A text is left out if the other copy has
 * removed it, or if it was a body and the body that won contains it.
 */
export function mergeVersionsOfCopies(
  left: DiaryCopy,
  right: DiaryCopy,
  mergedBody: string,
): string[] {
  return listVersions(mergedBody, [
    ...listKeptTexts(left, right, mergedBody),
    ...listKeptTexts(right, left, mergedBody),
  ]);
}
