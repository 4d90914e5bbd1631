import type { Gradient, Shape } from '@/shared/art/shapes';
import type { ArtPalette } from '@/theme/artPalettes';

function serializeGradient(id: string, gradient: Gradient, palette: ArtPalette): string {
  const stops = gradient.stops
    .map(
      ([offset, tone, opacity]) =>
        `<stop offset="${offset}" stop-color="${palette[tone]}" stop-opacity="${opacity}"/>`,
    )
    .join('');
  const attributes = `id="${id}" gradientUnits="userSpaceOnUse"`;

  if (gradient.kind === 'vertical') {
    return `<linearGradient ${attributes} x2="0" y1="${gradient.top}" y2="${gradient.bottom}">${stops}</linearGradient>`;
  }
  const [x, y] = gradient.center;
  return `<radialGradient ${attributes} cx="${x}" cy="${y}" r="${gradient.radius}">${stops}</radialGradient>`;
}

function serializeShape(shape: Shape, palette: ArtPalette): string {
  const { path, fill, stroke, strokeWidth = 0, opacity = 1 } = shape;
  const serializePath = (paint: string) =>
    `<path d="${path}" fill="${paint}" opacity="${opacity}" stroke="${stroke ? palette[stroke] : 'none'}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;

  if (typeof fill !== 'object') return serializePath(fill ? palette[fill] : 'none');
  const id = crypto.randomUUID();
  return serializeGradient(id, fill, palette) + serializePath(`url(#${id})`);
}

/** The SVG markup of what `ShapeLayers` renders in the app. */
export function serializeShapes(shapes: readonly Shape[], palette: ArtPalette): string {
  return shapes.map((shape) => serializeShape(shape, palette)).join('');
}
