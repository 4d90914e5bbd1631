import fc from 'fast-check';
import ICAL from 'ical.js';

import { deleteEvent } from './deleteEvent';
import {
  editEvent,
  listDroppedOccurrences,
  listEditScopes,
  listMoveScopes,
  moveEvent,
} from './editEvent';
import { listScopes } from './target';
import { ImportAccount } from '../../test/support/ImportAccount';
import { SeriesCalendar } from '../../test/support/SeriesCalendar';
import { addDays, addMonths, getWeekday } from '../dates/localDate';

const PARAMETERS = { seed: 20270109, numRuns: 40 };
const RANGE = { start: '2026-01-01', end: '2029-12-31' };
const START = '2027-02-15';
const LENGTH = 8;

const listByIndex = (getDate) => Array.from({ length: LENGTH }, (_, index) => getDate(index));

/** Each pattern with its dates written out, and with moves that keep a monthly day in its month. */
const PATTERNS = [
  { rrule: 'FREQ=DAILY', dates: listByIndex((index) => addDays(START, index)) },
  { rrule: 'FREQ=WEEKLY', dates: listByIndex((index) => addDays(START, 7 * index)) },
  {
    rrule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TH',
    dates: listByIndex((index) => addDays(START, 14 * Math.floor(index / 2) + 3 * (index % 2))),
    hasTwoWeekdays: true,
  },
  { rrule: 'FREQ=MONTHLY', dates: listByIndex((index) => addMonths(START, index)), maxShift: 1 },
];

const steps = fc.array(
  fc.record({
    action: fc.constantFrom('move', 'move', 'delete', 'rename', 'note'),
    scope: fc.constantFrom('this', 'following', 'all'),
    index: fc.nat(LENGTH),
    dayCount: fc.integer({ min: -9, max: 9 }).filter((dayCount) => dayCount !== 0),
  }),
  { minLength: 4, maxLength: 10 },
);
const history = fc.tuple(fc.constantFrom(...PATTERNS), fc.constantFrom('count', 'until'), steps);

function listInScope(entries, entry, scope) {
  if (scope === 'this') return [entry];
  return entries.filter(({ date }) => scope === 'all' || date >= entry.date);
}

function moveEntries(entries, { seriesDate }, { scope, dayCount }, { hasTwoWeekdays }) {
  const movesOneWeekday = hasTwoWeekdays && dayCount % 7 !== 0;
  for (const entry of entries) {
    if (movesOneWeekday && getWeekday(entry.seriesDate) !== getWeekday(seriesDate)) continue;
    entry.date = addDays(entry.date, dayCount);
    if (scope !== 'this') entry.seriesDate = addDays(entry.seriesDate, dayCount);
  }
}

const describeEntries = (entries) =>
  entries.map(({ date, title, note }) => `${date} ${title} ${note}`).sort();

const describeCalendar = (calendar) =>
  describeEntries(calendar.listOccurrences(RANGE).map(({ date, event }) => ({ ...event, date })));

/** Applies each step that is on offer to a series, and to a plain list of its occurrences. */
function replayHistory([pattern, end, historySteps], onStep = () => {}) {
  const lastDate = pattern.dates.at(-1).replaceAll('-', '');
  const rrule = `${pattern.rrule};${end === 'count' ? `COUNT=${LENGTH}` : `UNTIL=${lastDate}`}`;
  const account = new ImportAccount();
  const calendar = SeriesCalendar.create({ date: START, rrule }, account.store);
  let entries = pattern.dates.map((date) => ({
    date,
    seriesDate: date,
    title: 'Choir',
    note: null,
  }));

  function applyStep({ action, scope, dayCount }, entry, target, text) {
    const edit = (changes, editScope) =>
      editEvent(target, { ...target.draft, ...changes }, editScope);
    if (action === 'note') {
      entry.note = text;
      return edit({ note: text }, 'this');
    }
    const date = addDays(entry.date, dayCount);
    const scopes = action === 'move' ? listMoveScopes(target, date) : listScopes(target);
    if (!scopes.includes(scope) || (action === 'rename' && scope === 'this')) return [];

    const inScope = listInScope(entries, entry, scope);
    if (action === 'move') {
      moveEntries(inScope, entry, { scope, dayCount }, pattern);
      return moveEvent(target, date, scope);
    }
    if (action === 'rename') {
      inScope.forEach((other) => (other.title = text));
      return edit({ title: text }, scope);
    }
    entries = entries.filter((other) => !inScope.includes(other));
    return deleteEvent(target, scope);
  }

  for (const [stepIndex, step] of historySteps.entries()) {
    const entry = entries[step.index % entries.length];
    const occurrences = calendar.listOccurrences(RANGE).filter(({ date }) => date === entry?.date);
    if (occurrences.length !== 1) continue;

    const before = describeCalendar(calendar);
    const dayCount = pattern.maxShift ? Math.sign(step.dayCount) * pattern.maxShift : step.dayCount;
    const target = calendar.getOccurrenceTarget(occurrences[0]);
    const mutations = applyStep({ ...step, dayCount }, entry, target, `Text ${stepIndex}`);
    onStep({ calendar, entries, before, inverseMutations: calendar.commit(mutations) });
  }
  return { account, calendar };
}

