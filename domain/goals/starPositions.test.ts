import {
  getDistance,
  placeStars,
  storeMissingPositions,
  updateStarPosition,
} from './starPositions';

function buildGoals(length, visionCount = 4) {
  return Array.from({ length }, (_, index) => ({
    id: `goal-${index}`,
    vision_id: `vision-${index % visionCount}`,
    status: 'achieved',
    completed_at: new Date(Date.UTC(2026, 0, index + 1)).toISOString(),
    star_position: null,
  }));
}

function changeStatus(goal, status, goals = []) {
  const [mutation] = updateStarPosition(goal, { ...goal, status }, goals);
  return { ...goal, status, ...mutation?.patch };
}

const addAchievement = (goals, goal) => [
  ...goals,
  changeStatus({ ...goal, status: 'active' }, 'achieved', goals),
];

const buildPositionedGoals = (length, visionCount) =>
  buildGoals(length, visionCount).reduce(addAchievement, []);

const getPositions = (goals) =>
  Object.fromEntries(placeStars(goals).map(({ goal, position }) => [goal.id, position]));

function buildUpgradedGoals(length, visionCount) {
  const goals = buildGoals(length, visionCount);
  return storeMissingPositions(goals).map(({ patch }, index) => ({ ...goals[index], ...patch }));
}

describe.each([
  ['one by one', buildPositionedGoals],
  ['after an upgrade', buildUpgradedGoals],
])('positions that are stored %s', (_name, build) => {
  test('do not depend on the order of the rows', () => {
    expect(getPositions(build(30).reverse())).toEqual(getPositions(build(30)));
  });

  test.each(['2020', '2030'])('do not change when a goal is achieved in %s', (year) => {
    const goals = build(30);
    const added = { ...goals[0], id: 'added', completed_at: `${year}-01-01T00:00:00.000Z` };
    expect(getPositions(addAchievement(goals, added))).toMatchObject(getPositions(goals));
  });

  test.each(['active', 'abandoned'])('do not depend on an older %s goal', (status) => {
    const [oldest, ...others] = build(30);
    expect(getPositions([{ ...oldest, status }, ...others])).toEqual(getPositions(others));
  });

  test.each([1, 4, 12])('keep 100 stars of %d visions apart', (visionCount) => {
    const points = Object.values(getPositions(build(100, visionCount)));
    const distances = points.flatMap((point, index) =>
      points.slice(0, index).map((other) => getDistance(point, other)),
    );
    expect(Math.min(...distances)).toBeGreaterThan(0.02);
  });

  test('keep 300 stars inside the field', () => {
    const coordinates = Object.values(getPositions(build(300))).flat();
    expect(coordinates.filter((value) => !(value >= 0 && value <= 1))).toEqual([]);
  });
});

test('deleting an older achievement changes no stored position', () => {
  const goals = buildPositionedGoals(30);
  expect(getPositions(goals)).toMatchObject(getPositions(goals.slice(1)));
});

test('moving an older achievement to another vision changes no stored position', () => {
  const [oldest, ...others] = buildPositionedGoals(30);
  expect(getPositions([{ ...oldest, vision_id: 'vision-9' }, ...others])).toEqual(
    getPositions([oldest, ...others]),
  );
});

test('later achievements without a position change no derived position', () => {
  expect(getPositions(buildGoals(100))).toMatchObject(getPositions(buildGoals(7)));
});

test('storing the missing positions moves no star', () => {
  expect(getPositions(buildUpgradedGoals(30))).toEqual(getPositions(buildGoals(30)));
});

test('a stored position is not stored again', () => {
  expect(storeMissingPositions(buildUpgradedGoals(3))).toEqual([]);
});
