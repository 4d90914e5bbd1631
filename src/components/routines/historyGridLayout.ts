import { splitIntoChunks } from '@domain/collections';
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getWeekRange,
  isInRange,
  listDates,
  type DateRange,
  type LocalDate,
  type WeekStart,
} from '@domain/dates/localDate';

/** Dimensions in view box units. */
export const COLUMN_WIDTH = 16;
export const ROW_HEIGHT = 14;
export const CELL_GAP = 3;
const CELL_RADIUS = 3;

/** A shorter range has too few weeks to fill the width with one column each. */
const MIN_DAYS_FOR_WEEK_COLUMNS = 15 * DAYS_PER_WEEK;
const DAYS_PER_ROW = 3 * DAYS_PER_WEEK;

/** The number of columns that a month's name covers. */
const LABEL_COLUMN_COUNT = 3;

type GridBand = {
  start: LocalDate;
  columnCount: number;
  rowCount: number;
  monthLabels: { date: LocalDate; column: number }[];
  /** One SVG path for all the cells of each color. */
  pathsByColor: Map<string, string>;
};

type GridOptions = {
  weekStart: WeekStart;
  maxColumnCount: number;
  getCellColor: (date: LocalDate) => string;
};

/** Relative path commands, which start at the left end of a cell's top edge. */
function buildCellOutline(): string {
  const width = COLUMN_WIDTH - CELL_GAP - 2 * CELL_RADIUS;
  const height = ROW_HEIGHT - CELL_GAP - 2 * CELL_RADIUS;
  const buildCorner = (signX: number, signY: number) =>
    `a${CELL_RADIUS} ${CELL_RADIUS} 0 0 1 ${signX * CELL_RADIUS} ${signY * CELL_RADIUS}`;
  return (
    `h${width}${buildCorner(1, 1)}v${height}${buildCorner(-1, 1)}` +
    `h${-width}${buildCorner(-1, -1)}v${-height}${buildCorner(1, -1)}z`
  );
}

const CELL_OUTLINE = buildCellOutline();

function buildCellPath(column: number, row: number): string {
  return `M${column * COLUMN_WIDTH + CELL_RADIUS} ${row * ROW_HEIGHT}${CELL_OUTLINE}`;
}

function listMonthLabels(dates: readonly LocalDate[], range: DateRange): GridBand['monthLabels'] {
  const labels = dates
    .map((date, index) => ({ date, column: Math.floor(index / DAYS_PER_WEEK) }))
    .filter(({ date }) => isInRange(date, range))
    .filter(({ date }, index) => index === 0 || getDayOfMonth(date) === 1);
  const endColumn = Math.ceil(dates.length / DAYS_PER_WEEK) + 1;
  return labels.filter(
    ({ column }, index) => (labels[index + 1]?.column ?? endColumn) - column >= LABEL_COLUMN_COUNT,
  );
}

function buildPathsByColor(
  dates: readonly LocalDate[],
  getColor: (date: LocalDate) => string | null,
  getPath: (index: number) => string,
): GridBand['pathsByColor'] {
  const pathsByColor = new Map<string, string>();
  dates.forEach((date, index) => {
    const color = getColor(date);
    if (color !== null) pathsByColor.set(color, (pathsByColor.get(color) ?? '') + getPath(index));
  });
  return pathsByColor;
}

function buildRowBand(range: DateRange, getCellColor: GridOptions['getCellColor']): GridBand {
  const dates = listDates(range);
  return {
    start: range.start,
    columnCount: DAYS_PER_ROW,
    rowCount: Math.ceil(dates.length / DAYS_PER_ROW),
    monthLabels: [],
    pathsByColor: buildPathsByColor(dates, getCellColor, (index) =>
      buildCellPath(index % DAYS_PER_ROW, Math.floor(index / DAYS_PER_ROW)),
    ),
  };
}

/**
 * Lays a long `range` out with one column a week, in as few equally wide bands as fit. A short one
 * runs left to right in rows, and has no month labels.
 */
export function buildGridBands(
  range: DateRange,
  { weekStart, maxColumnCount, getCellColor }: GridOptions,
): GridBand[] {
  if (countDaysBetween(range.start, range.end) < MIN_DAYS_FOR_WEEK_COLUMNS) {
    return [buildRowBand(range, getCellColor)];
  }
  const dates = listDates({ start: getWeekRange(range.start, weekStart).start, end: range.end });
  const weekCount = Math.ceil(dates.length / DAYS_PER_WEEK);
  const columnCount = Math.ceil(weekCount / Math.ceil(weekCount / maxColumnCount));

  return splitIntoChunks(dates, columnCount * DAYS_PER_WEEK).map((bandDates) => ({
    start: bandDates[0] ?? range.start,
    columnCount,
    rowCount: DAYS_PER_WEEK,
    monthLabels: listMonthLabels(bandDates, range),
    pathsByColor: buildPathsByColor(
      bandDates,
      (date) => (date < range.start ? null : getCellColor(date)),
      (index) => buildCellPath(Math.floor(index / DAYS_PER_WEEK), index % DAYS_PER_WEEK),
    ),
  }));
}
