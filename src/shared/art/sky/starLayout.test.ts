import { connectPoints, getDistance, placeStars } from './starLayout';

function buildGoals(length, visionCount = 4) {
  return Array.from({ length }, (_, index) => ({
    id: `goal-${index}`,
    vision_id: `vision-${index % visionCount}`,
    created_at: new Date(Date.UTC(2026, 0, index + 1)).toISOString(),
    status: 'active',
  }));
}

describe('placeStars', () => {
  test('does not depend on the order of the rows', () => {
    expect(placeStars(buildGoals(30).reverse())).toEqual(placeStars(buildGoals(30)));
  });

  test.each([1, 7, 60])('keeps %d positions when goals and visions are added', (count) => {
    expect([...placeStars(buildGoals(100))].slice(0, count)).toEqual([
      ...placeStars(buildGoals(count)),
    ]);
  });

  test('keeps every position when a goal is achieved on an earlier date', () => {
    const goals = buildGoals(30);
    goals[9] = { ...goals[9], status: 'achieved', completed_at: '2020-01-01T00:00:00.000Z' };
    expect(placeStars(goals)).toEqual(placeStars(buildGoals(30)));
  });

  test.each([1, 4, 12])('keeps 100 stars of %d visions apart', (visionCount) => {
    const points = [...placeStars(buildGoals(100, visionCount)).values()];
    const distances = points.flatMap((point, index) =>
      points.slice(0, index).map((other) => getDistance(point, other)),
    );
    expect(Math.min(...distances)).toBeGreaterThan(0.02);
  });

  test('keeps 500 stars inside the field', () => {
    const coordinates = [...placeStars(buildGoals(500)).values()].flat();
    expect(coordinates.filter((value) => !(value >= 0 && value <= 1))).toEqual([]);
  });
});

describe('connectPoints', () => {
  test('joins each point to its nearest connected neighbor', () => {
    const [left, middle, right] = [0, 10, 20].map((x) => [x, 0]);
    expect(connectPoints([left, right, middle])).toEqual([
      [left, middle],
      [middle, right],
    ]);
  });
});
