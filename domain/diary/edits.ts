import { appendParagraph, splitBody } from './body';
import type { Instant } from '../dates/instant';
import type { LocalDate } from '../dates/localDate';
import { deriveId, type Id } from '../records/ids';
import { deleteRow, putRow, updateRow, type Mutation } from '../records/mutations';
import type { DiaryEntry } from '../records/types';
import { listTexts, listVersions } from '../sync/diaryVersions';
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
    return deleteRow('diary_entries', id);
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
  const text = { keep: version, append: appendParagraph(editorText, version), discard: editorText }[
    choice
  ];
  const remaining = listOtherVersions(day.entry, editorText).filter((other) => other !== version);
  return { text, mutation: saveContent(day, buildTexts(text, remaining), now) };
}

/** If `target` has an entry, it keeps its mood and its text, and the moved text follows. */
export function moveEntry(entry: DiaryEntry, target: DiaryDay, now: Instant): Mutation[] {
  if (entry.date === target.date) return [];
  const { body, mood, other_versions } = target.entry ?? EMPTY_CONTENT;
  const texts = buildTexts(appendParagraph(body, entry.body), [
    ...other_versions,
    ...entry.other_versions,
  ]);
  return [
    saveContent(target, { ...texts, mood: mood ?? entry.mood }, now),
    deleteRow('diary_entries', entry.id),
  ];
}
