import type { FlexAlignType } from 'react-native';

import type { Star } from '@/shared/art/sky/Constellations';
import { sizes, spacing } from '@/theme/tokens';
import { sumBy } from '@domain/collections';

const FULL_WIDTH = 216;
const REDUCED_WIDTHS = [192, 168, 144, 120];
const FRAME_HEIGHT = sizes.touchTarget;
/** The visible part of a frame, at the largest font scale. */
const PLATE_HEIGHT = 34;

type StarShape = Pick<Star, 'center' | 'radius'>;

/** The area that a long label takes, and the edge that a shorter one keeps to. */
type Frame = {
  left: number;
  top: number;
  width: number;
  height: number;
  alignItems: FlexAlignType;
};

/** The frames of `width` beside, below, above and diagonal to `star`, in order of preference. */
function listFrames({ center: [x, y], radius }: StarShape, width: number): Frame[] {
  const size = { width, height: FRAME_HEIGHT };
  const gap = radius + spacing.xs;
  const outerTops = [y + radius, y - radius - FRAME_HEIGHT];
  const listSideFrames = (top: number, offset: number): Frame[] => [
    { ...size, left: x + offset, top, alignItems: 'flex-start' },
    { ...size, left: x - offset - width, top, alignItems: 'flex-end' },
  ];
  return [
    ...listSideFrames(y - FRAME_HEIGHT / 2, gap),
    ...outerTops.map((top): Frame => ({ ...size, left: x - width / 2, top, alignItems: 'center' })),
    ...[-spacing.lg, 0, gap].flatMap((offset) =>
      outerTops.flatMap((top) => listSideFrames(top, offset)),
    ),
  ];
}

/** How far `star` reaches into the plate of `frame`, or 0 if it is outside. */
function getOverlapDepth({ left, top, width, height }: Frame, star: StarShape): number {
  const [x, y] = star.center;
  const depthX = width / 2 - Math.abs(left + width / 2 - x);
  const depthY = PLATE_HEIGHT / 2 - Math.abs(top + height / 2 - y);
  return Math.max(0, Math.min(depthX, depthY) + star.radius);
}

/**
 * The widest frame around `star` that fits `skyWidth` and covers none of `otherStars`. In a sky
 * too dense for that, the full-width frame that covers them least.
 */
export function placeLabel(
  star: StarShape,
  otherStars: readonly StarShape[],
  skyWidth: number,
): Frame {
  function getCost(frame: Frame): number {
    if (frame.left < 0 || frame.top < 0 || frame.left + frame.width > skyWidth) return Infinity;
    return sumBy(otherStars, (otherStar) => getOverlapDepth(frame, otherStar));
  }

  const fullFrames = listFrames(star, FULL_WIDTH);
  const reducedFrames = REDUCED_WIDTHS.flatMap((width) => listFrames(star, width));
  return (
    [...fullFrames, ...reducedFrames].find((frame) => getCost(frame) === 0) ??
    fullFrames.reduce((best, frame) => (getCost(frame) < getCost(best) ? frame : best))
  );
}
