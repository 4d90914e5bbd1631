import { resolveInstant } from '@domain/dates/instant';
import { dismissAbsence, resumeAfterAbsence } from '@domain/followThrough/resume';
import { dismissSlip } from '@domain/followThrough/slips';
import { putRow } from '@domain/records/mutations';
import { addCheck } from '@domain/routines/checks';

import { selectAbsence, selectTodayPrompt } from './followThrough';
import { selectRoutineLog } from './routines';
import { createClock, DeviceGroup } from '../../../test/merging/DeviceGroup';
import { buildRoutineRows } from '../../../test/support/routineRows';
import { buildBreak, buildCheck, buildReview } from '../../../test/support/rows';
import { startMemoryServer } from '../../../test/support/server';

const TODAY = '2027-01-09';

const clock = createClock();
const rows = buildRoutineRows([{ checks: ['2027-01-01', '2027-01-02'] }]);
const [routine] = rows.routines;

let server, group, deviceA, deviceB;

const getPrompt = (device) =>
  selectTodayPrompt(device.getState(), TODAY, { reminders: false, email: false })?.kind;

/** Returns the mutations that undo it. */
function resumeWithBreak(device) {
  const resumption = {
    userId: device.getUserId(),
    absence: selectAbsence(device.getState(), TODAY),
    isBreak: true,
    checks: [],
    todosToSpread: [],
    goalsToPostpone: [],
  };
  return group.commit(device, resumeAfterAbsence(resumption, TODAY, group.getNow()));
}

beforeAll(async () => {
  server = await startMemoryServer({ clock: clock.getEpochMs });
});

afterAll(() => server.close());

beforeEach(async () => {
  group = await DeviceGroup.start(server.url, clock, 2);
  [deviceA, deviceB] = group.devices;
  await group.shareRows(rows);
});

describe('an absence', () => {
  test('is still reported after a check on the day of the return', () => {
    group.commit(deviceA, putRow('routine_checks', buildCheck(routine, TODAY)));
    expect(getPrompt(deviceA)).toBe('absence');
  });

  test.each(['2027-01-05', '2027-01-08'])('stays whole after a late check for %s', async (date) => {
    const log = selectRoutineLog(deviceB.getState(), routine.id);
    group.commit(deviceB, addCheck(log, date, TODAY, group.getNow()));
    await group.sync(deviceB, deviceA);
    expect(selectAbsence(deviceA.getState(), TODAY)).toEqual({
      start: '2027-01-03',
      end: '2027-01-08',
    });
  });

  test('starts on a missed day whose only activity was a late check', () => {
    const created_at = resolveInstant('2027-01-04', '00:30');
    const check = { ...buildCheck(routine, '2027-01-03'), created_at };
    group.commit(deviceA, putRow('routine_checks', check));
    expect(selectAbsence(deviceA.getState(), TODAY)?.start).toBe('2027-01-04');
  });

  test('ends when checks arrive that another device made during it', async () => {
    group.commit(deviceB, putRow('routine_checks', buildCheck(routine, '2027-01-06')));
    await group.sync(deviceB, deviceA);
    expect(selectAbsence(deviceA.getState(), TODAY)).toBeNull();
  });

  test('is not reported if nothing was missed', () => {
    group.commit(deviceA, putRow('breaks', buildBreak({ start_date: '2027-01-03' })));
    expect(getPrompt(deviceA)).toBeUndefined();
  });

  test('is not reported before the first sync after a start', async () => {
    await deviceB.restart();
    expect(getPrompt(deviceB)).toBeUndefined();
  });

  test('is not reported by a device that cannot sync', async () => {
    await deviceB.restart();
    deviceB.network = 'offline';
    await deviceB.sync();
    expect(getPrompt(deviceB)).toBeUndefined();
  });

  test('stays dismissed on another device', async () => {
    group.commit(deviceA, dismissAbsence(deviceA.getUserId(), TODAY));
    await group.sync(deviceA, deviceB);
    expect(getPrompt(deviceB)).toBeUndefined();
  });

  test('is reported again after Undo', () => {
    group.commit(deviceA, resumeWithBreak(deviceA));
    expect(getPrompt(deviceA)).toBe('absence');
  });

  test('becomes one break when two devices resume before they sync', async () => {
    resumeWithBreak(deviceA);
    resumeWithBreak(deviceB);
    await group.reconnect([0, 1]);
    expect(deviceA.listRows('breaks')).toMatchObject([
      { start_date: '2027-01-03', end_date: '2027-01-08' },
    ]);
  });
});

describe('a slip', () => {
  beforeEach(() =>
    group.shareRows({ vision_reviews: [buildReview(rows.visions[0], '2027-01-06')] }),
  );

  test('is reported when another device recorded something meanwhile', () => {
    expect(getPrompt(deviceB)).toBe('slip');
  });

  test('stays dismissed after a restart', async () => {
    group.commit(deviceB, dismissSlip(deviceB.getUserId(), TODAY));
    await deviceB.restart();
    await group.sync(deviceB);
    expect(getPrompt(deviceB)).toBeUndefined();
  });
});
