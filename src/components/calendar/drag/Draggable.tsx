import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { suppressReleaseClick } from '@/shared/suppressReleaseClick';
import { opacity } from '@/theme/tokens';
import type { CalendarItem } from '@domain/calendar/items';
import { isMovable, type TrayItem } from '@domain/calendar/placement';
import type { LocalDate } from '@domain/dates/localDate';

import { useDragControls } from './DragContext';
import type { Point } from './hitTesting';

const LONG_PRESS_DURATION_MS = 300;

type DraggableProps = {
  item: CalendarItem | TrayItem;
  /** Null in the tray. */
  sourceDate: LocalDate | null;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** Starts a drag after a long press, if `item` can move. */
export function Draggable({ item, sourceDate, style, children }: DraggableProps) {
  const { pointer, startDrag, endDrag } = useDragControls();
  const [isDragged, setIsDragged] = useState(false);

  function handleStart() {
    if (!isMovable(item)) return;
    suppressReleaseClick();
    setIsDragged(true);
    startDrag({ item, sourceDate });
  }

  function handleEnd(dropPoint: Point | null) {
    setIsDragged(false);
    endDrag(dropPoint);
  }

  // A sync can remove the item during the drag, and an unmounted gesture reports no end.
  const cancelOwnDrag = useEffectEvent(() => {
    if (isDragged) endDrag(null);
  });
  useEffect(() => () => cancelOwnDrag(), []);

  const pan = Gesture.Pan()
    .enabled(isMovable(item))
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .onStart(({ absoluteX: x, absoluteY: y }) => {
      pointer.set({ x, y });
      scheduleOnRN(handleStart);
    })
    .onUpdate(({ absoluteX: x, absoluteY: y }) => pointer.set({ x, y }))
    .onEnd(({ absoluteX: x, absoluteY: y }, isReleased) =>
      scheduleOnRN(handleEnd, isReleased ? { x, y } : null),
    );

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={[style, isDragged && styles.dragged]}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ dragged: { opacity: opacity.disabled } });
