import fc from 'fast-check';
import { NIL } from 'uuid';

import { selectDiaryDay } from '@/db/selectors/diary';
import { editText, setMood } from '@domain/diary/edits';
import { deriveId } from '@domain/records/ids';
import { deleteRow, putRow, updateRow } from '@domain/records/mutations';

import { createClock, DeviceGroup } from './DeviceGroup';
import {
  buildCheck,
  buildGoal,
  buildRoutine,
  buildRoutineDay,
  buildTodo,
  buildVision,
} from '../support/rows';
import { startMemoryServer } from '../support/server';

jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const RUN_COUNT = Number(process.env.MERGE_RUNS ?? 25);
const SEED = Number(process.env.MERGE_SEED ?? 1);
const DATES = ['2027-01-07', '2027-01-08'];

/** Ids are derived from titles, so that a history means the same in two accounts. */
const identify = (title) => ({ id: deriveId(NIL, title), title });

const vision = buildVision(identify('Vision'));
const goals = ['A', 'B'].map((name) => buildGoal({ ...identify(name), vision_id: vision.id }));
const routine = buildRoutine({ ...identify('Routine'), goal_id: goals[0].id });
const checklist = ['Milk', 'Bread'].map((title) => ({ ...identify(title), done: false }));
const SHARED_ROWS = {
  visions: [vision],
  goals,
  routines: [routine],
  routine_checks: [buildCheck(routine, DATES[0])],
  todos: [buildTodo({ ...identify('To-do'), goal_id: goals[0].id, note: 'One\nTwo', checklist })],
};

function createUpdate(table, buildPatch) {
  return (context) =>
    context.withRow(table, (row) => updateRow(table, row.id, buildPatch(row, context)));
}

function createDelete(table) {
  return ({ withRow }) => withRow(table, ({ id }) => deleteRow(table, id));
}

function createNoteEdit(editLines) {
  return createUpdate('todos', ({ note }, { pick, text }) => {
    const lines = note?.split('\n') ?? [];
    return { note: editLines(lines, pick(lines), text).join('\n') || null };
  });
}

function createChecklistEdit(editSteps) {
  return createUpdate('todos', (todo, { pick, text }) => ({
    checklist: editSteps(todo.checklist, pick(todo.checklist), text),
  }));
}

function replaceItem(items, item, ...replacements) {
  return items.flatMap((other) => (other === item ? replacements : [other]));
}

const ACTIONS = {
  renameGoal: createUpdate('goals', (_, { text }) => ({ title: text })),
  renameRoutine: createUpdate('routines', (_, { text }) => ({ title: text })),
  renameTodo: createUpdate('todos', (_, { text }) => ({ title: text })),
  moveRoutine: createUpdate('routines', (_, { withRow }) => ({
    goal_id: withRow('goals', ({ id }) => id),
  })),
  addLine: createNoteEdit((lines, _, text) => [...lines, text]),
  changeLine: createNoteEdit(replaceItem),
  removeLine: createNoteEdit((lines, line) => replaceItem(lines, line)),
  addStep: createChecklistEdit((steps, _, text) => [...steps, { ...identify(text), done: false }]),
  toggleStep: createChecklistEdit((steps, step) =>
    replaceItem(steps, step, { ...step, done: !step?.done }),
  ),
  removeStep: createChecklistEdit((steps, step) => replaceItem(steps, step)),
  addRoutine: ({ text, withRow }) =>
    withRow('goals', ({ id }) =>
      putRow('routines', buildRoutine({ ...identify(text), goal_id: id })),
    ),
  toggleCheck: ({ device, pick, withRow }) =>
    withRow('routines', (row) => {
      const check = buildCheck(row, pick(DATES));
      return device.getRow('routine_checks', check.id)
        ? deleteRow('routine_checks', check.id)
        : putRow('routine_checks', check);
    }),
  logDay: ({ device, pick, text, withRow }) =>
    withRow('routines', (row) => {
      const fields = pick([{ amount: 5 }, { note: text }]);
      const day = buildRoutineDay(row, DATES[0], fields);
      return device.getRow('routine_days', day.id)
        ? updateRow('routine_days', day.id, fields)
        : putRow('routine_days', day);
    }),
  writeDiary: ({ diaryDay, now, text }) =>
    editText(diaryDay, diaryDay.entry?.body ?? '', text, now),
  toggleMood: ({ diaryDay, now }) => setMood(diaryDay, diaryDay.entry?.mood ? null : 4, now),
  deleteVision: createDelete('visions'),
  deleteGoal: createDelete('goals'),
  deleteRoutine: createDelete('routines'),
  deleteTodo: createDelete('todos'),
  deleteDiaryEntry: createDelete('diary_entries'),
  undo: ({ undoMutations }) => undoMutations,
};

const historyArbitrary = fc.array(
  fc.record({
    deviceIndex: fc.nat(1),
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    choice: fc.nat(35),
  }),
  { maxLength: 14, size: 'max' },
);

const clock = createClock();
let server;

beforeAll(async () => {
  server = await startMemoryServer({ clock: clock.getEpochMs });
});
afterAll(() => server.close());

function createActionContext(device, choice) {
  let remainingChoice = choice;
  function pick(items) {
    const item = items[remainingChoice % items.length];
    remainingChoice = Math.floor(remainingChoice / Math.max(items.length, 1));
    return item;
  }
  function withRow(table, getResult) {
    const row = pick(device.listRows(table));
    return row ? getResult(row) : [];
  }
  return { device, pick, withRow, diaryDay: selectDiaryDay(device.getState(), DATES[0]) };
}

/** What the user sees once two devices that ran `history` offline have reconnected in `order`. */
async function runHistory(history, order) {
  const group = await DeviceGroup.start(server.url, clock, 2);
  await group.shareRows(SHARED_ROWS);
  const undoMutations = [[], []];
  for (const [index, { deviceIndex, action, choice }] of history.entries()) {
    const device = group.devices[deviceIndex];
    const mutations = ACTIONS[action]({
      ...createActionContext(device, choice),
      text: `<${index}>`,
      now: group.getNow(),
      undoMutations: undoMutations[deviceIndex],
    });
    undoMutations[deviceIndex] = group.commit(device, mutations);
  }
  await group.reconnect(order);
  expect(group.listRejectedOps()).toEqual([]);

  const { users, diary_entries, ...tables } = group.devices[0].getAllRows();
  return [
    ...Object.values(tables).flatMap((rows) => rows.map(({ updated_at, ...fields }) => fields)),
    ...diary_entries.map(({ body, mood, other_versions }) => ({ body, mood, other_versions })),
  ];
}

test(
  'the order in which two devices reconnect changes nothing',
  () =>
    fc.assert(
      fc.asyncProperty(fc.noBias(historyArbitrary), async (history) => {
        expect(await runHistory(history, [1, 0])).toEqual(await runHistory(history, [0, 1]));
      }),
      { seed: SEED, numRuns: RUN_COUNT },
    ),
  Math.max(RUN_COUNT * 2000, 300_000),
);
