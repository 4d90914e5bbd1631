import { splitIntoChunks } from '@domain/collections';
import {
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
const ROW_HEIGHT = 14;
export const CELL_GAP = 3;
const CELL_RADIUS = 3;
export const GRID_HEIGHT = DAYS_PER_WEEK * ROW_HEIGHT - CELL_GAP;

/** The number of columns that a month's name covers. */
const LABEL_COLUMN_COUNT = 3;

type GridBand = {
  start: LocalDate;
  columnCount: number;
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

/** Lays `range` out with one column a week, in as few equally wide bands as fit. */
export function buildGridBands(
  range: DateRange,
  { weekStart, maxColumnCount, getCellColor }: GridOptions,
): GridBand[] {
  const dates = listDates({ start: getWeekRange(range.start, weekStart).start, end: range.end });
  const weekCount = Math.ceil(dates.length / DAYS_PER_WEEK);
  const columnCount = Math.ceil(weekCount / Math.ceil(weekCount / maxColumnCount));

  return splitIntoChunks(dates, columnCount * DAYS_PER_WEEK).map((bandDates) => {
    const pathsByColor = new Map<string, string>();
    bandDates.forEach((date, index) => {
      if (date < range.start) return;
      const color = getCellColor(date);
      const cellPath = buildCellPath(Math.floor(index / DAYS_PER_WEEK), index % DAYS_PER_WEEK);
      pathsByColor.set(color, (pathsByColor.get(color) ?? '') + cellPath);
    });
    const monthLabels = listMonthLabels(bandDates, range);
    return { start: bandDates[0] ?? range.start, columnCount, monthLabels, pathsByColor };
  });
}
