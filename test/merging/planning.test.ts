import { selectSuggestedSessions, selectTrayItems } from '@/db/selectors/calendarPlanning';
import { selectRoutineLog } from '@/db/selectors/routines';
import { moveSession } from '@domain/calendar/sessions';
import { listDates } from '@domain/dates/localDate';
import { putRow } from '@domain/records/mutations';
import { addCheck } from '@domain/routines/checks';
import { describePeriodCount, needsReminderOn } from '@domain/routines/dueRule';
import { getDayStatus, writeRoutineDay } from '@domain/routines/routineDays';

import { createClock, DeviceGroup } from './DeviceGroup';
import { buildEvent, buildGoal, buildRoutine, buildVision } from '../support/rows';
import { startTestServer } from '../support/server';

jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY] = listDates({
  start: '2027-01-11',
  end: '2027-01-17',
});

const clock = createClock();
const vision = buildVision();
const goal = buildGoal({ vision_id: vision.id });
const routine = buildRoutine({ goal_id: goal.id, freq_type: 'weekly_n', freq_count: 2 });
let server, group, phone, tablet;

const getNow = () => new Date(clock.getEpochMs()).toISOString();
const getLog = (device) => selectRoutineLog(device.getState(), routine.id);

function planSession(device, from, to) {
  group.commit(device, moveSession(getLog(device), from, to, getNow()));
}

function listPlannedDates() {
  return phone
    .listRows('routine_days')
    .flatMap(({ planned, date }) => (planned ? date : []))
    .sort();
}

beforeAll(async () => {
  server = await startTestServer({ clock: clock.getEpochMs });
});
afterAll(() => server.close());

describe.each([
  ['the phone', [0, 1]],
  ['the tablet', [1, 0]],
])('sessions planned offline, when %s reconnects first', (_name, order) => {
  beforeEach(async () => {
    group = await DeviceGroup.start(server.url, clock, 2);
    [phone, tablet] = group.devices;
    group.commit(phone, [
      putRow('visions', vision),
      putRow('goals', goal),
      putRow('routines', routine),
    ]);
    await group.reconnect(order);
  });

  test('on different days together fill the quota', async () => {
    planSession(phone, null, MONDAY);
    planSession(tablet, null, FRIDAY);
    await group.reconnect(order);
    expect(listPlannedDates()).toEqual([MONDAY, FRIDAY]);
    expect(selectTrayItems(tablet.getState(), MONDAY, MONDAY)).toEqual([]);
  });

  test('by "Suggest days" on both devices are not doubled', async () => {
    for (const device of group.devices) {
      group.commit(device, selectSuggestedSessions(device.getState(), MONDAY, MONDAY, getNow()));
    }
    await group.reconnect(order);
    expect(listPlannedDates()).toHaveLength(2);
  });

  describe('by "Suggest days" on devices with different events', () => {
    const listReminderDates = (today) =>
      listDates({ start: today, end: SUNDAY }).filter((date) =>
        needsReminderOn(getLog(phone), date, 'mon'),
      );

    beforeEach(async () => {
      group.commit(tablet, putRow('events', buildEvent({ date: MONDAY })));
      for (const device of group.devices) {
        group.commit(device, selectSuggestedSessions(device.getState(), MONDAY, MONDAY, getNow()));
      }
      await group.reconnect(order);
    });

    test('all stay, also beyond the quota', () => {
      expect(listPlannedDates()).toEqual([MONDAY, TUESDAY, THURSDAY, FRIDAY]);
    });

    test('leave the count at the quota', () => {
      expect(describePeriodCount(getLog(phone), MONDAY, MONDAY, 'mon')).toBe('0/2 this week');
    });

    test('stop reminding once the quota is met', () => {
      group.commit(phone, addCheck(getLog(phone), MONDAY, TUESDAY, getNow()));
      expect(listReminderDates(TUESDAY)).toEqual([TUESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY]);
      group.commit(phone, addCheck(getLog(phone), TUESDAY, TUESDAY, getNow()));
      expect(listReminderDates(TUESDAY)).toEqual([]);
    });

    test('are rest days if they pass unchecked', () => {
      expect(getDayStatus(getLog(phone), THURSDAY, FRIDAY)).toBe('rest');
    });
  });

  test('keep a note that the other device wrote on the same day', async () => {
    planSession(phone, null, MONDAY);
    group.commit(tablet, writeRoutineDay(getLog(tablet), MONDAY, { note: 'Rain' }, getNow()));
    await group.reconnect(order);
    expect(phone.listRows('routine_days')).toMatchObject([{ planned: true, note: 'Rain' }]);
  });

  test('stay moved when the other device writes a note on their first day', async () => {
    planSession(phone, null, MONDAY);
    await group.reconnect(order);
    planSession(phone, MONDAY, WEDNESDAY);
    group.commit(tablet, writeRoutineDay(getLog(tablet), MONDAY, { note: 'Rain' }, getNow()));
    await group.reconnect(order);
    expect(listPlannedDates()).toEqual([WEDNESDAY]);
    expect(getLog(phone).dayRows.get(MONDAY).note).toBe('Rain');
  });
});
