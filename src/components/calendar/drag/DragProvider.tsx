import { useEffect, useEffectEvent, useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useMoveItem } from '@/hooks/calendar/useMoveItem';
import { playHaptic } from '@/shared/haptics';
import { useBottomInset } from '@/shared/useBottomInset';
import { getMovableTitle, type PendingMove } from '@domain/calendar/placement';
import type { LocalDate } from '@domain/dates/localDate';

import { DragControlsContext, DragStateContext, type DragState } from './DragContext';
import { DragPreview } from './DragPreview';
import { findDateAt, getScrollStep, type DropLayout, type Point } from './hitTesting';
import { useTouchScrollLock } from './useTouchScrollLock';

const FRAME_INTERVAL_MS = 16;

type DragProviderProps = {
  scrollRef: RefObject<ScrollView | null>;
  /** A view at the top of the scroll view's content. Its position gives the scroll offset. */
  contentRef: RefObject<View | null>;
  children: ReactNode;
};

/** Moves the item of a `Draggable` to the date of the `DropTarget` on which it is released. */
export function DragProvider({ scrollRef, contentRef, children }: DragProviderProps) {
  const moveItem = useMoveItem();
  const bottomInset = useBottomInset();
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const rootRef = useRef<View>(null);
  const targetsRef = useRef(new Map<View, LocalDate>());
  // Not read from `drag`, so that the controls, and with them every `Draggable`, stay unchanged.
  const moveRef = useRef<PendingMove | null>(null);
  const [drag, setDrag] = useState<(DragState & { origin: Point }) | null>(null);
  const isDragging = drag !== null;
  useTouchScrollLock(isDragging);

  function measureLayout(): DropLayout {
    const scrollRect = scrollRef.current?.getNativeScrollRef()?.getBoundingClientRect();
    return {
      viewport: { top: scrollRect?.top ?? 0, bottom: (scrollRect?.bottom ?? 0) - bottomInset },
      targets: Array.from(targetsRef.current, ([view, date]) => ({
        date,
        rect: view.getBoundingClientRect(),
      })),
    };
  }

  const trackPointer = useEffectEvent(() => {
    const layout = measureLayout();
    const scrollStep = getScrollStep(layout, pointer.get());
    if (scrollStep !== 0 && contentRef.current) {
      const offset = layout.viewport.top - contentRef.current.getBoundingClientRect().top;
      scrollRef.current?.scrollTo({ y: offset + scrollStep, animated: false });
    }

    const hoveredDate = findDateAt(layout, pointer.get());
    if (hoveredDate === drag?.hoveredDate) return;
    if (hoveredDate !== null) playHaptic('selection');
    setDrag((current) => current && { ...current, hoveredDate });
  });

  // A timer, because scrolling must continue while the finger rests at an edge.
  useEffect(() => {
    if (!isDragging) return;
    const timer = setInterval(() => trackPointer(), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isDragging]);

  function startDrag(move: PendingMove) {
    if (!rootRef.current) return;
    const { left, top } = rootRef.current.getBoundingClientRect();
    playHaptic('impact');
    moveRef.current = move;
    setDrag({ move, hoveredDate: null, origin: { x: left, y: top } });
  }

  function endDrag(dropPoint: Point | null) {
    const date = dropPoint && findDateAt(measureLayout(), dropPoint);
    if (moveRef.current && date) moveItem(moveRef.current, date);
    moveRef.current = null;
    setDrag(null);
  }

  function registerTarget(date: LocalDate, view: View) {
    targetsRef.current.set(view, date);
    return () => void targetsRef.current.delete(view);
  }

  return (
    <View ref={rootRef} collapsable={false} style={styles.root}>
      <DragControlsContext value={{ pointer, startDrag, endDrag, registerTarget }}>
        <DragStateContext value={drag}>{children}</DragStateContext>
      </DragControlsContext>
      {drag && (
        <DragPreview
          title={getMovableTitle(drag.move.item)}
          pointer={pointer}
          origin={drag.origin}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
