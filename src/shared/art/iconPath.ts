import type { LucideIconData, LucideIconNode } from '@lucide/icons';
import { weakMapMemoize } from '@reduxjs/toolkit';

import { traceEllipse, type Point } from './shapes';

function traceRoundedRectangle([x, y]: Point, width: number, height: number, radius: number) {
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${x + radius} ${y}`,
    `H${x + width - radius}${arc} ${radius} ${radius}`,
    `V${y + height - radius}${arc} ${-radius} ${radius}`,
    `H${x + radius}${arc} ${-radius} ${-radius}`,
    `V${y + radius}${arc} ${radius} ${-radius}Z`,
  ].join('');
}

function traceElement([tagName, attributes]: LucideIconNode): string {
  const getNumber = (name: string) => Number(attributes[name] ?? 0);
  switch (tagName) {
    case 'path':
      // A leading relative move must count from the origin, not from the previous element.
      return `M0 0${attributes.d}`;
    case 'circle':
      return traceEllipse([getNumber('cx'), getNumber('cy')], getNumber('r'));
    case 'ellipse':
      return traceEllipse([getNumber('cx'), getNumber('cy')], getNumber('rx'), getNumber('ry'));
    case 'rect':
      return traceRoundedRectangle(
        [getNumber('x'), getNumber('y')],
        getNumber('width'),
        getNumber('height'),
        getNumber('rx') || getNumber('ry'),
      );
    case 'line':
      return `M${attributes.x1} ${attributes.y1} ${attributes.x2} ${attributes.y2}`;
    case 'polyline':
      return `M${attributes.points}`;
    case 'polygon':
      return `M${attributes.points}Z`;
    default:
      throw new Error(`Cannot convert the SVG element "${tagName}" to path data`);
  }
}

/** All of an icon's elements as one SVG path, because each element is a native view on a phone. */
export const getIconPath = weakMapMemoize((icon: LucideIconData) =>
  icon.node.map(traceElement).join(''),
);
