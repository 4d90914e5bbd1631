import type { LocalDate } from '@domain/dates/localDate';

// All coordinates are relative to the window.

export type Point = { x: number; y: number };

type VerticalRange = { top: number; bottom: number };

type TargetFrame = { date: LocalDate; rect: VerticalRange & { left: number; right: number } };

/** `viewport` is the part of the scroll view that no bar covers. */
export type DropLayout = { viewport: VerticalRange; targets: readonly TargetFrame[] };

const SCROLL_ZONE_HEIGHT = 72;
const MAX_SCROLL_STEP = 14;

export function findDateAt({ viewport, targets }: DropLayout, { x, y }: Point): LocalDate | null {
  if (y < viewport.top || y > viewport.bottom) return null;
  const target = targets.find(
    ({ rect }) => rect.left <= x && x < rect.right && rect.top <= y && y < rect.bottom,
  );
  return target?.date ?? null;
}

/** The distance to scroll in one frame: non-zero only near an edge that hides a target. */
export function getScrollStep({ viewport, targets }: DropLayout, { y }: Point): number {
  const hiddenAbove = Math.max(0, ...targets.map(({ rect }) => viewport.top - rect.top));
  const hiddenBelow = Math.max(0, ...targets.map(({ rect }) => rect.bottom - viewport.bottom));
  if (y < viewport.top + SCROLL_ZONE_HEIGHT && hiddenAbove > 0) {
    return -Math.min(hiddenAbove, MAX_SCROLL_STEP);
  }
  return y > viewport.bottom - SCROLL_ZONE_HEIGHT ? Math.min(hiddenBelow, MAX_SCROLL_STEP) : 0;
}
