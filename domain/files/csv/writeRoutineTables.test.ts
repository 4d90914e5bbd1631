import { ImportAccount } from '../../../test/support/ImportAccount';
import {
  buildBreak,
  buildCheck,
  buildGoal,
  buildRoutine,
  buildRoutineDay,
  buildVision,
} from '../../../test/support/rows';
import { getContinuationId } from '../../routines/lineage';

const vision = buildVision();
const goal = buildGoal({ vision_id: vision.id });
const routine = buildRoutine({ goal_id: goal.id, daily_amount: 5, unit: 'km' });
const rows = {
  visions: [vision],
  goals: [goal],
  routines: [routine],
  routine_days: [
    buildRoutineDay(routine, '2027-01-06', { note: '=tired' }),
    buildRoutineDay(routine, '2027-01-05', { amount: 5.25 }),
    buildRoutineDay(routine, '2027-01-09', { planned: true }),
  ],
  breaks: [buildBreak({ start_date: '2027-01-10', end_date: null, reason: 'Flu' })],
};

const exportFile = (kind) => new ImportAccount().addRows(rows).exportFile(kind);

test('exports the days that have an amount or a note, as text', () => {
  expect(exportFile('amounts-and-notes').trim().split('\r\n')).toEqual([
    'Date,Routine,Amount,Unit,Note',
    '2027-01-05,Easy run,5.25,km,',
    `2027-01-06,Easy run,,,"'=tired"`,
  ]);
});

test('exports an open break from every routine', () => {
  expect(exportFile('breaks')).toContain('2027-01-10,,All routines,Flu');
});

test('a backup holds amounts, notes, plans and breaks', () => {
  expect(JSON.parse(exportFile('backup')).tables).toMatchObject({
    routine_days: [{ note: '=tired' }, { amount: 5.25 }, { planned: true }],
    breaks: [{ reason: 'Flu' }],
  });
});

test.each(['check-offs', 'amounts-and-notes'])(
  'the %s export has one line for a day that was copied to a continuation',
  (kind) => {
    const date = '2027-01-05';
    const routines = [
      { ...routine, end_date: '2027-01-04' },
      { ...routine, id: getContinuationId(routine), start_date: date },
    ];
    const account = new ImportAccount().addRows({
      ...rows,
      routines,
      routine_checks: routines.map((owner) => buildCheck(owner, date)),
      routine_days: routines.map((owner) => buildRoutineDay(owner, date, { amount: 5 })),
    });
    expect(account.exportFile(kind).match(/2027-01-05/g)).toHaveLength(1);
  },
);
