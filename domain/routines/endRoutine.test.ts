import { getImmediateEndDate } from './endRoutine';
import { buildLog } from '../../test/support/routineLogs';

const TODAY = '2027-02-04';

test.each([
  ['without a record today', '2027-02-03', {}],
  ['with a check today', TODAY, { checks: [TODAY] }],
  ['with part of its amount today', TODAY, { daily_amount: 8, days: { [TODAY]: { amount: 5 } } }],
  ['that starts today', TODAY, { start_date: TODAY }],
])('a routine %s ends on %s', (_name, expected, fields) => {
  expect(getImmediateEndDate(buildLog(fields), TODAY)).toBe(expected);
});
