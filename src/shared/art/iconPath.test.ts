import { icons } from '@lucide/icons';

import { getIconPath } from './iconPath';

test.each([
  ['circle', { cx: '12', cy: '10', r: '4' }, 'M8 10a4 4 0 1 0 8 0a4 4 0 1 0 -8 0Z'],
  ['ellipse', { cx: '12', cy: '5', rx: '9', ry: '3' }, 'M3 5a9 3 0 1 0 18 0a9 3 0 1 0 -18 0Z'],
  ['line', { x1: '1', y1: '2', x2: '3', y2: '4' }, 'M1 2 3 4'],
  ['polyline', { points: '1 2 3 4 5 2' }, 'M1 2 3 4 5 2'],
  ['polygon', { points: '1 2 3 4 5 2' }, 'M1 2 3 4 5 2Z'],
  [
    'rect',
    { x: '3', y: '4', width: '18', height: '16', rx: '2' },
    'M5 4H19a2 2 0 0 1 2 2V18a2 2 0 0 1 -2 2H5a2 2 0 0 1 -2 -2V6a2 2 0 0 1 2 -2Z',
  ],
])('converts a %s', (tagName, attributes, expectedPath) => {
  expect(getIconPath({ node: [[tagName, attributes]] })).toBe(expectedPath);
});

test('starts the relative move of each path at the origin', () => {
  const node = ['M12 2v2', 'm5 5 1 1'].map((d) => ['path', { d }]);

  expect(getIconPath({ node })).toBe('M0 0M12 2v2M0 0m5 5 1 1');
});

test('converts every Lucide icon', () => {
  const paths = Object.values(icons).map((icon) => getIconPath(icon));

  expect(paths.filter((path) => /^$|NaN|undefined/.test(path))).toEqual([]);
});
