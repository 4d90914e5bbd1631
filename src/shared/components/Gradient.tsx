import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

const POINTS = {
  bottom: { start: { x: 0, y: 0 }, end: { x: 0, y: 1 } },
  right: { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } },
  left: { start: { x: 1, y: 0 }, end: { x: 0, y: 0 } },
};

export type GradientProps = ViewProps & {
  colors: readonly [string, string, ...string[]];
  /** The position of each color, 0–1. They are evenly spaced by default. */
  locations?: readonly [number, number, ...number[]];
  /** The side that has the last color. */
  to?: keyof typeof POINTS;
};

export function Gradient({ to = 'bottom', ...props }: GradientProps) {
  return <LinearGradient {...POINTS[to]} {...props} />;
}
