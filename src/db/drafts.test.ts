import { putRow, updateRow } from '@domain/records/mutations';

import { EMPTY_RECORDS, getBucketKey } from './buckets';
import { buildSaveMutation, parseDraft } from './drafts';
import { buildGoal, buildTodo } from '../../test/support/rows';

const EMPTY_STATE = { records: EMPTY_RECORDS };

function buildState(table, row) {
  return {
    records: { ...EMPTY_RECORDS, [table]: { [getBucketKey(table, row)]: { [row.id]: row } } },
  };
}

describe('parseDraft', () => {
  test('stores emptied text as null', () => {
    expect(parseDraft(EMPTY_STATE, 'todos', { ...buildTodo(), note: '' }).value.note).toBeNull();
  });

  test('rejects a draft whose required parent was deleted', () => {
    expect(parseDraft(EMPTY_STATE, 'goals', buildGoal()).errors).toEqual({
      vision_id: 'That one has been deleted. Choose another.',
    });
  });

  test('unlinks a draft whose optional parent was deleted', () => {
    const todo = buildTodo({ goal_id: buildGoal().id });
    expect(parseDraft(EMPTY_STATE, 'todos', todo).value.goal_id).toBeNull();
  });

  test('keeps the link to an existing parent', () => {
    const goal = buildGoal();
    const todo = buildTodo({ goal_id: goal.id });
    expect(parseDraft(buildState('goals', goal), 'todos', todo).value.goal_id).toBe(goal.id);
  });
});

describe('buildSaveMutation', () => {
  const goal = buildGoal();

  test('omits fields that changed only in the store', () => {
    const state = buildState('goals', { ...goal, deadline: '2028-01-01' });
    expect(buildSaveMutation(state, 'goals', { ...goal, title: 'Renamed' }, goal)).toEqual(
      updateRow('goals', goal.id, { title: 'Renamed' }),
    );
  });

  test('writes a changed field with the rest of its group', () => {
    const mutation = buildSaveMutation(
      buildState('goals', goal),
      'goals',
      { ...goal, deadline: '2027-06-01' },
      goal,
    );
    expect(mutation.patch).toEqual({ start_date: goal.start_date, deadline: '2027-06-01' });
  });

  test('writes the whole row if it was deleted during the edit', () => {
    const editedGoal = { ...goal, title: 'Renamed' };
    expect(buildSaveMutation(EMPTY_STATE, 'goals', editedGoal, goal)).toEqual(
      putRow('goals', editedGoal),
    );
  });
});
