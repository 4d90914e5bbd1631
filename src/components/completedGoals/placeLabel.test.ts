import fc from 'fast-check';

import { placeLabel } from './placeLabel';

const SKY_SIZE = { width: 320, height: 210 };
const FULL_WIDTH = 216;
const PLATE_HEIGHT = 28;

const buildStar = (x, y, radius = 9) => ({ center: [x, y], radius });

function isCovered({ center: [x, y], radius }, { left, top, width, height }) {
  const overlapsX = x + radius > left && x - radius < left + width;
  return overlapsX && Math.abs(y - (top + height / 2)) < PLATE_HEIGHT / 2 + radius;
}

test('a label with room takes its full width beside its star', () => {
  const frame = placeLabel(buildStar(40, 80), [], SKY_SIZE);
  expect(frame).toMatchObject({ left: 53, width: FULL_WIDTH, alignItems: 'flex-start' });
});

test('a label moves diagonally past the stars beside, above and below its own', () => {
  const otherStars = [buildStar(79, 60), buildStar(170, 79), buildStar(115, 134)];
  const frame = placeLabel(buildStar(93, 91, 20), otherStars, SKY_SIZE);
  expect(frame.width).toBe(FULL_WIDTH);
  expect(otherStars.filter((star) => isCovered(star, frame))).toEqual([]);
});

test('a label narrows where its full width would cover a star on every side', () => {
  const otherStars = [
    buildStar(70, 50),
    buildStar(250, 50),
    buildStar(70, 110),
    buildStar(250, 110),
  ];
  const frame = placeLabel(buildStar(160, 80), otherStars, SKY_SIZE);
  expect(otherStars.filter((star) => isCovered(star, frame))).toEqual([]);
});

describe('where every frame around its star covers another', () => {
  const otherStars = Array.from({ length: 128 }, (_, index) =>
    buildStar((index % 16) * 20, Math.floor(index / 16) * 20),
  );
  const frame = placeLabel(buildStar(160, 80), otherStars, SKY_SIZE);

  test('a label keeps its full width', () => {
    expect(frame.width).toBe(FULL_WIDTH);
  });

  test('a label moves below all the stars', () => {
    expect(otherStars.filter((star) => isCovered(star, frame))).toEqual([]);
  });
});

test('a label stays inside the sky', () => {
  const starArbitrary = fc
    .tuple(fc.integer({ min: 24, max: 296 }), fc.integer({ min: 40, max: 150 }))
    .map(([x, y]) => buildStar(x, y));
  fc.assert(
    fc.property(starArbitrary, fc.array(starArbitrary), (star, otherStars) => {
      const { left, top, width } = placeLabel(star, otherStars, SKY_SIZE);
      expect(Math.min(left, top, SKY_SIZE.width - left - width)).toBeGreaterThanOrEqual(0);
    }),
    { seed: 1 },
  );
});
