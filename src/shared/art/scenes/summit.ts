import type { Random } from '@domain/random';

import { createNoise } from '../noise';
import { createFade, createFadeOut, tracePolygon, type Point } from '../shapes';
import { getBellHeight, sampleProfile, traceRidge, type Landscape } from './terrain';

const PEAK_Y = 29;

export const SUMMIT_STAR_Y = PEAK_Y - 7;

/** A lit face that hangs from the skyline between `fromX` and `toX`. */
function traceFace(random: Random, getY: (x: number) => number, fromX: number, toX: number) {
  const skyline = sampleProfile(getY, Math.min(fromX, toX), Math.max(fromX, toX));
  const direction = Math.sign(toX - fromX);
  const spur = Array.from({ length: 10 }, (_, index): Point => {
    const depth = (index + 1) * 5;
    return [
      fromX + direction * depth * 0.36 + random(-1, 1) * (1 + depth / 14),
      getY(fromX) + depth,
    ];
  });
  return tracePolygon(direction > 0 ? [...skyline, ...spur.reverse()] : [...skyline, ...spur]);
}

export function buildSummit(random: Random): Landscape {
  const farNoise = createNoise(random, 44);
  const middleNoise = createNoise(random, 52);
  const peakNoise = createNoise(random, 13);
  const nearNoise = createNoise(random, 48);
  const leftSpread = random(44, 60);
  const rightSpread = random(44, 60);

  function getPeakY(x: number): number {
    const descent = 1 - Math.exp(-Math.abs(x) / (x < 0 ? leftSpread : rightSpread));
    return PEAK_Y + 76 * descent + peakNoise(x) * Math.min(Math.abs(x) / 2.5, 4.5);
  }

  return {
    starY: SUMMIT_STAR_Y,
    trailEndY: PEAK_Y + 1,
    shapes: [
      {
        path: traceRidge((x) => 43 + 30 * Math.abs(farNoise(x))),
        fill: createFade(40, 84, 'far', 'haze'),
        opacity: 0.85,
      },
      {
        path: traceRidge((x) => 60 + 26 * Math.abs(middleNoise(x))),
        fill: createFade(56, 98, 'middle', 'far'),
      },
      { path: traceRidge(getPeakY), fill: createFade(PEAK_Y, 92, 'middle', 'near') },
      {
        path: traceFace(random, getPeakY, 0, 56),
        fill: createFadeOut(PEAK_Y, 76, 'haze'),
        opacity: 0.75,
      },
      { path: traceFace(random, getPeakY, -9, -48), fill: createFadeOut(PEAK_Y, 74, 'far') },
      {
        path: traceRidge((x) => 85 + 11 * nearNoise(x) + 22 * getBellHeight(x, 46)),
        fill: createFade(72, 100, 'near', 'shadow'),
      },
    ],
  };
}
