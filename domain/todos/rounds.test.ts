import { randomUUID } from 'node:crypto';

import { buildSuccessor, hasTouchedSuccessor } from './actions';
import { findLaterRound, indexTodos, listLaterRounds } from './rounds';
import { buildTodo } from '../../test/support/rows';
import { parseRow } from '../records/validation';

const NOW = '2027-01-08T12:00:00.000Z';
const FIRST_ROUND = buildTodo({ due_date: '2027-01-08', rrule: 'FREQ=DAILY' });

/** `first` and the 30 rounds after it. */
function buildRounds(first) {
  const rounds = [first];
  while (rounds.length <= 30) rounds.push(buildSuccessor(rounds.at(-1), NOW));
  return rounds;
}

/** `round` as a store from before the link holds it. */
function omitLink({ first_round_id, round_index, ...round }) {
  return round;
}

const ROUNDS = buildRounds(FIRST_ROUND);

test('a round links to the first one', () => {
  expect(ROUNDS[3]).toMatchObject({ first_round_id: FIRST_ROUND.id, round_index: 3 });
});

test('the later round is the nearest one after any number of deleted ones', () => {
  const todos = indexTodos([ROUNDS[30], ROUNDS[1], ROUNDS[20], ROUNDS[2]]);
  expect(findLaterRound(ROUNDS[2], todos)).toBe(ROUNDS[20]);
});

test('the last round has no later one', () => {
  expect(findLaterRound(ROUNDS[30], indexTodos(ROUNDS))).toBeUndefined();
});

test('a copy of a round under a random id has no link', () => {
  const { value } = parseRow('todos', { ...ROUNDS[3], id: randomUUID() });
  expect(value).toMatchObject({ first_round_id: null, round_index: null });
});

test.each([5, 25, 2 ** 30])('an earlier round with the index %i is no later one', (round_index) => {
  const todos = indexTodos([{ ...ROUNDS[1], round_index }, ROUNDS[2]]);
  expect(findLaterRound(ROUNDS[2], todos)).toBeUndefined();
});

test('the later rounds are finite if their links form a cycle', () => {
  const rounds = [{ ...ROUNDS[1], round_index: 5 }, ROUNDS[2]];
  expect(listLaterRounds(FIRST_ROUND, indexTodos(rounds))).toEqual(rounds);
});

describe('a round without a link', () => {
  test.each([
    ['has none', omitLink(ROUNDS[1])],
    ['has one', ROUNDS[1]],
  ])('is found past deleted ones from a round that %s', (_name, round) => {
    const laterRound = omitLink(ROUNDS[11]);
    expect(findLaterRound(round, indexTodos([laterRound]))).toBe(laterRound);
  });

  test('leads to the linked rounds that follow a later one without a link', () => {
    const lastRound = buildRounds(omitLink(ROUNDS[3])).at(-1);
    expect(findLaterRound(omitLink(ROUNDS[1]), indexTodos([lastRound]))).toBe(lastRound);
  });

  test('is not edited for lack of it', () => {
    const todos = indexTodos([omitLink(ROUNDS[1])]);
    expect(hasTouchedSuccessor({ ...FIRST_ROUND, done: true, done_at: NOW }, todos)).toBe(false);
  });
});
