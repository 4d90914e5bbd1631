import { validateEntry } from './entries';
import { buildGoal } from '../../test/support/rows';

const TODAY = '2027-01-07';

describe('validateEntry', () => {
  test.each([
    ['a future date', 'total', { date: '2027-01-08', amount: 1 }, ['date']],
    ['zero added to a total', 'total', { date: TODAY, amount: 0 }, ['amount']],
    ['a reading of zero', 'latest', { date: TODAY, amount: 0 }, []],
  ])('checks %s', (_name, measure, values, invalidFields) => {
    const errors = validateEntry(buildGoal({ measure }), values, TODAY);
    expect(Object.keys(errors)).toEqual(invalidFields);
  });
});