/** The occurrences that ical.js expands `text` to. */
function expandCalendarFile(text) {
  const components = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
  const getUid = (component) => component.getFirstPropertyValue('uid');
  const isException = (component) => component.hasProperty('recurrence-id');
  return components
    .filter((component) => !isException(component))
    .flatMap((component) => {
      const exceptions = components.filter(
        (other) => isException(other) && getUid(other) === getUid(component),
      );
      const event = new ICAL.Event(component, { exceptions });
      const iterator = event.iterator();
      const entries = [];
      for (let time = iterator.next(); time; time = iterator.next()) {
        const { startDate, item } = event.getOccurrenceDetails(time);
        const date = startDate.toString().slice(0, 10);
        entries.push({ date, title: item.summary, note: item.description });
      }
      return entries;
    });
}

test('a series equals a plain list of its occurrences after every edit', () => {
  const property = fc.property(history, (input) => {
    replayHistory(input, ({ calendar, entries }) => {
      expect(describeCalendar(calendar)).toEqual(describeEntries(entries));
    });
  });
  fc.assert(property, PARAMETERS);
});

test('undo reverts every edit', () => {
  const property = fc.property(history, (input) => {
    replayHistory(input, ({ calendar, before, inverseMutations }) => {
      const redoMutations = calendar.commit(inverseMutations);
      expect(describeCalendar(calendar)).toEqual(before);
      calendar.commit(redoMutations);
    });
  });
  fc.assert(property, PARAMETERS);
});

test('a new rule keeps every note that it does not announce as dropped', () => {
  const rules = [
    null,
    'FREQ=DAILY;COUNT=30',
    'FREQ=WEEKLY;INTERVAL=2;COUNT=6',
    'FREQ=WEEKLY;COUNT=3',
  ];
  const property = fc.property(
    history,
    fc.constantFrom(...rules),
    fc.nat(),
    (input, rrule, pick) => {
      const { calendar } = replayHistory(input);
      const listNotes = (events) => events.flatMap(({ note }) => note ?? []).sort();
      const listEvents = () => calendar.listOccurrences(RANGE).map(({ event }) => event);
      const occurrences = calendar.listOccurrences(RANGE);
      fc.pre(occurrences.length > 0);

      const target = calendar.getOccurrenceTarget(occurrences[pick % occurrences.length]);
      const edited = { ...target.draft, rrule };
      const notes = listNotes(listEvents());
      for (const scope of listEditScopes(target, edited)) {
        const dropped = listDroppedOccurrences(target, edited, scope);
        const inverseMutations = calendar.commit(editEvent(target, edited, scope));
        expect(listNotes([...listEvents(), ...dropped])).toEqual(notes);
        calendar.commit(inverseMutations);
      }
    },
  );
  fc.assert(property, PARAMETERS);
});

test('another reader expands the export to the same occurrences', () => {
  const property = fc.property(history, (input) => {
    const { account, calendar } = replayHistory(input);
    const entries = expandCalendarFile(account.exportFile('events'));
    expect(describeEntries(entries)).toEqual(describeCalendar(calendar));
  });
  fc.assert(property, PARAMETERS);
});

test('another reader includes and counts a start that the rule does not select', () => {
  const account = new ImportAccount();
  const fields = { date: '2027-01-30', rrule: 'FREQ=WEEKLY;BYDAY=MO,WE;COUNT=3' };
  SeriesCalendar.create(fields, account.store);
  const dates = expandCalendarFile(account.exportFile('events')).map(({ date }) => date);
  expect(dates).toEqual(['2027-01-30', '2027-02-01', '2027-02-03']);
});

test('the export changes nothing in the account that made it', () => {
  const property = fc.property(history, (input) => {
    const { account, calendar } = replayHistory(input);
    fc.pre(calendar.rows.length > 0);
    const { items } = account.planFile(account.exportFile('events'));
    expect(items.filter(({ outcome }) => outcome !== 'unchanged')).toEqual([]);
  });
  fc.assert(property, PARAMETERS);
});
