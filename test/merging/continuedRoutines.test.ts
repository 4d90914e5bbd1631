import { randomUUID } from 'node:crypto';

import {
  selectCheckCount,
  selectBreakMoves,
  selectDeletionCounts,
  selectDistinctRoutines,
  selectMovableLogs,
  selectReviewLogs,
  selectSharedRowCopies,
} from '@/db/selectors/goalHistory';
import {
  selectDayCompletion,
  selectDayGroups,
  selectGoalLogs,
  selectGoalRoutines,
  selectRoutineLog,
} from '@/db/selectors/routines';
import { selectRows } from '@/db/selectors/rows';
import { completeTarget } from '@/reminders/targets';
import { finishReview } from '@domain/followThrough/weekReview';
import { backdateContinuation, continueRoutine } from '@domain/goals/continueRoutine';
import { getYearRange } from '@domain/goals/yearReview';
import { getGoalProgress } from '@domain/progress/progress';
import { deleteRow, putRow, updateRow } from '@domain/records/mutations';
import { endBreak, skipDay, unskipDay } from '@domain/routines/breaks';
import { addAmountStep, addCheck, removeAmountStep, removeCheck } from '@domain/routines/checks';
import { getDayAmount } from '@domain/routines/dayAmounts';
import { getPeriodCount } from '@domain/routines/dueRule';
import { countChecksByDate, isBreakDay } from '@domain/routines/routineLog';
import { getCurrentStreak } from '@domain/routines/streaks';

import { createClock, DeviceGroup } from './DeviceGroup';
import { buildBreak, buildCheck, buildGoal, buildRoutine, buildVision } from '../support/rows';
import { startTestServer } from '../support/server';

// Password hashing would take most of the run time.
jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const NOW = '2027-01-07T09:00:00.000Z';

const vision = buildVision();
const goal = buildGoal({ vision_id: vision.id });
const targetGoal = buildGoal({ vision_id: vision.id });
const routine = buildRoutine({ goal_id: goal.id, daily_amount: 8 });

const clock = createClock();
let server;

beforeAll(async () => {
  server = await startTestServer({ clock: clock.getEpochMs });
});
afterAll(() => server.close());

test('two devices that continue a routine offline make one routine', async () => {
  const group = await DeviceGroup.start(server.url, clock, 2);
  await group.shareRows({ visions: [vision], goals: [goal, targetGoal], routines: [routine] });
  for (const device of group.devices) {
    const log = selectRoutineLog(device.getState(), routine.id);
    group.commit(device, continueRoutine({ log, closingDate: '2027-01-07', targetGoal }, NOW));
  }
  await group.reconnect([0, 1]);

  for (const device of group.devices) {
    expect(selectRows(device.getState(), 'routines')).toHaveLength(2);
  }
});

test('a routine that was carried to another goal and back is offered once to Go again', async () => {
  const group = await DeviceGroup.start(server.url, clock, 1);
  const [device] = group.devices;
  await group.shareRows({ visions: [vision], goals: [goal, targetGoal], routines: [routine] });
  function carryRoutine(source, target, closingDate) {
    const [log] = selectGoalLogs(device.getState(), source.id);
    group.commit(device, continueRoutine({ log, closingDate, targetGoal: target }, NOW));
  }
  carryRoutine(goal, targetGoal, '2027-01-03');
  carryRoutine(targetGoal, goal, '2027-01-06');

  expect(selectDistinctRoutines(device.getState(), goal.id)).toMatchObject([
    { start_date: '2027-01-07', end_date: null },
  ]);
});

