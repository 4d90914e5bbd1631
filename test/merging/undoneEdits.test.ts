import { randomUUID } from 'node:crypto';

import { selectDiaryDay } from '@/db/selectors/diary';
import { appendLine, editText, setMood } from '@domain/diary/edits';
import { deleteRow, putRow, updateRow } from '@domain/records/mutations';
import { listTexts } from '@domain/sync/diaryVersions';
import { completeTodo } from '@domain/todos/actions';
import { indexTodos } from '@domain/todos/rounds';

import { createClock, DeviceGroup } from './DeviceGroup';
import { buildGoal, buildTodo, buildVision } from '../support/rows';
import { startTestServer } from '../support/server';

jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const TODAY = '2027-01-09';

const clock = createClock();
const vision = buildVision();
const [goal, otherGoal] = [1, 2].map(() => buildGoal({ vision_id: vision.id }));
const step = { id: randomUUID(), title: 'Milk', done: false };
const todo = buildTodo({
  goal_id: goal.id,
  due_date: TODAY,
  rrule: 'FREQ=WEEKLY',
  checklist: [step],
});
let server, group, phone;

const getTodo = () => phone.getRow('todos', todo.id);
const updateTodo = (patch) => updateRow('todos', todo.id, patch);
const getDay = (device = phone) => selectDiaryDay(device.getState(), TODAY);
const saveReview = () => appendLine(getDay(), 'A good week', group.getNow());

function typeText(text, device = phone) {
  const day = getDay(device);
  const body = day.entry?.body ?? '';
  return editText(day, body, body + text, group.getNow());
}

beforeAll(async () => {
  server = await startTestServer({ clock: clock.getEpochMs });
});
afterAll(() => server.close());

beforeEach(async () => {
  group = await DeviceGroup.start(server.url, clock, 2);
  [phone] = group.devices;
  await group.shareRows({ visions: [vision], goals: [goal, otherGoal], todos: [todo] });
});

describe.each([
  ['on the same device', 0],
  ['that was pulled', 1],
])('after a later edit %s, Undo', (_name, editorIndex) => {
  async function undoAfterEdit(mutations, buildEdit) {
    const undoMutations = group.commit(phone, mutations);
    await group.reconnect([0, 1]);
    group.commit(group.devices[editorIndex], buildEdit());
    await group.reconnect([1, 0]);
    group.commit(phone, undoMutations);
    await group.reconnect([0, 1]);
  }

  test('of a review keeps text that was typed in its new diary entry', async () => {
    await undoAfterEdit(saveReview(), () => typeText(', mostly'));
    expect(getDay().entry.body).toBe('A good week, mostly');
  });

  test('of a review keeps text that was typed in an existing diary entry', async () => {
    group.commit(phone, typeText('Frost'));
    await undoAfterEdit(saveReview(), () => typeText(', mostly'));
    expect(getDay().entry.body).toBe('Frost\n\nA good week, mostly');
  });

  test('of a review removes its line and keeps a mood', async () => {
    await undoAfterEdit(saveReview(), () => setMood(getDay(), 4, group.getNow()));
    expect(getDay().entry).toMatchObject({ body: '', mood: 4 });
  });

  test('reverts only the fields that the edit left alone', async () => {
    const mutation = updateTodo({ title: 'Shop', priority: 'low' });
    await undoAfterEdit(mutation, () => updateTodo({ priority: 'high' }));
    expect(getTodo()).toMatchObject({ title: todo.title, priority: 'high' });
  });

  test('keeps the whole field group that the edit changed', async () => {
    const mutation = updateRow('todos', todo.id, { due_time: '09:00' });
    await undoAfterEdit(mutation, () => updateTodo({ remind_min: 10 }));
    expect(getTodo()).toMatchObject({ due_time: '09:00', remind_min: 10 });
  });

  test('reverts only the steps that the edit left alone', async () => {
    const newStep = { id: randomUUID(), title: 'Bread', done: false };
    const setTitle = (title) => updateTodo({ checklist: [{ ...step, title }, newStep] });
    await undoAfterEdit(setTitle('Oat milk'), () => setTitle('Soya milk'));
    expect(getTodo().checklist).toEqual([{ ...step, title: 'Soya milk' }]);
  });

  test('reverts only its own lines of a note', async () => {
    await undoAfterEdit(updateTodo({ note: 'Wool' }), () => updateTodo({ note: 'Wool\nSize 9' }));
    expect(getTodo().note).toBe('Size 9');
  });

  test('of a delete keeps a new link', async () => {
    await undoAfterEdit(deleteRow('goals', goal.id), () => updateTodo({ goal_id: otherGoal.id }));
    expect(getTodo().goal_id).toBe(otherGoal.id);
  });

  test('of a delete keeps the row that an open editor saved', async () => {
    const mutation = deleteRow('todos', todo.id);
    await undoAfterEdit(mutation, () => putRow('todos', { ...todo, title: 'Shop' }));
    expect(getTodo().title).toBe('Shop');
  });

  test('of additions removes only the unedited rows', async () => {
    const rows = [buildVision(), buildVision()];
    const mutations = rows.map((row) => putRow('visions', row));
    await undoAfterEdit(mutations, () => updateRow('visions', rows[0].id, { title: 'Music' }));
    expect(rows.map(({ id }) => phone.getRow('visions', id)?.title)).toEqual(['Music', undefined]);
  });
});

test('the Undo of a synced review removes its new diary entry', async () => {
  const undoMutations = group.commit(phone, saveReview());
  await group.reconnect([0, 1]);
  group.commit(phone, undoMutations);
  await group.reconnect([0, 1]);
  expect(getDay().entry).toBeUndefined();
});

test('the Undo of a review keeps earlier diary text that was pulled after it', async () => {
  const [, tablet] = group.devices;
  group.commit(tablet, typeText('Frost', tablet));
  const undoMutations = group.commit(phone, saveReview());
  await group.reconnect([1, 0]);
  group.commit(phone, undoMutations);
  await group.reconnect([0, 1]);
  expect(listTexts(getDay().entry).join('')).toBe('Frost');
});

test('the Undo of a round that both devices completed leaves that round open', async () => {
  const completeRound = () => completeTodo(todo, group.getNow(), indexTodos([]));
  const [undoMutations] = group.devices.map((device) => group.commit(device, completeRound()));
  await group.reconnect([1, 0]);
  group.commit(phone, undoMutations);
  await group.reconnect([0, 1]);
  expect(phone.listRows('todos')).toMatchObject([{ id: todo.id, done: false }]);
});
