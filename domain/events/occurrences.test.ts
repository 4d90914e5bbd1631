import {
  groupOccurrencesByDate,
  listOccurrences,
  listRepresentativeOccurrences,
} from './occurrences';
import { buildEvent } from '../../test/support/rows';
import { buildException } from '../../test/support/SeriesCalendar';

const FEBRUARY = { start: '2027-02-01', end: '2027-02-28' };
const series = buildEvent({ title: 'Choir', date: '2027-01-04', rrule: 'FREQ=WEEKLY' });

const getDates = (occurrences) => occurrences.map(({ date }) => date);
const getTitles = (occurrences) => occurrences.map(({ event }) => event.title);

describe('listOccurrences', () => {
  test('orders a day by time, with all-day events first', () => {
    const date = '2027-02-03';
    const events = [
      buildEvent({ title: 'Late', date, start_time: '19:00', end_time: '20:00' }),
      buildEvent({ title: 'Early', date, start_time: '00:00', end_time: '01:00' }),
      buildEvent({ title: 'Whole day', date, all_day: true }),
    ];
    expect(getTitles(listOccurrences(events, FEBRUARY))).toEqual(['Whole day', 'Early', 'Late']);
  });

  test('omits a cancelled occurrence', () => {
    const cancellation = buildException(series, '2027-02-08', { cancelled: true });
    expect(getDates(listOccurrences([series, cancellation], FEBRUARY))).toEqual([
      '2027-02-01',
      '2027-02-15',
      '2027-02-22',
    ]);
  });

  test('follows occurrences that moved into and out of the range', () => {
    const movedIn = buildException(series, '2027-01-25', { date: '2027-02-02' });
    const movedOut = buildException(series, '2027-02-22', { date: '2027-03-02' });
    expect(getDates(listOccurrences([series, movedIn, movedOut], FEBRUARY))).toEqual([
      '2027-02-01',
      '2027-02-02',
      '2027-02-08',
      '2027-02-15',
    ]);
  });

  test('includes a repeating span that began before the range', () => {
    const trip = buildEvent({
      date: '2025-01-30',
      end_date: '2025-02-02',
      all_day: true,
      rrule: 'FREQ=YEARLY',
    });
    expect(listOccurrences([trip], FEBRUARY)).toMatchObject([
      { date: '2027-01-30', lastDate: '2027-02-02' },
    ]);
  });
});

describe('groupOccurrencesByDate', () => {
  test('lists a span under each of its dates within the range', () => {
    const trip = buildEvent({ date: '2027-01-30', end_date: '2027-02-02', all_day: true });
    const groups = groupOccurrencesByDate(listOccurrences([trip], FEBRUARY), FEBRUARY);
    const coveredDates = [...groups.keys()].filter((date) => groups.get(date).length > 0);
    expect(coveredDates).toEqual(['2027-02-01', '2027-02-02']);
  });
});

describe('listRepresentativeOccurrences', () => {
  test('lists what is coming, then the past from latest to earliest', () => {
    const dates = ['2027-01-01', '2027-02-01', '2027-02-03', '2027-03-01'];
    const events = dates.map((date) => buildEvent({ date }));
    expect(getDates(listRepresentativeOccurrences(events, '2027-02-03', 'event'))).toEqual([
      '2027-02-03',
      '2027-03-01',
      '2027-02-01',
      '2027-01-01',
    ]);
  });

  test('lists a series at its next occurrence that is not cancelled', () => {
    const cancellation = buildException(series, '2027-02-08', { cancelled: true });
    expect(
      getDates(listRepresentativeOccurrences([series, cancellation], '2027-02-03', 'event')),
    ).toEqual(['2027-02-15']);
  });

  const ended = { ...series, rrule: 'FREQ=WEEKLY;COUNT=3' };

  test.each([
    ['as scheduled', [], '2027-01-18'],
    [
      'that is not cancelled',
      [buildException(ended, '2027-01-18', { cancelled: true })],
      '2027-01-11',
    ],
    ['after a move', [buildException(ended, '2027-01-04', { date: '2027-01-30' })], '2027-01-30'],
  ])('lists an ended series at its last occurrence %s', (_name, exceptions, expected) => {
    const occurrences = listRepresentativeOccurrences(
      [ended, ...exceptions],
      '2027-02-03',
      'event',
    );
    expect(getDates(occurrences)).toEqual([expected]);
  });
});