describe.each([
  [0, 1],
  [1, 0],
])('when two devices choose different closing days, and %i reconnects before %i', (...order) => {
  const DATES = ['2027-01-05', '2027-01-06', '2027-01-07'];
  const [FIRST_DATE, , TODAY] = DATES;

  /** The second device checks each of `DATES`, and closes the goal last. */
  async function mergeClosings(closingDates) {
    const group = await DeviceGroup.start(server.url, clock, 2);
    await group.shareRows({ visions: [vision], goals: [goal, targetGoal], routines: [routine] });
    const getLog = (device) => selectRoutineLog(device.getState(), routine.id);
    for (const date of DATES) {
      group.commit(group.devices[1], addCheck(getLog(group.devices[1]), date, TODAY, NOW));
    }
    for (const [index, device] of group.devices.entries()) {
      const closingDate = closingDates[index];
      const fields = { status: 'achieved', completed_at: NOW, completed_on: closingDate };
      const continuation = { log: getLog(device), closingDate, targetGoal };
      group.commit(device, updateRow('goals', goal.id, fields), continueRoutine(continuation, NOW));
    }
    await group.reconnect(order);
    return [goal, targetGoal].flatMap(({ id }) => selectGoalLogs(group.devices[0].getState(), id));
  }

  test('the days after the first closing count only for the new goal', async () => {
    const logs = await mergeClosings([FIRST_DATE, TODAY]);
    expect(logs.map((log) => log.checkDates)).toEqual([[FIRST_DATE], DATES.slice(1)]);
  });

  test.each([
    ['later', [FIRST_DATE, TODAY]],
    ['earlier', [TODAY, FIRST_DATE]],
  ])('the streak is whole if the last closing day is the %s one', async (_name, closingDates) => {
    const [, continuedLog] = await mergeClosings(closingDates);
    expect(getCurrentStreak(continuedLog, TODAY, 'mon').length).toBe(3);
  });
});

