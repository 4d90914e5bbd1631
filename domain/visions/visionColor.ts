import { VISION_COLORS, type VisionColor } from '../records/constants';
import type { Vision } from '../records/types';

/** Gold for an unknown color or a missing vision. */
export function getVisionColor(vision: Pick<Vision, 'color'> | undefined): VisionColor {
  return VISION_COLORS.find((color) => color === vision?.color) ?? 'gold';
}

/** The first color that none of `visions` has, or gold if all are taken. */
export function suggestVisionColor(visions: readonly Pick<Vision, 'color'>[]): VisionColor {
  const usedColors = new Set(visions.map(getVisionColor));
  return VISION_COLORS.find((color) => !usedColors.has(color)) ?? 'gold';
}
