import { useId } from 'react';
import { Defs, LinearGradient, Path, RadialGradient, Stop, type PathProps } from 'react-native-svg';

import type { ArtPalette } from '@/theme/artPalettes';

import type { Gradient, Shape } from './shapes';

type ShapeLayersProps = { shapes: readonly Shape[]; palette: ArtPalette; strokeScale?: number };

/** Draws `shapes` inside an `Svg`. */
export function ShapeLayers({ shapes, palette, strokeScale = 1 }: ShapeLayersProps) {
  // On the web, ids are global and a gradient inside a hidden screen paints nothing.
  const idPrefix = useId();

  function resolveFill({ fill }: Shape, index: number): string {
    if (fill === undefined) return 'none';
    return typeof fill === 'string' ? palette[fill] : `url(#${idPrefix}-${index})`;
  }

  function getStrokeProps({ stroke, strokeWidth = 0, opacity }: Shape): PathProps {
    if (stroke === undefined) return {};
    return {
      stroke: palette[stroke],
      strokeOpacity: opacity,
      strokeWidth: strokeWidth * strokeScale,
      strokeLinecap: 'round',
      strokeLinejoin: 'round',
    };
  }

  return (
    <>
      <Defs>
        {shapes.map(({ fill }, index) =>
          typeof fill === 'object' ? renderGradient(`${idPrefix}-${index}`, fill, palette) : null,
        )}
      </Defs>
      {shapes.map((shape, index) => (
        <Path
          key={index}
          d={shape.path}
          fill={resolveFill(shape, index)}
          fillOpacity={shape.opacity}
          {...getStrokeProps(shape)}
        />
      ))}
    </>
  );
}

function renderGradient(id: string, gradient: Gradient, palette: ArtPalette) {
  const stops = gradient.stops.map(([offset, tone, opacity]) => (
    <Stop key={offset} offset={offset} stopColor={palette[tone]} stopOpacity={opacity} />
  ));

  if (gradient.kind === 'vertical') {
    return (
      <LinearGradient
        key={id}
        id={id}
        gradientUnits="userSpaceOnUse"
        x1={0}
        x2={0}
        y1={gradient.top}
        y2={gradient.bottom}
      >
        {stops}
      </LinearGradient>
    );
  }
  const [x, y] = gradient.center;
  return (
    <RadialGradient
      key={id}
      id={id}
      gradientUnits="userSpaceOnUse"
      cx={x}
      cy={y}
      r={gradient.radius}
    >
      {stops}
    </RadialGradient>
  );
}
