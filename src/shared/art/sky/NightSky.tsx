import { weakMapMemoize } from '@reduxjs/toolkit';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Svg } from 'react-native-svg';

import { NIGHT_SKY_PALETTE } from '@/theme/artPalettes';
import { sizes } from '@/theme/tokens';
import { createRandom, type Random } from '@domain/random';

import { createNoise } from '../noise';
import { ShapeLayers } from '../ShapeLayers';
import { createFade, createGlow, traceDots, tracePolygon, type Point, type Shape } from '../shapes';

// The drawing is in points, with its origin at the bottom center. A smaller container crops it.
const HALF_WIDTH = sizes.contentMaxWidth / 2;
const HEIGHT = 640;
const VIEW_BOX = `${-HALF_WIDTH} ${-HEIGHT} ${2 * HALF_WIDTH} ${HEIGHT}`;

const RIDGE_STEP = 3;

/** The approximate height of the farthest ridge. */
export const HORIZON_HEIGHT = 66;

function traceRidge(getHeight: (x: number) => number): string {
  const skyline: Point[] = [];
  for (let x = -HALF_WIDTH; x < HALF_WIDTH + RIDGE_STEP; x += RIDGE_STEP) {
    skyline.push([x, -getHeight(x)]);
  }
  return tracePolygon([[-HALF_WIDTH, 1], ...skyline, [HALF_WIDTH, 1]]);
}

function traceScatteredDots(random: Random, length: number): string {
  return traceDots(
    Array.from({ length }, () => [random(-HALF_WIDTH, HALF_WIDTH), random(-HEIGHT, -70)]),
  );
}

function getGalaxyY(x: number): number {
  return -150 - x * 0.26;
}

function traceGalaxyDots(random: Random, length: number): string {
  return traceDots(
    Array.from({ length }, () => {
      const x = random(-190, 190) + random(-190, 190);
      return [x, getGalaxyY(x) + random(-24, 24) + random(-24, 24)];
    }),
  );
}

const getShapes = weakMapMemoize((): Shape[] => {
  const random = createRandom('night-sky');
  const farNoise = createNoise(random, 70);
  const middleNoise = createNoise(random, 90);
  const crestNoise = createNoise(random, 34);
  const nearNoise = createNoise(random, 150);
  return [
    ...[-150, -60, 30, 120].map((x) => ({ ...createGlow([x, getGalaxyY(x)], 120), opacity: 0.13 })),
    { path: traceGalaxyDots(random, 520), stroke: 'light', strokeWidth: 0.7, opacity: 0.26 },
    { path: traceScatteredDots(random, 560), stroke: 'light', strokeWidth: 0.9, opacity: 0.36 },
    { path: traceScatteredDots(random, 130), stroke: 'light', strokeWidth: 1.5, opacity: 0.6 },
    {
      path: traceRidge((x) => 60 + 20 * farNoise(x) - 16 * Math.abs(crestNoise(x))),
      fill: createFade(-HORIZON_HEIGHT, 30, 'far', 'haze'),
    },
    {
      path: traceRidge((x) => 38 + 18 * middleNoise(x) - 9 * Math.abs(crestNoise(-x))),
      fill: createFade(-44, 30, 'middle', 'far'),
    },
    {
      path: traceRidge((x) => 17 + 16 * nearNoise(x)),
      fill: createFade(-30, -4, 'near', 'shadow'),
    },
  ];
});

/** An open sky over low ridges, behind `children`. Its top and bottom match the dark page. */
export function NightSky({ style, children, ...props }: ViewProps) {
  const { shadow, sky, far, haze } = NIGHT_SKY_PALETTE;
  return (
    <View style={[styles.frame, style]} {...props}>
      <LinearGradient
        colors={[shadow, sky, far, haze]}
        locations={[0, 0.46, 0.7, 0.88]}
        style={styles.gradient}
      />
      <View aria-hidden style={styles.drawing}>
        <Svg width="100%" height={HEIGHT} viewBox={VIEW_BOX} preserveAspectRatio="xMidYMax slice">
          <ShapeLayers shapes={getShapes()} palette={NIGHT_SKY_PALETTE} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: NIGHT_SKY_PALETTE.shadow },
  // It ends behind the nearest ridge, or a fractional height would show it as a line below that.
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, bottom: 2 },
  drawing: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
