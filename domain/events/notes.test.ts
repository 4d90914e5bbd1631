import { buildException, SeriesCalendar } from '../../test/support/SeriesCalendar';
import { putRow } from '../records/mutations';
import { MAX_TEXT_LENGTH } from '../text/text';

/** A series with the note "Warm up", whose second occurrence has `note`. */
function createCalendar(note) {
  const calendar = SeriesCalendar.create({ note: 'Warm up' });
  calendar.edit('02-08', 'this', { note });
  return calendar;
}

const getNote = (calendar, date = '02-08') => calendar.getTarget(date).draft.note;

describe('the note of a changed occurrence', () => {
  test.each([
    ['gains an added line', 'Park\nWarm up', 'Warm up\nSing', 'Park\nWarm up\nSing'],
    ['loses a removed line', 'Park\nWarm up', null, 'Park'],
    ['stays without a line that it removed', null, 'Warm up\nSing', 'Sing'],
    ['has a line that both added once', 'Sing\nWarm up', 'Warm up\nSing', 'Sing\nWarm up'],
    ['keeps only its own version of a rewritten line', 'Stretch', 'Jog', 'Stretch'],
    ['stays without a rewritten line that it removed', null, 'Jog', null],
    ['takes the rewrite of a line that it kept', 'Park\nWarm up', 'Jog', 'Park\nJog'],
    ['gains a repeated line', 'Park\nWarm up', 'Warm up\nWarm up', 'Park\nWarm up\nWarm up'],
  ])('%s after an edit of all', (_name, ownNote, seriesNote, expected) => {
    const calendar = createCalendar(ownNote);
    calendar.edit('02-01', 'all', { note: seriesNote });
    expect(getNote(calendar)).toBe(expected);
  });

  test('takes only the rewrite of its unchanged line when two adjacent lines are rewritten', () => {
    const calendar = SeriesCalendar.create({ note: 'Ward 4\nAsk Ann' });
    calendar.edit('02-08', 'this', { note: 'Ward 7\nAsk Ann' });
    calendar.edit('02-01', 'all', { note: 'Ward 5\nAsk Bo' });
    expect(getNote(calendar)).toBe('Ward 7\nAsk Bo');
  });

  test('can lose a line that the series gained later', () => {
    const calendar = createCalendar('Park');
    calendar.edit('02-01', 'all', { note: 'Warm up\nSing' });
    calendar.edit('02-08', 'this', { note: 'Park' });
    expect(getNote(calendar)).toBe('Park');
  });

  test('stays as it is if the added lines would make it too long', () => {
    const note = 'a'.repeat(MAX_TEXT_LENGTH);
    const calendar = createCalendar(note);
    calendar.edit('02-01', 'all', { note: 'Warm up\nSing' });
    expect(getNote(calendar)).toBe(note);
  });

  test('keeps its own line through two edits of following that it was moved into', () => {
    const calendar = createCalendar('Park\nWarm up');
    calendar.move('02-08', '02-18');
    calendar.edit('02-15', 'following', { note: 'Warm up\nSing' });
    calendar.edit('02-15', 'following', { note: 'Warm up\nSing\nTea' });
    expect(getNote(calendar, '02-18')).toBe('Park\nWarm up\nSing\nTea');
  });

  test('keeps its own line through two edits of all if it was imported', () => {
    const calendar = SeriesCalendar.create({ note: 'Warm up' });
    const exception = buildException(calendar.rows[0], '2027-02-08', { note: 'Park\nWarm up' });
    calendar.commit([putRow('events', exception)]);
    calendar.edit('02-01', 'all', { note: 'Warm up\nSing' });
    calendar.edit('02-01', 'all', { note: 'Sing' });
    expect(getNote(calendar)).toBe('Park\nSing');
  });
});