describe.each([
  [0, 1],
  [1, 0],
])('the breaks of a continued routine, when device %i reconnects before %i', (...order) => {
  const RANGE = { start: '2027-01-04', end: '2027-01-06' };
  const openBreak = buildBreak({ routine_id: routine.id, start_date: RANGE.start, end_date: null });
  let group, phone, tablet;

  const getLog = (device, { id }) => selectGoalLogs(device.getState(), id)[0];

  function carryOn(device, closingDate) {
    const continuation = { log: getLog(device, goal), closingDate, targetGoal };
    return group.commit(device, continueRoutine(continuation, NOW));
  }

  function deleteGoal(device, { id }) {
    return group.commit(
      device,
      selectSharedRowCopies(device.getState(), [id], NOW),
      deleteRow('goals', id),
    );
  }

  async function mergeBreaks() {
    await group.reconnect(order);
    return getLog(phone, targetGoal).breaks;
  }

  beforeEach(async () => {
    group = await DeviceGroup.start(server.url, clock, 2);
    [phone, tablet] = group.devices;
    await group.shareRows({ visions: [vision], goals: [goal, targetGoal], routines: [routine] });
  });

  test('a day that both devices skipped is unskipped at once', async () => {
    carryOn(phone, '2027-01-02');
    group.commit(phone, skipDay(getLog(phone, targetGoal), RANGE.start, NOW));
    group.commit(tablet, skipDay(getLog(tablet, goal), RANGE.start, NOW));
    carryOn(tablet, '2027-01-03');
    await group.reconnect(order);
    group.commit(phone, unskipDay(getLog(phone, targetGoal), RANGE.start));
    expect(await mergeBreaks()).toEqual([]);
  });

  test('a day that both devices skipped is one break', async () => {
    carryOn(phone, '2027-01-02');
    group.commit(phone, skipDay(getLog(phone, targetGoal), RANGE.start, NOW));
    group.commit(tablet, skipDay(getLog(tablet, goal), RANGE.start, NOW));
    expect(await mergeBreaks()).toHaveLength(1);
  });

  describe("a week off, and another device's skip of its first day", () => {
    beforeEach(() => {
      const [user] = phone.listRows('users');
      const decisions = [{ log: getLog(phone, goal), decision: 'break' }];
      group.commit(phone, finishReview(user, RANGE, decisions, RANGE.start, NOW));
      group.commit(tablet, skipDay(getLog(tablet, goal), RANGE.start, NOW));
      carryOn(phone, '2027-01-02');
    });

    test('both stay', async () => {
      const breaks = await mergeBreaks();
      expect(breaks.map((row) => row.end_date).sort()).toEqual([RANGE.start, '2027-01-10']);
    });

    test('both stay when the first goal is deleted', async () => {
      await group.reconnect(order);
      deleteGoal(phone, goal);
      expect(await mergeBreaks()).toHaveLength(2);
    });
  });

  test('a later break that is dated back applies before the closing day', () => {
    carryOn(phone, '2027-01-05');
    const routine_id = getLog(phone, targetGoal).routine.id;
    group.commit(phone, putRow('breaks', { ...openBreak, routine_id }));
    expect(isBreakDay(getLog(phone, goal), RANGE.start)).toBe(true);
  });

  test('the days since its end stay a break if an offline device deletes the first goal', async () => {
    await group.shareRows({ routines: [{ ...routine, end_date: '2027-01-03' }] });
    carryOn(phone, '2027-01-03');
    deleteGoal(tablet, goal);
    expect(await mergeBreaks()).toMatchObject([{ start_date: RANGE.start, end_date: RANGE.end }]);
  });

  test.each([
    ['across the closing day', { start_date: '2027-01-04', end_date: null }],
    ['after the closing day', { start_date: '2027-02-01', end_date: '2027-02-07' }],
  ])('a break %s stays if an offline device deletes the first goal', async (_name, dates) => {
    await group.shareRows({ breaks: [{ ...openBreak, ...dates, reason: 'Flu' }] });
    carryOn(phone, '2027-01-05');
    deleteGoal(tablet, goal);
    expect(await mergeBreaks()).toMatchObject([{ ...dates, reason: 'Flu' }]);
  });

  test('a later skip stays if an offline device deletes the first goal', async () => {
    group.commit(phone, skipDay(getLog(phone, goal), RANGE.end, NOW));
    await group.reconnect(order);
    carryOn(phone, '2027-01-05');
    deleteGoal(tablet, goal);
    expect(await mergeBreaks()).toMatchObject([{ start_date: RANGE.end, end_date: RANGE.end }]);
  });

  test('a break that is extended past the closing day stays if an offline device deletes the first goal', async () => {
    await group.shareRows({ breaks: [{ ...openBreak, end_date: RANGE.start }] });
    carryOn(phone, RANGE.start);
    group.commit(phone, putRow('breaks', openBreak), selectBreakMoves(phone.getState(), openBreak));
    deleteGoal(tablet, goal);
    expect(await mergeBreaks()).toMatchObject([{ id: openBreak.id }]);
  });

  test('the first goal keeps its days of a break when the new goal is deleted', async () => {
    await group.shareRows({ breaks: [openBreak] });
    carryOn(phone, '2027-01-05');
    deleteGoal(phone, targetGoal);
    await group.reconnect(order);
    expect(getLog(tablet, goal).breakRanges).toEqual([{ start: RANGE.start, end: '2027-01-05' }]);
  });

  test('the first goal keeps a break that was dated back when the new goal is deleted', async () => {
    carryOn(phone, '2027-01-05');
    const routine_id = getLog(phone, targetGoal).routine.id;
    group.commit(phone, putRow('breaks', { ...openBreak, routine_id }));
    deleteGoal(phone, targetGoal);
    await group.reconnect(order);
    expect(tablet.listRows('breaks')).toMatchObject([
      { routine_id: routine.id, start_date: RANGE.start, end_date: '2027-01-05' },
    ]);
  });

  test.each([
    ['first', goal],
    ['new', targetGoal],
  ])("Undo of the %s goal's delete leaves one break", async (_name, deletedGoal) => {
    await group.shareRows({ breaks: [openBreak] });
    carryOn(phone, '2027-01-05');
    const undoMutations = deleteGoal(phone, deletedGoal);
    await group.reconnect(order);
    group.commit(phone, undoMutations);
    await group.reconnect(order);
    expect(tablet.listRows('breaks')).toMatchObject([{ id: openBreak.id, end_date: null }]);
  });

  test('a break later in the week still lowers the target on the closing day', async () => {
    const dates = { start_date: '2027-01-07', end_date: '2027-01-09' };
    await group.shareRows({ breaks: [{ ...openBreak, ...dates }] });
    carryOn(phone, '2027-01-05');
    expect(getPeriodCount(getLog(phone, goal), '2027-01-05', 'mon').target).toBe(4);
  });

  test('a skip that was moved past the closing day stays when its first day is skipped again', () => {
    group.commit(phone, skipDay(getLog(phone, goal), RANGE.start, NOW));
    const [{ id }] = phone.listRows('breaks');
    group.commit(phone, updateRow('breaks', id, { start_date: RANGE.end, end_date: RANGE.end }));
    carryOn(phone, RANGE.start);
    group.commit(phone, skipDay(getLog(phone, goal), RANGE.start, NOW));
    expect(phone.listRows('breaks')).toHaveLength(2);
  });

  test('Undo of carrying on returns a break to the original', async () => {
    await group.shareRows({ breaks: [openBreak] });
    const undoMutations = carryOn(phone, '2027-01-05');
    await group.reconnect(order);
    group.commit(phone, undoMutations);
    await group.reconnect(order);
    expect(tablet.listRows('breaks')).toMatchObject([{ id: openBreak.id, routine_id: routine.id }]);
  });

  test('a break stays when the routine is carried on again after its delete', async () => {
    carryOn(phone, '2027-01-05');
    await group.reconnect(order);
    group.commit(phone, deleteRow('routines', getLog(phone, targetGoal).routine.id));
    await group.shareRows({ routines: [routine], breaks: [openBreak] });
    carryOn(phone, '2027-01-06');
    expect(await mergeBreaks()).toMatchObject([{ id: openBreak.id }]);
  });

  test('the days that an earlier closing day adds stay if an offline device deletes the first goal', async () => {
    await group.shareRows({
      routine_checks: [buildCheck(routine, '2027-01-06')],
      breaks: [{ ...openBreak, end_date: '2027-01-05' }],
    });
    carryOn(phone, '2027-01-07');
    const { routine: continuation } = getLog(phone, targetGoal);
    group.commit(phone, backdateContinuation(getLog(phone, goal), continuation, '2027-01-04', NOW));
    deleteGoal(tablet, goal);
    await group.reconnect(order);
    expect(getLog(phone, targetGoal)).toMatchObject({
      checkDates: ['2027-01-06'],
      breaks: [{ id: openBreak.id }],
    });
  });

  test('a break across the closing day stays one break', async () => {
    await group.shareRows({ breaks: [openBreak] });
    carryOn(phone, '2027-01-05');
    await group.reconnect(order);
    expect(tablet.listRows('breaks')).toMatchObject([{ id: openBreak.id, end_date: null }]);
  });

  test('a break that is ended on the closing day does not resume', async () => {
    await group.shareRows({ breaks: [openBreak] });
    carryOn(phone, '2027-01-07');
    group.commit(phone, endBreak(getLog(phone, goal).breaks[0], '2027-01-07'));
    expect(await mergeBreaks()).toEqual([]);
  });

  test("an offline device's end reaches a break whose first goal was deleted", async () => {
    await group.shareRows({ breaks: [openBreak] });
    carryOn(phone, '2027-01-05');
    group.commit(tablet, endBreak(openBreak, '2027-01-08'));
    deleteGoal(phone, goal);
    expect(await mergeBreaks()).toMatchObject([{ id: openBreak.id, end_date: '2027-01-07' }]);
  });

  test('a break across two closings stays one break when the first goal is deleted', async () => {
    const lastGoal = buildGoal({ vision_id: vision.id });
    await group.shareRows({ goals: [lastGoal], breaks: [openBreak] });
    carryOn(phone, '2027-01-04');
    const log = getLog(phone, targetGoal);
    group.commit(
      phone,
      continueRoutine({ log, closingDate: '2027-01-06', targetGoal: lastGoal }, NOW),
    );
    deleteGoal(phone, goal);
    await group.reconnect(order);
    expect(getLog(tablet, lastGoal).breaks).toMatchObject([{ id: openBreak.id }]);
  });

  test("deleting the first and the last of three goals counts the last one's break", async () => {
    const lastGoal = buildGoal({ vision_id: vision.id });
    await group.shareRows({
      goals: [lastGoal],
      breaks: [{ ...openBreak, start_date: '2027-02-01' }],
    });
    carryOn(phone, '2027-01-04');
    const log = getLog(phone, targetGoal);
    group.commit(
      phone,
      continueRoutine({ log, closingDate: '2027-01-06', targetGoal: lastGoal }, NOW),
    );
    expect(selectDeletionCounts(phone.getState(), [goal, lastGoal]).breakCount).toBe(1);
  });

  test('the days since its end are one break for any closing day', async () => {
    await group.shareRows({ routines: [{ ...routine, end_date: '2027-01-03' }] });
    carryOn(phone, '2027-01-05');
    carryOn(tablet, '2027-01-03');
    expect(await mergeBreaks()).toMatchObject([{ start_date: RANGE.start, end_date: RANGE.end }]);
  });

  test('a break that starts between two closing days is listed once', async () => {
    await group.shareRows({ breaks: [openBreak] });
    carryOn(phone, '2027-01-02');
    carryOn(tablet, '2027-01-05');
    expect(await mergeBreaks()).toMatchObject([{ id: openBreak.id, end_date: null }]);
  });

  test('a break ends on the day that an offline device chose', async () => {
    await group.shareRows({ breaks: [openBreak] });
    carryOn(phone, '2027-01-05');
    group.commit(tablet, endBreak(openBreak, '2027-01-08'));
    expect(await mergeBreaks()).toMatchObject([{ id: openBreak.id, end_date: '2027-01-07' }]);
  });
});

