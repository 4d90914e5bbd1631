import { appendDifference, appendParagraph, splitBody } from './body';
import type { Instant } from '../dates/instant';
import type { LocalDate } from '../dates/localDate';
import { deriveId, type Id } from '../records/ids';
import { putRow, retractRow, undeleteRow, updateRow, type Mutation } from '../records/mutations';
import type { DiaryEntry } from '../records/types';
import { listTexts, listVersions } from '../sync/diaryVersions';
import { mergeLines } from '../sync/mergeSequences';
import { isBlank } from '../text/text';

/** One user's diary on one date, whether or not it has an entry. */
export type DiaryDay = { userId: Id; date: LocalDate; entry: DiaryEntry | undefined };

export type VersionChoice = 'keep' | 'append' | 'discard';

type EntryContent = Pick<DiaryEntry, 'body' | 'mood' | 'other_versions'>;

const EMPTY_CONTENT: EntryContent = { body: '', mood: null, other_versions: [] };

/** An entry exists exactly while it has some text or a mood. */
function saveContent(
  { userId, date, entry }: DiaryDay,
  patch: Partial<EntryContent>,
  now: Instant,
): Mutation {
  const id = deriveId(userId, date);
  const content = { ...EMPTY_CONTENT, ...entry, ...patch };
  if (content.mood === null && [content.body, ...content.other_versions].every(isBlank)) {
    return retractRow('diary_entries', id);
  }
  return entry
    ? updateRow('diary_entries', id, patch)
    : putRow('diary_entries', { ...content, id, date, created_at: now, updated_at: now });
}

/** Text beyond the length limit is stored among the other versions, so none of it is lost. */
function buildTexts(text: string, versions: readonly string[]) {
  const [body = '', ...overflow] = splitBody(text);
  return { body, other_versions: listVersions(body, [...versions, ...overflow]) };
}

/** The stored texts that are no part of `editorText`, such as a body that a pull brought. */
export function listOtherVersions(entry: DiaryEntry | undefined, editorText: string): string[] {
  const editorParts = splitBody(editorText);
  return entry
    ? listTexts(entry).filter((text) => !editorParts.includes(text) && !isBlank(text))
    : [];
}

export function setMood(day: DiaryDay, mood: number | null, now: Instant): Mutation {
  return saveContent(day, { mood }, now);
}

/** Replaces only `previousText`. Any other stored text stays with the entry as a version. */
export function editText(
  day: DiaryDay,
  previousText: string,
  text: string,
  now: Instant,
): Mutation {
  return saveContent(day, buildTexts(text, listOtherVersions(day.entry, previousText)), now);
}

/** Returns the editor's next text, and the mutation that stores it without `version`. */
export function resolveVersion(
  day: DiaryDay,
  { editorText, version, choice }: { editorText: string; version: string; choice: VersionChoice },
  now: Instant,
): { text: string; mutation: Mutation } {
  const text = {
    keep: version,
    append: appendDifference(editorText, version),
    discard: editorText,
  }[choice];
  const remaining = listOtherVersions(day.entry, editorText).filter((other) => other !== version);
  return { text, mutation: saveContent(day, buildTexts(text, remaining), now) };
}

/** Restores the texts of `entry`, which `resolveVersion` replaced with `text`. Later text stays. */
export function undoResolution(
  entry: DiaryEntry,
  text: string,
  day: DiaryDay,
  now: Instant,
): Mutation {
  const currentTexts = day.entry ? listTexts(day.entry) : [];
  const isEdited = splitBody(text).some((part) => !currentTexts.includes(part));
  const [body = '', ...versions] = isEdited
    ? [...currentTexts, ...listOtherVersions(entry, text)]
    : [...listTexts(entry), ...listOtherVersions(day.entry, text)];
  return saveContent(day, buildTexts(body, versions), now);
}

/** If `day` has an entry, it keeps its mood and its text, and the text of `entry` follows. */
function appendEntry(day: DiaryDay, entry: EntryContent): EntryContent {
  const { body, mood, other_versions } = day.entry ?? EMPTY_CONTENT;
  const versions = [...other_versions, ...entry.other_versions];
  return { ...buildTexts(appendParagraph(body, entry.body), versions), mood: mood ?? entry.mood };
}

/** Adds `line` after the text of `day`. Returns null if that would exceed the length limit. */
export function appendLine(day: DiaryDay, line: string, now: Instant): Mutation | null {
  const [body = '', ...overflow] = splitBody(appendParagraph(day.entry?.body ?? '', line));
  return overflow.length > 0 ? null : saveContent(day, { body }, now);
}

export function moveEntry(entry: DiaryEntry, target: DiaryDay, now: Instant): Mutation[] {
  if (entry.date === target.date) return [];
  return [
    saveContent(target, appendEntry(target, entry), now),
    retractRow('diary_entries', entry.id),
  ];
}

/** Reverts the deletion of `entry`, and keeps whatever has been written on `day` since. */
export function undoDelete(entry: DiaryEntry, day: DiaryDay, now: Instant): Mutation {
  return day.entry
    ? saveContent(day, appendEntry(day, entry), now)
    : undeleteRow('diary_entries', entry);
}

/** Reverts `moveEntry(entry, target)`, and keeps whatever has been written on either day since. */
export function undoMove(
  entry: DiaryEntry,
  target: DiaryDay,
  getCurrentDay: (date: LocalDate) => DiaryDay,
  now: Instant,
): Mutation[] {
  const sourceDay = getCurrentDay(entry.date);
  const targetDay = getCurrentDay(target.date);
  const before = target.entry ?? EMPTY_CONTENT;
  const moved = appendEntry(target, entry);
  const current = targetDay.entry ?? EMPTY_CONTENT;

  const text = mergeLines(moved.body, before.body, current.body);
  const versions = current.other_versions.filter(
    (version) => before.other_versions.includes(version) || !moved.other_versions.includes(version),
  );
  const mood = current.mood === moved.mood ? before.mood : current.mood;
  return [
    saveContent(sourceDay, appendEntry(sourceDay, entry), now),
    saveContent(targetDay, { ...buildTexts(text, versions), mood }, now),
  ];
}
