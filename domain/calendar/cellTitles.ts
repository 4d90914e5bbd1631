import type { DayContents } from './dayContents';
import {
  countDaysBetween,
  getEarliestDate,
  getLatestDate,
  type DateRange,
} from '../dates/localDate';
import type { Occurrence } from '../events/occurrences';

/** A title in a cell of the full-height month. A `spacer` reserves a line for a bar or a gap. */
type CellTitle = {
  kind: 'event' | 'todo' | 'deadline' | 'spacer';
  text: string;
  /** The number of columns that the title covers, starting at its cell. */
  columnCount: number;
  lineCount: number;
  isDone: boolean;
};

type CellTitles = { titles: CellTitle[]; hiddenCount: number };

function createTitle(kind: CellTitle['kind'], text: string, fields?: Partial<CellTitle>) {
  return { kind, text, columnCount: 1, lineCount: 1, isDone: false, ...fields };
}

function isSpan({ date, lastDate }: Occurrence): boolean {
  return lastDate > date;
}

/** The line of each multi-day event among a week's sorted `occurrences`, by occurrence key. */
export function assignLanes(occurrences: readonly Occurrence[]): Map<string, number> {
  const lanes = new Map<string, number>();
  const laneEnds: string[] = [];
  for (const { key, date, lastDate } of occurrences.filter(isSpan)) {
    if (lanes.has(key)) continue;
    const freeLane = laneEnds.findIndex((laneEnd) => laneEnd < date);
    const lane = freeLane < 0 ? laneEnds.length : freeLane;
    laneEnds[lane] = lastDate;
    lanes.set(key, lane);
  }
  return lanes;
}

/** A bar is drawn once a week, by the first cell that it covers. */
function createLaneTitle(span: Occurrence | undefined, day: DayContents, week: DateRange) {
  if (!span || getLatestDate(span.date, week.start) !== day.date) return createTitle('spacer', '');
  const columnCount = countDaysBetween(day.date, getEarliestDate(span.lastDate, week.end)) + 1;
  return createTitle('event', span.event.title, { columnCount });
}

/**
 * Fills `maxLineCount` lines. Titles wrap onto a second line while lines are unused. If
 * any title is hidden, the last line is left free for their count.
 */
export function layOutTitles(
  day: DayContents,
  week: DateRange,
  lanes: ReadonlyMap<string, number>,
  maxLineCount: number,
): CellTitles {
  const getLane = ({ key }: Occurrence) => lanes.get(key) ?? 0;
  const spans = day.occurrences.filter(isSpan);
  const visibleSpans = spans.filter((span) => getLane(span) < maxLineCount - 1);
  const laneCount = Math.max(-1, ...visibleSpans.map(getLane)) + 1;
  const laneTitles = Array.from({ length: laneCount }, (_, lane) => {
    const span = visibleSpans.find((candidate) => getLane(candidate) === lane);
    return createLaneTitle(span, day, week);
  });

  const singleDayEvents = day.occurrences.filter((occurrence) => !isSpan(occurrence));
  const dayTitles = [
    ...singleDayEvents.map(({ event }) => createTitle('event', event.title)),
    ...day.deadlines.map((goal) => createTitle('deadline', goal.title)),
    ...day.todos.map((todo) => createTitle('todo', todo.title, { isDone: todo.done })),
  ];
  const overflows =
    visibleSpans.length < spans.length || laneCount + dayTitles.length > maxLineCount;
  const freeLineCount = maxLineCount - laneCount - (overflows ? 1 : 0);
  const unusedLineCount = freeLineCount - dayTitles.length;
  const visibleTitles = dayTitles
    .slice(0, freeLineCount)
    .map((title, index) => (index < unusedLineCount ? { ...title, lineCount: 2 } : title));

  return {
    titles: [...laneTitles, ...visibleTitles],
    hiddenCount: spans.length - visibleSpans.length + dayTitles.length - visibleTitles.length,
  };
}