describe('when a goal is achieved and its routine continued', () => {
  const [CLOSING_DATE, NEXT_DATE] = ['2027-01-06', '2027-01-07'];
  let group, device;

  const getLog = () => selectRoutineLog(device.getState(), routine.id);

  function closeGoal() {
    const fields = { status: 'achieved', completed_at: NOW, completed_on: CLOSING_DATE };
    const continuation = { log: getLog(), closingDate: CLOSING_DATE, targetGoal };
    group.commit(device, updateRow('goals', goal.id, fields), continueRoutine(continuation, NOW));
  }

  beforeEach(async () => {
    group = await DeviceGroup.start(server.url, clock, 1);
    await group.shareRows({ visions: [vision], goals: [goal, targetGoal], routines: [routine] });
    [device] = group.devices;
  });

  test('the routine stays due on the closing day', () => {
    closeGoal();
    const state = device.getState();
    expect(selectDayGroups(state, CLOSING_DATE, CLOSING_DATE).due).toEqual([routine.id]);
    expect(selectDayCompletion(state, CLOSING_DATE, CLOSING_DATE).totalCount).toBe(1);
  });

  test('the routine stays ended if its goal is reopened and its end is cleared', () => {
    closeGoal();
    group.commit(device, putRow('goals', goal), putRow('routines', routine));
    expect(selectGoalRoutines(device.getState(), goal.id)).toMatchObject([
      { end_date: CLOSING_DATE },
    ]);
  });

  test.each([
    ['the achieved goal', [goal], { checkCount: 0, loggedDayCount: 0, breakCount: 0 }],
    ['both goals', [goal, targetGoal], { checkCount: 1, loggedDayCount: 1, breakCount: 1 }],
  ])('deleting %s counts only the later rows that are lost', (_name, goals, expected) => {
    const row = buildBreak({ routine_id: routine.id, start_date: CLOSING_DATE, end_date: null });
    group.commit(device, addCheck(getLog(), NEXT_DATE, NEXT_DATE, NOW), putRow('breaks', row));
    closeGoal();
    expect(selectDeletionCounts(device.getState(), goals)).toMatchObject(expected);
  });

  test('a check after the closing day counts once in the account', () => {
    group.commit(device, addCheck(getLog(), NEXT_DATE, NEXT_DATE, NOW));
    closeGoal();
    expect(selectCheckCount(device.getState())).toBe(1);
  });

  test("Done on the original's reminder checks the continuation", () => {
    closeGoal();
    const target = { kind: 'routine', id: routine.id, date: NEXT_DATE };
    device.runtime.store.dispatch(completeTarget(target, group.getNow()));
    expect(selectGoalLogs(device.getState(), targetGoal.id)[0].checkDates).toEqual([NEXT_DATE]);
  });
});

