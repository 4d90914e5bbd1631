import { useRef, useState, type MouseEvent, type PointerEvent } from 'react';

import { useReducedMotion } from '../useReducedMotion';
import type { SwipeSurfaceProps } from './SwipeSurface';

const ACTIVATION_DISTANCE = 12;

/** `offset` is null until the pointer has moved far enough sideways. */
type Drag = { startX: number; startY: number; startOffset: number; offset: number | null };

/** Uses pointer events, which cost nothing to mount, unlike a gesture handler for each row. */
export function SwipeSurface({
  backgroundColor,
  minOffset,
  maxOffset,
  restOffset,
  slideDurationMs,
  onDragStart,
  onDragEnd,
  children,
}: SwipeSurfaceProps) {
  const isMotionReduced = useReducedMotion();
  const [dragOffset, setDragOffset] = useState(0);
  const dragRef = useRef<Drag | null>(null);
  const wasDraggedRef = useRef(false);

  function endDrag(isReleased: boolean) {
    const drag = dragRef.current;
    dragRef.current = null;
    if (drag && drag.offset !== null) onDragEnd(isReleased ? drag.offset : drag.startOffset);
  }

  function handlePointerDown({ button, clientX, clientY }: PointerEvent) {
    wasDraggedRef.current = false;
    if (button === 0 && minOffset < maxOffset)
      dragRef.current = {
        startX: clientX,
        startY: clientY,
        startOffset: restOffset ?? 0,
        offset: null,
      };
  }

  function handlePointerMove(event: PointerEvent) {
    const drag = dragRef.current;
    if (!drag) return;
    const distanceX = event.clientX - drag.startX;
    if (drag.offset === null) {
      const distanceY = Math.abs(event.clientY - drag.startY);
      if (Math.max(Math.abs(distanceX), distanceY) < ACTIVATION_DISTANCE) return;
      if (event.buttons === 0 || distanceY > Math.abs(distanceX)) return endDrag(false);
      wasDraggedRef.current = true;
      event.currentTarget.setPointerCapture(event.pointerId);
      onDragStart();
    }
    drag.offset = Math.min(Math.max(drag.startOffset + distanceX, minOffset), maxOffset);
    setDragOffset(drag.offset);
  }

  // A mouse drag ends with a click. A click from the keyboard has a `detail` of 0.
  function suppressDragClick(event: MouseEvent) {
    if (wasDraggedRef.current && event.detail > 0) event.stopPropagation();
  }

  return (
    <div
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPointerUp={() => endDrag(true)}
      onPointerCancel={() => endDrag(false)}
      onClickCapture={suppressDragClick}
      style={{
        backgroundColor,
        touchAction: 'pan-y pinch-zoom',
        userSelect: 'none',
        transform: `translateX(${restOffset ?? dragOffset}px)`,
        transition:
          restOffset === null || isMotionReduced ? 'none' : `transform ${slideDurationMs}ms`,
      }}
    >
      {children}
    </div>
  );
}
