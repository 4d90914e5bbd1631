import type { DayContents } from './dayContents';
import { isEventItem, isItemDone, listItems, type CalendarItem, type ItemOfKind } from './items';
import { sortByTime } from './timeline';
import {
  countDaysBetween,
  getEarliestDate,
  getLatestDate,
  type DateRange,
  type LocalDate,
} from '../dates/localDate';
import type { Occurrence } from '../events/occurrences';

/**
 * A line in a cell of the full-height month. It covers `columnCount` columns from its cell on. Zero
 * means that an earlier cell draws the bar of `item` over this one.
 */
type CellTitle = { item: CalendarItem; columnCount: number };

/** A null line is empty, which happens only above a bar and only if nothing is hidden. */
export type CellLayout = { lines: (CellTitle | null)[]; hiddenCount: number };

/** Titles on adjacent lines that cover the same columns. */
export type TitleGroup = { firstLineIndex: number; columnCount: number; items: CalendarItem[] };

export type OccurrenceDates = Pick<Occurrence, 'key' | 'date' | 'lastDate'>;

/** The line of each multi-day event among a week's sorted `occurrences`, by occurrence key. */
export function assignLanes(occurrences: readonly OccurrenceDates[]): Map<string, number> {
  const lanes = new Map<string, number>();
  const laneEnds: string[] = [];
  for (const { key, date, lastDate } of occurrences) {
    if (lastDate === date || lanes.has(key)) continue;
    const freeLane = laneEnds.findIndex((laneEnd) => laneEnd < date);
    const lane = freeLane < 0 ? laneEnds.length : freeLane;
    laneEnds[lane] = lastDate;
    lanes.set(key, lane);
  }
  return lanes;
}

/** A bar is drawn once a week, by the first cell that it covers. */
function createBar(item: ItemOfKind<'event' | 'deviceEvent'>, date: LocalDate, week: DateRange) {
  const isFirstCell = getLatestDate(item.occurrence.date, week.start) === date;
  const lastDate = getEarliestDate(item.occurrence.lastDate, week.end);
  return { item, columnCount: isFirstCell ? countDaysBetween(date, lastDate) + 1 : 0 };
}

/** Goals and one-off events, then one-off to-dos, then repeats, which a full cell hides first. */
function getTitleRank(item: CalendarItem): number {
  if ('todo' in item) return item.todo.rrule === null ? 1 : 3;
  if (item.kind === 'deviceEvent') return item.occurrence.isRepeating ? 2 : 0;
  if (item.kind !== 'event') return 0;
  const { rrule, series_id } = item.occurrence.event;
  return rrule === null && series_id === null ? 0 : 2;
}

/** A title has no times, so a continuation would read as one more occurrence. */
function listTitleItems(day: DayContents): CalendarItem[] {
  const occurrences = day.occurrences.filter(({ firstPart }) => !firstPart);
  const items = listItems({ ...day, occurrences, sessions: [], diaryEntry: null });
  return sortByTime(items, day.date)
    .filter((item) => !isItemDone(item))
    .sort((left, right) => getTitleRank(left) - getTitleRank(right));
}

/** Fills up to `maxLineCount` lines. If any title is hidden, the last line is left for their count. */
export function layOutTitles(
  day: DayContents,
  week: DateRange,
  lanes: ReadonlyMap<string, number>,
  maxLineCount: number,
): CellLayout {
  const bars = new Map<number, CellTitle>();
  const queue: CellTitle[] = [];
  for (const item of listTitleItems(day)) {
    // No bar uses the last line, which any of its cells may need for the count.
    const lane = lanes.get(item.key) ?? Infinity;
    if (isEventItem(item) && lane < maxLineCount - 1)
      bars.set(lane, createBar(item, day.date, week));
    else queue.push({ item, columnCount: 1 });
  }

  const titleCount = bars.size + queue.length;
  const usedLineCount = Math.max(titleCount, ...Array.from(bars.keys(), (lane) => lane + 1));
  const length = titleCount > maxLineCount ? maxLineCount - 1 : usedLineCount;
  const lines = Array.from({ length }, (_, lane) => bars.get(lane) ?? queue.shift() ?? null);
  return { lines, hiddenCount: queue.length };
}

/** Omits the lines that the cell does not draw itself. */
export function groupTitles(lines: CellLayout['lines']): TitleGroup[] {
  const groups: TitleGroup[] = [];
  for (const [index, title] of lines.entries()) {
    if (!title || title.columnCount === 0) continue;
    const { item, columnCount } = title;
    if (lines[index - 1]?.columnCount === columnCount) groups.at(-1)?.items.push(item);
    else groups.push({ firstLineIndex: index, columnCount, items: [item] });
  }
  return groups;
}
