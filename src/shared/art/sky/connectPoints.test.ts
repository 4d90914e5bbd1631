import { connectPoints } from './connectPoints';

describe('connectPoints', () => {
  test('joins each point to its nearest connected neighbor', () => {
    const [left, middle, right] = [0, 10, 20].map((x) => [x, 0]);
    expect(connectPoints([left, right, middle])).toEqual([
      [left, middle],
      [middle, right],
    ]);
  });
});
