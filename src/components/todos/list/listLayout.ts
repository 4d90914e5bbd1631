import type { CardListRef } from '@/shared/components/CardList';
import type { Id } from '@domain/records/ids';
import type { Todo } from '@domain/records/types';

const EDGE_MARGIN = 12;

/** Farther from the viewport, a row's frame may be an estimate. */
const MEASURED_DISTANCE = 150;

/** A long jump can miss its row, because measuring the rows there changes every estimate. */
const MAX_JUMP_COUNT = 4;

export type ListHandle = CardListRef<Todo>;

/** `top` is relative to the top of the list's viewport. */
export type RowFrame = { top: number; height: number };

function findRowIndex(list: ListHandle, todoId: Id | undefined): number {
  const entries = list.props.data ?? [];
  return entries.findIndex((entry) => entry.type === 'row' && entry.item.id === todoId);
}

export function getRowFrame(list: ListHandle, todoId: Id | undefined): RowFrame | null {
  const index = findRowIndex(list, todoId);
  const layout = index >= 0 ? list.getLayout(index) : undefined;
  if (!layout) return null;
  const top = layout.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
  return { top, height: layout.height };
}

/** How far `frame` extends above (negative) or below (positive) the viewport's margins. */
export function getOverflow(list: ListHandle, frame: RowFrame): number {
  if (frame.top < EDGE_MARGIN) return frame.top - EDGE_MARGIN;
  return Math.max(frame.top + frame.height + EDGE_MARGIN - list.getWindowSize().height, 0);
}

export function scrollListBy(list: ListHandle, distance: number): void {
  if (distance === 0) return;
  const offset = Math.max(list.getAbsoluteLastScrollOffset() + distance, 0);
  list.scrollToOffset({ offset, animated: false });
}

/** Scrolls no farther than it must, because the list renders each row that it passes. */
export function revealRow(list: ListHandle | null, todoId: Id, jumpCount = 0): void {
  const frame = list && getRowFrame(list, todoId);
  if (!frame || jumpCount === MAX_JUMP_COUNT) return;

  const overflow = getOverflow(list, frame);
  if (Math.abs(overflow) <= MEASURED_DISTANCE) return scrollListBy(list, overflow);
  void list
    .scrollToIndex({
      index: findRowIndex(list, todoId),
      animated: false,
      viewPosition: overflow > 0 ? 1 : 0,
      viewOffset: Math.sign(overflow) * EDGE_MARGIN,
    })
    .then(() => revealRow(list, todoId, jumpCount + 1));
}
