import { getLatestReminder, setGoal, setReminders } from './eventFields';
import { buildEvent } from '../../test/support/rows';

const EARLIER = '2027-01-01T00:00:00.000Z';
const LATER = '2027-01-02T00:00:00.000Z';

describe('getLatestReminder', () => {
  test('returns null without events', () => {
    expect(getLatestReminder([])).toBeNull();
  });

  test.each([30, null])('returns %p if the latest event has that reminder', (remind_min) => {
    const events = [
      buildEvent({ created_at: LATER, remind_min }),
      buildEvent({ created_at: EARLIER, remind_min: 15 }),
    ];
    expect(getLatestReminder(events)).toBe(remind_min);
  });

  test('ignores all-day events', () => {
    const events = [
      buildEvent({ created_at: EARLIER, remind_min: 15 }),
      buildEvent({ created_at: LATER, all_day: true, remind_min: 1440 }),
    ];
    expect(getLatestReminder(events)).toBe(15);
  });
});

describe('setReminders', () => {
  test.each([
    [1440, 15, { remind_min: 1440, second_remind_min: 15 }],
    [null, 15, { remind_min: 15, second_remind_min: null }],
    [15, 15, { remind_min: 15, second_remind_min: null }],
  ])('stores %p and %p as %j', (first, second, expected) => {
    expect(setReminders(buildEvent(), first, second)).toMatchObject(expected);
  });
});

describe('setGoal', () => {
  test('clears the color when a goal is chosen', () => {
    expect(setGoal(buildEvent({ color: 'rose' }), 'goal').color).toBeNull();
  });

  test('keeps the color when the goal is removed', () => {
    expect(setGoal(buildEvent({ color: 'rose' }), null).color).toBe('rose');
  });
});
