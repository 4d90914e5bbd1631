import type { FlexAlignType } from 'react-native';

import type { Star } from '@/shared/art/sky/Constellations';
import { sizes, spacing } from '@/theme/tokens';

const FULL_WIDTH = 216;
const REDUCED_WIDTHS = [192, 168, 144, 120];
const FRAME_HEIGHT = sizes.touchTarget;
/** The visible part of a frame, at the largest font scale. */
const PLATE_HEIGHT = 34;

export type SkySize = { width: number; height: number };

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

function coversStar({ left, top, width, height }: Frame, { center, radius }: StarShape): boolean {
  const [x, y] = center;
  return (
    Math.abs(left + width / 2 - x) < width / 2 + radius &&
    Math.abs(top + height / 2 - y) < PLATE_HEIGHT / 2 + radius
  );
}

/** The frame on the horizon, where there are no stars, as nearly below `star` as fits. */
function getHorizonFrame({ center: [x] }: StarShape, skySize: SkySize): Frame {
  const maxLeft = skySize.width - FULL_WIDTH - spacing.md;
  return {
    left: Math.min(Math.max(x - FULL_WIDTH / 2, spacing.md), maxLeft),
    top: skySize.height - FRAME_HEIGHT,
    width: FULL_WIDTH,
    height: FRAME_HEIGHT,
    alignItems: 'center',
  };
}

/**
 * The widest frame around `star` that fits `skySize` and covers none of `otherStars`. In a sky too
 * dense for that, a frame on the horizon.
 */
export function placeLabel(
  star: StarShape,
  otherStars: readonly StarShape[],
  skySize: SkySize,
): Frame {
  function isFree(frame: Frame): boolean {
    if (frame.left < 0 || frame.top < 0 || frame.left + frame.width > skySize.width) return false;
    return !otherStars.some((otherStar) => coversStar(frame, otherStar));
  }

  const frames = [FULL_WIDTH, ...REDUCED_WIDTHS].flatMap((width) => listFrames(star, width));
  return frames.find(isFree) ?? getHorizonFrame(star, skySize);
}
