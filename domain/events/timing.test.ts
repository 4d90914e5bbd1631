import { createOccurrence } from './occurrences';
import { getCountdowns, getDefaultTimes, getFollowingEndTime, listOverlaps } from './timing';
import { buildEvent } from '../../test/support/rows';

const allDay = createOccurrence(buildEvent({ all_day: true }));
const morning = createOccurrence(buildEvent({ start_time: '10:00', end_time: '10:45' }));
const evening = createOccurrence(buildEvent({ start_time: '19:30', end_time: '22:00' }));
const day = [allDay, morning, evening];

describe('getDefaultTimes', () => {
  test.each([
    ['13:20', '14:00', '15:00'],
    ['23:30', '23:00', '23:59'],
    [null, '09:00', '10:00'],
  ])('at %s is %s to %s', (now, start_time, end_time) => {
    expect(getDefaultTimes(now)).toEqual({ start_time, end_time });
  });
});

describe('getFollowingEndTime', () => {
  test('keeps the duration', () => {
    expect(getFollowingEndTime(morning.event, '14:30')).toBe('15:15');
  });

  test('wraps past midnight', () => {
    expect(getFollowingEndTime(evening.event, '23:00')).toBe('01:30');
  });

  test('gives 00:00 for an end at midnight', () => {
    expect(getFollowingEndTime(evening.event, '21:30')).toBe('00:00');
  });

  test('uses one hour when the previous end was not after the start', () => {
    expect(getFollowingEndTime({ start_time: '10:00', end_time: '09:00' }, '12:00')).toBe('13:00');
  });
});

describe('listOverlaps', () => {
  test('finds timed events that share a minute', () => {
    expect(listOverlaps({ start_time: '10:44', end_time: '12:00' }, day)).toEqual([morning]);
  });

  test('ignores events that only touch', () => {
    expect(listOverlaps({ start_time: '10:45', end_time: '19:30' }, day)).toEqual([]);
  });
});

describe('getCountdowns', () => {
  test('counts down to the next event only', () => {
    expect([...getCountdowns(day, '09:20')]).toEqual([[morning.key, 40]]);
  });

  test('marks an event in progress as well as the next', () => {
    expect([...getCountdowns(day, '10:30')]).toEqual([
      [morning.key, 0],
      [evening.key, 540],
    ]);
  });

  test('is empty once the last event has ended', () => {
    expect(getCountdowns(day, '22:00').size).toBe(0);
  });
});
