import { findNextOccurrence } from './nextEvent';

const allDay = { event: { start_time: null } };
const morning = { event: { start_time: '10:00' } };
const evening = { event: { start_time: '19:30' } };

test.each([
  ['00:00', morning],
  ['10:00', morning],
  ['10:01', evening],
  ['19:31', allDay],
])('from %s the next occurrence is %j', (fromTime, expected) => {
  expect(findNextOccurrence([allDay, evening, morning], fromTime)).toBe(expected);
});

test('there is none once every timed occurrence has started', () => {
  expect(findNextOccurrence([morning], '10:01')).toBeUndefined();
});

test('the part of an overnight event after midnight is not a next occurrence', () => {
  const continuation = { event: { start_time: '00:00' }, firstPart: evening };
  expect(findNextOccurrence([continuation, morning], '00:00')).toBe(morning);
});
