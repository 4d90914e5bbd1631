import { createContext, use } from 'react';

import type { CalendarLayer } from '@domain/calendar/dayContents';
import type { LocalDate } from '@domain/dates/localDate';

export type GridState = {
  /** Null on the pages beside the current one. */
  selectedDate: LocalDate | null;
  hiddenLayers: readonly CalendarLayer[];
  /** The lines of titles that fit in a cell. Null draws dots instead. */
  titleLineCount: number | null;
  titleLineHeight: number;
  onSelect: (date: LocalDate) => void;
};

/** Reaches the cells past the library's grid, which therefore renders only once. */
export const GridContext = createContext<GridState | null>(null);

export function useGridState(): GridState {
  const grid = use(GridContext);
  if (!grid) throw new Error('useGridState must be called inside GridContext.');
  return grid;
}
