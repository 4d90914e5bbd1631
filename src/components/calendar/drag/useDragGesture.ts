import { useEffect, useEffectEvent, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { suppressReleaseClick } from '@/shared/suppressReleaseClick';
import type { CalendarItem } from '@domain/calendar/items';
import { isMovable, type TrayItem } from '@domain/calendar/placement';
import type { LocalDate } from '@domain/dates/localDate';

import { useDragControls } from './DragContext';
import type { Point } from './hitTesting';

const LONG_PRESS_DURATION_MS = 300;

export type DraggableItem = CalendarItem | TrayItem;

/**
 * The gesture of a view that shows `items` in a column, `itemHeight` apart. A long press starts a
 * drag of the item under the finger, if that item can move.
 */
export function useDragGesture(
  items: readonly (DraggableItem | undefined)[],
  sourceDate: LocalDate | null,
  itemHeight = Infinity,
) {
  const { pointer, startDrag, endDrag } = useDragControls();
  const [draggedKey, setDraggedKey] = useState<string | null>(null);
  const hasDraggedItem = items.some((item) => item?.key === draggedKey);

  function handleStart(offsetY: number) {
    const item = items[Math.floor(Math.max(offsetY, 0) / itemHeight)];
    if (!item || !isMovable(item)) return;
    suppressReleaseClick();
    setDraggedKey(item.key);
    startDrag({ item, sourceDate });
  }

  function handleEnd(dropPoint: Point | null) {
    setDraggedKey(null);
    endDrag(dropPoint);
  }

  // A sync can remove the item during the drag, and an unmounted gesture reports no end.
  const cancelDrag = useEffectEvent(() => endDrag(null));
  useEffect(() => (hasDraggedItem ? () => cancelDrag() : undefined), [hasDraggedItem]);

  const gesture = Gesture.Pan()
    .enabled(items.some((item) => item && isMovable(item)))
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .onStart(({ absoluteX, absoluteY, y }) => {
      pointer.set({ x: absoluteX, y: absoluteY });
      scheduleOnRN(handleStart, y);
    })
    .onUpdate(({ absoluteX: x, absoluteY: y }) => pointer.set({ x, y }))
    .onEnd(({ absoluteX: x, absoluteY: y }, isReleased) =>
      scheduleOnRN(handleEnd, isReleased ? { x, y } : null),
    );

  return { gesture, draggedKey };
}
