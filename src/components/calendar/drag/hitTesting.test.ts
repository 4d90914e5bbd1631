import { findDateAt, getScrollStep } from './hitTesting';

const date = '2027-01-07';

function buildLayout(top, bottom) {
  const rect = { top, bottom, left: 0, right: 50 };
  return { viewport: { top: 100, bottom: 700 }, targets: [{ date, rect }] };
}

test.each([
  ['inside a target', { x: 25, y: 120 }, date],
  ['beside a target', { x: 50, y: 120 }, null],
  ['on a part of a target that the header covers', { x: 25, y: 90 }, null],
])('findDateAt for a point %s', (_name, point, expected) => {
  expect(findDateAt(buildLayout(80, 140), point)).toBe(expected);
});

test.each([
  ['at the top, with a target far above', buildLayout(-200, -140), 110, -14],
  ['at the top, with a target almost visible', buildLayout(95, 155), 110, -5],
  ['at the bottom, with a target far below', buildLayout(900, 960), 690, 14],
  ['at the bottom, with every target visible', buildLayout(640, 700), 690, 0],
  ['in the middle', buildLayout(-200, -140), 400, 0],
])('getScrollStep %s', (_name, layout, y, expected) => {
  expect(getScrollStep(layout, { x: 25, y })).toBe(expected);
});
