import { flattenSeries } from './flatten';
import { listRepresentatives } from './occurrences';
import { listRevisedRows } from './reviseSeries';
import type { Slot } from './schedule';
import { listOverrides, type Series } from './series';
import type { CalendarEvent } from '../records/types';
import { parseRow } from '../records/validation';
import { splitLines } from '../sync/mergeSequences';

/**
 * Appends to `edited` the lines that its note would replace from `from` on, although nobody has seen
 * them: another device added them to occurrences that all have a note of their own by now.
 */
export function appendHiddenLines(
  series: Series,
  from: Slot,
  edited: CalendarEvent,
): CalendarEvent {
  const occurrences = listRepresentatives(flattenSeries(series), edited.date, 'text');
  const seenNotes = [
    edited.note,
    ...occurrences.map(({ event }) => event.note),
    ...listOverrides(series).map(({ inherited }) => inherited?.note),
  ];
  const seenLines = new Set(['', ...seenNotes.flatMap((note) => splitLines(note ?? ''))]);
  const hiddenLines = listRevisedRows(series, from)
    .filter((row) => !row.cancelled)
    .flatMap(({ note }) => splitLines(note ?? ''))
    .filter((line) => !seenLines.has(line));
  if (hiddenLines.length === 0) return edited;

  const note = [...splitLines(edited.note ?? ''), ...new Set(hiddenLines)].join('\n');
  const parsed = parseRow('events', { ...edited, note });
  return parsed.ok ? parsed.value : edited;
}
