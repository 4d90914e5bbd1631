import { groupAgendaDays, searchAgenda } from './agenda';
import { buildOccurrence, buildSpan } from '../../test/support/dayContents';
import { buildGoal, buildTodo } from '../../test/support/rows';

const TODAY = '2027-01-07';
const RANGE = { start: TODAY, end: '2027-01-31' };
const NO_SOURCES = { occurrences: [], deadlines: [], todos: [] };

const summarizeDays = (days) =>
  days.map(({ date, items }) => [date, ...items.map(({ kind }) => kind)]);

describe('groupAgendaDays', () => {
  test('merges events, deadlines and to-dos by date', () => {
    const sources = {
      occurrences: [buildOccurrence({ date: '2027-01-20' })],
      deadlines: [buildGoal({ deadline: '2027-01-20' })],
      todos: [buildTodo({ due_date: '2027-01-08' })],
    };
    expect(summarizeDays(groupAgendaDays(sources, RANGE))).toEqual([
      ['2027-01-08', 'todo'],
      ['2027-01-20', 'deadline', 'event'],
    ]);
  });

  test('lists an event in progress once, under today', () => {
    const occurrences = [buildSpan('Trip', '2027-01-05', '2027-01-09')];
    expect(summarizeDays(groupAgendaDays({ ...NO_SOURCES, occurrences }, RANGE))).toEqual([
      [TODAY, 'event'],
    ]);
  });

  test('lists a later round at its time among the events of its day', () => {
    const date = '2027-01-20';
    const todo = buildTodo({ due_date: '2027-01-13', due_time: '08:30', rrule: 'FREQ=WEEKLY' });
    const sources = { occurrences: [buildOccurrence({ date })], laterRounds: [{ todo, date }] };
    expect(summarizeDays(groupAgendaDays(sources, RANGE))).toEqual([[date, 'laterRound', 'event']]);
  });

  test('omits to-dos that are undated or due outside the range', () => {
    const todos = [null, '2027-01-06', '2027-02-01'].map((due_date) => buildTodo({ due_date }));
    expect(groupAgendaDays({ ...NO_SOURCES, todos }, RANGE)).toEqual([]);
  });
});

describe('searchAgenda', () => {
  test('matches the location of an event without its accents', () => {
    const occurrences = [buildOccurrence({ location: 'Café Luz' }), buildOccurrence({})];
    const { days } = searchAgenda({ ...NO_SOURCES, occurrences }, 'cafe', TODAY);
    expect(summarizeDays(days)).toEqual([[TODAY, 'event']]);
  });

  test('lists past matches from latest to earliest', () => {
    const occurrences = ['2025-03-01', '2026-03-01'].map((date) => buildOccurrence({ date }));
    const { earlierItems } = searchAgenda({ ...NO_SOURCES, occurrences }, 'physio', TODAY);
    expect(earlierItems.map(({ occurrence }) => occurrence.date)).toEqual([
      '2026-03-01',
      '2025-03-01',
    ]);
  });
});
