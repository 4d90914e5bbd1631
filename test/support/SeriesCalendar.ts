import { commitMutations } from '@/db/commitMutations';
import { selectEventTarget, selectOccurrences } from '@/db/selectors/events';
import { selectRows } from '@/db/selectors/rows';
import { createAppStore } from '@/db/store';
import { deleteEvent } from '@domain/events/deleteEvent';
import { editEvent, listEditScopes, moveEvent } from '@domain/events/editEvent';
import { moveEventFields } from '@domain/events/eventFields';
import { deriveId } from '@domain/records/ids';
import { putRow } from '@domain/records/mutations';
import { parseRow } from '@domain/records/validation';

import { buildEvent } from './rows';

const YEAR = { start: '2027-01-01', end: '2027-12-31' };

/** An exception that inherits nothing, as an import or a script writes it. */
export function buildException(series, date, fields = {}) {
  const identity = { id: deriveId(series.id, date), series_id: series.id, original_date: date };
  return { ...series, ...identity, date, rrule: null, ...fields };
}

/** The event actions of the screens, on `store`. Its dates are in 2027, and omit the year. */
export class SeriesCalendar {
  /** A store with one series, of four Mondays from 1 February by default. */
  static create(fields = {}, store = createAppStore({ clock: { getEpochMs: () => 0 } })) {
    const calendar = new SeriesCalendar(store);
    const defaults = { title: 'Choir', date: '2027-02-01', rrule: 'FREQ=WEEKLY;COUNT=4' };
    calendar.commit([putRow('events', buildEvent({ ...defaults, ...fields }))]);
    return calendar;
  }

  constructor(store) {
    this.store = store;
  }

  get rows() {
    return selectRows(this.store.getState(), 'events');
  }

  /** Returns the mutations that undo `mutations`. */
  commit(mutations) {
    const inverseMutations = this.store.dispatch(commitMutations(mutations));
    this.rows.forEach((row) => expect(parseRow('events', row)).toEqual({ ok: true, value: row }));
    return inverseMutations;
  }

  listOccurrences(range = YEAR) {
    return selectOccurrences(this.store.getState(), range);
  }

  listDates() {
    return this.listOccurrences().map(({ date }) => date.slice(5));
  }

  listValues(field) {
    return this.listOccurrences().map(({ event }) => event[field]);
  }

  getOccurrenceTarget({ event, date }) {
    return selectEventTarget(this.store.getState(), event.id, date);
  }

  getTarget(date) {
    return this.getOccurrenceTarget(this.listOccurrences()[this.listDates().indexOf(date)]);
  }

  buildEdit(date, changes) {
    const target = this.getTarget(date);
    const moved = moveEventFields(target.draft, changes.date ?? target.draft.date, target);
    return [target, { ...moved, ...changes }];
  }

  listScopes(date, changes) {
    return listEditScopes(...this.buildEdit(date, changes));
  }

  edit(date, scope, changes) {
    return this.commit(editEvent(...this.buildEdit(date, changes), scope));
  }

  move(date, nextDate, scope = 'this') {
    return this.commit(moveEvent(this.getTarget(date), `2027-${nextDate}`, scope));
  }

  delete(date, scope) {
    return this.commit(deleteEvent(this.getTarget(date), scope));
  }
}
