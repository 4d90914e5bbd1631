import { buildCalendarText, buildVevent } from '../../../test/support/calendarFiles';
import { ImportAccount } from '../../../test/support/ImportAccount';
import { SeriesCalendar } from '../../../test/support/SeriesCalendar';
import { updateRow } from '../../records/mutations';

const REGULAR = { hour: '07', note: 'Ward 4' };
const SWAP = { hour: '09', note: 'Ward 7' };

function listShiftLines(day, { hour, note }) {
  return [
    'SUMMARY:Shift',
    `DTSTART:202702${day}T${hour}0000`,
    'DURATION:PT8H',
    `DESCRIPTION:${note}`,
  ];
}

/** Four Mondays from 1 February. `exception` changes the second, and null cancels it. */
function buildFile(series, exception) {
  const recurrenceId = `RECURRENCE-ID:20270208T${series.hour}0000`;
  const exclusions = exception === null ? [`EXDATE:20270208T${series.hour}0000`] : [];
  return buildCalendarText(
    buildVevent(...listShiftLines('01', series), 'RRULE:FREQ=WEEKLY;COUNT=4', ...exclusions),
    exception ? buildVevent(...listShiftLines('08', exception), recurrenceId) : [],
  );
}

function importSeries(exception) {
  const account = new ImportAccount();
  account.importFile(buildFile(REGULAR, exception));
  return { account, calendar: new SeriesCalendar(account.store) };
}

const getSecondShift = (calendar) => calendar.getTarget('02-08').draft;

describe('an imported exception whose series the user gave a reminder', () => {
  const EARLY = { hour: '06', note: 'Ward 5' };

  test.each([
    ['keeps its values when the file changes the series', EARLY, SWAP, SWAP],
    ['takes the values that the series had before', EARLY, REGULAR, REGULAR],
    ['is removed when the file no longer has it', REGULAR, undefined, REGULAR],
  ])('%s', (_name, series, exception, { hour, note }) => {
    const { account, calendar } = importSeries(SWAP);
    calendar.edit('02-01', 'all', { remind_min: 30 });
    account.importFile(buildFile(series, exception));
    expect(getSecondShift(calendar)).toMatchObject({
      start_time: `${hour}:00`,
      note,
      remind_min: 30,
    });
  });
});

describe('an occurrence that the file changes for the first time', () => {
  const file = buildFile(REGULAR, { hour: '09', note: 'Swap\\nWard 4' });

  test.each(['this', 'all'])('keeps a line that the user added with the scope %s', (scope) => {
    const { account, calendar } = importSeries();
    calendar.edit('02-08', scope, { note: 'Ward 4\nLunch' });
    account.importFile(file);
    expect(getSecondShift(calendar)).toMatchObject({
      start_time: '09:00',
      note: 'Swap\nWard 4\nLunch',
    });
  });

  test('takes the new time after an undone edit', () => {
    const { account, calendar } = importSeries();
    calendar.commit(calendar.edit('02-08', 'this', { start_time: '08:00' }));
    account.importFile(file);
    expect(getSecondShift(calendar).start_time).toBe('09:00');
  });

  test('keeps a time that the user changed too, as a conflict', () => {
    const { account, calendar } = importSeries();
    calendar.edit('02-08', 'this', { start_time: '08:00' });
    expect(account.importFile(file).items).toMatchObject([{ isConflict: true }]);
    expect(getSecondShift(calendar).start_time).toBe('08:00');
  });

  test('is as the user left it after Undo of the import', () => {
    const { account, calendar } = importSeries();
    calendar.edit('02-08', 'this', { note: 'Ward 4\nLunch' });
    account.undoImport(account.importFile(file).importId);
    expect(getSecondShift(calendar)).toMatchObject({ start_time: '07:00', note: 'Ward 4\nLunch' });
  });
});

test('an exception that the file withdraws keeps only what the user changed', () => {
  const { account, calendar } = importSeries(SWAP);
  calendar.edit('02-08', 'this', { note: 'Ward 7\nLunch' });
  account.importFile(buildFile(REGULAR));
  expect(getSecondShift(calendar)).toMatchObject({ start_time: '07:00', note: 'Ward 4\nLunch' });
});

test('an exception that came after an edit of its series is removed with its withdrawal', () => {
  const { account, calendar } = importSeries();
  calendar.edit('02-01', 'all', { remind_min: 30 });
  account.importFile(buildFile(REGULAR, SWAP));
  expect(account.importFile(buildFile(REGULAR)).events).toHaveLength(1);
});

test('an occurrence that the file cancelled returns at the time that the file gives', () => {
  const { account, calendar } = importSeries(null);
  account.importFile(buildFile(REGULAR, SWAP));
  expect(getSecondShift(calendar)).toMatchObject({ start_time: '09:00', note: 'Ward 7' });
});

test('an imported exception that the user edited stays when the file cancels it', () => {
  const { account, calendar } = importSeries(SWAP);
  calendar.edit('02-08', 'this', { note: 'Lunch' });
  account.importFile(buildFile(REGULAR, null));
  expect(calendar.listDates()).toContain('02-08');
});

test('a line that the user added to the series does not hold back a cancellation', () => {
  const { account, calendar } = importSeries(SWAP);
  calendar.edit('02-01', 'all', { note: 'Ward 4\nLunch' });
  account.importFile(buildFile(REGULAR, null));
  expect(calendar.listDates()).not.toContain('02-08');
});

describe('a former series that was deleted beside its detached event', () => {
  function deleteFormerSeries() {
    const { account, calendar } = importSeries();
    calendar.edit('02-08', 'this', { title: 'Swap' });
    calendar.commit([updateRow('events', calendar.getTarget('02-01').draft.id, { rrule: null })]);
    calendar.delete('02-01', 'this');
    return { account, calendar };
  }

  test('is reported as deleted when its file is imported again', () => {
    expect(deleteFormerSeries().account.planFile(buildFile(REGULAR)).items).toMatchObject([
      { outcome: 'skipped', reason: 'You deleted it, so it stays deleted.' },
    ]);
  });

  test('is named as damaged if its note in the file is too long', () => {
    const file = buildFile({ ...REGULAR, note: 'a'.repeat(10_001) });
    expect(deleteFormerSeries().account.planFile(file, { prefersFile: true }).items).toMatchObject([
      { outcome: 'skipped', reason: expect.stringContaining('10,000') },
    ]);
  });

  test('returns if the user prefers the file', () => {
    const { account, calendar } = deleteFormerSeries();
    account.importFile(buildFile(REGULAR), { prefersFile: true });
    expect(calendar.listValues('title')).toEqual(['Shift', 'Swap']);
  });
});
