import { mapItems, type Task } from './task';
import { getMoodLabel, MOODS } from '../diary/moods';
import type { DiaryEntry } from '../records/types';
import { compareStrings } from '../text/text';

/** The text is written exactly as it was typed, so that it stays readable in any editor. */
function writeEntry({ date, mood, body, other_versions }: DiaryEntry): string {
  const blocks = [
    `## ${date}`,
    mood !== null && `_Mood: ${getMoodLabel(mood)} (${mood}/${MOODS.length})_`,
    body,
    ...other_versions.flatMap((version) => ['### Another version', version]),
  ];
  return blocks.filter(Boolean).join('\n\n');
}

/** Markdown, oldest entry first. */
export function* writeDiary(entries: readonly DiaryEntry[]): Task<string> {
  const sorted = [...entries].sort((left, right) => compareStrings(left.date, right.date));
  return `${['# Diary', ...(yield* mapItems(sorted, writeEntry))].join('\n\n')}\n`;
}
