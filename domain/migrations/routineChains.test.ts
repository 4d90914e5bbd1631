import { joinRoutines } from './routineChains';
import { upgradeQueue, upgradeQueueWithoutRows } from './upgradeOps';
import { MergedAccount } from '../../test/support/MergedAccount';
import { buildPut, getStamp } from '../../test/support/ops';
import { buildCheck, buildGoal, buildRoutine, buildVision } from '../../test/support/rows';
import { buildDeleteOp } from '../sync/ops';

const vision = buildVision();
const goal = buildGoal({ vision_id: vision.id });
const { id: goal_id } = goal;

function buildMember(predecessor, fields) {
  return { ...buildRoutine({ goal_id, ...fields }), predecessor_id: predecessor?.id ?? null };
}

function buildReleasedOp(table, payload, changed) {
  return { id: `op-${payload.id}`, table, row_id: payload.id, op: 'upsert', payload, changed };
}

const first = buildMember(null, { start_date: '2027-01-01', end_date: '2027-01-10' });
const second = buildMember(first, {
  start_date: '2027-01-11',
  end_date: '2027-01-20',
  freq_type: 'weekly_n',
  freq_count: 2,
});
const third = buildMember(second, {
  title: 'Long run',
  start_date: '2027-01-21',
  freq_type: 'weekly_n',
  freq_count: 3,
});

describe('joinRoutines', () => {
  test('gives a chain the first id and start, and the latest details', () => {
    expect(joinRoutines([third, first, second], []).routines).toMatchObject([
      {
        id: first.id,
        title: 'Long run',
        start_date: '2027-01-01',
        end_date: null,
        freq_count: 3,
        earlier_frequencies: [
          { freq_type: 'daily', end_date: '2027-01-10' },
          { freq_count: 2, end_date: '2027-01-20' },
        ],
      },
    ]);
  });

  test('keeps one check for a date that two members checked', () => {
    const checks = [first, second].map((routine) => buildCheck(routine, '2027-01-11'));

    expect(joinRoutines([first, second], checks).routine_checks).toMatchObject([
      { id: checks[0].id, routine_id: first.id },
    ]);
  });

  test.each([
    ['a gap', [first, { ...second, start_date: '2027-01-12' }]],
    ['an overlap', [first, { ...second, start_date: '2027-01-10' }]],
    ['two goals', [first, { ...second, goal_id: buildGoal().id }]],
    ['two successors', [first, second, buildMember(first, { start_date: '2027-01-11' })]],
    ['a deleted member', [first, third]],
  ])('leaves a chain with %s separate', (_, routines) => {
    expect(joinRoutines(routines, []).routines).toEqual(
      routines.map(({ predecessor_id, ...routine }) => routine),
    );
  });
});

describe('upgradeQueue', () => {
  test('sends an unsent successor as an edit of the last member that the server knows', () => {
    const { ops } = upgradeQueue([buildReleasedOp('routines', third)], [first, second, third]);

    expect(ops).toMatchObject([
      {
        row_id: second.id,
        payload: { start_date: second.start_date, freq_count: 3 },
        changed: expect.arrayContaining(['title', 'earlier_frequencies', 'end_date']),
      },
    ]);
  });

  test('rejects the delete of a predecessor, which could delete its joined successor', () => {
    const op = buildDeleteOp('op-1', 'routines', first.id, first.updated_at);

    expect(upgradeQueue([op], [second])).toMatchObject({ ops: [], rejectedOps: [{ op }] });
  });

  test('rejects an earlier end of a predecessor, which could end its joined successor', () => {
    const edited = { ...first, end_date: '2027-01-05' };
    const op = buildReleasedOp('routines', edited, ['start_date', 'end_date']);

    expect(upgradeQueue([op], [edited, second]).ops).toEqual([]);
  });
});

describe('a delete from a queue without rows', () => {
  function pushDelete(chain) {
    const [routine] = joinRoutines(chain, []).routines;
    const account = new MergedAccount([
      buildPut('visions', vision),
      buildPut('goals', goal),
      buildPut('routines', routine),
    ]);
    const op = buildDeleteOp('op-1', 'routines', first.id, getStamp(100));
    const { rejected } = account.push(upgradeQueueWithoutRows([op]));
    return { rejected, row: account.getRow('routines', first) };
  }

  test('is rejected if the server has joined the routine with a successor', () => {
    expect(pushDelete([first, second])).toMatchObject({
      rejected: [{ id: 'op-1' }],
      row: { end_date: second.end_date },
    });
  });

  test('removes a routine that was never split', () => {
    expect(pushDelete([first])).toEqual({ rejected: [], row: null });
  });
});
