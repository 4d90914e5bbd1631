import { createContext, use } from 'react';
import type { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { PendingMove } from '@domain/calendar/placement';
import type { LocalDate } from '@domain/dates/localDate';

import type { Point } from './hitTesting';

type DragControls = {
  /** The position of the finger in the window. */
  pointer: SharedValue<Point>;
  startDrag: (move: PendingMove) => void;
  /** A null `dropPoint` cancels the drag. */
  endDrag: (dropPoint: Point | null) => void;
  /** Returns a function that unregisters `view`. */
  registerTarget: (date: LocalDate, view: View) => () => void;
};

export type DragState = { move: PendingMove; hoveredDate: LocalDate | null };

export const DragControlsContext = createContext<DragControls | null>(null);

/** Null while nothing is dragged. */
export const DragStateContext = createContext<DragState | null>(null);

export function useDragControls(): DragControls {
  const controls = use(DragControlsContext);
  if (!controls) throw new Error('useDragControls must be called inside DragProvider.');
  return controls;
}