describe('after another device has continued a routine', () => {
  const DATE = '2027-01-08';
  const checkDay = (log) => addCheck(log, DATE, DATE, NOW);
  const addStep = (log) => addAmountStep(log, { date: DATE, stepId: randomUUID() }, DATE, NOW);
  let group;

  const getContinuedLog = () => selectGoalLogs(group.devices[0].getState(), targetGoal.id)[0];

  function editContinuation(buildMutations) {
    group.commit(group.devices[0], buildMutations(getContinuedLog()));
  }

  async function editOriginalOffline(buildMutations) {
    const device = group.devices[1];
    group.commit(device, buildMutations(selectRoutineLog(device.getState(), routine.id)));
    await group.reconnect([0, 1]);
  }

  beforeEach(async () => {
    group = await DeviceGroup.start(server.url, clock, 2);
    await group.shareRows({ visions: [vision], goals: [goal, targetGoal], routines: [routine] });
    const [device] = group.devices;
    const log = selectRoutineLog(device.getState(), routine.id);
    group.commit(device, continueRoutine({ log, closingDate: '2027-01-07', targetGoal }, NOW));
  });

  test('a check on the original counts for the new goal', async () => {
    await editOriginalOffline(checkDay);
    expect(getGoalProgress([getContinuedLog()], DATE).percent).toBe(100);
  });

  test('a new deadline cannot extend the original', async () => {
    await group.reconnect([0, 1]);
    expect(selectMovableLogs(group.devices[1].getState(), goal.id)).toEqual([]);
  });

  test('a check on both counts once', async () => {
    editContinuation(checkDay);
    await editOriginalOffline(checkDay);
    const log = getContinuedLog();
    expect([log.checkDates, getDayAmount(log, DATE)]).toEqual([[DATE], 8]);
  });

  test('a check on both is removed with one tap', async () => {
    editContinuation(checkDay);
    await editOriginalOffline(checkDay);
    editContinuation((log) => removeCheck(log, DATE));
    const log = getContinuedLog();
    expect([log.checkDates, getDayAmount(log, DATE)]).toEqual([[], 0]);
  });

  test('steps on both add up, also with a later step', async () => {
    editContinuation(addStep);
    await editOriginalOffline(addStep);
    editContinuation(addStep);
    expect(getDayAmount(getContinuedLog(), DATE)).toBe(3);
  });

  describe('and steps on both together reach the daily amount', () => {
    beforeEach(async () => {
      for (let stepCount = 0; stepCount < 7; stepCount += 1) editContinuation(addStep);
      await editOriginalOffline(addStep);
    });

    test('the day is checked', () => {
      expect(getContinuedLog().checkDates).toEqual([DATE]);
    });

    test('a further step keeps the check', () => {
      editContinuation(addStep);
      expect(getContinuedLog().checkDates).toEqual([DATE]);
    });

    test.each([
      ['one tap', (log) => removeCheck(log, DATE)],
      ['removing a step', (log) => removeAmountStep(log, DATE, NOW)],
    ])('%s removes the check', (_name, buildMutations) => {
      editContinuation(buildMutations);
      expect(getContinuedLog().checkDates).toEqual([]);
    });
  });

  test('a check on the original counts in the year in review', async () => {
    await editOriginalOffline(checkDay);
    const range = getYearRange(2027);
    const logs = selectReviewLogs(group.devices[0].getState(), range);
    expect(countChecksByDate(logs, range).get(DATE)).toBe(1);
  });

  describe("deleting the original's goal", () => {
    async function deleteGoal() {
      const [device] = group.devices;
      const copies = selectSharedRowCopies(device.getState(), [goal.id], NOW);
      group.commit(device, copies, deleteRow('goals', goal.id));
      await group.reconnect([0, 1]);
    }

    test('keeps a check that was made on the original', async () => {
      await editOriginalOffline(checkDay);
      await deleteGoal();
      expect(getContinuedLog().checkDates).toEqual([DATE]);
    });

    test('keeps the steps on both', async () => {
      editContinuation(addStep);
      await editOriginalOffline(addStep);
      await deleteGoal();
      expect(getDayAmount(getContinuedLog(), DATE)).toBe(2);
    });

    test('keeps a skip on the original', async () => {
      await editOriginalOffline((log) => skipDay(log, DATE, NOW));
      await deleteGoal();
      expect(isBreakDay(getContinuedLog(), DATE)).toBe(true);
    });
  });

  test('a skip on the original applies until it is removed', async () => {
    await editOriginalOffline((log) => skipDay(log, DATE, NOW));
    expect(isBreakDay(getContinuedLog(), DATE)).toBe(true);
    editContinuation((log) => unskipDay(log, DATE));
    expect(isBreakDay(getContinuedLog(), DATE)).toBe(false);
  });
});
