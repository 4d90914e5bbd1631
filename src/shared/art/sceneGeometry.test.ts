import { getSceneGeometry, getSceneKind } from './sceneGeometry';
import { getLitLength } from './trail';

const KINDS = ['summit', 'sea', 'forest', 'dunes'];
const SEEDS = Array.from({ length: 20 }, (_, index) => `seed-${index}`);

describe('getSceneKind', () => {
  test('uses every kind', () => {
    expect(new Set(SEEDS.map(getSceneKind))).toEqual(new Set(KINDS));
  });
});

describe.each(KINDS)('getSceneGeometry for %s', (kind) => {
  test('is deterministic', () => {
    const expected = getSceneGeometry('a', kind);
    getSceneGeometry.clearCache();
    expect(getSceneGeometry('a', kind)).toEqual(expected);
  });

  test('differs between seeds', () => {
    expect(getSceneGeometry('a', kind)).not.toEqual(getSceneGeometry('b', kind));
  });

  // The native path parsers throw on NaN, which browsers ignore.
  test('contains only path commands and finite numbers', () => {
    for (const seed of SEEDS) {
      const { shapes, trail } = getSceneGeometry(seed, kind);
      for (const { path } of [...shapes, trail]) expect(path).toMatch(/^M[MLHVCSQAZ\d .-]+$/i);
    }
  });
});

describe('getLitLength', () => {
  test.each([1, 2])('lights the whole trail at progress %d', (progress) => {
    const { trail } = getSceneGeometry('a', 'summit');
    expect(getLitLength(trail, progress)).toBe(trail.distances.at(-1));
  });
});
