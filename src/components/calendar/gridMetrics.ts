import { sizes, spacing } from '@/theme/tokens';
import { MAX_GRID_FONT_SCALE, typography } from '@/theme/typography';

export const DAY_NUMBER_SIZES = { regular: 32, small: 24 } as const;

/** Two rows of controls, at the default text size. */
export const HEADER_HEIGHT = spacing.md + 2 * sizes.touchTarget;

export const WEEKDAY_ROW_HEIGHT = 32;

/** Months of four, five and six weeks share this height, so nothing below the grid moves. */
export const MONTH_HEIGHT = 312;

export const MIN_FULL_MONTH_HEIGHT = 480;

export const TITLE_GAP = 2;

export function getTitleLineHeight(fontScale: number): number {
  return Math.ceil(typography.caption.lineHeight * Math.min(fontScale, MAX_GRID_FONT_SCALE)) + 1;
}

export function countTitleLines(cellHeight: number, lineHeight: number): number {
  const freeHeight = cellHeight - DAY_NUMBER_SIZES.small - spacing.xs;
  return Math.floor(freeHeight / (lineHeight + TITLE_GAP));
}
