import fc from 'fast-check';

import { copyGoal } from './copyGoal';
import { buildGoal, buildRoutine } from '../../test/support/rows';
import { addDays } from '../dates/localDate';
import { parseRow } from '../records/validation';
import { buildRoutineLog } from '../routines/routineLog';

const source = buildGoal({
  start_date: '2027-01-01',
  deadline: '2027-03-31',
  status: 'achieved',
  completed_on: '2027-03-20',
});
const copy = buildGoal({ start_date: '2027-06-01', deadline: '2027-09-30' });

const buildSourceLog = (fields, predecessor) =>
  buildRoutineLog(buildRoutine({ goal_id: source.id, ...fields }), source, [], predecessor);

const listCopiedRoutines = (logs, target = copy) =>
  copyGoal(target, logs)
    .filter(({ table }) => table === 'routines')
    .map(({ row }) => row);

describe('copyGoal', () => {
  test('writes to neither the source goal nor its routines', () => {
    const log = buildSourceLog();
    const writtenIds = copyGoal(copy, [log]).map(({ id }) => id);
    expect(writtenIds).not.toContain(source.id);
    expect(writtenIds).not.toContain(log.routine.id);
  });

  test('keeps the offsets of a routine from the start', () => {
    const log = buildSourceLog({ start_date: '2027-01-08', end_date: '2027-01-21' });
    expect(listCopiedRoutines([log])).toMatchObject([
      { goal_id: copy.id, start_date: '2027-06-08', end_date: '2027-06-21' },
    ]);
  });

  test('runs a routine that ended on the deadline to the new deadline', () => {
    expect(listCopiedRoutines([buildSourceLog({ end_date: '2027-03-31' })])).toMatchObject([
      { end_date: '2027-09-30' },
    ]);
  });

  test('copies a routine whose frequency changed once, from its first start', () => {
    const first = buildSourceLog({ freq_type: 'weekly_n', freq_count: 3, end_date: '2027-01-31' });
    const second = buildSourceLog(
      {
        freq_type: 'weekly_n',
        freq_count: 5,
        start_date: '2027-02-01',
        predecessor_id: first.routine.id,
      },
      first,
    );
    expect(listCopiedRoutines([first, second])).toMatchObject([
      { freq_count: 5, start_date: '2027-06-01', end_date: null, predecessor_id: null },
    ]);
  });

  test('produces valid routines for any dates', () => {
    const dayCount = fc.nat(400);
    fc.assert(
      fc.property(dayCount, dayCount, dayCount, (offset, routineLength, goalLength) => {
        const start_date = addDays('2026-10-01', offset);
        const log = buildSourceLog({ start_date, end_date: addDays(start_date, routineLength) });
        const [routine] = listCopiedRoutines([log], {
          ...copy,
          deadline: addDays(copy.start_date, goalLength),
        });
        expect(parseRow('routines', routine).ok).toBe(true);
      }),
      { seed: 1 },
    );
  });
});
