import fc from 'fast-check';

import { ImportAccount } from '../../test/support/ImportAccount';
import {
  buildCheck,
  buildDiaryEntry,
  buildEvent,
  buildGoal,
  buildRoutine,
  buildTodo,
  buildTodoList,
  buildVision,
} from '../../test/support/rows';
import { addDays } from '../dates/localDate';
import { fromMinuteOfDay } from '../dates/localTime';
import { listExportedRows } from './ical/writeCalendar';
import { PRIORITIES } from '../records/constants';
import { deriveId } from '../records/ids';
import { buildRule, createChoices } from '../recurrence/choices';
import { listOccurrenceDates } from '../recurrence/expand';
import { FREQUENCIES } from '../recurrence/rule';
import { buildSuccessor, completeTodo, isLastOpenRound } from '../todos/actions';

const PARAMETERS = { seed: 8, numRuns: 150 };
const IDENTITY_FIELDS = ['id', 'series_id', 'sort_key', 'created_at', 'updated_at'];

const character = fc.constantFrom(...'aN1 ,;:"\'\\=+-@[]|^é달😀');
const title = fc
  .string({ unit: character, maxLength: 80, size: 'max' })
  .filter((text) => text.trim() !== '');
const note = fc
  .string({ unit: fc.oneof(character, fc.constantFrom('\n', '\t')), maxLength: 200, size: 'max' })
  .filter((text) => text.trim() !== '');
const date = fc.nat(800).map((dayCount) => addDays('2026-06-01', dayCount));
const reminder = fc.option(fc.nat(40_320));
const timeZone = fc.constantFrom('Pacific/Auckland', 'Europe/Berlin', 'America/Los_Angeles');

const repeatChoices = fc
  .tuple(
    fc.constantFrom(...FREQUENCIES),
    fc.record({
      interval: fc.integer({ min: 1, max: 3 }),
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
      dayPattern: fc.constantFrom('dayOfMonth', 'nthWeekday'),
    }),
    fc.constantFrom({}, { count: 9 }, { until: '2029-03-01' }),
  )
  .map(([frequency, pattern, end]) => createChoices(frequency, { ...pattern, ...end }));

const eventFields = fc
  .record({
    title,
    date,
    note: fc.option(note),
    location: fc.option(title.map((text) => text.trim())),
    remind_min: reminder,
    all_day: fc.boolean(),
    dayCount: fc.nat(3),
    startMinute: fc.nat(1438),
    duration: fc.integer({ min: 1, max: 600 }),
  })
  .map(({ dayCount, startMinute, duration, ...fields }) => ({
    ...fields,
    end_date: addDays(fields.date, dayCount),
    start_time: fromMinuteOfDay(startMinute),
    end_time: fromMinuteOfDay(startMinute + duration),
  }));

/** An event, or a series with changed and cancelled occurrences. */
const eventRows = fc
  .tuple(
    eventFields,
    fc.option(repeatChoices, { freq: 2 }),
    fc.array(fc.tuple(eventFields, fc.boolean()), { maxLength: 3 }),
  )
  .map(([fields, choices, overrides]) => {
    if (!choices) return [buildEvent(fields)];
    const series = buildEvent({ ...fields, rrule: buildRule(choices, fields.date, 'sun') });
    const dates = listOccurrenceDates(series.rrule, series.date, {
      start: series.date,
      end: addDays(series.date, 99),
    });
    const exceptions = dates.slice(0, overrides.length).map((original_date, index) => {
      const [changes, cancelled] = overrides[index];
      return buildEvent({
        ...changes,
        id: deriveId(series.id, original_date),
        series_id: series.id,
        original_date,
        cancelled,
      });
    });
    return [series, ...exceptions];
  });

const schedule = fc
  .tuple(
    date,
    fc.option(fc.nat(1439).map(fromMinuteOfDay)),
    reminder,
    fc.option(repeatChoices),
    fc.constantFrom('due', 'completion'),
  )
  .map(([due_date, due_time, remind_min, choices, repeat_from]) => ({
    due_date,
    due_time,
    remind_min,
    ...(choices && { rrule: buildRule(choices, due_date, 'mon'), repeat_from }),
  }));

const todoRow = fc
  .tuple(
    fc.record({
      title,
      note: fc.option(note),
      priority: fc.constantFrom(...PRIORITIES),
      done: fc.boolean(),
      checklist: fc.array(fc.record({ id: fc.uuid(), title, done: fc.boolean() }), {
        maxLength: 3,
      }),
    }),
    fc.option(schedule),
  )
  .map(([fields, scheduleFields]) => buildTodo({ ...fields, ...scheduleFields }));

const ROW_LISTS = {
  events: fc
    .array(eventRows, { minLength: 1, maxLength: 4 })
    .map((groups) => ({ events: groups.flat() })),
  'to-dos': fc.array(todoRow, { minLength: 1, maxLength: 5 }).map((todos) => ({ todos })),
};

