import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, G, Path, RadialGradient, Stop, Svg } from 'react-native-svg';

import { ART_PALETTES } from '@/theme/artPalettes';
import { groupBy } from '@domain/collections';
import { getDistance } from '@domain/goals/starPositions';
import type { VisionColor } from '@domain/records/constants';
import type { Goal } from '@domain/records/types';

import { connectPoints } from './connectPoints';
import { GLOW_STOPS, traceLine, traceStar, type Point } from '../shapes';

/** `center` and `radius` are in points. */
export type Star = { goal: Goal; color: VisionColor; center: Point; radius: number };

const GLOW_RADIUS_RATIO = 3.4;
const MAX_GLOW_RADIUS = 54;

/** A sky with more stars than this draws fainter lines. */
const SPARSE_STAR_COUNT = 40;

export function getGlowRadius({ radius }: Star): number {
  return Math.min(radius * GLOW_RADIUS_RATIO, MAX_GLOW_RADIUS);
}

/** Leaves `gap` free at both ends, and nothing of an edge that is too short for that. */
function traceEdge([from, to]: [Point, Point], gap: number): string {
  const gapShare = gap / getDistance(from, to);
  const interpolate = (share: number): Point => [
    from[0] + (to[0] - from[0]) * share,
    from[1] + (to[1] - from[1]) * share,
  ];
  return gapShare < 0.5 ? traceLine([interpolate(gapShare), interpolate(1 - gapShare)]) : '';
}

/** Visions may share a color, so lines join the stars of each vision separately. */
function traceConstellations(stars: readonly Star[]): string {
  const gap = Math.min(...stars.map(({ radius }) => radius));
  return [...groupBy(stars, ({ goal }) => goal.vision_id).values()]
    .flatMap((visionStars) => connectPoints(visionStars.map(({ center }) => center)))
    .map((edge) => traceEdge(edge, gap))
    .join('');
}

type ConstellationsProps = { stars: readonly Star[] };

/** Fills its parent, whose top left corner is the origin of `stars`. */
export function Constellations({ stars }: ConstellationsProps) {
  const idPrefix = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        {[...groupBy(stars, (star) => star.color)].map(([color, colorStars]) => {
          const palette = ART_PALETTES[color];
          return (
            <G key={color}>
              <Defs>
                <RadialGradient id={`${idPrefix}-${color}`}>
                  {GLOW_STOPS.map(([offset, tone, opacity]) => (
                    <Stop
                      key={offset}
                      offset={offset}
                      stopColor={palette[tone]}
                      stopOpacity={opacity}
                    />
                  ))}
                </RadialGradient>
              </Defs>
              <Path
                d={traceConstellations(colorStars)}
                stroke={palette.tint}
                strokeOpacity={stars.length > SPARSE_STAR_COUNT ? 0.3 : 0.6}
                strokeWidth={0.9}
                strokeLinecap="round"
              />
              {colorStars.map((star) => (
                <Circle
                  key={star.goal.id}
                  cx={star.center[0]}
                  cy={star.center[1]}
                  r={getGlowRadius(star)}
                  fill={`url(#${idPrefix}-${color})`}
                />
              ))}
              <Path
                d={colorStars.map(({ center, radius }) => traceStar(center, radius)).join('')}
                fill={palette.light}
              />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
