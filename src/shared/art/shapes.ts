import type { ArtTone } from '@/theme/artPalettes';

export type Point = readonly [x: number, y: number];

type GradientStop = readonly [offset: number, tone: ArtTone, opacity: number];

/** Coordinates are in the units of the drawing, not of the shape's bounding box. */
export type Gradient = { stops: readonly GradientStop[] } & (
  | { kind: 'vertical'; top: number; bottom: number }
  | { kind: 'radial'; center: Point; radius: number }
);

/** One SVG path. Paints are tones, so that the same geometry serves every palette. */
export type Shape = {
  path: string;
  fill?: ArtTone | Gradient;
  stroke?: ArtTone;
  strokeWidth?: number;
  opacity?: number;
};

export function formatPoint([x, y]: Point): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

export function traceLine(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join(' ')}`;
}

export function tracePolygon(points: readonly Point[]): string {
  return `${traceLine(points)}Z`;
}

/** Stroke the result with round caps. One path then draws any number of dots. */
export function traceDots(points: readonly Point[]): string {
  return points.map((point) => `M${formatPoint(point)}h.01`).join('');
}

export function traceEllipse([x, y]: Point, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${formatPoint([x - radiusX, y])}${arc} ${radiusX * 2} 0${arc} ${-radiusX * 2} 0Z`;
}

/** The four-point star of the app's mark. */
export function traceStar([x, y]: Point, radius: number): string {
  const formatOffset = (offsetX: number, offsetY: number) =>
    formatPoint([x + offsetX * radius, y + offsetY * radius]);
  return [
    `M${formatOffset(0, -1)}`,
    `Q${formatOffset(0.1, -0.12)} ${formatOffset(0.8, 0)}`,
    `Q${formatOffset(0.1, 0.12)} ${formatOffset(0, 1)}`,
    `Q${formatOffset(-0.1, 0.12)} ${formatOffset(-0.8, 0)}`,
    `Q${formatOffset(-0.1, -0.12)} ${formatOffset(0, -1)}Z`,
  ].join('');
}

export function createFade(top: number, bottom: number, from: ArtTone, to: ArtTone): Gradient {
  return {
    kind: 'vertical',
    top,
    bottom,
    stops: [
      [0, from, 1],
      [1, to, 1],
    ],
  };
}

export function createFadeOut(top: number, bottom: number, tone: ArtTone): Gradient {
  return {
    kind: 'vertical',
    top,
    bottom,
    stops: [
      [0, tone, 1],
      [1, tone, 0],
    ],
  };
}

export const GLOW_STOPS: readonly GradientStop[] = [
  [0, 'tint', 0.95],
  [0.16, 'tint', 0.6],
  [0.38, 'tint', 0.26],
  [0.68, 'tint', 0.07],
  [1, 'tint', 0],
];

export function createGlow(center: Point, radius: number): Shape {
  return {
    path: traceEllipse(center, radius),
    fill: { kind: 'radial', center, radius, stops: GLOW_STOPS },
  };
}