/** The rows without their identity. A cancelled occurrence has no content beyond its date. */
function listContent({ events, todos }) {
  const serialize = (row) =>
    JSON.stringify(row, (field, value) => (IDENTITY_FIELDS.includes(field) ? undefined : value));
  return [
    ...listExportedRows(events)
      .map((event) => (event.cancelled ? event.original_date : serialize(event)))
      .sort(),
    ...todos.map(serialize).sort(),
  ];
}

describe.each(['events', 'to-dos'])('an export of %s', (kind) => {
  test.each([kind, 'backup'])(
    'as the %s file reaches another account without loss',
    (exportKind) => {
      const property = fc.property(ROW_LISTS[kind], timeZone, (rows, zone) => {
        const source = new ImportAccount().addRows(rows);
        const result = new ImportAccount({ timeZone: zone }).importFile(
          source.exportFile(exportKind),
        );
        expect(listContent(result)).toEqual(listContent(source.rows));
      });
      fc.assert(property, PARAMETERS);
    },
  );

  test('changes nothing in the account that made it', () => {
    const property = fc.property(ROW_LISTS[kind], (rows) => {
      const account = new ImportAccount().addRows(rows);
      const { items } = account.planFile(account.exportFile(kind));
      expect(items.filter(({ outcome }) => outcome !== 'unchanged')).toEqual([]);
    });
    fc.assert(property, PARAMETERS);
  });
});

test('keeps a title that looks like a formula as text', () => {
  const account = new ImportAccount().addRows({ todos: [buildTodo({ title: '=1+1' })] });
  expect(account.exportFile('to-dos')).toContain('\r\n"\'=1+1",');
});

test('writes a to-do with its list, length and lead days', () => {
  const list = buildTodoList({ title: 'Work' });
  const todo = buildTodo({ list_id: list.id, duration_min: 45, lead_days: 5 });
  const account = new ImportAccount().addRows({ todo_lists: [list], todos: [todo] });
  const [header, line] = account.exportFile('to-dos').split('\r\n');

  expect(header).toMatch(
    /,List,Length \(minutes\),Show early \(days\),Series date,Waylight round$/,
  );
  expect(line).toMatch(/,Work,45,5,,$/);
});

describe('the rounds of a repeat that another account imports', () => {
  const DONE_AT = '2027-01-08T09:00:00.000Z';
  const firstRound = buildTodo({ due_date: '2027-01-08', rrule: 'FREQ=WEEKLY' });
  const nextRound = { ...buildSuccessor(firstRound, DONE_AT), title: 'Edited' };
  let account;

  const exportTodos = (todos) => new ImportAccount().addRows({ todos }).exportFile('to-dos');

  beforeEach(() => {
    account = new ImportAccount();
  });

  test('stay one repeat if the first was reopened', () => {
    const { todos } = account.importFile(exportTodos([firstRound, nextRound]));
    expect(todos.filter((todo) => isLastOpenRound(todo, account.todoIndex))).toMatchObject([
      { title: 'Edited' },
    ]);
  });

  test('have one next round after both accounts completed the first', () => {
    const { todos } = account.importFile(exportTodos([firstRound]));
    account.commit(completeTodo(todos[0], DONE_AT, account.todoIndex));
    account.importFile(exportTodos([{ ...firstRound, done: true, done_at: DONE_AT }, nextRound]));
    expect(account.rows.todos.filter(({ done }) => !done)).toHaveLength(1);
  });
});

test('writes a check-off with its routine, goal and vision', () => {
  const vision = buildVision();
  const goal = buildGoal({ vision_id: vision.id });
  const routine = buildRoutine({ goal_id: goal.id });
  const rows = {
    visions: [vision],
    goals: [goal],
    routines: [routine],
    routine_checks: [buildCheck(routine, '2027-01-05')],
  };
  expect(new ImportAccount().addRows(rows).exportFile('check-offs')).toBe(
    '\uFEFFDate,Routine,Goal,Vision\r\n2027-01-05,Easy run,Finish a half marathon,Run a marathon\r\n',
  );
});

test('writes the diary as Markdown, oldest first, with other versions', () => {
  const account = new ImportAccount();
  const diary_entries = [
    buildDiaryEntry(account.userId, {
      date: '2027-01-06',
      body: 'Thaw.',
      other_versions: ['Rain.'],
    }),
    buildDiaryEntry(account.userId, { date: '2027-01-05', body: 'Frost.', mood: 4 }),
  ];
  expect(account.addRows({ diary_entries }).exportFile('diary')).toBe(
    '# Diary\n\n## 2027-01-05\n\n_Mood: Good (4/5)_\n\nFrost.\n\n## 2027-01-06\n\nThaw.\n\n### Another version\n\nRain.\n',
  );
});
