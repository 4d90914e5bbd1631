import { describeDeletion } from './deletion';

const NO_ROWS = { goalCount: 0, routineCount: 0, checkCount: 0, todoCount: 0 };

describe('describeDeletion', () => {
  test.each([
    [
      { goalCount: 2, routineCount: 5, checkCount: 214 },
      'This also deletes 2 goals, 5 routines and 214 check-offs.',
    ],
    [{ routineCount: 1 }, 'This also deletes 1 routine.'],
    [{ loggedDayCount: 3, breakCount: 1 }, 'This also deletes 3 logged days and 1 break.'],
    [{ entryCount: 6 }, 'This also deletes 6 logged entries.'],
    [{ reviewCount: 30 }, 'This also deletes 30 vision reviews.'],
    [{}, 'Nothing else is deleted with it.'],
    [
      { goalCount: 1, todoCount: 2 },
      'This also deletes 1 goal. 2 to-dos stay on your list, without a goal.',
    ],
  ])('describes %j', (counts, expected) => {
    expect(describeDeletion({ ...NO_ROWS, ...counts })).toBe(expected);
  });
});
