import { useRef, useState } from 'react';

import { SwipeSurface } from '@/shared/components/SwipeSurface';
import { useReducedMotion } from '@/shared/useReducedMotion';

import { PAGE_SLIDE_DURATION_MS, PAGE_TURN_DISTANCE } from './gridMetrics';
import type { SwipePagerProps } from './SwipePager';

/** Uses pointer events and browser animations, so that the month opens without Reanimated. */
export function SwipePager({ onTurn, children }: SwipePagerProps) {
  const isMotionReduced = useReducedMotion();
  const pageRef = useRef<HTMLDivElement>(null);
  const [phase, setPhase] = useState<'dragging' | 'released' | 'turned'>('released');

  function finishDrag(distance: number) {
    if (Math.abs(distance) < PAGE_TURN_DISTANCE) return setPhase('released');
    const step = distance < 0 ? 1 : -1;
    setPhase('turned');
    onTurn(step);
    pageRef.current?.animate(
      { transform: [`translateX(${step * PAGE_TURN_DISTANCE}px)`, 'none'] },
      { duration: isMotionReduced ? 0 : PAGE_SLIDE_DURATION_MS, easing: 'ease-out' },
    );
  }

  return (
    <SwipeSurface
      minOffset={-Infinity}
      maxOffset={Infinity}
      restOffset={phase === 'dragging' ? null : 0}
      slideDurationMs={phase === 'turned' ? 0 : PAGE_SLIDE_DURATION_MS}
      onDragStart={() => setPhase('dragging')}
      onDragEnd={finishDrag}
    >
      <div ref={pageRef}>{children}</div>
    </SwipeSurface>
  );
}
