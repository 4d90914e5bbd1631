import { deleteRow, updateRow } from '@domain/records/mutations';

import { signUpUser } from '../../test/support/ApiClient';
import { SeriesCalendar } from '../../test/support/SeriesCalendar';
import { startTestServer } from '../../test/support/server';
import { TestDevice } from '../../test/support/TestDevice';

let nowMs = Date.now();
let server;

beforeAll(async () => {
  server = await startTestServer({ clock: () => nowMs });
});

afterAll(() => server.close());

describe.each([
  ['A', [0, 1, 0]],
  ['B', [1, 0, 1]],
])('two devices edit a series offline, and %s reconnects first', (_, syncOrder) => {
  let devices;

  beforeAll(async () => {
    const { email, password } = await signUpUser(server);
    const options = { clock: { getEpochMs: () => nowMs } };
    devices = await Promise.all([0, 1].map(() => TestDevice.start(server.url, options)));
    for (const device of devices) await device.signIn({ email, password });
  });

  async function syncDevices() {
    for (const index of [...syncOrder, ...syncOrder])
      expect(await devices[index].sync()).toBe(true);
  }

  /** Runs `editA`, `editB` and `finishA` on four Mondays from 1 February. Returns the merged calendar. */
  async function mergeEdits({ fields = {}, prepare = () => {}, editA, editB, finishA }) {
    const [storeA, storeB] = devices.map(({ runtime }) => runtime.store);
    devices[0].commit(devices[0].listRows('events').map(({ id }) => deleteRow('events', id)));
    const calendarA = SeriesCalendar.create(fields, storeA);
    const calendarB = new SeriesCalendar(storeB);
    prepare(calendarA);
    await syncDevices();

    nowMs += 1000;
    const undoMutations = editA(calendarA);
    nowMs += 1000;
    editB(calendarB);
    nowMs += 1000;
    finishA?.(calendarA, undoMutations);
    nowMs += 1000;
    await syncDevices();

    expect(calendarA.listOccurrences()).toEqual(calendarB.listOccurrences());
    expect(calendarA.rows.filter(({ series_id }) => series_id === null)).toHaveLength(1);
    return calendarA;
  }

  function moveOneAndDeleteAnother(calendar) {
    calendar.move('02-15', '02-19');
    calendar.delete('02-22', 'this');
  }

  test('two edits of this and following make one series with both', async () => {
    const calendar = await mergeEdits({
      editA: (calendar) => calendar.edit('02-15', 'following', { title: 'Band' }),
      editB: (calendar) => calendar.move('02-15', '02-16', 'following'),
    });
    expect(calendar.listDates()).toEqual(['02-01', '02-08', '02-16', '02-23']);
    expect(calendar.listValues('title')).toEqual(['Choir', 'Choir', 'Band', 'Band']);
  });

  test('edits of this and following from different dates both apply', async () => {
    const calendar = await mergeEdits({
      editA: (calendar) => calendar.edit('02-15', 'following', { title: 'Band' }),
      editB: (calendar) => calendar.move('02-08', '02-07', 'following'),
    });
    expect(calendar.listDates()).toEqual(['02-01', '02-07', '02-14', '02-21']);
    expect(calendar.listValues('title')).toEqual(['Choir', 'Choir', 'Band', 'Band']);
  });

  test('a rename of the following holds against an older one of all from a fast clock', async () => {
    const calendar = await mergeEdits({
      editA: (calendar) => {
        devices[0].clockErrorMs = 1500;
        calendar.edit('02-01', 'all', { title: 'Duo' });
        devices[0].clockErrorMs = 0;
      },
      editB: (calendar) => calendar.edit('02-15', 'following', { title: 'Band' }),
    });
    expect(calendar.listValues('title')).toEqual(['Duo', 'Duo', 'Band', 'Band']);
  });

  test('a move of the following holds against a newer end of the series', async () => {
    const calendar = await mergeEdits({
      editA: (calendar) => calendar.move('02-15', '02-17', 'following'),
      editB: (calendar) => calendar.edit('02-01', 'all', { rrule: 'FREQ=WEEKLY;COUNT=6' }),
    });
    expect(calendar.listDates().slice(0, 4)).toEqual(['02-01', '02-08', '02-17', '02-24']);
  });

  test('a moved and a deleted occurrence hold against a rename of the following', async () => {
    const calendar = await mergeEdits({
      editA: (calendar) => calendar.edit('02-08', 'following', { title: 'Band' }),
      editB: moveOneAndDeleteAnother,
    });
    expect(calendar.listDates()).toEqual(['02-01', '02-08', '02-19']);
    expect(calendar.listValues('title')).toEqual(['Choir', 'Band', 'Band']);
  });

  test.each([
    ['following', ['02-01', '02-09', '02-19']],
    ['all', ['02-02', '02-09', '02-19']],
  ])('a moved and a deleted occurrence hold against a move of %s', async (scope, dates) => {
    const calendar = await mergeEdits({
      editA: (calendar) => calendar.move('02-08', '02-09', scope),
      editB: moveOneAndDeleteAnother,
    });
    expect(calendar.listDates()).toEqual(dates);
  });

  test('deleted following occurrences stay deleted after a move of all', async () => {
    const calendar = await mergeEdits({
      editA: (calendar) => calendar.delete('02-15', 'following'),
      editB: (calendar) => calendar.move('02-01', '02-03', 'all'),
    });
    expect(calendar.listDates()).toEqual(['02-03', '02-10']);
  });

  test('a move of all and a new time for all both apply', async () => {
    const calendar = await mergeEdits({
      editA: (calendar) => calendar.move('02-01', '02-03', 'all'),
      editB: (calendar) => calendar.edit('02-01', 'all', { start_time: '07:00' }),
    });
    expect(calendar.listOccurrences()[0]).toMatchObject({
      date: '2027-02-03',
      event: { start_time: '07:00' },
    });
  });

  test.each([{}, { note: 'Warm up', location: 'Hall' }])(
    'a note and a place for one occurrence are both kept, in a series with %j',
    async (fields) => {
      const calendar = await mergeEdits({
        fields,
        editA: (calendar) => calendar.edit('02-08', 'this', { note: 'Bring scores' }),
        editB: (calendar) => calendar.edit('02-08', 'this', { location: 'Church' }),
      });
      const { event } = calendar.listOccurrences()[1];
      expect(event).toMatchObject({ note: 'Bring scores', location: 'Church' });
    },
  );

  test('lines added to an inherited note are both kept', async () => {
    const calendar = await mergeEdits({
      fields: { note: 'Warm up' },
      editA: (calendar) => calendar.edit('02-08', 'this', { note: 'Park\nWarm up' }),
      editB: (calendar) => calendar.edit('02-08', 'this', { note: 'Warm up\nSing' }),
    });
    expect(calendar.listValues('note')[1]).toBe('Park\nWarm up\nSing');
  });

  test('an edited note keeps an inherited line that the other device never saw', async () => {
    const calendar = await mergeEdits({
      fields: { note: 'Warm up' },
      editA: (calendar) => calendar.edit('02-15', 'this', { color: 'teal' }),
      editB(calendar) {
        calendar.edit('02-08', 'following', { note: 'Sing' });
        calendar.edit('02-15', 'this', { note: 'Park\nSing' });
      },
    });
    const { event } = calendar.listOccurrences()[2];
    expect(event).toMatchObject({ note: 'Park\nSing', color: 'teal' });
  });

  test('two edited notes each keep the inherited line that their writer saw', async () => {
    const calendar = await mergeEdits({
      editA: (calendar) => calendar.edit('02-15', 'this', { note: 'Warm up' }),
      editB(calendar) {
        calendar.edit('02-08', 'following', { note: 'Sing' });
        calendar.edit('02-15', 'this', { note: 'Park\nSing' });
      },
    });
    const lines = calendar.listValues('note')[2].split('\n');
    expect(lines.sort()).toEqual(['Park', 'Sing', 'Warm up']);
  });

  test.each([
    ['all', 'this'],
    ['all', 'following'],
    ['following', 'this'],
  ])('a line added for %s shows beside one added for %s', async (scopeA, scopeB) => {
    const calendar = await mergeEdits({
      fields: { note: 'Warm up' },
      editA: (calendar) => calendar.edit('02-22', scopeA, { note: 'Warm up\nSing' }),
      editB: (calendar) => calendar.edit('02-22', scopeB, { note: 'Park\nWarm up' }),
    });
    expect(calendar.listValues('note')[3]).toBe('Park\nWarm up\nSing');
  });

  test('a line for all shows although its occurrences were deleted or given a note', async () => {
    const calendar = await mergeEdits({
      fields: { note: 'Park\nWarm up' },
      editA(calendar) {
        calendar.delete('02-15', 'following');
        calendar.edit('02-01', 'this', { note: 'Park' });
      },
      editB(calendar) {
        calendar.edit('02-08', 'all', { note: 'Park\nWarm up\nSing' });
        calendar.edit('02-08', 'this', { note: 'Walk' });
      },
    });
    expect(calendar.listValues('note')).toEqual(['Park\nSing', 'Walk']);
  });

  test('an occurrence that both changed still follows a rename of all', async () => {
    const calendar = await mergeEdits({
      editA(calendar) {
        calendar.edit('02-01', 'all', { title: 'Band' });
        calendar.edit('02-08', 'this', { note: 'Bring scores' });
      },
      editB: (calendar) => calendar.edit('02-08', 'this', { location: 'Church' }),
    });
    expect(calendar.listValues('title')).toEqual(['Band', 'Band', 'Band', 'Band']);
  });

  const addNote = (calendar) => calendar.edit('02-08', 'this', { note: 'Bring scores' });
  const deleteSecond = (calendar) => calendar.delete('02-08', 'this');

  test.each([
    ['an unchanged', () => {}],
    ['a changed', (calendar) => calendar.edit('02-08', 'this', { title: 'Concert' })],
  ])('a newer note restores %s occurrence that was deleted', async (_, prepare) => {
    const calendar = await mergeEdits({ prepare, editA: deleteSecond, editB: addNote });
    expect(calendar.listValues('note')).toEqual([null, 'Bring scores', null, null]);
  });

  test('a newer note for following restores the occurrence that it was written on', async () => {
    const calendar = await mergeEdits({
      editA: (calendar) => calendar.delete('02-22', 'this'),
      editB: (calendar) => calendar.edit('02-22', 'following', { note: 'Sing' }),
    });
    expect(calendar.listValues('note')).toEqual([null, null, null, 'Sing']);
  });

  test('a newer delete removes an occurrence that got a note', async () => {
    const calendar = await mergeEdits({ editA: addNote, editB: deleteSecond });
    expect(calendar.listDates()).toEqual(['02-01', '02-15', '02-22']);
  });

  test('a newer note restores a series that was deleted', async () => {
    const calendar = await mergeEdits({
      editA: (calendar) => calendar.delete('02-01', 'all'),
      editB: addNote,
    });
    expect(calendar.listValues('note')).toEqual([null, 'Bring scores', null, null]);
  });

  const deleteFromSecond = (calendar) => calendar.delete('02-08', 'following');
  const renameFromThird = (calendar) => calendar.edit('02-15', 'following', { title: 'Band' });

  test('a newer edit of following occurrences survives their deletion', async () => {
    const calendar = await mergeEdits({ editA: deleteFromSecond, editB: renameFromThird });
    expect(calendar.listDates()).toEqual(['02-01', '02-15', '02-22']);
  });

  test('a newer deletion of following occurrences removes their edit', async () => {
    const calendar = await mergeEdits({ editA: renameFromThird, editB: deleteFromSecond });
    expect(calendar.listDates()).toEqual(['02-01']);
  });

  const noteThird = (calendar) => calendar.edit('02-15', 'this', { note: 'Bring scores' });

  test('a newer deletion of following occurrences removes one that got a note', async () => {
    const calendar = await mergeEdits({ editA: noteThird, editB: deleteFromSecond });
    expect(calendar.listDates()).toEqual(['02-01']);
  });

  test('a newer note keeps its occurrence from a deletion of the following', async () => {
    const calendar = await mergeEdits({ editA: deleteFromSecond, editB: noteThird });
    expect(calendar.listDates()).toEqual(['02-01', '02-15']);
  });

  test.each(['this', 'following'])(
    'a newer note for %s restores the deleted color that its device never saw',
    async (scope) => {
      const calendar = await mergeEdits({
        editA(calendar) {
          calendar.edit('02-15', scope, { color: 'teal' });
          deleteFromSecond(calendar);
        },
        editB: (calendar) => calendar.edit('02-15', scope, { note: 'Bring scores' }),
      });
      const { event } = calendar.listOccurrences()[1];
      expect(event).toMatchObject({ note: 'Bring scores', color: 'teal' });
    },
  );

  test('an occurrence that one device deleted and added again has no earlier color', async () => {
    const calendar = await mergeEdits({
      prepare: (calendar) => calendar.edit('02-15', 'this', { color: 'teal' }),
      editA(calendar) {
        deleteFromSecond(calendar);
        calendar.edit('02-01', 'all', { rrule: 'FREQ=WEEKLY;COUNT=3' });
        noteThird(calendar);
      },
      editB: () => {},
    });
    expect(calendar.listValues('color')).toEqual([null, null, null]);
  });

  test('an undone move of an occurrence leaves the note from the other device', async () => {
    const calendar = await mergeEdits({
      editA: addNote,
      editB: (calendar) => calendar.commit(calendar.move('02-08', '02-09')),
    });
    expect(calendar.listOccurrences()[1]).toMatchObject({
      date: '2027-02-08',
      event: { note: 'Bring scores' },
    });
  });

  test('the Undo of a move is newer than the same move on the other device', async () => {
    const moveThird = (calendar) => calendar.move('02-15', '02-16', 'following');
    const calendar = await mergeEdits({
      editA: moveThird,
      editB: moveThird,
      finishA: (calendar, undoMutations) => calendar.commit(undoMutations),
    });
    expect(calendar.listDates()).toEqual(['02-01', '02-08', '02-15', '02-22']);
  });

  test('an undone note still restores the occurrence that was deleted before it', async () => {
    const calendar = await mergeEdits({
      editA: deleteSecond,
      editB: (calendar) => calendar.commit(addNote(calendar)),
    });
    expect(calendar.listValues('note')).toEqual([null, null, null, null]);
  });

  test.each([
    [null, ['02-01']],
    ['FREQ=WEEKLY;INTERVAL=2;COUNT=2', ['02-01', '02-15']],
  ])('an undone note does not keep its occurrence from the new rule %s', async (rrule, dates) => {
    const calendar = await mergeEdits({
      editA: (calendar) => calendar.commit(addNote(calendar)),
      editB: (calendar) => calendar.edit('02-01', 'all', { rrule }),
    });
    expect(calendar.listDates()).toEqual(dates);
  });

  test('a revived occurrence inherits from the first of its two creations', async () => {
    const calendar = await mergeEdits({
      editA(calendar) {
        addNote(calendar);
        calendar.edit('02-01', 'all', { rrule: null });
      },
      editB(calendar) {
        calendar.edit('02-01', 'all', { color: 'teal' });
        calendar.edit('02-08', 'this', { note: 'Park' });
      },
    });
    const { event } = calendar.listOccurrences()[1];
    expect(event).toMatchObject({ note: 'Bring scores\nPark', color: null });
  });

  test('a newer note restores a deleted occurrence whose series has lost its rule', async () => {
    const calendar = await mergeEdits({
      prepare: addNote,
      editA: deleteSecond,
      editB(calendar) {
        calendar.commit([
          updateRow('events', calendar.getTarget('02-01').draft.id, { rrule: null }),
        ]);
        calendar.edit('02-08', 'this', { note: 'Park' });
      },
    });
    expect(calendar.listValues('note')).toEqual([null, 'Park']);
  });

  test('a newer note restores a deleted former series that has a detached event', async () => {
    const calendar = await mergeEdits({
      prepare(calendar) {
        calendar.edit('02-08', 'this', { title: 'Concert' });
        calendar.commit([
          updateRow('events', calendar.getTarget('02-01').draft.id, { rrule: null }),
        ]);
      },
      editA: (calendar) => calendar.delete('02-01', 'this'),
      editB: (calendar) => calendar.edit('02-01', 'this', { note: 'Park' }),
    });
    expect(calendar.listValues('note')).toEqual(['Park', null]);
  });

  describe('a former series, deleted beside an event that the other device never pulled,', () => {
    function detachAndDelete(calendar) {
      calendar.edit('02-08', 'this', { title: 'Concert' });
      calendar.commit([updateRow('events', calendar.getTarget('02-01').draft.id, { rrule: null })]);
      calendar.delete('02-01', 'this');
    }
    const renameAll = (calendar) => calendar.edit('02-01', 'all', { title: 'Band' });

    test('returns with a newer edit', async () => {
      const calendar = await mergeEdits({ editA: detachAndDelete, editB: renameAll });
      expect(calendar.listValues('title')).toEqual(['Band', 'Concert']);
    });

    test('stays deleted with an older edit', async () => {
      const calendar = await mergeEdits({ editA: renameAll, editB: detachAndDelete });
      expect(calendar.listValues('title')).toEqual(['Concert']);
    });
  });

  test('an edit of all is undone although the other device has edited another field', async () => {
    let undoMutations;
    const calendar = await mergeEdits({
      editA: (calendar) => (undoMutations = calendar.edit('02-01', 'all', { title: 'Band' })),
      editB: (calendar) => calendar.edit('02-01', 'all', { location: 'Hall' }),
    });
    calendar.commit(undoMutations);
    expect(calendar.getTarget('02-01').draft).toMatchObject({ title: 'Choir', location: 'Hall' });
  });

  test.each([
    ['02-16', 'FREQ=WEEKLY;INTERVAL=2;COUNT=3', ['02-02', '02-16', '03-02']],
    ['02-01', 'FREQ=DAILY;INTERVAL=15;COUNT=3', ['02-01', '02-16', '03-03']],
    ['02-01', 'FREQ=WEEKLY;INTERVAL=2;COUNT=3', ['02-01', '02-15', '03-01']],
  ])('a note stays on a moved occurrence when %s gets the rule %s', async (date, rrule, dates) => {
    const calendar = await mergeEdits({
      prepare: (calendar) => calendar.move('02-15', '02-16', 'following'),
      editA: (calendar) => calendar.edit('02-16', 'this', { note: 'Bring scores' }),
      editB: (calendar) => calendar.edit(date, 'all', { rrule }),
    });
    expect(calendar.listDates()).toEqual(dates);
    expect(calendar.listValues('note')).toEqual([null, 'Bring scores', null]);
  });

  test.each([null, 'FREQ=WEEKLY;INTERVAL=2;COUNT=4'])(
    'a note outlives the new rule %s, which leaves out its date',
    async (rrule) => {
      const calendar = await mergeEdits({
        editA: addNote,
        editB: (calendar) => calendar.edit('02-01', 'all', { rrule }),
      });
      expect(calendar.listOccurrences()[1]).toMatchObject({
        date: '2027-02-08',
        event: { note: 'Bring scores' },
      });
    },
  );

  const noteFromThird = (calendar) => calendar.edit('02-15', 'following', { note: 'Sing' });

  function mergeNoteWithRule(rrule) {
    const editA = (calendar) => calendar.edit('02-01', 'all', { rrule });
    return mergeEdits({ editA, editB: noteFromThird });
  }

  describe.each([null, 'FREQ=WEEKLY;COUNT=1'])('a note for following, past the rule %s', (rule) => {
    test('keeps its first occurrence', async () => {
      const calendar = await mergeNoteWithRule(rule);
      expect(calendar.listDates()).toEqual(['02-01', '02-15']);
      expect(calendar.listValues('note')).toEqual([null, 'Sing']);
    });

    test('can be edited', async () => {
      const calendar = await mergeNoteWithRule(rule);
      calendar.edit('02-15', 'this', { note: 'Sing\nPark' });
      expect(calendar.listValues('note')).toEqual([null, 'Sing\nPark']);
    });

    test.each(['this', 'following'])('can be deleted with the scope %s', async (scope) => {
      const calendar = await mergeNoteWithRule(rule);
      calendar.delete('02-15', scope);
      expect(calendar.listDates()).toEqual(['02-01']);
    });
  });

  test.each([
    ['FREQ=WEEKLY;COUNT=3', [null, null, 'Sing']],
    ['FREQ=WEEKLY;INTERVAL=2;COUNT=3', [null, 'Sing', 'Sing']],
  ])('a note survives a deletion that the rule %s takes back', async (rrule, notes) => {
    const calendar = await mergeEdits({
      editA: (calendar) => calendar.delete('02-15', 'following'),
      editB: noteFromThird,
      finishA: (calendar) => calendar.edit('02-01', 'all', { rrule }),
    });
    expect(calendar.listValues('note')).toEqual(notes);
  });

  test('a move of all does not repeat the delete of an occurrence past the end', async () => {
    const calendar = await mergeEdits({
      prepare(calendar) {
        calendar.move('02-22', '02-03');
        calendar.delete('02-15', 'following');
      },
      editA: (calendar) => calendar.delete('02-03', 'this'),
      editB: (calendar) => calendar.edit('02-03', 'this', { note: 'Sing' }),
      finishA: (calendar) => calendar.move('02-01', '01-31', 'all'),
    });
    expect(calendar.listValues('note')).toEqual([null, 'Sing', null]);
  });

  test('a later end fills the gap before a note that outlived an earlier end', async () => {
    const calendar = await mergeNoteWithRule('FREQ=WEEKLY;COUNT=1');
    calendar.edit('02-01', 'all', { rrule: 'FREQ=WEEKLY;COUNT=4' });
    expect(calendar.listValues('note')).toEqual([null, null, 'Sing', 'Sing']);
  });

  test.each([
    [null, ['02-01']],
    ['FREQ=WEEKLY;COUNT=2', ['02-01', '02-08']],
  ])('an edit that a deletion removed does not return with the rule %s', async (rrule, dates) => {
    const calendar = await mergeEdits({ editA: noteFromThird, editB: deleteFromSecond });
    calendar.edit('02-01', 'all', { rrule });
    expect(calendar.listDates()).toEqual(dates);
  });

  test('the Undo of a deletion restores a note although the series has moved since', async () => {
    let undoMutations;
    const calendar = await mergeEdits({
      editA: noteThird,
      editB: (calendar) => (undoMutations = deleteFromSecond(calendar)),
    });
    calendar.move('02-01', '02-02', 'all');
    devices[1].commit(undoMutations);
    await syncDevices();
    expect(calendar.listValues('note')).toEqual([null, null, 'Bring scores', null]);
  });
});
