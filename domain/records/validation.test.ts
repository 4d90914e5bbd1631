import { deriveId } from './ids';
import { parseRow } from './validation';
import {
  buildEvent,
  buildGoal,
  buildRoutine,
  buildTodo,
  buildVision,
} from '../../test/support/rows';

const VALID_ROWS = {
  visions: buildVision(),
  goals: buildGoal(),
  routines: buildRoutine(),
  events: buildEvent(),
  todos: buildTodo(),
};

test.each([
  ['visions', { title: '   ' }, 'title'],
  ['visions', { title: 'a'.repeat(81) }, 'title'],
  ['goals', { start_date: '2027-02-02', deadline: '2027-02-01' }, 'deadline'],
  ['routines', { freq_type: 'weekly_n', freq_count: 0 }, 'freq_count'],
  ['routines', { freq_type: 'weekly_n', freq_count: 8 }, 'freq_count'],
  ['routines', { freq_type: 'monthly_n', freq_count: 32 }, 'freq_count'],
  ['routines', { freq_type: 'weekdays', weekdays: [] }, 'weekdays'],
  ['routines', { start_date: '2027-02-02', end_date: '2027-02-01' }, 'end_date'],
  ['events', { start_time: '10:00', end_time: '10:00' }, 'end_time'],
  ['events', { end_time: '24:00' }, 'end_time'],
  ['todos', { due_time: '10:00' }, 'due_date'],
  ['todos', { updated_at: '0000-01-01T00:00:00Z' }, 'updated_at'],
])('rejects %s with %j at %s', (table, fields, expectedField) => {
  const { errors } = parseRow(table, { ...VALID_ROWS[table], ...fields });

  expect(Object.keys(errors)).toEqual([expectedField]);
});

test('keeps a title of 79 letters and an emoji whole, after trimming', () => {
  const title = `${'a'.repeat(79)}😀`;

  expect(buildVision({ title: ` ${title} ` }).title).toBe(title);
});

test('accepts a deadline on the start date', () => {
  expect(buildGoal({ start_date: '2027-02-01', deadline: '2027-02-01' }).deadline).toBe(
    '2027-02-01',
  );
});

test('derives ids with standard UUID v5', () => {
  const dnsNamespace = '6ba7b810-9dad-11d1-80b4-00c04fd430c8';

  expect(deriveId(dnsNamespace, 'www.example.com')).toBe('2ed6657d-e927-568b-95e1-2665a8aea6a2');
});
